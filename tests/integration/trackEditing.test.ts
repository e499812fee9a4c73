import {parseGpx} from '@/domain/gpx/gpxParser';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import {importWorkouts} from '@/features/trip-import/model/importWorkouts';
import {readGpxDraft} from '@/features/trip-import/model/readGpxDraft';
import {changeTripActivity, exportTrip, trimTrip} from '@/features/trip-track/model/editTrack';
import type {TaskControl} from '@/shared/lib/taskControl';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import {START_TIME} from '../support/builders';
import {createRecordingPhone} from '../support/recordingPhone';
import {buildPoint, buildPoints} from '../support/trackBuilders';

async function launchApp() {
  const phone = await createRecordingPhone();
  const {container} = await phone.launch();
  return {...phone, container, trips: container.repositories.trips};
}

/** Returns an app with a walk at 1 m/s. */
async function launchWithWalk(pointCount = 1_001) {
  const app = await launchApp();
  const track = [buildPoints(pointCount, index => buildPoint(index, index, {speedMps: 1}))];
  const trip = await saveTrackAsTrip(app.container, track, {activity: 'walking', source: 'gpx'});
  return {...app, trip, track};
}

type AppWithWalk = Awaited<ReturnType<typeof launchWithWalk>>;

const MIDDLE_RANGE = {startAt: START_TIME + 100_000, endAt: START_TIME + 700_000};

test('trimming recomputes the figures and replaces the revision', async () => {
  const {container, trips, trip} = await launchWithWalk();

  await trimTrip(container, trip, MIDDLE_RANGE);

  expect(trips.get(trip.id)?.summary).toMatchObject({
    ...MIDDLE_RANGE,
    distanceM: expect.closeTo(600, 0),
    pointCount: 601,
  });
  expect(await getTrackStore(container).readChunks(trip)).toBeNull();
});

test('trimming a long track lets timers run before it ends', async () => {
  const {container, trip} = await launchWithWalk(6_000);
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await trimTrip(container, trip, MIDDLE_RANGE);

  expect(onTimeout).toHaveBeenCalled();
});

test('trimming reports a progress that only rises, up to 1', async () => {
  const {container, trip} = await launchWithWalk(30_000);
  const fractions: number[] = [];
  const range = {startAt: START_TIME + 1_000, endAt: trip.summary.endAt};

  await trimTrip(container, trip, range, {onProgress: fraction => fractions.push(fraction)});

  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions.length).toBeGreaterThan(40);
  expect(fractions.at(-1)).toBe(1);
});

describe.each([0, 0.3, 0.6, 0.85])('an abort at a progress of %d', abortFraction => {
  function createAbortingControl(): TaskControl {
    const controller = new AbortController();
    return {
      signal: controller.signal,
      onProgress: fraction => fraction >= abortFraction && controller.abort(),
    };
  }

  test.each<[string, (app: AppWithWalk, control: TaskControl) => Promise<unknown>]>([
    [
      'a trim',
      ({container, trip}, control) =>
        trimTrip(container, trip, {...trip.summary, startAt: START_TIME + 1}, control),
    ],
    [
      'a change of activity',
      ({container, trip}, control) => changeTripActivity(container, trip, 'hiking', control),
    ],
    ['an export', ({container, trip}, control) => exportTrip(container, trip, [trip], control)],
    [
      'an import',
      ({container, track}, control) =>
        saveTrackAsTrip(container, track, {activity: 'hiking', source: 'gpx'}, control),
    ],
  ])('ends %s without storing or sharing anything', async (_, runTask) => {
    const app = await launchWithWalk(15_100);
    const keys = await app.services.storage.getAllKeys();

    await expect(runTask(app, createAbortingControl())).rejects.toThrow('aborted');

    expect(app.trips.list()).toEqual([app.trip]);
    expect(await app.services.storage.getAllKeys()).toEqual(keys);
    expect(app.device.getState().sharedContents).toEqual([]);
  });
});

test('two concurrent edits leave the trip with its track', async () => {
  const {container, trips, trip} = await launchWithWalk();

  await Promise.all([
    changeTripActivity(container, trip, 'hiking'),
    trimTrip(container, trip, MIDDLE_RANGE),
  ]);

  expect(await getTrackStore(container).readChunks(trips.get(trip.id)!)).toHaveLength(1);
});

