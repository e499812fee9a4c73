const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION_MARKER = 0xe0;

/** The application segments that a decoder needs: JFIF, the colour profile and Adobe's transform. */
const KEPT_SEGMENT_IDS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

function isMetadata(segment: Buffer): boolean {
  const id = segment.toString('latin1', 4, 16);
  return (
    segment[1] >= FIRST_APPLICATION_MARKER && !KEPT_SEGMENT_IDS.some(kept => id.startsWith(kept))
  );
}

/** Returns the offset of the marker after the compressed data at `start`, or -1. */
function findScanEnd(jpeg: Buffer, start: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, start);
  // A stuffed zero and the restart markers D0 to D7 belong to the data.
  while (offset >= 0 && (jpeg[offset + 1] === 0 || (jpeg[offset + 1] & 0xf8) === 0xd0)) {
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 2);
  }
  return offset;
}

/**
 * Returns `jpeg` without EXIF, XMP, IPTC, comments and anything after the image, where cameras
 * append previews with their own EXIF. Returns null when it is not a complete JPEG.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer | null {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    return null;
  }
  const keptSegments = [jpeg.subarray(0, 2)];
  let offset = 2;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1];
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...keptSegments, jpeg.subarray(offset, offset + 2)]);
    }
    if (marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    const headerEnd = offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
    const end = marker === START_OF_SCAN ? findScanEnd(jpeg, headerEnd) : headerEnd;
    const segment = jpeg.subarray(offset, end);
    if (!isMetadata(segment)) {
      keptSegments.push(segment);
    }
    offset = end;
  }
  return null;
}
