import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Text} from '@/shared/ui/Text';
import type {Side} from '../model/sides';

export function SideBadge({side}: {side: Side}): ReactElement {
  return (
    <View
      className="size-7 items-center justify-center rounded-full border-[3px] bg-card"
      style={{borderColor: usePalette()[side.color]}}>
      <Text variant="smallBold" maxFontSizeMultiplier={1}>
        {side.letter}
      </Text>
    </View>
  );
}
