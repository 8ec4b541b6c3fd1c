import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';

interface PillProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function Pill({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: PillProps): ReactElement {
  const styles = useStyles();
  const labelColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}

      style={[styles.pill, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={isSelected ? 'onAccent' : 'accent'} />}
      <Text variant="control" color={labelColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={labelColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
