import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { VERDICT_ICONS } from './verdictIcons';
import type { Verdict } from '../../core/schemas/status';
import { translate } from '../i18n/translate';
import { useTheme } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

const SIZES = {
  large: { iconSize: 20, textVariant: 'section' },
  small: { iconSize: 15, textVariant: 'captionStrong' },
} as const;

interface VerdictChipProps {
  verdict: Verdict;
  /** Draws the chip outlined instead of filled. */
  isStale?: boolean;
  size?: keyof typeof SIZES;
  testID?: string;
}

export function VerdictChip({
  verdict,
  isStale = false,
  size = 'large',
  testID,
}: VerdictChipProps): ReactElement {
  const { colors } = useTheme();
  const { iconSize, textVariant } = SIZES[size];
  const contentColor = isStale ? verdict : 'onVerdict';
  const backgroundColor = isStale ? 'transparent' : colors[verdict];
  return (
    <View
      style={[styles.chip, styles[size], { borderColor: colors[verdict], backgroundColor }]}
      testID={testID}
    >
      <Icon name={VERDICT_ICONS[verdict]} size={iconSize} color={contentColor} />
      <Text variant={textVariant} color={contentColor}>
        {translate(`verdict.${verdict}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  large: { gap: 6, paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADIUS.chip },
  small: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 10,
  },
});
