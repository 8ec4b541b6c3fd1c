import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import { fastify, type onRequestHookHandler } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { App } from './app';
import { compileValidator } from './compileValidator';
import { handleError } from './handleError';
import { HttpError } from './httpError';
import { LOG_SERIALIZERS } from './logSerializers';
import { registerOpenApi } from './openApi';
import { SECOND_MS } from '../../core/time/durations';
import type { Settings } from '../settings';

const MAX_BODY_BYTES = 16 * 1024;
/** Fastify's default of 100 is shorter than the longest catalog ID. */
const MAX_PATH_PARAMETER_LENGTH = 200;
const REQUEST_READ_TIMEOUT_MS = 30 * SECOND_MS;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** HTTP clients add a default `Content-Type` to requests with no body, which Fastify rejects. */
const ignoreEmptyBodyType: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
  done();
};

async function registerPlugins(app: App, settings: Settings): Promise<void> {
  // Any origin may call the API: it authenticates by header and sets no cookie.
  await app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Date', 'ETag', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(fastifyHelmet);
  await app.register(fastifyCompress, { globalDecompression: false });
  await app.register(fastifyRateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new HttpError(429, 'too_many_requests', 'Too many requests. Try again in a minute.'),
  });
}

/** Creates the HTTP layer that all routes share. */
export async function createHttpApp(settings: Settings): Promise<App> {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
    logger: { level: settings.logLevel, serializers: LOG_SERIALIZERS },
    requestTimeout: REQUEST_READ_TIMEOUT_MS,
    // Fastify's 503 body is not an API error, so requests on open connections are served instead.
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    trustProxy: settings.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('onRequest', ignoreEmptyBodyType);
  app.addHook('preClose', (done) => {
    // `close` ends only idle connections. A busy one would stay open after its response.
    app.server.keepAliveTimeout = 1;
    done();
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', "We couldn't find that.");
  });

  await registerPlugins(app, settings);
  await registerOpenApi(app);
  return app;
}
