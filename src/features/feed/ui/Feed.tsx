import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import {SignedOutState} from '@/entities/account/ui/SignedOutState';
import {SharedTripList} from '@/entities/shared-trip/ui/SharedTripList';
import {useUserId} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useFeed} from '../model/useFeed';

function SignedInFeed(): ReactElement {
  const navigation = useAppNavigation();
  const {pages, friendCount, requestCount} = useFeed();
  const openFriends = (): void => navigation.navigate('Friends');
  return (
    <SharedTripList
      pages={pages}
      notice={
        requestCount > 0 && (
          <Banner
            icon={UserPlus}
            color="primaryAction"
            title={formatCount(requestCount, 'friend request')}
            action={{label: 'Review', onPress: openFriends}}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={Users}
          title={friendCount > 0 ? 'No shared trips yet' : 'Travel with friends'}
          message={
            friendCount > 0
              ? 'When a friend shares a trip, it shows up here.'
              : 'Add a friend, and the trips they share show up here.'
          }
          action={{label: 'Find friends', onPress: openFriends}}
        />
      }
    />
  );
}

export function Feed(): ReactElement {
  return useUserId() === null ? (
    <ScrollView contentContainerClassName="grow">
      <SignedOutState
        icon={Users}
        title="Follow your friends' trips"
        message="Sign in to add friends and see the trips they share."
      />
    </ScrollView>
  ) : (
    <SignedInFeed />
  );
}
