import { DateTime } from 'luxon';

import type { Zone } from './geography';
import type { Alert } from './state';
import { formatNwsTime, formatUtc, NWS_OFFICE_ID, NWS_ORIGIN } from './wireFormat';
import { requireDefined } from '../../core/requireDefined';
import type { Instant } from '../../core/schemas/primitives';
import { HOUR_MS } from '../../core/time/durations';

const SENDER = 'w-nws.webmaster@noaa.gov';
const SENDER_NAME = 'NWS Sample Office';

/** `expires` is when the text is due for reissue, which is usually before the hazard ends. */
const REISSUE_INTERVAL_MS = 8 * HOUR_MS;

/** VTEC phenomenon and significance, and CAP severity. Other events are sent without VTEC. */
const EVENT_CODES: Record<string, { vtecCode: string; severity: string }> = {
  'Dense Fog Advisory': { vtecCode: 'MF.Y', severity: 'Moderate' },
  'Gale Warning': { vtecCode: 'GL.W', severity: 'Moderate' },
  'Gale Watch': { vtecCode: 'GL.A', severity: 'Moderate' },
  'Hurricane Warning': { vtecCode: 'HU.W', severity: 'Extreme' },
  'Severe Thunderstorm Warning': { vtecCode: 'SV.W', severity: 'Severe' },
  'Small Craft Advisory': { vtecCode: 'SC.Y', severity: 'Minor' },
  'Special Marine Warning': { vtecCode: 'MA.W', severity: 'Severe' },
  'Tornado Warning': { vtecCode: 'TO.W', severity: 'Extreme' },
};

/** Such as "June 12 at 6:00AM EDT". */
function formatHeadlineTime(time: Instant, timeZone: string): string {
  return DateTime.fromMillis(time, { zone: timeZone, locale: 'en-US' })
    .toLocaleString({
      month: 'long',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    })
    .replace(/\s([AP]M)/, '$1');
}

function formatVtec(alert: Alert, vtecCode: string): string {
  const action = alert.issueTimes.length > 1 ? 'CON' : 'NEW';
  const eventNumber = String(alert.eventNumber).padStart(4, '0');
  const period = [alert.onset, alert.ends].map((time) => formatUtc(time, 'YYMMDD[T]HHmm[Z]'));
  return `/O.${action}.K${NWS_OFFICE_ID}.${vtecCode}.${eventNumber}.${period.join('-')}/`;
}

function buildFeature(alert: Alert, zone: Zone): object {
  const issues = alert.issueTimes.map((sentAt, issueIndex) => ({
    sentAt,
    id: `urn:oid:2.49.0.1.840.0.${zone.id}.${alert.eventNumber}.${issueIndex + 1}`,
  }));
  const { id, sentAt } = requireDefined(issues.at(-1), `issue of alert ${alert.eventNumber}`);
  const references = issues.slice(0, -1).map((issue) => ({
    '@id': `${NWS_ORIGIN}/alerts/${issue.id}`,
    identifier: issue.id,
    sender: SENDER,
    sent: formatNwsTime(issue.sentAt),
  }));
  const codes = EVENT_CODES[alert.event];
  const issuedText = formatHeadlineTime(sentAt, zone.timeZone);
  const endsText = formatHeadlineTime(alert.ends, zone.timeZone);

  return {
    id: `${NWS_ORIGIN}/alerts/${id}`,
    type: 'Feature',
    geometry: null,
    properties: {
      id,
      areaDesc: zone.name,
      geocode: { UGC: [zone.id] },
      affectedZones: [`${NWS_ORIGIN}/zones/forecast/${zone.id}`],
      references,
      sent: formatNwsTime(sentAt),
      effective: formatNwsTime(sentAt),
      onset: formatNwsTime(alert.onset),
      expires: formatNwsTime(Math.min(sentAt + REISSUE_INTERVAL_MS, alert.ends)),
      ends: formatNwsTime(alert.ends),
      status: 'Actual',
      messageType: references.length > 0 ? 'Update' : 'Alert',
      category: 'Met',
      severity: codes?.severity ?? 'Minor',
      event: alert.event,
      sender: SENDER,
      senderName: SENDER_NAME,
      headline: `${alert.event} issued ${issuedText} until ${endsText} by ${SENDER_NAME}`,
      description: [
        `* WHAT...${alert.description ?? 'Conditions hazardous to small boats.'}`,
        `* WHERE...${zone.name}.`,
        `* WHEN...Until ${endsText}.`,
      ].join('\n\n'),
      instruction: 'This is a sample alert and does not describe\nreal weather.',
      parameters: codes ? { VTEC: [formatVtec(alert, codes.vtecCode)] } : {},
    },
  };
}

function coversZone({ zoneIds, scope = 'marine' }: Alert, zone: Zone): boolean {
  return zoneIds ? zoneIds.includes(zone.id) : zone.scope === scope;
}

/** One feature for each alert and zone, as the real service sends marine products. */
export function buildAlertFeatures(alerts: Alert[], zones: Zone[], now: Instant): object[] {
  return alerts
    .filter((alert) => alert.ends > now)
    .flatMap((alert) =>
      zones.filter((zone) => coversZone(alert, zone)).map((zone) => buildFeature(alert, zone)),
    );
}
