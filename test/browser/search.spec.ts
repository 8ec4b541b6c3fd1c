import { expect, test } from './support/fixtures';

test('Check 2: searching 32080 lists ramps and marinas, each labelled with its kind', async ({
  page,
  signIn,
}) => {
  await signIn({ path: '/search' });
  await page.getByTestId('search.input').pressSequentially('32080');

  await expect(page.getByTestId('search.result.fl-vilano-ramp')).toContainText('Ramp ·');
  await expect(page.getByTestId('search.result.fl-conch-house-marina')).toContainText('Marina ·');
  for (const row of await page.getByTestId(/^search\.result\./).all()) {
    await expect(row).toHaveAccessibleName(/, (Ramp|Marina), .+, FL, .+ miles away$/);
  }
});

test('survives fast typing that keeps resizing the list', async ({ page, signIn }) => {
  await signIn({ path: '/search' });
  const input = page.getByTestId('search.input');

  for (let delay = 0; delay < 15; delay += 1) {
    await input.clear();
    await input.pressSequentially('32080', { delay });
  }

  await expect(page.getByTestId('search.result.fl-vilano-ramp')).toBeVisible();
});

test('saves and opens a tapped result', async ({ page, signIn }) => {
  const { client } = await signIn({ path: '/search' });
  await page.getByTestId('search.input').fill('truxton park');
  await page.getByTestId('search.result.md-truxtun-park').click();

  await expect(page.getByTestId('launch.screen')).toContainText('Truxtun Park');
  await expect
    .poll(async () => (await client.get('/account')).data.user.activeLaunchId)
    .toBe('md-truxtun-park');
});

test('shows the best match at the top after the list was scrolled', async ({ page, signIn }) => {
  await signIn({ path: '/search' });
  const vilanoRamp = page.getByTestId('search.result.fl-vilano-ramp');
  await page.getByTestId('search.input').fill('florida');
  await vilanoRamp.hover();
  await page.mouse.wheel(0, 1_500);
  await expect(vilanoRamp).not.toBeInViewport();

  await page.getByTestId('search.input').fill('florida ramp');
  await expect(vilanoRamp).toBeInViewport();
  await expect(page.getByTestId('search.input')).toBeFocused();
});

test('searches by name and zip offline, though Search was never opened online', async ({
  context,
  page,
  signIn,
}) => {
  await signIn({ launchIds: [] });
  await expect(page.getByTestId('today.empty')).toBeVisible();
  await context.setOffline(true);
  await page.getByTestId('today.empty.action').click();

  await page.getByTestId('search.input').fill('st augstine');
  await expect(page.getByTestId('search.result.fl-lighthouse-park')).toBeVisible();
  await page.getByTestId('search.input').fill('20500');
  await expect(page.getByTestId('search.result.md-truxtun-park')).toBeVisible();
});

test("keeps the server's catalog for a start without the server", async ({
  backend,
  page,
  signIn,
}) => {
  await page.route(`${backend.apiUrl}/catalog`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('Truxtun Park', 'Heron Cove Ramp');
    await route.fulfill({ response, body });
  });
  const renamedLaunch = page.getByTestId('search.result.md-truxtun-park');
  await signIn({ path: '/search' });
  await page.getByTestId('search.input').fill('heron cove');
  await expect(renamedLaunch).toBeVisible();

  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await page.getByTestId('search.input').fill('heron cove');
  await expect(renamedLaunch).toBeVisible();
});

test('does not download an unchanged catalog again', async ({ backend, page, signIn }) => {
  await signIn({ path: '/search' });

  // Repeats because a reload can interrupt the first download.
  await expect(async () => {
    const [response] = await Promise.all([
      page.waitForResponse(`${backend.apiUrl}/catalog`),
      page.reload(),
    ]);
    expect(response.status()).toBe(304);
  }).toPass();
});
