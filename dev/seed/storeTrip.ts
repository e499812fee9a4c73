import type {ChargeStop} from '@/domain/energy/chargeStop';
import type {Moment} from '@/domain/moments/moment';
import {getRecordsPath, getTrackChunkPath, type RepositoryName} from '@/domain/sync/firestorePaths';
import {applyChanges, createEmptyRecord, type StoredRecord} from '@/domain/sync/storedRecord';
import {summarizeTrack} from '@/domain/track/summarizeTrack';
import type {Track} from '@/domain/track/track';
import {createTrip, type Trip} from '@/domain/trips/trip';
import {getPhotoPath} from '@/domain/trips/tripFiles';
import {FieldValue} from 'firebase-admin/firestore';
import type {CoreDependencies} from '../../functions/coreDependencies';
import type {Dependencies} from '../../functions/dependencies';
import {handleTripWrite} from '../../functions/sharing/sharingModule';

/** Writes a record as a phone's sync would. It does not run the trip trigger. */
export async function storeRecord(
  {firestore, clock}: CoreDependencies,
  ownerId: string,
  repositoryName: RepositoryName,
  {id, ...fields}: Trip | Moment | ChargeStop,
): Promise<void> {
  const document = firestore.doc(`${getRecordsPath(ownerId, repositoryName)}/${id}`);
  const stored = (await document.get()).data() as StoredRecord | undefined;
  const record = applyChanges(stored ?? createEmptyRecord(id), fields, clock.getTime(), 'seed');
  await document.set({...record, syncedAt: FieldValue.serverTimestamp()});
}

/** Stores a finished trip with its track, and waits until the feed and Discover list it. */
export async function storeTrip(
  dependencies: CoreDependencies,
  ownerId: string,
  track: Track,
  fields: Pick<Trip, 'id' | 'title' | 'activity'> & Partial<Trip>,
): Promise<Trip> {
  const trackRevision = 'seed';
  const {summary, chunks} = summarizeTrack(track, fields.activity, trackRevision);
  const trip = createTrip({source: 'recorded', summary, ...fields});
  await Promise.all(
    chunks.map((data, index) =>
      dependencies.firestore
        .doc(getTrackChunkPath(ownerId, trip.id, trackRevision, index))
        .set({data}),
    ),
  );
  await storeRecord(dependencies, ownerId, 'trips', trip);
  await handleTripWrite(dependencies, {userId: ownerId, tripId: trip.id});
  return trip;
}

/** Uploads `jpeg` and stores its photo moment. */
export async function storePhoto(
  dependencies: Dependencies,
  ownerId: string,
  jpeg: Uint8Array,
  fields: Pick<Moment, 'id' | 'tripId'> & Partial<Moment>,
): Promise<void> {
  const mediaUri = getPhotoPath(fields.tripId, fields.id);
  await storeRecord(dependencies, ownerId, 'moments', {
    kind: 'photo',
    caption: '',
    mediaUri,
    mediaUrl: await dependencies.mediaBucket.write(ownerId, mediaUri, jpeg),
    placement: null,
    takenAt: null,
    createdAt: dependencies.clock.getTime(),
    ...fields,
  });
}
