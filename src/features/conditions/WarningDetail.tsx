import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeWarningPeriod, unwrapLines } from './warningText';
import type { Warning } from '../../../core/schemas/conditions';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';

interface WarningDetailProps {
  warning: Warning;
  snapshot: ConditionsSnapshot;
}

export function WarningDetail({ warning, snapshot }: WarningDetailProps): ReactElement {
  const waterways = snapshot.conditions.launch.waterways
    .filter(({ id }) => warning.waterwayIds.includes(id))
    .map(({ name }) => name)
    .join(' · ');
  return (
    <>
      <View>
        <Text variant="bodyStrong">{describeWarningPeriod(warning, snapshot)}</Text>
        <Text variant="caption" color="muted">
          {translate('conditions.warnings.appliesTo', { waterways })}
        </Text>
      </View>
      <Divider />
      <Text variant="control" selectable>
        {warning.headline}
      </Text>
      <Text selectable testID="warning.text">
        {unwrapLines(warning.text)}
      </Text>
    </>
  );
}
