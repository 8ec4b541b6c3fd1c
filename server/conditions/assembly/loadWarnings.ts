import { type LandArea, loadLandArea } from './loadLandArea';
import { canCover, isUndecidable, matchAlerts } from './matchAlerts';
import type { Warning, WarningCoverage } from '../../../core/schemas/conditions';
import type { LaunchPoint, Waterway } from '../../../core/schemas/launch';
import type { Instant } from '../../../core/schemas/primitives';
import { MINUTE_MS } from '../../../core/time/durations';
import { MAX_WARNINGS_AGE_MS } from '../../../core/verdict/safetyFloor';
import type { CacheEntry } from '../cache/feedCache';
import type { FeedReader } from '../cache/feedReader';
import type { ActiveAlerts } from '../feeds/nwsAlertFeatures';
import { alertsFeed } from '../feeds/nwsAlerts';
import { zonesFeed } from '../feeds/nwsZones';

interface LaunchAlerts {
  alertsEntry: CacheEntry<ActiveAlerts> | undefined;
  land: LandArea;
}

interface LaunchWarnings {
  warnings: Warning[];
  getCoverage: (waterway: Waterway) => WarningCoverage;
}

const ALERT_STATUS = 'actual';
const ZONE_TYPE = 'coastal';
/** A warning is often extended or replaced in its last minutes, so its end is checked again. */
const MAX_AGE_AFTER_EXPIRY_MS = MINUTE_MS;

async function loadAlerts(
  reader: FeedReader,
  launch: LaunchPoint,
  now: Instant,
): Promise<LaunchAlerts> {
  const [alertsEntry, land] = await Promise.all([
    reader.read(alertsFeed, ALERT_STATUS),
    loadLandArea(reader, launch),
  ]);
  const endedSinceFetch =
    alertsEntry?.value.alerts.filter(
      ({ expires }) => expires > alertsEntry.fetchedAt && expires <= now,
    ) ?? [];
  if (matchAlerts(endedSinceFetch, launch.waterways, land).length === 0)
    return { alertsEntry, land };

  return {
    alertsEntry: await reader.read(alertsFeed, ALERT_STATUS, MAX_AGE_AFTER_EXPIRY_MS),
    land,
  };
}

export async function loadWarnings(
  reader: FeedReader,
  launch: LaunchPoint,
  now: Instant,
): Promise<LaunchWarnings> {
  const [{ alertsEntry, land }, zonesEntry] = await Promise.all([
    loadAlerts(reader, launch, now),
    reader.read(zonesFeed, ZONE_TYPE),
  ]);
  const alerts = alertsEntry?.value.alerts.filter(({ expires }) => expires > now) ?? [];

  function getCoverage(waterway: Waterway): WarningCoverage {
    const isUnchecked =
      !alertsEntry ||
      Math.abs(now - alertsEntry.fetchedAt) > MAX_WARNINGS_AGE_MS ||
      alertsEntry.value.malformedAreas.some((area) => canCover(area, waterway, land)) ||
      alerts.some((alert) => isUndecidable(alert, land));
    if (isUnchecked) return 'unchecked';

    const hasRetiredZone =
      zonesEntry && waterway.marineZones.some((id) => !zonesEntry.value.includes(id));
    return hasRetiredZone ? 'retired_zone' : 'checked';
  }

  return { warnings: matchAlerts(alerts, launch.waterways, land), getCoverage };
}
