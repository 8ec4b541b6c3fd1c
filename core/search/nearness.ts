import { degreesToRadians, lengthToRadians } from '@turf/helpers';

import type { Coordinates } from '../schemas/primitives';

/** A position on the unit sphere. Comparing two takes no trigonometry. */
interface UnitVector {
  x: number;
  y: number;
  z: number;
}

export function toUnitVector({ lat, lon }: Coordinates): UnitVector {
  const latitude = degreesToRadians(lat);
  const longitude = degreesToRadians(lon);
  return {
    x: Math.cos(latitude) * Math.cos(longitude),
    y: Math.cos(latitude) * Math.sin(longitude),
    z: Math.sin(latitude),
  };
}

/** Nearness is the cosine of the arc from `origin`: 1 at the origin, -1 opposite it. */
export function createNearnessGetter(
  vectors: readonly UnitVector[],
  origin: Coordinates,
): (index: number) => number {
  const { x, y, z } = toUnitVector(origin);
  return (index) => {
    const vector = vectors[index];
    return vector ? x * vector.x + y * vector.y + z * vector.z : -1;
  };
}

export function getNearnessAtDistance(distanceMi: number): number {
  return Math.cos(lengthToRadians(distanceMi, 'miles'));
}
