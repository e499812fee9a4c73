import {FlashList} from '@shopify/flash-list';
import {clsx} from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {Image, Pressable, View} from 'react-native';
import type {MomentView} from '@/domain/trips/tripView';
import {MAX_VIDEO_MOMENT_COUNT} from '@/domain/video/videoFormat';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';
import {MOMENT_ICONS} from '@/entities/trip/ui/TripMarkers';
import {Icon} from '@/shared/ui/Icon';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

interface MomentTileProps {
  moment: MomentView;
  isChosen: boolean;
  onPress: () => void;
}

function MomentTile({moment, isChosen, onPress}: MomentTileProps): ReactElement {
  const {kind, imageUri, caption} = moment;
  const isMissing = kind === 'photo' && !imageUri;
  return (
    <Pressable
      role="checkbox"
      aria-label={describeMoment(moment)}
      aria-checked={isChosen}
      disabled={isMissing && !isChosen}
      onPress={onPress}
      className={clsx(
        'mr-2 h-16 min-w-16 flex-row items-center justify-center overflow-hidden rounded-button border-2 bg-cardMuted active:opacity-70',
        kind !== 'photo' && 'gap-1.5 pl-2.5 pr-6',
        isChosen ? 'border-accent' : 'border-transparent',
      )}>
      {imageUri ? (
        <Image
          source={{uri: imageUri}}
          resizeMethod="resize"
          style={{width: 60, height: 60, borderRadius: 14, opacity: isChosen ? 1 : 0.45}}
        />
      ) : (
        <Icon as={isMissing ? ImageOff : MOMENT_ICONS[kind]} color="foregroundMuted" />
      )}
      {kind !== 'photo' && (
        <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={1.3} className="max-w-24">
          {caption}
        </Text>
      )}
      {isChosen && (
        <View className="absolute right-0.5 top-0.5 size-[18px] items-center justify-center rounded-full bg-accent">
          <Icon as={Check} size={12} color="onAccent" />
        </View>
      )}
    </Pressable>
  );
}

interface MomentPickerProps {
  moments: readonly MomentView[];
  chosenMoments: readonly MomentView[];
  onToggle: (momentId: string) => void;
}

export function MomentPicker({moments, chosenMoments, onToggle}: MomentPickerProps): ReactElement {
  if (moments.length === 0) {
    return (
      <Section title="Moments">
        <Text variant="caption">
          Photos and notes that you add to this trip can go in its video.
        </Text>
      </Section>
    );
  }
  const limitText =
    moments.length > MAX_VIDEO_MOMENT_COUNT ? ` · Up to ${MAX_VIDEO_MOMENT_COUNT}` : '';
  return (
    <Section
      title="Moments"
      accessory={
        <Text variant="caption">{`${chosenMoments.length} of ${moments.length}${limitText}`}</Text>
      }>
      <View className="-mx-4 h-16">
        <FlashList
          horizontal
          data={moments}
          extraData={chosenMoments}
          keyExtractor={moment => moment.id}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{paddingLeft: 16, paddingRight: 8}}
          renderItem={({item}) => (
            <MomentTile
              moment={item}
              isChosen={chosenMoments.includes(item)}
              onPress={() => onToggle(item.id)}
            />
          )}
        />
      </View>
    </Section>
  );
}
