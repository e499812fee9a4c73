import {buildChargeStop, buildTrip, START_TIME} from '../../tests/support/builders';
import type {Route} from '../track/track';
import {buildEnergyTimeline, type TimelineEntry} from './energyTimeline';

const MINUTE_MS = 60_000;

/** 240 km in 120 minutes. */
const drive = buildTrip({
  activity: 'driving',
  batteryKwh: 60,
  batteryStartPct: 90,
  batteryEndPct: 40,
  summary: {distanceM: 240_000, endAt: START_TIME + 120 * MINUTE_MS},
});
const route: Route = {
  stops: [],
  slopes: [],
  segments: [
    [0, 120].map(minute => ({
      t: START_TIME + minute * MINUTE_MS,
      distanceM: minute * 2_000,
      lat: 47,
      lon: 8 + minute / 40,
      altM: null,
      speedMps: 33,
      isAfterGap: false,
    })),
  ],
};

function buildChargeAt(minute: number, overrides = {}) {
  return buildChargeStop({
    id: `minute-${minute}`,
    at: START_TIME + minute * MINUTE_MS,
    batteryBeforePct: 50,
    batteryAfterPct: 70,
    ...overrides,
  });
}

function listStretches(entries: TimelineEntry[]) {
  return entries.filter(entry => entry.kind === 'stretch');
}

function listLabels(entries: TimelineEntry[]) {
  return entries.map(entry => (entry.kind === 'stretch' ? entry.number : entry.chargeStop.id));
}

test('a trip without a charge is one stretch', () => {
  expect(buildEnergyTimeline(drive, [], route)).toMatchObject([
    {distanceM: 240_000, startPct: 90, endPct: 40, consumption: {kwhPer100Km: 12.5}},
  ]);
});

test('a charge starts a new stretch with its own readings', () => {
  expect(listStretches(buildEnergyTimeline(drive, [buildChargeAt(60)], route))).toMatchObject([
    {distanceM: 120_000, startPct: 90, endPct: 50, consumption: {kwhPer100Km: 20}},
    {distanceM: 120_000, startPct: 70, endPct: 40, consumption: {kwhPer100Km: 15}},
  ]);
});

test('a missing reading affects only its own stretch', () => {
  const charge = buildChargeAt(60, {batteryAfterPct: null});

  const stretches = listStretches(buildEnergyTimeline(drive, [charge], route));

  expect(stretches.map(({consumption}) => consumption.kind)).toEqual([
    'estimated',
    'not-enough-readings',
  ]);
});

test('a stretch under 5 km is too short to estimate', () => {
  const [stretch] = listStretches(buildEnergyTimeline(drive, [buildChargeAt(2)], route));

  expect(stretch).toMatchObject({distanceM: 4_000, consumption: {kind: 'too-short'}});
});

test('charges are in time order, and those outside the trip start no stretch', () => {
  const charges = [90, 600, -30, 30].map(minute => buildChargeAt(minute));

  expect(listLabels(buildEnergyTimeline(drive, charges, route))).toEqual([
    'minute--30',
    1,
    'minute-30',
    2,
    'minute-90',
    3,
    'minute-600',
  ]);
});

test('without a route the charges are still listed', () => {
  expect(listLabels(buildEnergyTimeline(drive, [buildChargeAt(60)], null))).toEqual(['minute-60']);
});
