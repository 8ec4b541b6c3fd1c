import { createGunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Sends JSON that is already gzipped. The compression plugin skips an encoded response. */
export function sendPrecompressed(reply: FastifyReply, gzippedJson: Buffer): FastifyReply {
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!acceptsGzip) return reply.send(createGunzip().end(gzippedJson));
  return reply.header('content-encoding', 'gzip').send(gzippedJson);
}
