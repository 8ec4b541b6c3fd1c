import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

import { HttpError, INVALID_REQUEST_MESSAGE } from './httpError';

/** Replaces zod's default messages, which are not fit to show. A schema's own message wins. */
const PARSE_OPTIONS = { error: () => INVALID_REQUEST_MESSAGE };

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const result = schema.safeParse(data, PARSE_OPTIONS);
    if (result.success) return { value: result.data };

    const [issue] = result.error.issues;
    const field = issue?.path.findLast((key) => typeof key === 'string');
    const message = issue?.message ?? INVALID_REQUEST_MESSAGE;
    return { error: new HttpError(400, 'invalid_request', message, { field }) };
  };
