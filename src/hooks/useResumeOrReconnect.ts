import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isOfflineState } from '../services/connectivity';

/** Calls `callback` when the app returns to the foreground or the device regains a connection. */
export function useResumeOrReconnect(callback: () => unknown): void {
  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') callback();
    });

    let wasOffline = false;
    const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
      const isOffline = isOfflineState(state);
      if (wasOffline && !isOffline) callback();
      wasOffline = isOffline;
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetInfo();
    };
  }, [callback]);
}
