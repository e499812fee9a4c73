import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Profile} from '@/domain/accounts/profile';
import {Text} from '@/shared/ui/Text';

function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [initials[0], ...initials.slice(1).slice(-1)].join('').toUpperCase();
}

/** An avatar with the name and handle. It fills the free width of a row. */
export function PersonLabel({
  profile,
  isCompact = false,
}: {
  profile: Profile;
  isCompact?: boolean;
}): ReactElement {
  const size = isCompact ? 30 : 44;
  const handle = <Text variant="caption" numberOfLines={1}>{`@${profile.handle}`}</Text>;
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <View
        aria-hidden
        className="items-center justify-center rounded-full bg-headerBackground"
        style={{width: size, height: size}}>
        <Text
          variant={isCompact ? 'smallBold' : 'rowTitle'}
          color="accent"
          maxFontSizeMultiplier={1}>
          {getInitials(profile.displayName)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant={isCompact ? 'captionBold' : 'rowTitle'} numberOfLines={1}>
          {profile.displayName}
          {isCompact && <> {handle}</>}
        </Text>
        {!isCompact && handle}
      </View>
    </View>
  );
}
