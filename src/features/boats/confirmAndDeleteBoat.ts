import type { Boat } from '../../../core/schemas/boat';
import { translate } from '../../i18n/translate';
import { showApiError } from '../../services/api/showApiError';
import { deleteBoat, refreshAccount, useAccountStore } from '../../store/accountStore';
import { requestConfirmation } from '../../store/confirmationStore';
import { startOnboarding } from '../../store/sessionStore';

/** Resolves to true when the boat was deleted. Deleting the last one reopens onboarding. */
export async function confirmAndDeleteBoat({ id, name }: Boat): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: translate('boats.delete.title', { name }),
    message: translate('boats.delete.message'),
    confirmLabel: translate('boats.delete.action'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  try {
    await deleteBoat(id);
  } catch (error) {
    showApiError(error);
    // Another device may have deleted the boat already.
    void refreshAccount();
    return false;
  }
  if (useAccountStore.getState().boats.length === 0) startOnboarding('boat');
  return true;
}
