import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type Appearance, type Palette, type PaletteName, PALETTES } from './palettes';

interface Theme {
  paletteName: PaletteName;
  colors: Palette;
  isDark: boolean;
}

const ThemeContext = createContext<Theme>({
  paletteName: 'light',
  colors: PALETTES.light,
  isDark: false,
});

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paletteName = appearance === 'system' ? systemPaletteName : appearance;
  const theme = useMemo(
    (): Theme => ({ paletteName, colors: PALETTES[paletteName], isDark: paletteName !== 'light' }),
    [paletteName],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
