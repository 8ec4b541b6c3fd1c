import { isSheltered } from './limits';
import { compareVerdicts } from './ranking';
import { isNogoEverywhere } from './safetyFloor';
import type { KnownVerdict } from './types';
import type { Conditions, Interval, Warning } from '../schemas/conditions';
import type { WaterwayType } from '../schemas/launch';
import type { Instant } from '../schemas/primitives';

type WarningKind = Pick<Warning, 'scope' | 'event'>;

const SMALL_CRAFT_OR_STRONGER = /^small craft advisory|^brisk wind advisory|warning$/;
const LAND_HAZARD_TO_BOATS =
  /\bwind\b(?! chill)|blizzard|squall|dust storm|fog|dense smoke|flash flood|tornado|thunderstorm|severe weather|tropical|hurricane|typhoon|storm surge|tsunami/;

function normalizeEventName(warning: WarningKind): string {
  return warning.event.trim().toLowerCase();
}

/** Rates by event name, because the provider gives a Small Craft Advisory the severity "Minor". */
export function rateWarning(warning: WarningKind, waterwayType: WaterwayType): KnownVerdict {
  const eventName = normalizeEventName(warning);
  if (isNogoEverywhere(eventName)) return 'nogo';
  if (warning.scope === 'land') return LAND_HAZARD_TO_BOATS.test(eventName) ? 'caution' : 'go';
  return SMALL_CRAFT_OR_STRONGER.test(eventName) && !isSheltered(waterwayType) ? 'nogo' : 'caution';
}

/** False for land events that do not affect a boat, such as heat, frost and rip currents. */
export function isRelevantWarning(warning: WarningKind): boolean {
  return rateWarning(warning, 'nearshore') !== 'go';
}

function isWarningLevel(warning: WarningKind): boolean {
  return normalizeEventName(warning).endsWith('warning');
}

/** Positive when `left` is the more severe event. The order holds on every waterway type. */
export function compareWarnings(left: WarningKind, right: WarningKind): number {
  return (
    compareVerdicts(rateWarning(left, 'river'), rateWarning(right, 'river')) ||
    compareVerdicts(rateWarning(left, 'nearshore'), rateWarning(right, 'nearshore')) ||
    Number(isWarningLevel(left)) - Number(isWarningLevel(right))
  );
}

/** Returns the warnings in force on `waterwayId` at any time during `interval`. */
export function findWarningsInForce(
  conditions: Conditions,
  waterwayId: string,
  interval: Interval,
): Warning[] {
  return conditions.warnings.filter(
    (warning) =>
      warning.onset < interval.end &&
      warning.expires > interval.start &&
      warning.waterwayIds.includes(waterwayId) &&
      isRelevantWarning(warning),
  );
}

/** Returns the warnings in force at `now` and then the upcoming ones, each most severe first. */
export function listWarnings(conditions: Conditions, now: Instant): Warning[] {
  return conditions.warnings
    .filter((warning) => warning.expires > now && isRelevantWarning(warning))
    .sort(
      (left, right) =>
        Number(left.onset > now) - Number(right.onset > now) ||
        compareWarnings(right, left) ||
        left.onset - right.onset,
    );
}
