import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { PASSWORD, SKIFF_INPUT } from '../support/apiClient';

describeContract('account', (api) => {
  test('boats, favorites and active choices reach a second device', async () => {
    const { email, client } = await api.signUp();
    const { data: firstBoat } = await client.post('/boats', SKIFF_INPUT);
    const { data: secondBoat } = await client.post('/boats', SKIFF_INPUT);
    await client.put('/favorites/fl-vilano-ramp');
    await client.put('/favorites/md-truxtun-park');
    const choices = { activeBoatId: secondBoat.id, activeLaunchId: 'fl-vilano-ramp' };
    await client.patch('/account', choices);

    const { data: session } = await api.visitor.post('/auth/sign-in', {
      email,
      password: PASSWORD,
    });
    expect((await api.createClient(session.token).get('/account')).data).toMatchObject({
      user: choices,
      boats: [firstBoat, secondBoat],
      favorites: [{ launchId: 'fl-vilano-ramp' }, { launchId: 'md-truxtun-park' }],
    });
  });

  test('an update that names an unsaved launch changes nothing', async () => {
    const { client } = await api.signUp();
    const { data: firstBoat } = await client.post('/boats', SKIFF_INPUT);
    const { data: secondBoat } = await client.post('/boats', SKIFF_INPUT);
    const update = { activeBoatId: secondBoat.id, activeLaunchId: 'fl-vilano-ramp' };

    expect(await client.patch('/account', update)).toMatchObject({
      status: 404,
      data: { code: 'favorite_not_found', message: 'That launch is no longer on your saved list.' },
    });
    expect((await client.get('/account')).data.user.activeBoatId).toBe(firstBoat.id);
  });

  test('a client cannot set isPro', async () => {
    const { client } = await api.signUp();

    expect((await client.patch('/account', { isPro: true })).data.user.isPro).toBe(false);
  });

  test('a push token is accepted', async () => {
    const { client } = await api.signUp();

    expect((await client.put('/account/push-token', { pushToken: 'device-1' })).status).toBe(204);
  });

  test('deletion revokes the session and the password', async () => {
    const { email, client } = await api.signUp();

    expect((await client.delete('/account')).status).toBe(204);

    expect((await client.get('/account')).status).toBe(401);
    expect((await api.visitor.post('/auth/sign-in', { email, password: PASSWORD })).status).toBe(
      401,
    );
  });

  test('signing up again after deletion starts an empty account', async () => {
    const { email, client } = await api.signUp();
    await client.post('/boats', SKIFF_INPUT);
    await client.put('/favorites/fl-vilano-ramp');
    await client.delete('/account');

    const newUser = await api.signUp(email);
    expect((await newUser.client.get('/account')).data).toMatchObject({ boats: [], favorites: [] });
  });
});
