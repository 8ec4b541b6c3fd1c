import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTimeAndDay } from './timeText';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { LiveRegion } from '../../ui/LiveRegion';
import { Text } from '../../ui/Text';

export function StaleLabel({ snapshot }: { snapshot: ConditionsSnapshot }): ReactElement {
  const styles = useStyles();
  const time = formatTimeAndDay(snapshot.conditions.checkedAt, snapshot);
  const message = translate('conditions.stale', { time });
  return (
    <View style={styles.row}>
      <LiveRegion role="status" announcement={message} style={styles.label}>
        <Icon
          name={snapshot.hasRefreshFailed ? 'cloud-off-outline' : 'clock-outline'}
          size={18}
          color="muted"
        />
        <Text variant="control" color="muted" style={styles.text} testID="today.stale">
          {message}
        </Text>
      </LiveRegion>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.xs, backgroundColor: colors.canvas },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.unknownFill,
  },
  text: { flexShrink: 1 },
}));
