import { markdownTable } from 'markdown-table';

import { type DroppedSite, SITE_SOURCES } from './sites/site';

/** Returns a table of record counts by reason and source. */
export function summarizeDroppedSites(dropped: readonly DroppedSite[]): string {
  const reasons = [...new Set(dropped.map(({ reason }) => reason))].sort();
  const rows = reasons.map((reason) => {
    const entries = dropped.filter((entry) => entry.reason === reason);
    const counts = SITE_SOURCES.map(
      (source) => entries.filter(({ site }) => site.source === source).length,
    );
    return [reason, ...[...counts, entries.length].map(String)];
  });
  const headings = ['Dropped', ...SITE_SOURCES, 'Total'];
  return markdownTable([headings, ...rows], {
    align: headings.map((_, index) => (index === 0 ? 'l' : 'r')),
  });
}

/** Returns JSON Lines, one record a line. */
export function formatDroppedSites(dropped: readonly DroppedSite[]): string {
  return dropped
    .map(
      ({ reason, site: { source, kind, name, lat, lon } }) =>
        `${JSON.stringify({ reason, source, kind, name, lat, lon })}\n`,
    )
    .join('');
}
