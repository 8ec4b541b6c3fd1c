import * as z from 'zod';

import { clearSubscription, setAccount, useAccountStore } from './accountStore';
import { resolveConfirmation } from './confirmationStore';
import { createPersistedStore } from './createPersistedStore';
import { usePushStore } from './pushStore';
import { clearUserData, registerUserStore } from './userData';
import type { Session } from '../../core/schemas/auth';
import * as accountApi from '../services/api/accountApi';
import { revokeSession } from '../services/api/authApi';
import { setApiSession } from '../services/api/client';

export const ONBOARDING_STEPS = ['launch', 'boat'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

const persistedSessionSchema = z.object({
  token: z.string().nullable(),
  /** The user chose to browse without an account. */
  isVisitor: z.boolean(),
  /** The step at which onboarding started. Null outside onboarding. */
  onboardingStep: z.enum(ONBOARDING_STEPS).nullable(),
  hasAcknowledgedNotice: z.boolean(),
});

type SessionState = z.infer<typeof persistedSessionSchema> & {
  /** The server ended the last session with a 401. */
  hasSessionExpired: boolean;
};

type AppFlow = 'welcome' | 'onboarding' | 'main';

export const useSessionStore = createPersistedStore<SessionState>({
  name: 'session',
  version: 1,
  schema: persistedSessionSchema,
  initialState: {
    token: null,
    isVisitor: false,
    onboardingStep: null,
    hasAcknowledgedNotice: false,
    hasSessionExpired: false,
  },
  isEssential: true,
});
registerUserStore(useSessionStore);

useSessionStore.subscribe(({ token }, previousState) => {
  if (token === previousState.token) return;
  const handlers = { onUnauthorized: expireSession, onSubscriptionRequired: clearSubscription };
  setApiSession(token === null ? null : { token, ...handlers });
});

export function selectIsSignedIn({ token }: SessionState): boolean {
  return token !== null;
}

export function selectAppFlow({ token, isVisitor, onboardingStep }: SessionState): AppFlow {
  if (token === null && !isVisitor) return 'welcome';
  return onboardingStep === null ? 'main' : 'onboarding';
}

/** Loads the account before it signs in, so that no screen sees a session without its boats. */
export async function startSession({ token }: Session): Promise<void> {
  const account = await accountApi.fetchAccount(token);
  // An emailed link can be opened while another session is active.
  if (selectIsSignedIn(useSessionStore.getState())) {
    await revokeCurrentSession();
    clearUserData();
  }

  setAccount(account);
  useSessionStore.setState(({ isVisitor }) => ({
    token,
    isVisitor: false,
    // A visitor continues on the screen that asked for the sign-in.
    onboardingStep: isVisitor || account.boats.length > 0 ? null : 'launch',
    hasSessionExpired: false,
  }));
}

export function startVisitorSession(): void {
  useSessionStore.setState({ isVisitor: true, hasSessionExpired: false });
}

export function startOnboarding(onboardingStep: OnboardingStep): void {
  useSessionStore.setState({ onboardingStep });
}

export function finishOnboarding(): void {
  useSessionStore.setState({ onboardingStep: null });
}

export function acknowledgeNotice(): void {
  useSessionStore.setState({ hasAcknowledgedNotice: true });
}

/**
 * Waits for the server only if the session may have a push token, whose alerts would otherwise
 * reach the device's next user. Any other session is harmless once its token is erased.
 */
async function revokeCurrentSession(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) return;

  const revocation = revokeSession(token);
  if (usePushStore.getState().hasSentToken) await revocation;
  else revocation.catch(() => undefined);
}

/** Rejects, and keeps the session, when its push token cannot be revoked. */
export async function signOut(): Promise<void> {
  await revokeCurrentSession();
  clearUserData();
}

export async function deleteAccount(): Promise<void> {
  await accountApi.deleteAccount();
  clearUserData();
}

/** Clears an account that was restored without a token, as after an interrupted storage write. */
export function clearOrphanedUserData(): void {
  const isSignedIn = selectIsSignedIn(useSessionStore.getState());
  if (!isSignedIn && useAccountStore.getState().user) clearUserData();
}

function expireSession(): void {
  resolveConfirmation(false);
  clearUserData();
  useSessionStore.setState({ hasSessionExpired: true });
}
