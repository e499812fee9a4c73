import {createFakePhone} from '../../../../tests/support/fakePhone';
import {saveStraightTrip} from '../../../../tests/support/straightTrips';
import {saveJourney} from './journeyWrites';
import {getTrackStore} from './trackStore';

async function openJourneyPart(distanceM: number) {
  const {container, services} = await createFakePhone();
  const trip = await saveStraightTrip(container, {id: 'part', distanceM});
  await saveJourney(container, {id: 'journey', title: 'Weekend'}, [trip]);
  const part = container.repositories.trips.get('part')!;
  await getTrackStore(container).loadRoute(part);
  return {container, storage: services.storage, part};
}

test('a long part of a journey opens again without reading its track', async () => {
  const {container, storage, part} = await openJourneyPart(200_000);
  await storage.removeItem(`track/part/${part.summary.trackRevision}/0`);

  const route = await getTrackStore(container).loadRoute(part);

  expect(route.segments[0].at(-1)?.distanceM).toBeCloseTo(200_000, 0);
});

test('a short part of a journey stores no route', async () => {
  const {storage} = await openJourneyPart(3_000);

  expect((await storage.getAllKeys()).filter(key => key.includes('route'))).toEqual([]);
});
