import { expect, test } from 'vitest';

import { describeCaptures, readCapture, replayAt } from './captures';
import { findLaunchPoint } from '../../core/catalog/catalogIndex';
import { assessLaunch } from '../../core/verdict/assessLaunch';
import { parseAlertFeatures } from '../../server/conditions/feeds/nwsAlertFeatures';
import { loadCatalog } from '../../server/loadCatalog';
import { buildLaunch, buildWaterway, SKIFF } from '../support/conditionsFixtures';
import { getSkiffVerdicts, startFeedHarness } from '../support/feedHarness';
import { buildCollectionBody } from '../support/feedSamples';

const MARINE_ALERTS = 'nws/alerts_active_2025-03-17_marine-subset.json';
const STATEMENTS = 'nws/alerts_active_2025-03-17_smw-and-statements-subset.json';
const SNAPSHOT_TIME = '2025-03-17T17:09:31Z';

/** Returns the conditions of a launch with one river in `zoneId`. */
async function replayAlerts(body: string, isoTime: string, zoneId: string, launchFields = {}) {
  const harness = await replayAt(isoTime, { '/alerts': body });
  const waterways = [buildWaterway({ type: 'river', marineZones: [zoneId] })];
  return harness.getConditions(buildLaunch({ waterways, ...launchFields }));
}

async function replayAtVilanoRamp(isoTime: string) {
  const catalog = await loadCatalog(undefined);
  const harness = await startFeedHarness({
    time: Date.parse(isoTime),
    responses: { '/alerts': readCapture(MARINE_ALERTS) },
    stations: catalog.catalog.stations,
  });
  return harness.getConditions(findLaunchPoint(catalog, 'fl-vilano-ramp'));
}

describeCaptures("St. Augustine's Small Craft Advisory of 2025-03-17", () => {
  // The message's `expires` is 4:15 pm, and the hazard's `ends` is 10 pm.
  test.each([SNAPSHOT_TIME, '2025-03-17T21:00-04:00'])(
    'makes the nearshore No-go and the river and ICW Caution at %s',
    async (isoTime) => {
      const conditions = await replayAtVilanoRamp(isoTime);

      expect(assessLaunch({ conditions, boat: SKIFF, now: conditions.checkedAt })).toMatchObject([
        { waterway: { type: 'icw' }, current: { verdict: 'caution', limitingFactor: 'warning' } },
        { waterway: { type: 'river' }, current: { verdict: 'caution', limitingFactor: 'warning' } },
        {
          waterway: { type: 'nearshore' },
          current: { verdict: 'nogo', limitingFactor: 'warning' },
        },
      ]);
    },
  );

  test('is listed once, although it covers two zones of the launch', async () => {
    expect((await replayAtVilanoRamp(SNAPSHOT_TIME)).warnings).toMatchObject([
      {
        eventKey: 'KJAX.SC.Y.0021',
        scope: 'marine',
        severity: 'Minor',
        headline: expect.stringContaining('until March 17 at 10:00PM EDT'),
        onset: Date.parse('2025-03-17T03:15-04:00'),
        expires: Date.parse('2025-03-17T22:00-04:00'),
      },
    ]);
  });

  test('is gone at 10 pm', async () => {
    expect((await replayAtVilanoRamp('2025-03-17T22:00-04:00')).warnings).toEqual([]);
  });
});

describeCaptures('NWS alert captures', () => {
  test('all 297 actual marine alerts of the national snapshot are readable', () => {
    const { alerts, malformedAreas } = parseAlertFeatures(readCapture(MARINE_ALERTS));

    expect(alerts).toHaveLength(297);
    expect(malformedAreas).toEqual([]);
  });

  test('a Special Marine Warning makes a river No-go', async () => {
    const conditions = await replayAlerts(readCapture(STATEMENTS), SNAPSHOT_TIME, 'PZZ545');

    expect(conditions.warnings).toMatchObject([{ eventKey: 'KMTR.MA.W.0018' }]);
    expect(getSkiffVerdicts(conditions)).toEqual(['nogo']);
  });

  test('a statement without `ends` or VTEC lasts until `expires`', async () => {
    const { warnings } = await replayAlerts(readCapture(STATEMENTS), SNAPSHOT_TIME, 'ANZ340');

    expect(warnings).toMatchObject([
      { event: 'Marine Weather Statement', expires: Date.parse('2025-03-17T15:30-04:00') },
    ]);
  });

  test('an advisory that starts tomorrow is listed and does not apply yet', async () => {
    const body = readCapture('nws/alerts_active_small-craft_2026-11-02.json');

    const conditions = await replayAlerts(body, '2026-11-02T22:36Z', 'PZZ745');

    expect(conditions.warnings).toMatchObject([
      {
        onset: Date.parse('2026-11-03T13:00-08:00'),
        expires: Date.parse('2026-11-04T04:00-08:00'),
      },
    ]);
    expect(getSkiffVerdicts(conditions)).toEqual(['unknown']);
  });

  test('an update in the 2021 format matches the last of its 14 zones', async () => {
    const feature = JSON.parse(readCapture('nws/alert_single_small-craft_2021.json'));

    const { warnings } = await replayAlerts(
      buildCollectionBody(feature),
      '2021-05-09T19:00Z',
      'ANZ543',
    );

    expect(warnings).toMatchObject([{ eventKey: 'KLWX.SC.Y.0107', zone: 'ANZ543' }]);
  });

  test.each([
    ['alerts_active_empty.json', '2026-10-10T04:30Z'],
    ['alerts_status-test_tsunami-and-keepalive.json', '2026-12-17T18:00Z'],
  ])('%s means that there are no warnings', async (fileName, isoTime) => {
    const conditions = await replayAlerts(readCapture(`nws/${fileName}`), isoTime, 'PZZ530');

    expect(conditions).toMatchObject({ warnings: [], waterways: [{ warningCoverage: 'checked' }] });
  });

  test('alerts that lack their zones do not pass as "no warnings"', async () => {
    const body = readCapture('nws/alerts_message-types_with-cancel.json');

    const { waterways } = await replayAlerts(body, '2026-12-06T03:33Z', 'LMZ844');

    expect(waterways[0].warningCoverage).toBe('unchecked');
  });

  test('cancellations and upgrades are dropped', async () => {
    const { features } = JSON.parse(readCapture('nws/alerts_message-types_with-cancel.json'));
    // This capture was recorded without `geocode`.
    for (const { properties } of features) properties.geocode = { UGC: ['LMZ844'] };

    const { warnings } = await replayAlerts(
      buildCollectionBody(...features),
      '2026-12-06T03:33Z',
      'LMZ844',
    );

    expect(warnings.map(({ event }) => event)).toEqual(['Gale Warning', 'Small Craft Advisory']);
  });

  test.each([
    ['inside its polygon', { lat: 18.29, lon: -65.68 }, ['TJSJ.FF.W.0034']],
    ['on the shore, just outside its polygon', { lat: 18.3, lon: -65.632 }, ['TJSJ.FF.W.0034']],
    ['in San Juan, 30 miles away', { lat: 18.4655, lon: -66.1057 }, []],
  ])('a Flash Flood Warning is matched for a launch %s', async (_name, position, expectedKeys) => {
    const body = readCapture('nws/alerts_history_PR_paginated.json');
    const launchFields = { ...position, state: 'PR' };

    const { warnings } = await replayAlerts(body, '2026-10-04T18:29-04:00', 'AMZ726', launchFields);

    expect(warnings.map(({ eventKey }) => eventKey)).toEqual(expectedKeys);
  });
});
