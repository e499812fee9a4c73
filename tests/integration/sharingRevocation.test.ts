import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {createTombstone} from '@/domain/sync/storedRecord';
import type {Trip} from '@/domain/trips/trip';
import {storeRecord} from '../../dev/seed/storeTrip';
import {deleteSharingData, handleTripWrite} from '../../functions/sharing/sharingModule';
import {buildTrip} from '../support/builders';
import {HOME} from '../support/hiddenEnds';
import {
  createMember,
  listTripIds,
  makeFriends,
  sendAction,
  storeWalk,
  type Member,
} from '../support/sharingUsers';
import {startTestBackend, type TestBackend} from '../support/testBackend';

let backend: TestBackend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function getStatus(url: string) {
  return (await backend.guest.get(url)).status;
}

let owner: Member;
let friend: Member;
let trip: Trip;
let linkUrl: string;
let photoUrls: string[];

async function createLink() {
  const {data} = await owner.client.post(`/my/trips/${trip.id}/link`);
  return data.url.replace('/t/', '/links/');
}

/** Writes the trip without running the trigger, as in the moment before it fires. */
function writeTrip(changes: Partial<Trip>) {
  return storeRecord(backend.dependencies, owner.userId, 'trips', {...trip, ...changes});
}

function runTrigger() {
  return handleTripWrite(backend.dependencies, {userId: owner.userId, tripId: trip.id});
}

async function listAccessPaths() {
  const saved = await friend.client.post('/cards/lookup', {
    trips: [{ownerId: owner.userId, tripId: trip.id}],
  });
  const isOpenByPath = {
    link: (await friend.client.get(linkUrl)).status === 200,
    linkPhoto: (await getStatus(photoUrls[0])) === 200,
    photo: (await getStatus(photoUrls[1])) === 200,
    feed: (await listTripIds(friend.client, 'feed')).includes(trip.id),
    discover: (await listTripIds(friend.client, 'discover')).includes(trip.id),
    saved: saved.data.cards.length > 0,
  };
  return Object.keys(isOpenByPath).filter(path => isOpenByPath[path]);
}

beforeEach(async () => {
  [owner, friend] = await Promise.all([createMember(backend), createMember(backend)]);
  await makeFriends(owner, friend);
  trip = await storeWalk(backend, owner, `walk-${owner.handle}`, {visibility: 'public'});
  linkUrl = await createLink();
  const responses = [
    await backend.guest.get(linkUrl),
    await friend.client.get(`/trips/${owner.userId}/${trip.id}`),
  ];
  photoUrls = responses.map(response => response.data.view.moments[0].imageUri);
});
afterEach(() => deleteSharingData(backend.dependencies, owner.userId));

test('a public trip is open on every path', async () => {
  expect(await listAccessPaths()).toEqual([
    'link',
    'linkPhoto',
    'photo',
    'feed',
    'discover',
    'saved',
  ]);
});

test('going private ends every path on the next request', async () => {
  await writeTrip({visibility: 'private'});

  expect(await listAccessPaths()).toEqual([]);
});

test('going friends-only ends the link and Discover, also for a friend', async () => {
  await writeTrip({visibility: 'friends'});

  expect(await listAccessPaths()).toEqual(['photo', 'feed', 'saved']);
});

test('unfriending ends a friends-only trip, with a photo URL issued earlier', async () => {
  await writeTrip({visibility: 'friends'});
  await sendAction(owner, 'remove', friend);

  expect(await listAccessPaths()).toEqual([]);
});

test('blocking ends every path that identifies the viewer', async () => {
  await sendAction(owner, 'block', friend);

  expect(await listAccessPaths()).toEqual(['linkPhoto']);
});

test('deleting the trip ends every path', async () => {
  await backend.dependencies.firestore
    .doc(`users/${owner.userId}/trips/${trip.id}`)
    .set(createTombstone(trip.id));

  expect(await listAccessPaths()).toEqual([]);
});

test('hiding the ends changes the feed card on the next request', async () => {
  await writeTrip({hideEnds: false});
  await runTrigger();
  await writeTrip({hideEnds: true});

  const {data} = await friend.client.post('/cards/feed', {});

  expect(computeDistanceM(HOME, data.cards[0].position)).toBeCloseTo(400, -2);
});

test('a request repairs an outdated index entry', async () => {
  await writeTrip({title: 'Renamed'});

  await friend.client.post('/cards/feed', {});

  const entry = await backend.dependencies.firestore
    .doc(`tripCards/${owner.userId}~${trip.id}`)
    .get();
  expect(entry.get('card.title')).toBe('Renamed');
});

test('an old link stays revoked when the trip is public again', async () => {
  await writeTrip({visibility: 'private'});
  await runTrigger();
  await writeTrip({visibility: 'public'});

  expect(await getStatus(linkUrl)).toBe(404);
});

