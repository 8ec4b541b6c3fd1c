import CheapRuler from 'cheap-ruler';

import type { Coordinates } from '../../../core/schemas/primitives';

/** A flat-earth approximation: within 0.1% at the distances that the builder compares. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return new CheapRuler(from.lat).distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function getDestination(
  from: Coordinates,
  distanceKm: number,
  bearing: number,
): Coordinates {
  const [lon, lat] = new CheapRuler(from.lat).destination(
    [from.lon, from.lat],
    distanceKm,
    bearing,
  );
  return { lat, lon };
}

export function interpolatePosition(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Returns west, south, east and north. */
export function getBoundsAround(
  { lat, lon }: Coordinates,
  radiusKm: number,
): [number, number, number, number] {
  const [west, south, east, north] = new CheapRuler(lat).bufferPoint([lon, lat], radiusKm);
  return [west, south, east, north];
}

/** Returns the `items` within `radiusKm` of `center`, nearest first. */
export function sortWithinRadius<Item extends Coordinates>(
  items: readonly Item[],
  center: Coordinates,
  radiusKm: number,
): Item[] {
  return items
    .map((item) => ({ item, distanceKm: getDistanceKm(center, item) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ item }) => item);
}
