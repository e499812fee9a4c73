import {useEffect, useEffectEvent} from 'react';

/** A longer interval is a stall, after which an animation continues instead of jumping. */
const MAX_FRAME_INTERVAL_MS = 250;

/** While `isRunning`, calls `onFrame` on each display frame with the time since the last call. */
export function useAnimationFrames(isRunning: boolean, onFrame: (elapsedMs: number) => void): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let previousTime: number | null = null;
    let requestId = requestAnimationFrame(function runFrame(time) {
      requestId = requestAnimationFrame(runFrame);
      handleFrame(Math.min(MAX_FRAME_INTERVAL_MS, time - (previousTime ?? time)));
      previousTime = time;
    });
    return () => cancelAnimationFrame(requestId);
  }, [isRunning]);
}
