import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SubscriberFeature } from './subscriberFeatures';
import { translate } from '../../i18n/translate';
import { EmptyState } from '../../ui/EmptyState';

export function LockedFeature({ feature }: { feature: SubscriberFeature }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock"
      title={translate(`subscription.features.${feature}.title`)}
      message={translate(`subscription.features.${feature}.summary`)}
      action={{
        label: translate('subscription.seePlans'),
        onPress: () => navigation.navigate('Paywall'),
      }}
      testID="launch.locked"
    />
  );
}
