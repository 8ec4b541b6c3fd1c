import { loadLandArea } from './loadLandArea';
import { canCover, isUndecidable, matchAlerts } from './matchAlerts';
import type { Warning, WarningCoverage } from '../../../core/schemas/conditions';
import type { LaunchPoint, Waterway } from '../../../core/schemas/launch';
import type { Instant } from '../../../core/schemas/primitives';
import { MAX_WARNINGS_AGE_MS } from '../../../core/verdict/safetyFloor';
import type { FeedReader } from '../cache/feedReader';
import { alertsFeed } from '../feeds/nwsAlerts';
import { zonesFeed } from '../feeds/nwsZones';

interface LaunchWarnings {
  warnings: Warning[];
  getCoverage: (waterway: Waterway) => WarningCoverage;
}

export async function loadWarnings(
  reader: FeedReader,
  launch: LaunchPoint,
  now: Instant,
): Promise<LaunchWarnings> {
  const [alertsEntry, zonesEntry, land] = await Promise.all([
    reader.read(alertsFeed, 'actual'),
    reader.read(zonesFeed, 'coastal'),
    loadLandArea(reader, launch),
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
