import type {ObjectSchema} from 'yup';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RepositoryName} from '@/domain/sync/firestorePaths';
import {
  applyChanges,
  createEmptyRecord,
  createTombstone,
  hasNewerChanges,
  mergeRecords,
  omitUploadedClocks,
  SCHEMA_VERSION,
  type StoredRecord,
} from '@/domain/sync/storedRecord';
import type {KeyValueStorage} from './keyValueStorage';
import type {Quarantine} from './quarantine';
import {getEntryKey, toStoredRecord, type StoredEntry} from './storedEntry';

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
  /** Returns the record or tombstone, if it has changes that the server does not have. */
  getPending(id: string): StoredRecord | undefined;
  /** Merges the server's versions, unless the partition of `userId` is no longer active. */
  mergeRemote(userId: string, remoteRecords: StoredRecord[]): Promise<void>;
  /** Like `mergeRemote`, for the record that the server holds after receiving `uploaded`. */
  acknowledgeUpload(userId: string, uploaded: StoredRecord, remote: StoredRecord): Promise<void>;
  /** Returns the last versions of deleted records, each until `forgetDeleted` is called for it. */
  listDeleted(): T[];
  forgetDeleted(id: string): Promise<void>;
}

export interface RepositoryDependencies {
  storage: KeyValueStorage;
  quarantine: Quarantine;
  deviceId: string;
  getTime(): number;
  /** Returns the user of the active partition, or null for the guest. */
  getUserId(): string | null;
  /** Runs `task` after every earlier write and partition switch. */
  runExclusive(task: () => Promise<void>): Promise<void>;
}

export interface LoadableRepository<T extends Identified> extends Repository<T> {
  /**
   * Parses its own of the `partitionEntries` of `userId`, and copies the active partition's
   * `copiedIds` into that partition. Returns the function that publishes the result.
   */
  loadPartition(
    userId: string | null,
    partitionEntries: [key: string, value: string][],
    copiedIds: string[],
  ): Promise<() => void>;
}

