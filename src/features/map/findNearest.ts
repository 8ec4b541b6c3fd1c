/** Returns undefined when `items` is empty. */
export function findNearest<Item>(
  items: Item[],
  getDistance: (item: Item) => number,
): Item | undefined {
  const distances = items.map(getDistance);
  const minDistance = distances.reduce((min, distance) => Math.min(min, distance), Infinity);
  return items[distances.indexOf(minDistance)];
}
