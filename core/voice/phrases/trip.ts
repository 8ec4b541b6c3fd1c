import { REASON_PHRASES } from './reason';
import type { OutageKind, TripStopCause } from '../../trips/types';
import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** Reuses a reason's cause, with advice for a boat that is already on the water. */
export const TRIP_PHRASES: Phrasebook<ReasonTraits> = {
  ...REASON_PHRASES,
  tripAlert: [{ variants: ['{tripCause} — {tripAdvice}.'] }],
  tripCause: [
    { when: { topic: 'warning' }, variants: ['{warningOpening}'] },
    { when: { topic: 'thunder' }, variants: ['{thunderClause}'] },
    { when: { topic: 'wave' }, variants: ['{waveClause}'] },
    { when: { topic: ['wind', 'gust'] }, variants: ['{windClause}'] },
    { variants: ['{visibilityClause}'] },
  ],
  tripAdvice: [
    { when: { topic: 'warning', warningKind: 'severe' }, variants: ['get off the water now'] },
    { when: { topic: 'warning', verdict: 'nogo' }, variants: ['head for sheltered water'] },
    { when: { topic: 'warning' }, variants: ['be ready to head in'] },
    { when: { topic: 'thunder', verdict: 'nogo' }, variants: ['head in now'] },
    { when: { topic: 'thunder' }, variants: ['head in at the first rumble'] },
    {
      when: { topic: 'visibility', verdict: 'nogo' },
      variants: ['slow right down, switch your lights on and sound your horn'],
    },
    { when: { topic: 'visibility' }, variants: ['slow down and switch your lights on'] },
    { when: { verdict: 'nogo' }, variants: ['too much for your {hull}, so head for shelter'] },
    { variants: ['rough for your {hull}, so think about heading in'] },
  ],
};

export const OUTAGE_TEXTS: Record<OutageKind, { title: string; body: string }> = {
  readings_lost: {
    title: "We've lost the readings",
    body: "We can't read the wind right now, so silence doesn't mean all clear. Keep your own eye on the weather.",
  },
  warnings_lost: {
    title: "We can't check for warnings",
    body: 'We could miss a new warning right now, so keep NOAA Weather Radio on.',
  },
};

export const STOP_CAUSE_TEXTS: Record<TripStopCause, string> = {
  expired:
    "Your return time has passed, so you won't get more alerts. Start a new trip if you're still out.",
  lapsed:
    "Your subscription has ended, so you won't get more alerts. Keep your own eye on the weather.",
  boat_deleted:
    "This trip's boat was deleted, so you won't get more alerts. Start a new trip if you're still out.",
  launch_removed:
    "This trip's launch is no longer listed, so you won't get more alerts. Start a new trip from one nearby.",
};
