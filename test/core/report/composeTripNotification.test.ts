import { expect, test } from 'vitest';

import {
  composeTripNotification,
  composeTripStopNotification,
} from '../../../core/report/composeTripNotification';
import { requireDefined } from '../../../core/requireDefined';
import { checkTrip } from '../../../core/trips/checkTrip';
import { buildWarning, parseLocalTime } from '../../support/conditionsFixtures';
import { buildRequest, type Situation } from '../../support/reportRequests';

const LATER_ADVISORY = buildWarning({ onset: parseLocalTime('16:00'), waterwayIds: ['nearshore'] });

/** Returns the push for a trip that started in calm conditions and then met `situation`. */
function buildNotification(situation: Situation) {
  const request = buildRequest(situation);
  const { event } = checkTrip(request, checkTrip(buildRequest(), null).state);
  return composeTripNotification(request, requireDefined(event, 'trip event'));
}

test('a worsening says what changed and where, worst waterway first', () => {
  expect(buildNotification({ weather: { windKt: 25 } })).toEqual({
    title: 'Now No-go on the ocean',
    body: "The east wind is blowing 25 knots on the nearshore side — too much for your skiff, so head for shelter. It's now Caution on the Intracoastal and the river.",
  });
});

test('a severe warning is named once and says to get off the water', () => {
  const { body } = buildNotification({ warnings: [buildWarning({ event: 'Tornado Warning' })] });

  expect(body).toBe(
    "Tornado Warning on the Intracoastal until 6 pm — get off the water now. It's now No-go on the river and the ocean.",
  );
});

test('a worsening also reports a warning from the same check', () => {
  const { body } = buildNotification({ weather: { windKt: 17 }, warnings: [LATER_ADVISORY] });

  expect(body).toMatch(/17 knots.* A Small Craft Advisory covers the ocean from 4 pm to 6 pm\.$/);
});

test('a warning issued for two zones is reported once', () => {
  const warnings = [
    LATER_ADVISORY,
    { ...LATER_ADVISORY, id: 'other-zone', waterwayIds: ['river'] },
  ];

  expect(buildNotification({ warnings })).toEqual({
    title: 'New Small Craft Advisory',
    body: 'A Small Craft Advisory covers the river and the ocean from 4 pm to 6 pm. Plan to be in before it starts.',
  });
});

test('lost readings do not read as all clear', () => {
  expect(buildNotification({ observed: null, forecast: null }).body).toContain(
    "silence doesn't mean all clear",
  );
});

test('lost warnings point to the radio', () => {
  expect(buildNotification({ warningCoverage: 'unchecked' }).body).toContain('NOAA Weather Radio');
});

test.each([
  ['expired', 'return time'],
  ['lapsed', 'subscription'],
  ['boat_deleted', 'boat was deleted'],
  ['launch_removed', 'no longer listed'],
] as const)('a trip stopped as %s says why', (cause, expected) => {
  expect(composeTripStopNotification(cause)).toEqual({
    title: 'Trip monitoring has stopped',
    body: expect.stringContaining(expected),
  });
});
