import { useEffect, useState } from 'react';

import type { Billing, Plan } from '../../services/billing';

export interface PlanSelection {
  /** Null while loading. Empty when the store failed. */
  plans: readonly Plan[] | null;
  selectedPlan: Plan | undefined;
  selectPlan: (planId: string) => void;
  reloadPlans: () => void;
}

export function usePlans(billing: Billing): PlanSelection {
  const [plans, setPlans] = useState<readonly Plan[] | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  useEffect(() => {
    if (plans === null) billing.getPlans().then(setPlans, () => setPlans([]));
  }, [billing, plans]);

  return {
    plans,
    selectedPlan: plans?.find(({ id }) => id === selectedId) ?? plans?.[0],
    selectPlan: setSelectedId,
    reloadPlans: () => setPlans(null),
  };
}
