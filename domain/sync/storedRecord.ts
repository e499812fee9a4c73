/** Sorts by time, then by device id: `<15-digit epoch milliseconds>-<deviceId>`. */
export type FieldClock = string;

/** The envelope of every user record, on the phone and in Firestore. */
export interface StoredRecord {
  id: string;
  schemaVersion: number;
  /** A tombstone has no fields and wins every merge. */
  isDeleted: boolean;
  fields: Record<string, unknown>;
  clocks: Record<string, FieldClock>;
}

export const SCHEMA_VERSION = 1;
const CLOCK_TIME_LENGTH = 15;

export function createEmptyRecord(id: string): StoredRecord {
  return {id, schemaVersion: SCHEMA_VERSION, isDeleted: false, fields: {}, clocks: {}};
}

export function createTombstone(id: string): StoredRecord {
  return {...createEmptyRecord(id), isDeleted: true};
}

export function getClockTime(clock: FieldClock | undefined): number {
  return clock ? Number(clock.slice(0, CLOCK_TIME_LENGTH)) : 0;
}

/** Returns a clock at `now`, or just after `previous` when the device's time is behind it. */
function advanceClock(previous: FieldClock | undefined, now: number, deviceId: string): FieldClock {
  const time = Math.max(Math.round(now), getClockTime(previous) + 1);
  return `${String(time).padStart(CLOCK_TIME_LENGTH, '0')}-${deviceId}`;
}

/** Returns `record` with `changes` applied. Only fields whose value differs get a new clock. */
export function applyChanges(
  record: StoredRecord,
  changes: Record<string, unknown>,
  now: number,
  deviceId: string,
): StoredRecord {
  const fields = {...record.fields};
  const clocks = {...record.clocks};
  for (const [name, value] of Object.entries(changes)) {
    if (JSON.stringify(value) !== JSON.stringify(fields[name])) {
      fields[name] = value;
      clocks[name] = advanceClock(clocks[name], now, deviceId);
    }
  }
  return {...record, fields, clocks};
}

/** Merges two versions of one record: deletion wins, else the later write of each field. */
export function mergeRecords(first: StoredRecord, second: StoredRecord): StoredRecord {
  if (first.isDeleted || second.isDeleted) {
    return createTombstone(first.id);
  }
  const fields = {...first.fields};
  const clocks = {...first.clocks};
  for (const [name, clock] of Object.entries(second.clocks)) {
    if (clock > (clocks[name] ?? '')) {
      fields[name] = second.fields[name];
      clocks[name] = clock;
    }
  }
  return {...first, fields, clocks};
}

/** Returns whether merging `record` into `other` would change `other`. */
export function hasNewerChanges(record: StoredRecord, other: StoredRecord): boolean {
  if (record.isDeleted || other.isDeleted) {
    return !other.isDeleted;
  }
  return Object.entries(record.clocks).some(([name, clock]) => clock > (other.clocks[name] ?? ''));
}

/**
 * Moves the clocks that a wrong device time put after `now` back to it, so that they cannot win
 * against later edits. A field that was newer than in `remote` stays newer.
 */
export function limitClocks(
  record: StoredRecord,
  remote: StoredRecord,
  now: number,
  deviceId: string,
): StoredRecord {
  const clocks = {...record.clocks};
  for (const [name, clock] of Object.entries(record.clocks)) {
    if (getClockTime(clock) > now && clock > (remote.clocks[name] ?? '')) {
      clocks[name] = advanceClock(remote.clocks[name], now, deviceId);
    }
  }
  return {...record, clocks};
}

/** Drops the clocks of fields unchanged since `uploaded`, so that a merge takes the server's. */
export function omitUploadedClocks<T extends StoredRecord>(record: T, uploaded: StoredRecord): T {
  const clocks = Object.entries(record.clocks).filter(
    ([name, clock]) => clock !== uploaded.clocks[name],
  );
  return {...record, clocks: Object.fromEntries(clocks)};
}
