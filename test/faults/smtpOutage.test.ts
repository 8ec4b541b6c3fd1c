import { once } from 'node:events';
import { createServer } from 'node:net';

import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE_MS } from '../../core/time/durations';
import { unlockAbandonedJobs } from '../../server/jobs/abandonedJobs';
import { readEmailSecrets } from '../support/emailSecrets';
import { startServerProcess } from '../support/serverProcess';
import { startTcpProxy } from '../support/tcpProxy';
import { startServerInstance, startTestServices, type TestServices } from '../support/testServer';

let services: TestServices;
let server: Awaited<ReturnType<typeof startServerInstance>>;

beforeEach(async () => {
  services = await startTestServices();
});
afterEach(async () => {
  await server.close();
  await services.close();
});

async function listMailJobs() {
  const query = sql<{ last_error: string | null }>`
    select last_error from graphile_worker.jobs where task_identifier = 'send_proof_email'`;
  return (await query.execute(server.context.db)).rows;
}

/** Starts a server that uses `smtpUrl`, requests a link, and waits until its delivery fails. */
async function requestUndeliverableLink(smtpUrl: string) {
  server = await startServerInstance(services, { environment: { SMTP_URL: smtpUrl } });
  const user = await server.signUp();
  await server.visitor.post('/auth/email-link', { email: user.email });
  await vi.waitUntil(async () => (await listMailJobs())[0].last_error, 10_000);
  return user;
}

async function startOfflineSmtpProxy() {
  const proxy = await startTcpProxy(services.inbox.url);
  onTestFinished(proxy.close);
  proxy.setOnline(false);
  return proxy;
}

test('a failed email is retried, and its link lasts 15 minutes from delivery', async () => {
  const proxy = await startOfflineSmtpProxy();
  const { email } = await requestUndeliverableLink(proxy.url);
  services.clock.advanceTime(10 * MINUTE_MS);
  proxy.setOnline(true);

  const { token } = await readEmailSecrets(services.inbox, email);
  services.clock.advanceTime(14 * MINUTE_MS);
  expect((await server.visitor.post('/auth/email-link/confirm', { token })).status).toBe(200);
});

test('account deletion removes an email that is waiting for a retry', async () => {
  const proxy = await startOfflineSmtpProxy();
  const { client } = await requestUndeliverableLink(proxy.url);

  await client.delete('/account');

  expect(await listMailJobs()).toEqual([]);
});

test('a rejection that quotes the recipient is recorded without the address', async () => {
  const rejectingServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
  });
  const listener = rejectingServer.listen(0, '127.0.0.1');
  onTestFinished(() => rejectingServer.close());
  await once(listener, 'listening');

  await requestUndeliverableLink(`smtp://127.0.0.1:${listener.address().port}`);

  expect(await listMailJobs()).toEqual([
    { last_error: 'SMTP delivery failed: code=EENVELOPE responseCode=550' },
  ]);
});

test('another server sends the email of a server that was killed during delivery', async () => {
  const unresponsiveServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => unresponsiveServer.close());
  await once(unresponsiveServer, 'listening');
  const deliveryStarted = once(unresponsiveServer, 'connection');
  const firstServer = await startServerProcess({
    ...services.environment,
    SMTP_URL: `smtp://127.0.0.1:${unresponsiveServer.address().port}`,
  });
  onTestFinished(() => firstServer.kill('SIGKILL'));
  const { email } = await firstServer.signUp();
  await firstServer.visitor.post('/auth/email-link', { email });
  await deliveryStarted;
  await firstServer.kill('SIGKILL');

  server = await startServerInstance(services);
  await unlockAbandonedJobs(server.context.db, 0);

  expect((await services.inbox.waitForMessage(email)).subject).toBe('Sign in to Ramp Call');
});
