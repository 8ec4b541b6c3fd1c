import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/palettes';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
