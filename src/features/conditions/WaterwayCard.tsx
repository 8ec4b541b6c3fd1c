import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerdictRow } from './VerdictRow';
import type { WaterwayReport } from '../../../core/report/types';
import type { Instant } from '../../../core/schemas/primitives';
import { formatAge } from '../../../core/time/formatAge';
import type { CurrentAssessment, KnownVerdict } from '../../../core/verdict/types';
import { translate } from '../../i18n/translate';
import type { ColorName } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';

const READOUT_FACTORS = ['wind', 'gust', 'wave', 'visibility'] as const;

interface WaterwayCardProps {
  report: WaterwayReport;
  now: Instant;
  onPress: () => void;
}

export function WaterwayCard({ report, now, onPress }: WaterwayCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { waterway, title, subtitle, reason, figures, current } = report;
  const testID = `today.card.${waterway.id}`;
  return (
    <Card
      onPress={onPress}
      aria-label={translate(`conditions.card.${current.isStale ? 'staleLabel' : 'label'}`, {
        title,
        verdict: translate(`verdict.${current.verdict}`),
        reason,
      })}
      accessibilityHint={translate('conditions.card.hint')}
      testID={testID}
    >
      <VerdictRow
        title={title}
        titleVariant="section"
        details={[subtitle]}
        verdict={current.verdict}
        isStale={current.isStale}
        chipSize="large"
        testID={testID}
      />
      <Text testID={`${testID}.reason`}>{reason}</Text>
      <View style={styles.readouts}>
        {READOUT_FACTORS.map((factor) => (
          <Readout
            key={factor}
            label={translate(`conditions.factors.${factor}`)}
            value={figures[factor]}
            unit={translate(`conditions.units.${factor}`)}
            color={getFigureColor(current.factorVerdicts[factor])}
            style={isLargeText ? styles.halfWidth : styles.quarterWidth}
            testID={`${testID}.${factor}`}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="muted" style={styles.age} testID={`${testID}.age`}>
          {describeReadingAge(current, now)}
        </Text>
        <Text variant="captionStrong" color="accent">
          {translate('conditions.card.why')}
        </Text>
        <Icon name="chevron-right" size={18} color="accent" />
      </View>
    </Card>
  );
}

function getFigureColor(verdict: KnownVerdict | null): ColorName {
  return verdict === 'caution' || verdict === 'nogo' ? verdict : 'text';
}

function describeReadingAge(current: CurrentAssessment, now: Instant): string {
  if (!current.readings.wind && !current.readings.wave) {
    return translate('conditions.card.noReadings');
  }
  const age = formatAge(now - current.observedAt);
  return translate(`conditions.card.${current.isForecastOnly ? 'forecast' : 'observed'}`, { age });
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  quarterWidth: { flexGrow: 1, minWidth: '22%' },
  halfWidth: { minWidth: '50%' },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  age: { flex: 1 },
});
