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
  const etag = typeof headers.etag === 'string' ? headers.etag : undefined;
  // The URL cache of iOS can turn a 304 into a 200 with the cached body.
  const hasKnownEtag = etag !== undefined && etag === knownEtag;
  if (status === NOT_MODIFIED || hasKnownEtag) return null;
  return { catalog: catalogSchema.parse(data), etag };
}
