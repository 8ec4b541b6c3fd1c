import type { FastifyLoggerOptions } from 'fastify';

/** Allowlists that keep tokens, passwords, addresses and positions out of the log. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  // The route pattern replaces the URL, whose query and launch ID both reveal a position.
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  // Omits other properties: a PostgreSQL error quotes row values in `detail`.
  err: (error) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
