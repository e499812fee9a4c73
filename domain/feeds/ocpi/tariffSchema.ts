import {z} from 'zod';
import {
  defineOptionalField,
  enumField,
  idField,
  numberField,
  partyFields,
  timeOfDayField,
  timestampField,
} from './fields';

// An unreadable restriction rejects its tariff: ignoring it could show a price that does not apply.
const restrictionsSchema = z.object({
  start_time: timeOfDayField.nullish(),
  end_time: timeOfDayField.nullish(),
  start_date: z.iso.date().nullish(),
  end_date: z.iso.date().nullish(),
  day_of_week: z.array(enumField).nullish(),
  min_kwh: numberField.nullish(),
  min_duration: numberField.nullish(),
  min_power: numberField.nullish(),
  max_power: numberField.nullish(),
  min_current: numberField.nullish(),
  max_current: numberField.nullish(),
  reservation: enumField.nullish(),
});

const priceComponentSchema = z.object({
  type: enumField,
  price: defineOptionalField(numberField),
  vat: defineOptionalField(numberField),
});

export const tariffSchema = z.object({
  ...partyFields,
  id: idField,
  currency: enumField.regex(/^[A-Z]{3}$/),
  type: defineOptionalField(enumField),
  tax_included: defineOptionalField(enumField),
  start_date_time: timestampField.nullish(),
  end_date_time: timestampField.nullish(),
  elements: z.array(
    z.object({
      price_components: z.array(priceComponentSchema),
      restrictions: restrictionsSchema.nullish(),
    }),
  ),
  last_updated: defineOptionalField(timestampField),
});

export type OcpiTariff = z.output<typeof tariffSchema>;
export type OcpiRestrictions = z.output<typeof restrictionsSchema>;
