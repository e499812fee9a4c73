import {splitIntoChunks} from '@/domain/replay/trail';
import type {RouteSample} from '@/domain/track/track';
import {lightPalette} from '@/shared/theme/palettes';
import {buildTrailPolylines} from './buildTrailPolylines';

const samples = Array.from({length: 500}, (_, index): RouteSample => ({
  lat: 47 + index / 1e4,
  lon: 8,
  t: index * 1000,
  distanceM: index * 11,
  altM: null,
  speedMps: 11,
  isAfterGap: false,
}));
const chunks = splitIntoChunks({segments: [samples], stops: [], slopes: []});

test.each([10, 250, 450])('each chunk has the same index at sample %i', sampleIndex => {
  const polylines = buildTrailPolylines(chunks, samples[sampleIndex], lightPalette);

  expect(polylines.map(({id}) => id)).toEqual(['chunk-2', 'chunk-1', 'chunk-0', 'partial']);
});

test('the travelled line lies above the grey one', () => {
  const polylines = buildTrailPolylines(chunks, samples[250], lightPalette);

  expect(polylines.map(({color}) => color)).toEqual(['#566672', '#566672', '#E8491D', '#E8491D']);
});
