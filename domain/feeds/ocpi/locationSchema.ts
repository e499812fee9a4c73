import {z} from 'zod';
import {
  booleanField,
  defineNullableField,
  defineOptionalField,
  enumField,
  idField,
  numberField,
  partyFields,
  textField,
  timeOfDayField,
  timestampField,
} from './fields';

const optionalNumber = defineOptionalField(numberField);
const optionalText = defineOptionalField(textField);
const businessSchema = defineOptionalField(z.object({name: textField}));

const connectorSchema = z.object({
  id: defineOptionalField(idField),
  standard: defineOptionalField(enumField),
  power_type: defineOptionalField(enumField),
  max_electric_power: optionalNumber,
  max_voltage: optionalNumber,
  max_amperage: optionalNumber,
  tariff_ids: defineOptionalField(z.array(defineOptionalField(idField))),
  // The names in OCPI 2.1.1.
  voltage: optionalNumber,
  amperage: optionalNumber,
  tariff_id: defineOptionalField(idField),
});

const evseSchema = z.object({
  uid: idField,
  status: defineOptionalField(enumField),
  connectors: defineNullableField(z.array(defineOptionalField(connectorSchema))),
  last_updated: defineOptionalField(timestampField),
});

const openingTimesSchema = z.object({
  twentyfourseven: defineNullableField(booleanField),
  regular_hours: z
    .array(
      z.object({
        weekday: numberField.pipe(z.int().min(1).max(7)),
        period_begin: timeOfDayField,
        period_end: timeOfDayField,
      }),
    )
    .nullish(),
});

export const locationSchema = z.object({
  ...partyFields,
  id: idField,
  publish: defineNullableField(booleanField),
  name: optionalText,
  address: optionalText,
  postal_code: optionalText,
  city: optionalText,
  country: enumField.regex(/^[A-Z]{2,3}$/),
  coordinates: z.object({
    latitude: numberField.pipe(z.number().min(-90).max(90)),
    longitude: numberField.pipe(z.number().min(-180).max(180)),
  }),
  time_zone: optionalText,
  operator: businessSchema,
  owner: businessSchema,
  opening_times: defineOptionalField(openingTimesSchema),
  evses: defineNullableField(z.array(defineOptionalField(evseSchema))),
  last_updated: defineOptionalField(timestampField),
});

export type OcpiLocation = z.output<typeof locationSchema>;
export type OcpiEvse = z.output<typeof evseSchema>;
export type OcpiConnector = z.output<typeof connectorSchema>;
