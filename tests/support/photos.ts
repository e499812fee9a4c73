import {encode} from 'jpeg-js';
import piexif from 'piexifjs';
import type {LatLon} from '@/domain/geo/coordinates';

interface PhotoTags {
  /** `YYYY:MM:DD HH:mm:ss`. */
  dateTimeOriginal?: string;
  offsetTimeOriginal?: string;
  offsetTime?: string;
  position?: LatLon;
}

const OFFSET_TIME_TAG = 0x9010;
const OFFSET_TIME_ORIGINAL_TAG = 0x9011;

// piexifjs predates the offset tags of EXIF 2.31.
Object.assign(piexif.TAGS.Exif, {
  [OFFSET_TIME_TAG]: {name: 'OffsetTime', type: 'Ascii'},
  [OFFSET_TIME_ORIGINAL_TAG]: {name: 'OffsetTimeOriginal', type: 'Ascii'},
});

const GREY_JPEG = encode({data: Buffer.alloc(16 * 16 * 4, 128), width: 16, height: 16}).data;

/** A camera without a fix writes 0/0, which reads as NaN. */
function toRationals(degrees: number) {
  return Number.isNaN(degrees)
    ? Array(3).fill([0, 0])
    : piexif.GPSHelper.degToDmsRational(Math.abs(degrees));
}

function buildGpsTags({lat, lon}: LatLon) {
  return {
    [piexif.GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [piexif.GPSIFD.GPSLatitude]: toRationals(lat),
    [piexif.GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [piexif.GPSIFD.GPSLongitude]: toRationals(lon),
  };
}

/** Returns a small JPEG with the given EXIF tags. */
export function buildPhoto(tags: PhotoTags = {}): Buffer {
  const exifEntries = [
    [piexif.ExifIFD.DateTimeOriginal, tags.dateTimeOriginal],
    [OFFSET_TIME_ORIGINAL_TAG, tags.offsetTimeOriginal],
    [OFFSET_TIME_TAG, tags.offsetTime],
  ].filter(([, value]) => value !== undefined);
  const exif = piexif.dump({
    Exif: Object.fromEntries(exifEntries),
    GPS: tags.position ? buildGpsTags(tags.position) : {},
  });
  return Buffer.from(piexif.insert(exif, GREY_JPEG.toString('binary')), 'binary');
}

export function toPhotoUri(bytes: Buffer): string {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}
