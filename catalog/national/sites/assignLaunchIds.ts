import { createHash } from 'node:crypto';

import slugify from '@sindresorhus/slugify';

import { isSameLaunch, MAX_DUPLICATE_DISTANCE_KM } from './findDuplicates';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { getDistanceKm } from '../geography/geometry';
import { createPointIndex } from '../geography/pointIndex';

const MAX_SLUG_LENGTH = 48;
const HASH_LENGTH = 6;

type NewLaunch = Omit<LaunchSummary, 'id'>;

function createLaunchId({ state, name, kind, lat, lon }: NewLaunch): string {
  const hash = createHash('sha256').update(`${kind} ${lat} ${lon}`).digest('hex');
  const slug = slugify(`${state} ${name}`, { decamelize: false }).slice(0, MAX_SLUG_LENGTH);
  return `${slug.replace(/-$/, '')}-${hash.slice(0, HASH_LENGTH)}`;
}

/**
 * Gives each launch the id that it has in `previousLaunches`, even if it was since renamed, moved
 * or replaced by another publisher's record. A new id depends only on the launch's own record.
 */
export function assignLaunchIds<Launch extends NewLaunch>(
  launches: readonly Launch[],
  previousLaunches: readonly LaunchSummary[],
): (Launch & { id: string })[] {
  const previousIndex = createPointIndex(previousLaunches);
  const matches = launches
    .flatMap((launch) =>
      previousIndex
        .findWithin(launch, MAX_DUPLICATE_DISTANCE_KM)
        .filter((previous) => isSameLaunch(previous, launch))
        .map((previous) => ({
          launch,
          id: previous.id,
          isOtherKind: previous.kind !== launch.kind,
          distanceKm: getDistanceKm(previous, launch),
        })),
    )
    .sort((a, b) => Number(a.isOtherKind) - Number(b.isOtherKind) || a.distanceKm - b.distanceKm);

  const idsByLaunch = new Map<Launch, string>();
  const assignedIds = new Set<string>();
  for (const { launch, id } of matches) {
    if (idsByLaunch.has(launch) || assignedIds.has(id)) continue;
    idsByLaunch.set(launch, id);
    assignedIds.add(id);
  }
  return launches.map((launch) => ({
    ...launch,
    id: idsByLaunch.get(launch) ?? createLaunchId(launch),
  }));
}
