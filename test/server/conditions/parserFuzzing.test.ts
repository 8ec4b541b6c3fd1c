import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { conditionsSchema } from '../../../core/schemas/conditions';
import { assembleConditions } from '../../../server/conditions/assembly/assembleConditions';
import { createFeedCache } from '../../../server/conditions/cache/feedCache';
import { createFeedReader } from '../../../server/conditions/cache/feedReader';
import { createMemoryStore, getSkiffVerdicts, LAUNCH, STATIONS } from '../../support/feedHarness';
import {
  buildAlertFeature,
  buildCalmResponses,
  buildCollectionBody,
  buildGridBody,
  buildLayer,
  buildStationFile,
  buildStationRow,
  SAMPLE_TIME,
} from '../../support/feedSamples';

const ADVISORY = buildAlertFeature('Small Craft Advisory', ['AMZ452'], {
  vtec: 'O.NEW.KJAX.SC.Y.0021',
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [-80, 29],
        [-79, 29],
        [-79, 30],
        [-80, 29],
      ],
    ],
  },
});
const THUNDERSTORMS = {
  weather: 'thunderstorms',
  coverage: 'isolated',
  visibility: { unitCode: 'wmoUnit:km', value: 9 },
};

const RESPONSES = {
  ...buildCalmResponses(),
  '/alerts': buildCollectionBody(ADVISORY),
  '/gridpoints': buildGridBody({ weather: buildLayer(undefined, [0, 'PT2H', [THUNDERSTORMS]]) }),
};

/** Runs the parsers, the cache and the assembly without HTTP, which would dominate the run time. */
function assembleFrom(responses: Record<string, string>) {
  const client = {
    fetchText: async ({ path }) =>
      Object.entries(responses).find(([prefix]) => path.startsWith(prefix))[1],
    close: () => {},
  };
  const cache = createFeedCache({
    clients: { ndbc: client, coops: client, nws: client, nws_alerts: client },
    store: createMemoryStore(),
    clock: { now: () => SAMPLE_TIME },
    log: { warn: () => {} },
  });
  return assembleConditions(createFeedReader(cache, { maxAgeMs: Infinity, timeoutMs: Infinity }), {
    launch: LAUNCH,
    stationsById: new Map(STATIONS.map((station) => [station.id, station])),
    now: SAMPLE_TIME,
    dayCount: 2,
  });
}

const generateTruncations = (body: string) =>
  fc.nat(body.length - 1).map((length) => body.slice(0, length));

const generateSplices = (body: string) =>
  fc
    .tuple(fc.nat(body.length), fc.nat(4), fc.oneof(fc.string(), fc.nat(99).map(String)))
    .map(([index, length, text]) => body.slice(0, index) + text + body.slice(index + length));

/** Replaces one node of the JSON document `body` with an arbitrary value. */
function generateNodeReplacements(body: string) {
  let nodeCount = 0;
  JSON.parse(body, () => (nodeCount += 1));
  const replacements = fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined });

  return fc.tuple(fc.nat(nodeCount - 1), replacements).map(([targetIndex, replacement]) => {
    let index = 0;
    const document = JSON.parse(body, (_key, value) =>
      index++ === targetIndex ? replacement : value,
    );
    return JSON.stringify(document ?? null);
  });
}

describe.each(Object.entries(RESPONSES))('%s', (prefix, body) => {
  test('a corrupt body still gives conditions that match the API schema', async () => {
    const corruptions = [
      fc.string({ unit: 'binary' }),
      generateTruncations(body),
      generateSplices(body),
    ];
    if (body.startsWith('{')) corruptions.push(generateNodeReplacements(body));

    await fc.assert(
      fc.asyncProperty(fc.oneof(...corruptions), async (corruptBody) => {
        const conditions = await assembleFrom({ ...RESPONSES, [prefix]: corruptBody });
        expect(conditionsSchema.safeEncode(conditions).error).toBeUndefined();
      }),
    );
  });
});

test('an advisory with any one field corrupted never gives Go', async () => {
  await fc.assert(
    fc.asyncProperty(generateNodeReplacements(JSON.stringify(ADVISORY)), async (feature) => {
      const conditions = await assembleFrom({
        ...RESPONSES,
        '/alerts': `{"features":[${feature}]}`,
      });
      expect(getSkiffVerdicts(conditions)).not.toContain('go');
    }),
    { numRuns: 300 },
  );
});

test('a station file of gale readings, cut anywhere, never gives Go', async () => {
  const rows = [10, 20].map((ageMinutes) => buildStationRow(ageMinutes, { WSPD: '18.5' }));

  await fc.assert(
    fc.asyncProperty(generateTruncations(buildStationFile(...rows)), async (body) => {
      const responses = { ...buildCalmResponses(), '/gridpoints': '', '/data/realtime2': body };
      expect(getSkiffVerdicts(await assembleFrom(responses))).not.toContain('go');
    }),
  );
});
