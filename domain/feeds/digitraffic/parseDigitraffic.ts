import {z} from 'zod';
import {mapStatus} from '../ocpi/enumerations';
import {defineOptionalField, enumField, idField, timestampField} from '../ocpi/fields';
import {parseLocation} from '../ocpi/parseLocation';
import {tariffSchema, type OcpiTariff} from '../ocpi/tariffSchema';
import {parseRecords, type RecordLog} from '../recordLog';
import type {Site, StatusUpdate} from '../site';

// These schemas cover only what differs from OCPI. `parseLocation` validates the rest.
const featureSchema = z.object({
  geometry: z.object({coordinates: z.array(z.number())}),
  properties: z.looseObject({
    operator: z.looseObject({}).nullish(),
    address: z.looseObject({}),
    opening_times: z.looseObject({}).nullish(),
    evses: z.array(defineOptionalField(z.looseObject({}))).nullish(),
  }),
});

const statusSchema = z.object({
  evseId: idField,
  status: defineOptionalField(enumField),
  modifiedAt: timestampField,
});

/** Digitraffic uses OCPI's field names in camelCase. */
function convertKeysToSnakeCase(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(convertKeysToSnakeCase);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
      convertKeysToSnakeCase(child),
    ]),
  );
}

function convertToOcpiLocation({geometry, properties}: z.output<typeof featureSchema>): object {
  const {operator, address, opening_times: openingTimes, evses} = properties;
  const [longitude, latitude] = geometry.coordinates;
  return {
    ...properties,
    country_code: operator?.country_code,
    party_id: operator?.party_id,
    operator: operator?.details,
    address: address.street,
    postal_code: address.postal_code,
    city: address.city,
    country: address.country_code,
    coordinates: {latitude, longitude},
    opening_times: {...openingTimes, twentyfourseven: openingTimes?.twenty_four_seven},
    evses: evses?.map(evse => ({uid: evse?.id, connectors: evse?.connectors})),
    last_updated: properties.modified_at,
  };
}

export function parseDigitrafficSites(features: unknown[], feedId: string, log: RecordLog): Site[] {
  return parseRecords(featureSchema, features.map(convertKeysToSnakeCase), log).flatMap(
    feature => parseLocation(convertToOcpiLocation(feature), feedId, log) ?? [],
  );
}

export function parseDigitrafficTariffs(records: unknown[], log: RecordLog): OcpiTariff[] {
  return parseRecords(tariffSchema, records.map(convertKeysToSnakeCase), log);
}

export function parseDigitrafficStatuses(records: unknown[], log: RecordLog): StatusUpdate[] {
  return parseRecords(statusSchema, records, log).map(record => ({
    siteId: null,
    evseId: record.evseId.toLowerCase(),
    status: mapStatus(record.status),
    statusAt: record.modifiedAt,
  }));
}
