import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import type { LaunchTab } from '../../routes';
import { selectIsSubscriber, useAccountStore } from '../../store/accountStore';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SUBSCRIBER_TABS } from '../launch/launchTabs';
import { FeatureButton } from '../subscription/FeatureButton';
import { FEATURE_ICONS } from '../subscription/subscriberFeatures';
import { TripStarter } from '../trip/TripStarter';

/** Today's row of links to Launch Detail's tabs and to Trip Mode. */
export function LaunchShortcuts({ request }: BoatReport): ReactElement {
  const navigation = useNavigation();
  const isSubscriber = useAccountStore(selectIsSubscriber);

  function openTab(tab: LaunchTab): void {
    navigation.navigate('LaunchDetail', { launchId: request.conditions.launch.id, tab });
    // The paywall opens above the tab, so that a purchase returns to it.
    if (!isSubscriber) navigation.navigate('Paywall');
  }

  return (
    <Card style={styles.row}>
      {SUBSCRIBER_TABS.map((tab) => (
        <FeatureButton
          key={tab}
          label={translate(`launchTabs.${tab}`)}
          icon={FEATURE_ICONS[tab]}
          isLocked={!isSubscriber}
          onPress={() => openTab(tab)}
          testID={`today.shortcut.${tab}`}
        />
      ))}
      <TripStarter
        request={request}
        renderButton={(props) => (
          <FeatureButton icon={FEATURE_ICONS.trip} testID="today.shortcut.trip" {...props} />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: 2 },
});
