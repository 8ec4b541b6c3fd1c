import { create } from 'zustand';

import { registerUserStore } from './userData';

/** Carries a typed address between the sign-in screens. A route param would put it in the URL. */
const draftEmailStore = create(() => ({ email: '' }));
registerUserStore(draftEmailStore);

export function getDraftEmail(): string {
  return draftEmailStore.getState().email;
}

export function setDraftEmail(email: string): void {
  draftEmailStore.setState({ email });
}
