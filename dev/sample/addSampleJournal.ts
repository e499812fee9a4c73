import {createJourney} from '@/domain/journeys/combineTrips';
import {placeByTime} from '@/domain/moments/placePhoto';
import type {Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {getPhotoPath} from '@/domain/trips/tripFiles';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {generateTrack} from '../routes/generateTrack';
import {generateLandscape} from './generateLandscape';
import {SAMPLE_OUTINGS} from './sampleOutings';
import {
  SAMPLE_JOURNEY,
  SAMPLE_JOURNEY_PARTS,
  SAMPLE_VEHICLE,
  type SampleMoment,
  type SampleTrip,
} from './sampleTrips';

async function addSampleMoments(
  {services, repositories}: AppContainer,
  {id: tripId, summary}: Trip,
  track: Track,
  samples: SampleMoment[],
): Promise<void> {
  for (const [index, {kind, caption, timeFraction, picture}] of samples.entries()) {
    const id = `${tripId}-moment-${index}`;
    const takenAt = Math.round(summary.startAt + timeFraction * (summary.endAt - summary.startAt));
    const mediaUri = getPhotoPath(tripId, id);
    if (picture) {
      await services.files.write(
        mediaUri,
        generateLandscape(...picture).toString('base64'),
        'base64',
      );
    }
    await repositories.moments.create({
      id,
      tripId,
      kind,
      caption,
      mediaUri: picture ? mediaUri : null,
      mediaUrl: null,
      placement: placeByTime(track, takenAt),
      takenAt,
      createdAt: takenAt,
    });
  }
}

async function addSampleTrip(container: AppContainer, sample: SampleTrip): Promise<Trip> {
  const track = generateTrack(sample.track);
  const trip = await saveTrackAsTrip(container, track, {source: 'recorded', ...sample.fields});
  await addSampleMoments(container, trip, track, sample.moments ?? []);
  for (const [index, charge] of (sample.charges ?? []).entries()) {
    const {stops} = await getTrackStore(container).loadRoute(trip);
    await container.repositories.chargeStops.create({
      ...charge,
      id: `${trip.id}-charge-${index}`,
      tripId: trip.id,
      stationId: null,
      at: stops[index].startAt + 60_000,
    });
  }
  return trip;
}

/** Adds a vehicle, an EV journey and trips of every activity, with fixed ids and dates. */
export async function addSampleJournal(container: AppContainer): Promise<void> {
  const {vehicles, trips} = container.repositories;
  await vehicles.create(SAMPLE_VEHICLE);
  const parts = await Promise.all(SAMPLE_JOURNEY_PARTS.map(part => addSampleTrip(container, part)));
  await trips.create(createJourney(SAMPLE_JOURNEY, parts));
  await Promise.all(SAMPLE_OUTINGS.map(outing => addSampleTrip(container, outing)));
}
