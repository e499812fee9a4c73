const BYTES_PER_PIXEL = 4;
const CHANNEL_TOLERANCE = 4;
const MIN_DETAIL_FRACTION = 0.005;
/** The map draws its logo at the bottom even when it has no tiles. */
const INSPECTED_FRACTION = 0.85;

/** Returns whether the four-channel `pixels` of a map snapshot are one colour above its logo. */
export function isBlankImage(pixels: ArrayLike<number>): boolean {
  const pixelCount = Math.floor((pixels.length / BYTES_PER_PIXEL) * INSPECTED_FRACTION);
  let differingCount = 0;
  for (let index = 0; index < pixelCount; index += 1) {
    const isDifferent = [0, 1, 2].some(
      channel =>
        Math.abs(pixels[index * BYTES_PER_PIXEL + channel] - pixels[channel]) > CHANNEL_TOLERANCE,
    );
    differingCount += Number(isDifferent);
  }
  return differingCount <= pixelCount * MIN_DETAIL_FRACTION;
}
