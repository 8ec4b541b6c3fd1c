import { getDestination, getDistanceKm, interpolatePosition } from './geometry';
import type { Shoreline } from './shoreline';
import type { Coordinates } from '../../../core/schemas/primitives';

const BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const STEP_KM = 0.1;
const OPEN_FETCH_KM = 10;
/** Land this close to a position is ignored: either the position or the shoreline can be off. */
export const SHORE_TOLERANCE_KM = 0.4;
/** Allows for the few bearings that a point loses by lying nearer the same shore. */
const MIN_OPEN_BEARING_RATIO = 0.85;

export interface Exposure {
  /** The third longest fetch, because the longest two run up and down a channel. */
  fetchKm: number;
  /** The far end of each bearing that has `OPEN_FETCH_KM` of unbroken water. */
  openWaterPoints: Coordinates[];
}

/** Returns the distance to the first land after water on the way to `to`, or Infinity if none. */
function measureFetchKm(from: Coordinates, to: Coordinates, shoreline: Shoreline): number {
  const lengthKm = getDistanceKm(from, to);
  let fetchKm = 0;
  for (let distanceKm = 0; distanceKm < lengthKm; distanceKm += STEP_KM) {
    if (shoreline.isWater(interpolatePosition(from, to, distanceKm / lengthKm)))
      fetchKm = distanceKm;
    else if (distanceKm > SHORE_TOLERANCE_KM) return fetchKm;
  }
  return Infinity;
}

/** Whether no land lies on the straight line between `from`, which may be ashore, and `to`. */
export function isPathOverWater(from: Coordinates, to: Coordinates, shoreline: Shoreline): boolean {
  return measureFetchKm(from, to, shoreline) === Infinity;
}

/** Measures the fetch, the distance that wind can blow over water, on each bearing from `position`. */
export function measureExposure(position: Coordinates, shoreline: Shoreline): Exposure {
  const rays = BEARINGS.map((bearing) => {
    const end = getDestination(position, OPEN_FETCH_KM, bearing);
    return { end, fetchKm: Math.min(measureFetchKm(position, end, shoreline), OPEN_FETCH_KM) };
  }).sort((a, b) => b.fetchKm - a.fetchKm);
  return {
    fetchKm: rays[2]?.fetchKm ?? OPEN_FETCH_KM,
    openWaterPoints: rays.filter(({ fetchKm }) => fetchKm === OPEN_FETCH_KM).map(({ end }) => end),
  };
}

/** Returns on how many of the 24 bearings from `position` the water is open. */
export type CountOpenBearings = (position: Coordinates) => number;

export function createOpenBearingCounter(shoreline: Shoreline): CountOpenBearings {
  const countsByPosition = new Map<string, number>();
  return (position) => {
    const key = `${position.lat},${position.lon}`;
    const count =
      countsByPosition.get(key) ?? measureExposure(position, shoreline).openWaterPoints.length;
    countsByPosition.set(key, count);
    return count;
  };
}

export interface WaterGeometry {
  shoreline: Shoreline;
  countOpenBearings: CountOpenBearings;
}

/** Whether conditions at `source` can stand for `target`: in sight over water, and as exposed. */
export function isRepresentative(
  source: Coordinates,
  target: Coordinates,
  { shoreline, countOpenBearings }: WaterGeometry,
): boolean {
  return (
    isPathOverWater(source, target, shoreline) &&
    countOpenBearings(source) >= MIN_OPEN_BEARING_RATIO * countOpenBearings(target)
  );
}
