import { useEffect } from 'react';

import { useResumeOrReconnect } from './useResumeOrReconnect';
import { CLOCK_RESOLUTION_MS, updateClock } from '../store/clockStore';

/** Keeps the clock store current, so that cached conditions age without a request. */
export function useClockUpdates(): void {
  useEffect(() => {
    const timer = setInterval(updateClock, CLOCK_RESOLUTION_MS);
    return () => clearInterval(timer);
  }, []);
  useResumeOrReconnect(updateClock);
}
