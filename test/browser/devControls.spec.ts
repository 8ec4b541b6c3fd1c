import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

const NEARSHORE_VERDICT = 'today.card.st-augustine-nearshore.verdict';

test('a scenario chosen on the control page changes the verdict', async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByTestId(NEARSHORE_VERDICT)).toContainText('Go');

  await page.getByTestId('dev.ribbon').click();
  await page.getByTestId('dev.scenario.tornado').click();
  await expect(page.getByTestId('dev.scenario.tornado')).toBeChecked();
  await page.getByTestId('dev.controls').getByTestId('header.back').click();

  await expect(page.getByTestId(NEARSHORE_VERDICT)).toContainText('No-go');
});

test('a link in the mail inbox opens the app', async ({ backend, context, page }) => {
  const { client, email } = await createUser(backend.apiUrl);
  await client.post('/auth/email-link', { email });
  await page.goto('/');

  await page.getByTestId('dev.ribbon').click();
  await page.getByTestId('dev.mail.message').click();
  const linkedPagePromise = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Open the web link' }).click();

  await expect(await linkedPagePromise).toHaveURL(/\/email-link\?token=/);
});
