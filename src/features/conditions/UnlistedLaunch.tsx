import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { EmptyState } from '../../ui/EmptyState';

export function UnlistedLaunch(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="map-marker-off"
      title={translate('conditions.unlisted.title')}
      message={translate('conditions.unlisted.message')}
      action={{
        label: translate('today.findLaunch'),
        onPress: () => navigation.navigate('LaunchSearch'),
      }}
      testID="today.unlisted"
    />
  );
}
