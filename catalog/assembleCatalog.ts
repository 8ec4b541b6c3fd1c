import { type Catalog, catalogSchema } from '../core/schemas/catalog';

/** Compares code units, because locale order differs between machines. */
function sortByUniqueId<Item extends { id: string }>(items: readonly Item[], kind: string): Item[] {
  const sorted = [...items].sort((a, b) => Number(a.id > b.id) - Number(a.id < b.id));
  const duplicate = sorted.find((item, index) => item.id === sorted[index + 1]?.id);
  if (duplicate) throw new Error(`Duplicate ${kind} id "${duplicate.id}"`);
  return sorted;
}

/** Returns a validated catalog that is the same for any order of the rows in `contents`. */
export function assembleCatalog(contents: Omit<Catalog, 'formatVersion'>): Catalog {
  return catalogSchema.parse({
    formatVersion: 1,
    credits: contents.credits,
    stations: sortByUniqueId(contents.stations, 'station'),
    waterways: sortByUniqueId(contents.waterways, 'waterway'),
    launches: sortByUniqueId(contents.launches, 'launch'),
  });
}
