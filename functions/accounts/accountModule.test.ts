import {loadAccountDependencies} from './accountModule';

const ENVIRONMENT = {
  PUBLIC_BASE_URL: 'https://wayvolt.example/api',
  SMTP_URL: 'smtps://smtp.wayvolt.example',
  MAIL_FROM: 'sign-in@wayvolt.example',
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
  S3_BUCKET_URL: 'https://photos.wayvolt.example',
  S3_REGION: 'auto',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test("passkeys accept the public origin and each Android certificate's", () => {
  const environment = {...ENVIRONMENT, ANDROID_CERT_FINGERPRINTS: 'FB:FF:00, 01:02:03'};

  expect(loadAccountDependencies(environment).passkeyRelyingParty).toEqual({
    id: 'wayvolt.example',
    origins: ['https://wayvolt.example', 'android:apk-key-hash:-_8A', 'android:apk-key-hash:AQID'],
  });
});

test('optional settings that are left empty take their defaults', () => {
  const environment = {...ENVIRONMENT, SMS_GATEWAY_ADDRESS: '', TRUSTED_PROXY_COUNT: ''};

  expect(loadAccountDependencies(environment)).toMatchObject({
    smsGatewayAddress: null,
    trustedProxyCount: 1,
  });
});

test.each([
  ['SIGN_IN_CODE_SECRET', 'short'],
  ['SMS_GATEWAY_ADDRESS', 'gateway@sms.example'],
  ['S3_BUCKET_URL', ''],
])('an invalid %s is named in the error', (name, value) => {
  expect(() => loadAccountDependencies({...ENVIRONMENT, [name]: value})).toThrow(name);
});

test('a Sign in with Apple key needs its key id', () => {
  const environment = {...ENVIRONMENT, APPLE_TEAM_ID: 'TEAM123456', APPLE_SIGN_IN_KEY: 'key'};

  expect(() => loadAccountDependencies(environment)).toThrow('APPLE_SIGN_IN_KEY_ID');
});
