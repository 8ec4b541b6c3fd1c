import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '../../../core/time/durations';
import { buildLaunch, buildWaterway, NEARSHORE } from '../../support/conditionsFixtures';
import { LAUNCH, LAUNCH_POINT_PATH, startCalmHarness } from '../../support/feedHarness';
import {
  buildAlertFeature,
  buildCollectionBody,
  buildPointBody,
  formatSampleTime,
  SAMPLE_TIME,
} from '../../support/feedSamples';

const ADVISORY = 'Small Craft Advisory';
const TWO_ZONE_LAUNCH = buildLaunch({
  waterways: [NEARSHORE, buildWaterway({ id: 'south', marineZones: ['AMZ454'] })],
});
const INLAND_POINT = { lat: 29.9, lon: -81.5 };

function buildSquare({ lat, lon }) {
  const offsets = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = offsets.map(([x, y]) => [lon + x * 0.02, lat + y * 0.02]);
  return { type: 'Polygon', coordinates: [ring] };
}

async function getWarnings(features: unknown[], responses = {}) {
  const harness = await startCalmHarness({
    '/alerts': buildCollectionBody(...features),
    ...responses,
  });
  return (await harness.getConditions(TWO_ZONE_LAUNCH)).warnings;
}

describe('marine alerts', () => {
  test('apply to the waterways in their zones', async () => {
    expect(await getWarnings([buildAlertFeature(ADVISORY, ['AMZ454', 'AMZ470'])])).toMatchObject([
      { scope: 'marine', zone: 'AMZ454', waterwayIds: ['south'] },
    ]);
  });

  test('apply to a waterway inside their polygon, whatever its zone', async () => {
    const geometry = buildSquare(NEARSHORE.point);
    const feature = buildAlertFeature('Special Marine Warning', ['AMZ470'], { geometry });

    expect(await getWarnings([feature])).toMatchObject([{ scope: 'marine', zone: 'AMZ470' }]);
  });

  test('include unfamiliar events', async () => {
    expect(await getWarnings([buildAlertFeature('Sargassum Advisory', ['AMZ452'])])).toHaveLength(
      1,
    );
  });

  test('fall back to `effective` and `expires` without `onset` and `ends`', async () => {
    const feature = buildAlertFeature(ADVISORY, ['AMZ452'], { onset: null, ends: null });

    expect(await getWarnings([feature])).toMatchObject([
      { onset: SAMPLE_TIME - 2 * HOUR_MS, expires: SAMPLE_TIME + 2 * HOUR_MS },
    ]);
  });

  test('join the description and the instruction', async () => {
    const feature = buildAlertFeature(ADVISORY, ['AMZ452'], { instruction: 'Instruction.' });

    expect(await getWarnings([feature])).toMatchObject([{ text: 'Description.\n\nInstruction.' }]);
  });

  test.each([
    { status: 'Test' },
    { status: 'Exercise' },
    { messageType: 'Cancel' },
    { vtec: 'O.CAN.KJAX.SC.Y.0021' },
    { vtec: 'O.UPG.KJAX.SC.Y.0021' },
    { vtec: 'T.NEW.KJAX.SC.Y.0021' },
    { ends: formatSampleTime(0) },
  ])('are dropped with %j', async (fields) => {
    expect(await getWarnings([buildAlertFeature(ADVISORY, ['AMZ452'], fields)])).toEqual([]);
  });

  test('take the new event from a message that upgrades an old one', async () => {
    const VTEC = ['/O.UPG.KJAX.GL.A.0003.0-0/', '/O.NEW.KJAX.GL.W.0004.0-0/'];
    const feature = buildAlertFeature('Gale Warning', ['AMZ452'], { parameters: { VTEC } });

    expect(await getWarnings([feature])).toMatchObject([{ eventKey: 'KJAX.GL.W.0004' }]);
  });
});

