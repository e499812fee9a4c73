import {buildConnector, buildStation, buildVehicle} from '../../tests/support/builders';
import {describeLowestPrice, describeTariff, estimateCharge} from './tariffs';

const tariff = {pricePerKwh: 0.5, currency: 'EUR', hasOtherFees: false, isBeforeTax: false};
const slowConnector = buildConnector({
  type: 'Type2',
  powerKw: 11,
  tariff: {...tariff, pricePerKwh: 0.25},
});

test.each([
  [tariff, '€0.50/kWh'],
  [{...tariff, isBeforeTax: true, hasOtherFees: true}, '€0.50/kWh, before tax, plus other fees'],
  [{...tariff, pricePerKwh: 0.605}, '€0.61/kWh'],
  [{...tariff, pricePerKwh: 0}, 'Free of charge'],
  [{...tariff, pricePerKwh: 0, hasOtherFees: true}, '€0.00/kWh, plus other fees'],
  [{...tariff, pricePerKwh: null, hasOtherFees: true}, 'Time or session fees apply'],
  [null, 'Price not provided'],
])('describes %j as "%s"', (value, expected) => {
  expect(describeTariff(value)).toBe(expected);
});

test('says "from" when a station has several prices', () => {
  expect(describeLowestPrice([buildConnector({tariff}), slowConnector])).toBe('from €0.25/kWh');
});

test('says no "from" for prices that are shown alike', () => {
  const connectors = [0.5, 0.503].map(pricePerKwh =>
    buildConnector({tariff: {...tariff, pricePerKwh}}),
  );

  expect(describeLowestPrice(connectors)).toBe('€0.50/kWh');
});

test.each([
  [[], '€0.20/kWh, before tax'],
  [[slowConnector], 'from €0.20/kWh, before tax'],
])('keeps the notes of the lowest price (case %#)', (otherConnectors, expected) => {
  const connector = buildConnector({tariff: {...tariff, pricePerKwh: 0.2, isBeforeTax: true}});

  expect(describeLowestPrice([connector, ...otherConnectors])).toBe(expected);
});

test('prices 70 % of the battery at the most powerful compatible connector', () => {
  const station = buildStation({connectors: [slowConnector, buildConnector({tariff})]});

  expect(estimateCharge(station, buildVehicle({batteryKwh: 60}))).toMatchObject({
    energyKwh: 42,
    cost: 21,
  });
});

test('prices a CCS2 vehicle at a Type 2 connector', () => {
  const station = buildStation({connectors: [slowConnector]});

  expect(estimateCharge(station, buildVehicle({connectorType: 'CCS2'}))?.cost).toBe(10.5);
});

test('gives no estimate without a compatible connector', () => {
  expect(estimateCharge(buildStation(), buildVehicle({connectorType: 'CHAdeMO'}))).toBeNull();
});
