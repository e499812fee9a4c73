import {randomInt, randomUUID} from 'node:crypto';
import {signInWithCustomToken, signInWithEmailAndPassword} from 'firebase/auth';
import {connectToEmulators} from '../../dev/connectToEmulators';
import {startSmtpInbox, type SmtpInbox} from '../../dev/server/accounts/smtpInbox';
import {createSmtpMailer} from '../../functions/accounts/accountModule';
import {startTestBackend, type TestBackend} from '../support/testBackend';
import {TEST_PASSWORD} from '../support/testUsers';

let inbox: SmtpInbox;
let backend: TestBackend;
let now = Date.now();

beforeAll(async () => {
  inbox = await startSmtpInbox(0);
  backend = await startTestBackend({
    mailer: createSmtpMailer(`smtp://127.0.0.1:${inbox.port}`, 'sign-in@wayvolt.test'),
    clock: {getTime: () => now},
  });
});
afterAll(() => Promise.all([backend.stop(), inbox.stop()]));
// Each test starts with fresh rate limits.
beforeEach(() => void (now += 3_600_000));

const createEmail = () => `${randomUUID()}@example.com`;

function postCodeRequest(recipient: string, channel = 'email', headers = {}) {
  return backend.guest.post('/sign-in/codes', {channel, recipient}, {headers});
}

async function requestCode(recipient: string, channel = 'email') {
  const {data} = await postCodeRequest(recipient, channel);
  return {challengeId: data.challengeId, code: /\d{6}/.exec(inbox.messages[0].text)![0]};
}

async function verifyCode(challenge: {challengeId: string; code: string}) {
  return (await backend.guest.post('/sign-in/codes/verify', challenge)).data;
}

async function signInWithCode(recipient: string, channel = 'email') {
  const {customToken} = await verifyCode(await requestCode(recipient, channel));
  return (await signInWithCustomToken(connectToEmulators(backend.addresses).auth, customToken))
    .user;
}

function withWrongCode(challenge: {challengeId: string; code: string}) {
  return {...challenge, code: challenge.code === '000000' ? '000001' : '000000'};
}

function signInWithPassword(email: string) {
  const {auth} = connectToEmulators(backend.addresses);
  return signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
}

test('an e-mailed code creates a verified account', async () => {
  const email = createEmail();

  expect(await signInWithCode(email)).toMatchObject({email, emailVerified: true});
});

test('an address typed with spaces and capitals reaches the same account', async () => {
  const email = createEmail();
  const {uid} = await signInWithCode(email);

  expect((await signInWithCode(` ${email.toUpperCase()} `)).uid).toBe(uid);
});

test("a phone code goes to the SMS gateway's address and signs in", async () => {
  const digits = String(randomInt(1e6, 1e7));

  const user = await signInWithCode(`0041 79 ${digits}`, 'phone');

  expect(inbox.messages[0].to).toBe(`4179${digits}@sms.wayvolt.test`);
  expect(user.phoneNumber).toBe(`+4179${digits}`);
});

test('without an SMS gateway, phone codes are neither offered nor sent', async () => {
  const {guest, stop} = await startTestBackend({smsGatewayAddress: null});

  const methods = await guest.get('/sign-in/methods');
  const response = await guest.post('/sign-in/codes', {
    channel: 'phone',
    recipient: '+41791234567',
  });
  await stop();

  expect(methods.data).toEqual({hasPhoneCodes: false});
  expect(response.data.code).toBe('phone-unavailable');
});

test('an SMTP failure is reported without the recipient in the log', async () => {
  const sendMail = () => Promise.reject(new Error('550 No such user anna@example.com'));
  const {guest, logs, stop} = await startTestBackend({mailer: {sendMail}});

  const {data} = await guest.post('/sign-in/codes', {
    channel: 'email',
    recipient: 'anna@example.com',
  });
  await stop();

  expect(data.code).toBe('code-not-sent');
  expect(JSON.stringify(logs)).not.toContain('anna');
});

test('the code is not stored in plain text', async () => {
  const {challengeId, code} = await requestCode(createEmail());

  const stored = await backend.dependencies.firestore.doc(`signInCodes/${challengeId}`).get();

  expect(stored.get('codeHash')).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(stored.data()!)).not.toContain(code);
});

test('a code works once, also for concurrent requests', async () => {
  const challenge = await requestCode(createEmail());

  const results = await Promise.all([verifyCode(challenge), verifyCode(challenge)]);

  expect(results.map(result => result.code ?? 'token').sort()).toEqual(['code-expired', 'token']);
});

