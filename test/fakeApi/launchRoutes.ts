import { createHash } from 'node:crypto';

import { requireBoat, requireLaunch } from './accountRoutes';
import {
  encodeResponse,
  type FakeRequest,
  type FakeRoutes,
  requireSession,
  requireSubscriber,
} from './router';
import type { FakeState } from './state';
import { buildOutlook } from '../../core/report/buildOutlook';
import { buildStatusResults } from '../../core/report/buildStatusResults';
import { launchPointSchema } from '../../core/schemas/launch';
import { outlookResponseSchema, statusResponseSchema } from '../../core/schemas/status';
import { buildConditions } from '../support/conditionsFixtures';

const OUTLOOK_HOUR_COUNT = 8 * 24;

function findRequestedBoat(state: FakeState, request: FakeRequest) {
  if (!request.token && !request.query.boatId) return undefined;
  const { account } = requireSession(state, request);
  const boatId = request.query.boatId ?? account.user.activeBoatId;
  return boatId ? requireBoat(account, boatId) : undefined;
}

export function getConditions(state: FakeState, launchId: string, forecastHourCount?: number) {
  const launch = requireLaunch(state, launchId);
  return buildConditions({
    launch,
    checkedAt: state.now(),
    forecastHourCount,
    ...state.conditions,
  });
}

export const launchRoutes: FakeRoutes = {
  'GET /catalog': ({ catalog: { catalog } }, request) => {
    const etag = `"${createHash('sha1').update(JSON.stringify(catalog)).digest('hex')}"`;
    return request.headers['if-none-match'] === etag
      ? { status: 304, headers: { etag } }
      : { status: 200, headers: { etag }, body: catalog };
  },

  'GET /launches/:id': (state, { id }) =>
    encodeResponse(launchPointSchema, requireLaunch(state, id)),

  'GET /launches/:id/status': (state, request) => {
    const boat = findRequestedBoat(state, request);
    const conditions = getConditions(state, request.id);
    const results = boat ? buildStatusResults({ conditions, boat, now: state.now() }) : [];
    return encodeResponse(statusResponseSchema, { results, conditions });
  },

  'GET /launches/:id/outlook': (state, request) => {
    requireSubscriber(state, request);
    const boat = findRequestedBoat(state, request);
    const conditions = getConditions(state, request.id, OUTLOOK_HOUR_COUNT);
    const days = boat ? buildOutlook({ conditions, boat, now: state.now() }) : [];
    return encodeResponse(outlookResponseSchema, { days, conditions });
  },
};
