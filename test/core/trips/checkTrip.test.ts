import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../../core/time/durations';
import { checkTrip } from '../../../core/trips/checkTrip';
import {
  buildConditions,
  buildLaunch,
  buildWarning,
  NEARSHORE,
  NOW,
  RIVER,
  SKIFF,
} from '../../support/conditionsFixtures';

const CALM = {};
const NO_READINGS = { observed: null, forecast: null };
const launch = buildLaunch({ waterways: [RIVER, NEARSHORE] });

function buildWindSteps(...speedsKt) {
  return speedsKt.map((windKt) => ({ observed: { windKt } }));
}

/** Starts a trip on the first step, checks each further one 5 minutes later, and returns the events. */
function collectEvents(steps) {
  let state = null;
  return steps.flatMap((options, index) => {
    const now = NOW + index * 5 * MINUTE_MS;
    const conditions = buildConditions({ launch, checkedAt: now, ...options });
    const check = checkTrip({ conditions, boat: SKIFF, now }, state);
    state = JSON.parse(JSON.stringify(check.state));
    return check.event ?? [];
  });
}

function summarizeEvents(steps) {
  return collectEvents(steps).map(
    ({ kind, assessments }) =>
      assessments?.map(({ waterway, verdict }) => `${waterway.id} ${verdict}`).join(', ') ?? kind,
  );
}

describe('worsening', () => {
  it.each([
    ['alerts once per step', [8, 17, 17, 18], ['nearshore caution']],
    [
      'alerts again on the next step',
      [8, 17, 25],
      ['nearshore caution', 'nearshore nogo, river caution'],
    ],
    ['sends one alert from Go to No-go', [8, 30], ['river nogo, nearshore nogo']],
    ['alerts for one waterway while another is already No-go', [25, 30], ['river nogo']],
    ['does not alert for the conditions at the start', [30, 30], []],
    ['does not alert for an improvement', [30, 17, 8], []],
    [
      'alerts once for wind that oscillates around a limit',
      [15.9, 16.1, 15.9, 16.1, 15.9, 16.1],
      ['nearshore caution'],
    ],
    ['re-arms once the reading is 10% clear of the limit', [17, 14, 17], ['nearshore caution']],
    [
      're-arms after 45 minutes of improvement',
      [17, ...Array(10).fill(15.9), 17],
      ['nearshore caution'],
    ],
    ['does not re-arm after 40 minutes of improvement', [17, ...Array(9).fill(15.9), 17], []],
  ])('%s', (_, speedsKt, expected) => {
    expect(summarizeEvents(buildWindSteps(...speedsKt))).toEqual(expected);
  });

  it('alerts once for visibility that oscillates around a limit', () => {
    const steps = [2.1, 1.9, 2.1, 1.9].map((visibilityNm) => ({ observed: { visibilityNm } }));
    expect(collectEvents(steps)).toHaveLength(1);
  });
});

describe('warnings', () => {
  const advisory = buildWarning();

  it('sends one event for a new warning that also worsens the verdict', () => {
    expect(collectEvents([CALM, { warnings: [advisory] }, { warnings: [advisory] }])).toMatchObject(
      [{ kind: 'worsened', newWarnings: [advisory] }],
    );
  });

  it('alerts for a new warning that changes no verdict', () => {
    const gale = buildWarning({ event: 'Gale Warning' });
    expect(collectEvents([{ warnings: [advisory] }, { warnings: [advisory, gale] }])).toEqual([
      { kind: 'new_warning', newWarnings: [gale] },
    ]);
  });

  it('does not alert for a re-issued warning', () => {
    expect(
      collectEvents([{ warnings: [advisory] }, { warnings: [{ ...advisory, id: 'update' }] }]),
    ).toEqual([]);
  });
});

describe('outages', () => {
  const unchecked = { warningCoverage: 'unchecked' };
  const uncheckedAndWindy = { ...unchecked, observed: { windKt: 17 } };

  it('sends one notice per loss of readings', () => {
    expect(summarizeEvents([CALM, NO_READINGS, NO_READINGS, CALM, NO_READINGS])).toEqual([
      'readings_lost',
      'readings_lost',
    ]);
  });

  it('compares the first verdict after an outage with the last known one', () => {
    const [windy] = buildWindSteps(17);
    expect(summarizeEvents([windy, NO_READINGS, windy])).toEqual(['readings_lost']);
  });

  it('alerts for a weather Caution during a Caution for unchecked warnings', () => {
    expect(summarizeEvents([CALM, unchecked, uncheckedAndWindy])).toEqual([
      'warnings_lost',
      'nearshore caution',
    ]);
  });

  it('defers the notice to the next check when weather worsens in the same one', () => {
    expect(summarizeEvents([CALM, uncheckedAndWindy, uncheckedAndWindy])).toEqual([
      'nearshore caution',
      'warnings_lost',
    ]);
  });

  it('does not report an outage that was present at the start', () => {
    expect(collectEvents([NO_READINGS, NO_READINGS])).toEqual([]);
  });
});
