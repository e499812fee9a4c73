import {z} from 'zod';

const MAX_ID_LENGTH = 128;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:?\d\d)$/i;

/** OCPI timestamps are UTC even without `Z`. */
function parseTimestamp(text: string): number {
  return Date.parse(UTC_OFFSET_PATTERN.test(text) ? text : `${text}Z`);
}

function parseQuotedNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

export const idField = z
  .union([z.string().trim().min(1).max(MAX_ID_LENGTH), z.number()])
  .transform(String);

/** Some feeds send a postal code or a name as a number. */
export const textField = z
  .union([z.string(), z.number()])
  .transform(value => String(value).replace(/\s+/g, ' ').trim());

/** Feeds vary the case of enumeration values. */
export const enumField = z.string().trim().min(1).toUpperCase();

/** OCPI sends coordinates as strings, and some feeds quote other numbers too. */
export const numberField = z
  .union([z.number(), z.string().trim().min(1).transform(parseQuotedNumber)])
  .pipe(z.number());

export const booleanField = z.union([z.boolean(), z.string().trim().pipe(z.stringbool())]);

/** `YYYY-MM-DD`, from a value that may include a time. */
export const dateField = z
  .string()
  .trim()
  .transform(text => text.split('T')[0])
  .pipe(z.iso.date());

export const timestampField = z.string().trim().transform(parseTimestamp).pipe(z.number());

/** `HH:mm`, from a value that may include seconds. */
export const timeOfDayField = z
  .string()
  .trim()
  .regex(/^\d\d?:\d\d/)
  .transform(text => text.split(':', 2).join(':').padStart(5, '0'));

/** Returns a schema that reads an absent or invalid value as null instead of rejecting the record. */
export function defineOptionalField<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

/** Returns a schema that reads an absent or blank value as null, and rejects an invalid one. */
export function defineNullableField<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === '';
  return z.preprocess(value => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

export const partyFields = {
  country_code: defineOptionalField(idField),
  party_id: defineOptionalField(idField),
};
