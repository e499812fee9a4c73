import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import type {GpsQuality} from '@/domain/recording/gpsQuality';
import {RECORDING_STATUS_LABELS} from '@/entities/recording/model/recorderState';
import {useRecording} from '@/entities/recording/model/useRecording';
import type {ColorToken} from '@/shared/theme/palettes';
import {floatingShadow} from '@/shared/theme/shadows';
import {MenuButton} from '@/shared/ui/Header';
import {Text} from '@/shared/ui/Text';
import {StatusDot} from './StatusDot';

const QUALITY_STYLES: Record<GpsQuality, {label: string; color: ColorToken}> = {
  good: {label: 'GPS good', color: 'statusAvailable'},
  fair: {label: 'GPS fair', color: 'statusOccupied'},
  weak: {label: 'GPS weak', color: 'destructive'},
  searching: {label: 'No GPS', color: 'foregroundMuted'},
};

const MIN_WIDTH_FOR_ACTIVITY = 375;

interface PillProps {
  label: string;
  color?: ColorToken;
  children?: ReactNode;
}

function Pill({label, color, children}: PillProps): ReactElement {
  return (
    <View
      style={floatingShadow}
      className="min-h-9 flex-row items-center gap-2 rounded-full border border-divider bg-card px-3">
      {children}
      <Text
        variant="captionMedium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}

function StatusPill(): ReactElement | null {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ACTIVITY;
  const summary = useRecording(
    recording => recording && {status: recording.status, activity: recording.activity},
  );
  if (!summary) {
    return null;
  }
  const status = RECORDING_STATUS_LABELS[summary.status];
  return (
    <Pill label={isNarrow ? status : `${status} · ${ACTIVITY_LABELS[summary.activity]}`}>
      <StatusDot status={summary.status} />
    </Pill>
  );
}

export function RecordingTopBar({quality}: {quality: GpsQuality}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-4 flex-row items-center gap-2" style={{top: insets.top + 10}}>
      <MenuButton isFloating />
      <View className="shrink">
        <StatusPill />
      </View>
      <View className="ml-auto">
        <Pill {...QUALITY_STYLES[quality]} />
      </View>
    </View>
  );
}
