import { randomUUID } from 'node:crypto';

import bundledCatalog from '../../assets/catalog/catalog.json';
import { createCatalogIndex } from '../../core/catalog/catalogIndex';
import type { Account } from '../../core/schemas/account';
import type { Catalog } from '../../core/schemas/catalog';
import type { SavedRoute } from '../../core/schemas/route';
import type { Trip } from '../../core/schemas/trip';
import type { ConditionsOptions } from '../support/conditionsFixtures';

export interface FakeAccount extends Account {
  password: string;
}

export interface FakeEmail {
  to: string;
  purpose: 'sign_in' | 'password_reset';
  token: string;
  code: string;
  expiresAt: number;
}

export function createFakeState({ catalog = bundledCatalog as Catalog, now = () => Date.now() }) {
  return {
    now,
    catalog: createCatalogIndex(catalog),
    accountsByEmail: new Map<string, FakeAccount>(),
    sessionsByToken: new Map<string, { account: FakeAccount; pushToken?: string }>(),
    /** Emails whose link and code are unused, oldest first. */
    emails: [] as FakeEmail[],
    /** Applies to every launch. */
    conditions: {} as ConditionsOptions,
    purchasesByReceipt: new Map<string, { userId?: string }>(),
    /** Newest first. */
    trips: [] as Trip[],
    /** Newest first. */
    routes: [] as SavedRoute[],
  };
}
export type FakeState = ReturnType<typeof createFakeState>;

export function createSession(state: FakeState, account: FakeAccount) {
  const token = randomUUID();
  state.sessionsByToken.set(token, { account });
  return { token, user: account.user };
}

/** Revokes the account's sessions, links and codes. */
export function revokeCredentials(state: FakeState, account: FakeAccount) {
  state.emails = state.emails.filter((email) => email.to !== account.user.email);
  for (const [token, session] of state.sessionsByToken) {
    if (session.account === account) state.sessionsByToken.delete(token);
  }
}
