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

export const MOMENT_ICONS: Record<MomentView['kind'], LucideIcon> = {
  photo: Camera,
  note: StickyNote,
  place: MapPin,
};

export function MomentMarker({moment}: {moment: MomentView}): ReactElement {
  return moment.imageUri ? (
    <View className="size-10 overflow-hidden rounded-input bg-white p-[3px]">
      <Image
        source={{uri: moment.imageUri}}
        resizeMethod="resize"
        fadeDuration={0}
        style={{width: 34, height: 34, borderRadius: 9}}
      />
    </View>
  ) : (
    <View className="size-6 items-center justify-center rounded-full border-2 border-white bg-primaryAction">
      <Icon as={MOMENT_ICONS[moment.kind]} size={12} color="onPrimaryAction" />
    </View>
  );
}

export function ChargeStopMarker(): ReactElement {
  return (
    <View className="size-7 items-center justify-center rounded-full border-2 border-white bg-headerBackground">
      <Icon as={Zap} size={13} color="accent" isFilled />
    </View>
  );
}

export function StopMarker(): ReactElement {
  return (
    <View className="size-5 items-center justify-center rounded-full border-2 border-routeLine bg-card">
      <Icon as={Pause} size={9} isFilled />
    </View>
  );
}
