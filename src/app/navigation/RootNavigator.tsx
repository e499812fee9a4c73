import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useSetting} from '@/entities/settings/model/settingsStore';
import type {StackRoutes} from '@/shared/navigation/routes';
import {stackScreens} from './stackScreens';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere goes back, which would compete with sliders and chart scrubbing.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

export function RootNavigator(): ReactElement {
  const tourDone = useSetting('tourDone');
  useDeepLinks();
  return (
    <Stack.Navigator initialRouteName={tourDone ? 'Main' : 'Tour'} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(stackScreens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
