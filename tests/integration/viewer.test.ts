import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import {readDevAddresses} from '../../dev/addresses';
import {createDevViewerDependencies} from '../../dev/functions/viewerDependencies';
import {generateLandscape} from '../../dev/sample/generateLandscape';
import {storePhoto, storeRecord} from '../../dev/seed/storeTrip';
import {startTestBackend, type TestBackend} from '../support/testBackend';
import {HOSTILE_TITLE, shareWalk} from '../support/viewerFixtures';

const UNKNOWN_TOKEN = '0'.repeat(32);
const bundleDirectory = mkdtempSync(join(tmpdir(), 'wayvolt-viewer-'));
let backend: TestBackend;

beforeAll(async () => {
  mkdirSync(join(bundleDirectory, 'assets'));
  writeFileSync(join(bundleDirectory, 'viewer.js'), '// entry\n'.repeat(500));
  writeFileSync(join(bundleDirectory, 'assets/chunk-abc.js'), '// chunk');
  const {viewer} = createDevViewerDependencies(readDevAddresses(process.env));
  const appIdentity = {appleTeamId: 'TEAM123456', androidCertFingerprints: ['AB:CD']};
  backend = await startTestBackend({viewer: {...viewer, bundleDirectory, appIdentity}});
});
afterAll(async () => {
  await backend.stop();
  rmSync(bundleDirectory, {recursive: true});
});

function getLinkPage(shareToken: string) {
  return backend.guest.get<string>(`/t/${shareToken}`);
}

function readPageData(html: string) {
  return JSON.parse(/id="page-data">(.*?)<\/script>/.exec(html)![1]);
}

function readMetaTag(html: string, property: string) {
  return new RegExp(`<meta property="${property}" content="([^"]*)">`).exec(html)?.[1];
}

test("the signed-in route allows Firebase's sign-in popup and its frame", async () => {
  const {headers} = await backend.guest.get('/me');

  expect(headers['cross-origin-opener-policy']).toBe('same-origin-allow-popups');
  expect(headers['content-security-policy']).toContain(
    'frame-src https://*.google.com https://auth.wayvolt.test;',
  );
});

describe('a link page', () => {
  test('embeds the same trip that the app gets for the link', async () => {
    const {shareToken} = await shareWalk(backend.dependencies);

    const {data: html} = await getLinkPage(shareToken);

    const {data: expectedTrip} = await backend.guest.get(`/links/${shareToken}`);
    expect(readPageData(html).content).toEqual({
      kind: 'linked-trip',
      shareToken,
      trip: expectedTrip,
    });
  });

  test('describes the trip in its preview tags', async () => {
    const {shareToken} = await shareWalk(backend.dependencies);

    const {data: html} = await getLinkPage(shareToken);

    expect(readMetaTag(html, 'og:title')).toBe('Harbour walk');
    expect(readMetaTag(html, 'og:description')).toBe(
      'Walking · 3.0 km · 12 Sep 2026 · by Robin Tester',
    );
  });

  test('keeps a hostile title as text in the tags and the data', async () => {
    const title = `"${HOSTILE_TITLE}`;
    const {shareToken} = await shareWalk(backend.dependencies, {title, notes: '<!--<script>'});

    const {data: html} = await getLinkPage(shareToken);

    expect(html).not.toMatch(/<img|<!--/);
    expect(readMetaTag(html, 'og:title')).toBe(
      '&quot;&lt;/script&gt;&lt;img src=x onerror=alert(1)&gt;',
    );
    expect(readPageData(html).content.trip.view.title).toBe(title);
  });

  test('is neither cached nor indexed, and sends only its origin as a referrer', async () => {
    const {headers} = await getLinkPage(UNKNOWN_TOKEN);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'strict-origin',
    });
  });

  test('allows only the script that has its own nonce', async () => {
    const pages = await Promise.all([getLinkPage(UNKNOWN_TOKEN), backend.guest.get('/me')]);
    const [nonce, otherNonce] = pages.map(({data}) => /nonce="([^"]+)"/.exec(data)![1]);

    expect(pages[0].headers['content-security-policy']).toContain(
      `default-src 'none';script-src 'nonce-${nonce}' 'strict-dynamic'`,
    );
    expect(nonce).not.toBe(otherNonce);
  });

  test('is the same 404 for an unknown, a malformed, a private and a deleted link', async () => {
    const {dependencies} = backend;
    const hidden = await shareWalk(dependencies);
    await storeRecord(dependencies, hidden.ownerId, 'trips', {
      ...hidden.trip,
      visibility: 'private',
    });
    const deleted = await shareWalk(dependencies);
    await dependencies.firestore
      .doc(`${getRecordsPath(deleted.ownerId, 'trips')}/${deleted.trip.id}`)
      .update({isDeleted: true, fields: {}, clocks: {}});

    const responses = await Promise.all(
      [UNKNOWN_TOKEN, 'a%2Fb', hidden.shareToken, deleted.shareToken].map(getLinkPage),
    );

    expect(responses.map(({status}) => status)).toEqual([404, 404, 404, 404]);
    expect(new Set(responses.map(({data}) => data.replace(/nonce="[^"]+"/, ''))).size).toBe(1);
  });

  test('is a 503 page, not a 404, while Firestore is unavailable', async () => {
    jest.spyOn(backend.dependencies.firestore, 'collection').mockImplementationOnce(() => {
      throw new Error('14 UNAVAILABLE');
    });

    const {status, data: html} = await getLinkPage(UNKNOWN_TOKEN);

    expect(status).toBe(503);
    expect(readPageData(html).content).toEqual({kind: 'unavailable'});
  });

  test('previews its first photo', async () => {
    const {ownerId, trip, shareToken} = await shareWalk(backend.dependencies);
    const jpeg = generateLandscape('morning', 1);
    await storePhoto(backend.dependencies, ownerId, jpeg, {id: 'photo-1', tripId: trip.id});

    const {data: html} = await getLinkPage(shareToken);

    const image = await backend.guest.get(readMetaTag(html, 'og:image')!.replace(/&amp;/g, '&'));
    expect(image).toMatchObject({status: 200, headers: {'content-type': 'image/jpeg'}});
  });
});

describe('the bundle', () => {
  test('has a compressed entry that is revalidated', async () => {
    const {headers} = await backend.guest.get('/viewer/viewer.js', {
      headers: {'Accept-Encoding': 'gzip'},
      decompress: false,
    });

    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=0',
    });
  });

  test('has hashed files that are cached for a year', async () => {
    const {headers} = await backend.guest.get('/viewer/assets/chunk-abc.js');

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });
});

describe('app links', () => {
  test('iOS opens share links, but not the signed-in route, in the app', async () => {
    const {data} = await backend.guest.get('/.well-known/apple-app-site-association');

    expect(data).toEqual({
      applinks: {details: [{appIDs: ['TEAM123456.com.wayvolt.app'], components: [{'/': '/t/*'}]}]},
      webcredentials: {apps: ['TEAM123456.com.wayvolt.app']},
    });
  });

  test('Android gets the package name and the signing certificates', async () => {
    const {data} = await backend.guest.get('/.well-known/assetlinks.json');

    expect(data[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.wayvolt.app',
      sha256_cert_fingerprints: ['AB:CD'],
    });
  });
});
