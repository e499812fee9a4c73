import {createECDH, generateKeyPairSync, randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createSecureServer, type Http2SecureServer, type IncomingHttpHeaders} from 'node:http2';
import {Agent} from 'node:https';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {Provider} from '@parse/node-apn';
import {decrypt} from 'http_ece';
import {generate} from 'selfsigned';
import {generateVAPIDKeys} from 'web-push';
import {createApnsSender} from './createApnsSender';
import {createWebPushSender} from './createWebPushSender';

const PAYLOAD = {id: 'push1', title: 'Free', body: 'Zürich Hub', url: 'wayvolt://station/s1'};

let server: Http2SecureServer;
let certificate: string;
let port: number;
let reply: {status: number; body?: object};
let received: {url: string; headers: IncomingHttpHeaders; body: Buffer};

beforeAll(async () => {
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]}],
  });
  certificate = pems.cert;
  const options = {key: pems.private, cert: certificate, allowHTTP1: true};
  server = createSecureServer(options, async (request, response) => {
    received = {url: request.url, headers: request.headers, body: await buffer(request)};
    response.writeHead(reply.status).end(reply.body ? JSON.stringify(reply.body) : '');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  port = (server.address() as AddressInfo).port;
});
afterAll(() => void server.close());

describe('APNs', () => {
  let provider: Provider;
  const send = () => createApnsSender(provider, 'com.wayvolt.app').send('ab12', PAYLOAD);

  beforeAll(() => {
    const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    provider = new Provider({
      token: {key: privateKey.export({type: 'pkcs8', format: 'pem'}), keyId: 'KEY', teamId: 'TEAM'},
      address: `127.0.0.1:${port}`,
      port,
      ca: [certificate],
    });
  });
  afterAll(() => provider.shutdown());

  test('posts an alert with the collapse id and the deep link', async () => {
    reply = {status: 200};

    expect(await send()).toBe('sent');
    expect(received).toMatchObject({
      url: '/3/device/ab12',
      headers: {
        'apns-topic': 'com.wayvolt.app',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'push1',
        authorization: expect.stringMatching(/^bearer ey/),
      },
    });
    expect(JSON.parse(String(received.body))).toEqual({
      ...PAYLOAD,
      aps: {alert: {title: 'Free', body: 'Zürich Hub'}, sound: 'default'},
    });
  });

  test('reports an unregistered token as gone', async () => {
    reply = {status: 410, body: {reason: 'Unregistered'}};

    expect(await send()).toBe('gone');
  });

  test('rejects when the refusal is not about the token', async () => {
    reply = {status: 403, body: {reason: 'InvalidProviderToken'}};

    await expect(send()).rejects.toThrow('APNs did not accept push push1: InvalidProviderToken');
  });
});

describe('Web Push', () => {
  const deviceKey = createECDH('prime256v1');
  const keys = {
    p256dh: deviceKey.generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  };

  function send() {
    const vapidDetails = {subject: 'mailto:team@example.com', ...generateVAPIDKeys()};
    const sender = createWebPushSender(vapidDetails, new Agent({ca: certificate}));
    return sender.send({endpoint: `https://127.0.0.1:${port}/up/abc`, keys}, PAYLOAD);
  }

  test('posts a payload that the device can decrypt, with the id as its topic', async () => {
    reply = {status: 201};

    expect(await send()).toBe('sent');
    expect(received).toMatchObject({
      url: '/up/abc',
      headers: {topic: 'push1', urgency: 'high', authorization: expect.stringMatching(/^vapid t=/)},
    });
    const plaintext = decrypt(received.body, {privateKey: deviceKey, authSecret: keys.auth});
    expect(JSON.parse(String(plaintext))).toEqual(PAYLOAD);
  });

  test.each([404, 410])('reports status %d as gone', async status => {
    reply = {status};

    expect(await send()).toBe('gone');
  });

  test('rejects on a server error', async () => {
    reply = {status: 503};

    await expect(send()).rejects.toMatchObject({statusCode: 503});
  });
});
