import {createStore, type StoreApi} from 'zustand/vanilla';
import {createApiClients, type ApiClients} from '@/shared/api/apiClient';
import type {NetworkState} from '@/shared/services/coreServices';
import type {Services} from '@/shared/services/services';
import {openDatabase, type Database, type Repositories} from '@/shared/storage/database';

export interface Environment extends NetworkState {
  isForeground: boolean;
}

/** One running app: its services and what is built directly on them. */
export interface AppContainer extends ApiClients {
  services: Services;
  database: Database;
  repositories: Repositories;
  environment: StoreApi<Environment>;
}

export async function createAppContainer(services: Services): Promise<AppContainer> {
  const database = await openDatabase(services.storage, services.clock);
  const environment = createStore<Environment>(() => ({
    isOnline: true,
    isWifi: false,
    isForeground: true,
  }));
  services.network.subscribe(state => environment.setState(state));
  services.lifecycle.subscribe(isForeground => environment.setState({isForeground}));
  return {
    ...createApiClients(services),
    services,
    database,
    repositories: database.repositories,
    environment,
  };
}

/** Returns a getter that calls `create` once per container, so no state outlives its app. */
export function defineSingleton<T>(
  create: (container: AppContainer) => T,
): (container: AppContainer) => T {
  const instances = new WeakMap<AppContainer, T>();
  return container => {
    if (!instances.has(container)) {
      instances.set(container, create(container));
    }
    return instances.get(container) as T;
  };
}
