import type {Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {getPhotoPath} from '@/domain/trips/tripFiles';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import {generateTrack, offsetPosition} from '../../dev/routes/generateTrack';
import {buildMoment, START_TIME} from './builders';

export interface TripPhoto {
  caption: string;
  /** Null stores the moment without its file. */
  jpegBase64: string | null;
  /** The share of the trip's duration that had passed. */
  timeFraction: number;
}

/** A straight walk due east at 1.25 m/s, from 10:00 local time. */
export function generateWalk(lengthM: number): Track {
  const start = {lat: 47.39, lon: 8.5};
  const waypoints = [start, offsetPosition(start, 0, lengthM)];
  return generateTrack({
    waypoints,
    startAt: START_TIME,
    speedMps: 1.25,
    intervalS: 5,
    curvature: 0,
  });
}

export async function saveTripWithPhotos(
  container: AppContainer,
  track: Track,
  fields: Partial<Trip>,
  photos: TripPhoto[] = [],
): Promise<void> {
  const trip = await saveTrackAsTrip(container, track, {
    activity: 'walking',
    source: 'recorded',
    ...fields,
  });
  const {startAt, endAt} = trip.summary;
  for (const [index, {caption, jpegBase64, timeFraction}] of photos.entries()) {
    const id = `${trip.id}-photo-${index}`;
    const mediaUri = getPhotoPath(trip.id, id);
    const takenAt = Math.round(startAt + timeFraction * (endAt - startAt));
    if (jpegBase64) {
      await container.services.files.write(mediaUri, jpegBase64, 'base64');
    }
    await container.repositories.moments.create(
      buildMoment({id, tripId: trip.id, kind: 'photo', caption, mediaUri, takenAt}),
    );
  }
}
