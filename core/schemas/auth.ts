import * as z from 'zod';

import { userSchema } from './account';

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const PASSWORD_TOO_LONG_MESSAGE = 'Keep the password to 128 characters.';
const CODE_MESSAGE = 'Enter the 8-digit code from the email.';
export const INVALID_LINK_MESSAGE = 'This link has expired or was already used. Ask for a new one.';

export const APP_LINK_PREFIX = 'rampcall://';
/** The same under `APP_LINK_PREFIX` and in the web app. Each takes a `token` query parameter. */
export const EMAIL_LINK_PATHS = { signIn: 'email-link', passwordReset: 'reset-password' };

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const newPasswordSchema = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(128, PASSWORD_TOO_LONG_MESSAGE)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use only letters, numbers, symbols and spaces.');

export const emailCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, CODE_MESSAGE);

export const emailRequestSchema = z.object({ email: emailSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z
    .string('Enter your password.')
    .min(1, 'Enter your password.')
    .max(128, PASSWORD_TOO_LONG_MESSAGE),
});
export type Credentials = z.infer<typeof signInSchema>;

/** Proof of access to a mailbox: the token in an emailed link, or the code in the same email. */
export const emailProofSchema = z.union([
  z.object({ token: z.string().regex(/^[\w-]{1,128}$/, INVALID_LINK_MESSAGE) }),
  z.object({ email: emailSchema, code: emailCodeSchema }),
]);
export type EmailProof = z.infer<typeof emailProofSchema>;

export const passwordResetSchema = z.object({
  proof: emailProofSchema,
  password: newPasswordSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
