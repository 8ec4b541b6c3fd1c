import type { Coordinates } from '../../../core/schemas/primitives';
import { isPathOverWater, measureExposure, SHORE_TOLERANCE_KM } from '../geography/exposure';
import type { LinkContext } from '../linkContext';
import type { CoastalSite } from '../sites/locateSite';

/** A lagoon is open on fewer bearings than this, along its length. */
const MIN_SEA_BEARING_COUNT = 6;

export interface SiteExposure {
  fetchKm: number;
  /** Waves from a zone's open water can reach the site in a straight line. */
  facesOpenWater: boolean;
}

/** An open-coast zone can also cover the lagoon behind the coast, which is not its open water. */
function isOpenWater(
  position: Coordinates,
  forecastPoint: Coordinates,
  { zones, shoreline, countOpenBearings }: LinkContext,
): boolean {
  return zones
    .findContaining(position)
    .some(
      ({ type }) =>
        type === 'bay' ||
        isPathOverWater(position, forecastPoint, shoreline) ||
        countOpenBearings(position) >= MIN_SEA_BEARING_COUNT,
    );
}

/** Beside a zone, counts as water whatever either the shoreline or the zone's outline does. */
export function measureSiteExposure(
  site: CoastalSite,
  forecastPoint: Coordinates,
  context: LinkContext,
): SiteExposure {
  const isBesideZone = site.zoneMatches.some(({ distanceKm }) => distanceKm <= SHORE_TOLERANCE_KM);
  const { fetchKm, openWaterPoints } = measureExposure(site, {
    isWater: (position) =>
      context.shoreline.isWater(position) ||
      (isBesideZone && context.zones.findContaining(position).length > 0),
  });
  return {
    fetchKm,
    facesOpenWater: openWaterPoints.some((point) => isOpenWater(point, forecastPoint, context)),
  };
}
