import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { VERDICT_ICONS } from './verdictIcons';
import type { Verdict } from '../../core/schemas/status';
import { translate } from '../i18n/translate';
import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

const SIZES = {
  large: { iconSize: 20, textVariant: 'section' },
  small: { iconSize: 15, textVariant: 'captionStrong' },
} as const;

interface ChipColors {
  content: ColorName;
  border: ColorName;
  fill?: ColorName;
}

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
  const { content, border, fill } = getChipColors(verdict, isStale);
  const backgroundColor = fill ? colors[fill] : 'transparent';
  return (
    <View
      style={[styles.chip, styles[size], { borderColor: colors[border], backgroundColor }]}
      testID={testID}
    >
      <Icon name={VERDICT_ICONS[verdict]} size={iconSize} color={content} />
      <Text variant={textVariant} color={content}>
        {translate(`verdict.${verdict}`)}
      </Text>
    </View>
  );
}

function getChipColors(verdict: Verdict, isStale: boolean): ChipColors {
  if (isStale) return { content: verdict, border: verdict };
  if (verdict === 'caution') {
    return { content: 'onCautionChip', border: 'cautionGraphic', fill: 'cautionChip' };
  }
  return { content: 'onVerdict', border: verdict, fill: verdict };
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
