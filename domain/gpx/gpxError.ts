import {formatNumber} from '../format/measurements';
import {MAX_GPX_BYTE_COUNT, MAX_TRACK_POINT_COUNT} from '../limits';

/** A file that cannot be imported. Its message is written for the user. */
export class GpxError extends Error {}

export function assertGpxByteCount(byteCount: number): void {
  if (byteCount > MAX_GPX_BYTE_COUNT) {
    const limitMb = MAX_GPX_BYTE_COUNT / 2 ** 20;
    throw new GpxError(`This file is larger than ${limitMb} MB, the limit for a GPX file.`);
  }
}

export function assertGpxPointCount(pointCount: number): void {
  if (pointCount > MAX_TRACK_POINT_COUNT) {
    const limit = formatNumber(MAX_TRACK_POINT_COUNT);
    throw new GpxError(`This file has more than ${limit} points, the limit for one trip.`);
  }
}
