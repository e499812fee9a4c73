import fc from 'fast-check';
import {buildPhoto} from '../../tests/support/photos';
import {getCaptureTime, readPhotoMetadata} from './photoMetadata';

const dateTimeOriginal = '2019:10:22 16:42:19';

function readCaptureTime(tags: Parameters<typeof buildPhoto>[0], tripUtcOffsetMinutes: number) {
  const time = getCaptureTime(readPhotoMetadata(buildPhoto(tags)), tripUtcOffsetMinutes);
  return time === null ? null : new Date(time).toISOString();
}

test("capture time uses OffsetTimeOriginal before the trip's offset", () => {
  expect(readCaptureTime({dateTimeOriginal, offsetTimeOriginal: '-03:30'}, 120)).toBe(
    '2019-10-22T20:12:19.000Z',
  );
});

test('an OffsetTimeOriginal of +00:00 is not treated as missing', () => {
  expect(readCaptureTime({dateTimeOriginal, offsetTimeOriginal: '+00:00'}, 120)).toBe(
    '2019-10-22T16:42:19.000Z',
  );
});

test("capture time ignores OffsetTime and uses the trip's offset", () => {
  expect(readCaptureTime({dateTimeOriginal, offsetTime: '+09:00'}, -420)).toBe(
    '2019-10-22T23:42:19.000Z',
  );
});

test("a blank OffsetTimeOriginal falls back to the trip's offset", () => {
  expect(readCaptureTime({dateTimeOriginal, offsetTimeOriginal: '   :  '}, -420)).toBe(
    '2019-10-22T23:42:19.000Z',
  );
});

test.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  '])(
  'DateTimeOriginal %j gives no capture time',
  text => {
    expect(readCaptureTime({dateTimeOriginal: text}, 0)).toBeNull();
  },
);

test('reads a position in the southern and western hemispheres', () => {
  const position = {lat: -33.5, lon: -70.25};

  expect(readPhotoMetadata(buildPhoto({position})).position).toEqual({lat: -33.5, lon: -70.25});
});

test('GPS of 0,0 is absent', () => {
  expect(readPhotoMetadata(buildPhoto({position: {lat: 0, lon: 0}})).position).toBeNull();
});

test('GPS of NaN is absent', () => {
  expect(readPhotoMetadata(buildPhoto({position: {lat: NaN, lon: NaN}})).position).toBeNull();
});

test('a damaged file never throws or gives an invalid position', () => {
  const photo = buildPhoto({dateTimeOriginal, position: {lat: 47, lon: 8}});
  fc.assert(
    fc.property(fc.nat(250), fc.nat(255), fc.nat(photo.length), (index, byte, length) => {
      const bytes = Uint8Array.from(photo);
      bytes[index] = byte;

      const {position} = readPhotoMetadata(bytes.slice(0, length));

      expect(Math.abs(position?.lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    {seed: 1},
  );
});
