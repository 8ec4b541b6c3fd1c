import { randomInt, randomUUID } from 'node:crypto';

import { encodeResponse, type FakeRoutes, NO_CONTENT, requireSession } from './router';
import {
  createSession,
  type FakeAccount,
  type FakeEmail,
  type FakeState,
  revokeCredentials,
} from './state';
import {
  type Credentials,
  type EmailProof,
  emailProofSchema,
  emailRequestSchema,
  INVALID_LINK_MESSAGE,
  passwordResetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '../../core/schemas/auth';
import { MINUTE_MS } from '../../core/time/durations';
import { HttpError } from '../../server/http/httpError';

export function createAccount(state: FakeState, { email, password }: Credentials) {
  if (state.accountsByEmail.has(email)) {
    const message = 'That email already has an account. Sign in instead.';
    throw new HttpError(409, 'email_taken', message, { field: 'email' });
  }
  const user = {
    id: randomUUID(),
    email,
    createdAt: state.now(),
    activeBoatId: null,
    activeLaunchId: null,
    isPro: false,
  };
  const account: FakeAccount = { user, password, boats: [], favorites: [] };
  state.accountsByEmail.set(email, account);
  return account;
}

function respondWithSession(state: FakeState, account: FakeAccount) {
  return encodeResponse(sessionSchema, createSession(state, account));
}

function sendEmail(state: FakeState, body: unknown, purpose: FakeEmail['purpose']) {
  const { email } = emailRequestSchema.parse(body);
  if (state.accountsByEmail.has(email)) {
    const secrets = { token: randomUUID(), code: String(randomInt(10_000_000, 100_000_000)) };
    state.emails.push({ to: email, purpose, ...secrets, expiresAt: state.now() + 15 * MINUTE_MS });
  }
  const message = 'If that address has an account, an email is on its way.';
  return { status: 200, body: { message } };
}

function requireEmail(emails: FakeEmail[], proof: EmailProof) {
  if ('token' in proof) {
    const email = emails.find(({ token }) => token === proof.token);
    if (!email) throw new HttpError(400, 'invalid_link', INVALID_LINK_MESSAGE);
    return email;
  }
  const newestEmail = emails.findLast(({ to }) => to === proof.email);
  if (newestEmail?.code !== proof.code) {
    const message = 'That code is wrong or has expired. Use the one in the newest email.';
    throw new HttpError(400, 'invalid_code', message, { field: 'code' });
  }
  return newestEmail;
}

function redeemProof(state: FakeState, proof: EmailProof, purpose: FakeEmail['purpose']) {
  const validEmails = state.emails.filter(
    (email) => email.purpose === purpose && email.expiresAt > state.now(),
  );
  const usedEmail = requireEmail(validEmails, proof);
  state.emails = state.emails.filter((email) => email !== usedEmail);
  return state.accountsByEmail.get(usedEmail.to)!;
}

export const authRoutes: FakeRoutes = {
  'POST /auth/sign-up': (state, { body }) =>
    respondWithSession(state, createAccount(state, signUpSchema.parse(body))),

  'POST /auth/sign-in': (state, { body }) => {
    const { email, password } = signInSchema.parse(body);
    const account = state.accountsByEmail.get(email);
    if (account?.password !== password) {
      throw new HttpError(401, 'invalid_credentials', "That email and password don't match.");
    }
    return respondWithSession(state, account);
  },

  'POST /auth/email-link': (state, { body }) => sendEmail(state, body, 'sign_in'),

  'POST /auth/email-link/confirm': (state, { body }) =>
    respondWithSession(state, redeemProof(state, emailProofSchema.parse(body), 'sign_in')),

  'POST /auth/password-reset': (state, { body }) => sendEmail(state, body, 'password_reset'),

  'POST /auth/password-reset/confirm': (state, { body }) => {
    const { proof, password } = passwordResetSchema.parse(body);
    const account = redeemProof(state, proof, 'password_reset');
    account.password = password;
    revokeCredentials(state, account);
    return respondWithSession(state, account);
  },

  'POST /auth/sign-out': (state, request) => {
    requireSession(state, request);
    state.sessionsByToken.delete(request.token!);
    return NO_CONTENT;
  },
};
