import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

import type { Hull } from '../../core/schemas/boat';
import type { Trip } from '../../core/schemas/trip';
import type { TripAlertState } from '../../core/trips/types';

export interface UsersTable {
  id: GeneratedAlways<string>;
  /** Trimmed and in lower case. */
  email: string;
  password_hash: string;
  created_at: Date;
  active_boat_id: string | null;
  active_launch_id: string | null;
  /** The latest `access_until` of the user's entitlements. */
  pro_until: Date | null;
}

interface SessionsTable {
  token_hash: Buffer;
  user_id: string;
  expires_at: Date;
  /** Stored per session, so that a sign-out on one device does not stop another's alerts. */
  push_token: string | null;
}

export type EmailPurpose = 'sign_in' | 'password_reset';

/** One row per requested email. The hashes are null until the first delivery attempt. */
interface EmailProofsTable {
  id: GeneratedAlways<string>;
  sequence_number: GeneratedAlways<string>;
  user_id: string;
  purpose: EmailPurpose;
  token_hash: Buffer | null;
  code_hash: string | null;
  expires_at: Date;
}

interface AuthAttemptsTable {
  /** SHA-256 of an email address or of a client's IP address. */
  subject_hash: Buffer;
  action: string;
  attempt_count: number;
  expires_at: Date;
}

interface BoatsTable {
  id: GeneratedAlways<string>;
  /** Insertion order. Timestamps can tie. */
  sequence_number: GeneratedAlways<string>;
  user_id: string;
  name: string;
  length_ft: number;
  hull: Hull;
  created_at: Date;
}

interface FavoritesTable {
  sequence_number: GeneratedAlways<string>;
  user_id: string;
  launch_id: string;
  launch_name: string;
  added_at: Date;
}

interface FeedCacheTable {
  feed: string;
  key: string;
  value_json: string;
  fetched_at: Date;
  /** The end of the feed's retention period. */
  expires_at: Date;
}

interface EntitlementsTable {
  purchase_id: string;
  user_id: string;
  receipt: string;
  /** The end of the paid period plus a grace period. */
  access_until: Date;
  next_check_at: Date;
}

interface RoutesTable {
  id: GeneratedAlways<string>;
  sequence_number: GeneratedAlways<string>;
  user_id: string;
  launch_id: string;
  waterway_ids: string[];
}

interface TripsTable {
  id: GeneratedAlways<string>;
  sequence_number: GeneratedAlways<string>;
  /** Incremented by each check, for optimistic concurrency control. */
  revision: Generated<number>;
  user_id: string;
  launch_id: string;
  boat_id: string | null;
  uses_24_hour_clock: boolean;
  start_at: Date;
  end_by: Date;
  state: Trip['state'];
  last_check_at: Date;
  waterway_verdicts: JSONColumnType<Trip['waterways']>;
  alert_state: JSONColumnType<TripAlertState>;
}

interface TripAlertsTable {
  id: GeneratedAlways<string>;
  sequence_number: GeneratedAlways<string>;
  trip_id: string;
  title: string;
  body: string;
  created_at: Date;
}

/** The outbox: one row per alert and device, deleted once the push is sent. */
interface AlertDeliveriesTable {
  id: GeneratedAlways<string>;
  alert_id: string;
  token_hash: Buffer;
  next_attempt_at: Date;
}

export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  email_proofs: EmailProofsTable;
  auth_attempts: AuthAttemptsTable;
  boats: BoatsTable;
  favorites: FavoritesTable;
  feed_cache: FeedCacheTable;
  entitlements: EntitlementsTable;
  routes: RoutesTable;
  trips: TripsTable;
  trip_alerts: TripAlertsTable;
  alert_deliveries: AlertDeliveriesTable;
}
