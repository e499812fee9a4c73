import type {Track, TrackPoint} from '@/domain/track/track';
import type {FakeContext} from '../fakeContext';
import type {FakeTrackRecorder} from './fakeTrackRecorder';

const FIRST_FIX_DELAY_MS = 1_000;

/** Moves the simulated phone along a track, and its clock ahead to match. */
export interface RoutePlayer {
  /** Starts `track` at the current time. */
  load(track: Track): void;
  /** Plays the next `durationMs` of the track. Returns false once it has ended. */
  advance(durationMs: number): Promise<boolean>;
  /** Plays all of `track` at once. */
  play(track: Track): Promise<void>;
}

export function createRoutePlayer(
  {device, clock}: Pick<FakeContext, 'device' | 'clock'>,
  trackRecorder: FakeTrackRecorder,
): RoutePlayer {
  let points: TrackPoint[] = [];
  let nextIndex = 0;
  let routeTime = 0;
  let phoneTime = 0;

  function load(track: Track): void {
    points = track.flat();
    nextIndex = 0;
    routeTime = (points[0]?.t ?? 0) - FIRST_FIX_DELAY_MS;
    phoneTime = clock.getTime();
  }

  async function advance(durationMs: number): Promise<boolean> {
    if (nextIndex === points.length) {
      return false;
    }
    const stepMs = Math.min(durationMs, points[points.length - 1].t - routeTime);
    const now = clock.getTime();
    routeTime += stepMs;
    phoneTime = Math.max(now, phoneTime + stepMs);
    const fixes: TrackPoint[] = [];
    for (; nextIndex < points.length && points[nextIndex].t <= routeTime; nextIndex++) {
      fixes.push({...points[nextIndex], t: points[nextIndex].t + phoneTime - routeTime});
    }
    const last = fixes.at(-1);
    device.setState(({clockOffsetMs, position}) => ({
      clockOffsetMs: clockOffsetMs + phoneTime - now,
      position: last ? {lat: last.lat, lon: last.lon, accuracyM: last.accuracyM ?? 5} : position,
    }));
    await trackRecorder.deliver(fixes);
    return true;
  }

  return {
    load,
    advance,
    async play(track) {
      load(track);
      await advance(Infinity);
    },
  };
}
