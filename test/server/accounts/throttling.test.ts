import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../../core/time/durations';
import { createEmailAddress, PASSWORD } from '../../support/apiClient';
import { alterSecret, readEmailSecrets } from '../../support/emailSecrets';
import { startServerInstance, startTestServer } from '../../support/testServer';

const environment = { REQUESTS_PER_MINUTE: '600' };
const server = await startTestServer({ environment });
const secondServer = await startServerInstance(server, { environment });
afterAll(async () => {
  await secondServer.close();
  await server.close();
});
beforeEach(() => server.clock.advanceTime(15 * MINUTE_MS));

const OWNER_IP = '192.0.2.1';

function sendRequest(url: string, body: object, remoteAddress = OWNER_IP, { app } = secondServer) {
  return app.inject({ method: 'POST', url, body, remoteAddress });
}

/**
 * Returns how many requests were not throttled. They alternate between the two servers, and by
 * default each comes from a different client.
 */
async function repeatRequest(
  count: number,
  url: string,
  body: object,
  getClientIp = (index: number) => `198.51.100.${index}`,
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      sendRequest(url, body, getClientIp(index), index % 2 ? server : secondServer),
    ),
  );
  return responses.filter(({ statusCode }) => statusCode !== 429).length;
}

describe('per address', () => {
  test.each([
    ['/auth/sign-in', { password: 'wrong password' }, 10],
    ['/auth/email-link', {}, 5],
    ['/auth/password-reset', {}, 5],
    ['/auth/email-link/confirm', { code: '00000000' }, 5],
  ])('%s is limited across servers and clients', async (url, fields, expectedCount) => {
    const acceptedCount = await repeatRequest(20, url, { email: createEmailAddress(), ...fields });

    expect(acceptedCount).toBe(expectedCount);
  });

  test('a throttled response says when to retry', async () => {
    const body = { email: createEmailAddress() };
    await repeatRequest(5, '/auth/email-link', body);
    server.clock.advanceTime(10 * MINUTE_MS);

    const response = await sendRequest('/auth/email-link', body);
    expect(response.json()).toEqual({
      code: 'too_many_attempts',
      message: 'Too many tries. Try again in 5 minutes.',
    });
    expect(Math.ceil(Number(response.headers['retry-after']) / 60)).toBe(5);
  });

  test('rejected attempts do not extend the window', async () => {
    const { email } = await server.signUp();
    await repeatRequest(10, '/auth/sign-in', { email, password: 'wrong password' });
    server.clock.advanceTime(14 * MINUTE_MS);
    expect((await sendRequest('/auth/sign-in', { email, password: PASSWORD })).statusCode).toBe(
      429,
    );

    server.clock.advanceTime(MINUTE_MS);
    expect((await sendRequest('/auth/sign-in', { email, password: PASSWORD })).statusCode).toBe(
      200,
    );
  });

  test('a successful sign-in resets the count', async () => {
    const { email } = await server.signUp();
    await repeatRequest(9, '/auth/sign-in', { email, password: 'wrong password' });
    await sendRequest('/auth/sign-in', { email, password: PASSWORD });

    expect((await sendRequest('/auth/sign-in', { email, password: PASSWORD })).statusCode).toBe(
      200,
    );
  });

  test('the correct reset code is rejected after five wrong ones', async () => {
    const { email } = await server.signUp();
    await sendRequest('/auth/password-reset', { email });
    const { code } = await readEmailSecrets(server.inbox, email);
    const url = '/auth/password-reset/confirm';
    await repeatRequest(5, url, { proof: { email, code: alterSecret(code) }, password: PASSWORD });

    const response = await sendRequest(url, { proof: { email, code }, password: PASSWORD });
    expect(response.statusCode).toBe(429);
  });

  test('the owner can sign in by link after other clients exhaust every limit', async () => {
    const { email } = await server.signUp();
    await repeatRequest(11, '/auth/sign-in', { email, password: 'wrong password' });
    await repeatRequest(6, '/auth/email-link/confirm', { email, code: '00000000' });
    await repeatRequest(6, '/auth/email-link', { email });
    const { token } = await readEmailSecrets(server.inbox, email);
    server.clock.advanceTime(14 * MINUTE_MS);

    expect((await sendRequest('/auth/email-link/confirm', { token })).statusCode).toBe(200);
  });
});

describe('per client', () => {
  const CONFIRM_PATH = '/auth/email-link/confirm';

  test.each([
    ['an IPv4 address', () => '203.0.113.9'],
    ['an IPv6 /64 network', (index: number) => `2001:db8::${index}`],
  ])('%s is limited across servers', async (_description, getClientIp) => {
    const acceptedCount = await repeatRequest(70, CONFIRM_PATH, { token: 'unknown' }, getClientIp);

    expect(acceptedCount).toBe(60);
  });

  test('a throttled client does not affect another', async () => {
    await repeatRequest(61, CONFIRM_PATH, { token: 'unknown' }, () => '203.0.113.9');

    expect((await sendRequest(CONFIRM_PATH, { token: 'unknown' })).json().code).toBe(
      'invalid_link',
    );
  });
});
