import type {MomentView} from '../trips/tripView';

const DEFAULT_MOMENT_COUNT = 6;

/** Returns the ids of the moments that a new video starts with: photos, spread over the trip. */
export function pickDefaultMomentIds(moments: readonly MomentView[]): string[] {
  const photos = moments.filter(moment => moment.imageUri !== null);
  const count = Math.min(photos.length, DEFAULT_MOMENT_COUNT);
  return Array.from(
    {length: count},
    (_, index) => photos[Math.floor(((index + 0.5) * photos.length) / count)].id,
  );
}
