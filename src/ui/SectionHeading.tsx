import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';

export function SectionHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.bar} />
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  bar: { width: 4, height: 22, borderRadius: 2, backgroundColor: colors.accent },
  title: { flex: 1 },
}));
