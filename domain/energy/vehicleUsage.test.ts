import {buildChargeStop, buildTrip, buildVehicle} from '../../tests/support/builders';
import {getCompatibleConnectorTypes} from './vehicle';
import {computeVehicleUsage} from './vehicleUsage';

const drive = buildTrip({
  activity: 'driving',
  vehicleId: 'vehicle-1',
  batteryKwh: 60,
  batteryStartPct: 80,
  batteryEndPct: 30,
  summary: {distanceM: 200_000},
});

test('a 60 kWh vehicle at 20 kWh/100 km has a range of 300 km', () => {
  expect(computeVehicleUsage(buildVehicle(), [drive], [buildChargeStop()]).measuredRange).toEqual({
    kwhPer100Km: 20,
    rangeM: 300_000,
    measuredDistanceM: 200_000,
  });
});

test('a new capacity changes the range but not the past consumption', () => {
  const usage = computeVehicleUsage(buildVehicle({batteryKwh: 90}), [drive], []);

  expect(usage.measuredRange).toMatchObject({kwhPer100Km: 15, rangeM: 600_000});
});

test('a consumption of zero gives no range', () => {
  const trips = [{...drive, batteryEndPct: 80}];

  expect(computeVehicleUsage(buildVehicle(), trips, []).measuredRange).toBeNull();
});

test("leaves out a journey, a running recording and another vehicle's trip", () => {
  const trips = [
    drive,
    {...drive, id: 'journey', source: 'combined' as const},
    {...drive, id: 'running', state: 'recording' as const},
    {...drive, id: 'other', vehicleId: 'vehicle-2'},
  ];

  expect(computeVehicleUsage(buildVehicle(), trips, [])).toMatchObject({
    tripCount: 1,
    distanceM: 200_000,
  });
});

test('leaves out the charges of a drive that was changed to another activity', () => {
  const trips = [{...drive, activity: 'cycling' as const}];

  expect(computeVehicleUsage(buildVehicle(), trips, [buildChargeStop()])).toEqual({
    tripCount: 0,
    distanceM: 0,
    addedKwh: 0,
    costs: [],
    measuredRange: null,
  });
});

test('an overnight charge counts for cost but not for consumption', () => {
  const overnightCharge = buildChargeStop({at: drive.summary.endAt + 3_600_000, cost: 8});

  expect(computeVehicleUsage(buildVehicle(), [drive], [overnightCharge])).toMatchObject({
    costs: [{currency: 'EUR', amount: 8}],
    measuredRange: {kwhPer100Km: 15},
  });
});

test('a CCS2 vehicle also fits Type2 connectors', () => {
  expect(getCompatibleConnectorTypes('CCS2')).toEqual(['CCS2', 'Type2']);
});
