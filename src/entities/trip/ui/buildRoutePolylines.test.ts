import {lightPalette} from '@/shared/theme/palettes';
import {buildRoutePolylines} from './buildRoutePolylines';

function buildSample(lat: number, isAfterGap = false) {
  return {lat, lon: 8, t: lat, distanceM: lat, altM: null, speedMps: 1, isAfterGap};
}

test('dashes a signal gap and draws nothing across a pause', () => {
  const segments = [
    [buildSample(0), buildSample(1), buildSample(2, true), buildSample(3), buildSample(4)],
    [buildSample(5), buildSample(6)],
  ];

  const lines = buildRoutePolylines({segments}, lightPalette)
    .filter(line => line.color === lightPalette.routeLine)
    .map(line => [line.points.map(point => point.lat), line.isDashed]);

  expect(lines).toEqual([
    [[0, 1], false],
    [[1, 2], true],
    [[2, 3, 4], false],
    [[5, 6], false],
  ]);
});
