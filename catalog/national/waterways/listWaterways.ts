import { createInsideWaterway, findGuideWaterways } from './insideWater';
import type { FindOpenWater, OpenWater } from './openWater';
import type { Waterway } from '../../../core/schemas/launch';
import { type Exposure, measureExposure, SHORE_TOLERANCE_KM } from '../geography/exposure';
import type { LinkContext } from '../linkContext';
import type { CoastalSite } from '../sites/locateSite';
import { mentionsWater } from '../sites/waterNames';

function getZoneRank({ zone }: OpenWater): number {
  if (zone.isOffshore) return 2;
  return zone.type === 'nearshore' ? 0 : 1;
}

/** Returns one entry for each body of water beside `site`, the most exposed first. */
function listOpenWaters(site: CoastalSite, findOpenWater: FindOpenWater): OpenWater[] {
  const waters = site.zoneMatches
    .flatMap((match) => findOpenWater(match) ?? [])
    .sort((a, b) => getZoneRank(a) - getZoneRank(b));
  return waters.filter(
    (water) => water === waters.find(({ zone }) => zone.waterName === water.zone.waterName),
  );
}

/** Beside a zone, counts as water whatever either the shoreline or the zone's outline does. */
function measureSiteExposure(site: CoastalSite, { shoreline, zones }: LinkContext): Exposure {
  const isBesideZone = site.zoneMatches.some(({ distanceKm }) => distanceKm <= SHORE_TOLERANCE_KM);
  return measureExposure(site, {
    isWater: (position) =>
      shoreline.isWater(position) || (isBesideZone && zones.findContaining(position).length > 0),
  });
}

/** Returns the waterways of `site`, home first, or none if its zones have no forecast point. */
export function listWaterways(
  site: CoastalSite,
  findOpenWater: FindOpenWater,
  context: LinkContext,
): Waterway[] {
  const openWaters = listOpenWaters(site, findOpenWater);
  const openWaterways = openWaters.map(({ waterway }) => waterway);
  const { fetchKm, openWaterPoints } = measureSiteExposure(site, context);

  // Whatever its water is called, a site that faces open water gets no shelter.
  const isExposed = openWaterPoints.some((point) => context.zones.findContaining(point).length > 0);
  if (isExposed || !openWaters[0]) return openWaterways;

  const guideWaterways = findGuideWaterways(site, fetchKm, context);
  if (guideWaterways) return guideWaterways;

  const home = createInsideWaterway(site, fetchKm, openWaters[0]);
  const isDistinct =
    home &&
    !openWaters.some(({ waterway }) =>
      mentionsWater(waterway.name.replace(/, off .*/, ''), home.name),
    );
  return isDistinct ? [home, ...openWaterways] : openWaterways;
}
