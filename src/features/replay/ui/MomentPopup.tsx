import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {findCurrentMoment, type TimedMoment} from '@/domain/replay/replayChart';
import {getPlaybackDurationMs} from '@/domain/replay/replayTimeline';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';
import {MOMENT_ICONS} from '@/entities/trip/ui/TripMarkers';
import {floatingShadow} from '@/shared/theme/shadows';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import type {ReplayPlayer} from '../model/replayPlayer';

const VISIBLE_MS = 3_000;
/** A finger cannot land on one instant, so a paused replay shows a moment for this much of it. */
const PAUSED_WINDOW_FRACTION = 0.05;

interface MomentPopupProps {
  moments: readonly TimedMoment[];
  player: ReplayPlayer;
}

/** Shows a photo, a note or a place for a few seconds after the marker passes it. */
export function MomentPopup({moments, player}: MomentPopupProps): ReactElement | null {
  const {top} = useSafeAreaInsets();
  const width = Math.min(208, Math.round(useSafeAreaFrame().height * 0.23));
  const moment = useStore(player.store, ({displayedPosition, speed, isPlaying, isScrubbing}) =>
    findCurrentMoment(
      moments,
      displayedPosition.fraction,
      isPlaying && !isScrubbing
        ? VISIBLE_MS / getPlaybackDurationMs(player.timeline, speed)
        : PAUSED_WINDOW_FRACTION,
    ),
  );
  if (!moment || !(moment.imageUri || moment.caption)) {
    return null;
  }
  const {imageUri, caption, kind} = moment;
  return (
    <ThemeScope
      scheme="light"
      style={{position: 'absolute', top: top + 10, alignSelf: 'center', pointerEvents: 'none'}}>
      <View
        accessible
        role="status"
        aria-label={describeMoment(moment)}
        className="rounded-button bg-card p-1"
        style={[floatingShadow, {width: imageUri ? width : 208}]}>
        {imageUri && (
          <Image
            source={{uri: imageUri}}
            resizeMethod="resize"
            style={{width: width - 8, height: Math.round(width * 0.66), borderRadius: 12}}
          />
        )}
        {caption ? (
          <View className="flex-row items-center justify-center gap-2 px-2 py-1.5">
            {!imageUri && <Icon as={MOMENT_ICONS[kind]} size={18} color="primaryAction" />}
            <Text
              variant={imageUri ? 'small' : 'captionMedium'}
              numberOfLines={imageUri ? 2 : 4}
              className="shrink">
              {caption}
            </Text>
          </View>
        ) : null}
      </View>
    </ThemeScope>
  );
}
