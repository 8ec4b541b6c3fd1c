import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '../../server/db/database';
import { isDatabaseOutage } from '../../server/db/isDatabaseOutage';
import { unlockAbandonedJobs } from '../../server/jobs/abandonedJobs';
import { enqueueJob } from '../../server/jobs/jobQueue';
import { startJobRunner } from '../../server/jobs/startJobRunner';
import { SKIFF_INPUT } from '../support/apiClient';
import { startTcpProxy } from '../support/tcpProxy';
import { startServerInstance, startTestServices } from '../support/testServer';

const RECOVERY = { timeout: 20_000 };
const QUERY_TIMEOUT_MS = 1000;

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

test('a valid token gets 503, not the 401 that signs a user out', async () => {
  const { client } = await server.signUp();
  proxy.setOnline(false);

  expect(await client.get('/account')).toMatchObject({
    status: 503,
    data: { code: 'database_unavailable' },
  });
});

describe('a connection that stops answering', () => {
  async function stallTransaction() {
    const stallingProxy = await startTcpProxy(services.databaseUrl, 5432);
    const db = openDatabase(stallingProxy.url, server.context.log, QUERY_TIMEOUT_MS);
    onTestFinished(() => db.destroy().then(stallingProxy.close));
    const error = await db
      .transaction()
      .execute((transaction) => {
        stallingProxy.setPaused(true);
        return sql`select 1`.execute(transaction);
      })
      .catch((reason) => reason);
    stallingProxy.setPaused(false);
    return { db, error };
  }

  test('times out with an error that counts as an outage', async () => {
    expect((await stallTransaction()).error).toSatisfy(isDatabaseOutage);
  });

  test('does not leave the next write inside its open transaction', async () => {
    const { client, email } = await server.signUp();
    const { db } = await stallTransaction();
    await db.deleteFrom('users').where('email', '=', email).execute();

    expect((await client.get('/account')).status).toBe(401);
  });
});

test('an invalid query does not count as an outage', async () => {
  await expect(sql`select 1 / 0`.execute(server.context.db)).rejects.not.toSatisfy(
    isDatabaseOutage,
  );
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
