import fc from 'fast-check';
import {buildChargeStop, buildTrip, START_TIME} from '../../tests/support/builders';
import {
  computeCombinedConsumption,
  computeTripConsumption,
  sumCostsByCurrency,
} from './consumption';

const HOUR_MS = 3_600_000;

function buildDrive(overrides: Parameters<typeof buildTrip>[0] = {}) {
  return buildTrip({
    activity: 'driving',
    batteryKwh: 60,
    batteryStartPct: 80,
    batteryEndPct: 30,
    summary: {distanceM: 200_000},
    ...overrides,
  });
}

describe('computeTripConsumption', () => {
  test('200 km from 80 % to 30 % of 60 kWh with a 10 kWh charge is 20 kWh/100 km', () => {
    expect(computeTripConsumption(buildDrive(), [buildChargeStop({addedKwh: 10})])).toEqual({
      kind: 'estimated',
      kwhPer100Km: 20,
      distanceM: 200_000,
    });
  });

  test.each(['batteryKwh', 'batteryStartPct', 'batteryEndPct'])(
    'a missing %s is not enough readings',
    field => {
      expect(computeTripConsumption(buildDrive({[field]: null}), [])).toEqual({
        kind: 'not-enough-readings',
      });
    },
  );

  test('a reading of 0 % is a reading', () => {
    expect(computeTripConsumption(buildDrive({batteryEndPct: 0}), [])).toMatchObject({
      kwhPer100Km: 24,
    });
  });

  test.each([
    [0, 'not-enough-readings'],
    [4_999, 'too-short'],
    [5_000, 'estimated'],
  ])('a distance of %d m is %s', (distanceM, expectedKind) => {
    expect(computeTripConsumption(buildDrive({summary: {distanceM}}), []).kind).toBe(expectedKind);
  });

  test('a negative result is energy recovered', () => {
    const descent = buildDrive({batteryStartPct: 50, batteryEndPct: 55});

    expect(computeTripConsumption(descent, [])).toEqual({kind: 'recovered', recoveredKwh: 3});
  });

  test.each([
    ['before the start', {at: START_TIME - 1}],
    ['after the end', {at: START_TIME + HOUR_MS + 1}],
    ['of another trip', {tripId: 'trip-2'}],
  ])('ignores a charge %s', (_description, overrides) => {
    expect(computeTripConsumption(buildDrive(), [buildChargeStop(overrides)])).toMatchObject({
      kwhPer100Km: 15,
    });
  });

  test('never gives a negative or non-finite figure', () => {
    const percentage = fc.option(fc.double({min: 0, max: 100, noNaN: true}));
    const distance = fc.double({min: 0, max: 1e7, noNaN: true});
    fc.assert(
      fc.property(percentage, percentage, distance, (batteryStartPct, batteryEndPct, distanceM) => {
        const drive = buildDrive({batteryStartPct, batteryEndPct, summary: {distanceM}});
        const {kind, ...figures} = computeTripConsumption(drive, [buildChargeStop()]);
        expect(Object.values(figures).filter(value => !(value >= 0 && value < Infinity))).toEqual(
          [],
        );
      }),
      {seed: 1},
    );
  });
});

describe('computeCombinedConsumption', () => {
  test('weights each part by its distance', () => {
    const parts = [buildDrive(), buildDrive({id: 'trip-2', summary: {distanceM: 100_000}})];

    expect(computeCombinedConsumption(parts, [])).toMatchObject({kwhPer100Km: 20});
  });

  test('covers only the driving parts that have readings', () => {
    const parts = [
      buildDrive(),
      buildDrive({id: 'unread', batteryEndPct: null}),
      buildDrive({id: 'hike', activity: 'hiking'}),
    ];

    expect(computeCombinedConsumption(parts, [buildChargeStop({tripId: 'unread'})])).toEqual({
      kind: 'estimated',
      kwhPer100Km: 15,
      distanceM: 200_000,
    });
  });
});

test('costs total per currency', () => {
  const chargeStops = [
    buildChargeStop({cost: 16.5, currency: 'EUR'}),
    buildChargeStop({cost: 20, currency: 'CHF'}),
    buildChargeStop({cost: 7.5, currency: 'EUR'}),
  ];

  expect(sumCostsByCurrency(chargeStops)).toEqual([
    {currency: 'EUR', amount: 24},
    {currency: 'CHF', amount: 20},
  ]);
});
