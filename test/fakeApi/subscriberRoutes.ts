import { randomUUID } from 'node:crypto';

import { requireLaunch } from './accountRoutes';
import {
  encodeResponse,
  type FakeRoutes,
  NO_CONTENT,
  requireSession,
  requireSubscriber,
} from './router';
import { accountSchema } from '../../core/schemas/account';
import { routeInputSchema, routeListSchema, routeSchema } from '../../core/schemas/route';
import { INVALID_RECEIPT_MESSAGE, receiptRequestSchema } from '../../core/schemas/subscription';
import { HttpError } from '../../server/http/httpError';

export const subscriberRoutes: FakeRoutes = {
  'PUT /account/subscription': (state, request) => {
    const { account } = requireSession(state, request);
    const { receipt } = receiptRequestSchema.parse(request.body);
    const purchase = state.purchasesByReceipt.get(receipt);
    if (!purchase) throw new HttpError(400, 'invalid_receipt', INVALID_RECEIPT_MESSAGE);

    purchase.userId ??= account.user.id;
    if (purchase.userId !== account.user.id) {
      throw new HttpError(
        409,
        'receipt_in_use',
        'That subscription belongs to another Ramp Call account.',
      );
    }
    account.user.isPro = true;
    return encodeResponse(accountSchema, account);
  },

  'GET /routes': (state, request) => {
    const { user } = requireSubscriber(state, request);
    const routes = state.routes.filter(({ userId }) => userId === user.id);
    return encodeResponse(routeListSchema, { routes });
  },

  'POST /routes': (state, request) => {
    const { user } = requireSubscriber(state, request);
    const { launchId, waterwayIds } = routeInputSchema.parse(request.body);
    const reachableIds = requireLaunch(state, launchId).waterways.map(({ id }) => id);
    if (!waterwayIds.every((id) => reachableIds.includes(id))) {
      throw new HttpError(
        400,
        'invalid_request',
        "That route uses a waterway that this launch doesn't reach.",
      );
    }

    const equalRoute = state.routes.find(
      (route) =>
        route.userId === user.id &&
        route.launchId === launchId &&
        route.waterwayIds.join() === waterwayIds.join(),
    );
    const route = equalRoute ?? { id: randomUUID(), userId: user.id, launchId, waterwayIds };
    if (!equalRoute) state.routes.unshift(route);
    return encodeResponse(routeSchema, route, 201);
  },

  'DELETE /routes/:id': (state, request) => {
    const { user } = requireSubscriber(state, request);
    const index = state.routes.findIndex(
      ({ id, userId }) => id === request.id && userId === user.id,
    );
    if (index === -1) throw new HttpError(404, 'route_not_found', 'That route is no longer saved.');
    state.routes.splice(index, 1);
    return NO_CONTENT;
  },
};
