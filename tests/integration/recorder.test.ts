import {setImmediate as waitForIdle} from 'node:timers/promises';
import {normalizePoint} from '@/domain/track/pointFilter';
import type {TrackPoint} from '@/domain/track/track';
import {CaptureError} from '@/entities/recording/model/recorder';
import {openRecordingLog} from '@/entities/recording/model/recordingLog';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import {generateSampleRoute} from '../../dev/routes/sampleRoutes';
import {createSeededRandom} from '../../dev/routes/seededRandom';
import {buildChargeStop, buildMoment, START_TIME} from '../support/builders';
import {createRecordingPhone, WALK_OPTIONS} from '../support/recordingPhone';
import {buildPoint, buildPoints} from '../support/trackBuilders';

async function startWalk(maxPointCount?: number) {
  const phone = await createRecordingPhone();
  const app = await phone.launch(maxPointCount);
  await app.recorder.start(WALK_OPTIONS);

  async function deliver(...points: TrackPoint[]) {
    for (const point of points) {
      phone.device.setState({clockOffsetMs: point.t - START_TIME});
      await phone.services.trackRecorder.deliver([point]);
      await waitForIdle();
    }
  }

  /** Delivers a fix each second from `fromS` to `toS`, at 2 m/s. */
  function walk(fromS: number, toS: number) {
    return deliver(
      ...buildPoints(toS - fromS + 1, index => buildPoint(fromS + index, 2 * (fromS + index))),
    );
  }

  return {...phone, ...app, deliver, walk};
}

test('a pause starts a new segment, and what happens during it is not counted', async () => {
  const {recorder, container, walk} = await startWalk();
  await walk(1, 51);
  await recorder.pause();
  await walk(52, 100);
  await recorder.resume();
  await walk(101, 151);

  const trip = container.repositories.trips.get((await recorder.finish(null))!)!;

  const track = await getTrackStore(container).loadTrack(trip);
  expect(track.map(segment => segment.length)).toEqual([51, 51]);
  expect(trip).toMatchObject({
    state: 'finished',
    title: 'Morning walk',
    summary: {distanceM: expect.closeTo(200, 0), movingTimeS: 100, countries: ['CH']},
  });
});

test('drops a cached position from before Start', async () => {
  const {services, walk, getRecording} = await startWalk();

  await services.trackRecorder.deliver([buildPoint(-60, -3_000)]);
  await walk(1, 11);

  expect(getRecording()?.figures.distanceM).toBeCloseTo(20, 0);
});

test('stores points every 5 s, and only then acknowledges them', async () => {
  const {services, walk} = await startWalk();

  await walk(1, 14);

  const {points} = await services.trackRecorder.read(0, 100);
  expect(points.map(({t}) => (t - START_TIME) / 1000)).toEqual([12, 13, 14]);
});

test('finishing stops the capture and the Live Activity, and removes the recording log', async () => {
  const {services, recorder, walk} = await startWalk();
  await walk(1, 31);
  expect(services.liveActivity.content).toMatchObject({title: 'Walking', distance: '0.06 km'});

  await recorder.finish(null);

  expect(await services.trackRecorder.isRunning()).toBe(false);
  expect(services.liveActivity.content).toBeNull();
  expect(
    (await services.storage.getAllKeys()).filter(key => key.startsWith('track/')),
  ).toHaveLength(1);
});

test('keeps recording when the Live Activity fails', async () => {
  const {services, walk, getRecording} = await startWalk();
  services.liveActivity.update = () => Promise.reject(new Error('unsupported'));

  await walk(1, 11);

  expect(getRecording()).toMatchObject({status: 'recording', figures: {movingTimeS: 10}});
});

test('reports a failed write at once, and stores every point when space returns', async () => {
  const {device, recorder, container, walk, getRecording} = await startWalk();
  device.setState({isStorageFull: true});
  await walk(1, 1);
  expect(getRecording()?.hasSaveFailure).toBe(true);
  await walk(2, 90);
  await expect(recorder.finish(null)).rejects.toThrow('ENOSPC');

  device.setState({isStorageFull: false});
  await walk(91, 100);

  expect(getRecording()?.hasSaveFailure).toBe(false);
  const tripId = await recorder.finish(null);
  expect(container.repositories.trips.get(tripId!)?.summary.pointCount).toBe(100);
});

test('posts a reminder when the user moves off while paused, and clears it on Resume', async () => {
  const {device, services, recorder, walk} = await startWalk();
  await walk(1, 10);
  await recorder.pause();
  device.setState({isForeground: false});

  await walk(11, 100);
  expect(services.liveActivity.reminderTitle).toBe('On the move again?');

  await recorder.resume();
  expect(services.liveActivity.reminderTitle).toBeNull();
});

test('a revoked permission interrupts the recording and keeps its points', async () => {
  const {device, walk, getRecording} = await startWalk();
  await walk(1, 11);

  device.setState(({permissions}) => ({permissions: {...permissions, location: 'blocked'}}));
  await waitForIdle();

  expect(getRecording()).toMatchObject({status: 'interrupted', figures: {keptPointCount: 11}});
});

test('a service that is refused after Start interrupts the recording', async () => {
  const {services, getRecording} = await startWalk();

  await services.trackRecorder.abort('start_refused');
  await waitForIdle();

  expect(getRecording()?.status).toBe('interrupted');
});

