import type { ReactElement } from 'react';

import { translate } from '../i18n/translate';
import { resolveConfirmation, useConfirmationStore } from '../store/confirmationStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function ConfirmationHost(): ReactElement | null {
  const request = useConfirmationStore((state) => state.pending);
  if (!request) return null;
  return (
    <Dialog
      title={request.title}
      message={request.message}
      onDismiss={() => resolveConfirmation(false)}
      testID="confirmation"
    >
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'filled'}
        onPress={() => resolveConfirmation(true)}
        testID="confirmation.confirm"
      />
      <Button
        label={request.cancelLabel ?? translate('common.cancel')}
        variant="ghost"
        onPress={() => resolveConfirmation(false)}
        testID="confirmation.cancel"
      />
    </Dialog>
  );
}
