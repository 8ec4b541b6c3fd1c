import type { Page } from '@playwright/test';

/** Opens the form from Welcome and submits it. */
export async function submitCredentials(
  page: Page,
  form: 'signIn' | 'signUp',
  { email, password }: { email: string; password: string },
) {
  await page.getByTestId(`welcome.${form}`).click();
  await page.getByTestId(`${form}.email`).fill(email);
  await page.getByTestId(`${form}.password`).fill(password);
  await page.getByTestId(`${form}.submit`).click();
}
