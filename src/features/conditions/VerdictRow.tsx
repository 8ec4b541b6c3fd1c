import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailLines } from './DetailLines';
import type { Verdict } from '../../../core/schemas/status';
import { SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Text } from '../../ui/Text';
import { VerdictChip } from '../../ui/VerdictChip';

interface VerdictRowProps {
  title: string;
  titleVariant?: TextVariant;
  details?: readonly string[];
  /** Null omits the chip. */
  verdict: Verdict | null;
  isStale: boolean;
  chipSize?: 'large' | 'small';
  /** The prefix of the `.title` and `.verdict` test IDs. */
  testID: string;
}

/** A title and its detail lines beside a verdict chip, or above it when the text is enlarged. */
export function VerdictRow({
  title,
  titleVariant = 'bodyStrong',
  details = [],
  verdict,
  isStale,
  chipSize = 'small',
  testID,
}: VerdictRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.text}>
        <Text variant={titleVariant} testID={`${testID}.title`}>
          {title}
        </Text>
        <DetailLines details={details} />
      </View>
      {verdict && (
        <VerdictChip
          verdict={verdict}
          isStale={isStale}
          size={chipSize}
          testID={`${testID}.verdict`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
});
