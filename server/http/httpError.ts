export const INVALID_REQUEST_MESSAGE = "We couldn't read that request.";

interface HttpErrorDetails {
  /** The request field that caused the error. */
  field?: string;
  headers?: Record<string, string | number>;
}

/** An expected failure. `message` is sent to the client, which shows it to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

export function createDatabaseOutageError(): HttpError {
  return new HttpError(
    503,
    'database_unavailable',
    'Ramp Call is down for a moment. Try again shortly.',
  );
}
