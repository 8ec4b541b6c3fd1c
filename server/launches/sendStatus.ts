import type { FastifyReply } from 'fastify';

import { createGzipPrefix, finishGzip, type GzipPrefix } from './gzipPrefix';
import { sendPrecompressed } from './sendPrecompressed';
import { type Conditions, conditionsSchema } from '../../core/schemas/conditions';
import { type StatusResponse, statusResponseSchema } from '../../core/schemas/status';

const prefixesByConditions = new WeakMap<Conditions, GzipPrefix>();

function getBodyPrefix(conditions: Conditions): GzipPrefix {
  let prefix = prefixesByConditions.get(conditions);
  if (!prefix) {
    const conditionsJson = JSON.stringify(conditionsSchema.encode(conditions));
    prefix = createGzipPrefix(`{"conditions":${conditionsJson},`);
    prefixesByConditions.set(conditions, prefix);
  }
  return prefix;
}

/**
 * `conditions` is nine tenths of the body and equal for all users of a launch. Serializing and
 * compressing it would be most of each request's cost, so that happens once per object.
 */
export function sendStatus(reply: FastifyReply, status: StatusResponse): FastifyReply {
  const prefix = getBodyPrefix(status.conditions);
  const resultsJson = JSON.stringify(statusResponseSchema.shape.results.encode(status.results));
  const suffix = `"results":${resultsJson}}`;
  return sendPrecompressed(reply, {
    getPlain: () => prefix.text + suffix,
    getGzipped: () => finishGzip(prefix, suffix),
  });
}
