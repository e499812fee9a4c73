import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DrawerAccountCard} from '@/features/account/ui/DrawerAccountCard';
import {useRepositories, useUserId} from '@/shared/container/useAppContainer';
import type {StackRoutes} from '@/shared/navigation/routes';
import {useRecords} from '@/shared/storage/useRecords';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';
import {Logo} from '@/shared/ui/Logo';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

export function DrawerContent({navigation}: DrawerContentComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isGuest = useUserId() === null;
  const isOpen = useDrawerStatus() === 'open';
  const vehicleCount = useRecords(useRepositories().vehicles).length;

  function openScreen(name: keyof StackRoutes): void {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  return (
    <View testID="drawer" aria-hidden={!isOpen} className="flex-1 bg-background">
      <ThemeScope scheme="dark">
        <View className="gap-2 bg-headerBackground px-5 pb-4" style={{paddingTop: insets.top + 16}}>
          <Logo />
          <Text color="foregroundMuted">{isGuest ? 'Browsing as a guest' : 'Signed in'}</Text>
        </View>
      </ThemeScope>
      <ScrollView>
        <View className="gap-5 p-4" style={{paddingBottom: insets.bottom + 16}}>
          <DrawerAccountCard onPress={() => openScreen(isGuest ? 'SignIn' : 'Account')} />
          <Section title="Charging">
            <ListRow icon={Bell} title="Alerts" onPress={() => openScreen('Alerts')} />
            <ListRow
              icon={Radar}
              title="Watched areas"
              onPress={() => openScreen('WatchedAreas')}
            />
            <ListRow
              icon={Car}
              title="Garage"
              accessory={vehicleCount > 0 && <Badge label={String(vehicleCount)} />}
              onPress={() => openScreen('Garage')}
            />
          </Section>
          <Section title="Travel">
            <ListRow icon={ChartColumn} title="Insights" onPress={() => openScreen('Insights')} />
            <ListRow icon={Users} title="Friends" onPress={() => openScreen('Friends')} />
          </Section>
          <ListRow icon={Settings} title="Settings" onPress={() => openScreen('Settings')} />
        </View>
      </ScrollView>
    </View>
  );
}
