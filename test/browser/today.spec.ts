import type { Page } from '@playwright/test';

import { DEFAULT_START_TIME, expect, test } from './support/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { SKIFF_INPUT } from '../support/apiClient';

const RIVER_CARD = 'today.card.st-augustine-san-sebastian';
const NEARSHORE_CARD = 'today.card.st-augustine-nearshore';
const BOATS = [SKIFF_INPUT, { name: 'Second Wind', lengthFt: 24, hull: 'center_console' }];
const TRANSPARENT = 'rgba(0, 0, 0, 0)';

/** The chip's text is an icon font character followed by the verdict's word. */
async function expectVerdict(page: Page, cardTestId: string, word: string) {
  await expect(page.getByTestId(`${cardTestId}.verdict`)).toHaveText(new RegExp(`^\\W*${word}$`));
}

async function selectCenterConsole(page: Page) {
  await page.getByTestId('today.boatPicker').click();
  await page.getByRole('radio', { name: 'Second Wind' }).click();
}

/** Unlike airplane mode, this lets the browser reload the app itself. */
function blockApi(page: Page, apiUrl: string) {
  return page.route(`${apiUrl}/**`, (route) => route.abort());
}

test.describe('with 2 ft waves and 8 kt of wind', () => {
  test.beforeEach(async ({ backend, page, signIn }) => {
    backend.noaa.setScenario('twoFootSeas');
    await signIn({ boats: BOATS });
    await expect(page.getByTestId('today.headline')).toBeVisible();
  });

  test('Check 4: a 16 ft skiff gets No-go nearshore and Go on the river', async ({ page }) => {
    await expectVerdict(page, NEARSHORE_CARD, 'No-go');
    await expectVerdict(page, RIVER_CARD, 'Go');
    await expect(page.getByTestId(`${RIVER_CARD}.wave`)).toContainText('0.6 ft');
  });

  test('Check 5: a 24 ft center console gets Go nearshore', async ({ page }) => {
    await selectCenterConsole(page);

    await expectVerdict(page, NEARSHORE_CARD, 'Go');
  });

  test('Check 5: switching boats also works offline', async ({ context, page }) => {
    await context.setOffline(true);

    await selectCenterConsole(page);

    await expectVerdict(page, NEARSHORE_CARD, 'Go');
  });

  test('the Why sheet opens from a card and closes on its backdrop', async ({ page }) => {
    await page.getByTestId(NEARSHORE_CARD).click();
    await expect(page.getByTestId('why.factor.wave.verdict')).toBeInViewport();

    await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });

    await expect(page.getByTestId('why.sheet')).toBeHidden();
  });

  test('Share copies the verdicts where there is no share sheet', async ({ context, page }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));

    await page.getByRole('button', { name: 'Share' }).click();

    await expect(page.getByTestId('toast')).toContainText('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Vilano Ramp');
  });
});

test('Check 6: a Small Craft Advisory makes nearshore No-go and is listed', async ({
  backend,
  page,
  signIn,
}) => {
  backend.noaa.setScenario('smallCraftAdvisory');
  const user = await signIn();
  const { data } = await user.client.get('/launches/fl-vilano-ramp/status');

  await expectVerdict(page, NEARSHORE_CARD, 'No-go');
  await expect(page.getByTestId(`${NEARSHORE_CARD}.reason`)).toContainText('Small Craft Advisory');
  await expect(page.getByTestId('today.warnings')).toContainText(
    data.conditions.warnings[0].headline,
  );
});

test('Check 6: a Small Craft Advisory makes a bay No-go', async ({ backend, page, signIn }) => {
  backend.noaa.setScenario('smallCraftAdvisory');
  await signIn({ launchIds: ['md-truxtun-park'] });

  await expectVerdict(page, 'today.card.annapolis-bay', 'No-go');
  await expect(page.getByTestId('today.card.annapolis-bay.reason')).toContainText(
    'Small Craft Advisory',
  );
});

test.describe('at 10:20', () => {
  test.use({ startTime: Date.parse('2027-06-12T10:20:00-04:00') });

  test('Check 7: a 10:00 high reads Slack and the next low is listed', async ({
    backend,
    page,
    signIn,
  }) => {
    backend.noaa.setHighTide(Date.parse('2027-06-12T10:00:00-04:00'));
    await signIn();

    await expect(page.getByTestId('today.tide.trend')).toHaveText('Slack');
    await expect(page.getByTestId('today.tide.low')).toContainText('4:13 pm');
  });
});

test.describe('with a cached Go', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn();
    await expectVerdict(page, NEARSHORE_CARD, 'Go');
  });

  test('Check 10: offline it is stale at 20 minutes and unknown at 3 hours', async ({
    advanceTime,
    context,
    page,
  }) => {
    const chip = page.getByTestId(`${NEARSHORE_CARD}.verdict`);
    await expect(chip).not.toHaveCSS('background-color', TRANSPARENT);
    await context.setOffline(true);

    await advanceTime(20 * MINUTE_MS);
    await expect(page.getByTestId('today.stale')).toHaveText(/^Stale — last checked 8:0\d am$/);
    await expectVerdict(page, NEARSHORE_CARD, 'Go');
    await expect(chip).toHaveCSS('background-color', TRANSPARENT);

    await advanceTime(2 * HOUR_MS + 40 * MINUTE_MS);
    await expectVerdict(page, NEARSHORE_CARD, 'Unknown');
    await expect(page.getByTestId(`${NEARSHORE_CARD}.reason`)).toContainText(
      "Can't read the water right now",
    );
  });

  test('a restart without the API shows the cache as stale', async ({ backend, page }) => {
    await blockApi(page, backend.apiUrl);

    await page.reload();

    await expectVerdict(page, NEARSHORE_CARD, 'Go');
    await expect(page.getByTestId('today.stale')).toBeVisible();
  });

  test('a truncated cache is replaced from the server', async ({ page }) => {
    await page.evaluate((key) => {
      localStorage.setItem(key, localStorage.getItem(key)!.slice(0, 500));
    }, 'ramp-call.conditions');

    await page.reload();

    await expectVerdict(page, NEARSHORE_CARD, 'Go');
  });

  test('setting the device clock back does not revive it', async ({
    advanceTime,
    backend,
    context,
    page,
  }) => {
    await blockApi(page, backend.apiUrl);
    await advanceTime(4 * HOUR_MS);
    await expectVerdict(page, NEARSHORE_CARD, 'Unknown');

    await context.clock.setSystemTime(DEFAULT_START_TIME + 10 * MINUTE_MS);
    await page.reload();

    await expect(page.getByTestId('today.error')).toContainText("Can't read the water right now");
  });
});

test('a device clock that is a day fast still shows a warning in force', async ({
  backend,
  context,
  page,
  signIn,
}) => {
  backend.noaa.setScenario('tornado');
  await context.clock.setSystemTime(DEFAULT_START_TIME + DAY_MS);

  await signIn();

  await expectVerdict(page, RIVER_CARD, 'No-go');
  await expect(page.getByTestId('today.subtitle')).toContainText('Saturday');
});
