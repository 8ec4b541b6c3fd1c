import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime, openUrl } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { requestEmailLink } from '../../src/services/api/authApi';
import { SKIFF } from '../support/conditionsFixtures';

const EMAIL = 'skipper@example.com';
const PASSWORD = 'correct horse battery';

function seedAccount(boats = [SKIFF]) {
  return api.seedAccount({ email: EMAIL, password: PASSWORD, boats }).account;
}

async function submitCredentials(buttonName: string, { email = EMAIL, password = PASSWORD } = {}) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

async function requestEmail() {
  await fillField('Email', EMAIL);
  await pressTestId('emailRequest.submit');
  return api.state.emails.at(-1)!;
}

describe('password sign-in', () => {
  beforeEach(() => renderApp({ path: 'sign-in' }));

  it('opens Today for an address in any case with surrounding spaces', async () => {
    seedAccount();
    await submitCredentials('Sign in', { email: ' Skipper@Example.COM ' });
    expect(screen.getByTestId('today.screen')).toBeVisible();
  });

  it('opens onboarding for an account without a boat', async () => {
    seedAccount([]);
    await submitCredentials('Sign in');
    expect(screen.getByText('Step 1 of 2')).toBeVisible();
  });

  it('keeps the typed address after a wrong password', async () => {
    seedAccount();
    await submitCredentials('Sign in', { password: 'wrong' });
    expect(screen.getByText("That email and password don't match.")).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('shows validation errors beside their fields', async () => {
    await submitCredentials('Sign in', { email: 'skipper', password: '' });
    expect(screen.getByTestId('signIn.email.error')).toHaveTextContent(/name@example.com/);
    expect(screen.getByTestId('signIn.password.error')).toHaveTextContent('Enter your password.');
  });

  it('succeeds on a retry after a timeout', async () => {
    seedAccount();
    api.setFault('timeout');
    await submitCredentials('Sign in');
    expect(screen.getByText(/took too long/)).toBeVisible();

    api.setFault(null);
    await pressButton('Sign in');
    expect(screen.getByTestId('today.screen')).toBeVisible();
  });

  it('sends one request for a double submit', async () => {
    await fillField('Email', EMAIL);
    await fillField('Password', PASSWORD);
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime(0);
    expect(api.requests.filter(({ path }) => path === '/auth/sign-in')).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('carries the typed address to the password reset form', async () => {
    await fillField('Email', EMAIL);
    await pressButton('Forgot password?');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('sign-up', () => {
  beforeEach(() => renderApp({ path: 'sign-up' }));

  it('reports a taken address beside the email field', async () => {
    seedAccount();
    await submitCredentials('Create account');
    expect(screen.getByTestId('signUp.email.error')).toHaveTextContent(/already/);
  });

  it('resumes onboarding after a restart', async () => {
    await submitCredentials('Create account');
    await restartApp();
    expect(screen.getByText('Step 1 of 2')).toBeVisible();
  });

  it('does not repeat skipped onboarding after a restart', async () => {
    await submitCredentials('Create account');
    await pressButton('Skip for now');
    await restartApp();
    expect(screen.getByTestId('today.empty')).toBeVisible();
  });
});

describe('emailed links and codes', () => {
  it('signs in with a code that is typed with a space', async () => {
    seedAccount();
    await renderApp({ path: 'sign-in-by-email' });
    const { code } = await requestEmail();
    await fillField('8-digit code', `${code.slice(0, 4)} ${code.slice(4)}`);
    await pressButton('Sign in');
    expect(screen.getByTestId('today.screen')).toBeVisible();
  });

  it('resets the password with a code', async () => {
    const account = seedAccount();
    await renderApp({ path: 'forgot-password' });
    const { code } = await requestEmail();
    await fillField('8-digit code', code);
    await fillField('New password', 'following seas');
    await pressButton('Save password and sign in');
    expect(account.password).toBe('following seas');
    expect(screen.getByTestId('today.screen')).toBeVisible();
  });

  it('clears the previous account when a link signs in to another', async () => {
    seedAccount();
    await requestEmailLink(EMAIL);
    await renderApp({ account: { email: 'mate@example.com', favoriteIds: ['fl-vilano-ramp'] } });
    await openUrl(`rampcall://email-link?token=${api.state.emails[0].token}`);
    expect(screen.getByText(/signed in as mate@example.com/)).toBeVisible();

    await pressButton('Sign in');
    expect(screen.getByTestId('today.empty')).toBeVisible();
  });

  it('keeps the current session when a link is invalid', async () => {
    await renderApp({ account: {}, path: 'email-link?token=unknown' });
    await pressButton('Sign in');
    expect(screen.getByText("That link doesn't work")).toBeVisible();

    await pressButton('Back');
    expect(screen.getByTestId('today.screen')).toBeVisible();
  });

  it.each(['email-link', 'reset-password', 'email-link?token=a%20b', 'reset-password?token=a.'])(
    'offers a new link for the malformed link %s',
    async (path) => {
      await renderApp({ path });
      await pressButton('Get a new link');
      expect(screen.getByLabelText('Email')).toBeVisible();
    },
  );

  it('does not report a link as invalid when the API is unreachable', async () => {
    await renderApp({ path: 'email-link?token=valid' });
    api.setFault('offline');
    await pressButton('Sign in');
    expect(screen.getByText(/Can't reach Ramp Call/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });
});

describe('a visitor', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Browse without an account');
  });

  it('returns to the same tab after creating an account', async () => {
    await pressTestId('tab.Boats');
    await pressButton('Sign in');
    await pressButton('New here? Create an account');
    await submitCredentials('Create account');
    expect(screen.getByText('No boat yet')).toBeVisible();
  });

  it('has the pending launch saved after signing in by link', async () => {
    const account = seedAccount();
    await openUrl('rampcall://sign-in?saveLaunchId=fl-vilano-ramp');
    await pressButton('Email me a sign-in link');
    const { token } = await requestEmail();
    await openUrl(`rampcall://email-link?token=${token}`);
    await pressButton('Sign in');
    expect(account.favorites).toMatchObject([{ launchId: 'fl-vilano-ramp' }]);
  });

  it('has no sign-out on Account', async () => {
    await pressTestId('tab.Account');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(screen.queryByText('Sign out')).toBeNull();
  });
});
