import {loadPushSender} from './loadPushSender';

const PAYLOAD = {id: 'p1', title: 'Title', body: 'Body', url: 'wayvolt://station/s1'};

test('a transport without its key refuses to send', async () => {
  const sending = loadPushSender({}).send(`apns:${'ab'.repeat(32)}`, PAYLOAD);

  await expect(sending).rejects.toThrow('APNS_KEY is not set');
});

test.each([
  [{APNS_KEY: 'key', APNS_KEY_ID: 'id'}, 'APNS_TEAM_ID is a required field'],
  [{WEB_PUSH_PRIVATE_KEY: 'a', WEB_PUSH_PUBLIC_KEY: 'b'}, 'WEB_PUSH_SUBJECT is a required field'],
])('the incomplete settings %j name the missing one', (environment, message) => {
  expect(() => loadPushSender(environment)).toThrow(message);
});
