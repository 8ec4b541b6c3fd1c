import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Headline } from '../../../core/report/types';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { LiveRegion } from '../../ui/LiveRegion';
import { Text } from '../../ui/Text';
import { VERDICT_ICONS } from '../../ui/verdictIcons';

export function HeadlineCard({ headline }: { headline: Headline }): ReactElement {
  const { colors } = useTheme();
  const { verdict, title, summary, isStale } = headline;
  const fill = colors[`${verdict}Fill`];
  return (
    <LiveRegion
      accessible
      announcement={`${title}. ${summary}`}
      style={[
        styles.card,
        isStale ? { borderColor: colors[verdict] } : { borderColor: fill, backgroundColor: fill },
      ]}
      testID="today.headline"
    >
      <View style={styles.titleRow}>
        <Icon name={VERDICT_ICONS[verdict]} size={30} color={verdict} />
        <Text variant="headline" color={verdict} style={styles.title} testID="today.headline.title">
          {title}
        </Text>
      </View>
      <Text testID="today.headline.summary">{summary}</Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg - 1, borderRadius: RADIUS.card, borderWidth: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