describe('re-issues', () => {
  const original = buildAlertFeature(ADVISORY, ['AMZ452', 'AMZ454'], {
    vtec: 'O.NEW.KJAX.SC.Y.0021',
  });
  const extension = {
    vtec: 'O.EXT.KJAX.SC.Y.0021',
    sent: formatSampleTime(0),
    ends: formatSampleTime(9),
  };

  test('replace the earlier message of the event', async () => {
    const update = buildAlertFeature(ADVISORY, ['AMZ452', 'AMZ454'], extension);

    expect(await getWarnings([update, original])).toMatchObject([
      { waterwayIds: ['nearshore', 'south'], expires: SAMPLE_TIME + 9 * HOUR_MS },
    ]);
  });

  test('leave the earlier message in the zones that they omit', async () => {
    const update = buildAlertFeature(ADVISORY, ['AMZ454'], extension);

    expect(await getWarnings([original, update])).toMatchObject([
      { waterwayIds: ['nearshore'], expires: SAMPLE_TIME + 6 * HOUR_MS },
      { waterwayIds: ['south'], expires: SAMPLE_TIME + 9 * HOUR_MS },
    ]);
  });

  test('of a statement without VTEC keep its event key', async () => {
    const statement = buildAlertFeature('Marine Weather Statement', ['AMZ452']);
    const update = buildAlertFeature('Marine Weather Statement', ['AMZ452'], {
      sent: formatSampleTime(0),
      references: [{ sent: statement.properties.sent }],
    });

    const [[first], [second]] = [await getWarnings([statement]), await getWarnings([update])];

    expect(second.eventKey).toBe(first.eventKey);
  });
});

describe('land alerts', () => {
  const shorelinePolygon = buildSquare({ lat: LAUNCH.lat, lon: LAUNCH.lon - 0.025 });

  test.each([
    ["the launch's zone", 'Wind Advisory', 'FLZ133', null],
    ["the launch's county", 'Tornado Watch', 'FLC109', null],
    ['a polygon over the launch', 'Tornado Warning', 'FLC031', buildSquare(LAUNCH)],
    ['a polygon that ends at the shore', 'Tornado Warning', 'FLC109', shorelinePolygon],
    ["the launch's zone in a hurricane", 'Hurricane Warning', 'FLZ133', buildSquare(INLAND_POINT)],
    ["the launch's zone in a tsunami", 'Tsunami Warning', 'FLZ133', buildSquare(INLAND_POINT)],
    ['the county when the polygon is invalid', 'Tornado Warning', 'FLC109', { type: 'Polygon' }],
  ])('apply to every waterway by %s', async (_name, event, zone, geometry) => {
    expect(await getWarnings([buildAlertFeature(event, [zone], { geometry })])).toMatchObject([
      { event, zone, scope: 'land', waterwayIds: ['nearshore', 'south'] },
    ]);
  });

  test.each([
    ['in another zone', 'Wind Advisory', 'FLZ025', null],
    ['elsewhere in the county', 'Tornado Warning', 'FLC109', buildSquare(INLAND_POINT)],
    ['that do not affect a boat', 'Heat Advisory', 'FLZ133', null],
  ])('%s are dropped', async (_name, event, zone, geometry) => {
    expect(await getWarnings([buildAlertFeature(event, [zone], { geometry })])).toEqual([]);
  });

  test('reach a launch whose own point is on the water, through its neighbors', async () => {
    const warnings = await getWarnings([buildAlertFeature('Hurricane Warning', ['FLZ133'])], {
      [LAUNCH_POINT_PATH]: buildPointBody('AMZ452'),
    });

    expect(warnings).toMatchObject([{ zone: 'FLZ133' }]);
  });

  test('reach a launch that water surrounds, through its nearest town', async () => {
    const relativeLocation = { geometry: { coordinates: [INLAND_POINT.lon, INLAND_POINT.lat] } };

    const warnings = await getWarnings([buildAlertFeature('Hurricane Warning', ['FLZ133'])], {
      '/points': buildPointBody('AMZ452', undefined, { relativeLocation }),
      '/points/29.9,-81.5': buildPointBody('FLZ133', 'FLC109'),
    });

    expect(warnings).toMatchObject([{ zone: 'FLZ133' }]);
  });
});
