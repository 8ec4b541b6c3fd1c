import type { ReactElement } from 'react';

import { translate } from '../i18n/translate';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface FailureScreenProps {
  kind: 'bootFailure' | 'crash';
  onRetry: () => void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="lifebuoy"
        title={translate(`shell.${kind}.title`)}
        message={translate(`shell.${kind}.message`)}
        action={{ label: translate('common.retry'), onPress: onRetry }}
        testID={`shell.${kind}`}
      />
    </Screen>
  );
}
