import {z} from 'zod';
import {
  dateField,
  defineNullableField,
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
  start_time: defineNullableField(timeOfDayField),
  end_time: defineNullableField(timeOfDayField),
  start_date: defineNullableField(dateField),
  end_date: defineNullableField(dateField),
  day_of_week: defineNullableField(z.array(enumField)),
  min_kwh: defineNullableField(numberField),
  min_duration: defineNullableField(numberField),
  min_power: defineNullableField(numberField),
  max_power: defineNullableField(numberField),
  min_current: defineNullableField(numberField),
  max_current: defineNullableField(numberField),
  reservation: defineNullableField(enumField),
});

// A negative amount, such as -1, stands for an unknown one.
const amountField = numberField.pipe(z.number().min(0));

// No VAT rate is below 1 %, but some operators send 0.21 for 21 %.
const vatPctField = amountField.transform(vat => (vat < 1 ? vat * 100 : vat));

const priceComponentSchema = z.object({
  type: enumField,
  price: defineOptionalField(amountField),
  vat: defineOptionalField(vatPctField),
});

export const tariffSchema = z.object({
  ...partyFields,
  id: idField,
  currency: enumField.regex(/^[A-Z]{3}$/),
  type: defineOptionalField(enumField),
  tax_included: defineOptionalField(enumField),
  start_date_time: defineNullableField(timestampField),
  end_date_time: defineNullableField(timestampField),
  elements: z.array(
    z.object({
      price_components: z.array(priceComponentSchema),
      restrictions: defineNullableField(restrictionsSchema),
    }),
  ),
  last_updated: defineOptionalField(timestampField),
});

export type OcpiTariff = z.output<typeof tariffSchema>;
export type OcpiRestrictions = z.output<typeof restrictionsSchema>;
