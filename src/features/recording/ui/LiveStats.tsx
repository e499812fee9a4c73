import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {formatStopwatch, measureDistance, measureElevation} from '@/domain/format/measurements';
import {measureLiveSpeed} from '@/domain/recording/measureLiveSpeed';
import {useRecording} from '@/entities/recording/model/useRecording';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {Stat, StatGrid} from '@/shared/ui/Stat';

const TWO_DECIMALS_BELOW_M = 100_000;
const MIN_HEIGHT_FOR_HERO = 700;
const UNKNOWN = {value: '–', unit: ''};

export function LiveStats({hasSignal}: {hasSignal: boolean}): ReactElement | null {
  const units = useUnits();
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_HERO;
  const recording = useRecording(current => current);
  if (!recording) {
    return null;
  }
  const {distanceM, speedMps, movingTimeS, altM} = recording.figures;
  const isLive = hasSignal && recording.status === 'recording';
  const fractionDigits = distanceM < TWO_DECIMALS_BELOW_M ? 2 : 1;
  return (
    <>
      <Stat
        label="Distance"
        size={isShortScreen ? 'display' : 'hero'}
        color={recording.status === 'recording' ? 'foreground' : 'foregroundMuted'}
        measurement={measureDistance(distanceM, units, fractionDigits)}
      />
      <StatGrid
        stats={[
          measureLiveSpeed(recording.activity, isLive ? speedMps : 0, units),
          {label: 'Moving', measurement: {value: formatStopwatch(movingTimeS), unit: ''}},
          {
            label: 'Elevation',
            measurement: altM === null ? UNKNOWN : measureElevation(altM, units),
          },
        ]}
      />
    </>
  );
}
