import {buildOcpiConnector, buildOcpiEvse, buildSite} from '../../tests/support/ocpiBuilders';
import {findFreedConnectorTypes} from './findFreedConnectorTypes';

function findFreedTypes(previousEvses: object[], evses: object[]) {
  const [previousSites, sites] = [previousEvses, evses].map(
    overrides => new Map([['s1', buildSite({evses: overrides.map(buildOcpiEvse)})]]),
  );
  return [...(findFreedConnectorTypes(previousSites, sites).get('s1') ?? [])];
}

test.each([
  ['CHARGING', 'AVAILABLE', ['Type2']],
  ['OUTOFORDER', 'AVAILABLE', ['Type2']],
  ['UNKNOWN', 'AVAILABLE', ['Type2']],
  ['AVAILABLE', 'AVAILABLE', []],
  ['AVAILABLE', 'CHARGING', []],
  ['CHARGING', 'OUTOFORDER', []],
])('%s to %s frees %j', (previousStatus, status, expected) => {
  expect(findFreedTypes([{status: previousStatus}], [{status}])).toEqual(expected);
});

test('one EVSE is freed while another is taken, so the count does not change', () => {
  const previousEvses = [{uid: 'a', status: 'CHARGING'}, {uid: 'b'}];

  expect(findFreedTypes(previousEvses, [{uid: 'a'}, {uid: 'b', status: 'CHARGING'}])).toEqual([
    'Type2',
  ]);
});

test('an EVSE frees each of its connector types', () => {
  const connectors = ['IEC_62196_T2_COMBO', 'CHADEMO'].map(standard =>
    buildOcpiConnector({standard}),
  );

  expect(findFreedTypes([{connectors, status: 'CHARGING'}], [{connectors}])).toEqual([
    'CCS2',
    'CHAdeMO',
  ]);
});

test('an EVSE that reappears as available is not a transition', () => {
  expect(findFreedTypes([], [{status: 'AVAILABLE'}])).toEqual([]);
});
