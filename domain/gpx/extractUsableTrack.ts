import {runSteps, type Steps} from '../collections/steps';
import {filterTrackInSteps} from '../track/pointFilter';
import type {Track} from '../track/track';
import {GpxError} from './gpxError';
import type {GpxDocument} from './gpxParser';

/** Returns the filtered track of `document`. Throws `GpxError` when too little of it remains. */
export function* extractUsableTrackInSteps(document: GpxDocument): Steps<Track> {
  const track = yield* filterTrackInSteps(document.track);
  if (track.flat().length < 2) {
    throw new GpxError(
      'This file has fewer than two usable points. Each needs valid coordinates, a later time than the one before, and an accuracy within 30 m.',
    );
  }
  return track;
}

export function extractUsableTrack(document: GpxDocument): Track {
  return runSteps(extractUsableTrackInSteps(document));
}
