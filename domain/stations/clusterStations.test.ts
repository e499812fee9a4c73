import fc from 'fast-check';
import {generateStations} from '../../dev/server/feeds/generateStations';
import {buildStation} from '../../tests/support/builders';
import {buildDecodedTiles} from '../../tests/support/stationTiles';
import type {LatLon} from '../geo/coordinates';
import {computeVisibleBounds} from '../geo/mercator';
import {clusterStations, isInseparable} from './clusterStations';
import type {Station} from './station';
import {selectFromTile} from './stationSelection';

const ZURICH = {lat: 47.3769, lon: 8.5417};
const PHONE_SIZE = {width: 390, height: 700};

function buildViewport(center: LatLon, zoom: number, size = PHONE_SIZE) {
  return {zoom, bounds: computeVisibleBounds({center, zoom}, size)};
}

function selectAll(stations: Station[]) {
  return buildDecodedTiles(stations).map(tile => selectFromTile(tile, {}));
}

function buildStations(...positions: LatLon[]) {
  return positions.map((position, index) => buildStation({id: `s${index}`, ...position}));
}

const generatedSelections = selectAll(generateStations(8_000, 1));

test('shows stations with room between them as pins', () => {
  const stations = buildStations(ZURICH, {lat: 47.3783, lon: 8.5417});

  const clusters = clusterStations(selectAll(stations), [], buildViewport(ZURICH, 15));

  expect(clusters.map(cluster => cluster.station?.id).sort()).toEqual(['s0', 's1']);
});

test('merges pins that would overlap into a cluster that zooming can split', () => {
  const stations = buildStations(ZURICH, {lat: 47.3769, lon: 8.544});

  const clusters = clusterStations(selectAll(stations), [], buildViewport(ZURICH, 15));

  expect(clusters.map(cluster => [cluster.count, isInseparable(cluster, 15)])).toEqual([
    [2, false],
  ]);
});

test('lists all 131 stations at one coordinate', () => {
  const stations = buildStations(...Array(131).fill(ZURICH));

  const [cluster] = clusterStations(selectAll(stations), [], buildViewport(ZURICH, 13));

  expect([cluster.stations.length, isInseparable(cluster, 13)]).toEqual([131, true]);
});

test('shows stations on both sides of longitude 180', () => {
  const stations = buildStations({lat: -17, lon: 179.9}, {lat: -17, lon: -179.9});
  const viewport = buildViewport({lat: -17, lon: 180}, 10);

  expect(clusterStations(selectAll(stations), [], viewport)).toHaveLength(2);
});

test('keeps apart two stations of one tile that are far apart on one meridian', () => {
  const stations = buildStations(ZURICH, {...ZURICH, lat: 46.5});

  const clusters = clusterStations(selectAll(stations), [], buildViewport(ZURICH, 8));

  expect(clusters.map(cluster => cluster.station?.id).sort()).toEqual(['s0', 's1']);
});

test('counts a tile that is not loaded from its summary', () => {
  const [summary] = buildDecodedTiles(buildStations(ZURICH, ZURICH, ZURICH));

  const clusters = clusterStations([], [summary], buildViewport(ZURICH, 5));

  expect(clusters).toMatchObject([{count: 3, station: null}]);
});

test('counts every station of a continent once', () => {
  const clusters = clusterStations(generatedSelections, [], buildViewport({lat: 54, lon: 14}, 3.5));

  expect(clusters.reduce((sum, cluster) => sum + cluster.count, 0)).toBe(8_000);
});

test('returns at most 150 markers at any zoom and screen size', () => {
  const lengths = fc.integer({min: 300, max: 2000});
  const sizes = fc.record({width: lengths, height: lengths});

  fc.assert(
    fc.property(fc.double({min: 0, max: 21, noNaN: true}), sizes, (zoom, size) => {
      const clusters = clusterStations(generatedSelections, [], buildViewport(ZURICH, zoom, size));

      expect(clusters.length).toBeLessThanOrEqual(150);
    }),
    {seed: 1, numRuns: 60, examples: [[15, {width: 2000, height: 2000}]]},
  );
});
