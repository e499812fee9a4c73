import pLimit from 'p-limit';
import type {Schema} from 'yup';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {SCHEMA_VERSION} from '@/domain/sync/storedRecord';
import {readEntries, type KeyValueStorage} from './keyValueStorage';
import type {Quarantine} from './quarantine';

/** A small value that belongs to this phone rather than to a user, and does not sync. */
export interface DeviceStore<T> extends Pick<
  StoreApi<T>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Publishes `changes` at once, and settles when they are durable. */
  save(changes: Partial<T>): Promise<void>;
}

/** `schema` must give every field a default. */
export type DeviceStoreFactory = <T extends object>(
  name: string,
  schema: Schema<T>,
) => DeviceStore<T>;

const KEY_PREFIX = 'device/';

/** Reads all device values, so that the returned factory is synchronous. */
export async function loadDeviceStoreFactory(
  storage: KeyValueStorage,
  quarantine: Quarantine,
): Promise<DeviceStoreFactory> {
  const storedValues = new Map(await readEntries(storage, KEY_PREFIX));
  const runExclusive = pLimit(1);

  function parseValue<T>(key: string, schema: Schema<T>): T {
    const storedValue = storedValues.get(key);
    if (storedValue !== undefined) {
      try {
        return schema.validateSync(JSON.parse(storedValue).value);
      } catch {
        void runExclusive(() => quarantine.add(key, storedValue));
      }
    }
    return schema.cast({});
  }

  return (name, schema) => {
    const key = KEY_PREFIX + name;
    const {setState, ...store} = createStore(() => parseValue(key, schema));
    return {
      ...store,
      save(changes) {
        setState(changes);
        const serialized = JSON.stringify({schemaVersion: SCHEMA_VERSION, value: store.getState()});
        return runExclusive(() => storage.setItem(key, serialized));
      },
    };
  };
}
