import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackRoutes, TabRoutes} from './routes';

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Returns a function that closes every stack screen and shows a tab. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useAppNavigation();
  return tab => navigation.navigate('Main', {screen: 'Tabs', params: {screen: tab}}, {pop: true});
}
