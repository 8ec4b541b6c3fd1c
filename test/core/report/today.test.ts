import { expect, test } from 'vitest';

import { buildStatusResults } from '../../../core/report/buildStatusResults';
import { buildTodayReport } from '../../../core/report/buildTodayReport';
import { checkRoute } from '../../../core/report/checkRoute';
import { composeShareText } from '../../../core/report/composeShareText';
import { buildRequest, type Situation } from '../../support/reportRequests';

const ROUGH_OUTSIDE = buildRequest({ weather: { waveFt: 2 } });

test.each<[Situation, string, string]>([
  [{}, 'today', 'Now to sunset'],
  [{ time: '05:00', changes: { 13: { windKt: 30 } } }, 'today', 'Sunrise to 1 pm'],
  [{ changes: { 13: { windKt: 30 } }, uses24HourClock: true }, 'today', 'Now to 13:00'],
  [{ weather: { windKt: 30 } }, 'today', 'No good window today.'],
  [{ forecast: null }, 'today', 'No forecast for today.'],
  [{ time: '19:30' }, 'tomorrow', 'Tomorrow, sunrise to sunset'],
])('the window summary for %j is for %s and reads "%s"', (situation, day, title) => {
  const [home] = buildTodayReport(buildRequest(situation)).waterways;

  expect(home.windowSummary).toMatchObject({ day, title });
});

test('water under 60°F gets life jacket advice, with a figure under 60', () => {
  const report = buildTodayReport(buildRequest({ weather: { waterTemperatureF: 59.9 } }));

  expect(report.coldWaterAdvice).toMatch(/59°F.*life jacket/);
});

test.each([60, null])('a water temperature of %s gets no advice', (waterTemperatureF) => {
  expect(
    buildTodayReport(buildRequest({ weather: { waterTemperatureF } })).coldWaterAdvice,
  ).toBeNull();
});

test("status results have the cards' verdicts and reasons", () => {
  const expected = buildTodayReport(ROUGH_OUTSIDE).waterways.map(
    ({ waterway, current, reason }) => ({
      waterwayId: waterway.id,
      day: '2027-05-15',
      verdict: current.verdict,
      reason,
    }),
  );

  expect(buildStatusResults(ROUGH_OUTSIDE)).toMatchObject(expected);
});

test('a route takes the verdict of its worst segment', () => {
  const route = checkRoute(buildTodayReport(ROUGH_OUTSIDE), ['icw', 'nearshore', 'icw']);

  expect(route).toMatchObject({ verdict: 'nogo', limitingSegment: { title: 'Nearshore' } });
});

test('a route ignores the waterways that it does not cross', () => {
  expect(checkRoute(buildTodayReport(ROUGH_OUTSIDE), ['icw', 'river']).verdict).toBe('go');
});

test("a route with another launch's waterway throws", () => {
  expect(() => checkRoute(buildTodayReport(ROUGH_OUTSIDE), ['icw', 'bay'])).toThrow('waterway bay');
});

test('share text has the launch, boat, time, headline and cards', () => {
  expect(composeShareText(ROUGH_OUTSIDE, buildTodayReport(ROUGH_OUTSIDE))).toMatchInlineSnapshot(`
    "Vilano Ramp, St. Augustine, FL
    Mudminnow, 16 ft skiff
    Checked Saturday, May 15, 7:10 am EDT

    Go on the Intracoastal
    Stay inside: the ocean is too rough for your skiff. The Intracoastal should stay good for the rest of the day.

    Intracoastal: Go. An 8-knot east breeze and a light chop on the Intracoastal — easy going for a 16-foot skiff.
    River: Go. Waves are under a foot on the river with 8 knots of east wind — just right for a 16-foot skiff.
    Nearshore: No-go. Waves are running about 2 feet on the nearshore side, just past what a 16-foot skiff should take on.

    From Ramp Call, using NOAA data."
  `);
});

test('share text from a stale cache gives the time of the check', () => {
  const request = buildRequest({ minutesSinceCheck: 90 });

  expect(composeShareText(request, buildTodayReport(request))).toContain(
    'Stale — last checked Saturday, May 15, 7:10 am EDT',
  );
});
