import fc from 'fast-check';
import {quantizePoint} from '@/domain/track/chunkCodec';
import type {Track, TrackPoint} from '@/domain/track/track';

function createDecimalArbitrary(min: number, max: number) {
  return fc.double({min, max, noNaN: true});
}

export const pointArbitrary: fc.Arbitrary<TrackPoint> = fc
  .record(
    {
      t: fc.integer({min: 0, max: Date.UTC(2199, 0, 1)}),
      lat: createDecimalArbitrary(-90, 90),
      lon: createDecimalArbitrary(-180, 180),
      altM: fc.option(createDecimalArbitrary(-500, 9_000)),
      speedMps: fc.option(createDecimalArbitrary(0, 300)),
      accuracyM: fc.option(createDecimalArbitrary(0, 30)),
    },
    {noNullPrototype: true},
  )
  .map(quantizePoint);

/** Tracks at the stored precision, with arbitrary jumps and segments in order of their start. */
export const trackArbitrary: fc.Arbitrary<Track> = fc
  .array(fc.array(pointArbitrary, {minLength: 1}), {minLength: 1, maxLength: 5})
  .map(track => track.sort((first, second) => first[0].t - second[0].t));
