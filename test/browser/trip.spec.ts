import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { MINUTE_MS } from '../../core/time/durations';
import { runTripTask } from '../../dev/server/runTripTask';

const CAUTION_WEATHER = { windKt: 18 };
const CAUTION_TITLE = 'Now Caution on the ocean';

async function startTrip(page: Page, permission: 'allow' | 'deny') {
  await page.getByTestId('today.shortcut.trip').click();
  await page.getByTestId('trip.start').click();
  // The warning disappears once the server has the push token.
  await expect(page.getByTestId('trip.warning')).toBeVisible();
  await page.getByTestId(`dev.prompt.${permission}`).click();
  await expect(page.getByTestId('trip.title')).toHaveText('Go on all waterways');
  await expect(page.getByTestId('trip.warning')).toBeVisible({ visible: permission === 'deny' });
}

async function runControlCommand(page: Page, testId: string, path: string) {
  await page.getByTestId('dev.ribbon').click();
  await Promise.all([page.waitForResponse(`**${path}`), page.getByTestId(testId).click()]);
  await page.getByTestId('dev.controls').getByTestId('header.back').click();
}

test.beforeEach(async ({ backend, signIn }) => {
  await signIn({ receipt: backend.store.createPurchase('monthly') });
});

test('Check 9: Go to Caution sends one push within 15 minutes, and no second one', async ({
  advanceTime,
  backend,
  page,
}) => {
  const { app, context } = backend.server;
  async function runTaskAfter(minutes: number) {
    await advanceTime(minutes * MINUTE_MS);
    await runTripTask(context.db);
  }
  await startTrip(page, 'allow');

  // The worst timing: the wind rises just after a fetch that the next check reuses.
  await advanceTime(MINUTE_MS / 2);
  await context.conditions.clearCache();
  await app.inject('/launches/fl-vilano-ramp/status');
  backend.noaa.setWeather(CAUTION_WEATHER);
  const changedAt = backend.clock.now();
  await runTaskAfter(4.5);
  expect(backend.push.messages).toEqual([]);
  for (let minute = 0; minute < 5; minute += 1) await runTaskAfter(1);

  expect(backend.push.messages).toMatchObject([{ title: CAUTION_TITLE }]);
  expect(backend.push.messages[0].sentAt - changedAt).toBeLessThan(15 * MINUTE_MS);
  await expect(page.getByTestId('trip.alert')).toContainText(CAUTION_TITLE);
  await page.getByTestId('trip.alert.dismiss').click();

  for (let checkCount = 0; checkCount < 6; checkCount += 1) await runTaskAfter(5);
  await advanceTime(MINUTE_MS);

  await expect(page.getByTestId('trip.banner')).toContainText(
    /Caution · Nearshore.*Checked 1 min ago/,
  );
  await expect(page.getByTestId('trip.alert')).toBeHidden();
  expect(backend.push.messages).toHaveLength(1);
});

test('a trip survives a relaunch, on every tab', async ({ page }) => {
  await startTrip(page, 'allow');

  await page.reload();

  for (const tab of ['Today', 'Boats', 'Account', 'Map']) {
    await page.getByTestId(`tab.${tab}`).click();
    await expect(page.getByTestId('trip.title')).toBeInViewport();
  }
  await expect(page.getByTestId('trip.title')).toHaveText('Go on all waterways');
});

test('a push arrives after a relaunch without the API', async ({ advanceTime, backend, page }) => {
  await startTrip(page, 'allow');
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('trip.title')).toHaveText('Lost contact');

  backend.noaa.setWeather(CAUTION_WEATHER);
  await advanceTime(6 * MINUTE_MS);
  await runTripTask(backend.server.context.db);

  await expect(page.getByTestId('trip.alert')).toContainText(CAUTION_TITLE);
});

test('with permission refused, the alert appears only in the app', async ({ backend, page }) => {
  await startTrip(page, 'deny');
  await expect(page.getByTestId('trip.warning')).toContainText("You won't get alerts");

  backend.noaa.setWeather(CAUTION_WEATHER);
  await runControlCommand(page, 'dev.trips.check', '/trips/check');

  await expect(page.getByTestId('trip.alert')).toContainText(CAUTION_TITLE);
  expect(backend.push.messages).toEqual([]);
});

test('Stop ends the trip on the server', async ({ backend, page }) => {
  await startTrip(page, 'allow');

  await page.getByTestId('trip.stop').click();
  await page.getByTestId('confirmation.confirm').click();

  await expect(page.getByTestId('trip.banner')).toBeHidden();
  const trips = await backend.server.context.db.selectFrom('trips').select('state').execute();
  expect(trips).toEqual([{ state: 'ended' }]);
});

test('a lapse stops the trip and locks the subscriber features', async ({ page }) => {
  await startTrip(page, 'allow');

  await runControlCommand(page, 'dev.store.lapse', '/store/lapse');

  await expect(page.getByTestId('trip.alert')).toContainText('Your subscription has ended');
  await expect(page.getByTestId('trip.title')).toHaveText('Monitoring has stopped');
  await expect(page.getByTestId('today.shortcut.outlook')).toHaveAccessibleName(
    /needs a subscription/,
  );
});
