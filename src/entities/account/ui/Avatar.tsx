import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/shared/ui/Text';

function getInitials(displayName: string): string {
  return displayName
    .split(' ')
    .filter((_word, index, words) => index === 0 || index === words.length - 1)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  displayName,
  size = 44,
}: {
  displayName: string;
  size?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-headerBackground"
      style={{width: size, height: size}}>
      <Text variant={size > 48 ? 'header' : 'captionBold'} color="accent" allowFontScaling={false}>
        {getInitials(displayName)}
      </Text>
    </View>
  );
}
