import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useIsSessionExpired} from '@/entities/account/model/authStore';
import {useProfile} from '@/entities/account/model/profileStore';
import {Avatar} from '@/entities/account/ui/Avatar';
import {useUserId} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

export function DrawerAccountCard({onPress}: {onPress: () => void}): ReactElement {
  const isGuest = useUserId() === null;
  const profile = useProfile();
  const isSessionExpired = useIsSessionExpired();

  if (isGuest) {
    return (
      <View className="rounded-card border border-divider bg-cardMuted p-4">
        <Text variant="rowTitle">Keep your trips safe</Text>
        <Text variant="caption">Sign in to sync, share and get alerts.</Text>
        <Button label="Sign in" size="small" className="mt-3" onPress={onPress} />
      </View>
    );
  }
  const displayName = profile?.displayName ?? 'Your account';
  return (
    <Pressable
      role="button"
      aria-label="Account"
      accessibilityHint={displayName}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-card border border-divider bg-card p-3 active:opacity-70">
      <Avatar displayName={displayName} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {displayName}
        </Text>
        {isSessionExpired && (
          <Text variant="caption" color="statusOccupied">
            Sign in again to sync
          </Text>
        )}
        {profile && !isSessionExpired && (
          <Text variant="caption" numberOfLines={1}>
            @{profile.handle}
          </Text>
        )}
      </View>
      <Icon as={ChevronRight} color="foregroundMuted" />
    </Pressable>
  );
}
