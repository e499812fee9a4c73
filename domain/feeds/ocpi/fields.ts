import {z} from 'zod';

const MAX_ID_LENGTH = 128;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:?\d\d)$/i;

/** OCPI timestamps are UTC even without `Z`. */
function parseTimestamp(text: string): number {
  return Date.parse(UTC_OFFSET_PATTERN.test(text) ? text : `${text}Z`);
}

export const idField = z
  .union([z.string().trim().min(1).max(MAX_ID_LENGTH), z.number()])
  .transform(String);

export const textField = z.string().transform(text => text.replace(/\s+/g, ' ').trim());

/** Feeds vary the case of enumeration values. */
export const enumField = z.string().trim().toUpperCase();

/** OCPI sends coordinates as strings, and some feeds quote other numbers too. */
export const numberField = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

export const timestampField = z.string().trim().transform(parseTimestamp).pipe(z.number());

/** `HH:mm`, from a value that may include seconds. */
export const timeOfDayField = z
  .string()
  .regex(/^\d\d?:\d\d/)
  .transform(text => text.split(':', 2).join(':').padStart(5, '0'));

/** Returns a schema that reads an absent or invalid value as null instead of rejecting the record. */
export function defineOptionalField<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

export const partyFields = {
  country_code: defineOptionalField(idField),
  party_id: defineOptionalField(idField),
};
