import type * as z from 'zod';

import { requestJson, sendRequest } from './client';
import {
  latestTripSchema,
  type Trip,
  type TripInput,
  tripSchema,
} from '../../../core/schemas/trip';

export function createTrip(input: TripInput): Promise<Trip> {
  return requestJson(tripSchema, { method: 'POST', url: '/trips', data: input });
}

export function fetchLatestTrip(): Promise<z.infer<typeof latestTripSchema>> {
  return requestJson(latestTripSchema, { url: '/trips/latest' });
}

export async function stopTrip(tripId: string): Promise<void> {
  await requestJson(tripSchema, { method: 'POST', url: `/trips/${tripId}/stop` });
}

export async function registerPushToken(pushToken: string): Promise<void> {
  await sendRequest({ method: 'PUT', url: '/account/push-token', data: { pushToken } });
}
