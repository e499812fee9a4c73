import {XMLBuilder} from 'fast-xml-parser';
import {mapBatches, type Steps} from '../collections/steps';
import {STEP_POINT_COUNT, type Track, type TrackPoint} from '../track/track';
import type {Trip} from '../trips/trip';

const builder = new XMLBuilder({ignoreAttributes: false, attributeNamePrefix: '@', format: true});

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wayvolt" xmlns="http://www.topografix.com/GPX/1/1" xmlns:wayvolt="urn:wayvolt:gpx:1">
<trk>
`;
const DOCUMENT_END = '</trk>\n</gpx>\n';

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

function serializePoints(points: TrackPoint[]): string {
  return builder.build({trkpt: points.map(toElement)});
}

/** Returns a GPX 1.1 document with one `trkseg` per segment of `track`. */
export function* serializeGpxInSteps(
  trip: Pick<Trip, 'title' | 'activity'>,
  track: Track,
): Steps<string> {
  const name = trip.title.replace(INVALID_XML_CHARACTERS, '');
  const pieces = [DOCUMENT_START, builder.build({name, type: trip.activity})];
  for (const segment of track) {
    const batches = yield* mapBatches(segment, STEP_POINT_COUNT, serializePoints);
    pieces.push('<trkseg>\n', ...batches, '</trkseg>\n');
  }
  return [...pieces, DOCUMENT_END].join('');
}

/** Returns a file name that is safe in a path and a URI, whatever `title` holds. */
export function getGpxFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}]+/gu) ?? ['trip'];
  return `${[...words.join('-')].slice(0, 50).join('')}.gpx`;
}
