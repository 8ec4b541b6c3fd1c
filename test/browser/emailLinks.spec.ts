import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { submitCredentials } from './support/signInForm';
import { createUser } from './support/users';
import { MINUTE_MS } from '../../core/time/durations';
import type { DevServer } from '../../dev/server/startDevServer';

const NEW_PASSWORD = 'following seas';

/** Creates an account, requests an email in the app, and returns the link that arrived by SMTP. */
async function requestLink(page: Page, backend: DevServer, buttonName: string) {
  const { email } = await createUser(backend.apiUrl);
  await page.goto('/sign-in');
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByTestId('emailRequest.email').fill(email);
  await page.getByTestId('emailRequest.submit').click();
  const { links } = await backend.mail.waitForMessage(email);
  return { email, link: links[0] };
}

async function submitSignInLink(page: Page, link: string) {
  await page.goto(link);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function submitResetLink(page: Page, link: string) {
  await page.goto(link);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password and sign in' }).click();
}

async function signOut(page: Page) {
  await page.getByTestId('tab.Account').click();
  await page.getByTestId('account.signOut').click();
  await page.getByTestId('confirmation.confirm').click();
}

async function expectInvalidLink(page: Page) {
  await expect(page.getByText(/expired, was already used or is incomplete/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get a new link' })).toBeVisible();
}

test.describe('a sign-in link', () => {
  let link: string;

  test.beforeEach(async ({ backend, page }) => {
    ({ link } = await requestLink(page, backend, 'Email me a sign-in link'));
  });

  test('signs in after a mail scanner has loaded it', async ({ page }) => {
    await page.goto(link);
    await expect(page.getByText('Finish signing in')).toBeVisible();

    await submitSignInLink(page, link);
    await expect(page.getByTestId('today.headline')).toBeVisible();
  });

  test('fails after it was used', async ({ page }) => {
    await submitSignInLink(page, link);
    await signOut(page);
    await submitSignInLink(page, link);
    await expectInvalidLink(page);
  });

  test('fails after 15 minutes', async ({ backend, page }) => {
    backend.clock.advanceTime(15 * MINUTE_MS);
    await submitSignInLink(page, link);
    await expectInvalidLink(page);
  });

  test('fails with an altered token', async ({ page }) => {
    await submitSignInLink(page, link.replace('token=', 'token=x'));
    await expectInvalidLink(page);
  });
});

test.describe('a password reset link', () => {
  test('sets a password that signs in', async ({ backend, page }) => {
    const { email, link } = await requestLink(page, backend, 'Forgot password?');
    await submitResetLink(page, link);
    await signOut(page);

    await submitCredentials(page, 'signIn', { email, password: NEW_PASSWORD });
    await expect(page.getByTestId('today.headline')).toBeVisible();
  });

  test('fails after it was used', async ({ backend, page }) => {
    const { link } = await requestLink(page, backend, 'Forgot password?');
    await submitResetLink(page, link);
    await signOut(page);
    await submitResetLink(page, link);
    await expectInvalidLink(page);
  });
});
