import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Verdict } from '../../../core/schemas/status';
import { translate } from '../../i18n/translate';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { VERDICT_ICONS } from '../../ui/verdictIcons';

interface WaterwayChipProps {
  title: string;
  verdict: Verdict;
  isStale: boolean;
}

export function WaterwayChip({ title, verdict, isStale }: WaterwayChipProps): ReactElement {
  const { colors } = useTheme();
  const fill = colors[`${verdict}Fill`];
  return (
    <View
      style={[
        styles.chip,
        isStale ? { borderColor: colors[verdict] } : { borderColor: fill, backgroundColor: fill },
      ]}
    >
      <Icon name={VERDICT_ICONS[verdict]} size={14} color={verdict} />
      <Text variant="captionStrong" color={verdict} style={styles.title}>
        {`${title} · ${translate(`verdict.${verdict}`)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
});
