import type {ReactElement} from 'react';
import {formatStopwatch, measureDistance, measureElevation} from '@/domain/format/measurements';
import {useRecording} from '@/entities/recording/model/useRecording';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {StatGrid} from '@/shared/ui/Stat';

export function RecordedSoFar(): ReactElement | null {
  const units = useUnits();
  const figures = useRecording(recording => recording?.figures);
  return figures ? (
    <StatGrid
      stats={[
        {label: 'Distance', measurement: measureDistance(figures.distanceM, units)},
        {label: 'Moving', measurement: {value: formatStopwatch(figures.movingTimeS), unit: ''}},
        {label: 'Climb', measurement: measureElevation(figures.ascentM, units)},
      ]}
    />
  ) : null;
}
