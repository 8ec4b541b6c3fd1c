import { degreesToRadians, lengthToRadians } from '@turf/helpers';

import type { Coordinates } from '../schemas/primitives';

/** A position on the unit sphere. Comparing two takes no trigonometry. */
export interface UnitVector {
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

/** Returns the cosine of the arc between `a` and `b`: 1 for the same position, -1 for opposite. */
export function getNearness(a: UnitVector, b: UnitVector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getNearnessAtDistance(distanceMi: number): number {
  return Math.cos(lengthToRadians(distanceMi, 'miles'));
}
