import {clsx} from 'clsx';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useStore} from 'zustand';
import {countLocalDays, toPeriodTime} from '@/domain/format/dates';
import {measureDistance, measureSpeed} from '@/domain/format/measurements';
import {REPLAY_SPEEDS, type ReplaySpeed} from '@/domain/replay/replayTimeline';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {Icon} from '@/shared/ui/Icon';
import {StatGrid} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import type {ReplayPlayer} from '../model/replayPlayer';

export function ReplayReadout({
  view,
  player,
}: {
  view: TripView;
  player: ReplayPlayer;
}): ReactElement {
  const units = useUnits();
  const {t, distanceM, speedMps} = useStore(player.store, state => state.displayedPosition.sample);
  const localTime = toPeriodTime(t, view);
  return (
    <StatGrid
      stats={[
        {
          label: countLocalDays(view) > 1 ? localTime.format('ddd D MMM') : 'Time',
          measurement: {value: localTime.format('HH:mm'), unit: ''},
        },
        {label: 'Distance', measurement: measureDistance(distanceM, units)},
        {label: 'Speed', measurement: measureSpeed(speedMps, units)},
      ]}
    />
  );
}

interface SpeedOptionProps {
  speed: ReplaySpeed;
  isSelected: boolean;
  onPress: () => void;
}

/** Narrower than a `Chip`, so that all six fit beside the play button on a small phone. */
function SpeedOption({speed, isSelected, onPress}: SpeedOptionProps): ReactElement {
  const isMinute = speed === 'minute';
  return (
    <Pressable
      role="radio"
      aria-label={isMinute ? 'Whole trip in 1 min' : `${speed}× speed`}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('min-w-11 grow px-0.5 py-1 active:opacity-70', isMinute && 'min-w-[52px]')}>
      <View
        className={clsx(
          'h-9 items-center justify-center rounded-full border',
          isSelected ? 'border-primaryAction bg-primaryAction' : 'border-divider',
        )}>
        <Text
          variant="smallBold"
          color={isSelected ? 'onPrimaryAction' : 'foreground'}
          maxFontSizeMultiplier={1.2}>
          {isMinute ? '1 min' : `${speed}×`}
        </Text>
      </View>
    </Pressable>
  );
}

export function ReplayControls({player}: {player: ReplayPlayer}): ReactElement {
  const isPlaying = useStore(player.store, state => state.isPlaying);
  const selectedSpeed = useStore(player.store, state => state.speed);
  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={player.togglePlaying}
        className="size-[52px] items-center justify-center rounded-full bg-accent active:opacity-70">
        <Icon as={isPlaying ? Pause : Play} size={22} color="onAccent" isFilled />
      </Pressable>
      <View className="flex-1 items-end">
        <View role="radiogroup" aria-label="Replay speed" className="w-full max-w-[296px] flex-row">
          {REPLAY_SPEEDS.map(speed => (
            <SpeedOption
              key={speed}
              speed={speed}
              isSelected={speed === selectedSpeed}
              onPress={() => player.setSpeed(speed)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
