import * as z from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { registerUserStore } from './userData';

const MAX_KNOWN_ALERT_COUNT = 50;

const tripAlertSchema = z.object({ id: z.string(), title: z.string(), body: z.string() });
export type TripAlert = z.infer<typeof tripAlertSchema>;

const tripAlertStateSchema = z.object({
  /** The alerts that the user has not dismissed, newest first. */
  unreadAlerts: z.array(tripAlertSchema),
  knownAlertIds: z.array(z.string()),
});

export const useTripAlertStore = createPersistedStore<z.infer<typeof tripAlertStateSchema>>({
  name: 'tripAlerts',
  version: 1,
  schema: tripAlertStateSchema,
  initialState: { unreadAlerts: [], knownAlertIds: [] },
});
registerUserStore(useTripAlertStore);

/** Ignores a known `id`: one alert arrives by push, possibly twice, and again with each poll. */
export function addTripAlert({ id, title, body }: TripAlert): void {
  const { unreadAlerts, knownAlertIds } = useTripAlertStore.getState();
  if (knownAlertIds.includes(id)) return;
  useTripAlertStore.setState({
    unreadAlerts: [{ id, title, body }, ...unreadAlerts],
    knownAlertIds: [id, ...knownAlertIds].slice(0, MAX_KNOWN_ALERT_COUNT),
  });
}

export function dismissTripAlerts(): void {
  useTripAlertStore.setState({ unreadAlerts: [] });
}
