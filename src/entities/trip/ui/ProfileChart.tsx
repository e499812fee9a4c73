import {useRef, useState, type ReactElement} from 'react';
import {View, type AccessibilityActionEvent, type GestureResponderEvent} from 'react-native';
import {joinMeasurement, measureDistance, type Units} from '@/domain/format/measurements';
import {locateAtDistance} from '@/domain/route/locateOnRoute';
import type {Route, RouteSample} from '@/domain/track/track';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';
import type {ColorToken} from '@/shared/theme/palettes';
import {AreaChart} from '@/shared/ui/AreaChart';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';

interface ProfileChartProps {
  title: string;
  /** Shown beside the title until the user scrubs. */
  summary: string;
  route: Route;
  /** Evenly spaced by distance along `route`. */
  values: readonly number[];
  min: number;
  max: number;
  color: ColorToken;
  units: Units;
  formatValue: (value: number) => string;
  onScrub?: (sample: RouteSample | null) => void;
}

const CHART_HEIGHT = 84;
const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ADJUST_STEP = 0.1;

/** It uses the responder system, not gesture-handler, because the web viewer shares it. */
export function ProfileChart(props: ProfileChartProps): ReactElement {
  const {title, summary, route, values, min, max, color, units, formatValue, onScrub} = props;
  const [fraction, setFraction] = useState<number | null>(null);
  const {size, onLayout} = useLayoutSize();
  const chartPageX = useRef(0);
  const startM = route.segments.at(0)?.at(0)?.distanceM ?? 0;
  const endM = route.segments.at(-1)?.at(-1)?.distanceM ?? 0;
  const getDistanceM = (at: number): number => startM + at * (endM - startM);

  function moveCursor(target: number): void {
    const clamped = Math.max(0, Math.min(1, target));
    setFraction(clamped);
    onScrub?.(locateAtDistance(route, getDistanceM(clamped)));
  }

  function hideCursor(): void {
    setFraction(null);
    onScrub?.(null);
  }

  function handleMove({nativeEvent}: GestureResponderEvent): void {
    if (size) {
      moveCursor((nativeEvent.pageX - chartPageX.current) / size.width);
    }
  }

  function handleGrant(event: GestureResponderEvent): void {
    chartPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
  }

  function handleAction({nativeEvent}: AccessibilityActionEvent): void {
    moveCursor((fraction ?? 0) + (nativeEvent.actionName === 'increment' ? 1 : -1) * ADJUST_STEP);
  }

  function describeCursor(at: number): string {
    const value = formatValue(values[Math.round(at * (values.length - 1))]);
    return `${value} at ${joinMeasurement(measureDistance(getDistanceM(at), units))}`;
  }

  const readout = fraction === null ? summary : describeCursor(fraction);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text variant={fraction === null ? 'caption' : 'captionBold'} numberOfLines={1}>
          {readout}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title} chart, ${readout}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={hideCursor}
        onResponderTerminate={hideCursor}>
        <View style={{pointerEvents: 'none'}}>
          <AreaChart values={values} min={min} max={max} height={CHART_HEIGHT} color={color} />
          {fraction !== null && (
            <View
              className="absolute inset-y-0 -ml-px w-0.5 rounded-full bg-foreground"
              style={{left: `${fraction * 100}%`}}
            />
          )}
        </View>
      </View>
      <View aria-hidden className="flex-row justify-between">
        {TICK_FRACTIONS.map(at => {
          const distance = measureDistance(getDistanceM(at), units, endM > 20_000 ? 0 : 1);
          return (
            <Text key={at} variant="small" color="foregroundMuted">
              {at === 1 ? joinMeasurement(distance) : distance.value}
            </Text>
          );
        })}
      </View>
    </Card>
  );
}
