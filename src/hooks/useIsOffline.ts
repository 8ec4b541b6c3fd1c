import { addEventListener } from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

import { isOfflineState } from '../services/connectivity';

/** Unlike `useNetInfo`, does not re-render when only the signal strength or network type changes. */
export function useIsOffline(): boolean {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => addEventListener((state) => setIsOffline(isOfflineState(state))), []);
  return isOffline;
}
