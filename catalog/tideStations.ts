import { type Station, stationsById } from '@neaps/tide-database';

import { getDistanceMi } from '../core/distance';
import { requireDefined } from '../core/requireDefined';
import { createPointIndex } from './national/geography/pointIndex';
import type { Waterway } from '../core/schemas/launch';
import type { Coordinates } from '../core/schemas/primitives';

const NOAA_ID_PREFIX = 'noaa/';

/** The five lakes, Lake St. Clair and the St. Lawrence River. */
const GREAT_LAKES_ZONE_PATTERN = /^(L[CEHMOS]|SL)Z/;

/**
 * On the Southeast and Gulf coasts, inside water lacks a station only where its tide is negligible,
 * as on Albemarle Sound. The nearest station would give the ocean's tide.
 */
const LAGOON_COAST_ZONE_PATTERN = /^(AM|GM)Z/;
const TIDELESS_DISTANCE_MI = 20;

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

/** Returns the id of the nearest CO-OPS prediction station, or null on water without tides. */
export function findTideStationId(
  position: Coordinates,
  { marineZones, type }: Waterway,
): string | null {
  const isInZone = (pattern: RegExp): boolean => marineZones.some((zone) => pattern.test(zone));
  if (isInZone(GREAT_LAKES_ZONE_PATTERN)) return null;

  const station = requireDefined(
    tideStationIndex.findNearest(position, () => true),
    `tide station near ${position.lat}, ${position.lon}`,
  );
  const isTideless =
    type !== 'nearshore' &&
    isInZone(LAGOON_COAST_ZONE_PATTERN) &&
    getDistanceMi(position, station) > TIDELESS_DISTANCE_MI;
  return isTideless ? null : station.id;
}
