import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primaryAction',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.max(0, Math.min(1, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-divider">
      <View
        className="h-full rounded-full"
        style={{width: `${percent}%`, backgroundColor: usePalette()[color]}}
      />
    </View>
  );
}
