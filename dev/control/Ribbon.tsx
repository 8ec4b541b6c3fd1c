import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { SPACING } from '../../src/theme/tokens';
import { Icon } from '../../src/ui/Icon';
import { Text } from '../../src/ui/Text';
import { Touchable } from '../../src/ui/Touchable';

const LABEL =
  process.env.EXPO_PUBLIC_CONDITIONS_SOURCE === 'live' ? 'Live conditions' : 'Sample conditions';

export function Ribbon({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.ribbon}>
      <Touchable
        aria-label={`${LABEL}. Open the controls.`}
        onPress={onPress}
        style={styles.button}
        testID="dev.ribbon"
      >
        <Text variant="captionStrong">{LABEL}</Text>
        <Icon name="tune-variant" size={14} color="accent" />
      </Touchable>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ribbon: { backgroundColor: colors.accentFill },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SPACING.xl,
  },
}));
