import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {formatStopwatch, joinMeasurement, measureDistance} from '@/domain/format/measurements';
import {RECORDING_STATUS_LABELS, type Recording} from '@/entities/recording/model/recorderState';
import {useRecording} from '@/entities/recording/model/useRecording';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {StatusDot} from './StatusDot';

function describeStatus({status, hasSaveFailure, isMovingWhilePaused}: Recording): string {
  if (hasSaveFailure) {
    return 'Not saving';
  }
  return isMovingWhilePaused ? 'Still paused' : RECORDING_STATUS_LABELS[status];
}

/** Shows a running recording above the tabs. */
export function RecordingBar({onPress}: {onPress: () => void}): ReactElement | null {
  const units = useUnits();
  const recording = useRecording(current => current);
  if (!recording) {
    return null;
  }
  const {distanceM, movingTimeS} = recording.figures;
  const status = describeStatus(recording);
  const figures = `${joinMeasurement(measureDistance(distanceM, units))} · ${formatStopwatch(movingTimeS)}`;
  return (
    <ThemeScope scheme="dark">
      <Pressable
        role="button"
        aria-label={`${status}, ${figures}. Open the recording`}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2.5 bg-headerBackground pl-4 pr-3 active:opacity-80">
        <StatusDot status={recording.status} />
        <Text
          variant="captionBold"
          color={recording.hasSaveFailure ? 'destructive' : 'foreground'}
          numberOfLines={1}
          className="flex-1">
          {status}
        </Text>
        <Text variant="rowTitle" color="accent" maxFontSizeMultiplier={1.3}>
          {figures}
        </Text>
        <Icon as={ChevronRight} />
      </Pressable>
    </ThemeScope>
  );
}
