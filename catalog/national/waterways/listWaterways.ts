import { createInsideWaterway, findGuideWaterways } from './insideWater';
import type { FindOpenWater, OpenWater } from './openWater';
import { measureSiteExposure } from './siteExposure';
import type { Waterway } from '../../../core/schemas/launch';
import { isPathOverWater } from '../geography/exposure';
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

/** Inside water takes the warnings of every zone that it may lead to. */
function addZones(home: Waterway, openWaterways: Waterway[]): Waterway {
  const zoneIds = new Set(openWaterways.flatMap(({ marineZones }) => marineZones));
  const addedIds = [...zoneIds].filter((zoneId) => !home.marineZones.includes(zoneId));
  return {
    ...home,
    id: [home.id, ...addedIds].join('-').toLowerCase(),
    marineZones: [...home.marineZones, ...addedIds],
  };
}

/** Returns the waterways of `site`, home first, or none if its zones have no forecast point. */
export function listWaterways(
  site: CoastalSite,
  findOpenWater: FindOpenWater,
  context: LinkContext,
): Waterway[] {
  const openWaters = listOpenWaters(site, findOpenWater);
  const openWaterways = openWaters.map(({ waterway }) => waterway);
  const [source] = openWaters;
  // Whatever its water is called, a site in sight of the forecast point is on that open water.
  if (!source || isPathOverWater(site, source.waterway.point, context.shoreline))
    return openWaterways;

  const exposure = measureSiteExposure(site, source.waterway.point, context);
  const guideWaterways = findGuideWaterways(site, exposure, context);
  if (guideWaterways) return guideWaterways;

  const home = createInsideWaterway(site, exposure, source);
  const isDistinct =
    home &&
    !openWaterways.some(({ name }) => mentionsWater(name.replace(/, off .*/, ''), home.name));
  return isDistinct ? [addZones(home, openWaterways), ...openWaterways] : openWaterways;
}
