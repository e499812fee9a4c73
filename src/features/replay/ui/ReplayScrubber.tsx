import Zap from 'lucide-react-native/icons/zap';
import {memo, useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {removeOverlaps, type ReplayChart} from '@/domain/replay/replayChart';
import type {TripView} from '@/domain/trips/tripView';
import {formatTripTime} from '@/entities/trip/ui/formatTripTime';
import {MOMENT_ICONS} from '@/entities/trip/ui/TripMarkers';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';
import {useScheme, usePalette} from '@/shared/theme/ThemeScope';
import {AreaChart} from '@/shared/ui/AreaChart';
import {Icon} from '@/shared/ui/Icon';
import {Scrubber} from '@/shared/ui/Scrubber';
import type {ReplayPlayer} from '../model/replayPlayer';

const CHART_HEIGHT = 60;
const ICON_SIZE = 16;
const MIN_ICON_GAP_FRACTION = 0.05;
const PLAYHEAD_STYLE = {
  position: 'absolute',
  left: -1.5,
  top: 20,
  bottom: 0,
  width: 3,
  borderRadius: 2,
} as const;

const Graph = memo(function Graph({chart}: {chart: ReplayChart}): ReactElement {
  const chargeColor = useScheme() === 'dark' ? 'accent' : 'statusAvailable';
  const icons = removeOverlaps(
    [
      ...chart.chargeFractions.map(fraction => ({fraction, icon: Zap})),
      ...chart.moments.map(({fraction, moment}) => ({fraction, icon: MOMENT_ICONS[moment.kind]})),
    ],
    MIN_ICON_GAP_FRACTION,
  );
  return (
    <>
      <View className="h-7">
        {icons.map(({fraction, icon}) => (
          <View
            key={fraction}
            className="absolute"
            style={{left: `${fraction * 100}%`, marginLeft: -ICON_SIZE / 2}}>
            <Icon
              as={icon}
              size={ICON_SIZE}
              color={icon === Zap ? chargeColor : 'foregroundMuted'}
              isFilled={icon === Zap}
            />
          </View>
        ))}
      </View>
      <AreaChart
        values={chart.speedsMps}
        min={0}
        max={Math.max(...chart.speedsMps)}
        height={CHART_HEIGHT}
        color="primaryAction"
      />
      <View className="mt-0.5 h-1.5">
        {chart.stops.map(({startFraction, endFraction}, index) => (
          <View
            key={index}
            className="absolute h-1 min-w-1 rounded-full bg-statusOccupied"
            style={{
              left: `${startFraction * 100}%`,
              width: `${(endFraction - startFraction) * 100}%`,
            }}
          />
        ))}
      </View>
    </>
  );
});

function Playhead({player: {store}}: {player: ReplayPlayer}): ReactElement {
  const backgroundColor = usePalette().foreground;
  const {size, onLayout} = useLayoutSize();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
  useEffect(() => {
    const move = (): void => offset.set(store.getState().position.fraction * (size?.width ?? 0));
    move();
    return store.subscribe(move);
  }, [store, offset, size]);
  return (
    <View className="pointer-events-none absolute inset-0" onLayout={onLayout}>
      <Animated.View style={[PLAYHEAD_STYLE, {backgroundColor}, animatedStyle]} />
    </View>
  );
}

interface ReplayScrubberProps {
  view: TripView;
  chart: ReplayChart;
  player: ReplayPlayer;
}

export function ReplayScrubber({view, chart, player}: ReplayScrubberProps): ReactElement {
  const {fraction, sample} = useStore(player.store, state => state.displayedPosition);
  return (
    <Scrubber
      label="Timeline"
      fraction={fraction}
      valueText={formatTripTime(sample.t, view)}
      onSeek={player.seek}
      onScrubbingChange={player.setIsScrubbing}>
      <Graph chart={chart} />
      <Playhead player={player} />
    </Scrubber>
  );
}
