export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

/** A number and its unit, apart so that the unit can be drawn smaller. */
export interface Measurement {
  value: string;
  unit: string;
}

export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MIN_PACE_SPEED_MPS = 0.3;

/** Formats `value` with thousands separators. Hermes's `Intl` is too slow for list rows. */
export function formatNumber(value: number, fractionDigits: number = 0): string {
  const [whole, fraction] = Math.abs(value).toFixed(fractionDigits).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
}

export function joinMeasurement({value, unit}: Measurement): string {
  return `${value} ${unit}`.trim();
}

/** Returns "1 trip" or "3 trips". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function getLongUnit(units: Units): {meters: number; symbol: string} {
  return units === 'metric'
    ? {meters: 1000, symbol: 'km'}
    : {meters: METERS_PER_MILE, symbol: 'mi'};
}

export function measureElevation(elevationM: number, units: Units): Measurement {
  return units === 'metric'
    ? {value: formatNumber(elevationM), unit: 'm'}
    : {value: formatNumber(elevationM / METERS_PER_FOOT), unit: 'ft'};
}

/** Always in kilometres or miles. Without `fractionDigits`, shorter distances get more digits. */
export function measureDistance(
  distanceM: number,
  units: Units,
  fractionDigits?: number,
): Measurement {
  const {meters, symbol} = getLongUnit(units);
  const distance = distanceM / meters;
  const defaultDigits = distance >= 99.95 ? 0 : distance >= 0.995 || distance === 0 ? 1 : 2;
  return {value: formatNumber(distance, fractionDigits ?? defaultDigits), unit: symbol};
}

/** Like `measureDistance`, but in metres or feet when close by. */
export function measureProximity(distanceM: number, units: Units): Measurement {
  const isClose = distanceM < (units === 'metric' ? 995 : 160);
  return isClose
    ? measureElevation(Math.round(distanceM / 10) * 10, units)
    : measureDistance(distanceM, units);
}

export function measureSpeed(speedMps: number, units: Units): Measurement {
  const speed = (speedMps * 3600) / getLongUnit(units).meters;
  return {
    value: formatNumber(speed, speed > 0 && speed < 19.95 ? 1 : 0),
    unit: units === 'metric' ? 'km/h' : 'mph',
  };
}

/** Returns `m:ss` below an hour, else `h:mm:ss`. */
export function formatStopwatch(durationS: number): string {
  const totalS = Math.floor(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = String(totalS % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function measurePace(speedMps: number, units: Units): Measurement {
  const {meters, symbol} = getLongUnit(units);
  const value =
    speedMps < MIN_PACE_SPEED_MPS ? '–' : formatStopwatch(Math.round(meters / speedMps));
  return {value, unit: `/${symbol}`};
}

/** Returns "40 s", "42 min" or "8:12 h". */
export function measureDuration(durationS: number): Measurement {
  const minutes = Math.round(durationS / 60);
  if (durationS < 59.5) {
    return {value: formatNumber(durationS), unit: 's'};
  }
  return minutes < 60
    ? {value: String(minutes), unit: 'min'}
    : {value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`, unit: 'h'};
}

export function measureEnergy(energyKwh: number): Measurement {
  return {value: formatNumber(energyKwh, 1), unit: 'kWh'};
}

export function measureConsumption(kwhPer100Km: number, units: Units): Measurement {
  const {meters, symbol} = getLongUnit(units);
  return {value: formatNumber((kwhPer100Km * meters) / 1000, 1), unit: `kWh/100 ${symbol}`};
}

const CURRENCY_SYMBOLS: Record<string, string> = {EUR: '€', GBP: '£', USD: '$'};

export function formatMoney(amount: number, currency: string): string {
  return `${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${formatNumber(amount, 2)}`;
}
