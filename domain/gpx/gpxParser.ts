import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {SaxesParser, type SaxesTagPlain} from 'saxes';
import {runSteps, type Steps} from '../collections/steps';
import {MAX_TITLE_LENGTH} from '../limits';
import {sortSegments, type Track, type TrackPoint} from '../track/track';
import {assertGpxByteCount, assertGpxPointCount, GpxError} from './gpxError';
import {parseGpxDecimal, parseGpxTime} from './parseValues';

export interface GpxDocument {
  name: string | null;
  /** The track's `<type>`, such as "cycling". */
  type: string | null;
  /** Unfiltered. Points without a time or coordinates hold NaN there. */
  track: Track;
}

/** Takes the text of a document in pieces. */
interface GpxParser {
  write(text: string): void;
  close(): GpxDocument;
}

const NOT_GPX_MESSAGE = "This isn't a GPX file. Export the trip as GPX and choose that file.";
const MAX_QUOTED_LENGTH = 40;
const STEP_BYTE_COUNT = 200_000;
const ENDING_LENGTH = 100;
const COMPLETE_ENDING_PATTERN = /<\/(\w+:)?gpx>\s*$/;
/** The parser's errors for the zero bytes that some devices pad a file with. */
const PADDING_ERROR_PATTERN = /disallowed character|text data outside of root node/;

/** The numeric children of a point, at any depth, by local name. */
const POINT_FIELDS = new Map<string, 'altM' | 'speedMps' | 'accuracyM'>([
  ['ele', 'altM'],
  ['speed', 'speedMps'],
  ['hAcc', 'accuracyM'],
]);

function getLocalName({name}: SaxesTagPlain): string {
  return name.slice(name.indexOf(':') + 1);
}

function createPoint({attributes}: SaxesTagPlain): TrackPoint {
  const lat = parseGpxDecimal(attributes.lat) ?? NaN;
  const lon = parseGpxDecimal(attributes.lon) ?? NaN;
  return {t: NaN, lat, lon, altM: null, speedMps: null, accuracyM: null};
}

function readTime(text: string, line: number): number {
  const time = parseGpxTime(text);
  if (Number.isNaN(time) && text.trim() !== '') {
    const quoted = normalizeText(text, MAX_QUOTED_LENGTH);
    throw new GpxError(
      `We can't read the time "${quoted}" on line ${line}. It should look like 2026-09-12T08:00:00Z.`,
    );
  }
  return time;
}

function normalizeText(text: string, maxLength: number): string {
  const shortened = text.trim().replace(/\s+/g, ' ').slice(0, maxLength);
  return shortened.replace(/[\uD800-\uDBFF]$/, '');
}

/** Prefers recorded tracks, and falls back on routes, which some devices write with times. */
function selectTrack(lines: Record<'trkpt' | 'rtept', Track>): Track {
  const points = [...lines.trkpt, ...lines.rtept].flat();
  if (points.length === 0) {
    throw new GpxError('This file has no track points, so there is no route to import.');
  }
  const track = [lines.trkpt, lines.rtept].map(sortSegments).find(({length}) => length > 0);
  if (!track) {
    throw new GpxError(
      "This file has no timestamps. It looks like a planned route, and a trip needs each point's time.",
    );
  }
  return track;
}

function createGpxParser(): GpxParser {
  const parser = new SaxesParser();
  const lines: Record<'trkpt' | 'rtept', Track> = {trkpt: [[]], rtept: [[]]};
  const labels = new Map<string, string>();
  const path: string[] = [];
  let point: TrackPoint | null = null;
  let pointCount = 0;
  let text = '';
  let hasInput = false;
  let hasRoot = false;
  let lastOpenTagLine = 1;
  let ending = '';

  function openElement(tag: SaxesTagPlain): void {
    const name = getLocalName(tag);
    if (!hasRoot && name !== 'gpx') {
      throw new GpxError(NOT_GPX_MESSAGE);
    }
    hasRoot = true;
    lastOpenTagLine = parser.line;
    path.push(name);
    text = '';
    if (name === 'trkseg' || name === 'trk') {
      lines.trkpt.push([]);
    } else if (name === 'rte') {
      lines.rtept.push([]);
    } else if (name === 'trkpt' || name === 'rtept') {
      assertGpxPointCount(++pointCount);
      point = createPoint(tag);
      lines[name].at(-1)?.push(point);
    }
  }

  function closeElement(): void {
    const name = path.pop() ?? '';
    const parentName = path.at(-1);
    const field = POINT_FIELDS.get(name);
    if (name === 'trkpt' || name === 'rtept') {
      point = null;
    } else if (point && field) {
      point[field] ??= parseGpxDecimal(text);
    } else if (point && name === 'time' && parentName !== 'extensions') {
      point.t = readTime(text, parser.line);
    } else if (!point && (name === 'name' || name === 'type')) {
      const key = `${parentName}/${name}`;
      labels.set(key, labels.get(key) || normalizeText(text, MAX_TITLE_LENGTH));
    }
  }

  parser.on('opentag', openElement);
  parser.on('closetag', closeElement);
  parser.on('text', value => (text += value));
  parser.on('cdata', value => (text += value));
  parser.on('error', ({message}) => {
    if (hasRoot && path.length === 0 && PADDING_ERROR_PATTERN.test(message)) {
      return;
    }
    const cause = message.replace(/^\d+:\d+: |\.$/g, '');
    throw new GpxError(
      hasRoot ? `This file is damaged on line ${parser.line}: ${cause}.` : NOT_GPX_MESSAGE,
    );
  });

  return {
    write(piece) {
      // XML allows nothing before its declaration, but blank lines there are harmless.
      const content = hasInput ? piece : piece.trimStart();
      hasInput ||= content !== '';
      ending = (ending + content.slice(-ENDING_LENGTH)).slice(-ENDING_LENGTH);
      parser.write(content);
    },
    close() {
      if (!hasInput) {
        throw new GpxError('This file is empty.');
      }
      // After a bare ampersand, the parser takes the rest of the file for an entity's name.
      if (path.length > 0 && COMPLETE_ENDING_PATTERN.test(ending)) {
        throw new GpxError(
          `This file is damaged near line ${lastOpenTagLine}. Look for an "&" there, which must be written as "&amp;".`,
        );
      }
      if (path.length > 0) {
        throw new GpxError(`This file is cut off at line ${parser.line}. Export it again.`);
      }
      parser.close();
      const names = ['trk', 'rte', 'metadata', 'gpx'].map(parent => labels.get(`${parent}/name`));
      return {
        name: names.find(Boolean) ?? null,
        type: labels.get('trk/type') || null,
        track: selectTrack(lines),
      };
    },
  };
}

/** Parses a file in the encoding of its byte-order mark or XML declaration. Throws `GpxError`. */
export function* parseGpxInSteps(bytes: Uint8Array): Steps<GpxDocument> {
  assertGpxByteCount(bytes.length);
  const decoder = new TextDecoder(getEncoding(bytes, {defaultEncoding: 'utf-8'}));
  const parser = createGpxParser();
  for (let start = 0; start < bytes.length; start += STEP_BYTE_COUNT) {
    if (start > 0) {
      yield start / bytes.length;
    }
    parser.write(decoder.decode(bytes.subarray(start, start + STEP_BYTE_COUNT), {stream: true}));
  }
  return parser.close();
}

export function parseGpx(bytes: Uint8Array): GpxDocument {
  return runSteps(parseGpxInSteps(bytes));
}
