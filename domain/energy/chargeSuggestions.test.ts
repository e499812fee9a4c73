import {offsetPosition} from '../../dev/routes/generateTrack';
import {buildChargeStop, buildConnector, buildStation} from '../../tests/support/builders';
import type {Route} from '../track/track';
import {findChargeSite, findLongStops, isSuggestionLogged} from './chargeSuggestions';

const POSITION = {lat: 47.05, lon: 8.3};

function buildRoute(segmentTimesS: number[][], stopTimesS: number[][]): Route {
  const sample = {...POSITION, distanceM: 0, altM: null, speedMps: 0, isAfterGap: false};
  return {
    segments: segmentTimesS.map(times => times.map(timeS => ({...sample, t: timeS * 1000}))),
    stops: stopTimesS.map(([startS, endS]) => ({
      ...POSITION,
      startAt: startS * 1000,
      endAt: endS * 1000,
    })),
    slopes: [],
  };
}

function buildTariff(pricePerKwh: number) {
  return {pricePerKwh, currency: 'CHF', hasOtherFees: false, isBeforeTax: false};
}

describe('findLongStops', () => {
  test.each([
    [299, 0],
    [300, 1],
  ])('a stop of %d s gives %d', (durationS, expectedCount) => {
    expect(findLongStops(buildRoute([[0, 900]], [[0, durationS]]))).toHaveLength(expectedCount);
  });

  test('includes a pause of 5 minutes', () => {
    const route = buildRoute(
      [
        [0, 100],
        [400, 900],
      ],
      [],
    );

    expect(findLongStops(route)).toEqual([{...POSITION, startAt: 100_000, endAt: 400_000}]);
  });

  test('joins a stop and the pause that follows it', () => {
    const route = buildRoute(
      [
        [0, 280],
        [460, 900],
      ],
      [[100, 280]],
    );

    expect(findLongStops(route)).toEqual([{...POSITION, startAt: 100_000, endAt: 460_000}]);
  });
});

describe('findChargeSite', () => {
  test.each([
    [99, 'Riverside Hub'],
    [101, undefined],
  ])('a station %d m away gives %s', (distanceM, expectedName) => {
    const station = buildStation(offsetPosition(POSITION, distanceM, 0));

    expect(findChargeSite(POSITION, [station], null)?.stationName).toBe(expectedName);
  });

  test('prefers a station that fits the vehicle to a nearer one', () => {
    const stations = [
      buildStation({id: 'near', connectors: [buildConnector({type: 'CHAdeMO'})]}),
      buildStation({
        id: 'fitting',
        ...offsetPosition(POSITION, 60, 0),
        connectors: [buildConnector({type: 'Type2'})],
      }),
    ];

    expect(findChargeSite(POSITION, stations, 'CCS2')?.stationId).toBe('fitting');
  });

  test('takes the tariff of the most powerful fitting connector', () => {
    const connectors = [
      buildConnector({type: 'Type2', powerKw: 22, tariff: buildTariff(0.4)}),
      buildConnector({type: 'CCS2', powerKw: 150, tariff: buildTariff(0.6)}),
      buildConnector({type: 'CHAdeMO', powerKw: 200, tariff: buildTariff(0.8)}),
    ];

    expect(findChargeSite(POSITION, [buildStation({connectors})], 'CCS2')?.tariff).toEqual(
      buildTariff(0.6),
    );
  });
});

test.each([
  [700_000, true],
  [2_300_000, true],
  [2_300_001, false],
])('isSuggestionLogged with a charge at %d is %s', (at, expected) => {
  const suggestion = {
    stationId: 'station-1',
    stationName: 'Riverside Hub',
    tariff: null,
    startAt: 1_000_000,
    endAt: 2_000_000,
  };

  expect(isSuggestionLogged(suggestion, [buildChargeStop({at})])).toBe(expected);
});
