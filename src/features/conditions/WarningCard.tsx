import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWarningPeriod } from './warningText';
import type { Warning } from '../../../core/schemas/conditions';
import { rateWarning } from '../../../core/verdict/warnings';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface WarningCardProps {
  warning: Warning;
  snapshot: ConditionsSnapshot;
  onPress: () => void;
}

export function WarningCard({ warning, snapshot, onPress }: WarningCardProps): ReactElement {
  const isNogoNow = warning.onset <= snapshot.now && rateWarning(warning, 'nearshore') === 'nogo';
  return (
    <Card onPress={onPress} style={styles.card} testID="today.warning">
      <Icon name="flag-triangle" size={26} color={isNogoNow ? 'nogo' : 'cautionGraphic'} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{warning.event}</Text>
        <Text variant="control">{describeWarningPeriod(warning, snapshot)}</Text>
        {warning.headline !== warning.event && (
          <Text variant="caption" color="muted">
            {warning.headline}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
