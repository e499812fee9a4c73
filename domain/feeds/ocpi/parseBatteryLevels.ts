import {z} from 'zod';
import {buildSiteId} from '../identifiers';
import {parseRecords, type RecordLog} from '../recordLog';
import type {BatteryLevel} from '../site';
import {enumField, idField, numberField, partyFields, timestampField} from './fields';

const sessionSchema = z.object({
  ...partyFields,
  location_id: idField,
  evse_uid: idField,
  connector_id: idField,
  status: enumField,
  charging_periods: z
    .array(
      z.object({
        start_date_time: timestampField,
        dimensions: z.array(z.object({type: enumField, volume: numberField})),
      }),
    )
    .nullish(),
});

function findBatteryPct(session: z.output<typeof sessionSchema>): number | null {
  const [latestPeriod] = [...(session.charging_periods ?? [])].sort(
    (a, b) => b.start_date_time - a.start_date_time,
  );
  const volume = latestPeriod?.dimensions.find(({type}) => type === 'STATE_OF_CHARGE')?.volume;
  return volume !== undefined && volume >= 0 && volume <= 100 ? Math.round(volume) : null;
}

/** Reads the state of charge from the active sessions among OCPI Sessions `records`. */
export function parseBatteryLevels(
  records: unknown[],
  feedId: string,
  log: RecordLog,
): BatteryLevel[] {
  return parseRecords(sessionSchema, records, log).flatMap(session => {
    const batteryPct = findBatteryPct(session);
    if (session.status !== 'ACTIVE' || batteryPct === null) {
      return [];
    }
    return {
      siteId: buildSiteId(feedId, session, session.location_id),
      evseId: session.evse_uid.toLowerCase(),
      connectorId: session.connector_id.toLowerCase(),
      batteryPct,
    };
  });
}
