import {number, object, string, type InferType, type NumberSchema} from 'yup';
import {createDecimalField} from '../forms/decimalField';
import {MAX_TITLE_LENGTH} from '../limits';
import {CONNECTOR_TYPES} from '../stations/station';

const MAX_ENERGY_KWH = 1_000;
const MAX_COST = 100_000_000;
const BATTERY_PCT_MESSAGE = 'Enter a number from 0 to 100.';
const ENERGY_MESSAGE = 'Enter kWh above 0 and up to 1,000.';
const CURRENCY_CODES_BY_SYMBOL: Record<string, string> = {'€': 'EUR', '£': 'GBP'};

const nameField = string()
  .trim()
  .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`)
  .defined();

const batteryPctField = createDecimalField()
  .typeError(BATTERY_PCT_MESSAGE)
  .min(0, BATTERY_PCT_MESSAGE)
  .max(100, BATTERY_PCT_MESSAGE);

function createEnergyField(): NumberSchema<number | null> {
  return createDecimalField().moreThan(0, ENERGY_MESSAGE).max(MAX_ENERGY_KWH, ENERGY_MESSAGE);
}

export const vehicleFormSchema = object({
  name: nameField.required('Give your vehicle a name.'),
  batteryKwh: createEnergyField().required('Enter the battery capacity.'),
  connectorType: string().oneOf(CONNECTOR_TYPES).required(),
});

export const batteryPromptSchema = object({
  batteryPct: batteryPctField.required(BATTERY_PCT_MESSAGE),
});

// "1,250" is 1250 forints to one user and 1.25 euros to another.
const AMBIGUOUS_COST_PATTERN = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;

const costField = createDecimalField()
  .min(0, "A cost can't be negative.")
  .max(MAX_COST, 'That is too much.')
  .test(
    'unambiguous',
    'Use no thousands separator, and at most two decimals.',
    (_cost, {originalValue}) => !AMBIGUOUS_COST_PATTERN.test(String(originalValue)),
  );

export const readingsFormSchema = object({
  vehicleId: string().nullable().defined(),
  batteryKwh: createEnergyField(),
  batteryStartPct: batteryPctField,
  batteryEndPct: batteryPctField,
});

export const chargeStopFormSchema = object({
  stationId: string().nullable().defined(),
  stationName: nameField,
  at: number().required(),
  addedKwh: createEnergyField().required('Enter the energy added.'),
  cost: costField,
  currency: string()
    .trim()
    .uppercase()
    .transform(text => CURRENCY_CODES_BY_SYMBOL[text] ?? text)
    .matches(/^[A-Z]{3}$/, 'Use a code like EUR.')
    .defined(),
  batteryBeforePct: batteryPctField,
  batteryAfterPct: batteryPctField.test(
    'not-below-before',
    "It can't be lower than before.",
    (afterPct, {parent}) => {
      const isBeforeValid = batteryPctField.isValidSync(parent.batteryBeforePct);
      return afterPct === null || !isBeforeValid || afterPct >= (parent.batteryBeforePct ?? 0);
    },
  ),
});

export type ReadingsFormValues = InferType<typeof readingsFormSchema>;
export type ChargeStopFormValues = InferType<typeof chargeStopFormSchema>;
