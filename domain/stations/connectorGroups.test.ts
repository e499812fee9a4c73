import {buildConnector} from '../../tests/support/builders';
import {describeConnector, formatPowerKw, groupConnectors} from './connectorGroups';

test('groups alike connectors, most powerful first and unknown power last', () => {
  const groups = groupConnectors([
    buildConnector({type: 'Tesla', powerKw: null}),
    buildConnector({type: 'Type2', powerKw: 3.7}),
    buildConnector({status: 'occupied'}),
    buildConnector({status: 'available'}),
  ]);

  expect(groups.map(group => [describeConnector(group[0]), group.length])).toEqual([
    ['CCS2 · 150 kW', 2],
    ['Type 2 · 3.7 kW', 1],
    ['Tesla', 1],
  ]);
});

test.each([
  [3.68, '3.7'],
  [22.08, '22'],
  [49.5, '49'],
])('formats %d kW as %s', (powerKw, expected) => {
  expect(formatPowerKw(powerKw)).toBe(expected);
});
