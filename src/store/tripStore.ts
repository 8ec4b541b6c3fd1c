import * as z from 'zod';

import { refreshAccount } from './accountStore';
import { clockReadingSchema, updateClock } from './clockStore';
import { refreshConditions } from './conditionsStore';
import { createPersistedStore } from './createPersistedStore';
import { enablePush } from './pushStore';
import { addTripAlert, type TripAlert } from './tripAlertStore';
import { registerUserStore } from './userData';
import { instantSchema } from '../../core/schemas/primitives';
import { type TripInput, tripSchema } from '../../core/schemas/trip';
import type { PushMessage } from '../../core/trips/pushMessage';
import * as tripApi from '../services/api/tripApi';

const tripSnapshotSchema = z.object({
  trip: tripSchema,
  /** The server's clock when it sent `trip`. */
  serverTime: instantSchema,
  requestedAt: clockReadingSchema,
});
export type TripSnapshot = z.infer<typeof tripSnapshotSchema>;

interface TripState {
  /** The active trip, or a stopped one whose notice the user has not dismissed. */
  snapshot: TripSnapshot | null;
  hasRefreshFailed: boolean;
}

export const useTripStore = createPersistedStore<TripState>({
  name: 'trip',
  version: 1,
  schema: z.object({ snapshot: tripSnapshotSchema.nullable() }),
  initialState: { snapshot: null, hasRefreshFailed: false },
});
registerUserStore(useTripStore);

/** Lets `refreshTrip` discard a response that predates a write or a later request. */
let revision = 0;

function setSnapshot(snapshot: TripSnapshot | null): void {
  revision += 1;
  useTripStore.setState({ snapshot, hasRefreshFailed: false });
}

function showAlert(alert: TripAlert, launchId: string): void {
  addTripAlert(alert);
  // The launch's cards must not present a Go that the alert contradicts as current.
  void refreshConditions(launchId);
}

function applySnapshot(snapshot: TripSnapshot): void {
  const { launchId, lastAlert, state } = snapshot.trip;
  const previousAlertId = useTripStore.getState().snapshot?.trip.lastAlert?.id;
  setSnapshot(snapshot);
  if (lastAlert && lastAlert.id !== previousAlertId) showAlert(lastAlert, launchId);
  // A lapse or a deleted boat may have stopped the trip.
  if (state !== 'active') void refreshAccount();
}

function isStoredTrip(tripId: string): boolean {
  return useTripStore.getState().snapshot?.trip.id === tripId;
}

export function selectHasActiveTrip({ snapshot }: TripState): boolean {
  return snapshot?.trip.state === 'active';
}

/** Never rejects. A stopped trip that this device was not showing is ignored. */
export async function refreshTrip(): Promise<void> {
  revision += 1;
  const initialRevision = revision;
  const requestedAt = updateClock();
  const response = await tripApi.fetchLatestTrip().catch(() => null);
  if (revision !== initialRevision) return;
  if (!response) {
    useTripStore.setState({ hasRefreshFailed: true });
    return;
  }

  const { trip, serverTime } = response;
  if (!trip || (trip.state !== 'active' && !isStoredTrip(trip.id))) {
    setSnapshot(null);
    return;
  }
  applySnapshot({ trip, serverTime, requestedAt });
}

export async function startTrip(input: TripInput): Promise<void> {
  const requestedAt = updateClock();
  const trip = await tripApi.createTrip(input).catch((error: unknown) => {
    // A trip may be running anyway: the response was lost, or another device started one.
    void refreshTrip();
    throw error;
  });
  setSnapshot({ trip, serverTime: trip.startAt, requestedAt });
  void enablePush();
}

export async function stopTrip(tripId: string): Promise<void> {
  await tripApi.stopTrip(tripId);
  if (isStoredTrip(tripId)) setSnapshot(null);
}

export function dismissStoppedTrip(): void {
  setSnapshot(null);
}

/** Shows the alert at once, because a push can arrive while the API is unreachable. */
export function receiveTripPush({ title, body, data }: PushMessage): void {
  const trip = useTripStore.getState().snapshot?.trip;
  if (data.alertId && trip && trip.id === data.tripId) {
    showAlert({ id: data.alertId, title, body }, trip.launchId);
  }
  void refreshTrip();
}
