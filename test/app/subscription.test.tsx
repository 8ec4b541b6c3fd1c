import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressElement, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime, resumeApp } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { expectVerdict, NEARSHORE_ID, VILANO_ACCOUNT } from './support/today';
import { HOUR_MS, SECOND_MS } from '../../core/time/durations';
import { startVisitorSession } from '../../src/store/sessionStore';
import { CENTER_CONSOLE, parseLocalTime } from '../support/conditionsFixtures';

const SUBSCRIBER = { ...VILANO_ACCOUNT, isPro: true };
const LAUNCH_PATH = 'launch/fl-vilano-ramp';
const ICW_ID = 'st-augustine-tolomato';
const PLANS = [
  { id: 'month', period: 'monthly', displayPrice: '5,00 €', price: 5 },
  { id: 'year', period: 'annual', displayPrice: '45,00 €', price: 45 },
];

function createBilling(overrides = {}) {
  let receipt = null;
  return {
    getPlans: async () => PLANS,
    purchase: jest.fn(async () => {
      receipt = api.createPurchase();
      return { status: 'purchased', receipt };
    }),
    restore: async () => receipt,
    entitlement: async () => receipt,
    ...overrides,
  };
}

const rejectRequest = () => Promise.reject(new Error('Store is down'));

describe('the paywall', () => {
  async function openPaywall(billing) {
    await renderApp({ account: VILANO_ACCOUNT, path: LAUNCH_PATH, billing });
    await pressTestId('launch.tab.outlook');
  }

  test('buys the selected plan and returns to the unlocked tab', async () => {
    const billing = createBilling();
    await openPaywall(billing);

    await pressTestId('paywall.plan.annual');
    await pressButton('Subscribe');

    expect(billing.purchase).toHaveBeenCalledWith('year');
    expect(screen.getAllByTestId('outlook.row')).toHaveLength(7);
  });

  test.each([
    ['Purchase canceled', 'Subscribe', { purchase: async () => ({ status: 'canceled' }) }],
    ["didn't go through", 'Subscribe', { purchase: rejectRequest }],
    ['no subscription to restore', 'Restore purchases', {}],
    ["didn't confirm that purchase", 'Restore purchases', { restore: async () => 'unknown' }],
  ])('says "%s" after %s', async (expectedText, buttonName, overrides) => {
    await openPaywall(createBilling(overrides));

    await pressButton(buttonName);

    expect(screen.getByTestId('paywall.outcome')).toHaveTextContent(expectedText, { exact: false });
  });

  test('loads the prices again after a failure', async () => {
    const getPlans = jest.fn().mockImplementationOnce(rejectRequest).mockResolvedValue(PLANS);
    await openPaywall(createBilling({ getPlans }));

    await pressButton('Try again');

    expect(screen.getByTestId('paywall.plan.annual')).toHaveTextContent(/45,00 €.*Save 25%/);
  });

  test('says that a build without Billing has no subscriptions', async () => {
    await openPaywall(undefined);

    expect(screen.getByText(/^Subscriptions aren't available/)).toBeOnTheScreen();
  });

  test.each([
    ['resume', () => resumeApp()],
    ['restart', (billing) => restartApp({ billing, path: `${LAUNCH_PATH}?tab=outlook` })],
  ])('redeems an unverified purchase on %s', async (_event, reopenApp) => {
    const billing = createBilling();
    await openPaywall(billing);
    api.setFault('server_error');
    await pressButton('Subscribe');
    expect(screen.getByText(/Don't buy again/)).toBeOnTheScreen();
    api.setFault(null);

    await reopenApp(billing);

    expect(await screen.findAllByTestId('outlook.row')).toHaveLength(7);
  });

  test('links to the privacy page', async () => {
    await openPaywall(createBilling());

    await pressTestId('paywall.privacy');

    expect(screen.getByTestId('privacy.screen')).toBeOnTheScreen();
  });

  test('has a visitor sign in first', async () => {
    const credentials = { email: 'visitor@example.com', password: 'correct horse battery' };
    api.seedAccount(credentials);
    startVisitorSession();
    await renderApp({ path: 'subscribe', billing: createBilling() });

    await pressButton('Sign in to subscribe');
    await fillField('Email', credentials.email);
    await fillField('Password', credentials.password);
    await pressTestId('signIn.submit');

    expect(screen.getByTestId('paywall.subscribe')).toBeEnabled();
  });

  test('a 403 response locks the tab again', async () => {
    await renderApp({ account: SUBSCRIBER, path: LAUNCH_PATH });
    const [account] = api.state.accountsByEmail.values();
    account.user.isPro = false;

    await pressTestId('launch.tab.outlook');

    expect(screen.getByTestId('launch.locked')).toBeOnTheScreen();
  });
});

describe('Outlook', () => {
  const path = `${LAUNCH_PATH}?tab=outlook`;
  const getLastRow = () => screen.getAllByTestId('outlook.row')[6];

  test("a row expands to each waterway's reason", async () => {
    await renderApp({ account: SUBSCRIBER, path });

    await pressElement(getLastRow());

    expect(screen.getAllByTestId('outlook.reason')).toHaveLength(3);
  });

  test("a collapsed row spells out each waterway's verdict", async () => {
    api.state.conditions = { forecast: { waveFt: 2 } };

    await renderApp({ account: SUBSCRIBER, path });

    expect(getLastRow()).toHaveTextContent(/River · Go.*Nearshore · No-go/);
  });

  test('a collapsed row reports missing wave data', async () => {
    api.state.conditions = { forecast: { waveFt: null } };

    await renderApp({ account: SUBSCRIBER, path });

    expect(getLastRow()).toHaveTextContent(/\(no wave data\)/);
  });

  test('follows a change of boat while offline', async () => {
    api.state.conditions = { forecast: { waveFt: 2 } };
    await renderApp({ account: SUBSCRIBER, path });
    expect(getLastRow()).toHaveTextContent(/No-go/);
    api.setFault('offline');

    await pressTestId('today.boatPicker');
    await pressTestId(`boatPicker.boat.${CENTER_CONSOLE.id}`);
    await advanceTime(SECOND_MS);

    expect(getLastRow()).not.toHaveTextContent(/No-go/);
  });

  test('is stale and unknown after 3 hours offline', async () => {
    await renderApp({ account: SUBSCRIBER, path });
    api.setFault('offline');
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);

    await restartApp({ path });

    expect(screen.getByTestId('today.stale')).toBeOnTheScreen();
    expect(screen.getAllByText('Unknown')).toHaveLength(7);
  });
});

describe('Route Check', () => {
  const path = `${LAUNCH_PATH}?tab=route`;

  async function buildRoute(...waterwayIds) {
    await renderApp({ account: SUBSCRIBER, path });
    for (const waterwayId of waterwayIds) await pressTestId(`route.add.${waterwayId}`);
  }

  test('warns of a stretch that worsens later', async () => {
    api.state.conditions = {
      forecast: (time) => ({ windKt: time < parseLocalTime('08:00') ? 8 : 18 }),
    };

    await buildRoute(ICW_ID, NEARSHORE_ID);

    expect(screen.getByTestId('route.result')).toHaveTextContent(/Expect Caution on/);
  });

  test('accepts no sixth waterway', async () => {
    await buildRoute(ICW_ID, NEARSHORE_ID, ICW_ID, NEARSHORE_ID, ICW_ID);

    expect(screen.getByTestId(`route.add.${NEARSHORE_ID}`)).toBeDisabled();
  });

  test('reports a failed save and keeps the route', async () => {
    await buildRoute(ICW_ID, NEARSHORE_ID);
    api.setFault('offline');

    await pressButton('Save route');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Can't reach Ramp Call/);
    expect(screen.getByTestId('route.save')).toBeEnabled();
  });

  test('gives no verdict for a saved route with an unlisted waterway', async () => {
    await buildRoute(ICW_ID, NEARSHORE_ID);
    await pressButton('Save route');
    api.state.routes[0].waterwayIds = [ICW_ID, 'removed-inlet'];

    await resumeApp();

    expect(screen.getByTestId('route.saved')).toHaveTextContent(/no longer listed/);
    expect(screen.queryByTestId('route.saved.verdict')).toBeNull();
  });

  test("shows the verdict of a launch's only waterway", async () => {
    const { id, waterwayIds } = api.state.catalog.catalog.launches.find(
      (launch) => launch.waterwayIds.length === 1,
    );

    await renderApp({ account: SUBSCRIBER, path: `launch/${id}?tab=route` });

    expect(screen.getByText(/reaches only one waterway/)).toBeOnTheScreen();
    expectVerdict(`today.card.${waterwayIds[0]}`, 'Go');
  });
});

describe('Camera', () => {
  const getFrame = () => screen.getByTestId('camera.frame', { includeHiddenElements: true });

  beforeEach(async () => {
    const { id } = api.state.catalog.catalog.launches.find(({ camera }) => camera);
    await renderApp({ account: SUBSCRIBER, path: `launch/${id}?tab=camera` });
    fireEvent(getFrame(), 'load', { nativeEvent: { source: { width: 2880, height: 300 } } });
  });

  test('loads frames from our server with the token', () => {
    const [token] = api.state.sessionsByToken.keys();

    expect(getFrame().props.source).toMatchObject([
      {
        uri: expect.stringMatching(/^https:\/\/api\.example\.com\//),
        headers: { Authorization: `Bearer ${token}` },
      },
    ]);
  });

  test('is offline when a later frame never arrives', async () => {
    await advanceTime(30 * SECOND_MS);
    expect(screen.queryByText('Camera offline')).toBeNull();

    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText('Camera offline')).toBeOnTheScreen();
  });
});
