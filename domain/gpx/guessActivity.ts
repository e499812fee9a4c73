import {analyzeTrack} from '../track/analyzeTrack';
import type {Track} from '../track/track';
import type {Activity} from '../trips/trip';

const TYPE_PATTERNS: [RegExp, Activity][] = [
  [/driv|car\b|motor/i, 'driving'],
  [/cycl|bik|ride/i, 'cycling'],
  [/run/i, 'running'],
  [/hik|trek/i, 'hiking'],
  [/walk/i, 'walking'],
];

const MIN_SPEEDS_MPS: [number, Activity][] = [
  [10, 'driving'],
  [4.6, 'cycling'],
  [2, 'running'],
];

const MIN_HIKE_ASCENT_M = 150;
const SAMPLED_POINT_COUNT = 5_000;

/** Returns the activity that a GPX `type` names, or else the one that the filtered `track` suggests. */
export function guessActivity(type: string | null, track: Track): Activity {
  const named = TYPE_PATTERNS.find(([pattern]) => pattern.test(type ?? ''));
  if (named) {
    return named[1];
  }
  const longest = track.reduce((best, segment) => (segment.length > best.length ? segment : best));
  const {stats} = analyzeTrack([longest.slice(0, SAMPLED_POINT_COUNT)], 'walking');
  const meanSpeedMps = stats.distanceM / Math.max(1, stats.movingTimeS);
  const bySpeed = MIN_SPEEDS_MPS.find(([minSpeedMps]) => meanSpeedMps >= minSpeedMps);
  return bySpeed?.[1] ?? (stats.ascentM >= MIN_HIKE_ASCENT_M ? 'hiking' : 'walking');
}
