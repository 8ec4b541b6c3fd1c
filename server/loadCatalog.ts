import { readFile } from 'node:fs/promises';

import bundledCatalog from '../assets/catalog/catalog.json';
import { type CatalogIndex, createCatalogIndex } from '../core/catalog/catalogIndex';
import { catalogSchema } from '../core/schemas/catalog';

/** Loads the catalog file at `catalogPath`, or the bundled catalog when it is undefined. */
export async function loadCatalog(catalogPath: string | undefined): Promise<CatalogIndex> {
  if (!catalogPath) return createCatalogIndex(catalogSchema.parse(bundledCatalog));
  try {
    return createCatalogIndex(catalogSchema.parse(JSON.parse(await readFile(catalogPath, 'utf8'))));
  } catch (error) {
    throw new Error('CATALOG_PATH is not a readable catalog file', { cause: error });
  }
}
