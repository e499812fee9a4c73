import axios from 'axios';
import {createMediaBucket} from '../../functions/media/mediaBucket';
import {createS3ObjectStore} from '../../functions/media/s3ObjectStore';
import {buildTrip} from '../support/builders';
import {startSyncBackend, type SyncBackend} from '../support/syncBackend';
import {createLogin} from '../support/testUsers';

const MEDIA_URI = 'trips/t1/photo-1.jpg';
const JPEG_BASE64 = '/9j/4AAQSkZJRgABAQD/2Q==';

// `dev/scripts/runWithS3.ts` sets TEST_S3_SETTINGS.
const {TEST_S3_SETTINGS} = process.env;
const overrides = TEST_S3_SETTINGS
  ? {mediaBucket: createMediaBucket(createS3ObjectStore(JSON.parse(TEST_S3_SETTINGS)))}
  : {};

let backend: SyncBackend;
beforeAll(async () => {
  backend = await startSyncBackend(overrides);
});
afterAll(() => backend.stop());

async function createUserWithTrip() {
  const login = await createLogin();
  const phone = await backend.createPhone(login);
  await phone.trips.create(buildTrip({id: 't1'}));
  await phone.sync();
  await phone.services.files.write(MEDIA_URI, JPEG_BASE64, 'base64');
  const client = backend.createClient(login.idToken);
  const requestUpload = (changes: object = {}) =>
    client.post('/media/uploads', {
      mediaUri: MEDIA_URI,
      contentType: 'image/jpeg',
      byteCount: 4,
      ...changes,
    });
  return {...login, ...phone.services, requestUpload};
}

function readPhoto(userId: string) {
  return backend.dependencies.mediaBucket.read(userId, {mediaUri: MEDIA_URI});
}

describe(`MediaStore on ${TEST_S3_SETTINGS ? 'S3' : 'a directory'}`, () => {
  test('get returns the bytes that put stored', async () => {
    const {mediaStore, files} = await createUserWithTrip();
    const {url} = await mediaStore.put(MEDIA_URI);
    await files.remove(MEDIA_URI);

    const localUri = await mediaStore.get(url);

    expect(await files.read(files.getUri(localUri), 'base64')).toBe(JPEG_BASE64);
  });

  test('put is idempotent', async () => {
    const {mediaStore} = await createUserWithTrip();

    const results = [await mediaStore.put(MEDIA_URI), await mediaStore.put(MEDIA_URI)];

    expect(results).toEqual(Array(2).fill({url: 'media:trips/t1/photo-1.jpg'}));
  });

  test('get rejects after remove, and remove can be repeated', async () => {
    const {mediaStore} = await createUserWithTrip();
    const {url} = await mediaStore.put(MEDIA_URI);

    await mediaStore.remove(url);
    await mediaStore.remove(url);

    await expect(mediaStore.get(url)).rejects.toThrow('404');
  });

  test("another user can neither get nor remove a user's photo", async () => {
    const [owner, other] = [await createUserWithTrip(), await createUserWithTrip()];
    const {url} = await owner.mediaStore.put(MEDIA_URI);

    await expect(other.mediaStore.get(url)).rejects.toThrow('404');
    await other.mediaStore.remove(url);

    expect((await readPhoto(owner.userId))?.toString('base64')).toBe(JPEG_BASE64);
  });

  test("removeAll removes one user's photos and keeps another's", async () => {
    const {mediaBucket} = backend.dependencies;
    await mediaBucket.write('user', MEDIA_URI, Buffer.from('first'));
    await mediaBucket.write('user-2', MEDIA_URI, Buffer.from('second'));

    await mediaBucket.removeAll('user');

    expect(await readPhoto('user')).toBeNull();
    expect((await readPhoto('user-2'))?.toString()).toBe('second');
  });

  test.each([
    ['the announced size and type', 'abcd', 'image/jpeg', 200],
    ['more bytes than announced', 'abcde', 'image/jpeg', 403],
    ['another type than announced', 'abcd', 'text/html', 403],
  ])('an upload URL answers %s', async (_description, body, contentType, expectedStatus) => {
    const {data} = await (await createUserWithTrip()).requestUpload();

    const {status} = await axios.put(data.uploadUrl, Buffer.from(body), {
      baseURL: backend.addresses.devServerUrl,
      headers: {'Content-Type': contentType},
      validateStatus: null,
    });

    expect(status).toBe(expectedStatus);
  });
});

describe('upload limits', () => {
  test.each([
    ['a photo over 15 MB', {byteCount: 15 * 1024 * 1024 + 1}, 'photo-size'],
    ['a PNG', {contentType: 'image/png'}, 'photo-type'],
    ['a path outside the trip', {mediaUri: 'trips/t1/../photo.jpg'}, 'invalid-request'],
    ['an unknown trip', {mediaUri: 'trips/unknown/photo.jpg'}, 'trip-not-found'],
  ])('%s is refused', async (_description, changes, expectedCode) => {
    const {requestUpload} = await createUserWithTrip();

    expect((await requestUpload(changes)).data.code).toBe(expectedCode);
  });

  async function createUserWith99Photos() {
    const user = await createUserWithTrip();
    const mediaUris = Array.from({length: 99}, (_, index) => `trips/t1/old-${index}.jpg`);
    await backend.dependencies.firestore
      .doc(`users/${user.userId}/photoQuotas/t1`)
      .set({mediaUris});
    return user;
  }

  test('of two concurrent uploads, only one becomes the 100th photo', async () => {
    const {requestUpload} = await createUserWith99Photos();

    const responses = await Promise.all(
      ['a', 'b'].map(name => requestUpload({mediaUri: `trips/t1/${name}.jpg`})),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });

  test('removing a photo makes room for another', async () => {
    const {requestUpload, mediaStore} = await createUserWith99Photos();
    await mediaStore.remove((await mediaStore.put(MEDIA_URI)).url);

    expect((await requestUpload({mediaUri: 'trips/t1/next.jpg'})).status).toBe(200);
  });
});
