import {analyzeTrackInSteps} from '@/domain/track/analyzeTrack';
import {decodeTrackInSteps} from '@/domain/track/chunkCodec';
import {decodeRoute, encodeRoute} from '@/domain/track/routeCodec';
import type {Route, Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {defineSingleton} from '@/shared/container/appContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {downloadTrackChunks} from '../api/downloadTrackChunks';

/** A shorter track is analysed quickly, and a stored route would outweigh it. */
const MIN_STORED_ROUTE_POINT_COUNT = 10_000;

/** The tracks of finished trips. Keys go by trip id, so a trip keeps its track across users. */
export interface TrackStore {
  /** Returns null unless every chunk is on this phone. */
  readChunks(trip: Trip): Promise<string[] | null>;
  /** Downloads and stores a track that is not on this phone. */
  loadTrack(trip: Trip): Promise<Track>;
  loadRoute(trip: Trip): Promise<Route>;
  writeTrack(trip: Trip, chunks: string[], route: Route): Promise<void>;
  /** Removes every revision of the track, except `keptRevision`. */
  removeTrack(tripId: string, keptRevision?: string): Promise<void>;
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

function hasStoredRoute(trip: Trip): boolean {
  return trip.summary.pointCount >= MIN_STORED_ROUTE_POINT_COUNT;
}

export const getTrackStore = defineSingleton((container): TrackStore => {
  const {storage} = container.services;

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

  async function loadTrack(trip: Trip): Promise<Track> {
    const localChunks = await readChunks(trip);
    if (localChunks) {
      return runStepsAsync(container, decodeTrackInSteps(localChunks));
    }
    const chunks = await downloadTrackChunks(container, trip);
    const track = await runStepsAsync(container, decodeTrackInSteps(chunks));
    await writeCache(toChunkEntries(trip, chunks));
    return track;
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
      if (hasStoredRoute(trip)) {
        await writeCache({[getRouteKey(trip)]: encodeRoute(route)});
      }
      return route;
    },
    writeTrack: (trip, chunks, route) =>
      storage.setMany({
        ...toChunkEntries(trip, chunks),
        ...(hasStoredRoute(trip) && {[getRouteKey(trip)]: encodeRoute(route)}),
      }),
    async removeTrack(tripId, keptRevision) {
      const isKept = (key: string): boolean =>
        keptRevision !== undefined && key.startsWith(getRevisionPrefix(tripId, keptRevision));
      const keys = await storage.getAllKeys();
      await storage.removeMany(
        keys.filter(key => key.startsWith(`track/${tripId}/`) && !isKept(key)),
      );
    },
  };
});
