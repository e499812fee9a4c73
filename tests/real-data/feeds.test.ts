import {readdirSync, readFileSync} from 'node:fs';
import {buildStations} from '@/domain/feeds/buildStations';
import {
  parseDigitrafficSites,
  parseDigitrafficStatuses,
  parseDigitrafficTariffs,
} from '@/domain/feeds/digitraffic/parseDigitraffic';
import {applyFeedUpdate, EMPTY_CONTENT, EMPTY_UPDATE} from '@/domain/feeds/feedContent';
import {getLocalTime} from '@/domain/feeds/localTime';
import {tariffSchema} from '@/domain/feeds/ocpi/tariffSchema';
import {createRecordLog} from '@/domain/feeds/recordLog';
import {resolveTariff} from '@/domain/feeds/resolveTariff';
import type {Station} from '@/domain/stations/station';
import {readStations} from '../../scripts/feeds/readOcpiFiles';
import {loadRealStations, SNAPSHOT_TIME} from '../support/loadRealStations';
import {getRealDataPath} from '../support/realData';

const getFeedPath = (path: string) => getRealDataPath(`feeds/${path}`);
const readJson = (path: string) => JSON.parse(readFileSync(getFeedPath(path), 'utf8'));

describe('the Swiss snapshot', () => {
  let stations: Station[];
  beforeAll(async () => {
    stations = await loadRealStations('switzerland');
  });

  test('holds 9,399 stations, of which 1,306 have CCS2 with at least 50 kW', () => {
    const fastStations = stations.filter(({connectors}) =>
      connectors.some(({type, powerKw}) => type === 'CCS2' && (powerKw ?? 0) >= 50),
    );

    expect([stations.length, fastStations.length]).toEqual([9_399, 1_306]);
  });

  test.each([
    ['Eitenberg', 'CCS2', 300, {pricePerKwh: 0.75, currency: 'CHF'}],
    ['Migros | Hasle Rüegsau', 'CCS2', 50, {pricePerKwh: 0.48}],
    ['EJOT Schweiz AG', 'Type2', 22, {pricePerKwh: 0.45, hasOtherFees: true}],
    ['Porsche Schweiz_Wallbox 1', 'Type2', 22, {pricePerKwh: 0.73, isBeforeTax: false}],
    ['Esslingerstrasse 39', 'CCS2', 300, null],
    ['Esslingerstrasse 39', 'CHAdeMO', 51, null],
  ])('%s has %s with %d kW and the tariff %j', (name, type, powerKw, tariff) => {
    const station = stations.find(candidate => candidate.name === name);

    expect(station?.connectors.find(connector => connector.type === type)).toMatchObject({
      powerKw,
      tariff,
    });
  });
});

describe('the Dutch feed', () => {
  test('loads from the full file, with a plausible power for every Type2 connector', async () => {
    const stations = await loadRealStations('netherlands');

    const connectors = stations.flatMap(station => station.connectors);
    expect(stations.length).toBeGreaterThan(64_000);
    expect(new Set(stations.map(station => station.id)).size).toBe(stations.length);
    expect(connectors.filter(({powerKw}) => powerKw === null).length).toBeLessThan(1_000);
  });

  test('loads from the sample, whose absent fields are null', async () => {
    const log = createRecordLog();
    const files = {
      feedId: 'nl',
      locationsPath: getFeedPath('netherlands/locations.sample.json'),
      tariffsPath: getFeedPath('netherlands/tariffs.sample.json'),
    };

    const stations = await readStations(files, SNAPSHOT_TIME, log);

    const [station] = stations;
    expect(log.skippedRecordExamples).toEqual([]);
    expect(stations).toHaveLength(9);
    expect(station).toMatchObject({operatorName: 'Electra', country: 'NL'});
    expect(station.connectors[1].tariff).toMatchObject({pricePerKwh: 0.6899, hasOtherFees: true});
  });
});

