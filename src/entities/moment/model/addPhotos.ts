import type {Moment, MomentPlacement} from '@/domain/moments/moment';
import {
  getCaptureTime,
  readPhotoMetadata,
  type PhotoMetadata,
} from '@/domain/moments/photoMetadata';
import {findPartForPhoto, placeByTime} from '@/domain/moments/placePhoto';
import type {Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {getPhotoPath} from '@/domain/trips/tripFiles';
import {isDuringTrip} from '@/domain/trips/tripWindow';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';
import {isPhotoLimitReached} from './momentWrites';

export type PhotoSource = 'camera' | 'library';
export type PhotoOutcome = 'placed' | 'unplaced' | 'unreadable' | 'over-limit' | 'unsaved';

interface AddPhotosOptions {
  source: PhotoSource;
  /** Stops before the next photo. Those already added stay. */
  signal?: AbortSignal;
  onProgress?: (doneCount: number) => void;
}

const MAX_SIDE_PX = 2048;
const HEADER_BYTE_COUNT = 1024 * 1024;

/** Adds each photo to the part it belongs to. One photo's failure does not affect the others. */
export async function addPhotos(
  container: AppContainer,
  parts: readonly Trip[],
  uris: readonly string[],
  {source, signal, onProgress}: AddPhotosOptions,
): Promise<PhotoOutcome[]> {
  const {photos, files, clock} = container.services;
  const {moments, trips} = container.repositories;
  const tracksByTripId = new Map<string, Track>();

  async function readMetadata(uri: string): Promise<PhotoMetadata> {
    const metadata = readPhotoMetadata(await photos.readHeader(uri, HEADER_BYTE_COUNT));
    // The iOS picker gives a camera photo no capture time.
    return source === 'camera'
      ? {...metadata, localTime: clock.getTime(), utcOffsetMinutes: 0}
      : metadata;
  }

  async function findPlacement(
    part: Trip,
    {position}: PhotoMetadata,
    takenAt: number | null,
  ): Promise<MomentPlacement | null> {
    if (position) {
      return {...position, placedBy: 'gps'};
    }
    if (part.state !== 'finished' || !isDuringTrip(takenAt, part)) {
      return null;
    }
    const track = tracksByTripId.get(part.id) ?? (await getTrackStore(container).loadTrack(part));
    tracksByTripId.set(part.id, track);
    return placeByTime(track, takenAt);
  }

  async function storePhoto(
    part: Trip,
    metadata: PhotoMetadata,
    jpegUri: string,
  ): Promise<PhotoOutcome> {
    const id = createId();
    const mediaUri = getPhotoPath(part.id, id);
    try {
      const takenAt = getCaptureTime(metadata, part.summary.utcOffsetMinutes);
      const moment: Moment = {
        id,
        tripId: part.id,
        kind: 'photo',
        caption: '',
        mediaUri,
        mediaUrl: null,
        placement: await findPlacement(part, metadata, takenAt),
        takenAt,
        createdAt: clock.getTime(),
      };
      await files.copy(jpegUri, mediaUri);
      await moments.create(moment);
      const isDuringRecording =
        part.state !== 'finished' && takenAt !== null && takenAt >= part.summary.startAt;
      return moment.placement || isDuringRecording ? 'placed' : 'unplaced';
    } catch {
      await files.remove(mediaUri);
      return 'unsaved';
    }
  }

  async function addPhoto(uri: string): Promise<PhotoOutcome> {
    const metadata = await readMetadata(uri);
    const part = findPartForPhoto(parts, metadata);
    if (isPhotoLimitReached(container, part.id)) {
      return 'over-limit';
    }
    const jpegUri = await photos.convertToJpeg(uri, MAX_SIDE_PX);
    const outcome = trips.get(part.id) ? await storePhoto(part, metadata, jpegUri) : 'unsaved';
    await Promise.allSettled([photos.discard(jpegUri)]);
    return outcome;
  }

  const outcomes: PhotoOutcome[] = [];
  for (const uri of uris) {
    if (signal?.aborted) {
      break;
    }
    outcomes.push(await addPhoto(uri).catch((): PhotoOutcome => 'unreadable'));
    onProgress?.(outcomes.length);
  }
  await Promise.allSettled(uris.map(uri => photos.discard(uri)));
  return outcomes;
}
