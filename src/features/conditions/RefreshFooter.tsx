import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeAndDay, getForeignZoneName } from './timeText';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

interface RefreshFooterProps {
  snapshot: ConditionsSnapshot;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The time of the last check, and a refresh control that needs no gesture. */
export function RefreshFooter({
  snapshot,
  isRefreshing,
  onRefresh,
}: RefreshFooterProps): ReactElement {
  const time = formatTimeAndDay(snapshot.conditions.checkedAt, snapshot);
  const zone = getForeignZoneName(snapshot);
  return (
    <View style={styles.footer}>
      <View style={styles.text} testID="today.checked">
        <Text variant="caption" color="muted">
          {translate('conditions.checked', { time })}
        </Text>
        {zone !== null && (
          <Text variant="caption" color="muted">
            {translate('conditions.zoneNote', { zone })}
          </Text>
        )}
      </View>
      <IconButton
        icon="refresh"
        label={translate('conditions.refresh')}
        disabled={isRefreshing}
        onPress={onRefresh}
        testID="today.refresh"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  text: { flex: 1 },
});
