import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeAndDay } from './timeText';
import { WarningCard } from './WarningCard';
import { WarningDetail } from './WarningDetail';
import type { Warning } from '../../../core/schemas/conditions';
import { isExpired } from '../../../core/verdict/age';
import { listWarnings } from '../../../core/verdict/warnings';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { MessageCard } from '../../ui/MessageCard';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

export function WarningList({ snapshot }: { snapshot: ConditionsSnapshot }): ReactElement {
  const [selectedWarning, setSelectedWarning] = useState<Warning | null>(null);
  const warnings = listWarnings(snapshot.conditions, snapshot.now);
  const isComplete = isWarningListComplete(snapshot);

  return (
    <View style={styles.list} testID="today.warnings">
      {warnings.map((warning) => (
        <WarningCard
          key={warning.id}
          warning={warning}
          snapshot={snapshot}
          onPress={() => setSelectedWarning(warning)}
        />
      ))}
      {isComplete && warnings.length === 0 && (
        <MessageCard icon="flag-off-outline" message={describeNoWarnings(snapshot)} />
      )}
      {!isComplete && (
        <Notice
          tone="caution"
          title={translate('conditions.warnings.uncheckedTitle')}
          message={translate('conditions.warnings.uncheckedMessage')}
        />
      )}
      <Sheet
        isOpen={selectedWarning !== null}
        onClose={() => setSelectedWarning(null)}
        label={translate('conditions.warnings.title')}
        title={selectedWarning?.event}
        testID="warning.sheet"
      >
        {selectedWarning && <WarningDetail warning={selectedWarning} snapshot={snapshot} />}
      </Sheet>
    </View>
  );
}

/** A warning that ended after the check may have been extended, so it also counts as unchecked. */
function isWarningListComplete({ conditions, now }: ConditionsSnapshot): boolean {
  return (
    !isExpired(conditions.checkedAt, now) &&
    conditions.waterways.every(({ warningCoverage }) => warningCoverage === 'checked') &&
    listWarnings(conditions, conditions.checkedAt).every(({ expires }) => expires > now)
  );
}

function describeNoWarnings(snapshot: ConditionsSnapshot): string {
  const { checkedAt } = snapshot.conditions;
  return snapshot.isStale
    ? translate('conditions.warnings.noneAtCheck', { time: formatTimeAndDay(checkedAt, snapshot) })
    : translate('conditions.warnings.none');
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
