import type {MomentView, TripView} from '@/domain/trips/tripView';

export type Photo = MomentView & {imageUri: string};

/** Returns the moments of `view` that have an image to show. */
export function listPhotos(view: TripView): Photo[] {
  return view.moments.filter((moment): moment is Photo => moment.imageUri !== null);
}