test.each([
  [599_999, undefined],
  [600_000, 'code-expired'],
])('after %i ms the error is %s', async (elapsedMs, expectedCode) => {
  const challenge = await requestCode(createEmail());
  now += elapsedMs;

  expect((await verifyCode(challenge)).code).toBe(expectedCode);
});

test.each([
  [4, undefined],
  [5, 'code-expired'],
])('after %i wrong attempts the right code gives error %s', async (attemptCount, expectedCode) => {
  const challenge = await requestCode(createEmail());
  for (let index = 0; index < attemptCount; index++) {
    expect((await verifyCode(withWrongCode(challenge))).code).toBe('code-incorrect');
  }

  expect((await verifyCode(challenge)).code).toBe(expectedCode);
});

test('a recipient gets five codes an hour, whoever asks', async () => {
  const email = createEmail();
  const statuses: number[] = [];
  for (let index = 0; index < 6; index++) {
    const headers = {'X-Forwarded-For': `192.0.2.${index}`};
    statuses.push((await postCodeRequest(email, 'email', headers)).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('a caller gets 30 codes an hour, whatever it puts before the address from the proxy', async () => {
  const statuses: number[] = [];
  for (let index = 0; index < 31; index++) {
    const headers = {'X-Forwarded-For': `192.0.2.${index}, 198.51.100.7`};
    statuses.push((await postCodeRequest(createEmail(), 'email', headers)).status);
  }

  expect(statuses.indexOf(429)).toBe(30);
});

test('the addresses of one IPv6 network share the caller limit', async () => {
  const getStatus = async (address: string) =>
    (await postCodeRequest(createEmail(), 'email', {'X-Forwarded-For': address})).status;
  for (let index = 1; index <= 30; index++) {
    await getStatus(`2001:db8:0:1::${index}`);
  }

  expect(await getStatus('2001:db8:0:1:a:b:c:d')).toBe(429);
  expect(await getStatus('2001:db8:0:2::1')).toBe(200);
});

test('a code pasted with spaces signs in', async () => {
  const {challengeId, code} = await requestCode(createEmail());

  const result = await verifyCode({challengeId, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`});

  expect(result).toEqual({customToken: expect.any(String)});
});

test('the answer is the same with and without an account', async () => {
  const {email} = await backend.createUser();

  for (const recipient of [email, createEmail()]) {
    const {status, data} = await postCodeRequest(recipient);
    expect({status, data}).toEqual({status: 200, data: {challengeId: expect.any(String)}});
  }
});

test("proving an unverified account's address revokes its password and tokens", async () => {
  const earlier = await backend.createUser();
  // Firebase compares token times in whole seconds.
  await new Promise(resolve => setTimeout(resolve, 1_100));

  const owner = await signInWithCode(earlier.email);

  expect(owner.uid).toBe(earlier.userId);
  await expect(signInWithPassword(earlier.email)).rejects.toThrow('auth/invalid-credential');
  expect((await earlier.client.get('/account')).status).toBe(401);
  expect((await backend.createClient(await owner.getIdToken()).get('/account')).status).toBe(200);
});

test.each([
  [false, false],
  [true, true],
])(
  'with emailVerified %s, a passkey outlasts a code sign-in: %s',
  async (emailVerified, expected) => {
    const {email, userId} = await backend.createUser();
    await backend.dependencies.auth.updateUser(userId, {emailVerified});
    const passkey = backend.dependencies.firestore.doc(`passkeys/key-${userId}`);
    await passkey.set({userId});

    await signInWithCode(email);

    expect((await passkey.get()).exists).toBe(expected);
  },
);

test('a verified account keeps its password after a code sign-in', async () => {
  const {email, userId} = await backend.createUser();
  await backend.dependencies.auth.updateUser(userId, {emailVerified: true});

  await signInWithCode(email);

  expect((await signInWithPassword(email)).user.uid).toBe(userId);
});

test('a texted code does not open an account that has an e-mail address', async () => {
  const phoneNumber = `+4179${randomInt(1_000_000, 9_999_999)}`;
  await backend.dependencies.auth.createUser({phoneNumber, email: createEmail()});

  expect(await signInWithCode(phoneNumber, 'phone')).toMatchObject({phoneNumber, email: null});
});

test('a second texted code opens the same account', async () => {
  const phoneNumber = `+4179${randomInt(1_000_000, 9_999_999)}`;
  const {uid} = await signInWithCode(phoneNumber, 'phone');

  expect((await signInWithCode(phoneNumber, 'phone')).uid).toBe(uid);
});
