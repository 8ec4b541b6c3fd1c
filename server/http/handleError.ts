import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { createDatabaseOutageError, HttpError, INVALID_REQUEST_MESSAGE } from './httpError';
import type { ApiErrorBody } from '../../core/schemas/apiError';
import { isDatabaseOutage } from '../db/isDatabaseOutage';

/** Fastify's own messages can quote the request, so none of them is passed on. */
function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new HttpError(413, 'body_too_large', 'That request is too large.');
  if (statusCode < 500) {
    return new HttpError(statusCode, 'invalid_request', INVALID_REQUEST_MESSAGE);
  }
  // The database is the only service whose errors the routes do not convert themselves.
  if (isDatabaseOutage(error)) return createDatabaseOutageError();
  return new HttpError(500, 'server_error', 'Something went wrong on our end. Try again shortly.');
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = convertToHttpError(error);
  if (statusCode >= 500 && !(error instanceof HttpError)) {
    request.log.error({ err: error }, 'request failed');
  }

  const body: ApiErrorBody = { code, message, field: details.field };
  reply
    .status(statusCode)
    .headers(details.headers ?? {})
    .send(body);
}
