import fc from 'fast-check';
import {pointArbitrary, trackArbitrary} from '../../tests/support/trackArbitrary';
import {buildPoint, buildPoints} from '../../tests/support/trackBuilders';
import {runSteps} from '../collections/steps';
import {analyzeTrack} from './analyzeTrack';
import {decodeChunk, decodeTrack, encodeTrackInSteps, quantizePoint} from './chunkCodec';
import {decodeRoute, encodeRoute} from './routeCodec';
import type {Track} from './track';

const encodeTrack = (track: Track) => runSteps(encodeTrackInSteps(track));

test('decodes every track as it was encoded', () => {
  fc.assert(
    fc.property(trackArbitrary, track => {
      expect(decodeTrack(encodeTrack(track))).toEqual(track);
    }),
    {seed: 1},
  );
});

test('keeps chunks within 32,000 bytes when every value jumps', () => {
  const track = [fc.sample(pointArbitrary, {seed: 1, numRuns: 6_000})];

  const chunks = encodeTrack(track);

  expect(Math.max(...chunks.map(chunk => Buffer.byteLength(chunk)))).toBeLessThanOrEqual(32_000);
  expect(decodeTrack(chunks)).toEqual(track);
});

test('decodes a chunk without the chunks before it', () => {
  const points = buildPoints(3_000, index => quantizePoint(buildPoint(index, index)));

  expect(decodeChunk(encodeTrack([points])[1])[0]).toEqual({
    point: points[2_500],
    startsSegment: false,
  });
});

test('rounds to 1 ms, 1e-6 degrees, 0.1 m and 0.1 m/s', () => {
  const point = {t: 1000.4, lat: 47.1234567, lon: -8.7654321, altM: 408.26, speedMps: 1.44};

  expect(decodeTrack(encodeTrack([[{...point, accuracyM: null}]]))).toEqual([
    [{t: 1000, lat: 47.123457, lon: -8.765432, altM: 408.3, speedMps: 1.4, accuracyM: null}],
  ]);
});

test.each(['', 'not a chunk', '2|||||||', '1||ACA|||||', '1||A*A|ACA|ACA|||'])(
  'rejects the malformed chunk "%s"',
  chunk => {
    expect(() => decodeChunk(chunk)).toThrow(SyntaxError);
  },
);

test('a stored route keeps its gaps and distances', () => {
  const {route} = analyzeTrack(
    [[buildPoint(0, 0), buildPoint(10, 50), buildPoint(70, 500)]],
    'cycling',
  );

  expect(decodeRoute(encodeRoute(route)).segments).toMatchObject([
    [
      {distanceM: 0, isAfterGap: false, altM: null},
      {distanceM: 50, isAfterGap: false, speedMps: 5},
      {distanceM: 500, isAfterGap: true},
    ],
  ]);
});
