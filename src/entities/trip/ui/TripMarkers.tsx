import type {LucideIcon} from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import type {MomentView} from '@/domain/trips/tripView';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

export const MOMENT_ICONS: Record<MomentView['kind'], LucideIcon> = {
  photo: Camera,
  note: StickyNote,
  place: MapPin,
};

/** It stands on a stem, so anchor it at the bottom. The side padding keeps the stem centred. */
export function PhotoMarker({uri, count}: {uri: string; count: number}): ReactElement {
  return (
    <View className="items-center px-2 pt-2">
      <View className="rounded-[10px] bg-white p-0.5">
        <Image
          source={{uri}}
          resizeMethod="resize"
          fadeDuration={0}
          style={{width: 34, height: 34, borderRadius: 8}}
        />
      </View>
      <View className="h-2 w-0.5 bg-foreground" />
      {count > 1 && (
        <View className="absolute right-0 top-0 min-w-5 items-center rounded-full border border-white bg-primaryAction px-1">
          <Text variant="smallBold" color="onPrimaryAction" maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function MomentMarker({kind}: Pick<MomentView, 'kind'>): ReactElement {
  return (
    <View className="size-[22px] items-center justify-center rounded-full border-2 border-white bg-primaryAction">
      <Icon as={MOMENT_ICONS[kind]} size={11} color="onPrimaryAction" />
    </View>
  );
}

export function ChargeStopMarker(): ReactElement {
  return (
    <View className="size-[26px] items-center justify-center rounded-full border-2 border-white bg-headerBackground">
      <Icon as={Zap} size={12} color="accent" isFilled />
    </View>
  );
}

export function StopMarker(): ReactElement {
  return (
    <View className="size-4 items-center justify-center rounded-full border-2 border-routeLine bg-card">
      <Icon as={Pause} size={7} isFilled />
    </View>
  );
}
