import type { Readable } from 'node:stream';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

interface JsonBody {
  getPlain(): string | Readable;
  getGzipped(): Buffer;
}

/** Sends JSON that is already serialized. The compression plugin skips an encoded response. */
export function sendPrecompressed(reply: FastifyReply, body: JsonBody): FastifyReply {
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!acceptsGzip) return reply.send(body.getPlain());
  return reply.header('content-encoding', 'gzip').send(body.getGzipped());
}
