import { translate } from '../../i18n/translate';
import { useAccountStore } from '../../store/accountStore';
import { requestConfirmation } from '../../store/confirmationStore';
import { acknowledgeNotice, useSessionStore } from '../../store/sessionStore';

/**
 * Shows the advice notice before an account's first boat is saved, and resolves to false if the
 * user dismisses it. Verdicts need a boat, so skipping onboarding does not skip the notice.
 */
export async function requireNoticeAcknowledgment(): Promise<boolean> {
  const hasBoat = useAccountStore.getState().boats.length > 0;
  if (hasBoat || useSessionStore.getState().hasAcknowledgedNotice) return true;

  const isAcknowledged = await requestConfirmation({
    title: translate('onboarding.notice.title'),
    message: translate('onboarding.notice.message'),
    confirmLabel: translate('onboarding.notice.acknowledge'),
  });
  if (isAcknowledged) acknowledgeNotice();
  return isAcknowledged;
}
