import {extractUsableTrackInSteps} from '@/domain/gpx/extractUsableTrack';
import {assertGpxByteCount} from '@/domain/gpx/gpxError';
import {createGpxParser} from '@/domain/gpx/gpxParser';
import {guessActivity} from '@/domain/gpx/guessActivity';
import {findTimeZone} from '@/domain/track/findTimeZone';
import {encodePreviewRoute} from '@/domain/track/previewRoute';
import type {Track} from '@/domain/track/track';
import type {Activity, TripSummary} from '@/domain/trips/trip';
import type {AppContainer} from '@/shared/container/appContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import type {PickedDocument} from '@/shared/services/recordingServices';

const SLICE_LENGTH = 200_000;
const PREVIEW_POINT_COUNT = 2_000;

/** A parsed file, which the user reviews before it becomes a trip. */
export interface GpxDraft extends Pick<
  TripSummary,
  'startAt' | 'endAt' | 'utcOffsetMinutes' | 'pointCount' | 'previewRoute'
> {
  name: string | null;
  activity: Activity;
  track: Track;
}

/** Parses in slices, so that progress shows. Returns null once aborted. Throws `GpxError`. */
export async function readGpxDraft(
  container: AppContainer,
  document: PickedDocument,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<GpxDraft | null> {
  assertGpxByteCount(document.byteCount ?? 0);
  const text = await document.readText();
  assertGpxByteCount(text.length);
  const parser = createGpxParser();
  for (let offset = 0; offset < text.length && !signal.aborted; offset += SLICE_LENGTH) {
    onProgress(offset / text.length);
    parser.write(text.slice(offset, offset + SLICE_LENGTH));
    await yieldToEventLoop();
  }
  if (signal.aborted) {
    return null;
  }

  const gpx = parser.close();
  const track = await runStepsAsync(container, extractUsableTrackInSteps(gpx));
  const points = track.flat();
  const stride = Math.ceil(points.length / PREVIEW_POINT_COUNT);
  return {
    name: gpx.name,
    activity: guessActivity(gpx.type, track),
    track,
    startAt: points[0].t,
    endAt: points[points.length - 1].t,
    utcOffsetMinutes: findTimeZone(points[0], points[0].t).utcOffsetMinutes,
    pointCount: points.length,
    previewRoute: encodePreviewRoute(
      track.map(segment => segment.filter((_, index) => index % stride === 0)),
    ),
  };
}
