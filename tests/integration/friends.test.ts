import {createMember, makeFriends, sendAction, type Member} from '../support/sharingUsers';
import {startTestBackend, type TestBackend} from '../support/testBackend';

let backend: TestBackend;
let ann: Member;
let bob: Member;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  [ann, bob] = await Promise.all([
    createMember(backend, 'Ann Ames'),
    createMember(backend, 'Bob Böhm'),
  ]);
});
afterAll(() => backend.stop());

async function listRelations(member: Member) {
  const {data} = await member.client.get('/friends');
  return data.people.map(person => `${person.displayName}: ${person.relation}`);
}

async function searchPeople(member: Member, text: string) {
  return (await member.client.post('/friends/search', {text})).data.people;
}

test('search finds a name without its diacritics, and gives only the public profile', async () => {
  expect(await searchPeople(ann, 'bohm')).toEqual([
    {userId: bob.userId, displayName: 'Bob Böhm', handle: bob.handle, relation: 'none'},
  ]);
});

test('search finds a handle typed with @ and capitals', async () => {
  expect(await searchPeople(ann, ` @${bob.handle.toUpperCase()}`)).toMatchObject([
    {userId: bob.userId},
  ]);
});

test('search finds nobody by e-mail address', async () => {
  expect(await searchPeople(ann, bob.email)).toEqual([]);
});

test('a guest cannot search', async () => {
  expect((await backend.guest.post('/friends/search', {text: 'bob'})).status).toBe(401);
});

test('a request is outgoing for its sender and incoming for its recipient', async () => {
  await sendAction(ann, 'request', bob);

  expect([await listRelations(ann), await listRelations(bob)]).toEqual([
    ['Bob Böhm: outgoing'],
    ['Ann Ames: incoming'],
  ]);
});

test('concurrent crossing requests become one friendship', async () => {
  await Promise.all([sendAction(ann, 'request', bob), sendAction(bob, 'request', ann)]);

  expect([await listRelations(ann), await listRelations(bob)]).toEqual([
    ['Bob Böhm: friend'],
    ['Ann Ames: friend'],
  ]);
});

test('to a blocked user, the blocker looks like an unknown account', async () => {
  await makeFriends(ann, bob);

  await sendAction(ann, 'block', bob);

  expect(await listRelations(bob)).toEqual([]);
  expect(await searchPeople(bob, ann.handle)).toEqual([]);
  expect((await sendAction(bob, 'request', ann)).status).toBe(404);
  expect(await listRelations(ann)).toEqual(['Bob Böhm: blocked']);
});

test('a request to oneself or to an unknown user is a 404', async () => {
  const responses = [
    await sendAction(ann, 'request', ann),
    await sendAction(ann, 'request', {userId: 'nobody'}),
  ];

  expect(responses.map(response => response.status)).toEqual([404, 404]);
});

test('an unknown action is a 400', async () => {
  const response = await ann.client.post(`/friends/${bob.userId}/actions`, {action: 'promote'});

  expect(response).toMatchObject({status: 400, data: {code: 'invalid-request'}});
});

test('a user with 1,000 friends can neither accept nor be asked', async () => {
  const {firestore} = backend.dependencies;
  await sendAction(bob, 'request', ann);
  const batch = firestore.batch();
  for (let index = 0; index < 1000; index++) {
    const userIds = [ann.userId, `friend${index}`];
    batch.set(firestore.doc(`friendships/limit${index}`), {
      userIds,
      state: 'accepted',
      blockerIds: [],
    });
  }
  await batch.commit();

  const acceptance = await sendAction(ann, 'accept', bob);
  const request = await sendAction(await createMember(backend), 'request', ann);

  expect([acceptance.data.code, request.data.code]).toEqual(['friend-limit', 'other-friend-limit']);
});
