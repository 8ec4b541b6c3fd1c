import * as z from 'zod';
import { create } from 'zustand';

import { useAccountStore } from './accountStore';
import { type ClockReading, clockReadingSchema, getElapsedMs, updateClock } from './clockStore';
import { createPersistedStore } from './createPersistedStore';
import { registerUserStore } from './userData';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import { ApiError, toApiError } from '../services/api/ApiError';
import {
  completeConditionsSchema,
  type ConditionsScope,
  conditionsScopeSchema,
  fetchConditions,
} from '../services/api/conditionsApi';

const MAX_CACHED_LAUNCH_COUNT = 8;
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

const cacheEntrySchema = z.object({
  conditions: completeConditionsSchema,
  scope: conditionsScopeSchema,
  /** Taken before the request, so that a delayed response never appears newer than it is. */
  requestedAt: clockReadingSchema,
});
type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** `entries` is ordered newest first. */
export const useConditionsStore = createPersistedStore<{ entries: CacheEntry[] }>({
  name: 'conditions',
  version: 1,
  schema: z.object({ entries: z.array(cacheEntrySchema) }),
  initialState: { entries: [] },
});
registerUserStore(useConditionsStore);

/** Resolves to the request's error, or to null on success. Never rejects. */
export type RefreshResult = Promise<ApiError | null>;

interface RefreshRequest {
  launchId: string;
  scope: ConditionsScope;
  requestedAt: ClockReading;
}

interface Refresh extends RefreshRequest {
  pendingRequest: RefreshResult | null;
  /** The outcome of the last completed request. */
  error: ApiError | null;
}

/** The latest refresh of each launch and scope, by `getRefreshKey`. */
export const useRefreshStore = create<{ refreshes: ReadonlyMap<string, Refresh> }>(() => ({
  refreshes: new Map(),
}));
registerUserStore(useRefreshStore);

export function getRefreshKey(launchId: string, scope: ConditionsScope): string {
  return `${launchId}/${scope}`;
}

function getRefresh(launchId: string, scope: ConditionsScope): Refresh | undefined {
  return useRefreshStore.getState().refreshes.get(getRefreshKey(launchId, scope));
}

function setRefresh(refresh: Refresh): void {
  useRefreshStore.setState(({ refreshes }) => ({
    refreshes: new Map(refreshes).set(getRefreshKey(refresh.launchId, refresh.scope), refresh),
  }));
}

function isFavoriteStatus({ conditions, scope }: CacheEntry): boolean {
  const { favorites } = useAccountStore.getState();
  return scope === 'status' && favorites.some(({ launchId }) => launchId === conditions.launch.id);
}

/** An outlook holds everything that a status does, so the newer of the two serves as the status. */
export function findCacheEntry(
  entries: readonly CacheEntry[],
  launchId: string,
  scope: ConditionsScope,
): CacheEntry | undefined {
  return entries.find(
    (entry) =>
      entry.conditions.launch.id === launchId && (scope === 'status' || entry.scope === scope),
  );
}

/** An entry that lacks one of `newEntry`'s warnings could show a Go that is known to be wrong. */
function isSuperseded({ conditions, scope }: CacheEntry, newEntry: CacheEntry): boolean {
  if (conditions.launch.id !== newEntry.conditions.launch.id) return false;
  const knownIds = conditions.warnings.map(({ id }) => id);
  const hasNewWarning = newEntry.conditions.warnings.some(({ id }) => !knownIds.includes(id));
  return scope === newEntry.scope || hasNewWarning;
}

/** When the cache is full, evicts the oldest entry that is not a favorite's status, else the oldest. */
function addCacheEntry(newEntry: CacheEntry): void {
  const { entries } = useConditionsStore.getState();
  const otherEntries = entries.filter((entry) => !isSuperseded(entry, newEntry));
  const evictedEntry =
    otherEntries.length < MAX_CACHED_LAUNCH_COUNT
      ? undefined
      : (otherEntries.findLast((entry) => !isFavoriteStatus(entry)) ?? otherEntries.at(-1));
  useConditionsStore.setState({
    entries: [newEntry, ...otherEntries.filter((entry) => entry !== evictedEntry)],
  });
}

async function loadConditions(request: RefreshRequest): RefreshResult {
  const { launchId, scope, requestedAt } = request;
  const response = await fetchConditions(launchId, scope).catch(toApiError);
  const wasCleared = getRefresh(launchId, scope)?.requestedAt !== requestedAt;
  // The user signed out during the request.
  if (wasCleared) return null;

  const hasFailed = response instanceof ApiError;
  if (!hasFailed) addCacheEntry({ conditions: response, scope, requestedAt });
  const error = hasFailed ? response : null;
  setRefresh({ ...request, pendingRequest: null, error });
  return error;
}

/** Concurrent calls for one launch and scope share a request. */
export function refreshConditions(
  launchId: string,
  scope: ConditionsScope = 'status',
): RefreshResult {
  const previous = getRefresh(launchId, scope);
  if (previous?.pendingRequest) return previous.pendingRequest;

  const request = { launchId, scope, requestedAt: updateClock() };
  const pendingRequest = loadConditions(request);
  setRefresh({ ...request, pendingRequest, error: previous?.error ?? null });
  return pendingRequest;
}

/** True when a completed `refresh` is old enough to repeat. */
export function isRefreshDue(refresh: Refresh | undefined, clock: ClockReading): boolean {
  if (!refresh || refresh.pendingRequest) return false;
  const elapsedMs = getElapsedMs(refresh.requestedAt, clock) ?? Infinity;
  return elapsedMs >= (refresh.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS);
}
