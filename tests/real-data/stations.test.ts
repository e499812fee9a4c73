import {computeVisibleBounds} from '@/domain/geo/mercator';
import {clusterStations, isInseparable} from '@/domain/stations/clusterStations';
import {sumTiles} from '@/domain/stations/planTiles';
import {createSearchIndex} from '@/domain/stations/search/searchIndex';
import type {Station} from '@/domain/stations/station';
import {countSelectedStations, selectFromTile} from '@/domain/stations/stationSelection';
import {getStationCache} from '@/entities/station/model/stationCache';
import {getChargingPreferences} from '@/features/charging/model/chargingPreferences';
import {getStationSync} from '@/features/charging/model/stationSync';
import {createFakePhone} from '../support/fakePhone';
import {loadRealStations} from '../support/loadRealStations';
import {publishTestFeed} from '../support/publishTestFeed';
import {createSeededQueries} from '../support/searchQueries';
import {buildDecodedTiles} from '../support/stationTiles';
import {startTestBackend} from '../support/testBackend';

const ZURICH = {lat: 47.3769, lon: 8.5417};
const SIZE = {width: 390, height: 700};

let swissStations: Station[];
let dutchStations: Station[];
beforeAll(async () => {
  swissStations = await loadRealStations('switzerland');
  dutchStations = await loadRealStations('netherlands');
}, 600_000);

test('"CCS2, 50 kW" selects 1,306 stations from the Swiss tiles', () => {
  const selections = buildDecodedTiles(swissStations).map(tile =>
    selectFromTile(tile, {connectorTypes: ['CCS2'], minPowerKw: 50}),
  );

  expect(countSelectedStations(selections)).toBe(1_306);
});

// The feed has 131 locations there; 8 have only PLANNED EVSEs, so they are not stations.
test('one marker lists all 123 stations at the most crowded coordinate', () => {
  const stations = swissStations.concat(dutchStations);
  const idsByPosition = new Map<string, string[]>();
  for (const {id, lat, lon} of stations) {
    idsByPosition.set(`${lat},${lon}`, [...(idsByPosition.get(`${lat},${lon}`) ?? []), id]);
  }
  const [ids] = [...idsByPosition.values()].sort((a, b) => b.length - a.length);
  const camera = {center: stations.find(({id}) => id === ids[0])!, zoom: 18};
  const selections = buildDecodedTiles(stations).map(tile => selectFromTile(tile, {}));

  const listedIds = clusterStations(selections, [], {
    zoom: 18,
    bounds: computeVisibleBounds(camera, SIZE),
  })
    .filter(cluster => isInseparable(cluster, 18))
    .flatMap(cluster => cluster.stations.map(({id}) => id));

  expect(ids.filter(id => listedIds.includes(id))).toHaveLength(123);
});

test('search has the intended Swiss station in the top 10 for 95 % of queries with a typo', () => {
  const index = createSearchIndex();
  index.setGroup('all', swissStations);

  const hits = createSeededQueries(swissStations, 400, 2).filter(({text, stationId}) =>
    index
      .search(text, ZURICH, (_, position) => swissStations[position])
      .slice(0, 10)
      .some(({id}) => id === stationId),
  );

  expect(hits.length).toBeGreaterThanOrEqual(380);
});

test('a phone saves Switzerland and the Netherlands within the cache bound', async () => {
  const backend = await startTestBackend();
  const stations = swissStations.concat(dutchStations);
  await publishTestFeed(backend, stations);
  const {container} = await createFakePhone({addresses: backend.addresses});
  await getChargingPreferences(container).save({
    savedCountries: [...new Set(stations.map(({country}) => country))],
  });
  const viewport = {center: ZURICH, bounds: computeVisibleBounds({center: ZURICH, zoom: 14}, SIZE)};

  await getStationSync(container).setDemand({viewport, isFiltered: false, isScreenFocused: true});
  await backend.stop();

  const {storedTiles} = getStationCache(container).store.getState();
  expect(sumTiles([...storedTiles.values()], 'stationCount')).toBe(stations.length);
});
