/** Lets the caller of long work follow and cancel it. */
export interface TaskControl {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. At 1 the task stores its result, and ignores an abort. */
  onProgress?: (fraction: number) => void;
}

/** Reports that `fraction` of the task is done. Throws instead when the task is aborted. */
export function reachCheckpoint({signal, onProgress}: TaskControl, fraction: number): void {
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) {
    throw new Error(`The task was aborted at fraction ${fraction}`);
  }
  onProgress?.(fraction);
}

/** Returns the control of the part of a task from `startFraction` to `endFraction`. */
export function scaleControl(
  {signal, onProgress}: TaskControl,
  startFraction: number,
  endFraction: number,
): TaskControl {
  return {
    signal,
    onProgress: fraction => onProgress?.(startFraction * (1 - fraction) + endFraction * fraction),
  };
}
