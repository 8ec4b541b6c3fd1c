import { useEffect } from 'react';

import { useResumeOrReconnect } from './useResumeOrReconnect';
import { refreshAccount } from '../store/accountStore';

/** Picks up changes made on other devices: on start, resume and reconnect. */
export function useAccountRefresh(): void {
  useEffect(() => {
    void refreshAccount();
  }, []);
  useResumeOrReconnect(refreshAccount);
}
