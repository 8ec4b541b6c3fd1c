import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../i18n/translate';
import type { TabParamList } from '../routes';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COLUMN_WIDTH, SPACING } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Today: 'waves',
  Map: 'map',
  Boats: 'sail-boat',
  Account: 'account-circle',
};

/** Keeps "Account" on one line in a quarter of a small phone's width. */
const MAX_LABEL_SCALE = 1.6;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.bar, safeAreaPadding]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = translate(`shell.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
              testID={`tab.${name}`}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <Text variant="tab" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH.regular,
    marginTop: -1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
}));
