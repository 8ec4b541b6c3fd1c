import { create } from 'zustand';

import bundledCatalog from '../../assets/catalog/catalog.json';
import { type CatalogIndex, createCatalogIndex } from '../../core/catalog/catalogIndex';
import { catalogSchema } from '../../core/schemas/catalog';
import { fetchChangedCatalog } from '../services/api/catalogApi';
import { readStoredCatalog, readStoredEtag, storeCatalog } from '../services/catalog/storedCatalog';

interface CatalogState {
  /** Null until a screen needs the catalog or a sync downloads one. */
  index: CatalogIndex | null;
  isBundled: boolean;
  isSyncing: boolean;
}

export const useCatalogStore = create<CatalogState>(() => ({
  index: null,
  isBundled: false,
  isSyncing: false,
}));

/** Loads the stored copy of the server's catalog, else the bundled one. Never rejects. */
export async function loadCatalog(): Promise<void> {
  if (useCatalogStore.getState().index) return;
  const storedCatalog = await readStoredCatalog();
  // A sync may have delivered a newer catalog during the read.
  if (useCatalogStore.getState().index) return;

  useCatalogStore.setState({
    index: createCatalogIndex(storedCatalog ?? catalogSchema.parse(bundledCatalog)),
    isBundled: storedCatalog === undefined,
  });
}

/** Takes and stores the server's catalog if it changed. On failure the current one stays in use. */
export async function syncCatalog(): Promise<void> {
  const { isSyncing, isBundled } = useCatalogStore.getState();
  if (isSyncing) return;
  useCatalogStore.setState({ isSyncing: true });

  // The ETag of a copy that failed to load would prevent its replacement.
  const knownEtag = isBundled ? undefined : await readStoredEtag();
  const download = await fetchChangedCatalog(knownEtag).catch(() => null);
  if (download) {
    await storeCatalog(download.catalog, download.etag);
    useCatalogStore.setState({ index: createCatalogIndex(download.catalog), isBundled: false });
  }
  useCatalogStore.setState({ isSyncing: false });
}
