import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSetting} from '@/entities/settings/model/settingsStore';
import {useServices} from '@/shared/container/useAppContainer';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {SheetProvider} from '@/shared/ui/sheet/SheetProvider';
import {ToastProvider} from '@/shared/ui/Toast';
import {NavigationProvider} from './NavigationProvider';
import {QueryProvider} from './QueryProvider';

const FILL = {flex: 1};

export function AppProviders({children}: {children: ReactNode}): ReactElement {
  const {setNativeTheme} = useServices();
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);

  return (
    <GestureHandlerRootView style={FILL}>
      <ThemeScope scheme={theme === 'system' ? systemScheme : theme} style={FILL}>
        <QueryProvider>
          <NavigationProvider>
            <ToastProvider>
              <SheetProvider>{children}</SheetProvider>
            </ToastProvider>
          </NavigationProvider>
        </QueryProvider>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
