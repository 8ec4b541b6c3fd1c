import type { FastifyRequest } from 'fastify';

import { requireCaller } from '../accounts/authentication';
import type { Caller } from '../accounts/sessions';
import { HttpError } from '../http/httpError';

/** Returns the request's sender, or throws a 403 error when they have no subscription. */
export function requireSubscriber(request: FastifyRequest): Caller {
  const caller = requireCaller(request);
  if (!caller.user.isPro) {
    throw new HttpError(403, 'subscription_required', 'This needs a subscription.');
  }
  return caller;
}
