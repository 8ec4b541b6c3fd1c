import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

import { buildLaunch, NEARSHORE, SKIFF } from './conditionsFixtures';
import { buildCalmResponses, SAMPLE_TIME } from './feedSamples';
import type { Conditions } from '../../core/schemas/conditions';
import type { Station } from '../../core/schemas/launch';
import { assessCurrent } from '../../core/verdict/assessCurrent';
import type { FeedStore } from '../../server/conditions/cache/feedStore';
import { createConditionsService } from '../../server/conditions/conditionsService';

/** A 200 response's body, an error status, or a function that resolves with either. */
type StubResponse = string | number | (() => Promise<string | number>);

export const waitForever = () => new Promise<never>(() => {});

/** One nearshore waterway in AMZ452, with wind from SAUF1 and waves from 41117. */
export const LAUNCH = buildLaunch({ waterways: [NEARSHORE] });
export const WIND_STATION_PATH = '/data/realtime2/SAUF1.txt';
export const TIDES_PATH = '/api/prod/datagetter';
export const LAUNCH_POINT_PATH = `/points/${LAUNCH.lat},${LAUNCH.lon}`;

export const STATIONS: Station[] = [
  { id: 'SAUF1', name: 'St. Augustine pier', kind: 'shore', lat: 29.857, lon: -81.264 },
  { id: '41117', name: 'St. Augustine buoy', kind: 'buoy', lat: 30, lon: -81.08 },
];

export function createMemoryStore(): FeedStore {
  const entries = new Map();
  return {
    readEntry: async (feed, key) => entries.get(`${feed.name}/${key}`),
    writeEntry: async (feed, key, entry) => void entries.set(`${feed.name}/${key}`, entry),
    deleteEntries: async () => entries.clear(),
  };
}

/** Answers with the response of the longest matching path prefix, or with 404. */
export async function startStubProvider(responses: Record<string, StubResponse>) {
  const requests: IncomingMessage[] = [];
  const server = createServer(async (request, response) => {
    requests.push(request);
    const [prefix] = Object.keys(responses)
      .filter((candidate) => request.url.startsWith(candidate))
      .sort((first, second) => second.length - first.length);
    const stub = responses[prefix] ?? 404;
    const answer = typeof stub === 'function' ? await stub() : stub;
    const lastByte = request.headers.range?.match(/^bytes=0-(\d+)$/)?.[1];

    if (typeof answer === 'number') response.writeHead(answer).end('<html>Error</html>');
    else if (lastByte) response.writeHead(206).end(answer.slice(0, Number(lastByte) + 1));
    else response.end(answer);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

interface HarnessOptions {
  time: number;
  /** By path prefix. */
  responses: Record<string, StubResponse>;
  store?: FeedStore;
  stations?: Station[];
}

/** Runs the production fetchers against given responses on a stopped clock, until the test ends. */
export async function startFeedHarness(options: HarnessOptions) {
  const { responses, store = createMemoryStore(), stations = STATIONS } = options;
  const { url, requests } = await startStubProvider(responses);
  let now = options.time;

  /** Each service stands for one server. All share the store. */
  function createService() {
    const service = createConditionsService({
      settings: { contactEmail: 'operator@example.com', ndbcUrl: url, coopsUrl: url, nwsUrl: url },
      catalog: { stationsById: new Map(stations.map((station) => [station.id, station])) },
      clock: { now: () => now },
      log: { warn: () => {} },
      store,
    });
    onTestFinished(service.close);
    return service;
  }

  const service = createService();
  return {
    responses,
    service,
    createService,
    listRequests: (prefix: string) => requests.filter((request) => request.url.startsWith(prefix)),
    advanceTime: (durationMs: number) => void (now += durationMs),
    getConditions: (launch = LAUNCH) => service.getConditions(launch),
    getWaterway: async (launch = LAUNCH) => (await service.getConditions(launch)).waterways[0],
  };
}

/** Starts at `SAMPLE_TIME` on a calm day. `responses` replace the calm ones, by path prefix. */
export function startCalmHarness(
  responses: HarnessOptions['responses'] = {},
  options: Pick<HarnessOptions, 'store'> = {},
) {
  const allResponses = { ...buildCalmResponses(), ...responses };
  return startFeedHarness({ ...options, time: SAMPLE_TIME, responses: allResponses });
}

/** Returns a 16 ft skiff's current verdict on each waterway. */
export function getSkiffVerdicts(conditions: Conditions) {
  const request = { conditions, boat: SKIFF, now: conditions.checkedAt };
  return conditions.launch.waterways.map((waterway) => assessCurrent(request, waterway).verdict);
}
