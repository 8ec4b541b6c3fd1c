import { useEffect } from 'react';

import { useResumeOrReconnect } from './useResumeOrReconnect';
import { syncCatalog } from '../store/catalogStore';

/** Keeps the sync from delaying Today's first paint and refresh. */
const STARTUP_SYNC_DELAY_MS = 3_000;

/** With inline requires, this indirection keeps the catalog's modules out of the first render. */
function startSync(): void {
  void syncCatalog();
}

/** Keeps the offline copy current, whether or not the user opens Search while online. */
export function useCatalogSync(): void {
  useEffect(() => {
    const timer = setTimeout(startSync, STARTUP_SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useResumeOrReconnect(startSync);
}
