import {getGpxFileName, serializeGpxInSteps} from '@/domain/gpx/serializeGpx';
import {suggestTitle} from '@/domain/recording/suggestTitle';
import {trimSegments, type TimeRange} from '@/domain/track/trimSegments';
import type {Activity, Trip} from '@/domain/trips/trip';
import {replaceTrack} from '@/entities/trip/model/replaceTrack';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';

const EXPORT_DIRECTORY = 'gpx-export';

/** Keeps the points of `trip` within `range`. Throws `EmptyTrackError`. */
export async function trimTrip(
  container: AppContainer,
  trip: Trip,
  range: TimeRange,
): Promise<void> {
  const track = await getTrackStore(container).loadTrack(trip);
  await replaceTrack(container, trip, trimSegments(track, range));
}

/** Recomputes the figures. A suggested title follows the activity; the user's own stays. */
export async function changeTripActivity(
  container: AppContainer,
  trip: Trip,
  activity: Activity,
): Promise<void> {
  const track = await getTrackStore(container).loadTrack(trip);
  const hasSuggestedTitle = trip.title === suggestTitle(trip.activity, trip.summary);
  await replaceTrack(container, {...trip, activity}, track, summary =>
    hasSuggestedTitle ? {title: suggestTitle(activity, summary)} : {},
  );
}

/** Opens the share sheet with the tracks of `parts` as one GPX file. */
export async function exportTrip(
  container: AppContainer,
  trip: Trip,
  parts: readonly Trip[],
): Promise<void> {
  const {files, share} = container.services;
  const tracks = await Promise.all(parts.map(part => getTrackStore(container).loadTrack(part)));
  const gpx = await runStepsAsync(container, serializeGpxInSteps(trip, tracks.flat()));
  const path = `${EXPORT_DIRECTORY}/${getGpxFileName(trip.title)}`;
  // The receiving app may read the file after the sheet closes, so the next export removes it.
  await files.remove(EXPORT_DIRECTORY);
  await files.write(path, gpx, 'utf8');
  await share.open({
    kind: 'files',
    title: trip.title,
    uris: [files.getUri(path)],
    mimeType: 'application/gpx+xml',
  });
}
