import {createStore, type StoreApi} from 'zustand/vanilla';
import {createId} from '@/shared/lib/createId';
import type {KeyValueStorage} from './keyValueStorage';

/** Keeps values that fail to parse under their own keys, where no later write reaches them. */
export interface Quarantine {
  /** Counts the values quarantined since launch. */
  store: StoreApi<{count: number}>;
  add(key: string, value: string): Promise<void>;
}

export function createQuarantine(storage: KeyValueStorage): Quarantine {
  const store = createStore(() => ({count: 0}));
  return {
    store,
    async add(key, value) {
      await storage.setItem(`quarantine/${key}/${createId()}`, value);
      await storage.removeItem(key);
      store.setState(({count}) => ({count: count + 1}));
    },
  };
}
