import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/tokens';

interface DialogProps {
  title: string;
  message: string;
  /** Called on a backdrop press and on Android's back button. */
  onDismiss: () => void;
  /** The dialog's buttons. */
  children: ReactNode;
  testID?: string;
}

export function Dialog({ title, message, onDismiss, children, testID }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // By default, an iPhone presents a modal in portrait only.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog} testID={testID}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text variant="emptyTitle" role="heading">
              {title}
            </Text>
            <Text color="muted" style={styles.message}>
              {message}
            </Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
