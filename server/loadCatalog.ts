import { readFile } from 'node:fs/promises';

import type * as z from 'zod';

import bundledCatalog from '../assets/catalog/catalog.json';
import { type CatalogIndex, createCatalogIndex } from '../core/catalog/catalogIndex';
import { catalogSchema } from '../core/schemas/catalog';

/** Loads the catalog file at `catalogPath`, or the bundled catalog when it is undefined. */
export async function loadCatalog(catalogPath: string | undefined): Promise<CatalogIndex> {
  if (!catalogPath) return createCatalogIndex(catalogSchema.parse(bundledCatalog));
  try {
    const catalog = JSON.parse(await readFile(catalogPath, 'utf8')) as z.input<
      typeof catalogSchema
    >;
    // Only validates: the copy that zod returns takes two thirds more memory than `catalog`.
    catalogSchema.parse(catalog);
    return createCatalogIndex(catalog);
  } catch (error) {
    throw new Error('CATALOG_PATH is not a readable catalog file', { cause: error });
  }
}