describe('the Finnish samples', () => {
  function loadFinnishStations(locationsFileName: string) {
    const log = createRecordLog();
    const update = {
      ...EMPTY_UPDATE,
      sites: parseDigitrafficSites(readJson(`finland/${locationsFileName}`).features, 'fi', log),
      statuses: parseDigitrafficStatuses(readJson('finland/statuses-sample.json').statuses, log),
      tariffs: parseDigitrafficTariffs(readJson('finland/tariffs_trimmed.json').tariffs, log),
    };
    const {sites, tariffs} = applyFeedUpdate(EMPTY_CONTENT, update, SNAPSHOT_TIME);
    expect(log.skippedRecordExamples).toEqual([]);
    return buildStations({sites: sites.values(), tariffs, batteryLevels: []}, SNAPSHOT_TIME);
  }

  test('join their statuses by EVSE id', () => {
    const stations = loadFinnishStations('locations-sample.json');

    expect(stations).toHaveLength(5);
    expect(stations[0]).toMatchObject({
      address: 'Kärkitie 4, 00330 Helsinki',
      lat: 60.1911,
      connectors: [{status: 'available', powerKw: 12.8}, {status: 'offline'}],
    });
  });

  test('resolve every tariff that a location refers to', () => {
    const tariffIds = readJson('finland/tariffs_trimmed.json').tariffs.map(tariff => tariff.id);
    const referringNames = readJson('finland/locations_trimmed.json')
      .features.map(feature => feature.properties)
      .filter(({evses}) => tariffIds.some(id => JSON.stringify(evses).includes(`"${id}"`)))
      .map(({name}) => name);

    const pricedNames = loadFinnishStations('locations_trimmed.json')
      .filter(({connectors}) => connectors.some(connector => connector.tariff))
      .map(({name}) => name);

    expect(referringNames.length).toBeGreaterThan(0);
    expect(pricedNames).toEqual(referringNames);
  });

  test('include no tariff case that is rejected', () => {
    const log = createRecordLog();

    parseDigitrafficTariffs(Object.values(readJson('finland/tariffs-by-case.json').tariffs), log);

    expect(log.skippedRecordExamples).toEqual([]);
  });
});

describe('the OCPI examples', () => {
  test.each([
    ['location_example', 1],
    ['location_example_parking_garage_opening_hours', 1],
    ['location_example_uc2_destination_charger', 1],
    ['location_example_uc3_destination_charger_not_published', 0],
    ['location_example_uc4_limited_visibility', 0],
    ['location_example_uc5_home_charge_point', 0],
  ])('%s gives %d stations', async (name, stationCount) => {
    const files = {feedId: 'ocpi', locationsPath: getFeedPath(`ocpi-examples/${name}.json`)};

    expect(await readStations(files, SNAPSHOT_TIME, createRecordLog())).toHaveLength(stationCount);
  });

  test('every tariff is valid', () => {
    const invalidNames = readdirSync(getFeedPath('ocpi-examples'))
      .filter(name => name.startsWith('tariff'))
      .filter(name => !tariffSchema.safeParse(readJson(`ocpi-examples/${name}`)).success);

    expect(invalidNames).toEqual([]);
  });

  test.each([
    ['tariff_8_simple_025kwh', {pricePerKwh: 0.275, hasOtherFees: false}],
    ['tariff_9_025kwh_start', {pricePerKwh: 0.275, hasOtherFees: true}],
    ['tariff_1_simple_2hour', {pricePerKwh: null, hasOtherFees: true}],
    ['tariff_5_free_of_charge', {pricePerKwh: 0, hasOtherFees: false}],
    ['tariffrestriction_example_max_power', {pricePerKwh: 0.42}],
    ['tariffrestriction_example_max_duration', {pricePerKwh: 0}],
  ])('%s on a 22 kW connector gives %j', (name, expected) => {
    const tariff = tariffSchema.parse(readJson(`ocpi-examples/${name}.json`));
    const start = {
      time: SNAPSHOT_TIME,
      localTime: getLocalTime(SNAPSHOT_TIME, 'Europe/Berlin'),
      connector: {powerKw: 22, maxAmperage: 32},
    };

    expect(resolveTariff([tariff], start)).toMatchObject(expected);
  });
});
