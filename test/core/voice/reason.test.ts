import { expect, test } from 'vitest';

import { buildTodayReport } from '../../../core/report/buildTodayReport';
import { hullSchema } from '../../../core/schemas/boat';
import { getLimits } from '../../../core/verdict/limits';
import { describeBoat } from '../../../core/voice/describeBoat';
import { describeBoatLimits } from '../../../core/voice/describeBoatLimits';
import { buildBoat, buildLaunch, NEARSHORE, RIVER, SKIFF } from '../../support/conditionsFixtures';
import { buildRequest, type Situation } from '../../support/reportRequests';

function buildCard(situation: Situation, waterway = NEARSHORE) {
  const launch = buildLaunch({ waterways: [waterway] });
  return buildTodayReport(buildRequest({ launch, ...situation })).waterways[0];
}

test('15.6 kt under a 16 kt limit reads as 15', () => {
  const { figures, reason } = buildCard({ weather: { windKt: 15.6 } });

  expect(figures.wind).toBe('15');
  expect(reason).toMatch(/15[ -]knot/);
});

test('1.93 ft over a 1.92 ft limit reads as 2.0', () => {
  expect(buildCard({ weather: { waveFt: 1.93 } }).figures.wave).toBe('2.0');
});

test('a reason does not change as the clock ticks', () => {
  expect(buildCard({ minutesSinceCheck: 40 }).reason).toBe(buildCard({}).reason);
});

test('the wording follows the margin', () => {
  const wordings = [8, 15, 16, 20, 23, 24, 28, 40].map((windKt) =>
    buildCard({ weather: { windKt } }).reason.replace(/\d+/g, ''),
  );

  expect(new Set(wordings).size).toBe(wordings.length);
});

test('each hull has its own consequence', () => {
  const wordings = hullSchema.options.map((hull) => {
    const boat = buildBoat({ hull, lengthFt: 20 });
    const waveFt = getLimits(boat, 'nearshore').wave.caution * 1.25;
    const { reason } = buildCard({ boat, weather: { waveFt, wavePeriodSec: 4 } });
    return reason.split('apart')[1].replace(describeBoat(boat).replace(' ft', '-foot'), '');
  });

  expect(new Set(wordings).size).toBe(wordings.length);
});

test("sheltered water does not take the ocean buoy's period", () => {
  const { reason } = buildCard({ weather: { waveFt: 5, wavePeriodSec: 12 } }, RIVER);

  expect(reason).not.toMatch(/swells|seconds/i);
});

test('a Go at night mentions the dark', () => {
  expect(buildCard({ time: '23:00' }).reason).toMatch(/dark|lights/);
});

test('forecast fog has a clearing time', () => {
  const { reason } = buildCard({ weather: { visibilityNm: 0.2 }, changes: { 10: {} } });

  expect(reason).toContain('around 10 am');
});

test('fog that the forecast missed has no clearing time', () => {
  expect(buildCard({ observed: { visibilityNm: 0.2 } }).reason).not.toMatch(/\d [ap]m/);
});

test("a boat's stated limits are the highest figures that are a Go", () => {
  expect(describeBoatLimits(SKIFF)).toBe(
    'Comfortable up to about 1.2 ft of chop and 15 knots in open water.',
  );
});

test('a length in feet and inches is shown in tenths', () => {
  expect(describeBoat({ lengthFt: 16 + 7 / 12, hull: 'other' })).toBe('16.6 ft boat');
});
