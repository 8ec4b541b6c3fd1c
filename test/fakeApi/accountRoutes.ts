import { randomUUID } from 'node:crypto';

import { encodeResponse, type FakeRoutes, NO_CONTENT, requireSession } from './router';
import { type FakeAccount, type FakeState, revokeCredentials } from './state';
import { findLaunchPoint } from '../../core/catalog/catalogIndex';
import {
  accountSchema,
  accountUpdateSchema,
  boatListSchema,
  MAX_FAVORITE_COUNT,
  pushTokenRequestSchema,
} from '../../core/schemas/account';
import { boatInputSchema, boatSchema, MAX_BOAT_COUNT } from '../../core/schemas/boat';
import { getNextActiveId } from '../../server/accounts/getNextActiveId';
import { HttpError } from '../../server/http/httpError';

const listFavoriteIds = (account: FakeAccount) => account.favorites.map((item) => item.launchId);

export function requireBoat(account: FakeAccount, boatId: string) {
  const boat = account.boats.find(({ id }) => id === boatId);
  if (!boat) throw new HttpError(404, 'boat_not_found', 'That boat is no longer on your account.');
  return boat;
}

export function requireLaunch(state: FakeState, launchId: string) {
  const launch = findLaunchPoint(state.catalog, launchId);
  if (!launch) throw new HttpError(404, 'launch_not_found', "We couldn't find that launch.");
  return launch;
}

export function addBoat(state: FakeState, account: FakeAccount, input: unknown, id?: string) {
  const fields = boatInputSchema.parse(input);
  if (account.boats.length >= MAX_BOAT_COUNT) {
    throw new HttpError(
      409,
      'boat_limit',
      'You can keep up to 10 boats. Delete one to add another.',
    );
  }
  const boat = {
    ...fields,
    id: id ?? randomUUID(),
    userId: account.user.id,
    createdAt: state.now(),
  };
  account.boats.push(boat);
  account.user.activeBoatId ??= boat.id;
  return boat;
}

export function saveFavorite(state: FakeState, account: FakeAccount, launchId: string) {
  if (!listFavoriteIds(account).includes(launchId)) {
    const launch = requireLaunch(state, launchId);
    if (account.favorites.length >= MAX_FAVORITE_COUNT) {
      throw new HttpError(
        409,
        'favorite_limit',
        'You can save up to 25 launches. Remove one first.',
      );
    }
    account.favorites.push({ launchId, launchName: launch.name, addedAt: state.now(), launch });
  }
  account.user.activeLaunchId = launchId;
}

export const accountRoutes: FakeRoutes = {
  'GET /account': (state, request) =>
    encodeResponse(accountSchema, requireSession(state, request).account),

  'PATCH /account': (state, request) => {
    const { account } = requireSession(state, request);
    const update = accountUpdateSchema.parse(request.body);
    if (update.activeBoatId) requireBoat(account, update.activeBoatId);
    if (update.activeLaunchId && !listFavoriteIds(account).includes(update.activeLaunchId)) {
      throw new HttpError(
        404,
        'favorite_not_found',
        'That launch is no longer on your saved list.',
      );
    }
    Object.assign(account.user, update);
    return encodeResponse(accountSchema, account);
  },

  'DELETE /account': (state, request) => {
    const { account } = requireSession(state, request);
    revokeCredentials(state, account);
    state.accountsByEmail.delete(account.user.email);
    return NO_CONTENT;
  },

  'PUT /account/push-token': (state, request) => {
    const session = requireSession(state, request);
    session.pushToken = pushTokenRequestSchema.parse(request.body).pushToken;
    return NO_CONTENT;
  },

  'GET /boats': (state, request) =>
    encodeResponse(boatListSchema, requireSession(state, request).account),

  'POST /boats': (state, request) => {
    const { account } = requireSession(state, request);
    return encodeResponse(boatSchema, addBoat(state, account, request.body), 201);
  },

  'PUT /boats/:id': (state, request) => {
    const { account } = requireSession(state, request);
    const fields = boatInputSchema.parse(request.body);
    return encodeResponse(boatSchema, Object.assign(requireBoat(account, request.id), fields));
  },

  'DELETE /boats/:id': (state, request) => {
    const { account } = requireSession(state, request);
    const { id } = requireBoat(account, request.id);
    const boatIds = account.boats.map((boat) => boat.id);
    if (account.user.activeBoatId === id) account.user.activeBoatId = getNextActiveId(boatIds, id);
    account.boats = account.boats.filter((boat) => boat.id !== id);
    return encodeResponse(accountSchema, account);
  },

  'PUT /favorites/:id': (state, request) => {
    const { account } = requireSession(state, request);
    saveFavorite(state, account, request.id);
    return encodeResponse(accountSchema, account);
  },

  'DELETE /favorites/:id': (state, request) => {
    const { account } = requireSession(state, request);
    if (account.user.activeLaunchId === request.id) {
      account.user.activeLaunchId = getNextActiveId(listFavoriteIds(account), request.id);
    }
    account.favorites = account.favorites.filter(({ launchId }) => launchId !== request.id);
    return encodeResponse(accountSchema, account);
  },
};
