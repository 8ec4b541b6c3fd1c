import type { Warning } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';
import type { CurrentAssessment, KnownVerdict } from '../verdict/types';

export type OutageKind = 'readings_lost' | 'warnings_lost';

export type TripStopCause = 'expired' | 'lapsed' | 'boat_deleted' | 'launch_removed';

/** The subject of one push notification. */
export type TripEvent =
  | {
      kind: 'worsened';
      /** The waterways whose verdict rose, worst first. */
      assessments: readonly CurrentAssessment[];
      /** Warnings that first appeared in the same check, most severe first. */
      newWarnings: readonly Warning[];
    }
  | { kind: 'new_warning'; newWarnings: readonly Warning[] }
  | { kind: OutageKind }
  | { kind: 'stopped'; cause: TripStopCause };

export interface WaterwayAlertState {
  /** A verdict worse than this one triggers an alert. */
  baseline: KnownVerdict;
  /** Since when the verdict has been continuously better than `baseline`. */
  improvedAt: Instant | null;
}

/** What the user has already been told. Stored as JSON with the trip. */
export interface TripAlertState {
  waterways: Record<string, WaterwayAlertState>;
  knownEventKeys: string[];
  reportedOutages: OutageKind[];
}
