import { requestJson, sendRequest } from './client';
import { type Account, accountSchema, type AccountUpdate } from '../../../core/schemas/account';
import { type Boat, type BoatInput, boatSchema } from '../../../core/schemas/boat';

/** `token` defaults to the current session's. */
export function fetchAccount(token?: string): Promise<Account> {
  return requestJson(accountSchema, { url: '/account', token });
}

export function updateAccount(update: AccountUpdate): Promise<Account> {
  return requestJson(accountSchema, { method: 'PATCH', url: '/account', data: update });
}

export async function deleteAccount(): Promise<void> {
  await sendRequest({ method: 'DELETE', url: '/account' });
}

export function createBoat(input: BoatInput): Promise<Boat> {
  return requestJson(boatSchema, { method: 'POST', url: '/boats', data: input });
}

export function updateBoat(boatId: string, input: BoatInput): Promise<Boat> {
  return requestJson(boatSchema, { method: 'PUT', url: `/boats/${boatId}`, data: input });
}

export function deleteBoat(boatId: string): Promise<Account> {
  return requestJson(accountSchema, { method: 'DELETE', url: `/boats/${boatId}` });
}

export function createFavorite(launchId: string): Promise<Account> {
  return requestJson(accountSchema, { method: 'PUT', url: getFavoriteUrl(launchId) });
}

export function deleteFavorite(launchId: string): Promise<Account> {
  return requestJson(accountSchema, { method: 'DELETE', url: getFavoriteUrl(launchId) });
}

function getFavoriteUrl(launchId: string): string {
  return `/favorites/${encodeURIComponent(launchId)}`;
}
