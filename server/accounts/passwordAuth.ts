import { hashSecret, verifySecret } from './secrets';
import { createSession } from './sessions';
import { resetGuessCounters } from './throttle';
import { runWithUserLock } from './users';
import type { Credentials, Session } from '../../core/schemas/auth';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';

const EMAIL_TAKEN_MESSAGE = 'That email already has an account. Sign in instead.';

function createCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', "That email and password don't match.");
}

export async function signUp(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, password_hash: passwordHash, created_at: new Date(now) })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new HttpError(409, 'email_taken', EMAIL_TAKEN_MESSAGE, { field: 'email' });
    return createSession(transaction, user, now);
  });
}

export async function signIn(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
): Promise<Session> {
  const candidate = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isMatch = await verifySecret(candidate?.password_hash, password);
  if (!candidate || !isMatch) throw createCredentialsError();

  return runWithUserLock(db, candidate.id, async (transaction, user) => {
    // A reset that committed during verification has revoked this password.
    if (user.password_hash !== candidate.password_hash) throw createCredentialsError();
    await resetGuessCounters(transaction, email);
    return createSession(transaction, user, clock.now());
  });
}
