import {XMLBuilder} from 'fast-xml-parser';
import {mapBatches, type Steps} from '../collections/steps';
import {groupEntries, listEntries, type ChunkEntry} from '../track/chunkCodec';
import {STEP_POINT_COUNT, type Track, type TrackPoint} from '../track/track';
import type {Trip} from '../trips/trip';

const builder = new XMLBuilder({ignoreAttributes: false, attributeNamePrefix: '@', format: true});

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wayvolt" xmlns="http://www.topografix.com/GPX/1/1" xmlns:wayvolt="urn:wayvolt:gpx:1">
<trk>
`;
const SEGMENT_BREAK = '</trkseg>\n<trkseg>\n';
const DOCUMENT_END = '</trkseg>\n</trk>\n</gpx>\n';

/** XML 1.0 cannot represent these, even escaped. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function toElement({t, lat, lon, altM, speedMps, accuracyM}: TrackPoint): object {
  const extensions = {
    'wayvolt:speed': speedMps ?? undefined,
    'wayvolt:hAcc': accuracyM ?? undefined,
  };
  return {
    '@lat': lat.toFixed(6),
    '@lon': lon.toFixed(6),
    ele: altM ?? undefined,
    time: new Date(t).toISOString(),
    extensions: speedMps === null && accuracyM === null ? undefined : extensions,
  };
}

/** Returns the points of `entries`, with a segment break before each that starts a segment. */
function serializeEntries(entries: ChunkEntry[]): string {
  const segments = groupEntries(entries).map(points =>
    builder.build({trkpt: points.map(toElement)}),
  );
  return (entries[0].startsSegment ? SEGMENT_BREAK : '') + segments.join(SEGMENT_BREAK);
}

/** Returns a GPX 1.1 document with one `trkseg` per segment of `track`. */
export function* serializeGpxInSteps(
  trip: Pick<Trip, 'title' | 'activity'>,
  track: Track,
): Steps<string> {
  const name = trip.title.replace(INVALID_XML_CHARACTERS, '');
  const labels = builder.build({name, type: trip.activity});
  const batches = yield* mapBatches(listEntries(track), STEP_POINT_COUNT, serializeEntries);
  // The first point starts a segment, but has none to close.
  const segments = batches.join('').replace(SEGMENT_BREAK, '');
  return `${DOCUMENT_START}${labels}<trkseg>\n${segments}${DOCUMENT_END}`;
}

/** Returns a file name that is safe in a path and a URI, whatever `title` holds. */
export function getGpxFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['trip'];
  return `${[...words.join('-')].slice(0, 50).join('')}.gpx`;
}
