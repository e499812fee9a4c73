import {getGpxFileName, serializeGpxInSteps} from '@/domain/gpx/serializeGpx';
import {suggestTitle} from '@/domain/recording/suggestTitle';
import type {Track} from '@/domain/track/track';
import {trimSegments, type TimeRange} from '@/domain/track/trimSegments';
import type {Activity, Trip} from '@/domain/trips/trip';
import {replaceTrack} from '@/entities/trip/model/replaceTrack';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {reachCheckpoint, scaleControl, type TaskControl} from '@/shared/lib/taskControl';

const EXPORT_DIRECTORY = 'gpx-export';
/** The share of a task's progress that loading the track takes. */
const LOAD_FRACTION = 0.2;

async function loadTracks(
  container: AppContainer,
  trips: readonly Trip[],
  control: TaskControl,
): Promise<Track> {
  const tracks: Track[] = [];
  const tripFraction = LOAD_FRACTION / trips.length;
  for (const [index, trip] of trips.entries()) {
    const tripControl = scaleControl(control, index * tripFraction, (index + 1) * tripFraction);
    tracks.push(await getTrackStore(container).loadTrack(trip, tripControl));
  }
  return tracks.flat();
}

/** Keeps the points of `trip` within `range`. Throws `EmptyTrackError`. */
export async function trimTrip(
  container: AppContainer,
  trip: Trip,
  range: TimeRange,
  control: TaskControl = {},
): Promise<void> {
  const track = await loadTracks(container, [trip], control);
  await replaceTrack(
    container,
    trip,
    trimSegments(track, range),
    scaleControl(control, LOAD_FRACTION, 1),
  );
}

/** Recomputes the figures. A suggested title follows the activity; the user's own stays. */
export async function changeTripActivity(
  container: AppContainer,
  trip: Trip,
  activity: Activity,
  control: TaskControl = {},
): Promise<void> {
  const track = await loadTracks(container, [trip], control);
  const hasSuggestedTitle = trip.title === suggestTitle(trip.activity, trip.summary);
  await replaceTrack(container, {...trip, activity}, track, {
    ...scaleControl(control, LOAD_FRACTION, 1),
    prepareChanges: summary => (hasSuggestedTitle ? {title: suggestTitle(activity, summary)} : {}),
  });
}

/** Opens the share sheet with the tracks of `parts` as one GPX file. */
export async function exportTrip(
  container: AppContainer,
  trip: Trip,
  parts: readonly Trip[],
  control: TaskControl = {},
): Promise<void> {
  const {files, share} = container.services;
  const track = await loadTracks(container, parts, control);
  const gpx = await runStepsAsync(
    container,
    serializeGpxInSteps(trip, track),
    scaleControl(control, LOAD_FRACTION, 1),
  );
  reachCheckpoint(control, 1);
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
