import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { requireCaller } from './authentication';
import { resetPassword, signInWithProof } from './emailAuth';
import { signIn, signUp } from './passwordAuth';
import { requestProofEmail } from './proofDelivery';
import { deleteSession } from './sessions';
import { throttleAttempt } from './throttle';
import {
  type EmailProof,
  emailProofSchema,
  emailRequestSchema,
  passwordResetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '../../core/schemas/auth';
import type { ServerContext } from '../context';
import type { EmailPurpose } from '../db/tables';
import { type App, NO_CONTENT_RESPONSE } from '../http/app';

const PUBLIC_ACCESS = { access: 'public' } as const;
const SESSION_RESPONSE = { 200: sessionSchema };
const MESSAGE_RESPONSE = { 200: z.object({ message: z.string() }) };

function registerPasswordRoutes(app: App, context: ServerContext): void {
  app.post(
    '/auth/sign-up',
    { config: PUBLIC_ACCESS, schema: { body: signUpSchema, response: SESSION_RESPONSE } },
    async ({ body, ip }) => {
      await throttleAttempt(context, { action: 'sign_up', clientIp: ip, email: body.email });
      return signUp(context, body);
    },
  );

  app.post(
    '/auth/sign-in',
    { config: PUBLIC_ACCESS, schema: { body: signInSchema, response: SESSION_RESPONSE } },
    async ({ body, ip }) => {
      await throttleAttempt(context, { action: 'sign_in', clientIp: ip, email: body.email });
      return signIn(context, body);
    },
  );
}

function registerEmailRequestRoute(
  app: App,
  context: ServerContext,
  path: string,
  purpose: EmailPurpose,
): void {
  app.post(
    path,
    { config: PUBLIC_ACCESS, schema: { body: emailRequestSchema, response: MESSAGE_RESPONSE } },
    async ({ body, ip }) => {
      await throttleAttempt(context, { action: 'send_email', clientIp: ip, email: body.email });
      await requestProofEmail(context, body.email, purpose);
      return { message: 'If that address has an account, an email is on its way.' };
    },
  );
}

function registerEmailConfirmRoutes(app: App, context: ServerContext): void {
  function throttleProof(request: FastifyRequest, proof: EmailProof): Promise<void> {
    const email = 'email' in proof ? proof.email : undefined;
    return throttleAttempt(context, { action: 'confirm_email', clientIp: request.ip, email });
  }

  app.post(
    '/auth/email-link/confirm',
    { config: PUBLIC_ACCESS, schema: { body: emailProofSchema, response: SESSION_RESPONSE } },
    async (request) => {
      await throttleProof(request, request.body);
      return signInWithProof(context, request.body);
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    { config: PUBLIC_ACCESS, schema: { body: passwordResetSchema, response: SESSION_RESPONSE } },
    async (request) => {
      await throttleProof(request, request.body.proof);
      return resetPassword(context, request.body.proof, request.body.password);
    },
  );
}

export function registerAuthRoutes(app: App, context: ServerContext): void {
  registerPasswordRoutes(app, context);
  registerEmailRequestRoute(app, context, '/auth/email-link', 'sign_in');
  registerEmailRequestRoute(app, context, '/auth/password-reset', 'password_reset');
  registerEmailConfirmRoutes(app, context);

  app.post(
    '/auth/sign-out',
    { schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteSession(context.db, requireCaller(request).tokenHash);
      return reply.status(204).send(null);
    },
  );
}
