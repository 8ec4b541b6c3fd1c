import { requestJson, sendRequest } from './client';
import {
  type Credentials,
  type EmailProof,
  type Session,
  sessionSchema,
} from '../../../core/schemas/auth';

/** Sends no token, so that rejected credentials cannot end a session that is already open. */
function requestSession(url: string, data: object): Promise<Session> {
  return requestJson(sessionSchema, { method: 'POST', url, data, token: null });
}

export function signUp(credentials: Credentials): Promise<Session> {
  return requestSession('/auth/sign-up', credentials);
}

export function signIn(credentials: Credentials): Promise<Session> {
  return requestSession('/auth/sign-in', credentials);
}

export async function requestEmailLink(email: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/email-link', data: { email } });
}

export function confirmEmailLink(proof: EmailProof): Promise<Session> {
  return requestSession('/auth/email-link/confirm', proof);
}

export async function requestPasswordReset(email: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/password-reset', data: { email } });
}

export function confirmPasswordReset(proof: EmailProof, password: string): Promise<Session> {
  return requestSession('/auth/password-reset/confirm', { proof, password });
}

/** Also resolves for a session that has already ended. */
export async function revokeSession(token: string): Promise<void> {
  await sendRequest({
    method: 'POST',
    url: '/auth/sign-out',
    token,
    validateStatus: (status) => status === 204 || status === 401,
  });
}
