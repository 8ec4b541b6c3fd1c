import { afterAll, describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';
import { createExpiryTask } from '../../../server/accounts/createExpiryTask';
import { hashLookupKey } from '../../../server/accounts/secrets';
import { updateUser } from '../../../server/accounts/users';
import { createEmailAddress, PASSWORD, SKIFF_INPUT } from '../../support/apiClient';
import { findTablesContaining } from '../../support/database';
import { readEmailSecrets } from '../../support/emailSecrets';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const { clock, context, inbox, signUp, visitor } = server;
const findTables = (...texts: string[]) => findTablesContaining(server.databaseUrl, texts);
const hashAsHex = (text: string) => hashLookupKey(text).toString('hex');

describe('secrets', () => {
  test('no password, token or code is stored in plain text', async () => {
    const user = await signUp();
    await visitor.post('/auth/email-link', { email: user.email });
    const { token, code } = await readEmailSecrets(inbox, user.email);

    const secrets = [PASSWORD, user.token, token, code];
    const hexSecrets = secrets.map((secret) => Buffer.from(secret).toString('hex'));
    expect(await findTables(...secrets, ...hexSecrets)).toEqual([]);
  });

  test('an accented password matches in either Unicode form', async () => {
    const email = createEmailAddress();
    await visitor.post('/auth/sign-up', { email, password: 'contraseña'.normalize('NFC') });

    const password = 'contraseña'.normalize('NFD');
    expect((await visitor.post('/auth/sign-in', { email, password })).status).toBe(200);
  });

  test.each(['/auth/sign-in', '/auth/email-link', '/auth/password-reset'])(
    '%s stores no unknown address',
    async (path) => {
      const email = createEmailAddress();
      await visitor.post(path, { email, password: PASSWORD });

      expect(await findTables(email)).toEqual([]);
    },
  );
});

describe('emails', () => {
  test.each([
    ['/auth/email-link', 'Sign in to Ramp Call', 'email-link'],
    ['/auth/password-reset', 'Reset your Ramp Call password', 'reset-password'],
  ])('%s links to the web app and to the phone app', async (path, subject, linkPath) => {
    const { email } = await signUp();
    await visitor.post(path, { email });
    const { token } = await readEmailSecrets(inbox, email);

    const message = inbox.messages.at(-1)!;
    const links = ['https://app.example.com/', 'rampcall://'].map(
      (prefix) => `${prefix}${linkPath}?token=${token}`,
    );
    expect(message).toMatchObject({ subject, links });
    expect(message.html.match(/(?<=href=")[^"]+/g)).toEqual(links);
  });

  test('a GET request does not consume a link', async () => {
    const { email } = await signUp();
    await visitor.post('/auth/email-link', { email });
    const { token } = await readEmailSecrets(inbox, email);
    await visitor.get('/email-link', { params: { token } });
    await visitor.get('/auth/email-link/confirm', { params: { token } });

    expect((await visitor.post('/auth/email-link/confirm', { token })).status).toBe(200);
  });
});

describe('sessions', () => {
  test('a session expires 240 days after its last use', async () => {
    const { client } = await signUp();
    clock.advanceTime(240 * DAY_MS);

    expect((await client.get('/account')).status).toBe(401);
  });

  test('each use extends a session', async () => {
    const { client } = await signUp();
    clock.advanceTime(239 * DAY_MS);
    await client.get('/account');
    clock.advanceTime(239 * DAY_MS);

    expect((await client.get('/account')).status).toBe(200);
  });

  test('isPro ends at pro_until with no write', async () => {
    const { id, client } = await signUp();
    await updateUser(context.db, id, { pro_until: new Date(clock.now() + DAY_MS) });
    expect((await client.get('/account')).data.user.isPro).toBe(true);

    clock.advanceTime(DAY_MS);
    expect((await client.get('/account')).data.user.isPro).toBe(false);
  });

  test.each([
    [14 * MINUTE_MS, ['auth_attempts', 'email_proofs', 'sessions', 'users']],
    [15 * MINUTE_MS, ['sessions', 'users']],
    [240 * DAY_MS, ['users']],
  ])('after %i ms the expiry task leaves rows in %j', async (elapsedMs, expectedTables) => {
    const { id, email } = await signUp();
    await visitor.post('/auth/email-link', { email });
    await inbox.waitForMessage(email);
    clock.advanceTime(elapsedMs);

    await createExpiryTask(context).run();

    expect(await findTables(id, hashAsHex(email))).toEqual(
      expectedTables.map((name) => `public.${name}`),
    );
  });
});

describe('push tokens', () => {
  async function listOwnerIds(pushToken: string) {
    const sessions = context.db.selectFrom('sessions').select('user_id');
    return (await sessions.where('push_token', '=', pushToken).execute()).map((row) => row.user_id);
  }

  async function signUpWithPushToken(pushToken: string) {
    const user = await signUp();
    await user.client.put('/account/push-token', { pushToken });
    return user;
  }

  test('a token moves to the account that registered it last', async () => {
    await signUpWithPushToken('shared-phone');
    const { id } = await signUpWithPushToken('shared-phone');

    expect(await listOwnerIds('shared-phone')).toEqual([id]);
  });

  test('sign-out clears the token', async () => {
    const { client } = await signUpWithPushToken('old-phone');
    await client.post('/auth/sign-out');

    expect(await listOwnerIds('old-phone')).toEqual([]);
  });

  test('sign-out on another device keeps the token', async () => {
    const { id, email } = await signUpWithPushToken('boat-phone');
    const { data: session } = await visitor.post('/auth/sign-in', { email, password: PASSWORD });
    await server.createClient(session.token).post('/auth/sign-out');

    expect(await listOwnerIds('boat-phone')).toEqual([id]);
  });
});

test('a favorite that left the catalog keeps its name', async () => {
  const { id, client } = await signUp();
  await client.put('/favorites/fl-vilano-ramp');
  await context.db
    .updateTable('favorites')
    .set({ launch_id: 'fl-closed' })
    .where('user_id', '=', id)
    .execute();

  expect((await client.get('/account')).data.favorites).toMatchObject([
    { launchId: 'fl-closed', launchName: 'Vilano Ramp', launch: null },
  ]);
});

describe('deletion', () => {
  async function signUpWithData() {
    const { id, email, client } = await signUp();
    await client.post('/boats', SKIFF_INPUT);
    await client.put('/favorites/fl-vilano-ramp');
    await client.put('/account/push-token', { pushToken: `phone-of-${id}` });
    await visitor.post('/auth/password-reset', { email });
    return { client, identifiers: [id, email, hashAsHex(email)] };
  }

  test("leaves the user's ID, address and address hash in no table", async () => {
    const { client, identifiers } = await signUpWithData();
    await client.delete('/account');

    expect(await findTables(...identifiers)).toEqual([]);
  });

  test("keeps another user's rows", async () => {
    const { identifiers } = await signUpWithData();
    await (await signUpWithData()).client.delete('/account');

    expect(await findTables(...identifiers)).toEqual([
      'public.auth_attempts',
      'public.boats',
      'public.email_proofs',
      'public.favorites',
      'public.sessions',
      'public.users',
    ]);
  });
});
