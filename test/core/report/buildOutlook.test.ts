import { expect, test } from 'vitest';

import { buildOutlook } from '../../../core/report/buildOutlook';
import {
  buildLaunch,
  buildWarning,
  NEARSHORE,
  parseLocalTime,
} from '../../support/conditionsFixtures';
import { buildRequest, type Situation } from '../../support/reportRequests';

function buildDays(situation: Situation) {
  const launch = buildLaunch({ waterways: [NEARSHORE] });
  return buildOutlook(buildRequest({ launch, forecastHourCount: 7 * 24, ...situation }));
}

test("a day's reason gives its worst hour as a forecast, with the part of the day", () => {
  const [, tomorrow] = buildDays({ changes: { 38: { windKt: 20 }, 40: {} } });

  expect(tomorrow.results[0].reason).toMatch(/forecast.* 20 knots.* in the afternoon/);
});

test('a range does not end on a figure that contradicts the verdict', () => {
  const [, tomorrow] = buildDays({ changes: { 38: { windKt: 15.6 } } });

  expect(tomorrow).toMatchObject({ verdict: 'go', windKt: { min: 8, max: 15 } });
});

test('a day without a wave forecast says so', () => {
  const [, tomorrow] = buildDays({ changes: { 24: { waveFt: null } } });

  expect(tomorrow).toMatchObject({ waveFt: null, isWaveDataMissing: true });
  expect(tomorrow.results[0].reason).toContain('(no wave data)');
});

test('a warning that has not begun is given with its start', () => {
  const warning = buildWarning({
    onset: parseLocalTime('10:00', 1),
    expires: parseLocalTime('18:00', 1),
  });
  const [, tomorrow] = buildDays({ warnings: [warning] });

  expect(tomorrow.results[0].reason).toContain('from 10 am to 6 pm tomorrow');
});

test('days past the forecast are unknown', () => {
  const verdicts = buildDays({ forecastHourCount: 40 }).map(({ verdict }) => verdict);

  expect(verdicts).toEqual(['go', 'go', ...Array(5).fill('unknown')]);
});