export function createRepository<T extends Identified>(
  name: RepositoryName,
  schema: ObjectSchema<T>,
  dependencies: RepositoryDependencies,
): LoadableRepository<T> {
  const {storage, quarantine, deviceId, getTime, getUserId, runExclusive} = dependencies;
  const emptyState: RepositoryState<T> = {records: new Map(), pendingIds: new Set()};
  const store = createStore(() => emptyState);
  const entries = new Map<string, StoredEntry>();
  const fieldNames = Object.keys(schema.fields).filter(field => field !== 'id');

  function toRecord({id, fields}: Pick<StoredRecord, 'id' | 'fields'>): T {
    return {...fields, id} as T;
  }

  function assertComplete(record: StoredRecord): void {
    if (record.schemaVersion !== SCHEMA_VERSION) {
      throw new RangeError(
        `schemaVersion must be ${SCHEMA_VERSION}, received ${record.schemaVersion}`,
      );
    }
    const missingName = record.isDeleted
      ? undefined
      : fieldNames.find(field => !(field in record.fields));
    if (missingName) {
      throw new TypeError(`Record ${record.id} has no field ${missingName}`);
    }
  }

  function assertValid(record: StoredRecord): void {
    assertComplete(record);
    if (!record.isDeleted) {
      schema.validateSync(toRecord(record), {strict: true});
    }
  }

  /**
   * Returns the parsed entry, or quarantines `value` and returns nothing. Its values were validated
   * when it was written; doing that again would delay the launch of a large journal by seconds.
   */
  async function parseEntry(key: string, value: string): Promise<StoredEntry[]> {
    try {
      const entry: StoredEntry = JSON.parse(value);
      assertComplete(entry);
      return [entry];
    } catch {
      await quarantine.add(key, value);
      return [];
    }
  }

  function publish(changedEntries: StoredEntry[], base: RepositoryState<T>): void {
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

  async function saveEntries(userId: string | null, savedEntries: StoredEntry[]): Promise<void> {
    if (savedEntries.length > 0) {
      await storage.setMany(
        Object.fromEntries(
          savedEntries.map(entry => [getEntryKey(userId, name, entry.id), JSON.stringify(entry)]),
        ),
      );
    }
  }

  function write(getChangedEntries: () => StoredEntry[]): Promise<void> {
    return runExclusive(async () => {
      const changedEntries = getChangedEntries();
      if (changedEntries.length > 0) {
        changedEntries.forEach(assertValid);
        await saveEntries(getUserId(), changedEntries);
        publish(changedEntries, store.getState());
      }
    });
  }

  function edit(record: StoredRecord | undefined, changes: object): StoredEntry[] {
    if (!record || record.isDeleted) {
      return [];
    }
    const edited = applyChanges(record, {...changes}, getTime(), deviceId);
    return hasNewerChanges(edited, record) ? [{...edited, isPending: true}] : [];
  }

  function createDeletedEntry(entry: StoredEntry, isPending: boolean): StoredEntry {
    const lastFields = entry.isDeleted ? entry.deletedFields : entry.fields;
    const deletedFields = getUserId() === null ? undefined : lastFields;
    return {...createTombstone(entry.id), isPending, deletedFields};
  }

  function mergeEntry(local: StoredEntry | undefined, remote: StoredRecord): StoredEntry[] {
    if (!local) {
      return [{...remote, isPending: false}];
    }
    const isPending = hasNewerChanges(local, remote);
    if (isPending === local.isPending && !hasNewerChanges(remote, local)) {
      return [];
    }
    const merged = mergeRecords(local, remote);
    return [merged.isDeleted ? createDeletedEntry(local, isPending) : {...merged, isPending}];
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
        ids.flatMap(id => entries.get(id) ?? []).map(entry => createDeletedEntry(entry, true)),
      ),
    getPending(id) {
      const entry = entries.get(id);
      return entry?.isPending ? toStoredRecord(entry) : undefined;
    },
    async mergeRemote(userId, remoteRecords) {
      const parsed = await Promise.all(
        remoteRecords.map(remote =>
          parseEntry(`remote/${getEntryKey(userId, name, remote.id)}`, JSON.stringify(remote)),
        ),
      );
      const listMergeable = (): StoredRecord[] => (getUserId() === userId ? parsed.flat() : []);
      await write(() =>
        listMergeable().flatMap(remote => mergeEntry(entries.get(remote.id), remote)),
      );
    },
    acknowledgeUpload: (userId, uploaded, remote) =>
      write(() => {
        const local = getUserId() === userId ? entries.get(remote.id) : undefined;
        return local ? mergeEntry(omitUploadedClocks(local, uploaded), remote) : [];
      }),
    listDeleted: () =>
      [...entries.values()].flatMap(({id, deletedFields}) =>
        deletedFields ? [toRecord({id, fields: deletedFields})] : [],
      ),
    forgetDeleted: id =>
      write(() => {
        const entry = entries.get(id);
        return entry?.deletedFields ? [{...entry, deletedFields: undefined}] : [];
      }),
    async loadPartition(userId, partitionEntries, copiedIds) {
      const keyPrefix = getEntryKey(userId, name, '');
      const stored = partitionEntries.filter(([key]) => key.startsWith(keyPrefix));
      const parsed = (await Promise.all(stored.map(entry => parseEntry(...entry)))).flat();
      const parsedById = new Map(parsed.map(entry => [entry.id, entry]));
      const copies = copiedIds.map(id => {
        const entry = entries.get(id)!;
        return {...mergeRecords(entry, parsedById.get(id) ?? entry), isPending: true};
      });
      await saveEntries(userId, copies);
      return () => {
        entries.clear();
        publish([...parsed, ...copies], emptyState);
      };
    },
  };
}
