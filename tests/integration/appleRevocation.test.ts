import {randomUUID} from 'node:crypto';
import {createAppleClient} from '../../functions/accounts/appleClient';
import {startFakeAppleServer} from '../support/fakeAppleServer';
import {startTestBackend, type TestBackend} from '../support/testBackend';

const PATH = '/account/apple-revocations';

let apple: Awaited<ReturnType<typeof startFakeAppleServer>>;
let backend: TestBackend;
beforeAll(async () => {
  apple = await startFakeAppleServer();
  backend = await startTestBackend({appleClient: createAppleClient(apple.origin, apple.key)});
});
afterAll(async () => {
  apple.stop();
  await backend.stop();
});
beforeEach(() => void apple.requests.splice(0));

async function createAppleUser() {
  const user = await backend.createUser();
  const appleUserId = randomUUID();
  await backend.dependencies.auth.updateUser(user.userId, {
    providerToLink: {providerId: 'apple.com', uid: appleUserId},
  });
  const authorization = {code: `code-${appleUserId}`, clientId: 'com.wayvolt.app'};
  return {...user, appleUserId, authorization};
}

test('an iOS code is exchanged, and its refresh token is revoked', async () => {
  const {client, appleUserId, authorization} = await createAppleUser();

  const {status} = await client.post(PATH, authorization);

  expect(status).toBe(204);
  expect(apple.requests).toEqual([
    {
      path: '/auth/token',
      fields: {
        client_id: 'com.wayvolt.app',
        grant_type: 'authorization_code',
        code: `code-${appleUserId}`,
      },
    },
    {
      path: '/auth/revoke',
      fields: {
        client_id: 'com.wayvolt.app',
        token: `refresh-${appleUserId}`,
        token_type_hint: 'refresh_token',
      },
    },
  ]);
});

test('an Android code is exchanged with its Services ID and redirect URI', async () => {
  const {client, authorization} = await createAppleUser();
  const redirectUri = 'https://wayvolt.example/apple';

  const {status} = await client.post(PATH, {
    ...authorization,
    clientId: 'com.wayvolt.service',
    redirectUri,
  });

  expect(status).toBe(204);
  expect(apple.requests[0].fields).toMatchObject({
    client_id: 'com.wayvolt.service',
    redirect_uri: redirectUri,
  });
});

test("another Apple account's grant is not revoked", async () => {
  const {client, authorization} = await createAppleUser();

  const {data} = await client.post(PATH, {...authorization, code: 'code-someone-else'});

  expect(data.code).toBe('apple-account-mismatch');
  expect(apple.requests.map(({path}) => path)).toEqual(['/auth/token']);
});

test("a refusal is logged with Apple's reason alone", async () => {
  const {client, authorization} = await createAppleUser();

  const {data} = await client.post(PATH, {...authorization, code: 'expired'});

  expect(data.code).toBe('apple-revocation-failed');
  expect(backend.logs.at(-1)!.details).toEqual({cause: 'invalid_grant'});
});

test('without a key, the failure names the setting', async () => {
  const {createUser, stop} = await startTestBackend({appleClient: null});
  const {client} = await createUser();

  const {data} = await client.post(PATH, {code: 'code-1', clientId: 'com.wayvolt.app'});
  await stop();

  expect(data.message).toBe('The grant was not revoked: APPLE_SIGN_IN_KEY is not set');
});
