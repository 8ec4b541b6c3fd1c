import type { ReactElement } from 'react';

import { BoatPicker } from '../features/conditions/BoatPicker';
import { ConditionsLayout } from '../features/conditions/ConditionsLayout';
import { ShareButton } from '../features/conditions/ShareButton';
import { FavoriteButton } from '../features/launch/FavoriteButton';
import { LaunchTabBar } from '../features/launch/LaunchTabBar';
import { LaunchTabContent } from '../features/launch/LaunchTabContent';
import { parseLaunchTab } from '../features/launch/launchTabs';
import { describeLaunch } from '../features/launch/launchText';
import { useLaunchSummary } from '../features/launch/useLaunchSummary';
import { LockedFeature } from '../features/subscription/LockedFeature';
import { TripBannerLayout } from '../features/trip/TripBannerLayout';
import { useGoBack } from '../hooks/useGoBack';
import { useLaunchConditions } from '../hooks/useLaunchConditions';
import type { LaunchTab, RootScreenProps } from '../routes';
import { selectIsSubscriber, useAccountStore } from '../store/accountStore';
import { Screen } from '../ui/Screen';

export function LaunchDetailScreen({
  navigation,
  route,
}: RootScreenProps<'LaunchDetail'>): ReactElement {
  const { launchId } = route.params;
  const tab = parseLaunchTab(route.params.tab);
  const isSubscriber = useAccountStore(selectIsSubscriber);
  const isLocked = tab !== 'today' && !isSubscriber;
  const goBack = useGoBack();
  const scope = tab === 'outlook' && isSubscriber ? 'outlook' : 'status';
  const launchConditions = useLaunchConditions(launchId, scope);
  const { snapshot, boatReport } = launchConditions;
  const launch = useLaunchSummary(launchId, snapshot);

  function selectTab(nextTab: LaunchTab): void {
    navigation.setParams({ tab: nextTab });
    if (nextTab !== 'today' && !isSubscriber) navigation.navigate('Paywall');
  }

  const screenProps = {
    title: launch?.name,
    subtitle: launch && describeLaunch(launch),
    onBack: goBack,
    headerAction: (
      <>
        {launch && <FavoriteButton launchId={launchId} />}
        {boatReport && <ShareButton {...boatReport} />}
      </>
    ),
    header: <LaunchTabBar selectedTab={tab} isSubscriber={isSubscriber} onSelect={selectTab} />,
    testID: 'launch.screen',
  };
  const content = isLocked ? (
    <LockedFeature feature={tab} />
  ) : (
    <LaunchTabContent tab={tab} launchConditions={launchConditions} />
  );
  // Each tab of each launch starts at the top, with state of its own.
  const key = `${launchId}/${tab}`;

  return (
    <TripBannerLayout>
      {isLocked || tab === 'camera' ? (
        <Screen key={key} {...screenProps}>
          {content}
        </Screen>
      ) : (
        <ConditionsLayout
          key={key}
          launchConditions={launchConditions}
          controls={<BoatPicker />}
          {...(tab !== 'today' && { width: 'regular' })}
          {...screenProps}
        >
          {content}
        </ConditionsLayout>
      )}
    </TripBannerLayout>
  );
}
