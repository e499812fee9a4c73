import pLimit from 'p-limit';
import {number, object, string, type ObjectSchema} from 'yup';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {chargeStopSchema, type ChargeStop} from '@/domain/energy/chargeStop';
import {vehicleSchema, type Vehicle} from '@/domain/energy/vehicle';
import {momentSchema, type Moment} from '@/domain/moments/moment';
import {savedRouteSchema, type SavedRoute} from '@/domain/sharing/savedRoute';
import {favoriteStationSchema, type FavoriteStation} from '@/domain/stations/favoriteStation';
import type {RepositoryName} from '@/domain/sync/firestorePaths';
import {tripSchema, type Trip} from '@/domain/trips/trip';
import {createId} from '@/shared/lib/createId';
import type {Clock} from '@/shared/services/coreServices';
import {loadDeviceStoreFactory, type DeviceStoreFactory} from './deviceStore';
import {readEntries, type KeyValueStorage} from './keyValueStorage';
import {createQuarantine, type Quarantine} from './quarantine';
import {
  createRepository,
  type Identified,
  type LoadableRepository,
  type Repository,
} from './repository';
import {belongsToRunningRecording} from './runningRecording';
import {getEntryKey, getPartitionPrefix} from './storedEntry';

export interface Repositories {
  trips: Repository<Trip>;
  moments: Repository<Moment>;
  chargeStops: Repository<ChargeStop>;
  vehicles: Repository<Vehicle>;
  favoriteStations: Repository<FavoriteStation>;
  savedRoutes: Repository<SavedRoute>;
}

export interface Database {
  repositories: Repositories;
  /** The user whose records the repositories hold; null for the guest. */
  partition: Pick<StoreApi<{userId: string | null}>, 'getState' | 'getInitialState' | 'subscribe'>;
  quarantine: Quarantine;
  deviceId: string;
  createDeviceStore: DeviceStoreFactory;
  /** Returns the device's time, corrected by the last known difference to the server's. */
  getTime(): number;
  setServerTime(serverTime: number): Promise<void>;
  /** A running recording always moves along; with `movesAllRecords`, every record does. */
  switchPartition(userId: string | null, options?: {movesAllRecords: boolean}): Promise<void>;
  /** Removes everything stored in the partition of `userId`, which must not be active. */
  erasePartition(userId: string): Promise<void>;
}

const identitySchema = object({
  deviceId: string().default(createId),
  activeUserId: string().nullable().default(null),
  clockOffsetMs: number().default(0),
});

/** A smaller difference is network latency rather than a wrong device time. */
const CLOCK_TOLERANCE_MS = 2_000;

export async function openDatabase(storage: KeyValueStorage, clock: Clock): Promise<Database> {
  const quarantine = createQuarantine(storage);
  const createDeviceStore = await loadDeviceStoreFactory(storage, quarantine);
  const identity = createDeviceStore('identity', identitySchema);
  const {deviceId, activeUserId} = identity.getState();
  const partition = createStore(() => ({userId: activeUserId}));
  const runExclusive = pLimit(1);
  const getTime = (): number => clock.getTime() + identity.getState().clockOffsetMs;
  const getUserId = (): string | null => partition.getState().userId;

  function createUserRepository<T extends Identified>(
    name: RepositoryName,
    schema: ObjectSchema<T>,
  ): LoadableRepository<T> {
    return createRepository(name, schema, {
      storage,
      quarantine,
      deviceId,
      runExclusive,
      getTime,
      getUserId,
    });
  }

  const repositories = {
    trips: createUserRepository('trips', tripSchema),
    moments: createUserRepository('moments', momentSchema),
    chargeStops: createUserRepository('chargeStops', chargeStopSchema),
    vehicles: createUserRepository('vehicles', vehicleSchema),
    favoriteStations: createUserRepository('favoriteStations', favoriteStationSchema),
    savedRoutes: createUserRepository('savedRoutes', savedRouteSchema),
  };

  function listMovedIds(repository: Repository, movesAllRecords: boolean): string[] {
    return [...repository.store.getState().records.keys()].filter(
      id => movesAllRecords || belongsToRunningRecording(repositories, repository.name, id),
    );
  }

  /** Copies, then switches, then removes, so that a crash at any step loses no record. */
  async function activatePartition(userId: string | null, movesAllRecords: boolean): Promise<void> {
    const previousUserId = getUserId();
    const moves = Object.values(repositories).map(repository => ({
      repository,
      ids: userId === previousUserId ? [] : listMovedIds(repository, movesAllRecords),
    }));
    const partitionEntries = await readEntries(storage, getPartitionPrefix(userId));
    const publishers = await Promise.all(
      moves.map(({repository, ids}) => repository.loadPartition(userId, partitionEntries, ids)),
    );
    if (userId !== previousUserId) {
      await identity.save({activeUserId: userId});
      partition.setState({userId});
    }
    publishers.forEach(publish => publish());
    await storage.removeMany(
      moves.flatMap(({repository, ids}) =>
        ids.map(id => getEntryKey(previousUserId, repository.name, id)),
      ),
    );
  }

  await activatePartition(activeUserId, false);
  return {
    repositories,
    partition,
    quarantine,
    deviceId,
    createDeviceStore,
    getTime,
    async setServerTime(serverTime) {
      if (Math.abs(serverTime - getTime()) > CLOCK_TOLERANCE_MS) {
        await identity.save({clockOffsetMs: serverTime - clock.getTime()});
      }
    },
    switchPartition: (userId, options) =>
      runExclusive(() => activatePartition(userId, options?.movesAllRecords ?? false)),
    async erasePartition(userId) {
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key.includes(getPartitionPrefix(userId))));
    },
  };
}
