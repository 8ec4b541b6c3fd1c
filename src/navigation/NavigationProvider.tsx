import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { LINKING } from './linking';
import { translate } from '../i18n/translate';
import { useTheme } from '../theme/ThemeContext';

const DOCUMENT_TITLE = { formatter: () => translate('common.appName') };

export function NavigationProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.canvas,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.nogo,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer linking={LINKING} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
