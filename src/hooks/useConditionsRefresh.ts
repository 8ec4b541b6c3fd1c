import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useIsOffline } from './useIsOffline';
import { useResumeOrReconnect } from './useResumeOrReconnect';
import type { ApiError } from '../services/api/ApiError';
import type { ConditionsScope } from '../services/api/conditionsApi';
import { useClockStore } from '../store/clockStore';
import {
  getRefreshKey,
  isRefreshDue,
  refreshConditions,
  type RefreshResult,
  useRefreshStore,
} from '../store/conditionsStore';

export interface ConditionsRefresh {
  /** Why the last refresh failed. */
  error: ApiError | null;
  isRefreshing: boolean;
  refresh: () => RefreshResult;
}

/** Refreshes a launch's conditions while the calling screen is focused. */
export function useConditionsRefresh(launchId: string, scope: ConditionsScope): ConditionsRefresh {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const lastRefresh = useRefreshStore((state) =>
    state.refreshes.get(getRefreshKey(launchId, scope)),
  );
  const isDue = useClockStore((clock) => isRefreshDue(lastRefresh, clock));

  const refreshIfFocused = useCallback(() => {
    if (isFocused) void refreshConditions(launchId, scope);
  }, [isFocused, launchId, scope]);

  // NetInfo can be wrong, so going offline sends a request, whose failure marks the data stale.
  useEffect(refreshIfFocused, [refreshIfFocused, isOffline]);
  useResumeOrReconnect(refreshIfFocused);
  useEffect(() => {
    if (isDue) refreshIfFocused();
  }, [isDue, refreshIfFocused]);

  return {
    error: lastRefresh?.error ?? null,
    isRefreshing: Boolean(lastRefresh?.pendingRequest),
    refresh: () => refreshConditions(launchId, scope),
  };
}
