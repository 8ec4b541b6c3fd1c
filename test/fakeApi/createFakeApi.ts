import { randomUUID } from 'node:crypto';
import { parse as parseQueryString } from 'node:querystring';

import {
  Axios,
  type AxiosAdapter,
  AxiosError,
  AxiosHeaders,
  type InternalAxiosRequestConfig,
} from 'axios';

import { accountRoutes, addBoat, saveFavorite } from './accountRoutes';
import { authRoutes, createAccount } from './authRoutes';
import { launchRoutes } from './launchRoutes';
import { type FakeRequest, type FakeResponse, routeRequest } from './router';
import { createFakeState, createSession } from './state';
import { subscriberRoutes } from './subscriberRoutes';
import { tripRoutes } from './tripRoutes';
import type { BoatInput } from '../../core/schemas/boat';

const ROUTES = {
  ...authRoutes,
  ...accountRoutes,
  ...launchRoutes,
  ...subscriberRoutes,
  ...tripRoutes,
};

const SERVER_ERROR = {
  status: 500,
  body: { code: 'server_error', message: 'Something went wrong on our end. Try again shortly.' },
};

type Fault = 'offline' | 'timeout' | 'server_error';

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const [path, queryString] = new Axios({})
    .getUri({ url: config.url, params: config.params })
    .split('?');
  const headers = Object.fromEntries(
    Object.entries(config.headers.toJSON()).map(([name, value]) => [
      name.toLowerCase(),
      `${value}`,
    ]),
  );
  return {
    method: config.method!.toUpperCase(),
    path,
    query: { ...parseQueryString(queryString) } as FakeRequest['query'],
    headers,
    token: headers.authorization?.replace('Bearer ', ''),
    body: config.data && JSON.parse(config.data),
  };
}

function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, headers, body }: FakeResponse,
) {
  const data = JSON.stringify(body) ?? '';
  const response = { config, status, statusText: '', headers: new AxiosHeaders(headers), data };
  if (!config.validateStatus || config.validateStatus(status)) return response;

  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

/** The API in memory, as an axios adapter. test/contract keeps it equal to the real server. */
export function createFakeApi(options: Parameters<typeof createFakeState>[0] = {}) {
  const state = createFakeState(options);
  const requests: FakeRequest[] = [];
  let fault: Fault | null = null;
  let responsesResumed = Promise.resolve();

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    if (fault === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);

    const response = fault === 'server_error' ? SERVER_ERROR : routeRequest(ROUTES, state, request);
    await responsesResumed;
    return settleResponse(config, response);
  };

  return {
    adapter,
    state,
    /** Every attempted request, oldest first. */
    requests,

    /** Makes every request fail at once. Null restores normal responses. */
    setFault(nextFault: Fault | null) {
      fault = nextFault;
    },

    /** Delays every response until the returned function is called. */
    pauseResponses() {
      let resumeResponses!: () => void;
      responsesResumed = new Promise((resolve) => (resumeResponses = resolve));
      return resumeResponses;
    },

    /** Makes every existing token answer 401. */
    revokeSessions: () => state.sessionsByToken.clear(),

    /** Returns a receipt that the API accepts. */
    createPurchase() {
      const receipt = randomUUID();
      state.purchasesByReceipt.set(receipt, {});
      return receipt;
    },

    /** Creates an account and a session. The first boat and the first favorite are active. */
    seedAccount({
      email = 'skipper@example.com',
      password = 'correct horse battery',
      boats = [] as (BoatInput & { id?: string })[],
      favoriteIds = [] as string[],
      isPro = false,
    } = {}) {
      const account = createAccount(state, { email, password });
      for (const boat of boats) addBoat(state, account, boat, boat.id);
      for (const launchId of favoriteIds) saveFavorite(state, account, launchId);
      Object.assign(account.user, { isPro, activeLaunchId: favoriteIds[0] ?? null });
      return { account, token: createSession(state, account).token };
    },
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
