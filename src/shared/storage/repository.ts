import type {Schema} from 'yup';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RepositoryName} from '@/domain/sync/firestorePaths';
import {
  applyChanges,
  createEmptyRecord,
  createTombstone,
  hasNewerChanges,
  mergeRecords,
  SCHEMA_VERSION,
  type StoredRecord,
} from '@/domain/sync/storedRecord';
import {readEntries, type KeyValueStorage} from './keyValueStorage';
import type {Quarantine} from './quarantine';

export interface Identified {
  id: string;
}

export interface RepositoryState<T> {
  records: ReadonlyMap<string, T>;
  /** Ids of records and tombstones with changes that the server does not have. */
  pendingIds: ReadonlySet<string>;
}

/** The active partition's records of one kind. `store` changes only after a write is durable. */
export interface Repository<T extends Identified = Identified> {
  name: RepositoryName;
  store: Pick<StoreApi<RepositoryState<T>>, 'getState' | 'getInitialState' | 'subscribe'>;
  get(id: string): T | undefined;
  list(): T[];
  create(record: T): Promise<void>;
  /** Does nothing when the record has been deleted. */
  update(id: string, changes: Partial<Omit<T, 'id'>>): Promise<void>;
  remove(...ids: string[]): Promise<void>;
  listPending(): StoredRecord[];
  /** Merges the server's versions. A record stays pending only if it has newer changes. */
  mergeRemote(remoteRecords: StoredRecord[]): Promise<void>;
}

export interface RepositoryDependencies {
  storage: KeyValueStorage;
  quarantine: Quarantine;
  deviceId: string;
  getTime(): number;
  /** Returns the key prefix of the active partition. */
  getPartitionPrefix(): string;
  /** Runs `task` after every earlier write and partition switch. */
  runExclusive(task: () => Promise<void>): Promise<void>;
}

interface Entry extends StoredRecord {
  isPending: boolean;
}

export interface LoadableRepository<T extends Identified> extends Repository<T> {
  /** Reads the partition at `partitionPrefix`, and returns the function that publishes it. */
  readPartition(partitionPrefix: string): Promise<() => void>;
}

export function createRepository<T extends Identified>(
  name: RepositoryName,
  schema: Schema<T>,
  dependencies: RepositoryDependencies,
): LoadableRepository<T> {
  const {storage, quarantine, deviceId, getTime, getPartitionPrefix, runExclusive} = dependencies;
  const emptyState: RepositoryState<T> = {records: new Map(), pendingIds: new Set()};
  const store = createStore(() => emptyState);
  const entries = new Map<string, Entry>();

  function toRecord({id, fields}: StoredRecord): T {
    return {...fields, id} as T;
  }

  function assertValid(record: StoredRecord): void {
    if (record.schemaVersion !== SCHEMA_VERSION) {
      throw new RangeError(
        `schemaVersion must be ${SCHEMA_VERSION}, received ${record.schemaVersion}`,
      );
    }
    if (!record.isDeleted) {
      schema.validateSync(toRecord(record), {strict: true});
    }
  }

  function publish(changedEntries: Entry[], base: RepositoryState<T>): void {
    const records = new Map(base.records);
    const pendingIds = new Set(base.pendingIds);
    for (const entry of changedEntries) {
      entries.set(entry.id, entry);
      if (entry.isDeleted) {
        records.delete(entry.id);
      } else {
        records.set(entry.id, toRecord(entry));
      }
      if (entry.isPending) {
        pendingIds.add(entry.id);
      } else {
        pendingIds.delete(entry.id);
      }
    }
    store.setState({records, pendingIds});
  }

  function write(getChangedEntries: () => Entry[]): Promise<void> {
    return runExclusive(async () => {
      const changedEntries = getChangedEntries();
      if (changedEntries.length === 0) {
        return;
      }
      changedEntries.forEach(assertValid);
      const prefix = `${getPartitionPrefix()}${name}/`;
      await storage.setMany(
        Object.fromEntries(changedEntries.map(entry => [prefix + entry.id, JSON.stringify(entry)])),
      );
      publish(changedEntries, store.getState());
    });
  }

  function edit(record: StoredRecord | undefined, changes: object): Entry[] {
    if (!record || record.isDeleted) {
      return [];
    }
    const edited = applyChanges(record, {...changes}, getTime(), deviceId);
    return hasNewerChanges(edited, record) ? [{...edited, isPending: true}] : [];
  }

  function mergeEntry(remote: StoredRecord): Entry {
    const merged = mergeRecords(entries.get(remote.id) ?? remote, remote);
    return {...merged, isPending: hasNewerChanges(merged, remote)};
  }

  return {
    name,
    store,
    get: id => store.getState().records.get(id),
    list: () => [...store.getState().records.values()],
    create: ({id, ...fields}) =>
      write(() => edit(entries.get(id) ?? createEmptyRecord(id), fields)),
    update: (id, changes) => write(() => edit(entries.get(id), changes)),
    remove: (...ids) =>
      write(() =>
        ids.filter(id => entries.has(id)).map(id => ({...createTombstone(id), isPending: true})),
      ),
    listPending: () =>
      [...entries.values()]
        .filter(entry => entry.isPending)
        .map(({isPending, ...record}) => record),
    mergeRemote: remoteRecords => write(() => remoteRecords.map(mergeEntry)),
    async readPartition(partitionPrefix) {
      const validEntries: Entry[] = [];
      for (const [key, value] of await readEntries(storage, `${partitionPrefix}${name}/`)) {
        try {
          const entry: Entry = JSON.parse(value);
          assertValid(entry);
          validEntries.push(entry);
        } catch {
          await quarantine.add(key, value);
        }
      }
      return () => {
        entries.clear();
        publish(validEntries, emptyState);
      };
    },
  };
}
