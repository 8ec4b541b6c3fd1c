import { randomUUID } from 'node:crypto';

import { requireBoat } from './accountRoutes';
import { getConditions } from './launchRoutes';
import {
  encodeResponse,
  type FakeRequest,
  type FakeRoutes,
  requireSession,
  requireSubscriber,
} from './router';
import type { FakeState } from './state';
import { latestTripSchema, type Trip, tripInputSchema, tripSchema } from '../../core/schemas/trip';
import { MINUTE_MS } from '../../core/time/durations';
import { checkTrip } from '../../core/trips/checkTrip';
import { getWorstVerdict } from '../../core/verdict/ranking';
import { HttpError } from '../../server/http/httpError';

function listTrips(state: FakeState, request: FakeRequest) {
  const { user } = requireSession(state, request).account;
  return state.trips.filter(({ userId }) => userId === user.id);
}

/** No monitoring job runs: a test changes `state.trips` as the job would. */
export const tripRoutes: FakeRoutes = {
  'POST /trips': (state, request) => {
    const account = requireSubscriber(state, request);
    const { launchId, boatId, durationMinutes } = tripInputSchema.parse(request.body);
    const boat = requireBoat(account, boatId);
    if (listTrips(state, request)[0]?.state === 'active') {
      throw new HttpError(
        409,
        'trip_active',
        'You already have a trip running. Stop it to start another.',
      );
    }

    const now = state.now();
    const { waterways } = checkTrip(
      { conditions: getConditions(state, launchId), boat, now },
      null,
    );
    const trip: Trip = {
      id: randomUUID(),
      userId: account.user.id,
      launchId,
      boatId,
      startAt: now,
      endBy: now + durationMinutes * MINUTE_MS,
      state: 'active',
      lastVerdict: getWorstVerdict(waterways.map(({ verdict }) => verdict)),
      lastCheckAt: now,
      waterways,
      lastAlert: null,
    };
    state.trips.unshift(trip);
    return encodeResponse(tripSchema, trip, 201);
  },

  'GET /trips/latest': (state, request) =>
    encodeResponse(latestTripSchema, {
      trip: listTrips(state, request)[0] ?? null,
      serverTime: state.now(),
    }),

  'POST /trips/:id/stop': (state, request) => {
    const trip = listTrips(state, request).find(({ id }) => id === request.id);
    if (!trip) throw new HttpError(404, 'trip_not_found', "We couldn't find that trip.");
    if (trip.state === 'active') trip.state = 'ended';
    return encodeResponse(tripSchema, trip);
  },
};
