import type {Trip} from '@/domain/trips/trip';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import {generateTrack, offsetPosition} from '../../dev/routes/generateTrack';
import {buildStation, START_TIME} from './builders';

const ORIGIN = {lat: 47.33, lon: 8.47};

/** Where the drive of `saveDrive` stands for 20 minutes, after 120 km. */
export const DRIVE_STOP_POSITION = offsetPosition(ORIGIN, 120_000, 0);

export const DRIVE_STOP_STATION = buildStation({
  ...DRIVE_STOP_POSITION,
  id: 'forest-hub',
  name: 'Forest Hub',
  country: 'DE',
});

/** Stores "Drive north": 200 km in a straight line, with one stop. */
export function saveDrive(container: AppContainer, fields: Partial<Trip> = {}) {
  const track = generateTrack({
    waypoints: [ORIGIN, {...DRIVE_STOP_POSITION, stopS: 1_200}, offsetPosition(ORIGIN, 200_000, 0)],
    startAt: START_TIME,
    speedMps: 25,
    intervalS: 10,
    curvature: 0,
  });
  return saveTrackAsTrip(container, track, {
    id: 'trip-1',
    title: 'Drive north',
    activity: 'driving',
    source: 'recorded',
    ...fields,
  });
}
