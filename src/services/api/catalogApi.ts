import { sendRequest } from './client';
import { type Catalog, catalogSchema } from '../../../core/schemas/catalog';

/** Longer than other requests: the national catalog is large, and no screen waits for it. */
const DOWNLOAD_TIMEOUT_MS = 60_000;
const NOT_MODIFIED = 304;

interface CatalogDownload {
  catalog: Catalog;
  etag: string | undefined;
}

/** Resolves to null when the server's catalog still has `knownEtag`. */
export async function fetchChangedCatalog(
  knownEtag: string | undefined,
): Promise<CatalogDownload | null> {
  const { status, headers, data } = await sendRequest({
    url: '/catalog',
    token: null,
    timeout: DOWNLOAD_TIMEOUT_MS,
    headers: { 'If-None-Match': knownEtag },
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (status === NOT_MODIFIED) return null;
  return {
    catalog: catalogSchema.parse(data),
    etag: typeof headers.etag === 'string' ? headers.etag : undefined,
  };
}
