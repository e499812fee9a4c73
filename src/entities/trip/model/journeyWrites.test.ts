import {buildChargeStop, buildMoment, START_TIME} from '../../../../tests/support/builders';
import {createFakePhone} from '../../../../tests/support/fakePhone';
import {saveStraightTrip} from '../../../../tests/support/straightTrips';
import {deleteTrip} from './deleteTrip';
import {saveJourney, splitJourney} from './journeyWrites';

async function createPhoneWithJourney() {
  const {container, services} = await createFakePhone();
  const {trips, moments, chargeStops} = container.repositories;
  const parts = [
    await saveStraightTrip(container, {id: 'a', visibility: 'public'}),
    await saveStraightTrip(container, {id: 'b', startAt: START_TIME + 3_600_000}),
  ];
  for (const {id} of parts) {
    await moments.create(buildMoment({id, tripId: id}));
    await chargeStops.create(buildChargeStop({id, tripId: id}));
    await services.files.write(`trips/${id}/photo.jpg`, '', 'utf8');
  }
  await saveJourney(container, {id: 'journey', title: 'Weekend'}, parts);

  async function listStoredIds() {
    const trackKeys = (await services.storage.getAllKeys()).filter(key => key.startsWith('track/'));
    return {
      trips: trips.list().map(trip => trip.id),
      moments: moments.list().map(moment => moment.tripId),
      chargeStops: chargeStops.list().map(chargeStop => chargeStop.tripId),
      tracks: trackKeys.map(key => key.split('/')[1]),
      files: services.files.listPaths().map(path => path.split('/')[1]),
    };
  }
  return {container, services, trips, moments, parts, listStoredIds};
}

test("combining changes no part's visibility", async () => {
  const {trips} = await createPhoneWithJourney();

  expect(trips.list().map(trip => trip.visibility)).toEqual(['public', 'private', 'private']);
});

test('splitting restores the parts exactly', async () => {
  const {container, trips, parts} = await createPhoneWithJourney();

  await splitJourney(container, trips.get('journey')!);

  expect(trips.list()).toEqual(parts);
});

test("splitting removes the journey's thumbnails and keeps its parts' files", async () => {
  const {container, services, trips} = await createPhoneWithJourney();
  await services.files.write('trips/journey/thumbnails/light.jpg', '', 'utf8');

  await splitJourney(container, trips.get('journey')!);

  expect(services.files.listPaths()).toEqual(['trips/a/photo.jpg', 'trips/b/photo.jpg']);
});

test("splitting keeps the journey's notes on its least visible part", async () => {
  const {container, trips, moments} = await createPhoneWithJourney();
  await trips.update('journey', {notes: 'Best weekend'});

  await splitJourney(container, trips.get('journey')!);

  expect(moments.list().at(-1)).toMatchObject({tripId: 'b', kind: 'note', caption: 'Best weekend'});
});

test('deleting a trip removes its moments, charge stops, track and files, and no others', async () => {
  const {container, trips, listStoredIds} = await createPhoneWithJourney();

  await deleteTrip(container, trips.get('a')!);

  expect(await listStoredIds()).toEqual({
    trips: ['b', 'journey'],
    moments: ['b'],
    chargeStops: ['b'],
    tracks: ['b'],
    files: ['b'],
  });
});

test('deleting the last part removes the journey', async () => {
  const {container, trips} = await createPhoneWithJourney();

  await deleteTrip(container, trips.get('a')!);
  await deleteTrip(container, trips.get('b')!);

  expect(trips.list()).toEqual([]);
});

test('deleting a journey removes everything of its parts', async () => {
  const {container, trips, listStoredIds} = await createPhoneWithJourney();

  await deleteTrip(container, trips.get('journey')!);

  expect(await listStoredIds()).toEqual({
    trips: [],
    moments: [],
    chargeStops: [],
    tracks: [],
    files: [],
  });
});
