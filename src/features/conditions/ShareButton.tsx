import type { ReactElement } from 'react';

import { composeShareText } from '../../../core/report/composeShareText';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { shareText } from '../../services/shareText';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';

export function ShareButton({ request, report }: BoatReport): ReactElement {
  async function shareReport(): Promise<void> {
    const result = await shareText(composeShareText(request, report));
    if (result === 'copied') showToast(translate('conditions.share.copied'));
    if (result === 'failed') showToast(translate('conditions.share.failed'), 'error');
  }

  return (
    <IconButton
      icon="share-variant"
      label={translate('conditions.share.label')}
      onPress={() => void shareReport()}
      testID="today.share"
    />
  );
}
