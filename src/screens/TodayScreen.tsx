import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Favorite } from '../../core/schemas/account';
import { BoatPicker } from '../features/conditions/BoatPicker';
import { ConditionsContent } from '../features/conditions/ConditionsContent';
import { ConditionsLayout } from '../features/conditions/ConditionsLayout';
import { LaunchShortcuts } from '../features/today/LaunchShortcuts';
import { TodayHeader } from '../features/today/TodayHeader';
import { useLaunchConditions } from '../hooks/useLaunchConditions';
import { translate } from '../i18n/translate';
import { selectActiveFavorite, useAccountStore } from '../store/accountStore';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function TodayScreen(): ReactElement {
  const favorite = useAccountStore(selectActiveFavorite);
  return favorite ? <ActiveLaunch favorite={favorite} /> : <NoLaunch />;
}

function ActiveLaunch({ favorite }: { favorite: Favorite }): ReactElement {
  const launchConditions = useLaunchConditions(favorite.launchId);
  return (
    <ConditionsLayout
      launchConditions={launchConditions}
      controls={
        <>
          <TodayHeader favorite={favorite} launchConditions={launchConditions} />
          <BoatPicker />
        </>
      }
      testID="today.screen"
    >
      <ConditionsContent launchConditions={launchConditions} ActionsComponent={LaunchShortcuts} />
    </ConditionsLayout>
  );
}

function NoLaunch(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={translate('shell.tabs.Today')} testID="today.screen">
      <EmptyState
        icon="map-marker-plus"
        title={translate('today.empty.title')}
        message={translate('today.empty.message')}
        action={{
          label: translate('today.findLaunch'),
          onPress: () => navigation.navigate('LaunchSearch'),
          testID: 'today.empty.action',
        }}
        testID="today.empty"
      />
    </Screen>
  );
}
