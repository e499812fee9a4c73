import pLimit from 'p-limit';
import {analyzeTrackInSteps} from '@/domain/track/analyzeTrack';
import {decodeTrackInSteps} from '@/domain/track/chunkCodec';
import {decodeRoute, encodeRoute} from '@/domain/track/routeCodec';
import type {Route, Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {defineSingleton} from '@/shared/container/appContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {scaleControl, type TaskControl} from '@/shared/lib/taskControl';
import {downloadTrackChunks} from '../api/downloadTrackChunks';

/** A shorter track is analysed quickly, and a stored route would outweigh it. */
const MIN_STORED_ROUTE_POINT_COUNT = 10_000;
/** Keeps a part's chunks and route together below 13 bytes a point. */
const MAX_PART_ROUTE_BYTES_PER_POINT = 5;

/** The tracks of finished trips. Keys go by trip id, so a trip keeps its track across users. */
export interface TrackStore {
  /** Returns null unless every chunk is on this phone. */
  readChunks(trip: Trip): Promise<string[] | null>;
  /** Downloads and stores a track that is not on this phone. */
  loadTrack(trip: Trip, control?: TaskControl): Promise<Track>;
  loadRoute(trip: Trip): Promise<Route>;
  writeTrack(trip: Trip, chunks: string[], route: Route): Promise<void>;
  /** Writes a new revision, lets `updateTrip` switch to it, and then removes the old one. */
  commitRevision(
    trip: Trip,
    chunks: string[],
    route: Route,
    updateTrip: () => Promise<void>,
  ): Promise<void>;
  /** Removes the revisions that the current user's trips no longer refer to. */
  removeOldRevisions(): Promise<void>;
  removeTrack(tripId: string): Promise<void>;
}

export function getRevisionPrefix(tripId: string, trackRevision: string): string {
  return `track/${tripId}/${trackRevision}/`;
}

function getChunkKeys({id, summary}: Trip): string[] {
  const prefix = getRevisionPrefix(id, summary.trackRevision);
  return Array.from({length: summary.chunkCount}, (_, index) => prefix + index);
}

// Stops and speeds depend on the activity.
function getRouteKey({id, summary, activity}: Trip): string {
  return `${getRevisionPrefix(id, summary.trackRevision)}route-${activity}`;
}

function toChunkEntries(trip: Trip, chunks: string[]): Record<string, string> {
  return Object.fromEntries(getChunkKeys(trip).map((key, index) => [key, chunks[index]]));
}

/** Returns the storage entry of the route, or no entry when the route is not worth its size. */
function toRouteEntries(trip: Trip, route: Route): Record<string, string> {
  const {pointCount} = trip.summary;
  const encodedRoute = encodeRoute(route);
  // Opening a journey loads all its parts, so their analysis times add up.
  const isCompactPart =
    trip.parentJourneyId !== null &&
    encodedRoute.length <= pointCount * MAX_PART_ROUTE_BYTES_PER_POINT;
  const isStored = pointCount >= MIN_STORED_ROUTE_POINT_COUNT || isCompactPart;
  return isStored ? {[getRouteKey(trip)]: encodedRoute} : {};
}

export const getTrackStore = defineSingleton((container): TrackStore => {
  const {storage} = container.services;
  // A revision that is written but not yet in use must not be removed as an old one.
  const revisionLock = pLimit(1);

  /** A failed write only costs a repeated download or analysis, so the trip still opens. */
  function writeCache(entries: Record<string, string>): Promise<void> {
    return storage.setMany(entries).catch(() => undefined);
  }

  async function readChunks(trip: Trip): Promise<string[] | null> {
    const keys = getChunkKeys(trip);
    const values = await storage.getMany(keys);
    const chunks = keys.map(key => values[key]).filter(chunk => typeof chunk === 'string');
    return chunks.length === keys.length ? chunks : null;
  }

  async function loadTrack(trip: Trip, control: TaskControl = {}): Promise<Track> {
    const localChunks = await readChunks(trip);
    if (localChunks) {
      return runStepsAsync(container, decodeTrackInSteps(localChunks), control);
    }
    const chunks = await downloadTrackChunks(container, trip, scaleControl(control, 0, 0.8));
    const track = await runStepsAsync(
      container,
      decodeTrackInSteps(chunks),
      scaleControl(control, 0.8, 1),
    );
    await writeCache(toChunkEntries(trip, chunks));
    return track;
  }

  function writeTrack(trip: Trip, chunks: string[], route: Route): Promise<void> {
    return storage.setMany({
      ...toChunkEntries(trip, chunks),
      ...toRouteEntries(trip, route),
    });
  }

  function isOldRevisionKey(key: string): boolean {
    const [root, tripId, trackRevision] = key.split('/');
    const trip = root === 'track' ? container.repositories.trips.get(tripId) : undefined;
    return trip !== undefined && trip.summary.trackRevision !== trackRevision;
  }

  async function removeKeys(isRemoved: (key: string) => boolean): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(isRemoved);
    if (keys.length > 0) {
      await storage.removeMany(keys);
    }
  }

  return {
    readChunks,
    loadTrack,
    async loadRoute(trip) {
      const storedRoute = await storage.getItem(getRouteKey(trip));
      if (storedRoute !== null) {
        return decodeRoute(storedRoute);
      }
      const track = await loadTrack(trip);
      const {route} = await runStepsAsync(container, analyzeTrackInSteps(track, trip.activity));
      await writeCache(toRouteEntries(trip, route));
      return route;
    },
    writeTrack,
    commitRevision: (trip, chunks, route, updateTrip) =>
      revisionLock(async () => {
        await writeTrack(trip, chunks, route);
        await updateTrip();
        await removeKeys(isOldRevisionKey);
      }),
    removeOldRevisions: () => revisionLock(() => removeKeys(isOldRevisionKey)),
    removeTrack: tripId => removeKeys(key => key.startsWith(`track/${tripId}/`)),
  };
});
