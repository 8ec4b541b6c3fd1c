import type { ExpressionOrFactory, SqlBool } from 'kysely';
import * as z from 'zod';

import { composeProofEmail } from './composeProofEmail';
import { generateCode, generateToken, hashLookupKey, hashSecret } from './secrets';
import { MINUTE_MS } from '../../core/time/durations';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { EmailPurpose, Tables } from '../db/tables';
import { enqueueJob, removeJobs } from '../jobs/jobQueue';
import type { TaskDefinition } from '../jobs/startJobRunner';
import { createMailer, type Mailer } from '../mail/createMailer';

const TASK_NAME = 'send_proof_email';
/** Restarts at each delivery attempt, so a delayed email is still usable. */
const PROOF_LIFETIME_MS = 15 * MINUTE_MS;
/** The last attempt is about 11 minutes after the first. */
const MAX_DELIVERY_ATTEMPTS = 7;

const payloadSchema = z.object({ proofId: z.uuid() });

/** Queues an email with a link and a code. Does nothing when `email` has no account. */
export function requestProofEmail(
  { db, clock }: ServerContext,
  email: string,
  purpose: EmailPurpose,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .forKeyShare()
      .executeTakeFirst();
    if (!user) return;

    const proof = await transaction
      .insertInto('email_proofs')
      .values({ user_id: user.id, purpose, expires_at: new Date(clock.now() + PROOF_LIFETIME_MS) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueJob(transaction, {
      task: TASK_NAME,
      key: proof.id,
      payload: { proofId: proof.id },
      maxAttempts: MAX_DELIVERY_ATTEMPTS,
    });
  });
}

/** Deletes the matching proofs with their queued or failed delivery jobs. */
async function deleteProofs(
  db: Database,
  filter: ExpressionOrFactory<Tables, 'email_proofs', SqlBool>,
): Promise<void> {
  const proofs = await db.deleteFrom('email_proofs').where(filter).returning('id').execute();
  const jobKeys = proofs.map((proof) => proof.id);
  await removeJobs(db, jobKeys);
}

export function revokeProofs(db: Database, userId: string): Promise<void> {
  return deleteProofs(db, (builder) => builder('user_id', '=', userId));
}

export function deleteExpiredProofs(db: Database, now: Date): Promise<void> {
  return deleteProofs(db, (builder) => builder('expires_at', '<=', now));
}

/** Each attempt generates new secrets, so they are never stored in plain text. */
async function sendProofEmail(
  { db, clock, settings }: ServerContext,
  mailer: Mailer,
  proofId: string,
): Promise<void> {
  const token = generateToken();
  const code = generateCode();
  const now = clock.now();
  const proof = await db
    .updateTable('email_proofs')
    .from('users')
    .set({
      token_hash: hashLookupKey(token),
      code_hash: await hashSecret(code),
      expires_at: new Date(now + PROOF_LIFETIME_MS),
    })
    .whereRef('users.id', '=', 'email_proofs.user_id')
    .where('email_proofs.id', '=', proofId)
    .where('email_proofs.expires_at', '>', new Date(now))
    .returning(['users.email', 'email_proofs.purpose'])
    .executeTakeFirst();
  if (!proof) return;

  const { publicUrl } = settings;
  const content = composeProofEmail({ purpose: proof.purpose, publicUrl, token, code });
  await mailer.sendMail(proof.email, content);
}

export function createProofEmailTask(context: ServerContext): TaskDefinition {
  const mailer = createMailer(context.settings);
  return {
    name: TASK_NAME,
    run: (payload) => sendProofEmail(context, mailer, payloadSchema.parse(payload).proofId),
  };
}
