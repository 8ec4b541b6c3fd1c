import { distance } from '@turf/distance';

import type { Coordinates } from './schemas/primitives';

/** Great-circle distance in statute miles. */
export function getDistanceMi(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'miles' });
}
