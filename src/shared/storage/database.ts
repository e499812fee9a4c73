import pLimit from 'p-limit';
import {number, object, string, type Schema} from 'yup';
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
import type {KeyValueStorage} from './keyValueStorage';
import {createQuarantine, type Quarantine} from './quarantine';
import {
  createRepository,
  type Identified,
  type LoadableRepository,
  type Repository,
} from './repository';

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
  switchPartition(userId: string | null): Promise<void>;
}

const identitySchema = object({
  deviceId: string().default(createId),
  activeUserId: string().nullable().default(null),
  clockOffsetMs: number().default(0),
});

function getPartitionPrefix(userId: string | null): string {
  return userId === null ? 'guest/' : `user/${userId}/`;
}

export async function openDatabase(storage: KeyValueStorage, clock: Clock): Promise<Database> {
  const quarantine = createQuarantine(storage);
  const createDeviceStore = await loadDeviceStoreFactory(storage, quarantine);
  const identity = createDeviceStore('identity', identitySchema);
  const {deviceId, activeUserId} = identity.getState();
  const partition = createStore(() => ({userId: activeUserId}));
  const runExclusive = pLimit(1);

  function createUserRepository<T extends Identified>(
    name: RepositoryName,
    schema: Schema<T>,
  ): LoadableRepository<T> {
    return createRepository(name, schema, {
      storage,
      quarantine,
      deviceId,
      runExclusive,
      getTime: () => clock.getTime() + identity.getState().clockOffsetMs,
      getPartitionPrefix: () => getPartitionPrefix(partition.getState().userId),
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

  function switchPartition(userId: string | null): Promise<void> {
    return runExclusive(async () => {
      const prefix = getPartitionPrefix(userId);
      const publishers = await Promise.all(
        Object.values(repositories).map(repository => repository.readPartition(prefix)),
      );
      await identity.save({activeUserId: userId});
      partition.setState({userId});
      publishers.forEach(publish => publish());
    });
  }

  await switchPartition(activeUserId);
  return {repositories, partition, quarantine, deviceId, createDeviceStore, switchPartition};
}
