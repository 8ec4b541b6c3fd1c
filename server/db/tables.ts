import type { GeneratedAlways } from 'kysely';

import type { Hull } from '../../core/schemas/boat';

export interface UsersTable {
  id: GeneratedAlways<string>;
  /** Trimmed and in lower case. */
  email: string;
  password_hash: string;
  created_at: Date;
  active_boat_id: string | null;
  active_launch_id: string | null;
  /** The end of the verified subscription period. */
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

export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  email_proofs: EmailProofsTable;
  auth_attempts: AuthAttemptsTable;
  boats: BoatsTable;
  favorites: FavoritesTable;
  feed_cache: FeedCacheTable;
}
