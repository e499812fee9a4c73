import {readFileSync, statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {extractUsableTrack} from '@/domain/gpx/extractUsableTrack';
import {assertGpxByteCount} from '@/domain/gpx/gpxError';
import {parseGpx} from '@/domain/gpx/gpxParser';
import {redactTrack} from '@/domain/sharing/redactTrack';
import {analyzeTrack} from '@/domain/track/analyzeTrack';
import {decodeTrack} from '@/domain/track/chunkCodec';
import {summarizeTrack} from '@/domain/track/summarizeTrack';
import {ACTIVITIES} from '@/domain/trips/trip';

const USAGE = `Usage: inspect:track FILE.gpx --activity ${ACTIVITIES.join('|')} [--hide-ends]`;

function inspectTrack(): object {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {activity: {type: 'string'}, 'hide-ends': {type: 'boolean'}},
  });
  const activity = ACTIVITIES.find(name => name === values.activity);
  if (positionals.length !== 1 || !activity) {
    throw new Error(USAGE);
  }
  const [path] = positionals;
  assertGpxByteCount(statSync(path).size);
  const track = extractUsableTrack(parseGpx(readFileSync(path)));
  const {summary, chunks, route} = summarizeTrack(track, activity, 'inspected');
  const {distanceM, movingTimeS, maxSpeedMps, ascentM, descentM, stopCount} = summary;
  const visibleRoute = values['hide-ends']
    ? analyzeTrack(redactTrack(decodeTrack(chunks)), activity).route
    : route;
  return {
    distanceM,
    movingTimeS,
    maxSpeedMps,
    ascentM,
    descentM,
    stopCount,
    countries: summary.countries,
    pointCount: summary.pointCount,
    storedByteCount: chunks.join('').length,
    segments: visibleRoute.segments.map(segment => segment.map(({lat, lon}) => [lat, lon])),
  };
}

try {
  console.log(JSON.stringify(inspectTrack()));
} catch (error) {
  console.error(error instanceof Error ? error.message.split('\n')[0] : error);
  process.exitCode = 1;
}
