import { requireDefined } from '../../core/requireDefined';
import type { Billing, Plan, PurchaseResult, Receipt } from '../../src/services/billing';
import type { ControlClient } from '../control/controlClient';
import { readDeviceState, useDeviceStore } from '../device/deviceStore';
import { showSystemPrompt } from '../device/SystemPrompt';

const SAMPLE_PLANS: Plan[] = [
  { id: 'sandbox.monthly', period: 'monthly', displayPrice: '$4.99', price: 4.99 },
  { id: 'sandbox.annual', period: 'annual', displayPrice: '$34.99', price: 34.99 },
];

async function readReceipt(): Promise<Receipt | null> {
  return (await readDeviceState()).receipt;
}

/** The app's half of the sandbox store. Its receipts come from the development server. */
export function createFakeBilling(client: ControlClient): Billing {
  async function purchase(planId: string): Promise<PurchaseResult> {
    const { period, displayPrice } = requireDefined(
      SAMPLE_PLANS.find(({ id }) => id === planId),
      `plan ${planId}`,
    );
    const choiceId = await showSystemPrompt({
      title: 'Sandbox store',
      message: `Ramp Call, ${period}, ${displayPrice}. Nothing is charged.`,
      choices: [
        { id: 'confirm', label: 'Confirm the purchase' },
        { id: 'fail', label: 'Make it fail' },
        { id: 'cancel', label: 'Cancel' },
      ],
    });
    if (choiceId === 'fail') throw new Error('Sandbox purchase failed on request');
    if (choiceId !== 'confirm') return { status: 'canceled' };

    const { receipt } = await client.sendCommand<{ receipt: Receipt }>('/store/purchase', {
      period,
    });
    useDeviceStore.setState({ receipt });
    return { status: 'purchased', receipt };
  }

  return {
    getPlans: () => Promise.resolve(SAMPLE_PLANS),
    purchase,
    restore: readReceipt,
    entitlement: readReceipt,
  };
}
