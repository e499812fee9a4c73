import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useSetting} from '@/entities/settings/model/settingsStore';
import type {StackRoutes} from '@/shared/navigation/routes';
import {stackScreens} from './stackScreens';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const tourDone = useSetting('tourDone');
  useDeepLinks();
  return (
    <Stack.Navigator
      initialRouteName={tourDone ? 'Main' : 'Tour'}
      screenOptions={{headerShown: false}}>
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
