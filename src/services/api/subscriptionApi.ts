import { requestJson } from './client';
import { type Account, accountSchema } from '../../../core/schemas/account';
import type { Receipt } from '../billing';

export function redeemReceipt(receipt: Receipt): Promise<Account> {
  return requestJson(accountSchema, {
    method: 'PUT',
    url: '/account/subscription',
    data: { receipt },
  });
}
