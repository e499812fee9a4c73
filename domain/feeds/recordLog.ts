import type {z} from 'zod';

const MAX_EXAMPLE_COUNT = 10;

/** What one poll left out of a feed. */
export interface RecordLog {
  skippedRecordCount: number;
  skippedRecordExamples: string[];
  omittedConnectorCounts: Map<string, number>;
}

export function createRecordLog(): RecordLog {
  return {skippedRecordCount: 0, skippedRecordExamples: [], omittedConnectorCounts: new Map()};
}

export function logSkippedRecord(log: RecordLog, record: unknown, reason: string): void {
  log.skippedRecordCount += 1;
  if (log.skippedRecordExamples.length < MAX_EXAMPLE_COUNT) {
    const id = JSON.stringify((record as {id?: unknown} | null)?.id ?? null).slice(0, 80);
    log.skippedRecordExamples.push(`id ${id}: ${reason}`);
  }
}

/** Returns the parsed `record`, or logs it and returns null when it does not match `schema`. */
export function parseRecord<Value>(
  schema: z.ZodType<Value>,
  record: unknown,
  log: RecordLog,
): Value | null {
  const result = schema.safeParse(record);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  logSkippedRecord(log, record, `${issue.path.join('.') || 'record'}: ${issue.message}`);
  return null;
}

/** Returns the records that match `schema`, and logs the others. */
export function parseRecords<Value>(
  schema: z.ZodType<Value>,
  records: unknown[],
  log: RecordLog,
): Value[] {
  return records.flatMap(record => parseRecord(schema, record, log) ?? []);
}
