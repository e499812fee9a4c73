export function clampToRange(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns how far `value` is from `start` to `end`, from 0 to 1. */
export function computeFraction(value: number, start: number, end: number): number {
  return end > start ? clampToRange((value - start) / (end - start), 0, 1) : Number(value >= end);
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function easeBetween(value: number, start: number, end: number): number {
  const fraction = computeFraction(value, start, end);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Rises from 0 at `start`, stays at 1, and is back at 0 by `end`. Each ramp takes `rampLength`. */
export function easeInAndOut(
  value: number,
  start: number,
  end: number,
  rampLength: number,
): number {
  return easeBetween(value, start, start + rampLength) - easeBetween(value, end - rampLength, end);
}
