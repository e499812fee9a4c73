import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {usePalette, useScheme} from '@/shared/theme/ThemeScope';

const DOCUMENT_TITLE = {enabled: false};

export function NavigationProvider({children}: {children: ReactNode}): ReactElement {
  const palette = usePalette();
  const isDark = useScheme() === 'dark';
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: palette.primaryAction,
        background: palette.background,
        card: palette.card,
        text: palette.foreground,
        border: palette.divider,
        notification: palette.destructive,
      },
    }),
    [isDark, palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
