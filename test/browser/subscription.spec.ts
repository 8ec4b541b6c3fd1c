import { expect, test } from './support/fixtures';
import { SECOND_MS } from '../../core/time/durations';

const LAUNCH_PATH = '/launch/fl-vilano-ramp';

test('Check 8: the Outlook tab opens the paywall, and a sandbox purchase shows 7 rows', async ({
  page,
  signIn,
}) => {
  await signIn({ path: LAUNCH_PATH });

  await page.getByRole('tab', { name: 'Outlook, needs a subscription' }).click();
  await expect(page.getByTestId('paywall.screen')).toContainText('$4.99');
  await page.getByTestId('paywall.subscribe').click();
  await page.getByTestId('dev.prompt.confirm').click();

  await expect(page.getByTestId('outlook.row').filter({ visible: true })).toHaveCount(7);
  await expect(page.getByTestId('outlook.row').last()).toContainText(/Friday.*Go.*kt/);
});

test('Restore purchases redeems a purchase made during a store outage', async ({
  backend,
  page,
  signIn,
}) => {
  await signIn();
  backend.store.setOutage(true);
  await page.getByTestId('today.shortcut.route').click();
  await page.getByTestId('paywall.subscribe').click();
  await page.getByTestId('dev.prompt.confirm').click();
  await expect(page.getByTestId('paywall.outcome')).toContainText("Don't buy again");
  backend.store.setOutage(false);

  await page.getByTestId('paywall.restore').click();

  await expect(page.getByText('Where do you start?')).toBeVisible();
});

test.describe('Route Check', () => {
  test.beforeEach(async ({ backend, page, signIn }) => {
    backend.noaa.setScenario('twoFootSeas');
    await signIn({
      receipt: backend.store.createPurchase('monthly'),
      path: `${LAUNCH_PATH}?tab=route`,
    });
    await page.getByTestId('route.add.st-augustine-tolomato').click();
    await page.getByTestId('route.add.st-augustine-nearshore').click();
    await page.getByTestId('route.save').click();
    await expect(page.getByTestId('route.saved')).toBeVisible();
  });

  test('a saved route is offered again, with its limiting segment', async ({ page }) => {
    await page.reload();

    await page.getByTestId('route.saved.select').click();

    await expect(page.getByTestId('route.result')).toContainText(
      /No-go on this route.*Limited by the ocean.*16-foot skiff/,
    );
    await expect(page.getByTestId('route.segment.1')).toContainText('Limiting stretch');
  });

  test('a saved route can be deleted', async ({ backend, page }) => {
    await page.getByTestId('route.saved.delete').click();
    await page.getByTestId('confirmation.confirm').click();

    await expect(page.getByTestId('route.saved')).toBeHidden();
    expect(await backend.server.context.db.selectFrom('routes').select('id').execute()).toEqual([]);
  });
});

test.describe('Camera', () => {
  test.beforeEach(async ({ backend, page, signIn }) => {
    await signIn({
      receipt: backend.store.createPurchase('monthly'),
      path: `${LAUNCH_PATH}?tab=camera`,
    });
    await expect(page.getByRole('img', { name: 'Sample inlet camera' })).toHaveJSProperty(
      'naturalWidth',
      720,
    );
  });

  test('goes offline and recovers as it refreshes', async ({ advanceTime, backend, page }) => {
    backend.camera.setOutage(true);
    await advanceTime(31 * SECOND_MS);
    await expect(page.getByText('Camera offline')).toBeVisible();

    backend.camera.setOutage(false);
    await advanceTime(31 * SECOND_MS);
    await expect(page.getByText('Camera offline')).toBeHidden();
  });

  test('requests no frame while another tab is open', async ({ advanceTime, backend, page }) => {
    await page.getByTestId('launch.tab.today').click();
    const initialRequestCount = backend.camera.getRequestCount();

    await advanceTime(31 * SECOND_MS);
    await page.getByTestId('launch.tab.outlook').click();
    await expect(page.getByTestId('outlook.row')).toHaveCount(7);

    expect(backend.camera.getRequestCount()).toBe(initialRequestCount);
  });
});

test('a launch without a camera says so', async ({ backend, page, signIn }) => {
  await signIn({
    receipt: backend.store.createPurchase('monthly'),
    path: '/launch/md-truxtun-park?tab=camera',
  });

  await expect(page.getByText('No camera near this launch')).toBeVisible();
});
