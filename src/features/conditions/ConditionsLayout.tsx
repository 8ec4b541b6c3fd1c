import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { RefreshFooter } from './RefreshFooter';
import { StaleLabel } from './StaleLabel';
import type { LaunchConditions } from '../../hooks/useLaunchConditions';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { useWidthClass } from '../../theme/useWidthClass';
import { Deferred } from '../../ui/Deferred';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';

const STALE_LABEL_INDEX = 1;

interface ConditionsLayoutProps extends ComponentProps<typeof Screen> {
  launchConditions: LaunchConditions;
  /** Scrolls with the content, above the stale label. */
  controls: ReactNode;
}

/** A screen with pull-to-refresh and a stale label that stays in view while the content scrolls. */
export function ConditionsLayout({
  launchConditions,
  controls,
  children,
  ...screenProps
}: ConditionsLayoutProps): ReactElement {
  const { colors } = useTheme();
  const widthClass = useWidthClass();
  // Automatic refreshes show no spinner.
  const [isUserRefreshing, setIsUserRefreshing] = useState(false);
  const { snapshot, boatReport, refresh } = launchConditions;
  const isStale = snapshot !== null && (snapshot.isStale || boatReport?.report.isStale === true);

  function handleRefresh(): void {
    setIsUserRefreshing(true);
    void refresh().then((error) => {
      setIsUserRefreshing(false);
      if (error) showToast(error.message, 'error');
    });
  }

  return (
    <Screen
      width={widthClass === 'expanded' ? 'wide' : 'regular'}
      stickyHeaderIndices={isStale ? [STALE_LABEL_INDEX] : []}
      refreshControl={
        <RefreshControl
          refreshing={isUserRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      {...screenProps}
    >
      <View style={styles.controls}>{controls}</View>
      {isStale && <StaleLabel snapshot={snapshot} />}
      {children}
      {snapshot && (
        <Deferred>
          <RefreshFooter
            snapshot={snapshot}
            isRefreshing={isUserRefreshing}
            onRefresh={handleRefresh}
          />
        </Deferred>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.md } });
