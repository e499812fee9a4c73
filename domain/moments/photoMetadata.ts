import {load, type ExpandedTags} from 'exifreader';
import type {LatLon} from '../geo/coordinates';

export interface PhotoMetadata {
  position: LatLon | null;
  /** The camera's wall-clock reading, as epoch milliseconds of the same reading in UTC. */
  localTime: number | null;
  utcOffsetMinutes: number | null;
}

const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^([+-])(\d\d):?(\d\d)$/;

function parseLocalTime(text: string = ''): number | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  const time = match ? Date.parse(`${match[1]}-${match[2]}-${match[3]}T${match[4]}Z`) : NaN;
  return Number.isNaN(time) ? null : time;
}

function parseUtcOffsetMinutes(text: string = ''): number | null {
  const match = UTC_OFFSET_PATTERN.exec(text.trim());
  return match && (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

/** Cameras without a fix, and Android's photo picker, leave NaN or 0,0 in the GPS tags. */
function parsePosition({
  Latitude: lat = NaN,
  Longitude: lon = NaN,
}: ExpandedTags['gps'] = {}): LatLon | null {
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? {lat, lon} : null;
}

function readTags(bytes: Uint8Array): Pick<ExpandedTags, 'exif' | 'gps'> {
  try {
    return load(bytes, {
      expanded: true,
      includeTags: {exif: ['DateTimeOriginal', 'OffsetTimeOriginal'], gps: true},
    });
  } catch {
    // A picture with missing or damaged metadata is still a picture.
    return {};
  }
}

/** `bytes` is an image file, or its beginning. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  const {exif, gps} = readTags(bytes);
  return {
    position: parsePosition(gps),
    localTime: parseLocalTime(exif?.DateTimeOriginal?.description),
    utcOffsetMinutes: parseUtcOffsetMinutes(exif?.OffsetTimeOriginal?.description),
  };
}

/** A photo without its own UTC offset is read at the trip's, never at the phone's. */
export function getCaptureTime(
  {localTime, utcOffsetMinutes}: PhotoMetadata,
  tripUtcOffsetMinutes: number,
): number | null {
  return localTime === null
    ? null
    : localTime - (utcOffsetMinutes ?? tripUtcOffsetMinutes) * 60_000;
}
