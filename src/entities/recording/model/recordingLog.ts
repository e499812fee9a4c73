import {runSteps} from '@/domain/collections/steps';
import {RECORDING_REVISION} from '@/domain/recording/createRunningTrip';
import {createSession, sessionSchema, type Session} from '@/domain/recording/session';
import {decodeChunk, encodeEntriesInSteps, type ChunkEntry} from '@/domain/track/chunkCodec';
import type {Trip} from '@/domain/trips/trip';
import {getRevisionPrefix} from '@/entities/trip/model/trackStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {readEntries} from '@/shared/storage/keyValueStorage';

/** Each flush rewrites the newest chunk until it is this long, which bounds the cost of a flush. */
const SEALED_CHUNK_POINT_COUNT = 60;
const SESSION_NAME = 'session';

export interface StoredRecording {
  session: Session;
  entries: ChunkEntry[];
  /** Writes `entries` and `session` in one transaction. After a failure it can be repeated. */
  append(entries: readonly ChunkEntry[], session: Session): Promise<void>;
}

/** Reads what `trip` has recorded so far. A damaged value is quarantined, and the rest is kept. */
export async function openRecordingLog(
  {services: {storage}, database: {quarantine}}: AppContainer,
  trip: Trip,
): Promise<StoredRecording> {
  const prefix = getRevisionPrefix(trip.id, RECORDING_REVISION);
  const chunks: ChunkEntry[][] = [];
  let session = createSession(trip.summary.startAt);

  for (const [key, value] of await readEntries(storage, prefix)) {
    const name = key.slice(prefix.length);
    try {
      if (name === SESSION_NAME) {
        session = sessionSchema.validateSync(JSON.parse(value));
      } else {
        chunks[Number(name)] = decodeChunk(value);
      }
    } catch {
      await quarantine.add(key, value);
    }
  }

  let openChunkIndex = chunks.length;
  let openEntries: ChunkEntry[] = [];
  return {
    session,
    entries: chunks.flat(),
    async append(entries, newSession) {
      const unsealed = [...openEntries, ...entries];
      const encoded = runSteps(encodeEntriesInSteps(unsealed));
      await storage.setMany({
        ...Object.fromEntries(
          encoded.map((chunk, index) => [prefix + (openChunkIndex + index), chunk]),
        ),
        [prefix + SESSION_NAME]: JSON.stringify(newSession),
      });
      const isSealed = unsealed.length >= SEALED_CHUNK_POINT_COUNT;
      openChunkIndex += isSealed ? encoded.length : 0;
      openEntries = isSealed ? [] : unsealed;
    },
  };
}
