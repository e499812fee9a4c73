import type {Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import {offsetPosition} from '../../dev/routes/generateTrack';
import {START_TIME} from './builders';

export const ORIGIN = {lat: 47, lon: 8};

interface StraightTrackOptions {
  distanceM?: number;
  startAt?: number;
}

/** Returns a ride due north from `ORIGIN` at 5 m/s, with a point every 50 m. */
export function buildStraightTrack({
  distanceM = 3_000,
  startAt = START_TIME,
}: StraightTrackOptions = {}): Track {
  return [
    Array.from({length: distanceM / 50 + 1}, (_, index) => ({
      ...offsetPosition(ORIGIN, index * 50, 0),
      t: startAt + index * 10_000,
      altM: 400 + index,
      speedMps: 5,
      accuracyM: 5,
    })),
  ];
}

export function saveStraightTrip(
  container: AppContainer,
  {distanceM, startAt, ...fields}: StraightTrackOptions & Partial<Trip> = {},
): Promise<Trip> {
  const track = buildStraightTrack({distanceM, startAt});
  return saveTrackAsTrip(container, track, {activity: 'cycling', source: 'recorded', ...fields});
}
