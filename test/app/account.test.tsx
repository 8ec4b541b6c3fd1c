import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { fillField, pressButton, pressElement, pressTestId, signOut } from './support/actions';
import { api } from './support/api';
import { advanceTime, readStorageEntries, resumeApp, setConnected } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { SKIFF } from '../support/conditionsFixtures';

const EMAIL = 'skipper@example.com';
const USER_DATA_PATTERN = /skipper@|Mudminnow|vilano|"token":"/i;

async function renderAccount() {
  await renderApp({ account: { email: EMAIL, boats: [SKIFF], favoriteIds: ['fl-vilano-ramp'] } });
  await pressTestId('tab.Account');
  return api.state.accountsByEmail.get(EMAIL)!;
}

async function deleteAccount(confirmation = 'DELETE') {
  await pressTestId('account.delete');
  await fillField('Type DELETE to confirm', confirmation);
  await pressButton('Delete my account');
}

async function expireSession() {
  api.revokeSessions();
  await resumeApp();
}

async function readStorageText() {
  return (await readStorageEntries()).join();
}

describe('the end of a session', () => {
  it.each([
    ['sign-out', signOut],
    ['deletion', deleteAccount],
    ['a 401', expireSession],
  ])('clears the device and opens Welcome on %s', async (_, endSession) => {
    await renderAccount();
    expect(await readStorageText()).toMatch(USER_DATA_PATTERN);
    await endSession();
    expect(screen.getByTestId('welcome.screen')).toBeVisible();
    expect(await readStorageText()).not.toMatch(USER_DATA_PATTERN);
  });

  it('revokes the token on sign-out', async () => {
    await renderAccount();
    await signOut();
    expect(api.state.sessionsByToken.size).toBe(0);
  });

  it('signs out offline without a push token', async () => {
    await renderAccount();
    api.setFault('offline');
    await signOut();
    expect(screen.getByTestId('welcome.screen')).toBeVisible();
  });

  it('ignores responses that arrive after sign-out', async () => {
    await renderAccount();
    const resumeResponses = api.pauseResponses();
    await restartApp();
    await signOut();
    resumeResponses();
    await advanceTime(0);
    expect(await readStorageText()).not.toMatch(USER_DATA_PATTERN);
  });

  it('closes an open confirmation on a 401', async () => {
    await renderAccount();
    await pressTestId('account.signOut');
    await expireSession();
    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  it.each(['offline', 'timeout', 'server_error'] as const)(
    'is not caused by the fault %s',
    async (fault) => {
      await renderAccount();
      api.setFault(fault);
      await restartApp({ path: 'account' });
      expect(screen.getByText(EMAIL)).toBeVisible();
    },
  );
});

describe('account deletion', () => {
  it('requires the whole word DELETE', async () => {
    await renderAccount();
    await deleteAccount('DELET');
    expect(api.state.accountsByEmail.has(EMAIL)).toBe(true);
  });

  it('reports a failure and stays signed in', async () => {
    await renderAccount();
    api.setFault('offline');
    await deleteAccount();
    expect(screen.getByText(/Can't reach Ramp Call/)).toBeVisible();
  });
});

describe('corrupt storage', () => {
  it('reloads a corrupt account from the server', async () => {
    await renderAccount();
    await AsyncStorage.setItem('ramp-call.account', '{"version":1,"state":{"boats":7}}');
    await restartApp({ path: 'account' });
    expect(screen.getByText(EMAIL)).toBeVisible();
  });

  it('clears the account of a corrupt session', async () => {
    await renderAccount();
    await AsyncStorage.setItem('ramp-call.session', '{"version":1,"sta');
    await restartApp();
    expect(await readStorageText()).not.toMatch(USER_DATA_PATTERN);
  });
});

describe('Account', () => {
  it('shows a changed plan after a reconnect', async () => {
    const account = await renderAccount();
    await setConnected(false);
    account.user.isPro = true;
    expect(screen.getByText('Free')).toBeVisible();
    await setConnected(true);
    expect(screen.getByText('Subscriber')).toBeVisible();
  });

  it("opens the subscription settings of the platform's store", async () => {
    await renderAccount();
    await pressElement(screen.getByRole('link', { name: /Manage subscription/ }));
    const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  it('keeps the appearance after a restart', async () => {
    await renderAccount();
    await pressElement(screen.getByRole('radio', { name: 'Red night' }));
    await restartApp({ path: 'account' });
    expect(screen.getByRole('radio', { name: 'Red night' })).toBeChecked();
  });

  it.each([
    ['account.privacy', /We never sell your data/],
    ['account.credits', /Neaps tide database/],
  ])('opens the page behind %s', async (testID, expectedText) => {
    await renderAccount();
    await pressTestId(testID);
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
