import {computeDistanceM} from '@/domain/geo/coordinates';
import {createTombstone} from '@/domain/sync/storedRecord';
import {VISIBILITIES, type Trip} from '@/domain/trips/trip';
import {storePhoto, storeRecord, storeTrip} from '../../dev/seed/storeTrip';
import {createSignerLoader} from '../../functions/sharing/photoUrls';
import {deleteSharingData, handleTripWrite} from '../../functions/sharing/sharingModule';
import {buildTrip} from '../support/builders';
import {buildTrack, HOME, STRAIGHT_CORNERS} from '../support/hiddenEnds';
import {
  createMember,
  encodePlainJpeg,
  listTripIds,
  makeFriends,
  sendAction,
  type Member,
} from '../support/sharingUsers';
import {startTestBackend, type TestBackend} from '../support/testBackend';

let backend: TestBackend;
let clockOffsetMs = 0;
beforeAll(async () => {
  backend = await startTestBackend({clock: {getTime: () => Date.now() + clockOffsetMs}});
});
afterAll(() => backend.stop());

async function storeWalk(owner: Member, id: string, fields: Partial<Trip>) {
  const {dependencies} = backend;
  await storePhoto(dependencies, owner.userId, encodePlainJpeg(), {id: `${id}-photo`, tripId: id});
  const track = buildTrack(STRAIGHT_CORNERS);
  return storeTrip(dependencies, owner.userId, track, {
    id,
    title: 'Walk',
    activity: 'walking',
    ...fields,
  });
}

async function getStatus(url: string) {
  return (await backend.guest.get(url)).status;
}

describe('access by relation', () => {
  let owner: Member;
  const viewers: Record<string, Member | null> = {guest: null};

  beforeAll(async () => {
    viewers.owner = owner = await createMember(backend);
    const [friend, pending, exFriend, blocked, stranger] = await Promise.all(
      [1, 2, 3, 4, 5].map(() => createMember(backend)),
    );
    Object.assign(viewers, {friend, pending, exFriend, blocked, stranger});
    for (const member of [friend, exFriend, blocked]) {
      await makeFriends(owner, member);
    }
    await sendAction(pending, 'request', owner);
    await sendAction(owner, 'remove', exFriend);
    await sendAction(owner, 'block', blocked);
    await Promise.all(VISIBILITIES.map(visibility => storeWalk(owner, visibility, {visibility})));
  });

  describe.each([
    ['owner', {private: 200, friends: 200, public: 200}],
    ['friend', {private: 404, friends: 200, public: 200}],
    ['pending', {private: 404, friends: 404, public: 200}],
    ['exFriend', {private: 404, friends: 404, public: 200}],
    ['blocked', {private: 404, friends: 404, public: 404}],
    ['stranger', {private: 404, friends: 404, public: 200}],
    ['guest', {private: 404, friends: 404, public: 200}],
  ])('%s', (role, statuses) => {
    test.each(Object.entries(statuses))(
      'gets a %s trip, its photo and its card with %i',
      async (tripId, expected) => {
        const client = viewers[role]?.client ?? backend.guest;
        const reference = {ownerId: owner.userId, tripId};
        const signer = await createSignerLoader(backend.dependencies)();
        const photoUrl = signer.createUrl(viewers[role]?.userId ?? null, {
          ...reference,
          momentId: `${tripId}-photo`,
        });

        const trip = await client.get(`/trips/${owner.userId}/${tripId}`);
        const saved = await client.post('/cards/lookup', {trips: [reference]});

        expect([trip.status, await getStatus(photoUrl)]).toEqual([expected, expected]);
        expect(saved.data.cards).toHaveLength(expected === 200 ? 1 : 0);
      },
    );
  });

  test.each([
    ['friend', ['public', 'friends'], ['public']],
    ['pending', [], ['public']],
    ['exFriend', [], ['public']],
    ['blocked', [], []],
    ['stranger', [], ['public']],
  ])('%s has the feed %j and discovers %j', async (role, feed, discover) => {
    const {client} = viewers[role]!;

    expect([await listTripIds(client, 'feed'), await listTripIds(client, 'discover')]).toEqual([
      feed,
      discover,
    ]);
  });

  test("a private trip's photo is not served through a public trip", async () => {
    expect(await getStatus(`/trips/${owner.userId}/public/photos/private-photo`)).toBe(404);
  });

  test('a ticket opens no other photo, names no other viewer and expires', async () => {
    const {data} = await viewers.friend!.client.get(`/trips/${owner.userId}/friends`);
    const url: string = data.view.moments[0].imageUri;
    await storeWalk(owner, 'other', {visibility: 'friends'});

    expect(await getStatus(url)).toBe(200);
    expect(await getStatus(url.replaceAll('/friends', '/other'))).toBe(404);
    expect(await getStatus(url.replace(viewers.friend!.userId, owner.userId))).toBe(404);
    clockOffsetMs += 2 * 3_600_000;
    expect(await getStatus(url)).toBe(404);
  });

  test('only a public trip gets a link', async () => {
    const response = await owner.client.post('/my/trips/friends/link');

    expect(response).toMatchObject({status: 409, data: {code: 'trip-not-public'}});
  });

  test("the owner's endpoint gives the whole route, and nobody else's trip", async () => {
    const own = await owner.client.get('/my/trips/private');
    const others = await viewers.friend!.client.get('/my/trips');

    expect(own.data.view.route.segments[0][0]).toMatchObject(HOME);
    expect(others.data).toEqual({trips: []});
  });
});

describe('ending access', () => {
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
    trip = await storeWalk(owner, `walk-${owner.handle}`, {visibility: 'public'});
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
});
