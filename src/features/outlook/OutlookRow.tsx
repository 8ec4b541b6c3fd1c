import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDay, describeWindow, formatRange } from './outlookText';
import { WaterwayChip } from './WaterwayChip';
import { requireDefined } from '../../../core/requireDefined';
import type { OutlookDay } from '../../../core/schemas/status';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { VerdictRow } from '../conditions/VerdictRow';

interface OutlookRowProps extends BoatReport {
  day: OutlookDay;
}

export function OutlookRow({ day, request, report }: OutlookRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, subtitle } = describeDay(day.day, request);
  const isStale = request.isStale || report.isStale;
  const results = day.results.map((result, index) => ({
    ...result,
    title: requireDefined(report.waterways[index], `waterway ${result.waterwayId}`).title,
  }));

  return (
    <Card
      aria-expanded={isExpanded}
      accessibilityHint={translate('outlook.hint')}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
      testID="outlook.row"
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <VerdictRow
            title={title}
            titleVariant="section"
            details={[
              day.isWaveDataMissing ? `${subtitle} ${translate('outlook.noWaveData')}` : subtitle,
            ]}
            verdict={day.verdict}
            isStale={isStale}
            testID={`outlook.${day.day}`}
          />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </View>
      <View style={styles.chips}>
        {results.map((result) => (
          <WaterwayChip
            key={result.waterwayId}
            title={result.title}
            verdict={result.verdict}
            isStale={isStale}
          />
        ))}
      </View>
      <View style={styles.figures}>
        <Figure
          label={translate('conditions.factors.wind')}
          value={formatRange('wind', day.windKt)}
        />
        <Figure
          label={translate('conditions.factors.wave')}
          value={formatRange('wave', day.waveFt)}
        />
        <Figure label={translate('conditions.window.title')} value={describeWindow(day, request)} />
      </View>
      {isExpanded &&
        results.map((result) => (
          <View key={result.waterwayId} style={styles.reason}>
            <Divider />
            <VerdictRow
              title={result.title}

              verdict={result.verdict}
              isStale={isStale}
              testID={`outlook.${day.day}.${result.waterwayId}`}
            />
            <Text testID="outlook.reason">{result.reason}</Text>
          </View>
        ))}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.figure}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="control">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.xs },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    marginTop: 2,
  },
  figure: { minWidth: '24%', maxWidth: '100%' },
  reason: { gap: SPACING.sm, paddingVertical: 2 },
});
