import fc from 'fast-check';
import {encodeJpegWithExif, encodePlainJpeg} from '../../tests/support/sharingUsers';
import {stripJpegMetadata} from './stripJpegMetadata';

const plainJpeg = encodePlainJpeg();

function insertSegment(marker: number, text: string, offset: number) {
  const segment = Buffer.concat([
    Buffer.from([0xff, marker, 0, text.length + 2]),
    Buffer.from(text),
  ]);
  return Buffer.concat([plainJpeg.subarray(0, offset), segment, plainJpeg.subarray(offset)]);
}

test('removes EXIF', () => {
  expect(stripJpegMetadata(encodeJpegWithExif())!.includes('SecretCam')).toBe(false);
});

test.each([
  ['XMP', insertSegment(0xe1, 'http://ns.adobe.com/xap/1.0/ GPSLatitude', 2)],
  ['IPTC', insertSegment(0xed, 'Photoshop 3.0 Zurich', 2)],
  ['a comment after the image data', insertSegment(0xfe, 'Taken at home', plainJpeg.length - 2)],
  ['an appended preview', Buffer.concat([plainJpeg, encodeJpegWithExif()])],
])('removes %s and keeps the image byte for byte', (_, jpeg) => {
  expect(stripJpegMetadata(jpeg)).toEqual(plainJpeg);
});

test('keeps the colour profile', () => {
  const jpeg = insertSegment(0xe2, 'ICC_PROFILE\0data', 2);

  expect(stripJpegMetadata(jpeg)).toEqual(jpeg);
});

test('rejects a file of another type', () => {
  expect(stripJpegMetadata(Buffer.from('<svg onload="alert(1)"/>'))).toBeNull();
});

test('rejects a JPEG truncated at any length', () => {
  fc.assert(
    fc.property(
      fc.nat(plainJpeg.length - 1),
      length => stripJpegMetadata(plainJpeg.subarray(0, length)) === null,
    ),
    {seed: 8},
  );
});
