import type {DocumentSnapshot, Firestore, Query, Timestamp} from 'firebase-admin/firestore';
import type {Schema} from 'yup';
import {chargeStopSchema} from '@/domain/energy/chargeStop';
import {momentSchema, type Moment} from '@/domain/moments/moment';
import type {TripContents} from '@/domain/sharing/redactTrip';
import {documentIdSchema} from '@/domain/sharing/requests';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import {getRecordsPath, getTrackChunkPath} from '@/domain/sync/firestorePaths';
import type {FieldClock} from '@/domain/sync/storedRecord';
import type {Track} from '@/domain/track/track';
import {decodeTrack} from '@/domain/track/chunkCodec';
import {isJourney, resolveJourney, sortByStartTime} from '@/domain/journeys/journey';
import {tripSchema, type Trip} from '@/domain/trips/trip';
import {HttpError} from '../http/httpError';

/** A finished trip or journey, as its owner last synced it. */
export interface StoredTrip {
  ownerId: string;
  trip: Trip;
  /** In time order. A plain trip is its own single part. */
  parts: Trip[];
  /** Changes whenever the trip or one of its parts is written. */
  version: string;
  /** When the trip's own document was last written. */
  updateTime: Timestamp | undefined;
  visibilityClock: FieldClock;
}

/** Several times what the longest allowed track needs. */
const MAX_CHUNK_COUNT = 2_000;

/** Omits tombstones and documents that fail `schema`, since clients write these documents. */
export function parseRecords<T>(snapshots: DocumentSnapshot[], schema: Schema<T>): T[] {
  return snapshots
    .filter(snapshot => snapshot.get('isDeleted') === false)
    .map(snapshot => ({...snapshot.get('fields'), id: snapshot.id}))
    .filter(record => schema.isValidSync(record, {strict: true}));
}

export function parseFinishedTrips(snapshots: DocumentSnapshot[]): Trip[] {
  return parseRecords(snapshots, tripSchema).filter(trip => trip.state === 'finished');
}

export function getTripPath({ownerId, tripId}: TripReference): string {
  return `${getRecordsPath(ownerId, 'trips')}/${tripId}`;
}

export function getVisibilityClock(tripSnapshot: DocumentSnapshot): FieldClock {
  return tripSnapshot.get('clocks.visibility');
}

function formatVersion(snapshots: DocumentSnapshot[]): string {
  return snapshots.map(snapshot => snapshot.updateTime?.valueOf()).join();
}

export async function loadStoredTrip(
  firestore: Firestore,
  reference: TripReference,
): Promise<StoredTrip | null> {
  const {ownerId, tripId} = reference;
  if (!documentIdSchema.isValidSync(ownerId) || !documentIdSchema.isValidSync(tripId)) {
    return null;
  }
  const snapshot = await firestore.doc(getTripPath(reference)).get();
  const common = {
    ownerId,
    updateTime: snapshot.updateTime,
    visibilityClock: getVisibilityClock(snapshot),
  };
  const [trip] = parseFinishedTrips([snapshot]);
  if (!trip || !isJourney(trip)) {
    return trip ? {...common, trip, parts: [trip], version: formatVersion([snapshot])} : null;
  }
  const {docs} = await snapshot.ref.parent.where('fields.parentJourneyId', '==', tripId).get();
  const parts = sortByStartTime(parseFinishedTrips(docs));
  const version = formatVersion([snapshot, ...docs]);
  return parts.length > 0 ? {...common, trip: resolveJourney(trip, parts), parts, version} : null;
}

async function loadTrack(firestore: Firestore, ownerId: string, part: Trip): Promise<Track> {
  const {trackRevision, chunkCount} = part.summary;
  const documents = Array.from({length: Math.min(chunkCount, MAX_CHUNK_COUNT)}, (_, index) =>
    firestore.doc(getTrackChunkPath(ownerId, part.id, trackRevision, index)),
  );
  const snapshots = documents.length > 0 ? await firestore.getAll(...documents) : [];
  // A partial track would have the wrong ends.
  if (snapshots.filter(snapshot => snapshot.exists).length < chunkCount) {
    throw new HttpError(409, 'track-incomplete', `Trip ${part.id} lacks some of its track chunks`);
  }
  return decodeTrack(snapshots.map(snapshot => snapshot.get('data')));
}

export function loadPartTracks(
  firestore: Firestore,
  {ownerId, parts}: StoredTrip,
): Promise<TripContents['parts']> {
  return Promise.all(
    parts.map(async trip => ({trip, track: await loadTrack(firestore, ownerId, trip)})),
  );
}

export function queryPartRecords(
  firestore: Firestore,
  ownerId: string,
  repositoryName: 'moments' | 'chargeStops',
  partId: string,
): Query {
  return firestore
    .collection(getRecordsPath(ownerId, repositoryName))
    .where('fields.tripId', '==', partId);
}

export async function loadTripContents(
  firestore: Firestore,
  stored: StoredTrip,
): Promise<TripContents> {
  async function loadRecords<T>(name: 'moments' | 'chargeStops', schema: Schema<T>): Promise<T[]> {
    const results = await Promise.all(
      stored.parts.map(part => queryPartRecords(firestore, stored.ownerId, name, part.id).get()),
    );
    return results.flatMap(({docs}) => parseRecords(docs, schema));
  }
  const [parts, moments, chargeStops] = await Promise.all([
    loadPartTracks(firestore, stored),
    loadRecords('moments', momentSchema),
    loadRecords('chargeStops', chargeStopSchema),
  ]);
  return {trip: stored.trip, parts, moments, chargeStops};
}

export function isUploadedPhoto(moment: Moment): boolean {
  return moment.kind === 'photo' && moment.mediaUrl !== null;
}
