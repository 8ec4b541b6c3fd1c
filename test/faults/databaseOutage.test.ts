import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { unlockAbandonedJobs } from '../../server/jobs/abandonedJobs';
import { enqueueJob } from '../../server/jobs/jobQueue';
import { startJobRunner } from '../../server/jobs/startJobRunner';
import { SKIFF_INPUT } from '../support/apiClient';
import { startTcpProxy } from '../support/tcpProxy';
import { startServerInstance, startTestServices } from '../support/testServer';

const RECOVERY = { timeout: 20_000 };

const services = await startTestServices();
const proxy = await startTcpProxy(services.databaseUrl, 5432);
const server = await startServerInstance(services, { environment: { DATABASE_URL: proxy.url } });
afterAll(async () => {
  await server.close();
  proxy.close();
  await services.close();
});

async function restoreDatabase() {
  proxy.setOnline(true);
  await vi.waitUntil(async () => (await server.visitor.get('/health')).status === 200, RECOVERY);
}
afterEach(restoreDatabase);

test('the health route answers 503 during an outage', async () => {
  proxy.setOnline(false);

  expect(await server.visitor.get('/health')).toMatchObject({
    status: 503,
    data: { code: 'database_unavailable' },
  });
});

test('a valid token gets a server error, not the 401 that signs a user out', async () => {
  const { client } = await server.signUp();
  proxy.setOnline(false);

  expect(await client.get('/account')).toMatchObject({
    status: 500,
    data: { code: 'server_error' },
  });
});

test('every write that was acknowledged around an outage is stored', async () => {
  const { client } = await server.signUp();
  const requests = Array.from({ length: 9 }, () => client.post('/boats', SKIFF_INPUT));
  await Promise.any(requests);
  proxy.setOnline(false);
  const responses = await Promise.all(requests);
  await restoreDatabase();
  responses.push(await client.post('/boats', SKIFF_INPUT));

  const acknowledgedBoats = responses
    .filter(({ status }) => status === 201)
    .map(({ data }) => data);
  expect(acknowledgedBoats.length).toBeGreaterThanOrEqual(2);
  expect((await client.get('/boats')).data.boats).toEqual(
    expect.arrayContaining(acknowledgedBoats),
  );
});

test('mail is delivered after an outage', async () => {
  const { email } = await server.signUp();
  proxy.setOnline(false);
  await restoreDatabase();
  await server.visitor.post('/auth/email-link', { email });

  expect((await services.inbox.waitForMessage(email)).subject).toBe('Sign in to Ramp Call');
});

test('a job whose result is lost in an outage runs again once it is unlocked', async () => {
  const { db } = server.context;
  const task = vi.fn().mockImplementationOnce(() => proxy.setOnline(false));
  const logError = vi.spyOn(server.context.log, 'error');
  const runner = await startJobRunner(server.context, [{ name: 'start_outage', run: task }]);
  onTestFinished(runner.stop);
  await enqueueJob(db, { task: 'start_outage', key: 'outage', payload: {}, maxAttempts: 2 });
  await vi.waitUntil(() => logError.mock.calls.join().includes('Failed to complete'), RECOVERY);

  await restoreDatabase();
  await unlockAbandonedJobs(db, 0);

  await expect.poll(() => task.mock.calls.length, RECOVERY).toBe(2);
});

test('a server shuts down during an outage', async () => {
  const { close } = await startServerInstance(services, {
    environment: { DATABASE_URL: proxy.url },
  });
  proxy.setOnline(false);

  await expect(close()).resolves.toBeUndefined();
});
