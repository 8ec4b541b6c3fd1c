import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SUBSCRIBER_TABS } from './launchTabs';
import { translate } from '../../i18n/translate';
import type { LaunchTab } from '../../routes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { FeatureButton } from '../subscription/FeatureButton';
import { FEATURE_ICONS } from '../subscription/subscriberFeatures';

interface LaunchTabBarProps {
  selectedTab: LaunchTab;
  isSubscriber: boolean;
  onSelect: (tab: LaunchTab) => void;
}

export function LaunchTabBar({
  selectedTab,
  isSubscriber,
  onSelect,
}: LaunchTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {(['today', ...SUBSCRIBER_TABS] as const).map((tab) => (
        <FeatureButton
          key={tab}
          label={translate(`launchTabs.${tab}`)}
          icon={tab === 'today' ? 'waves' : FEATURE_ICONS[tab]}
          isLocked={tab !== 'today' && !isSubscriber}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          testID={`launch.tab.${tab}`}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    marginTop: -SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
