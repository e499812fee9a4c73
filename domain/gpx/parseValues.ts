import dayjs from 'dayjs';

const TIME_PATTERN =
  /^(\d{4})[-/]?(\d{2})[-/]?(\d{2})(?:T|\s+)(\d{1,2}):?(\d{2})(?::?(\d{2})(?:[.,](\d+))?)?\s*(?:Z|UTC|GMT)?(?:([+-])(\d{2}):?(\d{2})?)?$/i;
/** Java appends the zone's name, and Python scripts a Z, to a time that has its offset already. */
const REDUNDANT_ZONE_PATTERN = /(Z|[+-]\d\d:\d\d)\[[\w/+-]+\]$|(\+00:00)Z$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** Returns epoch milliseconds for an ISO 8601 time, else NaN. GPX times without a zone are UTC. */
export function parseGpxTime(text: string): number {
  const match = TIME_PATTERN.exec(text.trim().replace(REDUNDANT_ZONE_PATTERN, '$1$2'));
  if (!match) {
    return NaN;
  }
  const [year, month, day, hour, minute, second] = match.slice(1, 7).map(part => Number(part ?? 0));
  const [fraction = '0', sign, offsetHours = '0', offsetMinutes = '0'] = match.slice(7);
  const isValidDay = day >= 1 && (day <= 28 || day <= dayjs(`${year}-${month}`).daysInMonth());
  if (month < 1 || month > 12 || !isValidDay || hour > 24 || minute > 59 || second > 60) {
    return NaN;
  }
  const offset = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  const milliseconds = Math.round(Number(`0.${fraction}`) * 1000);
  return Date.UTC(year, month - 1, day, hour, minute - offset, second, milliseconds);
}

/** Returns null unless `text` is a number, with a decimal point or comma. */
export function parseGpxDecimal(text: string = ''): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
