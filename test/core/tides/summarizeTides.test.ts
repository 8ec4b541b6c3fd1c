import { describe, expect, it } from 'vitest';

import { summarizeTides } from '../../../core/tides/summarizeTides';
import { buildConditions, NOW, parseLocalTime } from '../../support/conditionsFixtures';

const { tides } = buildConditions();

describe('summarizeTides with a high at 10:00 and a low at 16:12', () => {
  it.each([
    ['09:29', 'rising'],
    ['09:30', 'slack'],
    ['10:20', 'slack'],
    ['10:30', 'slack'],
    ['10:31', 'falling'],
    ['16:00', 'slack'],
    ['17:00', 'rising'],
  ])('at %s is %s', (clockTime, trend) => {
    expect(summarizeTides(tides, parseLocalTime(clockTime)).trend).toBe(trend);
  });

  it('lists only upcoming events', () => {
    expect(summarizeTides(tides, parseLocalTime('10:20'))).toMatchObject({
      nextLow: { time: parseLocalTime('16:12') },
      nextHigh: { time: parseLocalTime('22:24') },
    });
  });

  it('is unavailable once every event has passed', () => {
    expect(summarizeTides(tides, parseLocalTime('10:00', 9)).status).toBe('unavailable');
  });

  it.each(['no_station', 'unavailable'])('keeps the status %s', (status) => {
    expect(summarizeTides({ status, events: [] }, NOW)).toMatchObject({ status, trend: null });
  });
});
