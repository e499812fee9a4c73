import {startTestBackend, type TestBackend} from '../support/testBackend';

let backend: TestBackend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test('an unknown path is a 404 with an error code', async () => {
  const response = await backend.guest.get('/no-such-path');

  expect(response).toMatchObject({status: 404, data: {code: 'not-found'}});
});

test('a body that is not JSON is a 400', async () => {
  const response = await backend.guest.post('/no-such-path', Buffer.from('{"a":'), {
    headers: {'Content-Type': 'application/json'},
  });

  expect(response).toMatchObject({status: 400, data: {code: 'invalid-request'}});
});
