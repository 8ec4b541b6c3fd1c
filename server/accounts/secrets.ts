import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';

const TOKEN_BYTES = 32;
const CODE_DIGITS = 8;

/** Each hash takes 19 MiB and one of the four threads that DNS lookups and zlib also need. */
const hashQueue = new PQueue({ concurrency: 2 });

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** A deterministic hash for values that rows are looked up by. */
export function hashLookupKey(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

/**
 * Argon2id, for low-entropy secrets: passwords and codes. NFKC makes an accented password match
 * however a keyboard composes it.
 */
export function hashSecret(secret: string): Promise<string> {
  return hashQueue.add(() => hash(secret.normalize('NFKC')));
}

/** Hashes even when `secretHash` is missing, so the response time does not reveal that it is. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return hashQueue.add(() => verify(secretHash, secret.normalize('NFKC')));
  await hashSecret(secret);
  return false;
}
