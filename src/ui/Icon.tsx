import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  testID?: string;
}

/** Hidden from screen readers. The fixed box prevents a layout shift when the icon font loads. */
export function Icon({ name, size = 22, color = 'text', testID }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }} testID={testID}>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
