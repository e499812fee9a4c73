import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Discover} from '@/features/discover/ui/Discover';
import {SavedTrips} from '@/features/discover/ui/SavedTrips';
import {Feed} from '@/features/feed/ui/Feed';
import {useUserId} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Header, MenuButton} from '@/shared/ui/Header';
import {IconButton} from '@/shared/ui/IconButton';
import {Tabs} from '@/shared/ui/Tabs';

const TABS = [
  {value: 'feed', label: 'Feed'},
  {value: 'discover', label: 'Discover'},
  {value: 'saved', label: 'Saved'},
] as const;

export function ExploreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(isGuest ? 'discover' : 'feed');
  return (
    <View className="flex-1 bg-background">
      <Header
        title="Explore"
        leading={<MenuButton />}
        actions={
          <IconButton
            icon={Users}
            label="Open friends"
            onPress={() => navigation.navigate('Friends')}
          />
        }
      />
      <Tabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'feed' && <Feed />}
      {tab === 'discover' && <Discover />}
      {tab === 'saved' && <SavedTrips onOpenDiscover={() => setTab('discover')} />}
    </View>
  );
}
