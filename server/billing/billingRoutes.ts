import { redeemReceipt } from './entitlements';
import { accountSchema } from '../../core/schemas/account';
import { receiptRequestSchema } from '../../core/schemas/subscription';
import { requireCaller } from '../accounts/authentication';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerBillingRoutes(app: App, context: ServerContext): void {
  app.put(
    '/account/subscription',
    { schema: { body: receiptRequestSchema, response: { 200: accountSchema } } },
    (request) => redeemReceipt(context, requireCaller(request).user.id, request.body.receipt),
  );
}