test('removing old revisions during a trim keeps the new one', async () => {
  const {services, container, trips, trip} = await launchWithWalk();
  const trackStore = getTrackStore(container);
  const {setMany} = services.storage;
  const removals: Promise<void>[] = [];
  jest.spyOn(services.storage, 'setMany').mockImplementationOnce(async entries => {
    await setMany(entries);
    removals.push(trackStore.removeOldRevisions());
    await yieldToEventLoop();
  });

  await trimTrip(container, trip, MIDDLE_RANGE);
  await Promise.all(removals);

  expect(await trackStore.readChunks(trips.get(trip.id)!)).toHaveLength(1);
});

test('a trim that cannot be stored leaves the trip as it was', async () => {
  const {device, container, trips, trip} = await launchWithWalk();
  device.setState({isStorageFull: true});

  await expect(trimTrip(container, trip, MIDDLE_RANGE)).rejects.toThrow('ENOSPC');

  expect((await getTrackStore(container).loadTrack(trips.get(trip.id)!))[0]).toHaveLength(1_001);
});

test('changing the activity applies its moving threshold and renames a suggested title', async () => {
  const {container, trips, trip} = await launchWithWalk();

  await changeTripActivity(container, trip, 'cycling');

  expect(trips.get(trip.id)).toMatchObject({
    activity: 'cycling',
    title: 'Morning ride',
    summary: {movingTimeS: 0, stopCount: 1},
  });
});

test('a long trip opens from its stored route, without reading the track', async () => {
  const {services, container, trip} = await launchWithWalk(10_001);
  await services.storage.removeItem(`track/${trip.id}/${trip.summary.trackRevision}/0`);

  const route = await getTrackStore(container).loadRoute(trip);

  expect(route.segments[0].at(-1)?.distanceM).toBeCloseTo(10_000, 0);
});

test('exporting shares a GPX file with every point', async () => {
  const {device, services, container, trip} = await launchWithWalk();

  await exportTrip(container, trip, [trip]);

  const uri = services.files.getUri('gpx-export/Morning-walk.gpx');
  expect(device.getState().sharedContents).toMatchObject([{uris: [uri]}]);
  expect(parseGpx(Buffer.from(await services.files.read(uri, 'utf8'))).track[0]).toHaveLength(
    1_001,
  );
});

test('refuses an oversized GPX file without reading it', async () => {
  const {container} = await launchApp();
  const readBytes = jest.fn();
  const document = {name: 'big.gpx', byteCount: 60e6, readBytes};

  await expect(readGpxDraft(container, document, {})).rejects.toThrow('50 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

describe('importWorkouts', () => {
  const {signal} = new AbortController();

  test('imports workouts with a route, and skips them the second time', async () => {
    const {container} = await launchApp();

    expect(await importWorkouts(container, signal, () => {})).toEqual([
      'no-route',
      'imported',
      'imported',
    ]);
    expect(await importWorkouts(container, signal, () => {})).toEqual([
      'no-route',
      'duplicate',
      'duplicate',
    ]);
  });

  test('merges all routes of a workout in time order', async () => {
    const {services, container, trips} = await launchApp();
    const routes = [600, 0].map(startS =>
      buildPoints(51, index => buildPoint(startS + index, 2 * index)),
    );
    services.healthSource.workouts = [
      {
        activity: 'running',
        startAt: START_TIME,
        endAt: START_TIME + 700_000,
        readRoutes: async () => routes,
      },
    ];

    await importWorkouts(container, signal, () => {});

    expect(trips.list()).toMatchObject([
      {source: 'health', summary: {startAt: START_TIME, pointCount: 102}},
    ]);
  });

  test('continues after a workout that cannot be read', async () => {
    const {services, container} = await launchApp();
    services.healthSource.workouts![1].readRoutes = () => Promise.reject(new Error('locked'));

    expect(await importWorkouts(container, signal, () => {})).toEqual([
      'no-route',
      'failed',
      'imported',
    ]);
  });

  test('stops after the current workout when aborted', async () => {
    const {container} = await launchApp();
    const controller = new AbortController();

    expect(await importWorkouts(container, controller.signal, () => controller.abort())).toEqual([
      'no-route',
    ]);
  });
});
