import { describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { getSkiffVerdicts, LAUNCH_POINT_PATH, startCalmHarness } from '../../support/feedHarness';
import {
  buildAlertFeature,
  buildCollectionBody,
  buildZonesBody,
  formatSampleTime,
} from '../../support/feedSamples';

const buildAdvisory = (fields = {}) =>
  buildAlertFeature('Small Craft Advisory', ['AMZ452'], {
    vtec: 'O.NEW.KJAX.SC.Y.0021',
    ...fields,
  });

async function getCoverage(features: unknown[], responses = {}) {
  const harness = await startCalmHarness({
    '/alerts': buildCollectionBody(...features),
    ...responses,
  });
  return (await harness.getWaterway()).warningCoverage;
}

/** Loads `features`, then returns the conditions after `delayMs`, with `response` as the feed. */
async function getConditionsAfter(features: unknown[], delayMs: number, response: string | number) {
  const harness = await startCalmHarness({ '/alerts': buildCollectionBody(...features) });
  await harness.getConditions();
  harness.responses['/alerts'] = response;
  harness.advanceTime(delayMs);
  return harness.getConditions();
}

describe('when the alerts feed fails', () => {
  test.each([
    [30, 'go'],
    [31, 'caution'],
  ])('a calm day %i minutes after the last good answer is %s', async (ageMinutes, verdict) => {
    const conditions = await getConditionsAfter([], ageMinutes * MINUTE_MS, 503);

    expect(getSkiffVerdicts(conditions)).toEqual([verdict]);
  });

  test.each([
    [5, 1],
    [6, 0],
  ])('a known 6-hour warning is listed until it ends (hour %i)', async (hours, expectedCount) => {
    const { warnings } = await getConditionsAfter([buildAdvisory()], hours * HOUR_MS, 503);

    expect(warnings).toHaveLength(expectedCount);
  });

  test.each(['{}', '{"features":null}', '{"title":"Unexpected Problem","status":500}'])(
    'the body %s is not "no warnings"',
    async (body) => {
      expect(await getCoverage([], { '/alerts': body })).toBe('unchecked');
    },
  );
});

test('a warning that a good answer no longer lists is gone', async () => {
  const conditions = await getConditionsAfter(
    [buildAdvisory()],
    10 * MINUTE_MS,
    buildCollectionBody(),
  );

  expect(conditions.warnings).toEqual([]);
});

test('a warning that is extended just before it ends leaves no gap', async () => {
  const original = buildAdvisory({ ends: formatSampleTime(0.1) });
  const extendedBody = buildCollectionBody(buildAdvisory());

  const conditions = await getConditionsAfter([original], 7 * MINUTE_MS, extendedBody);

  expect(getSkiffVerdicts(conditions)).toEqual(['nogo']);
});

describe('a malformed alert', () => {
  test.each([
    ['no event', buildAdvisory({ event: null })],
    ['no end time', buildAdvisory({ ends: null, expires: null })],
    ['an unreadable end time', buildAdvisory({ ends: 'tonight' })],
    ['no zones', buildAdvisory({ geocode: null })],
    ['no content', null],
  ])('with %s leaves its waters unchecked', async (_name, feature) => {
    expect(await getCoverage([feature])).toBe('unchecked');
  });

  test.each([
    ['is for another zone', buildAlertFeature('Gale Warning', ['PZZ545'], { ends: 'tonight' })],
    ['does not affect boats', buildAlertFeature('Heat Advisory', ['FLZ133'], { ends: 'tonight' })],
    ['is a civil message', buildAlertFeature('Blue Alert', [], { category: 'Security' })],
  ])('that %s changes nothing', async (_name, feature) => {
    expect(await getCoverage([feature])).toBe('checked');
  });

  test('does not cost the other alerts', async () => {
    const harness = await startCalmHarness({
      '/alerts': buildCollectionBody(null, buildAdvisory()),
    });

    expect(getSkiffVerdicts(await harness.getConditions())).toEqual(['nogo']);
  });

  test('does not end the known warning in its zone', async () => {
    const body = buildCollectionBody(buildAdvisory({ ends: 'tonight' }));

    const conditions = await getConditionsAfter([buildAdvisory()], 10 * MINUTE_MS, body);

    expect(getSkiffVerdicts(conditions)).toEqual(['nogo']);
  });
});

describe("when the launch's land zone is unknown", () => {
  test.each([
    ['FLZ025', 'unchecked'],
    ['TXZ214', 'checked'],
  ])('a land warning in %s leaves a Florida launch %s', async (zoneId, expectedCoverage) => {
    const features = [buildAlertFeature('Hurricane Warning', [zoneId])];

    expect(await getCoverage(features, { [LAUNCH_POINT_PATH]: 500 })).toBe(expectedCoverage);
  });
});

describe('the zone list', () => {
  const expiredZone = { properties: { id: 'AMZ452', expirationDate: '2027-01-01T00:00:00Z' } };
  const otherZone = { properties: { id: 'AMZ454' } };

  test.each([
    ['omits the zone', buildZonesBody('AMZ454'), 'retired_zone'],
    ['shows the zone as expired', buildCollectionBody(expiredZone, otherZone), 'retired_zone'],
    ['is empty', buildZonesBody(), 'checked'],
    ['is unavailable', 503, 'checked'],
  ])('%s', async (_name, response, expectedCoverage) => {
    expect(await getCoverage([], { '/zones': response })).toBe(expectedCoverage);
  });
});
