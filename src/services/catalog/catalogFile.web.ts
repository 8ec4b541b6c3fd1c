import { get, set } from 'idb-keyval';

const CATALOG_KEY = 'rampcall.catalog.v1';

export function readCatalogFile(): Promise<string | undefined> {
  return get<string>(CATALOG_KEY);
}

export function writeCatalogFile(content: string): Promise<void> {
  return set(CATALOG_KEY, content);
}
