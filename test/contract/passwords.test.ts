import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { sessionSchema } from '../../core/schemas/auth';
import { createEmailAddress, PASSWORD } from '../support/apiClient';

describeContract('password sign-in', (api) => {
  const signIn = (email: string, password = PASSWORD) =>
    api.visitor.post('/auth/sign-in', { email, password });

  test('sign-up returns a session for a free user with no active choices', async () => {
    const email = createEmailAddress();
    const { data } = await api.visitor.post('/auth/sign-up', { email, password: PASSWORD });

    expect(sessionSchema.safeParse(data).success).toBe(true);
    expect(data.user).toEqual({
      id: expect.any(String),
      createdAt: expect.any(String),
      email,
      activeBoatId: null,
      activeLaunchId: null,
      isPro: false,
    });
  });

  test('sign-up rejects a registered address in any case', async () => {
    const { email } = await api.signUp();
    const body = { email: email.toUpperCase(), password: 'another password' };

    expect(await api.visitor.post('/auth/sign-up', body)).toMatchObject({
      status: 409,
      data: {
        code: 'email_taken',
        field: 'email',
        message: 'That email already has an account. Sign in instead.',
      },
    });
  });

  test.each([
    ['email', 'skipper@', 'Enter an email address like name@example.com.'],
    [
      'email',
      'a@example.com\r\nBcc: b@example.com',
      'Enter an email address like name@example.com.',
    ],
    ['password', 'short', 'Use at least 8 characters.'],
    ['password', 'x'.repeat(129), 'Keep the password to 128 characters.'],
  ])('sign-up names an invalid %s (%#)', async (field, value, message) => {
    const body = { email: createEmailAddress(), password: PASSWORD, [field]: value };

    expect(await api.visitor.post('/auth/sign-up', body)).toMatchObject({
      status: 400,
      data: { code: 'invalid_request', field, message },
    });
  });

  test('sign-in ignores the case of the address and surrounding spaces', async () => {
    const { id, email } = await api.signUp();
    const { data: session } = await signIn(`  ${email.toUpperCase()} `);

    const { data: account } = await api.createClient(session.token).get('/account');
    expect(account.user.id).toBe(id);
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const { email } = await api.signUp();
    const expected = {
      status: 401,
      data: { code: 'invalid_credentials', message: "That email and password don't match." },
    };

    expect(await signIn(email, 'wrong password')).toMatchObject(expected);
    expect(await signIn(createEmailAddress())).toMatchObject(expected);
  });

  test('sign-in succeeds when the request carries an invalid token', async () => {
    const { email } = await api.signUp();
    const client = api.createClient('revoked');

    expect((await client.post('/auth/sign-in', { email, password: PASSWORD })).status).toBe(200);
  });

  test('sign-out revokes only the session that sends it', async () => {
    const { email, client } = await api.signUp();
    const secondDevice = api.createClient((await signIn(email)).data.token);

    expect((await client.post('/auth/sign-out')).status).toBe(204);

    expect(await client.get('/account')).toMatchObject({
      status: 401,
      data: { code: 'unauthorized' },
    });
    expect((await secondDevice.get('/account')).status).toBe(200);
  });
});
