import { useEffect } from 'react';

import { useResumeOrReconnect } from './useResumeOrReconnect';
import { SECOND_MS } from '../../core/time/durations';
import { updateClock } from '../store/clockStore';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the clock store current, so that cached conditions age without a request. */
export function useClockUpdates(): void {
  useEffect(() => {
    const timer = setInterval(updateClock, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useResumeOrReconnect(updateClock);
}
