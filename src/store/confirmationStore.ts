import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ pending: null }));

/** Resolves to false when the dialog is canceled, dismissed or replaced by another request. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ pending: { ...request, resolve } });
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}
