import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';

import bundledCatalog from '../../../assets/catalog/catalog.json';
import zipCentroids from '../../../assets/catalog/zipCentroids.json';
import { createCatalogIndex } from '../../../core/catalog/catalogIndex';
import { catalogSchema } from '../../../core/schemas/catalog';
import { createLaunchSearch } from '../../../core/search/createLaunchSearch';

const catalog = catalogSchema.parse(bundledCatalog);
const searchLaunches = createLaunchSearch(createCatalogIndex(catalog), zipCentroids);

/** Searches with no origin, so nearness cannot help. */
function listMisses(cases: { query: string; expectedId: string }[]) {
  return cases.filter(({ query, expectedId }) =>
    searchLaunches({ query })
      .slice(0, 3)
      .every(({ id }) => id !== expectedId),
  );
}

it('puts the expected launch in the top 3 for 97% of the model-labelled boater queries', () => {
  const cases = parse(readFileSync(join(__dirname, 'boaterQueries.tsv')), {
    delimiter: '\t',
    columns: ['query', 'expectedId'],
  });
  const misses = listMisses(cases);

  expect(cases.length).toBeGreaterThanOrEqual(100);
  expect(misses.length / cases.length, JSON.stringify(misses)).toBeLessThanOrEqual(0.03);
});

it('puts every launch in the top 3 for its own name', () => {
  const cases = catalog.launches.map(({ id, name }) => ({ query: name, expectedId: id }));
  expect(listMisses(cases)).toEqual([]);
});

it('keeps every launch listed while its town and state are typed after its name', () => {
  const lostQueries = catalog.launches.flatMap(({ id, name, town, state }) => {
    const suffix = `${town}, ${state}`;
    return [...suffix]
      .map((_, index) => `${name} ${suffix.slice(0, index + 1)}`)
      .filter((query) => searchLaunches({ query }).every((result) => result.id !== id));
  });
  expect(lostQueries).toEqual([]);
});
