import * as z from 'zod';

export const INVALID_RECEIPT_MESSAGE = "The store didn't confirm that purchase.";

export const receiptRequestSchema = z.object({
  /** Up to 15,000 printable ASCII characters. */
  receipt: z.string(INVALID_RECEIPT_MESSAGE).regex(/^[ -~]{1,15000}$/, INVALID_RECEIPT_MESSAGE),
});
