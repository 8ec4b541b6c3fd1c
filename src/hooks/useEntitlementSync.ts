import { useCallback, useEffect } from 'react';

import { useResumeOrReconnect } from './useResumeOrReconnect';
import { getAdapters } from '../services/adapters';
import { useAccountStore } from '../store/accountStore';
import { syncEntitlement } from '../store/subscriptionActions';

/** Recovers a purchase that the server has not verified: on start, sign-in, resume and reconnect. */
export function useEntitlementSync(): void {
  const isFreeUser = useAccountStore(({ user }) => user?.isPro === false);

  const syncIfFree = useCallback(() => {
    const { billing } = getAdapters();
    if (billing && isFreeUser) void syncEntitlement(billing);
  }, [isFreeUser]);

  useEffect(syncIfFree, [syncIfFree]);
  useResumeOrReconnect(syncIfFree);
}
