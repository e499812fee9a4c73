import {readPhotoMetadata} from '@/domain/moments/photoMetadata';
import {buildMoment, buildTrip, START_TIME} from '../../../../tests/support/builders';
import {createFakePhone} from '../../../../tests/support/fakePhone';
import {buildPhoto, toPhotoUri} from '../../../../tests/support/photos';
import {saveStraightTrip} from '../../../../tests/support/straightTrips';
import {addPhotos} from './addPhotos';
import {describePhotoOutcomes} from './describePhotoOutcomes';
import {moveMoment} from './momentWrites';

const LIBRARY = {source: 'library'} as const;
const PLAIN_PHOTO = toPhotoUri(buildPhoto());
// The trip starts at 10:00 local time, and is 1,500 m north of latitude 47 five minutes later.
const HALFWAY_TAGS = {dateTimeOriginal: '2026:09:12 10:05:00'};
const HALFWAY_PHOTO = toPhotoUri(buildPhoto(HALFWAY_TAGS));
const GPS_PHOTO = toPhotoUri(buildPhoto({...HALFWAY_TAGS, position: {lat: 46.5, lon: 7.5}}));

async function createPhoneWithTrip() {
  const phone = await createFakePhone();
  const trip = await saveStraightTrip(phone.container, {id: 'trip-1'});
  return {...phone, trip, moments: phone.container.repositories.moments};
}

test('places a photo without GPS at the track point of its capture time', async () => {
  const {container, trip, moments} = await createPhoneWithTrip();

  await addPhotos(container, [trip], [HALFWAY_PHOTO], LIBRARY);

  expect(moments.list()[0].placement).toEqual({lat: 47.01349, lon: 8, placedBy: 'time'});
});

test('prefers GPS to the capture time', async () => {
  const {container, trip, moments} = await createPhoneWithTrip();

  await addPhotos(container, [trip], [GPS_PHOTO], LIBRARY);

  expect(moments.list()[0].placement).toEqual({lat: 46.5, lon: 7.5, placedBy: 'gps'});
});

test('leaves a photo from outside the trip unplaced', async () => {
  const {container, trip} = await createPhoneWithTrip();
  const photo = toPhotoUri(buildPhoto({dateTimeOriginal: '2026:09:12 10:10:01'}));

  expect(await addPhotos(container, [trip], [photo], LIBRARY)).toEqual(['unplaced']);
});

test('stores a copy without EXIF at a relative path', async () => {
  const {container, services, trip, moments} = await createPhoneWithTrip();

  await addPhotos(container, [trip], [GPS_PHOTO], LIBRARY);

  const [{id, mediaUri}] = moments.list();
  const bytes = await services.photos.readHeader(services.files.getUri(mediaUri!), 1e6);
  expect(mediaUri).toBe(`trips/trip-1/${id}.jpg`);
  expect(readPhotoMetadata(bytes)).toEqual({
    position: null,
    localTime: null,
    utcOffsetMinutes: null,
  });
});

test('reports an unreadable photo and adds the others', async () => {
  const {container, trip} = await createPhoneWithTrip();
  const uris = [HALFWAY_PHOTO, toPhotoUri(Buffer.from('text')), GPS_PHOTO];

  const outcomes = await addPhotos(container, [trip], uris, LIBRARY);

  expect(describePhotoOutcomes(outcomes)).toBe("Added 2 photos. We couldn't read 1 photo.");
});

describe('with 99 photos on the first part of a journey', () => {
  async function createNearlyFullJourney() {
    const phone = await createPhoneWithTrip();
    const second = await saveStraightTrip(phone.container, {startAt: START_TIME + 3_600_000});
    for (let index = 0; index < 99; index++) {
      await phone.moments.create(buildMoment({id: `photo-${index}`, kind: 'photo'}));
    }
    return {container: phone.container, parts: [phone.trip, second]};
  }

  test('adds the photo that fits and says how many were skipped', async () => {
    const {container, parts} = await createNearlyFullJourney();

    const outcomes = await addPhotos(container, parts, Array(3).fill(HALFWAY_PHOTO), LIBRARY);

    expect(describePhotoOutcomes(outcomes)).toBe(
      'Added 1 photo. Skipped 2 photos: a trip holds 100.',
    );
  });

  test('the second part has its own limit', async () => {
    const {container, parts} = await createNearlyFullJourney();
    const laterPhoto = toPhotoUri(buildPhoto({dateTimeOriginal: '2026:09:12 11:05:00'}));

    expect(await addPhotos(container, parts, [HALFWAY_PHOTO, laterPhoto], LIBRARY)).toEqual([
      'placed',
      'placed',
    ]);
  });
});

test('reports full storage as unsaved, not as unreadable', async () => {
  const {container, device, trip} = await createPhoneWithTrip();
  device.setState({isStorageFull: true});

  expect(await addPhotos(container, [trip], [PLAIN_PHOTO], LIBRARY)).toEqual(['unsaved']);
});

test('keeps the photos added before a cancellation', async () => {
  const {container, trip, moments} = await createPhoneWithTrip();
  const controller = new AbortController();

  await addPhotos(container, [trip], [PLAIN_PHOTO, PLAIN_PHOTO], {
    ...LIBRARY,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(moments.list()).toHaveLength(1);
});

test("a camera photo during a recording takes the clock's time", async () => {
  const {container, services} = await createFakePhone();
  const recording = buildTrip({state: 'recording', summary: {endAt: START_TIME}});
  await container.repositories.trips.create(recording);
  jest.spyOn(services.clock, 'getTime').mockReturnValue(START_TIME + 60_000);

  const outcomes = await addPhotos(container, [recording], [PLAIN_PHOTO], {source: 'camera'});

  expect(outcomes).toEqual(['placed']);
  expect(container.repositories.moments.list()[0].takenAt).toBe(START_TIME + 60_000);
});

test('a photo moved to another part takes its file along', async () => {
  const {container, services, trip, moments} = await createPhoneWithTrip();
  await addPhotos(container, [trip], [PLAIN_PHOTO], LIBRARY);

  await moveMoment(container, moments.list()[0], 'trip-2', {lat: 1, lon: 2});

  expect(moments.list()).toMatchObject([
    {tripId: 'trip-2', placement: {lat: 1, lon: 2, placedBy: 'manual'}},
  ]);
  expect(services.files.listPaths()).toEqual([`trips/trip-2/${moments.list()[0].id}.jpg`]);
});
