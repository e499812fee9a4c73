import {createRecordLog} from '../recordLog';
import {parseBatteryLevels} from './parseBatteryLevels';

function buildPeriod(hour: number, volume: number) {
  return {
    start_date_time: `2026-09-12T${hour}:00:00Z`,
    dimensions: [
      {type: 'ENERGY', volume: 9},
      {type: 'STATE_OF_CHARGE', volume},
    ],
  };
}

function parseSession(overrides: object) {
  const session = {
    country_code: 'CH',
    party_id: 'ALP',
    location_id: 'LOC1',
    evse_uid: 'E1',
    connector_id: '1',
    status: 'ACTIVE',
    charging_periods: [buildPeriod(11, 63.6), buildPeriod(10, 20)],
    ...overrides,
  };
  return parseBatteryLevels([session], 'feed', createRecordLog());
}

test('reads the state of charge of the latest charging period', () => {
  expect(parseSession({})).toEqual([
    {siteId: 'feed_ch_alp_loc1', evseId: 'e1', connectorId: '1', batteryPct: 64},
  ]);
});

test.each([
  {status: 'COMPLETED'},
  {charging_periods: null},
  {charging_periods: [buildPeriod(10, 140)]},
])('a session with %j has no battery level', overrides => {
  expect(parseSession(overrides)).toEqual([]);
});
