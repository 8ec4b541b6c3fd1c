import { type Station, stationsById } from '@neaps/tide-database';

import { createPointIndex } from './national/geography/pointIndex';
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

// Reads stationsById, because the package's quality filter also hides stations with predictions.
const tideStations = [...stationsById.values()].filter(hasNoaaPredictions).map((station) => ({
  id: station.id.slice(NOAA_ID_PREFIX.length),
  name: [station.name, station.context_derived ? '' : station.context].filter(Boolean).join(', '),
  lat: station.latitude,
  lon: station.longitude,
}));
const tideStationIndex = createPointIndex(tideStations);

/** Whether CO-OPS publishes high and low tide predictions for `stationId`. */
export function isTideStationId(stationId: string): boolean {
  return tideStations.some(({ id }) => id === stationId);
}

/** Returns names like "Sunnybank, Little Wicomico River", nearest first. */
export function listTideStationNames(position: Coordinates, radiusKm: number): string[] {
  return tideStationIndex.findWithin(position, radiusKm).map(({ name }) => name);
}

/** Returns the id of the nearest CO-OPS prediction station, or null on the Great Lakes. */
export function findTideStationId(position: Coordinates, homeWaterway: Waterway): string | null {
  if (homeWaterway.marineZones.some((zone) => GREAT_LAKES_ZONE_PATTERN.test(zone))) return null;
  const station = tideStationIndex.findNearest(position, () => true);
  return requireDefined(station, `tide station near ${position.lat}, ${position.lon}`).id;
}
