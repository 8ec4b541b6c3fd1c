import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { LandArea } from './loadLandArea';
import type { Warning } from '../../../core/schemas/conditions';
import type { Waterway } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';
import { isRelevantWarning } from '../../../core/verdict/warnings';
import type { Alert, AlertArea } from '../feeds/nwsAlertFeatures';
import { isMarineZone } from '../feeds/nwsZones';

type AlertMatch = Pick<Warning, 'scope' | 'zone' | 'waterwayIds'>;

/** These apply to whole zones. Their polygons are coarse outlines that can omit the shore. */
const ZONE_WIDE_EVENT_PATTERN = /hurricane|typhoon|tropical|storm surge|tsunami/i;

function isInPolygon({ polygon }: AlertArea, points: readonly Coordinates[]): boolean {
  return !!polygon && points.some(({ lat, lon }) => booleanPointInPolygon([lon, lat], polygon));
}

function findSharedZone(area: AlertArea, zoneIds: readonly string[]): string | undefined {
  return zoneIds.find((id) => area.zoneIds.includes(id));
}

function isInState({ zoneIds }: AlertArea, state: string): boolean {
  return zoneIds.some((id) => id.startsWith(state));
}

function isZoneWide({ polygon, event }: Alert): boolean {
  return polygon === null || ZONE_WIDE_EVENT_PATTERN.test(event);
}

function isLandHazard({ event }: Alert): boolean {
  return isRelevantWarning({ scope: 'land', event });
}

function matchWaterway(alert: Alert, waterway: Waterway): AlertMatch | null {
  const zone =
    findSharedZone(alert, waterway.marineZones) ??
    (isInPolygon(alert, [waterway.point]) ? alert.zoneIds.find(isMarineZone) : undefined);
  return zone ? { scope: 'marine', zone, waterwayIds: [waterway.id] } : null;
}

function findLandZone(alert: Alert, land: LandArea): string | undefined {
  const sharedZone = findSharedZone(alert, land.zoneIds);
  if (isInPolygon(alert, land.points)) {
    return sharedZone ?? alert.zoneIds.find((id) => !isMarineZone(id));
  }
  return sharedZone && isZoneWide(alert) ? sharedZone : undefined;
}

function matchLand(alert: Alert, land: LandArea, waterways: Waterway[]): AlertMatch | null {
  const zone = findLandZone(alert, land);
  if (!zone || !isLandHazard(alert)) return null;
  return { scope: 'land', zone, waterwayIds: waterways.map(({ id }) => id) };
}

function buildWarning(alert: Alert, match: AlertMatch): Warning {
  const { eventKey, event, headline, severity, onset, expires, text } = alert;
  const id = [eventKey, match.scope, onset, expires].join(':');
  return { id, eventKey, ...match, event, headline, severity, onset, expires, text };
}

function mergeWarnings(first: Warning, second: Warning): Warning {
  return {
    ...first,
    waterwayIds: [...new Set([...first.waterwayIds, ...second.waterwayIds])],
    text: first.text.includes(second.text) ? first.text : `${first.text}\n\n${second.text}`,
  };
}

/** Returns the alerts that apply to a launch. One event with one time span is one warning. */
export function matchAlerts(alerts: Alert[], waterways: Waterway[], land: LandArea): Warning[] {
  const warningsById = new Map<string, Warning>();
  for (const alert of alerts) {
    const matches = [
      ...waterways.map((waterway) => matchWaterway(alert, waterway)),
      matchLand(alert, land, waterways),
    ].filter((match) => match !== null);

    for (const match of matches) {
      const warning = buildWarning(alert, match);
      const existing = warningsById.get(warning.id);
      warningsById.set(warning.id, existing ? mergeWarnings(existing, warning) : warning);
    }
  }
  return [...warningsById.values()];
}

/** True when only the launch's unknown land zone could tell whether `alert` applies to it. */
export function isUndecidable(alert: Alert, land: LandArea): boolean {
  return (
    !land.isResolved &&
    isInState(alert, land.state) &&
    isZoneWide(alert) &&
    isLandHazard(alert) &&
    findLandZone(alert, land) === undefined
  );
}

/** True unless the area of a malformed alert is known to exclude the waterway and the launch. */
export function canCover(area: AlertArea, waterway: Waterway, land: LandArea): boolean {
  return (
    area.zoneIds.length === 0 ||
    isInPolygon(area, [waterway.point, ...land.points]) ||
    findSharedZone(area, [...waterway.marineZones, ...land.zoneIds]) !== undefined ||
    (!land.isResolved && isInState(area, land.state))
  );
}