test('a refused restart leaves the trip recoverable', async () => {
  const {services, launch, walk} = await startWalk();
  await walk(1, 20);
  await services.trackRecorder.stop();
  services.trackRecorder.isStartRefused = true;

  const {recorder, container, getRecording} = await launch();

  await expect(recorder.resume()).rejects.toThrow(CaptureError);
  expect(getRecording()).toMatchObject({status: 'interrupted', isRecovered: true});
  const tripId = await recorder.finish(null);
  expect(container.repositories.trips.get(tripId!)?.summary.pointCount).toBe(20);
});

test('a paused recording is still paused after a restart', async () => {
  const {recorder, launch, walk} = await startWalk();
  await walk(1, 10);
  await recorder.pause();
  await walk(11, 20);

  const {getRecording} = await launch();

  expect(getRecording()).toMatchObject({status: 'paused', figures: {keptPointCount: 10}});
});

test('quarantines a damaged chunk and keeps the others', async () => {
  const {services, launch, walk, getRecording} = await startWalk();
  await walk(1, 100);
  await services.storage.setItem(`track/${getRecording()!.tripId}/recording/0`, 'damaged');

  const app = await launch();

  expect(app.getRecording()?.figures.keptPointCount).toBe(39);
  expect(app.container.database.quarantine.store.getState().count).toBe(1);
});

test('a recording that reaches the point limit continues as a new trip', async () => {
  const {recorder, container, walk} = await startWalk(100);

  await walk(1, 130);
  await recorder.finish(null);

  expect(container.repositories.trips.list()).toMatchObject([
    {state: 'finished', summary: {pointCount: 100}},
    {state: 'finished', summary: {pointCount: 30}},
  ]);
});

test('a recording without points cannot be finished', async () => {
  const {recorder, getRecording} = await startWalk();

  expect(await recorder.finish(null)).toBeNull();
  expect(getRecording()?.status).toBe('recording');
});

test('discarding removes the trip, its points and its moments', async () => {
  const {services, recorder, container, walk, getRecording} = await startWalk();
  await walk(1, 20);
  await container.repositories.moments.create(buildMoment({tripId: getRecording()!.tripId}));

  await recorder.discard();

  expect(container.repositories.trips.list()).toEqual([]);
  expect(container.repositories.moments.list()).toEqual([]);
  expect((await services.storage.getAllKeys()).filter(key => key.startsWith('track/'))).toEqual([]);
});

describe('after a final pause from 20 s to 600 s', () => {
  async function finishWith(time: number) {
    const {device, recorder, container, walk, getRecording} = await startWalk();
    const {moments, chargeStops} = container.repositories;
    const {tripId} = getRecording()!;
    await walk(1, 20);
    await recorder.pause();
    device.setState({clockOffsetMs: 600_000});
    await moments.create(buildMoment({tripId, kind: 'photo', takenAt: time}));
    await chargeStops.create(buildChargeStop({tripId, at: time}));
    await recorder.finish(null);
    return {photoTime: moments.list()[0].takenAt, chargeTime: chargeStops.list()[0].at};
  }

  test('a photo and a charge from the pause move to the last point', async () => {
    expect(await finishWith(START_TIME + 300_000)).toEqual({
      photoTime: START_TIME + 20_000,
      chargeTime: START_TIME + 20_000,
    });
  });

  test('a photo and a charge from before Start keep their time', async () => {
    expect(await finishWith(START_TIME - 60_000)).toEqual({
      photoTime: START_TIME - 60_000,
      chargeTime: START_TIME - 60_000,
    });
  });
});

test('200 kills at random points lose no point and duplicate none', async () => {
  const getRandom = createSeededRandom(4);
  const getRandomCount = (limit: number) => Math.floor(getRandom() * limit);
  const [route] = generateSampleRoute('Hike up the Uetliberg', START_TIME + 1_000);
  const {launch, deliver, ...firstApp} = await startWalk();
  let app: Awaited<ReturnType<typeof launch>> = firstApp;
  let receivedCount = 0;

  for (let killIndex = 0; killIndex < 200; killIndex++) {
    // Kills land between any two calls of a flush, and fixes keep arriving afterwards.
    app.killAfter(getRandomCount(16));
    const fixes = route.slice(receivedCount, receivedCount + 1 + getRandomCount(18));
    await deliver(...fixes);
    receivedCount += fixes.length;

    app = await launch();

    expect(app.getRecording()?.figures.keptPointCount).toBe(receivedCount);
    await app.recorder.resume();
  }

  // Filtering would hide duplicates, so this compares the unfiltered log.
  const [trip] = app.container.repositories.trips.list();
  const {entries} = await openRecordingLog(app.container, trip);
  expect(entries.map(entry => entry.point)).toEqual(
    route.slice(0, receivedCount).map(normalizePoint),
  );
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'a kill after %s calls of Finish loses no point',
  async callCount => {
    const {recorder, killAfter, launch, walk} = await startWalk();
    await walk(1, 73);
    killAfter(callCount);
    void recorder.finish(null);
    await waitForIdle();

    const app = await launch();
    await app.recorder.finish(null);

    const trips = app.container.repositories.trips.list();
    expect(trips).toHaveLength(1);
    expect((await getTrackStore(app.container).loadTrack(trips[0])).flat()).toHaveLength(73);
  },
);
