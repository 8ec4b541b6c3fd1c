import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastTone } from './toast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/tokens';

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastMessage tone="info" message={text1} />,
  error: ({ text1 }) => <ToastMessage tone="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="info" topOffset={insets.top + SPACING.md} />;
}

interface ToastMessageProps {
  tone: ToastTone;
  message: string | undefined;
}

function ToastMessage({ tone, message }: ToastMessageProps): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  const isError = tone === 'error';
  return (
    <View role="alert" style={styles.toast} testID="toast">
      <Icon name={isError ? 'alert-circle' : 'information'} color={isError ? 'nogo' : 'accent'} />
      <Text variant="control" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 520,
    padding: SPACING.lg,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
}));
