import { expect, test } from 'vitest';

import { buildTodayReport } from '../../../core/report/buildTodayReport';
import {
  buildLaunch,
  buildWarning,
  CENTER_CONSOLE,
  NEARSHORE,
  parseLocalTime,
  RIVER,
} from '../../support/conditionsFixtures';
import { buildRequest, type Situation } from '../../support/reportRequests';

const OCEAN_FIRST = buildLaunch({ waterways: [NEARSHORE, RIVER] });
const GALE = { windKt: 35 };

function buildSummary(situation: Situation) {
  return buildTodayReport(buildRequest(situation)).headline.summary;
}

test('opens with the waterway to stay out of', () => {
  expect(buildSummary({ weather: { waveFt: 2 } })).toMatch(/^Stay inside: the ocean is too rough/);
});

test('opens with the deadline when every waterway is a Go', () => {
  expect(buildSummary({ changes: { 13: GALE } })).toMatch(/^Be back by 1 pm/);
});

test('gives the deadline of a waterway that worsens before the home waterway', () => {
  expect(buildSummary({ changes: { 11: { windKt: 17 } } })).toMatch(/^Be off the ocean by 11 am/);
});

test('gives a deadline that falls after sunset', () => {
  expect(buildSummary({ time: '19:30', changes: { 21: { thunderPercent: 70 } } })).toMatch(
    /^Be back by 9 pm/,
  );
});

test('gives a weather deadline while warnings are unchecked', () => {
  expect(buildSummary({ warningCoverage: 'unchecked', changes: { 13: { windKt: 22 } } })).toContain(
    'Be back by 1 pm',
  );
});

test('names an advisory that starts later today', () => {
  const warnings = [buildWarning({ onset: parseLocalTime('16:00') })];

  expect(buildSummary({ warnings })).toMatch(/^A Small Craft Advisory starts at 4 pm/);
});

test('says when the waves lie down', () => {
  expect(
    buildSummary({ launch: OCEAN_FIRST, weather: { waveFt: 1.6 }, changes: { 15: {} } }),
  ).toContain('should lie down after 3 pm');
});

test('does not promise a Go for the end of a warning', () => {
  const warnings = [buildWarning({ event: 'Tornado Warning', expires: parseLocalTime('09:45') })];

  expect(buildSummary({ warnings })).toContain('Check again at 10 am');
});

test('does not promise a Go from a forecast that missed the present weather', () => {
  expect(buildSummary({ observed: GALE })).toContain('Check again at 8 am');
});

test('does not promise that a Go holds without a forecast', () => {
  expect(buildSummary({ forecastHourCount: 4 })).toContain('no forecast for later');
});

test.each([
  ['lost', { weather: GALE, changes: { 26: {}, 35: GALE } }],
  ['over', { time: '21:00', changes: { 35: GALE } }],
])("gives tomorrow's window when today is %s", (_, situation) => {
  expect(buildSummary(situation)).toContain('tomorrow, sunrise to 11 am');
});

test('suggests a calmer waterway', () => {
  expect(buildSummary({ launch: OCEAN_FIRST, weather: { waveFt: 3 } })).toContain(
    'launch on the river instead',
  );
});

test('does not suggest a waterway that worsens within the hour', () => {
  expect(
    buildSummary({ launch: OCEAN_FIRST, weather: { waveFt: 3 }, changes: { 8: GALE } }),
  ).not.toContain('the river instead');
});

test('names another boat that could go', () => {
  expect(buildSummary({ weather: { waveFt: 2 }, otherBoats: [CENTER_CONSOLE] })).toContain(
    'your 24-foot center console could go',
  );
});

test('does not name another boat that is not a Go', () => {
  expect(buildSummary({ weather: { waveFt: 3 }, otherBoats: [CENTER_CONSOLE] })).not.toContain(
    'center console',
  );
});

test('names a warning in force when the cache has expired', () => {
  expect(buildSummary({ minutesSinceCheck: 180, warnings: [buildWarning()] })).toContain(
    'Small Craft Advisory runs until 6 pm',
  );
});
