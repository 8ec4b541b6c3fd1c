import type { LaunchKind } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';

/** Most reliable first: the record from the earliest source represents its duplicates. */
export const SITE_SOURCES = ['FWC', 'USGS', 'OpenStreetMap'] as const;

export type DropReason =
  | 'no position'
  | 'unnamed'
  | 'private'
  | 'paddle-only'
  | 'closed'
  | 'not a launch'
  | 'inland'
  | 'foreign'
  | 'duplicate'
  | 'no forecast point';

/** One publisher's record of a ramp or marina. */
export interface SiteRecord extends Partial<Coordinates> {
  source: (typeof SITE_SOURCES)[number];
  kind: LaunchKind;
  /** Empty for an unnamed record. */
  name: string;
  /** For example a creek and the bay that it flows into. Empty when the publisher gives none. */
  waterNames: string[];
  /** Set only where the publisher classifies the water. */
  waterClass?: 'tidal' | 'inland';
  state?: string;
  zip?: string;
  /** Set when the record itself shows that the public cannot launch a trailered boat here. */
  restriction?: DropReason;
}

export type Site = SiteRecord & Coordinates;

export function hasPosition(record: SiteRecord): record is Site {
  return record.lat !== undefined && record.lon !== undefined;
}

export interface DroppedSite {
  site: SiteRecord;
  reason: DropReason;
}
