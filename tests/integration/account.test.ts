import type {CollectionReference} from 'firebase-admin/firestore';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import {deleteAccount, discardOrphanedSession} from '@/features/account/model/session';
import {generateTrack} from '../../dev/routes/generateTrack';
import {buildTrip, START_TIME} from '../support/builders';
import {addPhoto, startSyncBackend, type SyncBackend} from '../support/syncBackend';
import {createLogin} from '../support/testUsers';

let backend: SyncBackend;
let clockOffsetMs = 0;
beforeAll(async () => {
  backend = await startSyncBackend({clock: {getTime: () => Date.now() + clockOffsetMs}});
});
afterAll(() => backend.stop());
afterEach(() => void (clockOffsetMs = 0));

describe('profile', () => {
  test("a new profile has the account's name and a handle unrelated to its address", async () => {
    const {idToken} = await createLogin('Mia Brunner');

    const {profile} = (await backend.createClient(idToken).get('/account')).data;

    expect(profile.displayName).toBe('Mia Brunner');
    expect(profile.handle).toMatch(/^traveller\d{8}$/);
  });

  test('a handle and a name are saved in their clean form', async () => {
    const {client, userId} = await backend.createUser();

    await client.put('/account/profile', {displayName: ' Mia  Brunner ', handle: ' @Mia_B '});

    const {profile} = (await client.get('/account')).data;
    expect(profile).toEqual({userId, displayName: 'Mia Brunner', handle: 'mia_b'});
  });

  test('of two users who claim a handle at once, one gets it', async () => {
    const users = [await backend.createUser(), await backend.createUser()];

    const responses = await Promise.all(
      users.map(({client}) => client.put('/account/profile', {displayName: 'A', handle: 'shared'})),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });

  test('a handle is free again after its user changes it', async () => {
    const [first, second] = [await backend.createUser(), await backend.createUser()];
    await first.client.put('/account/profile', {displayName: 'A', handle: 'before'});
    await first.client.put('/account/profile', {displayName: 'A', handle: 'after'});

    const {status} = await second.client.put('/account/profile', {
      displayName: 'B',
      handle: 'before',
    });

    expect(status).toBe(200);
  });

  test('a role or another userId in the body is not stored', async () => {
    const {client, userId} = await backend.createUser();

    await client.put('/account/profile', {
      displayName: 'A',
      handle: 'plain',
      role: 'admin',
      userId: 'x',
    });

    const stored = await backend.dependencies.firestore.doc(`profiles/${userId}`).get();
    expect([stored.get('role'), stored.get('userId')]).toEqual([undefined, userId]);
  });
});

describe('passkeys', () => {
  test('an unverified account cannot add one', async () => {
    const {client} = await backend.createUser();

    expect((await client.post('/account/passkeys/options')).data.code).toBe('unverified');
  });

  test("a user cannot remove another user's passkey", async () => {
    await backend.dependencies.firestore.doc('passkeys/key-1').set({userId: 'someone-else'});
    const {client} = await backend.createUser();

    expect((await client.delete('/account/passkeys/key-1')).status).toBe(404);
  });

  test('a challenge expires after 5 minutes', async () => {
    const {challengeId} = (await backend.guest.post('/sign-in/passkeys/options')).data;
    const credential = {id: 'unknown', response: {clientDataJSON: 'e30'}};
    clockOffsetMs = 300_000;

    const {data} = await backend.guest.post('/sign-in/passkeys/verify', {challengeId, credential});

    expect(data.message).toBe(`Challenge ${challengeId} is expired or used`);
  });

  test('a passkey of a phone account is rejected once the account has an address', async () => {
    const {userId} = await backend.createUser();
    await backend.dependencies.firestore.doc('passkeys/key-2').set({userId, email: null});
    const {challengeId} = (await backend.guest.post('/sign-in/passkeys/options')).data;
    const credential = {id: 'key-2', response: {clientDataJSON: 'e30'}};

    const {data} = await backend.guest.post('/sign-in/passkeys/verify', {challengeId, credential});

    expect(data.message).toBe('credential.id belongs to an earlier address');
  });

  test('an unregistered credential is rejected, and uses up its challenge', async () => {
    const {challengeId} = (await backend.guest.post('/sign-in/passkeys/options')).data;
    const credential = {id: 'unknown', response: {clientDataJSON: 'e30'}};

    const {data} = await backend.guest.post('/sign-in/passkeys/verify', {challengeId, credential});

    const challenge = backend.dependencies.firestore.doc(`passkeyChallenges/${challengeId}`);
    expect(data.code).toBe('passkey-rejected');
    expect((await challenge.get()).exists).toBe(false);
  });
});

test('a Firebase session without an open partition is ended', async () => {
  const {container, services} = await backend.createPhone(await createLogin());
  await container.database.switchPartition(null);

  await discardOrphanedSession(container);

  expect(services.auth.currentUser).toBeNull();
});

describe('account deletion', () => {
  async function dumpDocuments(collections: CollectionReference[]): Promise<string[]> {
    const documents = (await Promise.all(collections.map(each => each.listDocuments()))).flat();
    const lines = await Promise.all(
      documents.map(async document => [
        `${document.path} ${JSON.stringify((await document.get()).data())}`,
        ...(await dumpDocuments(await document.listCollections())),
      ]),
    );
    return lines.flat();
  }

  async function createUserWithData() {
    const login = await createLogin();
    const phone = await backend.createPhone(login);
    const waypoints = [
      {lat: 47, lon: 8},
      {lat: 47.01, lon: 8},
    ];
    const track = generateTrack({waypoints, startAt: START_TIME, speedMps: 5});
    const trip = await saveTrackAsTrip(phone.container, track, {
      activity: 'cycling',
      source: 'gpx',
    });
    const photo = await addPhoto(phone, trip.id, 'p1');
    await phone.sync();
    const {userId} = login;
    await backend.dependencies.firestore.doc(`passkeys/key-${userId}`).set({userId});
    return {login, phone, trip, photo};
  }

  async function findDocumentsOf(userId: string) {
    const lines = await dumpDocuments(await backend.dependencies.firestore.listCollections());
    return lines.filter(line => line.includes(userId));
  }

  test('it removes every document, photo and the sign-in, and nothing of another user', async () => {
    const [deleted, kept] = [await createUserWithData(), await createUserWithData()];
    const keptDocuments = await findDocumentsOf(kept.login.userId);
    const {auth, mediaBucket} = backend.dependencies;

    await deleteAccount(deleted.phone.container);

    expect(await findDocumentsOf(deleted.login.userId)).toEqual([]);
    expect(await mediaBucket.read(deleted.login.userId, deleted.photo)).toBeNull();
    await expect(auth.getUser(deleted.login.userId)).rejects.toThrow('no user record');
    expect(await findDocumentsOf(kept.login.userId)).toEqual(keptDocuments);
    expect(await mediaBucket.read(kept.login.userId, kept.photo)).not.toBeNull();
  });

  test("it removes the user's records, tracks and photos from the phone", async () => {
    const {phone} = await createUserWithData();

    await deleteAccount(phone.container);

    const keys = await phone.services.storage.getAllKeys();
    expect(keys.filter(key => !key.startsWith('device/'))).toEqual([]);
    expect(phone.services.files.listPaths()).toEqual([]);
  });

  test('another phone that is still signed in uploads nothing afterwards', async () => {
    const {login, phone} = await createUserWithData();
    const second = await backend.createPhone(login);
    await deleteAccount(phone.container);
    await second.trips.create(buildTrip());

    await second.sync();

    expect(await findDocumentsOf(login.userId)).toEqual([]);
  });
});
