import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator, type DrawerNavigationOptions} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import type {DrawerRoutes, TabRoutes} from '@/shared/navigation/routes';
import {ChargeScreen} from '../screens/ChargeScreen';
import {ExploreScreen} from '../screens/ExploreScreen';
import {JournalScreen} from '../screens/JournalScreen';
import {RecordScreen} from '../screens/RecordScreen';
import {DrawerContent} from './DrawerContent';
import {TabBar} from './TabBar';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

// An edge swipe would compete with panning the map.
const DRAWER_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  swipeEdgeWidth: 0,
  drawerStyle: {width: 312, borderTopRightRadius: 0, borderBottomRightRadius: 0},
};

function MainTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Charge" component={ChargeScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
    </Tab.Navigator>
  );
}

export function MainDrawer(): ReactElement {
  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerContent {...props} />}
      screenOptions={DRAWER_OPTIONS}>
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}
