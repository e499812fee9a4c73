import {buildTrip} from '../../../../tests/support/builders';
import {createFakePhone} from '../../../../tests/support/fakePhone';
import {buildPhoto} from '../../../../tests/support/photos';
import {createThumbnailRequest, getThumbnailStore} from './thumbnailStore';

const bounds = {south: 47, west: 8, north: 47.1, east: 8.1};
const trip = buildTrip({summary: {bounds}});
const request = createThumbnailRequest(trip, 'light')!;
const snapshot = {
  jpegBase64: buildPhoto().toString('base64'),
  bounds: {south: 46, west: 7, north: 48, east: 9},
};

function waitForChange({store}: ReturnType<typeof getThumbnailStore>) {
  return new Promise(resolve => store.subscribe(resolve));
}

test('queues a missing thumbnail only while it is requested', async () => {
  const thumbnails = getThumbnailStore((await createFakePhone()).container);
  const unsubscribe = thumbnails.requestThumbnail(request);
  await waitForChange(thumbnails);
  expect(thumbnails.store.getState().queue).toEqual([request]);

  unsubscribe();

  expect(thumbnails.store.getState().queue).toEqual([]);
});

test('loads a saved thumbnail after a restart', async () => {
  const {container, disk} = await createFakePhone();
  await container.repositories.trips.create(trip);
  await getThumbnailStore(container).saveThumbnail(request, snapshot);
  const thumbnails = getThumbnailStore((await createFakePhone({disk})).container);

  thumbnails.requestThumbnail(request);
  await waitForChange(thumbnails);

  expect(thumbnails.store.getState().snapshots[request.path]).toEqual({
    uri: expect.stringContaining(snapshot.jpegBase64),
    bounds: {south: 46, west: 7, north: 48, east: 9},
  });
});

test('writes no file for a trip that was deleted meanwhile', async () => {
  const {container, services} = await createFakePhone();

  await getThumbnailStore(container).saveThumbnail(request, snapshot);

  expect(services.files.listPaths()).toEqual([]);
});
