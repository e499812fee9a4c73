import {buildConnector} from '../../tests/support/builders';
import {countAvailability, describeAvailability} from './availability';
import type {ConnectorStatus} from './station';

function countStatuses(statuses: ConnectorStatus[]) {
  return countAvailability(
    statuses.map((status, index) => buildConnector({id: `${index}`, status})),
  );
}

test('counts two connectors of one EVSE once', () => {
  const connectors = [
    buildConnector({id: '1', evseId: 'e1', type: 'CCS2'}),
    buildConnector({id: '2', evseId: 'e1', type: 'CHAdeMO'}),
  ];

  expect(countAvailability(connectors)).toMatchObject({availableCount: 1, totalCount: 1});
});

test.each<[ConnectorStatus[], string]>([
  [['available', 'occupied', 'offline'], '1 of 3 free'],
  [['occupied', 'offline'], 'Occupied'],
  [['offline', 'unknown'], 'No live status'],
  [['offline', 'offline'], 'Out of order'],
])('describes %j as "%s"', (statuses, expected) => {
  expect(describeAvailability(countStatuses(statuses), false)).toBe(expected);
});

test('describes a stale status in the past tense', () => {
  expect(describeAvailability(countStatuses(['available']), true)).toBe('Was 1 of 1 free');
});
