import { expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { createProviderClient } from '../../../server/conditions/feeds/providerClient';
import { waitForever, startStubProvider } from '../../support/feedHarness';

async function startClient(responses: object, requestTimeoutMs = MINUTE_MS) {
  const { url, requests } = await startStubProvider({ '/good': 'body', ...responses });
  const clock = { now: vi.fn(() => 0) };
  const client = createProviderClient({ origin: url, userAgent: 'test', clock, requestTimeoutMs });
  onTestFinished(client.close);

  const fetchPath = (path: string) => client.fetchText({ path, maxBodyBytes: 100 });
  const fetchPaths = (paths: string[]) => Promise.allSettled(paths.map(fetchPath));
  return { client, clock, requests, fetchPath, fetchPaths };
}

const listPaths = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}/${index}`);

test('rejects a body over the size limit', async () => {
  const { fetchPath } = await startClient({ '/large': 'x'.repeat(101) });

  await expect(fetchPath('/large')).rejects.toThrow('maxContentLength');
});

test('rejects a request that outlasts the timeout', async () => {
  const { fetchPath } = await startClient({ '/slow': waitForever }, 20);

  await expect(fetchPath('/slow')).rejects.toThrow('No complete response within 20 ms');
});

test('retries a 500 once', async () => {
  const respond = vi.fn().mockResolvedValueOnce(500).mockResolvedValue('body');
  const { fetchPath } = await startClient({ '/flaky': respond });

  expect(await fetchPath('/flaky')).toBe('body');
});

test.each([
  ['a 429', 429, ['/bad']],
  ['a 403', 403, ['/bad']],
  ['a 503 on five paths', 503, listPaths('/bad', 5)],
])('%s opens the circuit', async (_name, status, paths) => {
  const { fetchPath, fetchPaths } = await startClient({ '/bad': status });

  await fetchPaths(paths);

  await expect(fetchPath('/good')).rejects.toThrow('is open');
});

test.each([
  ['many missing files', 404, listPaths('/bad', 10)],
  ['repeated failures of one path', 500, Array(10).fill('/bad')],
])('%s leave the circuit closed', async (_name, status, paths) => {
  const { fetchPath, fetchPaths } = await startClient({ '/bad': status });

  await fetchPaths(paths);

  expect(await fetchPath('/good')).toBe('body');
});

test('the circuit closes after a minute', async () => {
  const { clock, fetchPath, fetchPaths } = await startClient({ '/bad': 429 });
  await fetchPaths(['/bad']);

  clock.now.mockReturnValue(MINUTE_MS);

  expect(await fetchPath('/good')).toBe('body');
});

test('sends eight requests at a time, and none of the queued ones after `close`', async () => {
  const { client, requests, fetchPaths } = await startClient({ '/slow': waitForever });
  const results = fetchPaths(listPaths('/slow', 20));
  await vi.waitUntil(() => requests.length >= 8, { timeout: 10 * SECOND_MS });

  client.close();
  await results;

  expect(requests).toHaveLength(8);
});
