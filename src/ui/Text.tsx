import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { type TextVariant, TYPOGRAPHY } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Titles stop scaling at this size so that a long word still fits a phone's width. */
const MAX_SCALED_FONT_SIZE = 40;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_SCALED_FONT_SIZE / typography.fontSize}
      style={[typography, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
