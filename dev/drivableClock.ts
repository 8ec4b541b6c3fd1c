import type { Instant } from '../core/schemas/primitives';

/** A clock that runs at normal speed and can be moved to any time. */
export interface DrivableClock {
  now: () => Instant;
  setTime: (instant: Instant) => void;
  advanceTime: (durationMs: number) => void;
}

export function createDrivableClock(startTime: Instant = Date.now()): DrivableClock {
  let offsetMs = startTime - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    setTime: (instant) => {
      offsetMs = instant - Date.now();
    },
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