describe('a trip that is public again before the trigger has run', () => {
  beforeEach(async () => {
    await writeTrip({visibility: 'private'});
    await writeTrip({visibility: 'public'});
  });

  test('is open on every path but its old link', async () => {
    expect(await listAccessPaths()).toEqual(['photo', 'feed', 'discover', 'saved']);
  });

  test('has no link for its owner', async () => {
    expect((await owner.client.get(`/my/trips/${trip.id}/link`)).data).toEqual({url: null});
  });

  test('gets a new link, which the late trigger keeps', async () => {
    const newUrl = await createLink();

    await runTrigger();

    expect([await getStatus(linkUrl), await getStatus(newUrl)]).toEqual([404, 200]);
  });
});

test('a link survives an edit of other fields', async () => {
  await writeTrip({title: 'Renamed', hideEnds: false});
  await runTrigger();

  expect(await getStatus(linkUrl)).toBe(200);
});

describe('a link stored without a visibilityClock', () => {
  beforeEach(() =>
    backend.dependencies.firestore
      .doc(`shareLinks/${linkUrl.slice(-32)}`)
      .update({visibilityClock: FieldValue.delete()}),
  );

  test('survives an edit of other fields', async () => {
    await writeTrip({title: 'Renamed'});
    await runTrigger();

    expect(await getStatus(linkUrl)).toBe(200);
  });

  test('ends with a switch to private and back', async () => {
    await writeTrip({visibility: 'private'});
    await writeTrip({visibility: 'public'});

    expect(await getStatus(linkUrl)).toBe(404);
  });
});

describe('a takedown at the path that a report logs', () => {
  let takedown: DocumentReference;

  beforeEach(async () => {
    await friend.client.post(`/trips/${owner.userId}/${trip.id}/reports`, {reason: 'spam'});
    const {takedownPath} = backend.logs.at(-1)!.details as {takedownPath: string};
    takedown = backend.dependencies.firestore.doc(takedownPath);
    await takedown.create({});
  });

  test('ends every path on the next request', async () => {
    expect(await listAccessPaths()).toEqual([]);
  });

  test('leaves the trip to its owner', async () => {
    expect((await owner.client.get(`/my/trips/${trip.id}`)).status).toBe(200);
  });

  test('is named to an owner who asks for a link', async () => {
    const response = await owner.client.post(`/my/trips/${trip.id}/link`);

    expect(response).toMatchObject({status: 403, data: {code: 'trip-taken-down'}});
  });

  test('covers a journey that the trip joins', async () => {
    const journey = buildTrip({id: 'journey', source: 'combined', visibility: 'public'});
    await storeRecord(backend.dependencies, owner.userId, 'trips', journey);
    await writeTrip({parentJourneyId: 'journey'});

    expect(await getStatus(`/trips/${owner.userId}/journey`)).toBe(404);
  });

  test('is undone by deleting its document', async () => {
    await takedown.delete();

    expect(await getStatus(linkUrl)).toBe(200);
  });
});

test('a link has a 128-bit token, and stays the same until it is revoked', async () => {
  expect(linkUrl).toMatch(/\/[0-9a-f]{32}$/);
  expect(await createLink()).toBe(linkUrl);

  await owner.client.delete(`/my/trips/${trip.id}/link`);

  expect([await getStatus(linkUrl), await getStatus(await createLink())]).toEqual([404, 200]);
});

test('a private, an unknown and a malformed link get the same 404', async () => {
  await writeTrip({visibility: 'private'});

  const responses = await Promise.all(
    [linkUrl, `/links/${'0'.repeat(32)}`, '/links/a%2Fb'].map(url => backend.guest.get(url)),
  );

  expect(new Set(responses.map(({status, data}) => JSON.stringify([status, data]))).size).toBe(1);
});

test("a public journey does not open its private part by the part's own id", async () => {
  const journey = buildTrip({id: 'journey', source: 'combined', visibility: 'public'});
  await storeRecord(backend.dependencies, owner.userId, 'trips', journey);
  await writeTrip({visibility: 'private', parentJourneyId: 'journey'});
  await runTrigger();

  expect(await listTripIds(friend.client, 'feed')).toEqual(['journey']);
  expect(await getStatus(`/trips/${owner.userId}/${trip.id}`)).toBe(404);
});

test('deleting the account removes its links, friendships, cards and reports', async () => {
  await friend.client.post(`/trips/${owner.userId}/${trip.id}/reports`, {reason: 'spam'});
  const countDocuments = () =>
    Promise.all(
      ['shareLinks', 'friendships', 'tripCards', 'reports'].map(async name => {
        const {docs} = await backend.dependencies.firestore.collection(name).get();
        return docs.filter(doc => JSON.stringify(doc.data()).includes(owner.userId)).length;
      }),
    );
  expect(await countDocuments()).toEqual([1, 1, 1, 1]);

  await owner.client.delete('/account');

  expect(await countDocuments()).toEqual([0, 0, 0, 0]);
});
