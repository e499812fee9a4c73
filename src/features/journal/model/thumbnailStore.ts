import {createStore, type StoreApi} from 'zustand/vanilla';
import {boundsSchema, type Bounds} from '@/domain/geo/coordinates';
import type {Trip} from '@/domain/trips/trip';
import {getTripDirectory} from '@/domain/trips/tripFiles';
import {defineSingleton} from '@/shared/container/appContainer';
import type {Unsubscribe} from '@/shared/services/coreServices';
import type {MapSnapshot, StoredMapSnapshot} from '@/shared/services/mapTypes';
import type {ColorScheme} from '@/shared/theme/palettes';

export interface ThumbnailRequest {
  tripId: string;
  /** Without extension. The image is `<path>.jpg`, and `<path>.json` holds the area it shows. */
  path: string;
  bounds: Bounds;
}

interface ThumbnailState {
  /** By path. Null marks a skipped thumbnail. */
  snapshots: Record<string, StoredMapSnapshot | null>;
  /** Thumbnails that a mounted card needs and that are not stored yet. */
  queue: ThumbnailRequest[];
}

interface ThumbnailStore {
  store: StoreApi<ThumbnailState>;
  /** Loads the stored thumbnail, or queues it for as long as the subscription lasts. */
  requestThumbnail(request: ThumbnailRequest): Unsubscribe;
  saveThumbnail(request: ThumbnailRequest, snapshot: MapSnapshot): Promise<void>;
  /** Leaves the card with its route drawing until the next launch. */
  skipThumbnail(request: ThumbnailRequest): void;
}

/** The path names the bounds, so a trimmed trip or an extended journey gets a new thumbnail. */
export function createThumbnailRequest(trip: Trip, scheme: ColorScheme): ThumbnailRequest | null {
  const {bounds} = trip.summary;
  if (!bounds) {
    return null;
  }
  const edges = [bounds.south, bounds.west, bounds.north, bounds.east];
  const name = [scheme, ...edges.map(degrees => Math.round(degrees * 1e4))].join('_');
  return {tripId: trip.id, path: `${getTripDirectory(trip.id)}/thumbnails/${name}`, bounds};
}

export const getThumbnailStore = defineSingleton(({services, repositories}): ThumbnailStore => {
  const {files} = services;
  const store = createStore<ThumbnailState>(() => ({snapshots: {}, queue: []}));

  function dequeue(path: string): void {
    store.setState(({queue}) => ({queue: queue.filter(request => request.path !== path)}));
  }

  function publish(path: string, bounds: Bounds | null): void {
    const snapshot = bounds && {uri: files.getUri(`${path}.jpg`), bounds};
    store.setState(({snapshots}) => ({snapshots: {...snapshots, [path]: snapshot}}));
    dequeue(path);
  }

  async function readStoredBounds(path: string): Promise<Bounds> {
    return boundsSchema.validate(
      JSON.parse(await files.read(files.getUri(`${path}.json`), 'utf8')),
    );
  }

  return {
    store,
    requestThumbnail(request) {
      let isSubscribed = true;
      if (!(request.path in store.getState().snapshots)) {
        readStoredBounds(request.path).then(
          bounds => publish(request.path, bounds),
          () => isSubscribed && store.setState(({queue}) => ({queue: [...queue, request]})),
        );
      }
      return () => {
        isSubscribed = false;
        dequeue(request.path);
      };
    },
    async saveThumbnail({tripId, path}, {jpegBase64, bounds}) {
      if (repositories.trips.get(tripId)) {
        await files.write(`${path}.jpg`, jpegBase64, 'base64');
        await files.write(`${path}.json`, JSON.stringify(bounds), 'utf8');
        publish(path, bounds);
      }
    },
    skipThumbnail: ({path}) => publish(path, null),
  };
});
