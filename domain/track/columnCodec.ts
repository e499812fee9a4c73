/** How one numeric field is stored. */
export interface ColumnFormat {
  /** Stored units per unit of the value: 10 keeps one decimal. */
  scale: number;
  /** Stores the change of each delta, which is smaller for values that move at a steady rate. */
  isSteady: boolean;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGITS = new Map([...ALPHABET].map((character, digit) => [character, digit]));
/** A digit below this ends a number; any other carries its low five bits. */
const RADIX = 32;
const NULL_MARK = '.';

// Uses arithmetic instead of bit operators, because epoch milliseconds exceed 32 bits.
function encodeInteger(value: number): string {
  let rest = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (rest >= RADIX) {
    text += ALPHABET[RADIX + (rest % RADIX)];
    rest = Math.floor(rest / RADIX);
  }
  return text + ALPHABET[rest];
}

function decodeIntegers(text: string): (number | null)[] {
  const integers: (number | null)[] = [];
  let sum = 0;
  let weight = 1;
  for (const character of text) {
    const digit = DIGITS.get(character);
    if (character === NULL_MARK) {
      integers.push(null);
    } else if (digit === undefined) {
      throw new SyntaxError(`column contains the invalid character "${character}"`);
    } else if (digit >= RADIX) {
      sum += (digit - RADIX) * weight;
      weight *= RADIX;
    } else {
      sum += digit * weight;
      integers.push(sum % 2 === 0 ? sum / 2 : -(sum + 1) / 2);
      sum = 0;
      weight = 1;
    }
  }
  return integers;
}

function computeGcd(first: number, second: number): number {
  return second === 0 ? first : computeGcd(second, first % second);
}

/** Returns `value` as it will decode. */
export function roundToFormat(value: number, {scale}: ColumnFormat): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Encodes the first value, the common divisor of all deltas, and the deltas. */
export function encodeColumn(values: readonly (number | null)[], format: ColumnFormat): string {
  const integers = values.map(value => (value === null ? null : Math.round(value * format.scale)));
  const present = integers.filter(integer => integer !== null);
  if (present.length === 0) {
    return '';
  }
  const [base] = present;
  const step = present.reduce((gcd, integer) => computeGcd(Math.abs(integer - base), gcd), 0) || 1;
  let previous = base;
  let predictedDelta = 0;
  const codes = integers.map(integer => {
    if (integer === null) {
      return NULL_MARK;
    }
    const delta = (integer - previous) / step;
    const code = encodeInteger(delta - predictedDelta);
    previous = integer;
    predictedDelta = format.isSteady ? delta : 0;
    return code;
  });
  return encodeInteger(base) + encodeInteger(step) + codes.join('');
}

/** Returns an empty array for a column that held only nulls. */
export function decodeColumn(text: string, format: ColumnFormat): (number | null)[] {
  const integers = decodeIntegers(text);
  const step = integers[1] ?? 1;
  let previous = integers[0] ?? 0;
  let predictedDelta = 0;
  return integers.slice(2).map(residual => {
    if (residual === null) {
      return null;
    }
    const delta = residual + predictedDelta;
    previous += delta * step;
    predictedDelta = format.isSteady ? delta : 0;
    return previous / format.scale;
  });
}

/** Decodes a column that must hold `rowCount` numbers. */
export function decodeRequiredColumn(
  text: string,
  format: ColumnFormat,
  rowCount?: number,
): number[] {
  const values = decodeColumn(text, format).filter(value => value !== null);
  if (rowCount !== undefined && values.length !== rowCount) {
    throw new SyntaxError(`column must hold ${rowCount} values, received ${values.length}`);
  }
  return values;
}

export const TIME_FORMAT: ColumnFormat = {scale: 1, isSteady: true};
export const DEGREE_FORMAT: ColumnFormat = {scale: 1e6, isSteady: true};
export const TENTHS_FORMAT: ColumnFormat = {scale: 10, isSteady: false};
export const INTEGER_FORMAT: ColumnFormat = {scale: 1, isSteady: false};
