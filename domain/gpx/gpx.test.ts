import fc from 'fast-check';
import {generateSampleRoute} from '../../dev/routes/sampleRoutes';
import {serializeGpx} from '../../tests/support/serializeGpx';
import {trackArbitrary} from '../../tests/support/trackArbitrary';
import {buildPoint, buildPoints} from '../../tests/support/trackBuilders';
import {extractUsableTrack} from './extractUsableTrack';
import {assertGpxByteCount} from './gpxError';
import {parseGpx} from './gpxParser';
import {guessActivity} from './guessActivity';
import {parseGpxTime} from './parseValues';
import {getGpxFileName} from './serializeGpx';

const CLEAN_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><name>Export</name><time>2030-01-01T00:00:00Z</time></metadata>
<wpt lat="1" lon="1"><name>Hut</name><time>2030-01-01T00:00:00Z</time></wpt>
<trk><name>Rigi &amp; back</name><trkseg>
<trkpt lat="47.5" lon="8.5"><ele>400.5</ele><time>2026-09-12T08:00:00Z</time></trkpt>
<trkpt lat="47.5001" lon="8.5"><time>2026-09-12T08:00:10Z</time><speed>1.2</speed></trkpt>
</trkseg></trk></gpx>`;

const EXPECTED_DOCUMENT = {
  name: 'Rigi & back',
  type: null,
  track: [
    [
      {t: 1789200000000, lat: 47.5, lon: 8.5, altM: 400.5, speedMps: null, accuracyM: null},
      {t: 1789200010000, lat: 47.5001, lon: 8.5, altM: null, speedMps: 1.2, accuracyM: null},
    ],
  ],
};

const parseText = (text: string) => parseGpx(Buffer.from(text));

test.each([
  ['no changes', CLEAN_GPX],
  ['a byte-order mark', `\uFEFF${CLEAN_GPX}`],
  ['blank lines before the declaration', `\n\n${CLEAN_GPX}`],
  ['zero bytes after the end', CLEAN_GPX + '\0'.repeat(500)],
  ['CRLF line ends', CLEAN_GPX.replaceAll('\n', '\r\n')],
  ['namespace prefixes', CLEAN_GPX.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns', 'xmlns:g')],
  [
    'whitespace around values',
    CLEAN_GPX.replace(/>([^<\n]+)</g, '>\n  $1\n<').replaceAll('lat="', 'lat=" '),
  ],
  ['CDATA', CLEAN_GPX.replace('Rigi &amp; back', '<![CDATA[Rigi & back]]>')],
  ['decimal commas', CLEAN_GPX.replace('400.5', '400,5').replaceAll('47.5', '47,5')],
  [
    'a timed route instead of a track',
    CLEAN_GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte'),
  ],
])('parses a file with %s', (_, text) => {
  expect(parseText(text)).toEqual(EXPECTED_DOCUMENT);
});

describe('encodings', () => {
  const buildGpx = (encoding: string, name = 'Zürich – Genève') =>
    CLEAN_GPX.replace('UTF-8', encoding).replace('Rigi &amp; back', name);
  const toWindows1252 = (text: string) => Buffer.from(text.replace('–', '\x96'), 'latin1');
  const toUtf16 = (text: string) => Buffer.from(text, 'utf16le');

  test.each([
    ['UTF-8 without a declaration', Buffer.from(buildGpx('').replace(/<\?.*\?>/, ''))],
    ['UTF-8 declared as UTF-16', Buffer.from(buildGpx('UTF-16'))],
    ['UTF-16LE', toUtf16(`\uFEFF${buildGpx('UTF-16')}`)],
    ['UTF-16BE', toUtf16(`\uFEFF${buildGpx('UTF-16')}`).swap16()],
    ['UTF-16LE without a byte-order mark', toUtf16(buildGpx('UTF-16'))],
    ['UTF-16LE declared as UTF-8', toUtf16(`\uFEFF${buildGpx('UTF-8')}`)],
    ['ISO-8859-1', toWindows1252(buildGpx('ISO-8859-1'))],
    ['Windows-1252', toWindows1252(buildGpx('windows-1252'))],
  ])('parses a file in %s', (_, bytes) => {
    expect(parseGpx(bytes)).toEqual({...EXPECTED_DOCUMENT, name: 'Zürich – Genève'});
  });

  test('keeps a character whose bytes span two steps', () => {
    const [head, tail] = buildGpx('UTF-8', 'ü').split('ü');

    expect(parseText(`${head.padEnd(199_999)}ü${tail}`).name).toBe('ü');
  });
});

test.each([
  '2026-09-12T08:00:00Z',
  '2026-09-12T08:00:00.0000000Z',
  '2026-09-12T10:00:00+02:00',
  '2026-09-12T02:30:00,0-0530',
  '2026-09-12T10:00+02',
  '2026-09-12 08:00:00 UTC',
  '2026-09-12t08:00:00',
  '20260912T080000Z',
  '2026-09-12T10:00:00+02:00[Europe/Zurich]',
  '2026-09-12T08:00:00Z[UTC]',
  '2026-09-12T08:00:00+00:00Z',
])('reads the time %s', text => {
  expect(parseGpxTime(text)).toBe(1789200000000);
});

test.each([
  ['is empty', ' \n', 'This file is empty.'],
  ['is not XML', 'lat,lon\n1,2', "This isn't a GPX file"],
  ['is KML', '<kml><Document/></kml>', "This isn't a GPX file"],
  ['is truncated', CLEAN_GPX.slice(0, -40), 'cut off at line 7'],
  ['has a bare ampersand', CLEAN_GPX.replace('&amp;', '&'), 'near line 5. Look for an "&"'],
  [
    'has zero bytes between its points',
    CLEAN_GPX.replace('</trkpt>', '</trkpt>\0'),
    'damaged on line 6',
  ],
  ['holds two documents', CLEAN_GPX + CLEAN_GPX, 'damaged on line 8'],
  ['has a mismatched tag', CLEAN_GPX.replace('</ele>', '</alt>'), 'damaged on line 6'],
  ['has only waypoints', CLEAN_GPX.replace(/<trk>.*<\/trk>/s, ''), 'no track points'],
  ['has no times', CLEAN_GPX.replace(/<time>.*?<\/time>/g, ''), 'no timestamps'],
  [
    'has an ambiguous date',
    CLEAN_GPX.replace('2026-09-12T', '12/09/2026 '),
    '"12/09/2026 08:00:00Z" on line 6',
  ],
  ['has an impossible date', CLEAN_GPX.replace('2026-09-12', '2026-02-30'), 'on line 6'],
  ['has one valid point', CLEAN_GPX.replace('47.5001', 'north'), 'fewer than two usable points'],
  ['uses a declared entity', `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>`, 'undefined entity'],
  ['has 500,001 points', `<gpx><trk>${'<trkpt/>'.repeat(500_001)}`, 'more than 500,000 points'],
])('names the cause when a file %s', (_, text, expected) => {
  expect(() => extractUsableTrack(parseText(text))).toThrow(expected);
});

test('refuses a file over 50 MB', () => {
  expect(() => assertGpxByteCount(50 * 1024 * 1024 + 1)).toThrow('larger than 50 MB');
});

test('orders segments by their start', () => {
  const text = serializeGpx({title: 'Trip', activity: 'walking'}, [
    [buildPoint(60, 0)],
    [buildPoint(0, 0)],
  ]);

  expect(parseText(text).track.map(([{t}]) => t)).toEqual([1789200000000, 1789200060000]);
});

test('every track survives export and import', () => {
  fc.assert(
    fc.property(trackArbitrary, track => {
      expect(parseText(serializeGpx({title: 'Trip', activity: 'hiking'}, track)).track).toEqual(
        track,
      );
    }),
    {seed: 1},
  );
});

test('an export keeps the segment breaks on and between its steps', () => {
  const track = [2_500, 3_000, 1].map((pointCount, segmentIndex) =>
    buildPoints(pointCount, index => buildPoint(10_000 * segmentIndex + index, index)),
  );

  const text = serializeGpx({title: 'Trip', activity: 'hiking'}, track);

  expect(parseText(text).track.map(segment => segment.length)).toEqual([2_500, 3_000, 1]);
});

test('markup in a title stays text, and control characters are removed', () => {
  const text = serializeGpx({title: '</name>&amp; "Zürich" ⚡\u0001', activity: 'hiking'}, [
    [buildPoint(0, 0)],
  ]);

  expect(parseText(text)).toMatchObject({name: '</name>&amp; "Zürich" ⚡', type: 'hiking'});
});

test.each([
  ['../Zürich: day 1?', 'Zürich-day-1.gpx'],
  ['Zu\u0308rich ❤️', 'Zu\u0308rich.gpx'],
  ['दिल्ली', 'दिल्ली.gpx'],
  ['???', 'trip.gpx'],
])('the title %s exports as %s', (title, expected) => {
  expect(getGpxFileName(title)).toBe(expected);
});

test.each([
  ['trail_running', 'Ride to Baden', 'running'],
  [null, 'Ride to Baden', 'cycling'],
  [null, 'Drive to Bern', 'driving'],
  [null, 'Hike up the Uetliberg', 'hiking'],
  ['9', '1 km walk with a stop', 'walking'],
] as const)('the type %s with the route "%s" suggests %s', (type, routeName, expected) => {
  expect(guessActivity(type, generateSampleRoute(routeName))).toBe(expected);
});
