import {extractUsableTrackInSteps} from '@/domain/gpx/extractUsableTrack';
import {assertGpxByteCount} from '@/domain/gpx/gpxError';
import {parseGpxInSteps} from '@/domain/gpx/gpxParser';
import {guessActivity} from '@/domain/gpx/guessActivity';
import {findTimeZone} from '@/domain/track/findTimeZone';
import {encodePreviewRoute} from '@/domain/track/previewRoute';
import type {Track} from '@/domain/track/track';
import type {Activity, TripSummary} from '@/domain/trips/trip';
import type {AppContainer} from '@/shared/container/appContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {scaleControl, type TaskControl} from '@/shared/lib/taskControl';
import type {PickedDocument} from '@/shared/services/recordingServices';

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

/** Throws `GpxError`. */
export async function readGpxDraft(
  container: AppContainer,
  document: PickedDocument,
  control: TaskControl,
): Promise<GpxDraft> {
  assertGpxByteCount(document.byteCount ?? 0);
  const bytes = await document.readBytes();
  const gpx = await runStepsAsync(container, parseGpxInSteps(bytes), scaleControl(control, 0, 0.9));
  const track = await runStepsAsync(
    container,
    extractUsableTrackInSteps(gpx),
    scaleControl(control, 0.9, 1),
  );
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
