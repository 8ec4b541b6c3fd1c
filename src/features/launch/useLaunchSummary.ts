import { useEffect } from 'react';

import type { LaunchSummary } from '../../../core/schemas/launch';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { useAccountStore } from '../../store/accountStore';
import { loadCatalog, useCatalogStore } from '../../store/catalogStore';

/** Loads the catalog only as a last resort, because parsing it blocks the JavaScript thread. */
export function useLaunchSummary(
  launchId: string,
  snapshot: ConditionsSnapshot | null,
): LaunchSummary | undefined {
  const favoriteLaunch = useAccountStore(
    ({ favorites }) => favorites.find((favorite) => favorite.launchId === launchId)?.launch,
  );
  const catalogLaunch = useCatalogStore(({ index }) => index?.launchesById.get(launchId));
  const launch = snapshot?.conditions.launch ?? favoriteLaunch ?? catalogLaunch;

  useEffect(() => {
    if (!launch) void loadCatalog();
  }, [launch]);

  return launch;
}
