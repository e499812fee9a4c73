import {chargeStopFormSchema, readingsFormSchema, vehicleFormSchema} from './energyForms';

const readings = {vehicleId: null, batteryKwh: '60', batteryStartPct: '', batteryEndPct: ''};
const charge = {
  stationId: null,
  stationName: '',
  at: 0,
  addedKwh: '10',
  cost: '',
  currency: 'EUR',
  batteryBeforePct: '',
  batteryAfterPct: '',
};

test.each(['101', '-1', '−1', 'full', '1e1'])('a battery level of "%s" gets a message', text => {
  expect(() => readingsFormSchema.validateSync({...readings, batteryStartPct: text})).toThrow(
    'Enter a number from 0 to 100.',
  );
});

test.each([
  ['0', 0],
  ['100', 100],
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['', null],
])('a battery level of "%s" is %s', (text, expected) => {
  expect(readingsFormSchema.validateSync({...readings, batteryEndPct: text}).batteryEndPct).toBe(
    expected,
  );
});

test.each([
  [' chf ', 'CHF'],
  ['€', 'EUR'],
])('the currency "%s" is stored as %s', (currency, expected) => {
  expect(chargeStopFormSchema.validateSync({...charge, currency}).currency).toBe(expected);
});

test.each([
  [{addedKwh: ''}, 'Enter the energy added.'],
  [{addedKwh: '0'}, 'Enter kWh above 0 and up to 1,000.'],
  [{cost: '-5'}, "A cost can't be negative."],
  [{cost: '1,250'}, 'Use no thousands separator, and at most two decimals.'],
  [{cost: '12.500'}, 'Use no thousands separator, and at most two decimals.'],
  [{currency: '$'}, 'Use a code like EUR.'],
  [{batteryBeforePct: '60', batteryAfterPct: '50'}, "It can't be lower than before."],
  [{stationName: 'x'.repeat(121)}, 'Use at most 120 characters.'],
])('a charge with %j gets a message', (overrides, expectedMessage) => {
  expect(() => chargeStopFormSchema.validateSync({...charge, ...overrides})).toThrow(
    expectedMessage,
  );
});

test.each([
  [{name: '  '}, 'Give your vehicle a name.'],
  [{batteryKwh: '60000'}, 'Enter kWh above 0 and up to 1,000.'],
])('a vehicle with %j gets a message', (overrides, expectedMessage) => {
  const vehicle = {name: 'Ioniq', batteryKwh: '60', connectorType: 'CCS2', ...overrides};

  expect(() => vehicleFormSchema.validateSync(vehicle)).toThrow(expectedMessage);
});
