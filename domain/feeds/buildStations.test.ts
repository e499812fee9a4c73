import {
  buildEnergyElement,
  buildOcpiEvse,
  buildOcpiTariff,
  buildSite,
} from '../../tests/support/ocpiBuilders';
import {buildStations} from './buildStations';
import {tariffSchema} from './ocpi/tariffSchema';
import type {BatteryLevel, Site} from './site';

const TIME = Date.parse('2026-09-12T10:00:00Z');
const BATTERY_LEVEL = {siteId: 'feed_ch_alp_loc1', evseId: 'e1', connectorId: '1', batteryPct: 64};

function buildStationFromSite(
  site: Site,
  tariffs: object[] = [],
  batteryLevels: BatteryLevel[] = [],
) {
  const parsedTariffs = tariffs.map(overrides => tariffSchema.parse(buildOcpiTariff(overrides)));
  return buildStations({sites: [site], tariffs: parsedTariffs, batteryLevels}, TIME);
}

test('gives connectors with the same feed id different ids', () => {
  const [station] = buildStationFromSite(
    buildSite({evses: [buildOcpiEvse(), buildOcpiEvse({uid: 'e2'})]}),
  );

  expect(station.connectors.map(connector => connector.id)).toEqual(['e1/1', 'e2/1']);
});

test('omits a site whose only EVSE is removed', () => {
  expect(buildStationFromSite(buildSite({evses: [buildOcpiEvse({status: 'REMOVED'})]}))).toEqual(
    [],
  );
});

test("does not use another operator's tariff with the same id", () => {
  expect(buildStationFromSite(buildSite(), [{party_id: 'XYZ'}])[0].connectors[0].tariff).toBeNull();
});

test('uses the newest of two tariffs with one id', () => {
  const newer = {elements: [buildEnergyElement(0.7)], last_updated: '2026-09-12T09:00:00Z'};

  expect(buildStationFromSite(buildSite(), [newer, {}])[0].connectors[0].tariff?.pricePerKwh).toBe(
    0.7,
  );
});

test.each([
  ['CHARGING', 64],
  ['AVAILABLE', null],
])('a connector that is %s has the battery level %s', (status, expected) => {
  const [station] = buildStationFromSite(
    buildSite({evses: [buildOcpiEvse({status})]}),
    [],
    [BATTERY_LEVEL],
  );

  expect(station.connectors[0].vehicleBatteryPct).toBe(expected);
});

test('updatedAt is the latest change of the location or an EVSE', () => {
  const evses = [buildOcpiEvse({last_updated: '2026-09-12T09:30:00Z'})];

  expect(buildStationFromSite(buildSite({evses}))[0].updatedAt).toBe('2026-09-12T09:30:00.000Z');
});
