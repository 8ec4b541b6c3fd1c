import { type Site, SITE_SOURCES } from './site';
import { isSimilarName } from './siteNames';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { getDistanceKm } from '../geography/geometry';
import { createPointIndex } from '../geography/pointIndex';

/** Whatever their names. Marinas stand side by side, but publishers name one ramp differently. */
const SAME_POSITION_KM = { ramp: 0.15, marina: 0.03 };
const SIMILAR_NAME_OTHER_KIND_KM = 0.3;
export const MAX_DUPLICATE_DISTANCE_KM = 0.8;

type LaunchRecord = Pick<LaunchSummary, 'name' | 'kind' | 'lat' | 'lon'>;

export function isSameLaunch(left: LaunchRecord, right: LaunchRecord): boolean {
  const distanceKm = getDistanceKm(left, right);
  const isSameKind = left.kind === right.kind;
  if (isSameKind && distanceKm <= SAME_POSITION_KM[left.kind]) return true;
  const maxDistanceKm =
    isSameKind || left.name === right.name ? MAX_DUPLICATE_DISTANCE_KM : SIMILAR_NAME_OTHER_KIND_KM;
  return distanceKm <= maxDistanceKm && isSimilarName(left.name, right.name);
}

/** Most reliable first. The order is total, so the order of the rows in a file has no effect. */
export function compareSites(left: Site, right: Site): number {
  return (
    SITE_SOURCES.indexOf(left.source) - SITE_SOURCES.indexOf(right.source) ||
    Number(Boolean(left.restriction)) - Number(Boolean(right.restriction)) ||
    left.lat - right.lat ||
    left.lon - right.lon ||
    JSON.stringify(left).localeCompare(JSON.stringify(right), 'en')
  );
}

/**
 * Returns the `sortedSites` that repeat a guide launch or an earlier site. A restricted ramp also
 * removes later records of itself, but not the marina that it belongs to.
 */
export function findDuplicates(
  sortedSites: readonly Site[],
  guideLaunches: readonly LaunchRecord[],
): Set<Site> {
  const index = createPointIndex(sortedSites);
  const originals = new Set<LaunchRecord>();
  const duplicates = new Set<Site>();

  function addOriginal(original: LaunchRecord & Pick<Site, 'restriction'>): void {
    originals.add(original);
    for (const site of index.findWithin(original, MAX_DUPLICATE_DISTANCE_KM)) {
      if (originals.has(site) || (original.restriction && original.kind !== site.kind)) continue;
      if (isSameLaunch(original, site)) duplicates.add(site);
    }
  }

  guideLaunches.forEach(addOriginal);
  for (const site of sortedSites) {
    if (!duplicates.has(site)) addOriginal(site);
  }
  return duplicates;
}
