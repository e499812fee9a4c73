import {number, type NumberSchema} from 'yup';

const DECIMAL_PATTERN = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Returns the number in `text` (`12,5` or `12.5`), null for blank text, and NaN otherwise. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim().replace('−', '-');
  if (trimmed === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** Returns the schema of a number that the user types. Blank text becomes null. */
export function createDecimalField(): NumberSchema<number | null> {
  return number()
    .transform((value, input) => (typeof input === 'string' ? parseDecimal(input) : value))
    .typeError('Enter a number, like 12.5.')
    .nullable()
    .defined();
}
