import {createFakePhone} from '../../../../tests/support/fakePhone';
import {saveStraightTrip} from '../../../../tests/support/straightTrips';
import {saveJourney} from './journeyWrites';
import {getTrackStore} from './trackStore';

test('a part of a journey opens again from its stored route, without reading the track', async () => {
  const {container, services} = await createFakePhone();
  const trip = await saveStraightTrip(container, {id: 'part', distanceM: 3_000});
  await saveJourney(container, {id: 'journey', title: 'Weekend'}, [trip]);
  const part = container.repositories.trips.get('part')!;
  await getTrackStore(container).loadRoute(part);
  await services.storage.removeItem(`track/part/${part.summary.trackRevision}/0`);

  const route = await getTrackStore(container).loadRoute(part);

  expect(route.segments[0].at(-1)?.distanceM).toBeCloseTo(3_000, 0);
});
