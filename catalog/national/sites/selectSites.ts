import { findDuplicates } from './findDuplicates';
import { type CoastalSite, locateSite } from './locateSite';
import type { DroppedSite, Site } from './site';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { isOnUsCoast } from '../geography/addresses';
import type { LinkContext } from '../linkContext';

/** Keeps one record of each named, public launch on a US coast that the guide does not have. */
export function selectSites(
  sortedSites: readonly Site[],
  guideLaunches: readonly LaunchSummary[],
  context: LinkContext,
): { selected: CoastalSite[]; dropped: DroppedSite[] } {
  const dropped: DroppedSite[] = [];
  const coastalSites: CoastalSite[] = [];
  for (const site of sortedSites) {
    const coastalSite = site.name ? locateSite(site, context) : undefined;
    if (!coastalSite) dropped.push({ site, reason: site.name ? 'inland' : 'unnamed' });
    else if (isOnUsCoast(site)) coastalSites.push(coastalSite);
    else dropped.push({ site, reason: 'foreign' });
  }

  const selected: CoastalSite[] = [];
  const duplicates = findDuplicates(coastalSites, guideLaunches);
  for (const site of coastalSites) {
    const reason = duplicates.has(site) ? 'duplicate' : site.restriction;
    if (reason) dropped.push({ site, reason });
    else selected.push(site);
  }
  return { selected, dropped };
}
