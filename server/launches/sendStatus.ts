import type { FastifyReply } from 'fastify';
import type * as z from 'zod';

import { createGzipPrefix, finishGzip, type GzipPrefix } from './gzipPrefix';
import { sendPrecompressed } from './sendPrecompressed';
import { type Conditions, conditionsSchema } from '../../core/schemas/conditions';
import type { StatusResponse, StatusResult, statusResultSchema } from '../../core/schemas/status';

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

/** Equivalent to `statusResultSchema.encode`, without validating a value that is already typed. */
function encodeResult(result: StatusResult): z.input<typeof statusResultSchema> {
  return { ...result, computedAt: new Date(result.computedAt).toISOString() };
}

/**
 * `conditions` is nine tenths of the body and equal for all users of a launch. Serializing and
 * compressing it would be most of each request's cost, so that happens once per object.
 */
export function sendStatus(reply: FastifyReply, status: StatusResponse): FastifyReply {
  const prefix = getBodyPrefix(status.conditions);
  const suffix = `"results":${JSON.stringify(status.results.map(encodeResult))}}`;
  return sendPrecompressed(reply, finishGzip(prefix, suffix));
}
