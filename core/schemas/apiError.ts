import * as z from 'zod';

/** The body of every 4xx and 5xx response. `message` is fit to show to the user. */
export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The request field that caused the error, when there is one. */
  field: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
