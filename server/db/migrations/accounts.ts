import { type Migration, sql } from 'kysely';

export const accountsMigration: Migration = {
  async up(db) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        password_hash text not null,
        created_at timestamptz not null,
        pro_until timestamptz
      );

      create table sessions (
        token_hash bytea primary key,
        user_id uuid not null references users on delete cascade,
        expires_at timestamptz not null,
        push_token text unique
      );
      create index on sessions (user_id);

      create table email_proofs (
        id uuid primary key default gen_random_uuid(),
        sequence_number bigint generated always as identity,
        user_id uuid not null references users on delete cascade,
        purpose text not null,
        token_hash bytea unique,
        code_hash text,
        expires_at timestamptz not null
      );
      create index on email_proofs (user_id);

      create table auth_attempts (
        subject_hash bytea not null,
        action text not null,
        attempt_count integer not null,
        expires_at timestamptz not null,
        primary key (subject_hash, action)
      );
    `.execute(db);
  },
};
