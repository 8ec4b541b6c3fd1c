import Flatbush from 'flatbush';

import { getBoundsAround, getDistanceKm, sortWithinRadius } from './geometry';
import type { Coordinates } from '../../../core/schemas/primitives';

export interface PointIndex<Item> {
  /** Nearest first. */
  findWithin: (position: Coordinates, radiusKm: number) => Item[];
  findNearest: (position: Coordinates, isMatch: (item: Item) => boolean) => Item | undefined;
}

export function createPointIndex<Item extends Coordinates>(
  items: readonly Item[],
): PointIndex<Item> {
  // Flatbush rejects an empty index.
  if (items.length === 0) return { findWithin: () => [], findNearest: () => undefined };

  const index = new Flatbush(items.length);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();

  const getItems = (ids: number[]): Item[] => ids.flatMap((id) => items[id] ?? []);

  function findWithin(position: Coordinates, radiusKm: number): Item[] {
    return sortWithinRadius(
      getItems(index.search(...getBoundsAround(position, radiusKm))),
      position,
      radiusKm,
    );
  }

  function findNearest(position: Coordinates, isMatch: (item: Item) => boolean): Item | undefined {
    // Flatbush measures in degrees, so its nearest item is only an upper bound.
    const [candidate] = getItems(
      index.neighbors(position.lon, position.lat, 1, Infinity, (id) =>
        getItems([id]).some(isMatch),
      ),
    );
    return (
      candidate &&
      (findWithin(position, getDistanceKm(position, candidate)).find(isMatch) ?? candidate)
    );
  }

  return { findWithin, findNearest };
}
