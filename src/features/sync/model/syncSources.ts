import {isMediaUri, toMediaUrl} from '@/domain/media/media';
import type {Moment} from '@/domain/moments/moment';
import {listTrackChunkPaths} from '@/domain/sync/firestorePaths';
import type {Trip, TripSummary} from '@/domain/trips/trip';
import {getTripDirectory} from '@/domain/trips/tripFiles';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import {withMediaTimeout} from '@/shared/api/timeouts';
import type {AppContainer} from '@/shared/container/appContainer';
import {removeTrackChunks, uploadTrackChunks} from '../api/trackChunks';
import {assertActive, type SyncSource} from './syncSource';

function createTripSource(container: AppContainer): SyncSource<Trip> {
  const {trips, moments, chargeStops} = container.repositories;
  const trackStore = getTrackStore(container);
  return {
    repository: trips,
    listAttachmentPaths: (userId, {id, isDeleted, fields}) =>
      isDeleted ? [] : listTrackChunkPaths(userId, id, fields.summary as TripSummary),
    async uploadAttachments(context, trip) {
      // Null means that another device recorded the track, and has uploaded it.
      const chunks = await trackStore.readChunks(trip);
      if (chunks?.length) {
        await uploadTrackChunks(context, trip, chunks);
      }
    },
    async removeAttachments(context, {id}) {
      // This device may have added to the trip while another one deleted it.
      for (const repository of [moments, chargeStops]) {
        assertActive(context);
        const children = repository.list().filter(child => child.tripId === id);
        await repository.remove(...children.map(child => child.id));
      }
      await trackStore.removeTrack(id);
      await container.services.files.remove(getTripDirectory(id));
      await removeTrackChunks(context, id);
    },
    removeUnusedAttachments: trackStore.removeOldRevisions,
  };
}

function createMomentSource({repositories, services}: AppContainer): SyncSource<Moment> {
  return {
    repository: repositories.moments,
    async removeAttachments(_context, {mediaUri}) {
      // Not mediaUrl: an upload can have reached the store without its answer reaching the phone.
      if (mediaUri !== null && isMediaUri(mediaUri)) {
        await withMediaTimeout(services.mediaStore.remove(toMediaUrl(mediaUri)));
        await services.files.remove(mediaUri);
      }
    },
  };
}

export function createSyncSources(container: AppContainer): SyncSource[] {
  const {chargeStops, vehicles, favoriteStations, savedRoutes} = container.repositories;
  return [
    createTripSource(container),
    createMomentSource(container),
    ...[chargeStops, vehicles, favoriteStations, savedRoutes].map(repository => ({repository})),
  ];
}
