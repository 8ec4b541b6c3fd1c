import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COLUMN_WIDTH, SPACING } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  testID,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container} testID={testID}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={48} color="accent" />
      </View>
      <Text variant="emptyTitle" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH.narrow,
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconBackground: {
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: 48,
    backgroundColor: colors.accentFill,
  },
  action: { alignSelf: 'stretch', marginTop: SPACING.lg },
}));
