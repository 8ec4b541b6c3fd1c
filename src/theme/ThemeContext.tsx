import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type Appearance, type Palette, PALETTES } from './palettes';

interface Theme {
  colors: Palette;
  isDark: boolean;
}

const ThemeContext = createContext<Theme>({ colors: PALETTES.light, isDark: false });

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paletteName = appearance === 'system' ? systemPaletteName : appearance;
  const theme = useMemo(
    () => ({ colors: PALETTES[paletteName], isDark: paletteName !== 'light' }),
    [paletteName],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
