import * as z from 'zod';

/** Stricter than `Number`, which reads "" as 0 and accepts hexadecimal and exponents. */
export const decimalTextSchema = z
  .string()
  .regex(/^[+-]?\d{1,6}(\.\d+)?$/)
  .transform(Number);

/** An array schema that drops invalid items instead of rejecting the array. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}

/** Parses a JSON response body. Throws a one-line error when it does not match `schema`. */
export function parseJsonBody<Value>(body: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(body));
  if (result.success) return result.data;
  const paths = result.error.issues.map((issue) => issue.path.join('.') || 'the root');
  throw new Error(`Response body is invalid at ${paths.slice(0, 3).join(', ')}`);
}
