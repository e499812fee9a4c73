import '@/shared/theme/global.css';
import {useEffect, useState, type ReactElement} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createAppContainer, type AppContainer} from '@/shared/container/appContainer';
import {AppContainerContext} from '@/shared/container/useAppContainer';
import type {Services} from '@/shared/services/services';
import {lightPalette} from '@/shared/theme/palettes';
import {BackgroundTasks} from './BackgroundTasks';
import {RootNavigator} from './navigation/RootNavigator';
import {AppProviders} from './providers/AppProviders';
import {CrashScreen} from './screens/CrashScreen';

const LAUNCH_STYLE = {flex: 1, backgroundColor: lightPalette.headerBackground};

// The container outlives a render error, so that a recording keeps being stored.
const containers = new WeakMap<Services, AppContainer>();

function LoadedApp({services}: {services: Services}): ReactElement {
  const [container, setContainer] = useState(containers.get(services));
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    if (!container) {
      createAppContainer(services).then(created => {
        containers.set(services, created);
        setContainer(created);
      }, showBoundary);
    }
  }, [container, services, showBoundary]);

  if (!container) {
    return <View style={LAUNCH_STYLE} />;
  }
  return (
    <AppContainerContext value={container}>
      <AppProviders>
        <RootNavigator />
        <BackgroundTasks />
      </AppProviders>
    </AppContainerContext>
  );
}

export function App({services}: {services: Services}): ReactElement {
  return (
    <SafeAreaProvider>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <LoadedApp services={services} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
