import {filterTrack} from '../track/pointFilter';
import type {Track} from '../track/track';
import {GpxError} from './gpxError';
import type {GpxDocument} from './gpxParser';

/** Returns the filtered track of `document`. Throws `GpxError` when too little of it remains. */
export function extractUsableTrack(document: GpxDocument): Track {
  const track = filterTrack(document.track);
  if (track.flat().length < 2) {
    throw new GpxError(
      'This file has fewer than two usable points. Each needs valid coordinates, a later time than the one before, and an accuracy within 30 m.',
    );
  }
  return track;
}
