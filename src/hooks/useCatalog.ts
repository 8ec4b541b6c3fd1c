import { useEffect } from 'react';

import type { CatalogIndex } from '../../core/catalog/catalogIndex';
import { loadCatalog, syncCatalog, useCatalogStore } from '../store/catalogStore';

/** Loads the catalog on first use, without waiting for the network. Null while it loads. */
export function useCatalog(): CatalogIndex | null {
  useEffect(() => {
    void loadCatalog().then(syncCatalog);
  }, []);
  return useCatalogStore((state) => state.index);
}
