import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Profile} from '@/domain/accounts/profile';
import {Avatar} from '@/entities/account/ui/Avatar';
import {Text} from '@/shared/ui/Text';

/** An avatar with the name and handle. It fills the free width of a row. */
export function PersonLabel({
  profile,
  isCompact = false,
}: {
  profile: Profile;
  isCompact?: boolean;
}): ReactElement {
  const handle = <Text variant="caption" numberOfLines={1}>{`@${profile.handle}`}</Text>;
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <Avatar displayName={profile.displayName} size={isCompact ? 34 : 44} />
      <View className="flex-1">
        <Text variant={isCompact ? 'captionBold' : 'rowTitle'} numberOfLines={isCompact ? 1 : 2}>
          {profile.displayName}
          {isCompact && <> {handle}</>}
        </Text>
        {!isCompact && handle}
      </View>
    </View>
  );
}
