import {buildEnergyElement, buildOcpiTariff} from '../../tests/support/ocpiBuilders';
import {getLocalTime} from './localTime';
import {tariffSchema} from './ocpi/tariffSchema';
import {resolveTariff} from './resolveTariff';

const SATURDAY_NOON = '2026-09-12T12:00+02:00';

function resolvePrice(tariffs: object[], isoTime = SATURDAY_NOON, powerKw: number | null = 50) {
  const time = Date.parse(isoTime);
  return resolveTariff(
    tariffs.map(overrides => tariffSchema.parse(buildOcpiTariff(overrides))),
    {time, localTime: getLocalTime(time, 'Europe/Zurich'), connector: {powerKw, maxAmperage: 125}},
  );
}

function resolveComponents(components: object[], overrides: object = {}) {
  return resolvePrice([{elements: [{price_components: components}], ...overrides}]);
}

/** The restricted price is 0.2, and the price otherwise is 0.5. */
function resolveRestrictedPrice(restrictions: object, isoTime?: string, powerKw?: number | null) {
  const elements = [buildEnergyElement(0.2, restrictions), buildEnergyElement(0.5)];
  return resolvePrice([{elements}], isoTime, powerKw)?.pricePerKwh;
}

test('adds VAT to a net price', () => {
  expect(resolveComponents([{type: 'ENERGY', price: 0.6938, vat: 8.1}])).toEqual({
    pricePerKwh: 0.75,
    currency: 'CHF',
    hasOtherFees: false,
    isBeforeTax: false,
  });
});

test('reads a quoted price and VAT with decimal commas', () => {
  expect(resolveComponents([{type: 'ENERGY', price: '0,55', vat: '8,1'}])?.pricePerKwh).toBe(
    0.5946,
  );
});

test('reads a VAT below 1 as a fraction', () => {
  expect(resolveComponents([{type: 'ENERGY', price: 0.5, vat: 0.21}])?.pricePerKwh).toBe(0.605);
});

test('reads blank optional fields as absent', () => {
  const elements = [buildEnergyElement(0.2, {start_time: '', end_date: ' ', day_of_week: ''})];

  expect(resolvePrice([{elements, end_date_time: ''}])?.pricePerKwh).toBe(0.2);
});

test('rejects a tariff with an unreadable restriction', () => {
  const elements = [buildEnergyElement(0.2, {start_time: 'evening'})];

  expect(tariffSchema.safeParse(buildOcpiTariff({elements})).success).toBe(false);
});

test.each(['YES', 'N/A'])('adds no VAT when tax_included is %s', taxIncluded => {
  const components = [{type: 'ENERGY', price: 0.45, vat: 8.1}];

  expect(resolveComponents(components, {tax_included: taxIncluded})?.pricePerKwh).toBe(0.45);
});

test('marks a price without a known VAT as before tax', () => {
  expect(resolveComponents([{type: 'ENERGY', price: 0.4}])?.isBeforeTax).toBe(true);
});

test.each([
  ['TIME', 2, true],
  ['PARKING_TIME', 2, true],
  ['FLAT', 2, true],
  ['FLAT', 0, false],
])('a %s component of %d gives hasOtherFees %s', (type, price, expected) => {
  const tariff = resolveComponents([
    {type: 'ENERGY', price: 0.4},
    {type, price},
  ]);

  expect(tariff?.hasOtherFees).toBe(expected);
});

test('energy that is free only for the first 30 minutes has other fees', () => {
  const elements = [buildEnergyElement(0, {max_duration: 1800}), buildEnergyElement(0.25)];

  expect(resolvePrice([{elements}])).toMatchObject({pricePerKwh: 0, hasOtherFees: true});
});

test('a single FLAT component of 0 is free of charge', () => {
  expect(resolveComponents([{type: 'FLAT', price: 0}])?.pricePerKwh).toBe(0);
});

test.each([
  {type: 'TIME', price: 2},
  {type: 'ENERGY', price: null},
  {type: 'ENERGY', price: -1},
  {type: 'FLAT'},
])('the only component %j gives no price', component => {
  expect(resolveComponents([component])?.pricePerKwh).toBeNull();
});

test('no tariff gives null', () => {
  expect(resolvePrice([])).toBeNull();
});

test.each([
  [['REGULAR', null, 'AD_HOC_PAYMENT'], 2],
  [['REGULAR', null], 1],
  [['REGULAR', ''], 1],
  [['PROFILE_GREEN', 'REGULAR'], 1],
])('among the types %j it prefers index %d', (types, expectedIndex) => {
  const tariffs = types.map((type, index) => ({type, elements: [buildEnergyElement(index)]}));

  expect(resolvePrice(tariffs)?.pricePerKwh).toBe(expectedIndex);
});

test.each([{end_date_time: '2026-09-01T00:00:00Z'}, {start_date_time: '2026-10-01T00:00:00Z'}])(
  'ignores a tariff with %j',
  validity => {
    expect(resolvePrice([validity])).toBeNull();
  },
);

test.each([
  ['22:00', '06:00', '23:30', 0.2],
  ['22:00', '06:00', '05:59', 0.2],
  ['22:00', '06:00', '06:00', 0.5],
  ['08:00', '18:00', '07:59', 0.5],
  ['08:00', '18:00', '08:00', 0.2],
  ['18:00', '00:00', '23:59', 0.2],
  ['18:00', '24:00:00', '00:00', 0.5],
  ['00:00', '23:59', '23:59', 0.2],
])('the window %s to %s at %s local time gives %d', (start, end, timeOfDay, expected) => {
  const restrictions = {start_time: start, end_time: end};

  expect(resolveRestrictedPrice(restrictions, `2026-09-12T${timeOfDay}+02:00`)).toBe(expected);
});

test.each([
  [{day_of_week: ['SATURDAY']}, 0.2],
  [{day_of_week: ['MONDAY']}, 0.5],
  [{start_date: '2026-09-12'}, 0.2],
  [{start_date: '2026-09-12T00:00:00Z'}, 0.2],
  [{start_time: ' 11:00 '}, 0.2],
  [{end_date: '2026-09-12'}, 0.5],
  [{min_kwh: 0, min_duration: 0, max_duration: 1800}, 0.2],
  [{min_kwh: 10}, 0.5],
  [{min_duration: 3600}, 0.5],
  [{max_power: 50}, 0.2],
  [{max_power: 22}, 0.5],
  [{min_power: 100}, 0.5],
  [{max_current: 32}, 0.5],
  [{reservation: 'RESERVATION'}, 0.5],
])('the restriction %j on a 50 kW connector on a Saturday gives %d', (restrictions, expected) => {
  expect(resolveRestrictedPrice(restrictions)).toBe(expected);
});

test('a power restriction does not match a connector of unknown power', () => {
  expect(resolveRestrictedPrice({max_power: 22}, SATURDAY_NOON, null)).toBe(0.5);
});
