import { revokeProofs } from './proofDelivery';
import { hashLookupKey, hashSecret, verifySecret } from './secrets';
import { createSession } from './sessions';
import { resetGuessCounters } from './throttle';
import { runWithUserLock, updateUser, type UserRow } from './users';
import { type EmailProof, INVALID_LINK_MESSAGE, type Session } from '../../core/schemas/auth';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { EmailPurpose } from '../db/tables';
import { HttpError } from '../http/httpError';

const INVALID_CODE_MESSAGE = 'That code is wrong or has expired. Use the one in the newest email.';

function createProofError(proof: EmailProof): HttpError {
  return 'token' in proof
    ? new HttpError(400, 'invalid_link', INVALID_LINK_MESSAGE)
    : new HttpError(400, 'invalid_code', INVALID_CODE_MESSAGE, { field: 'code' });
}

async function findMatchingProof(
  { db, clock }: ServerContext,
  proof: EmailProof,
  purpose: EmailPurpose,
): Promise<{ id: string; user_id: string } | undefined> {
  const validProofs = db
    .selectFrom('email_proofs')
    .select(['email_proofs.id', 'user_id', 'code_hash'])
    .where('purpose', '=', purpose)
    .where('expires_at', '>', new Date(clock.now()));
  if ('token' in proof) {
    return validProofs.where('token_hash', '=', hashLookupKey(proof.token)).executeTakeFirst();
  }

  // Only the newest code counts, so requesting more emails does not improve a guess's odds.
  const newestProof = await validProofs
    .innerJoin('users', 'users.id', 'user_id')
    .where('users.email', '=', proof.email)
    .where('code_hash', 'is not', null)
    .orderBy('sequence_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isMatch = await verifySecret(newestProof?.code_hash, proof.code);
  return isMatch ? newestProof : undefined;
}

/** Consumes `proof` and runs `callback` in the same transaction. */
async function redeemProof(
  context: ServerContext,
  proof: EmailProof,
  purpose: EmailPurpose,
  callback: (transaction: Database, user: UserRow) => Promise<Session>,
): Promise<Session> {
  const match = await findMatchingProof(context, proof, purpose);
  if (!match) throw createProofError(proof);

  return runWithUserLock(context.db, match.user_id, async (transaction, user) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('email_proofs')
      .where('id', '=', match.id)
      .executeTakeFirstOrThrow();
    // A concurrent request consumed it first.
    if (numDeletedRows === 0n) throw createProofError(proof);
    await resetGuessCounters(transaction, user.email);
    return callback(transaction, user);
  });
}

export function signInWithProof(context: ServerContext, proof: EmailProof): Promise<Session> {
  return redeemProof(context, proof, 'sign_in', (transaction, user) =>
    createSession(transaction, user, context.clock.now()),
  );
}

/** Sets the password, revokes every session, link and code, and starts a new session. */
export async function resetPassword(
  context: ServerContext,
  proof: EmailProof,
  password: string,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return redeemProof(context, proof, 'password_reset', async (transaction, user) => {
    await updateUser(transaction, user.id, { password_hash: passwordHash });
    await transaction.deleteFrom('sessions').where('user_id', '=', user.id).execute();
    await revokeProofs(transaction, user.id);
    return createSession(transaction, user, context.clock.now());
  });
}
