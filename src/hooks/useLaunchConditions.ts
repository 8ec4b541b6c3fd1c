import { useMemo } from 'react';

import { use24HourClock } from './use24HourClock';
import { type ConditionsRefresh, useConditionsRefresh } from './useConditionsRefresh';
import { buildTodayReport } from '../../core/report/buildTodayReport';
import type { ReportRequest, TodayReport } from '../../core/report/types';
import type { Conditions } from '../../core/schemas/conditions';
import type { Instant } from '../../core/schemas/primitives';
import { isStale } from '../../core/verdict/age';
import type { ConditionsScope } from '../services/api/conditionsApi';
import { selectActiveBoat, useAccountStore } from '../store/accountStore';
import { getElapsedMs, useClockStore } from '../store/clockStore';
import { findCacheEntry, useConditionsStore } from '../store/conditionsStore';

/** A launch's cached conditions at the current time, independent of any boat. */
export interface ConditionsSnapshot {
  conditions: Conditions;
  /** The server's `checkedAt` plus the time elapsed since. A wrong device clock cannot shift it. */
  now: Instant;
  hasRefreshFailed: boolean;
  /** True when the refresh failed or the check is over an hour old. */
  isStale: boolean;
  uses24HourClock: boolean;
}

export interface BoatReport {
  request: ConditionsSnapshot & ReportRequest;
  report: TodayReport;
}

export interface LaunchConditions extends ConditionsRefresh {
  /** Null without a cache, and when a clock rollback has made the cache's age unknown. */
  snapshot: ConditionsSnapshot | null;
  /** The verdicts for the active boat. Null without a snapshot or a boat. */
  boatReport: BoatReport | null;
}

export function useLaunchConditions(
  launchId: string,
  scope: ConditionsScope = 'status',
): LaunchConditions {
  const conditionsRefresh = useConditionsRefresh(launchId, scope);
  const snapshot = useSnapshot(launchId, scope, conditionsRefresh.error !== null);
  return { ...conditionsRefresh, snapshot, boatReport: useBoatReport(snapshot) };
}

function useSnapshot(
  launchId: string,
  scope: ConditionsScope,
  hasRefreshFailed: boolean,
): ConditionsSnapshot | null {
  const uses24HourClock = use24HourClock();
  const entry = useConditionsStore(({ entries }) => findCacheEntry(entries, launchId, scope));
  const elapsedMs = useClockStore((clock) =>
    entry ? getElapsedMs(entry.requestedAt, clock) : null,
  );

  return useMemo(() => {
    if (!entry || elapsedMs === null) return null;
    const { conditions } = entry;
    const now = conditions.checkedAt + elapsedMs;
    return {
      conditions,
      now,
      hasRefreshFailed,
      isStale: hasRefreshFailed || isStale(conditions.checkedAt, now),
      uses24HourClock,
    };
  }, [entry, elapsedMs, hasRefreshFailed, uses24HourClock]);
}

function useBoatReport(snapshot: ConditionsSnapshot | null): BoatReport | null {
  const boat = useAccountStore(selectActiveBoat);
  const boats = useAccountStore((state) => state.boats);

  return useMemo(() => {
    if (!snapshot || !boat) return null;
    const request = { ...snapshot, boat, otherBoats: boats.filter(({ id }) => id !== boat.id) };
    return { request, report: buildTodayReport(request) };
  }, [snapshot, boat, boats]);
}
