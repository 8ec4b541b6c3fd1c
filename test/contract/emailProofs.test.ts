import { describe, expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { MINUTE_MS } from '../../core/time/durations';
import { createEmailAddress, PASSWORD } from '../support/apiClient';
import { alterSecret } from '../support/emailSecrets';

const SIGN_IN_PATH = '/auth/email-link';
const RESET_PATH = '/auth/password-reset';
const NEW_PASSWORD = 'a new password';

const INVALID_LINK = {
  status: 400,
  data: {
    code: 'invalid_link',
    message: 'This link has expired or was already used. Ask for a new one.',
  },
};
const INVALID_CODE = {
  status: 400,
  data: {
    code: 'invalid_code',
    field: 'code',
    message: 'That code is wrong or has expired. Use the one in the newest email.',
  },
};

describeContract('emailed links and codes', (api) => {
  async function requestEmail(path: string, email: string) {
    await api.visitor.post(path, { email });
    const { token, code } = await api.readEmail(email);
    return { token, code };
  }

  async function signUpAndRequestEmail(path: string) {
    const { id, email, client } = await api.signUp();
    return { id, email, client, ...(await requestEmail(path, email)) };
  }

  function confirmProof(path: string, proof: object) {
    const body = path === RESET_PATH ? { proof, password: NEW_PASSWORD } : proof;
    return api.visitor.post(`${path}/confirm`, body);
  }

  describe.each([SIGN_IN_PATH, RESET_PATH])('%s', (path) => {
    test('the link starts a session', async () => {
      const { id, token } = await signUpAndRequestEmail(path);
      const { data: session } = await confirmProof(path, { token });

      expect((await api.createClient(session.token).get('/account')).data.user.id).toBe(id);
    });

    test('the code starts a session when typed with a space', async () => {
      const { id, email, code } = await signUpAndRequestEmail(path);
      const typedCode = `${code.slice(0, 4)} ${code.slice(4)}`;

      expect((await confirmProof(path, { email, code: typedCode })).data.user.id).toBe(id);
    });

    test('using the link consumes both the link and the code', async () => {
      const { email, token, code } = await signUpAndRequestEmail(path);
      await confirmProof(path, { token });

      expect(await confirmProof(path, { token })).toMatchObject(INVALID_LINK);
      expect(await confirmProof(path, { email, code })).toMatchObject(INVALID_CODE);
    });

    test('only one of 10 simultaneous uses succeeds', async () => {
      const { token } = await signUpAndRequestEmail(path);
      const responses = await Promise.all(
        Array.from({ length: 10 }, () => confirmProof(path, { token })),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
    });

    test('the link works after 14 minutes', async () => {
      const { token } = await signUpAndRequestEmail(path);
      api.clock.advanceTime(14 * MINUTE_MS);

      expect((await confirmProof(path, { token })).status).toBe(200);
    });

    test('the link and the code expire after 15 minutes', async () => {
      const { email, token, code } = await signUpAndRequestEmail(path);
      api.clock.advanceTime(15 * MINUTE_MS);

      expect(await confirmProof(path, { token })).toMatchObject(INVALID_LINK);
      expect(await confirmProof(path, { email, code })).toMatchObject(INVALID_CODE);
    });

    test('an altered link or code is rejected', async () => {
      const { email, token, code } = await signUpAndRequestEmail(path);

      expect(await confirmProof(path, { token: alterSecret(token) })).toMatchObject(INVALID_LINK);
      expect(await confirmProof(path, { email, code: alterSecret(code) })).toMatchObject(
        INVALID_CODE,
      );
    });

    test("a code is rejected for another user's address", async () => {
      const { email } = await signUpAndRequestEmail(path);
      const { code } = await signUpAndRequestEmail(path);

      expect(await confirmProof(path, { email, code })).toMatchObject(INVALID_CODE);
    });

    test('a second email replaces the first code but not the first link', async () => {
      const { email, token, code } = await signUpAndRequestEmail(path);
      await requestEmail(path, email);

      expect(await confirmProof(path, { email, code })).toMatchObject(INVALID_CODE);
      expect((await confirmProof(path, { token })).status).toBe(200);
    });

    test('an unknown address gets the same response as a registered one', async () => {
      const { email } = await api.signUp();
      const expected = {
        status: 200,
        data: { message: 'If that address has an account, an email is on its way.' },
      };

      expect(await api.visitor.post(path, { email })).toMatchObject(expected);
      expect(await api.visitor.post(path, { email: createEmailAddress() })).toMatchObject(expected);
    });

    test('a link from before deletion is rejected after the address signs up again', async () => {
      const { email, client, token } = await signUpAndRequestEmail(path);
      await client.delete('/account');
      await api.signUp(email);

      expect(await confirmProof(path, { token })).toMatchObject(INVALID_LINK);
    });
  });

  test('a sign-in link cannot reset the password', async () => {
    const { token } = await signUpAndRequestEmail(SIGN_IN_PATH);

    expect(await confirmProof(RESET_PATH, { token })).toMatchObject(INVALID_LINK);
  });

  test('a reset replaces the password', async () => {
    const { email, token } = await signUpAndRequestEmail(RESET_PATH);
    await confirmProof(RESET_PATH, { token });

    const signIn = (password: string) => api.visitor.post('/auth/sign-in', { email, password });
    expect((await signIn(PASSWORD)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('a reset signs out every other device', async () => {
    const { client, token } = await signUpAndRequestEmail(RESET_PATH);
    await confirmProof(RESET_PATH, { token });

    expect((await client.get('/account')).status).toBe(401);
  });

  test('a reset revokes outstanding sign-in links', async () => {
    const { email, token } = await signUpAndRequestEmail(SIGN_IN_PATH);
    await confirmProof(RESET_PATH, { token: (await requestEmail(RESET_PATH, email)).token });

    expect(await confirmProof(SIGN_IN_PATH, { token })).toMatchObject(INVALID_LINK);
  });

  test('an invalid new password does not consume the link', async () => {
    const { token } = await signUpAndRequestEmail(RESET_PATH);
    await api.visitor.post(`${RESET_PATH}/confirm`, { proof: { token }, password: 'short' });

    expect((await confirmProof(RESET_PATH, { token })).status).toBe(200);
  });
});
