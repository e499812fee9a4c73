import {runSteps} from '@/domain/collections/steps';
import {serializeGpxInSteps} from '@/domain/gpx/serializeGpx';
import type {Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';

export function serializeGpx(trip: Pick<Trip, 'title' | 'activity'>, track: Track) {
  return runSteps(serializeGpxInSteps(trip, track));
}
