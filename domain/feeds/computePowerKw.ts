import type {ConnectorType} from '../stations/station';

/** A lower declared power is in kW by mistake, or has a thousands separator. */
const MIN_DECLARED_POWER_W = 1_000;
const MAX_DC_POWER_KW = 1_500;
const MAX_AC_POWER_KW = 50;
const MAX_LINE_TO_NEUTRAL_VOLTAGE = 300;

export interface PowerRating {
  type: ConnectorType;
  /** An OCPI `PowerType`. */
  powerType: string | null;
  declaredPowerW: number | null;
  voltage: number | null;
  amperage: number | null;
}

function getPhaseFactor(powerType: string | null, voltage: number): number {
  switch (powerType) {
    case 'DC':
    case 'AC_1_PHASE':
      return 1;
    case 'AC_2_PHASE':
    case 'AC_2_PHASE_SPLIT':
      return 2;
    case 'AC_3_PHASE':
      // OCPI asks for the line-to-neutral voltage, but many operators send line-to-line.
      return voltage <= MAX_LINE_TO_NEUTRAL_VOLTAGE ? 3 : Math.sqrt(3);
    default:
      return 0;
  }
}

function computeRatedPowerKw({powerType, voltage, amperage}: PowerRating): number {
  if (voltage === null || amperage === null) {
    return 0;
  }
  const powerKw = (getPhaseFactor(powerType, voltage) * voltage * amperage) / 1000;
  return powerKw > 10 ? Math.round(powerKw) : Math.round(powerKw * 10) / 10;
}

/** Returns the declared power if plausible, else the power from voltage and current, else null. */
export function computePowerKw(rating: PowerRating): number | null {
  const isDc = rating.powerType === 'DC' || rating.type === 'CCS2' || rating.type === 'CHAdeMO';
  const maxPowerKw = isDc ? MAX_DC_POWER_KW : MAX_AC_POWER_KW;
  const declaredPowerW = rating.declaredPowerW ?? 0;
  const declaredPowerKw = declaredPowerW >= MIN_DECLARED_POWER_W ? declaredPowerW / 1000 : 0;
  const candidates = [declaredPowerKw, computeRatedPowerKw(rating)];
  return candidates.find(powerKw => powerKw > 0 && powerKw <= maxPowerKw) ?? null;
}
