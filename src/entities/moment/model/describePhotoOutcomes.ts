import {formatCount} from '@/domain/format/measurements';
import {MAX_PHOTOS_PER_TRIP} from '@/domain/limits';
import type {PhotoOutcome} from './addPhotos';

export function describePhotoOutcomes(outcomes: readonly PhotoOutcome[]): string {
  const sentences: [PhotoOutcome[], (photos: string) => string][] = [
    [['placed', 'unplaced'], photos => `Added ${photos}.`],
    [['unplaced'], photos => `${photos} still to place on the route.`],
    [['unreadable'], photos => `We couldn't read ${photos}.`],
    [['over-limit'], photos => `Skipped ${photos}: a trip holds ${MAX_PHOTOS_PER_TRIP}.`],
    [['unsaved'], photos => `We couldn't save ${photos}. Check your phone's free space.`],
  ];
  return sentences
    .flatMap(([kinds, describeCount]) => {
      const count = outcomes.filter(outcome => kinds.includes(outcome)).length;
      return count > 0 ? describeCount(formatCount(count, 'photo')) : [];
    })
    .join(' ');
}
