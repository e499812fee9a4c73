import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useSetting} from '@/entities/settings/model/settingsStore';
import {DiagnosticsScreen} from '@/features/settings/ui/DiagnosticsScreen';
import {LicencesScreen} from '@/features/settings/ui/LicencesScreen';
import {TourScreen} from '@/features/tour/ui/TourScreen';
import type {StackRoutes} from '@/shared/navigation/routes';
import {SettingsScreen} from '../screens/SettingsScreen';
import {MainDrawer} from './MainDrawer';
import {accountScreens} from './screens/accountScreens';
import {alertScreens} from './screens/alertScreens';
import {chargingScreens} from './screens/chargingScreens';
import {insightScreens} from './screens/insightScreens';
import {journalScreens} from './screens/journalScreens';
import {playbackScreens} from './screens/playbackScreens';
import {recordingScreens} from './screens/recordingScreens';
import {sharingScreens} from './screens/sharingScreens';
import type {StackScreens} from './stackScreens';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<StackRoutes>();

const screens: StackScreens = {
  Main: MainDrawer,
  Tour: TourScreen,
  Settings: SettingsScreen,
  Licences: LicencesScreen,
  Diagnostics: DiagnosticsScreen,
  ...accountScreens,
  ...alertScreens,
  ...chargingScreens,
  ...insightScreens,
  ...journalScreens,
  ...playbackScreens,
  ...recordingScreens,
  ...sharingScreens,
};

export function RootNavigator(): ReactElement {
  const tourDone = useSetting('tourDone');
  useDeepLinks();
  return (
    <Stack.Navigator
      initialRouteName={tourDone ? 'Main' : 'Tour'}
      screenOptions={{headerShown: false}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
