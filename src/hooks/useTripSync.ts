import { useCallback, useEffect } from 'react';

import { useIsOffline } from './useIsOffline';
import { useResumeOrReconnect } from './useResumeOrReconnect';
import { SECOND_MS } from '../../core/time/durations';
import { getAdapters } from '../services/adapters';
import { selectIsSubscriber, useAccountStore } from '../store/accountStore';
import { syncPushToken } from '../store/pushStore';
import {
  receiveTripPush,
  refreshTrip,
  selectHasActiveTrip,
  useTripStore,
} from '../store/tripStore';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Polls the active trip, listens for its pushes, and finds a trip that another device started. */
export function useTripSync(): void {
  const isSubscriber = useAccountStore(selectIsSubscriber);
  const hasActiveTrip = useTripStore(selectHasActiveTrip);
  const isOffline = useIsOffline();

  const syncTrip = useCallback(() => {
    if (isSubscriber || hasActiveTrip) void refreshTrip();
    if (hasActiveTrip) void syncPushToken();
  }, [isSubscriber, hasActiveTrip]);

  // Going offline sends a request, whose failure reports the lost contact at once.
  useEffect(syncTrip, [syncTrip, isOffline]);
  useResumeOrReconnect(syncTrip);

  useEffect(() => {
    if (!hasActiveTrip) return;
    const timer = setInterval(syncTrip, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasActiveTrip, syncTrip]);

  useEffect(() => {
    if (isSubscriber) return getAdapters().push?.onReceive(receiveTripPush);
  }, [isSubscriber]);
}
