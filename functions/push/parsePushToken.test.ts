import {parsePushToken} from './parsePushToken';

const KEYS = {p256dh: 'B'.repeat(87), auth: 'a'.repeat(22)};
const ENDPOINT = 'https://push.example.org/abc';

test('reads an APNs token', () => {
  const deviceToken = 'ab'.repeat(32);

  expect(parsePushToken(`apns:${deviceToken}`)).toEqual({transport: 'apns', deviceToken});
});

test('reads a Web Push subscription', () => {
  const subscription = {endpoint: ENDPOINT, keys: KEYS};

  expect(parsePushToken(`webpush:${JSON.stringify(subscription)}`)).toEqual({
    transport: 'webPush',
    subscription,
  });
});

test.each([
  ['apns:../../other', 'token must be apns:<hexadecimal> or webpush:<JSON>'],
  ['webpush:{', 'must be a `object` type'],
  [`webpush:${JSON.stringify({endpoint: ENDPOINT})}`, 'is a required field'],
  [
    `webpush:${JSON.stringify({endpoint: 'https://10.0.0.1/abc', keys: KEYS})}`,
    'endpoint must be a public HTTPS URL',
  ],
])('refuses %s', (token, message) => {
  expect(() => parsePushToken(token)).toThrow(message);
});
