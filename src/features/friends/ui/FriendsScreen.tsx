import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SignedOutState} from '@/entities/account/ui/SignedOutState';
import {useIsOnline, useServices, useUserId} from '@/shared/container/useAppContainer';
import {useKeyboardHeight} from '@/shared/lib/useKeyboardHeight';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Header} from '@/shared/ui/Header';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import {
  useFriendsScreen,
  type FriendListItem,
  type FriendsScreenState,
} from '../model/useFriendsScreen';
import {PersonRow} from './PersonRow';

function renderItem({item}: {item: FriendListItem}): ReactElement {
  return typeof item === 'string' ? (
    <Text variant="label" role="heading" className="pb-2 pt-2">
      {item}
    </Text>
  ) : (
    <View className="pb-2">
      <PersonRow key={item.userId} person={item} />
    </View>
  );
}

function ListPlaceholder({
  state,
  onInvite,
}: {
  state: FriendsScreenState;
  onInvite: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline && (state.isLoading || state.error)) {
    const message = "Your friends load as soon as you're back online.";
    return <EmptyState icon={WifiOff} title="You're offline" message={message} />;
  }
  if (state.error) {
    return <ErrorState title="People didn't load" message={state.error} onRetry={state.retry} />;
  }
  if (state.isLoading) {
    return <SkeletonList label="Loading people" />;
  }
  return state.isSearching ? (
    <EmptyState
      icon={SearchX}
      title="Nobody found"
      message="Check the spelling, or ask for their handle. E-mail addresses can't be searched."
    />
  ) : (
    <EmptyState
      icon={Users}
      title="No friends yet"
      message="Search above by name or handle, or send yours to a friend."
      action={state.ownHandle ? {label: 'Send my handle', onPress: onInvite} : undefined}
    />
  );
}

function SignedInFriends(): ReactElement {
  const state = useFriendsScreen();
  const {share} = useServices();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());

  function invite(): void {
    const message = `Add me as a friend on Wayvolt: @${state.ownHandle}`;
    void share.open({kind: 'text', title: 'Wayvolt', message});
  }

  return (
    <View className="flex-1 bg-background">
      <Header
        title="Friends"
        actions={
          state.ownHandle && <IconButton icon={Share2} label="Share my handle" onPress={invite} />
        }
      />
      <View className="gap-2 px-4 pb-2 pt-4">
        <SearchField
          label="Search by name or handle"
          value={state.searchText}
          onChangeText={state.setSearchText}
        />
        {state.ownHandle && !state.isSearching && (
          <Text variant="caption" className="px-1">
            Friends find you as <Text variant="captionBold">@{state.ownHandle}</Text>
          </Text>
        )}
      </View>
      <FlashList
        data={state.items}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.userId)}
        getItemType={item => typeof item}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: 16, paddingBottom: bottomInset + 16}}
        ListEmptyComponent={<ListPlaceholder state={state} onInvite={invite} />}
      />
    </View>
  );
}

export function FriendsScreen(): ReactElement {
  return useUserId() === null ? (
    <Screen title="Friends">
      <SignedOutState
        icon={Users}
        title="Share trips with friends"
        message="Sign in to add friends and choose which trips they see."
      />
    </Screen>
  ) : (
    <SignedInFriends />
  );
}
