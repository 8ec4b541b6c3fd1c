import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { translate } from '../../i18n/translate';
import { EmptyState } from '../../ui/EmptyState';

export function NoMatchState({ isOnboarding }: { isOnboarding: boolean }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();

  function openMap(): void {
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  // The tabs are not mounted until onboarding ends.
  const action = isOnboarding
    ? { label: translate('search.noMatch.skip'), onPress: goBack }
    : { label: translate('search.noMatch.openMap'), onPress: openMap };
  return (
    <EmptyState
      icon="map-search"
      title={translate('search.noMatch.title')}
      message={translate(isOnboarding ? 'search.noMatch.onboarding' : 'search.noMatch.coverage')}
      action={{ ...action, testID: 'search.noMatch.action' }}
      testID="search.noMatch"
    />
  );
}
