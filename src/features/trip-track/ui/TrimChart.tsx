import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {sampleProfile} from '@/domain/route/sampleProfile';
import type {Route} from '@/domain/track/track';
import {AreaChart} from '@/shared/ui/AreaChart';

const SAMPLE_COUNT = 120;
const CHART_HEIGHT = 56;

interface TrimChartProps {
  route: Route;
  startFraction: number;
  endFraction: number;
}

/** The speed over time, which shows where the trip really began and ended. */
export function TrimChart({route, startFraction, endFraction}: TrimChartProps): ReactElement {
  const speeds = useMemo(() => sampleProfile(route, 'speedMps', 't', SAMPLE_COUNT), [route]);
  return (
    <View aria-hidden className="mx-3">
      <AreaChart
        values={speeds}
        min={0}
        max={Math.max(...speeds)}
        height={CHART_HEIGHT}
        color="primaryAction"
      />
      <View
        className="absolute inset-y-0 left-0 border-r-2 border-statusAvailable bg-card/80"
        style={{width: `${100 * startFraction}%`}}
      />
      <View
        className="absolute inset-y-0 right-0 border-l-2 border-foreground bg-card/80"
        style={{width: `${100 * (1 - endFraction)}%`}}
      />
    </View>
  );
}
