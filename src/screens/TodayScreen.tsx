import type { ReactElement } from 'react';

import { translate } from '../i18n/translate';
import { Screen } from '../ui/Screen';

export function TodayScreen(): ReactElement {
  return <Screen title={translate('shell.tabs.Today')} testID="today.screen" />;
}
