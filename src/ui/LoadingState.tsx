import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';

interface LoadingStateProps {
  label: string;
  testID?: string;
}

export function LoadingState({ label, testID }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite" style={styles.container} testID={testID}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
