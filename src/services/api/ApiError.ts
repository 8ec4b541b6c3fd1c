import { isAxiosError } from 'axios';

import { type ApiErrorBody, apiErrorSchema } from '../../../core/schemas/apiError';
import { translate } from '../../i18n/translate';

/** A failed API request. `message` is fit to show to the user. */
export class ApiError extends Error {
  /** The server's error code, or `unreachable`, `timeout`, `bad_response` or `session_changed`. */
  readonly code: string;
  readonly field: string | undefined;
  /** Undefined when no error response arrived. */
  readonly status: number | undefined;

  constructor({ code, message, field }: ApiErrorBody, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.status = status;
  }
}

type ClientErrorCode = 'unreachable' | 'timeout' | 'bad_response' | 'session_changed';

export function createClientError(code: ClientErrorCode, status?: number): ApiError {
  return new ApiError({ code, message: translate(`apiError.${code}`) }, status);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return createClientError('bad_response');
  if (!error.response) {
    return createClientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  const { status } = error.response;
  const body = apiErrorSchema.safeParse(error.response.data);
  return body.success ? new ApiError(body.data, status) : createClientError('bad_response', status);
}

/** Welcome explains an ended session, so such an error needs no message of its own. */
export function isSessionEndedError({ code, status }: ApiError): boolean {
  return code === 'session_changed' || status === 401;
}
