import { addEventListener } from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

/** Unlike `useNetInfo`, does not re-render when only the signal strength or network type changes. */
export function useIsOffline(): boolean {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => addEventListener(({ isConnected }) => setIsOffline(isConnected === false)), []);
  return isOffline;
}
