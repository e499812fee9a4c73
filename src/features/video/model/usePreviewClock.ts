import {useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useIsForeground} from '@/shared/container/useAppContainer';
import {useAnimationFrames} from '@/shared/lib/useAnimationFrames';

interface PreviewClock {
  timeS: number;
  isPlaying: boolean;
  togglePlaying: () => void;
  seek: (fraction: number) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
}

/** Loops over `durationS` while `isEnabled`. */
export function usePreviewClock(durationS: number, isEnabled: boolean): PreviewClock {
  const isForeground = useIsForeground();
  const [timeS, setTimeS] = useState(0);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [isScrubbing, setIsScrubbing] = useState(false);
  useAnimationFrames(isEnabled && isForeground && isPlaying && !isScrubbing, elapsedMs =>
    setTimeS(previousS => (previousS + elapsedMs / 1000) % durationS),
  );
  return {
    timeS: Math.min(timeS, durationS),
    isPlaying,
    togglePlaying: () => setIsPlaying(!isPlaying),
    seek: fraction => setTimeS(fraction * durationS),
    setIsScrubbing,
  };
}
