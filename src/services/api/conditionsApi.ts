import * as z from 'zod';

import { requestJson } from './client';
import { type Conditions, conditionsSchema } from '../../../core/schemas/conditions';

/** The rules throw on a waterway without data, which would crash every start from the cache. */
export const completeConditionsSchema = conditionsSchema.refine(({ launch, waterways }) =>
  launch.waterways.every(({ id }) => waterways.some(({ waterwayId }) => waterwayId === id)),
);

/** Omits the server's verdicts: the device assesses the conditions itself as they age. */
const responseSchema = z.object({ conditions: completeConditionsSchema });

/** The route to read. `outlook` needs a subscription and extends the forecast to seven days. */
export const conditionsScopeSchema = z.enum(['status', 'outlook']);
export type ConditionsScope = z.infer<typeof conditionsScopeSchema>;

export async function fetchConditions(
  launchId: string,
  scope: ConditionsScope,
): Promise<Conditions> {
  const url = `/launches/${encodeURIComponent(launchId)}/${scope}`;
  const { conditions } = await requestJson(responseSchema, { url });
  return conditions;
}
