import {
  applyTileStatus,
  decodeTileData,
  type DatedTileStatus,
  type DecodedTile,
} from '@/domain/stations/decodeTile';
import type {StationManifest, TileData, TileSummary} from '@/domain/stations/tile';
import type {KeyValueStorage} from '@/shared/storage/keyValueStorage';
import type {Quarantine} from '@/shared/storage/quarantine';

const KEY_PREFIX = 'stations/v1/';
const INDEX_KEY = `${KEY_PREFIX}index`;
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const getDataKey = (tileId: string): string => `${KEY_PREFIX}data/${tileId}`;
const getStatusKey = (tileId: string): string => `${KEY_PREFIX}status/${tileId}`;

export interface StatusUpdate {
  summary: TileSummary;
  status: DatedTileStatus;
}

export interface TileDownload extends StatusUpdate {
  data: TileData;
}

/** The cache on disk. A read resolves with null for a value that is absent or was quarantined. */
export interface TileStorage {
  /** The index lists the stored tiles, so that a launch finds the viewport's without a key scan. */
  readIndex(): Promise<TileSummary[] | null>;
  readManifest(): Promise<StationManifest | null>;
  readTile(summary: TileSummary): Promise<DecodedTile | null>;
  writeManifest(manifest: StationManifest): Promise<void>;
  writeStatuses(updates: StatusUpdate[]): Promise<void>;
  /** Stores `downloads` and the new `index` in one write, then deletes the tiles `removedIds`. */
  writeTiles(index: TileSummary[], downloads: TileDownload[], removedIds: string[]): Promise<void>;
}

function serializeStatuses(updates: StatusUpdate[]): Record<string, string> {
  return Object.fromEntries(
    updates.map(({summary, status}) => [getStatusKey(summary.id), JSON.stringify(status)]),
  );
}

export function createTileStorage(storage: KeyValueStorage, quarantine: Quarantine): TileStorage {
  async function readValue<Stored, T = Stored>(
    key: string,
    decode: (stored: Stored) => T,
  ): Promise<T | null> {
    const json = await storage.getItem(key);
    if (json === null) {
      return null;
    }
    try {
      return decode(JSON.parse(json));
    } catch {
      await quarantine.add(key, json);
      return null;
    }
  }

  return {
    readIndex: () => readValue<TileSummary[]>(INDEX_KEY, index => [...index]),
    readManifest: () =>
      readValue<StationManifest>(MANIFEST_KEY, ({feeds, tiles}) => ({
        feeds: [...feeds],
        tiles: [...tiles],
      })),
    async readTile(summary) {
      const tile = await readValue(getDataKey(summary.id), (data: TileData) =>
        decodeTileData(summary, data),
      );
      return (
        tile &&
        readValue(getStatusKey(summary.id), (status: DatedTileStatus) =>
          applyTileStatus(tile, status),
        )
      );
    },
    writeManifest: manifest => storage.setItem(MANIFEST_KEY, JSON.stringify(manifest)),
    writeStatuses: updates => storage.setMany(serializeStatuses(updates)),
    async writeTiles(index, downloads, removedIds) {
      await storage.setMany({
        ...Object.fromEntries(
          downloads.map(({summary, data}) => [getDataKey(summary.id), JSON.stringify(data)]),
        ),
        ...serializeStatuses(downloads),
        [INDEX_KEY]: JSON.stringify(index),
      });
      await storage.removeMany(removedIds.flatMap(id => [getDataKey(id), getStatusKey(id)]));
    },
  };
}
