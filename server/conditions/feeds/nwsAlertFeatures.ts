import type { MultiPolygon, Polygon } from 'geojson';
import * as z from 'zod';

import { isMarineZone, zoneIdSchema, zoneUrlSchema } from './nwsZones';
import { createLenientArraySchema, parseJsonBody } from './parsing';
import type { Warning } from '../../../core/schemas/conditions';
import { type Instant, instantSchema } from '../../../core/schemas/primitives';
import { isRelevantWarning } from '../../../core/verdict/warnings';

export interface AlertArea {
  zoneIds: string[];
  polygon: Polygon | MultiPolygon | null;
}

export interface Alert extends AlertArea, Omit<Warning, 'id' | 'zone' | 'scope' | 'waterwayIds'> {
  sentAt: Instant;
}

export interface ActiveAlerts {
  alerts: Alert[];
  /** Where a malformed alert applies. An area without zones could be anywhere. */
  malformedAreas: AlertArea[];
}

const IGNORED_STATUSES = new Set<unknown>(['Test', 'Exercise', 'System', 'Draft']);
const IGNORED_MESSAGE_TYPES = new Set<unknown>(['Cancel', 'Ack', 'Error']);
/** CAP categories: meteorological, and geophysical for tsunamis. */
const HAZARD_CATEGORIES = new Set(['Met', 'Geo']);

/** Captures "KJAX.SC.Y.0021" from "/O.CON.KJAX.SC.Y.0021.000000T0000Z-250318T0200Z/". */
const VTEC_EVENT_PATTERN = /^\/[A-Z]\.[A-Z]{3}\.([A-Z]{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\./;
/** A test product, a cancellation, or an event that a stronger one replaced. */
const VOID_VTEC_PATTERN = /^\/(T\.|[A-Z]\.(CAN|UPG)\.)/;

const ringSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'Ring is not closed');
const ringsSchema = z.array(ringSchema).min(1);
const polygonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);

const textSchema = z.string().trim().min(1).nullable().catch(null);
const timeSchema = instantSchema.nullable().catch(null);

// Every field has a fallback, so that whatever is readable in a malformed alert can still be used.
const propertiesSchema = z.object({
  status: textSchema,
  messageType: textSchema,
  category: textSchema,
  event: textSchema,
  headline: textSchema,
  severity: textSchema,
  description: textSchema,
  instruction: textSchema,
  sent: timeSchema,
  effective: timeSchema,
  onset: timeSchema,
  expires: timeSchema,
  // `expires` is usually earlier than `ends`, so it must not replace an unreadable `ends`.
  ends: instantSchema.nullish().catch(NaN),
  geocode: z.object({ UGC: createLenientArraySchema(zoneIdSchema) }).catch({ UGC: [] }),
  affectedZones: createLenientArraySchema(zoneUrlSchema).catch([]),
  references: createLenientArraySchema(z.object({ sent: instantSchema })).catch([]),
  parameters: z.object({ VTEC: z.array(z.string()) }).catch({ VTEC: [] }),
});
type Properties = z.infer<typeof propertiesSchema>;

const EMPTY_PROPERTIES = propertiesSchema.parse({});

const featureSchema = z
  .object({
    geometry: polygonSchema.nullable().catch(null),
    properties: propertiesSchema.catch(EMPTY_PROPERTIES),
  })
  .catch({ geometry: null, properties: EMPTY_PROPERTIES });

const bodySchema = z.object({ features: z.array(featureSchema) });

function isTestOrCancellation({ status, messageType, parameters }: Properties): boolean {
  const codes = parameters.VTEC;
  return (
    IGNORED_STATUSES.has(status) ||
    IGNORED_MESSAGE_TYPES.has(messageType) ||
    (codes.length > 0 && codes.every((code) => VOID_VTEC_PATTERN.test(code)))
  );
}

/** False only when the readable fields prove that the alert cannot change a verdict. */
function canAffectBoats({ event, category }: Properties, area: AlertArea): boolean {
  if (event === null || isRelevantWarning({ scope: 'land', event })) return true;
  // Relayed civil messages can lack zones. They must not put the whole country in doubt.
  if (area.zoneIds.length === 0) return category === null || HAZARD_CATEGORIES.has(category);
  return area.zoneIds.some(isMarineZone) && isRelevantWarning({ scope: 'marine', event });
}

function getEventKey({ event, parameters, references }: Properties, sentAt: Instant): string {
  const code = parameters.VTEC.find((candidate) => !VOID_VTEC_PATTERN.test(candidate));
  const vtecKey = code?.match(VTEC_EVENT_PATTERN)?.[1];
  if (vtecKey) return vtecKey;

  // A statement has no VTEC. Its segments share a time, and its updates reference that time.
  const firstSentAt = references.reduce((time, { sent }) => Math.min(time, sent), sentAt);
  return `${event}@${new Date(firstSentAt).toISOString()}`;
}

/** Returns null when the event, its zones or its time span cannot be read. */
function buildAlert(properties: Properties, area: AlertArea): Alert | null {
  const { event, description, instruction } = properties;
  const onset = properties.onset ?? properties.effective ?? properties.sent;
  const expires = properties.ends ?? properties.expires;
  if (event === null || area.zoneIds.length === 0) return null;
  if (onset === null || expires === null || Number.isNaN(expires)) return null;

  const sentAt = properties.sent ?? properties.effective ?? onset;
  return {
    ...area,
    eventKey: getEventKey(properties, sentAt),
    event,
    headline: properties.headline ?? event,
    severity: properties.severity ?? 'Unknown',
    sentAt,
    onset,
    expires,
    text: [description, instruction].filter((paragraph) => paragraph !== null).join('\n\n'),
  };
}

/** Parses the national feed, keeping the alerts that can affect a boat. */
export function parseAlertFeatures(body: string): ActiveAlerts {
  const result: ActiveAlerts = { alerts: [], malformedAreas: [] };
  for (const { geometry, properties } of parseJsonBody(body, bodySchema).features) {
    const { geocode, affectedZones } = properties;
    const area = { zoneIds: [...new Set([...geocode.UGC, ...affectedZones])], polygon: geometry };
    if (isTestOrCancellation(properties) || !canAffectBoats(properties, area)) continue;

    const alert = buildAlert(properties, area);
    if (alert) result.alerts.push(alert);
    else result.malformedAreas.push(area);
  }
  return result;
}
