import { isDeepStrictEqual } from 'node:util';

import type { Feed } from './feed';
import { type ActiveAlerts, type Alert, parseAlertFeatures } from './nwsAlertFeatures';
import type { Instant } from '../../../core/schemas/primitives';
import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';

/** A malformed alert may be the re-issue of a known one, which then stays until it ends. */
function listRetainedAlerts(known: Alert[], current: ActiveAlerts, now: Instant): Alert[] {
  return known.filter(
    (alert) =>
      alert.expires > now &&
      current.malformedAreas.some(
        ({ zoneIds }) => zoneIds.length === 0 || zoneIds.some((id) => alert.zoneIds.includes(id)),
      ) &&
      !current.alerts.some((listed) => isDeepStrictEqual(listed, alert)),
  );
}

/** Keeps each event's newest message in each zone. A re-issue can cover only some of the zones. */
function collapseReissues(alerts: Alert[]): Alert[] {
  return alerts.flatMap((alert) => {
    const reissuedZoneIds = alerts
      .filter((other) => other.eventKey === alert.eventKey && other.sentAt > alert.sentAt)
      .flatMap((other) => other.zoneIds);
    const zoneIds = alert.zoneIds.filter((id) => !reissuedZoneIds.includes(id));
    return zoneIds.length > 0 ? { ...alert, zoneIds } : [];
  });
}

/** Keyed by alert status. One national request serves every launch. */
export const alertsFeed: Feed<ActiveAlerts> = {
  name: 'alerts',
  provider: 'nws_alerts',
  kind: 'live',
  maxAgeMs: 10 * MINUTE_MS,
  // Longer than any alert, so that a known warning stays until it ends.
  retentionMs: 14 * DAY_MS,
  buildRequest: (status) => ({ path: `/alerts/active?status=${status}`, maxBodyBytes: 30_000_000 }),
  parse(body, { previous, now }) {
    const current = parseAlertFeatures(body);
    const retained = listRetainedAlerts(previous?.alerts ?? [], current, now);
    return { ...current, alerts: collapseReissues([...current.alerts, ...retained]) };
  },
};
