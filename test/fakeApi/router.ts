import * as z from 'zod';

import type { FakeState } from './state';
import { HttpError } from '../../server/http/httpError';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  headers: Record<string, string | undefined>;
  token?: string;
  body?: unknown;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Keyed by method and path, as in `PUT /boats/:id`. A path has at most one parameter. */
export type FakeRoutes = Record<
  string,
  (state: FakeState, request: FakeRequest & { id: string }) => FakeResponse
>;

export const NO_CONTENT = { status: 204 };

export function encodeResponse<Schema extends z.ZodType>(
  schema: Schema,
  value: z.output<Schema>,
  status = 200,
): FakeResponse {
  return { status, body: z.encode(schema, value) };
}

export function requireSession(state: FakeState, { token = '' }: FakeRequest) {
  const session = state.sessionsByToken.get(token);
  if (!session) throw new HttpError(401, 'unauthorized', 'Sign in to continue.');
  return session;
}

export function requireSubscriber(state: FakeState, request: FakeRequest) {
  const { account } = requireSession(state, request);
  if (account.user.isPro) return account;
  throw new HttpError(403, 'subscription_required', 'This needs a subscription.');
}

function convertError(error: unknown): FakeResponse {
  if (error instanceof z.ZodError) {
    const [{ message, path }] = error.issues;
    return { status: 400, body: { code: 'invalid_request', message, field: path.at(-1) } };
  }
  if (!(error instanceof HttpError)) throw error;
  const { statusCode, code, message, details } = error;
  return { status: statusCode, body: { code, message, field: details.field } };
}

export function routeRequest(routes: FakeRoutes, state: FakeState, request: FakeRequest) {
  try {
    for (const [route, handleRequest] of Object.entries(routes)) {
      const pattern = new RegExp(`^${route.replace(':id', '([^/]+)')}$`);
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) return handleRequest(state, { ...request, id: match[1] });
    }
    throw new HttpError(404, 'not_found', "We couldn't find that.");
  } catch (error) {
    return convertError(error);
  }
}
