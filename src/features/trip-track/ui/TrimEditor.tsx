import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {toLocalTime} from '@/domain/format/dates';
import {measureDistance, measureDuration} from '@/domain/format/measurements';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import {buildEndMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {MapView} from '@/shared/ui/map/MapView';
import {Screen} from '@/shared/ui/Screen';
import {Slider} from '@/shared/ui/Slider';
import {StatGrid} from '@/shared/ui/Stat';
import {TaskProgress} from '@/shared/ui/TaskProgress';
import {Text} from '@/shared/ui/Text';
import {TRIM_STEP_COUNT, useTrimTrip} from '../model/useTrimTrip';
import {TrimChart} from './TrimChart';

interface TimeSliderProps {
  label: string;
  step: number;
  timeText: string;
  onChange: (step: number) => void;
}

function TimeSlider({label, step, timeText, onChange}: TimeSliderProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text variant="label">{label}</Text>
        <Text variant="captionBold">{timeText}</Text>
      </View>
      <Slider
        label={label}
        value={step}
        valueText={timeText}
        min={0}
        max={TRIM_STEP_COUNT}
        step={1}
        onChange={onChange}
      />
    </View>
  );
}

export function TrimEditor({trip, route}: {trip: Trip; route: Route}): ReactElement {
  const units = useUnits();
  const palette = usePalette();
  const {keptLine, range, startStep, endStep, ...trimmer} = useTrimTrip(trip, route);
  const polylines = useMemo(
    () => [
      ...buildRoutePolylines(route, palette, 'foregroundMuted'),
      ...buildRoutePolylines(keptLine, palette),
    ],
    [keptLine, palette, route],
  );
  const markers = useMemo(() => buildEndMarkers(keptLine), [keptLine]);
  const formatTime = (time: number): string =>
    toLocalTime(time, trip.summary.utcOffsetMinutes).format('ddd HH:mm:ss');

  return (
    <Screen
      title="Trim trip"
      footer={
        trimmer.progress ? (
          <TaskProgress {...trimmer.progress} />
        ) : (
          <Button label="Save" isDisabled={!trimmer.isChanged} onPress={trimmer.save} />
        )
      }>
      <View className="min-h-40 grow overflow-hidden rounded-card border border-divider">
        <MapView fittedBounds={trip.summary.bounds} polylines={polylines} markers={markers} />
      </View>
      <Card className="gap-2 pb-2">
        <StatGrid
          columnCount={2}
          stats={[
            {label: 'New distance', measurement: measureDistance(trimmer.keptDistanceM, units)},
            {label: 'Duration', measurement: measureDuration((range.endAt - range.startAt) / 1000)},
          ]}
        />
        <TrimChart
          route={route}
          startFraction={startStep / TRIM_STEP_COUNT}
          endFraction={endStep / TRIM_STEP_COUNT}
        />
        <TimeSlider
          label="Start"
          step={startStep}
          timeText={formatTime(range.startAt)}
          onChange={trimmer.moveStart}
        />
        <TimeSlider
          label="End"
          step={endStep}
          timeText={formatTime(range.endAt)}
          onChange={trimmer.moveEnd}
        />
      </Card>
    </Screen>
  );
}
