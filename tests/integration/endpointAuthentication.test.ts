import {createApi} from '../../functions/createApi';
import {startTestBackend, type TestBackend} from '../support/testBackend';

/** Every route that matches none of these must require an ID token. */
const PUBLIC_PATH_PATTERNS = [
  /^\/(me)?$/,
  /^\/\.well-known\//,
  /^\/(t|links)\//,
  /^\/(stations|station-tiles)\b/,
  /^\/sign-in\//,
  /^\/push\/removals$/,
  // A guest gets only public trips from these; the sharing tests cover them.
  /^\/cards\/(discover|lookup)$/,
  /^\/trips\/:ownerId\/:tripId(\/photos\/:momentId)?$/,
];

let backend: TestBackend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

function listRoutes(router): {method: string; path: string}[] {
  return router.stack.flatMap(({route, handle}) => {
    if (route) {
      return Object.keys(route.methods).map(method => ({method, path: route.path}));
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}

/** The Auth emulator's tokens are unsigned, so their claims can be replaced. */
async function createToken(changedClaims: object) {
  const [header, payload] = (await backend.createUser()).idToken.split('.');
  const claims = {...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...changedClaims};
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

async function createDeletedUserToken() {
  const {userId, idToken} = await backend.createUser();
  await backend.dependencies.auth.deleteUser(userId);
  return idToken;
}

test('a token with unchanged claims is accepted', async () => {
  const client = backend.createClient(await createToken({}));

  expect((await client.get('/account')).status).toBe(200);
});

test.each([
  ['a missing token', async () => undefined],
  ['a malformed token', async () => 'not-a-token'],
  ['an expired token', () => createToken({iat: 1_000, exp: 4_600})],
  [
    "another project's token",
    () => createToken({aud: 'demo-other', iss: 'https://securetoken.google.com/demo-other'}),
  ],
  ["a deleted user's token", createDeletedUserToken],
])('every endpoint that is not public rejects %s', async (_description, getToken) => {
  const client = backend.createClient(await getToken());
  const routes = listRoutes(createApi(backend.dependencies).router).filter(
    ({path}) => !PUBLIC_PATH_PATTERNS.some(pattern => pattern.test(path)),
  );

  const results = await Promise.all(
    routes.map(async ({method, path}) => {
      const {status} = await client.request({method, url: path.replaceAll(':', '')});
      return {method, path, status};
    }),
  );

  expect(results).toContainEqual({method: 'delete', path: '/account', status: 401});
  expect(results.filter(({status}) => status !== 401)).toEqual([]);
});
