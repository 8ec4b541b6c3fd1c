import { expect, test } from 'vitest';

import { buildTodayReport } from '../../../core/report/buildTodayReport';
import { explainWaterway } from '../../../core/report/explainWaterway';
import {
  buildBoat,
  buildLaunch,
  buildWarning,
  CENTER_CONSOLE,
  NEARSHORE,
  RIVER,
} from '../../support/conditionsFixtures';
import { buildRequest, type Situation } from '../../support/reportRequests';

function buildExplanation(situation: Situation, waterway = NEARSHORE) {
  const request = buildRequest({ launch: buildLaunch({ waterways: [waterway] }), ...situation });
  return explainWaterway(request, buildTodayReport(request).waterways[0]);
}

test("the summary gives the deciding factor and the boat's limit", () => {
  expect(buildExplanation({ weather: { waveFt: 2.3 } }).summary).toBe(
    'The waves decide it. Your skiff is comfortable up to about 1.2 feet.',
  );
});

test('a factor has its reading, thresholds and source', () => {
  expect(buildExplanation({ weather: { waveFt: 2.3 } }).factors[0]).toEqual({
    factor: 'wave',
    verdict: 'nogo',
    title: 'Waves 2.3 ft, 7 s apart',
    details: [
      'Caution over 1.28 ft · No-go over 1.92 ft',
      'St. Augustine buoy, 15 mi · 12 min ago',
    ],
  });
});

test('sheltered water shows how the local wave was derived', () => {
  const [wave] = buildExplanation({ weather: { waveFt: 2.3 } }, RIVER).factors;

  expect(wave.title).toBe('Waves 0.7 ft');
  expect(wave.details).toContain('2.3 ft at the station; shelter leaves about 30% of that here');
});

test('a threshold is not rounded across a figure', () => {
  // The Caution threshold is 1.296 ft, so 1.3 ft is over it.
  const [wave] = buildExplanation({
    boat: buildBoat({ lengthFt: 16.2 }),
    weather: { waveFt: 1.3 },
  }).factors;

  expect(wave.details[0]).toMatch(/^Caution over 1\.29 ft/);
});

test('adverse factors come first, worst first', () => {
  const { factors } = buildExplanation({
    weather: { visibilityNm: 1 },
    warnings: [buildWarning()],
  });

  expect(factors.map(({ factor }) => factor)).toEqual([
    'warning',
    'visibility',
    'wave',
    'wind',
    'gust',
  ]);
});

test('missing data is named and has no verdict', () => {
  const { factors } = buildExplanation({
    weather: { gustKt: null, visibilityNm: null },
    warningCoverage: 'unchecked',
  });

  expect(factors.filter(({ verdict }) => verdict === null).map(({ title }) => title)).toEqual([
    'No gust data',
    'No visibility data',
    "Couldn't check for warnings",
  ]);
});

test('other boats have their own verdicts', () => {
  const { otherBoats } = buildExplanation({ weather: { waveFt: 2 }, otherBoats: [CENTER_CONSOLE] });

  expect(otherBoats).toEqual([{ boat: CENTER_CONSOLE, verdict: 'go' }]);
});
