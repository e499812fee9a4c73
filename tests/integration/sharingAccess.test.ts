import {VISIBILITIES} from '@/domain/trips/trip';
import {createSignerLoader} from '../../functions/sharing/photoUrls';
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
let clockOffsetMs = 0;
beforeAll(async () => {
  backend = await startTestBackend({clock: {getTime: () => Date.now() + clockOffsetMs}});
});
afterAll(() => backend.stop());

async function getStatus(url: string) {
  return (await backend.guest.get(url)).status;
}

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
  await Promise.all(
    VISIBILITIES.map(visibility => storeWalk(backend, owner, visibility, {visibility})),
  );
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
  await storeWalk(backend, owner, 'other', {visibility: 'friends'});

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

test("the owner's endpoint opens the trip of a user who has no profile yet", async () => {
  const user = await backend.createUser();
  await storeWalk(backend, user, 'first', {visibility: 'private'});

  const response = await user.client.get('/my/trips/first');

  expect(response).toMatchObject({
    status: 200,
    data: {view: {title: 'Walk'}, owner: {displayName: 'Traveller'}},
  });
});
