import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, RADIUS } from '../../theme/tokens';

export function FloatingPanel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
