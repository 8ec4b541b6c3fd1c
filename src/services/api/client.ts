import { type AxiosRequestConfig, type AxiosResponse, create } from 'axios';
import type { ImageSource } from 'expo-image';
import type * as z from 'zod';

import { createClientError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

type ApiSession = { token: string; onUnauthorized: () => void; onSubscriptionRequired: () => void };

type ApiRequest = AxiosRequestConfig & {
  /** Replaces the current session's token. Null sends none. */
  token?: string | null;
};

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let currentSession: ApiSession | null = null;

export function setApiBaseUrl(baseUrl: string): void {
  httpClient.defaults.baseURL = baseUrl;
}

export function setApiSession(session: ApiSession | null): void {
  currentSession = session;
}

export function hasApiSession(): boolean {
  return currentSession !== null;
}

/**
 * Rejects with an `ApiError`. A response that outlives the session that requested it is rejected
 * with `session_changed`, so that it cannot restore a signed-out user's data.
 */
export async function sendRequest({
  token,
  ...config
}: ApiRequest): Promise<AxiosResponse<unknown>> {
  const session = token === undefined ? currentSession : null;
  const bearerToken = session?.token ?? token;
  const assertSessionUnchanged = (): void => {
    if (session && session !== currentSession) throw createClientError('session_changed');
  };

  try {
    return await httpClient
      .request({
        ...config,
        headers: { ...config.headers, Authorization: bearerToken && `Bearer ${bearerToken}` },
      })
      .finally(assertSessionUnchanged);
  } catch (cause) {
    const error = toApiError(cause);
    if (error.status === 401) session?.onUnauthorized();
    if (error.code === 'subscription_required') session?.onSubscriptionRequired();
    throw error;
  }
}

/** Returns the address and credentials with which expo-image can load an image from the API. */
export function buildImageSource(request: Pick<ApiRequest, 'url' | 'params'>): ImageSource | null {
  if (!currentSession) return null;
  return {
    uri: httpClient.getUri(request),
    headers: { Authorization: `Bearer ${currentSession.token}` },
  };
}

/** As `sendRequest`, and decodes the response body with `schema`. */
export async function requestJson<Schema extends z.ZodType>(
  schema: Schema,
  request: ApiRequest,
): Promise<z.output<Schema>> {
  const response = await sendRequest(request);
  const body = schema.safeParse(response.data);
  if (!body.success) throw createClientError('bad_response');
  return body.data;
}
