import type { FastifyRequest } from 'fastify';

import { type Caller, resumeSession } from './sessions';
import { createUnauthorizedError } from './users';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * `required`, the default, needs a valid token. `optional` accepts a request with no token but
     * rejects an invalid one. `public` ignores the token.
     */
    access?: 'required' | 'optional' | 'public';
  }

  interface FastifyRequest {
    caller: Caller | null;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the request's authenticated sender, or throws a 401 error when there is none. */
export function requireCaller(request: FastifyRequest): Caller {
  if (!request.caller) throw createUnauthorizedError();
  return request.caller;
}

export function registerAuthentication(app: App, context: ServerContext): void {
  app.decorateRequest('caller', null);
  // `preParsing` runs after the rate limiter and before the body is read.
  app.addHook('preParsing', async (request, reply) => {
    const { access = 'required' } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;

    // Keeps user data out of the phone's HTTP cache, which a sign-out does not clear.
    reply.header('cache-control', 'no-store');
    const { authorization } = request.headers;
    if (access === 'optional' && authorization === undefined) return;

    const token = authorization?.match(BEARER_PATTERN)?.[1];
    request.caller = token ? await resumeSession(context, token) : null;
    if (!request.caller) throw createUnauthorizedError();
  });
}
