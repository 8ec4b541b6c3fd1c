import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '../theme/ThemeContext';

/** Matches the status bar and the window's background to the theme. */
export function SystemBars(): ReactElement {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.canvas);
  }, [colors.canvas]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
