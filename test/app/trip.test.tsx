import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { pressButton, pressElement, pressTestId, signOut } from './support/actions';
import { api } from './support/api';
import { advanceTime, readStorageEntries, resumeApp } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { expectVerdict, NEARSHORE_CARD, VILANO_ACCOUNT } from './support/today';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/time/durations';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

function createPush(token: string | null = 'device-token') {
  const listeners = new Set();
  return {
    requestPermission: async () => token !== null,
    getToken: async () => token,
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async deliverAlert({ id, title, body }) {
      const message = { title, body, data: { alertId: id, tripId: api.state.trips[0].id } };
      await act(async () => listeners.forEach((listener) => listener(message)));
    },
  };
}

async function openStartSheet(push?) {
  await renderApp({ account: { ...VILANO_ACCOUNT, isPro: true }, push });
  await pressTestId('today.shortcut.trip');
}

async function startTrip(push?) {
  await openStartSheet(push);
  await pressTestId('trip.start');
  await screen.findByTestId('trip.banner');
  return api.state.trips[0];
}

function recordAlert(trip) {
  trip.lastAlert = {
    id: randomUUID(),
    title: 'Now Caution',
    body: 'Windy.',
    createdAt: Date.now(),
  };
  return trip.lastAlert;
}

async function resumeAfter(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await resumeApp();
}

function expectBannerTitle(title: string) {
  expect(screen.getByTestId('trip.title')).toHaveTextContent(title);
}

describe('starting', () => {
  test('opens the paywall for a free user', async () => {
    await renderApp({ account: VILANO_ACCOUNT });

    await pressButton('Start trip, needs a subscription');

    expect(screen.getByTestId('paywall.screen')).toBeOnTheScreen();
  });

  test('allows at most 12 hours', async () => {
    await openStartSheet();

    await pressElement(screen.getByRole('radio', { name: 'In 12 hours' }));
    await pressButton('30 minutes later');
    await pressTestId('trip.start');

    const [{ startAt, endBy }] = api.state.trips;
    expect(endBy - startAt).toBe(12 * HOUR_MS);
  });

  test.each([
    ['without Push', undefined],
    ['without permission', createPush(null)],
    ['when the server rejects the push token', createPush('')],
  ])('warns "You won\'t get alerts" %s', async (_condition, push) => {
    await startTrip(push);

    expect(screen.getByTestId('trip.warning')).toHaveTextContent(/You won't get alerts/);
  });
});

describe('the banner', () => {
  test('shows the verdict and last check on another tab', async () => {
    await startTrip(createPush());

    await pressTestId('tab.Boats');

    expect(screen.getByTestId('trip.banner')).toHaveTextContent(
      /Vilano Ramp.*Go on all waterways.*Checked just now · until 11:10 amStop$/,
    );
  });

  test('reports lost contact after an offline restart', async () => {
    await startTrip();
    api.setFault('offline');

    await restartApp();

    expectBannerTitle('Lost contact');
  });

  test('does not present an old verdict as current while it reconnects', async () => {
    await startTrip();
    api.pauseResponses();

    await resumeAfter(5 * MINUTE_MS);

    expectBannerTitle('Reconnecting…');
  });

  test('reports an overdue check although the device clock is a day behind', async () => {
    api.state.now = () => Date.now() + DAY_MS;
    const trip = await startTrip();
    trip.lastCheckAt -= 11 * MINUTE_MS;

    await advanceTime(POLL_INTERVAL_MS);

    expectBannerTitle('Checks are overdue');
  });

  test('reports the return time passing while offline', async () => {
    await startTrip();
    api.setFault('offline');

    await resumeAfter(4 * HOUR_MS);

    expectBannerTitle('Monitoring has stopped');
  });

  test('reports a stop by another device', async () => {
    const trip = await startTrip();
    trip.state = 'ended';

    await advanceTime(POLL_INTERVAL_MS);

    expectBannerTitle('Monitoring has stopped');
  });

  test('stays when Stop fails', async () => {
    await startTrip();
    api.setFault('offline');

    await pressButton('Stop');
    await pressButton('Stop trip');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Can't reach Ramp Call/);
    expect(screen.getByTestId('trip.stop')).toBeEnabled();
  });

  test('does not return after Stop', async () => {
    await startTrip();
    await pressButton('Stop');
    await pressButton('Stop trip');

    await resumeApp();

    expect(screen.queryByTestId('trip.banner')).toBeNull();
  });
});

describe('an alert', () => {
  test('arrives by polling without Push', async () => {
    recordAlert(await startTrip());

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByTestId('trip.alert')).toHaveTextContent(/Now Caution/);
  });

  test("refreshes the launch's verdicts", async () => {
    recordAlert(await startTrip());
    api.state.conditions = { observed: { windKt: 18 } };

    await advanceTime(POLL_INTERVAL_MS);

    expectVerdict(NEARSHORE_CARD, 'Caution');
  });

  test('stays readable when a newer one arrives', async () => {
    const trip = await startTrip();
    recordAlert(trip);
    await resumeApp();
    recordAlert(trip).body = 'Stormy.';

    await resumeApp();

    expect(screen.getByTestId('trip.alert')).toHaveTextContent(/Stormy\.Earlier: Windy\./);
  });

  test('arrives by push while the API is unreachable', async () => {
    const push = createPush();
    const alert = recordAlert(await startTrip(push));
    api.setFault('offline');

    await push.deliverAlert(alert);

    expect(screen.getByTestId('trip.alert')).toHaveTextContent(/Now Caution/);
  });

  test("labels the launch's verdicts stale when only its push arrives", async () => {
    const push = createPush();
    const alert = recordAlert(await startTrip(push));
    api.setFault('offline');

    await push.deliverAlert(alert);

    expect(screen.getByTestId('today.stale')).toBeOnTheScreen();
  });

  test('is shown once across a push, a restart, a poll and a repeated push', async () => {
    const push = createPush();
    const alert = recordAlert(await startTrip(push));
    await push.deliverAlert(alert);
    await pressButton('Got it');

    await restartApp({ push });
    await push.deliverAlert(alert);

    expect(screen.queryByTestId('trip.alert')).toBeNull();
  });
});

test('sign-out removes the trip, its alerts and the push token from the device', async () => {
  const trip = await startTrip(createPush());
  recordAlert(trip);
  await resumeApp();

  await signOut();

  const storedText = JSON.stringify(await readStorageEntries());
  expect(storedText).not.toMatch(new RegExp(`${trip.id}|${trip.lastAlert.id}|device-token`));
});

describe('sign-out after a push token was sent', () => {
  test('is refused offline, also after a restart', async () => {
    await startTrip(createPush());
    api.setFault('offline');
    await restartApp();

    await signOut();

    expect(screen.getByTestId('toast')).toHaveTextContent(/You're still signed in/);
    expect(screen.getByTestId('account.email')).toBeOnTheScreen();
  });

  test('is refused offline when the registration had no successful response', async () => {
    await startTrip(createPush(''));
    api.setFault('offline');

    await signOut();

    expect(screen.getByTestId('account.email')).toBeOnTheScreen();
  });

  test('revokes the session', async () => {
    await startTrip(createPush());

    await signOut();

    expect(api.state.sessionsByToken.size).toBe(0);
  });

  test('succeeds when the server has already ended the session', async () => {
    await startTrip(createPush());
    api.revokeSessions();

    await signOut();

    expect(screen.getByTestId('welcome.screen')).toBeOnTheScreen();
  });
});
