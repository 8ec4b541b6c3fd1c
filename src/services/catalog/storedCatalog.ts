import { readCatalogFile, writeCatalogFile } from './catalogFile';
import { type Catalog, catalogSchema } from '../../../core/schemas/catalog';

const ETAG_PATTERN = /^(W\/)?"[!#-~]+"$/;

/** A corrupted waterway id still passes `catalogSchema`. */
const storedCatalogSchema = catalogSchema.refine(({ launches, waterways }) => {
  const knownIds = new Set(waterways.map(({ id }) => id));
  return launches.every(({ waterwayIds }) => waterwayIds.every((id) => knownIds.has(id)));
});

/**
 * The file has two lines: the catalog as JSON, then its ETag. The ETag can be read without parsing
 * the JSON, and a truncated file loses it, so the next sync downloads the catalog again.
 */
async function readLines(): Promise<{ json?: string; etag?: string }> {
  const content = await readCatalogFile().catch(() => undefined);
  const [json, etag] = content?.split('\n') ?? [];
  return { json, etag };
}

export async function readStoredEtag(): Promise<string | undefined> {
  const { etag } = await readLines();
  return etag?.match(ETAG_PATTERN)?.[0];
}

/** Resolves to undefined when the copy is missing, unreadable or corrupt. */
export async function readStoredCatalog(): Promise<Catalog | undefined> {
  const { json = '' } = await readLines();
  try {
    return storedCatalogSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Never rejects: with a full disk the catalog stays in memory only. */
export async function storeCatalog(catalog: Catalog, etag: string | undefined): Promise<void> {
  try {
    await writeCatalogFile(`${JSON.stringify(catalog)}\n${etag ?? ''}`);
  } catch (error) {
    console.warn('Failed to write the catalog file.', error);
  }
}
