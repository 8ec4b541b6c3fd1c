import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_PINNED_FONT_SCALE, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface FeatureButtonProps {
  label: string;
  icon: IconName;
  isLocked: boolean;
  /** Makes the button a tab. */
  isSelected?: boolean;
  onPress: () => void;
  testID: string;
}

/** An icon above a label. It shares its row's width with its siblings. */
export function FeatureButton({
  label,
  icon,
  isLocked,
  isSelected,
  ...props
}: FeatureButtonProps): ReactElement {
  const styles = useStyles();
  const isTab = isSelected !== undefined;
  const color = isSelected === false ? 'muted' : 'accent';
  return (
    <Touchable
      role={isTab ? 'tab' : 'button'}
      aria-selected={isSelected}
      aria-label={isLocked ? translate('subscription.lockedLabel', { label }) : label}
      style={[styles.button, isTab && styles.tab, isSelected && styles.selectedTab]}
      {...props}
    >
      <View>
        <Icon name={icon} color={color} />
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={13} color="muted" />
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  tab: {
    marginBottom: -1,
    paddingTop: SPACING.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  lock: { position: 'absolute', top: 0, right: -14 },
}));
