import type {ReactElement, ReactNode} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';

interface ScrubberProps {
  label: string;
  /** The playback position, from 0 to 1. */
  fraction: number;
  /** The position as it is read aloud. */
  valueText: string;
  onSeek: (fraction: number) => void;
  /** Called with true when a finger lands, and with false when it lifts. */
  onScrubbingChange: (isScrubbing: boolean) => void;
  /** The track. Its width spans the whole playback. */
  children: ReactNode;
}

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ADJUST_STEP = 0.05;

/** Seeks to wherever `children` is touched or dragged. */
export function Scrubber({
  label,
  fraction,
  valueText,
  onSeek,
  onScrubbingChange,
  children,
}: ScrubberProps): ReactElement {
  const {size, onLayout} = useLayoutSize();

  function seekWithinRange(target: number): void {
    onSeek(Math.max(0, Math.min(1, target)));
  }

  function seekToTouch({x}: {x: number}): void {
    if (size) {
      seekWithinRange(x / size.width);
    }
  }

  function startScrubbing(event: {x: number}): void {
    onScrubbingChange(true);
    seekToTouch(event);
  }

  function handleAction({nativeEvent}: AccessibilityActionEvent): void {
    seekWithinRange(fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ADJUST_STEP);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: startScrubbing,
    onUpdate: seekToTouch,
    onFinalize: () => onScrubbingChange(false),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        onLayout={onLayout}>
        <View aria-hidden className="min-h-11 justify-center">
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
