import { nearest, type Station, stationsById } from '@neaps/tide-database';

import { requireDefined } from '../core/requireDefined';
import type { Waterway } from '../core/schemas/launch';
import type { Coordinates } from '../core/schemas/primitives';

const NOAA_ID_PREFIX = 'noaa/';

/** The five lakes, Lake St. Clair and the St. Lawrence River. */
const GREAT_LAKES_ZONE_PATTERN = /^(L[CEHMOS]|SL)Z/;

function hasNoaaPredictions(station: Station): boolean {
  return (
    station.id.startsWith(NOAA_ID_PREFIX) &&
    station.kind === 'tide' &&
    (station.type === 'subordinate' || station.harmonic_constituents.length > 0)
  );
}

/** Whether CO-OPS publishes high and low tide predictions for `stationId`. */
export function isTideStationId(stationId: string): boolean {
  const station = stationsById.get(NOAA_ID_PREFIX + stationId);
  return station !== undefined && hasNoaaPredictions(station);
}

/** Returns the id of the nearest CO-OPS prediction station, or null on the Great Lakes. */
export function findTideStationId(position: Coordinates, homeWaterway: Waterway): string | null {
  if (homeWaterway.marineZones.some((zone) => GREAT_LAKES_ZONE_PATTERN.test(zone))) return null;

  // includeAll: the package's quality filter also hides stations that CO-OPS does predict for.
  const match = nearest({ ...position, includeAll: true, filter: hasNoaaPredictions });
  const [station] = requireDefined(match, `tide station near ${position.lat}, ${position.lon}`);
  return station.id.slice(NOAA_ID_PREFIX.length);
}
