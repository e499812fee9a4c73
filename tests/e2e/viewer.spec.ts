import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {computeDistanceM} from '../../domain/geo/coordinates';
import {AUTH_EMULATOR_PORT} from '../../dev/addresses';
import {createDevDependencies} from '../../dev/functions/createDevDependencies';
import {createApi} from '../../functions/createApi';
import {addVirtualAuthenticator, getLastButton} from '../support/accountPages';
import {addresses, expect, openApp, openDrawerItem, test} from '../support/browser';
import {createLogin} from '../support/testUsers';
import {
  HOSTILE_TITLE,
  shareWalk,
  storeOwnerProfile,
  storeWalk,
  WALK_START,
} from '../support/viewerFixtures';
import type {Page} from '@playwright/test';

const dependencies = createDevDependencies(addresses);

/** Returns the distance from the real start to the start that the map shows. */
async function measureStartOffsetM(page: Page) {
  const marker = page.getByRole('img', {name: 'Start', exact: true});
  const [lat, lon] = (await marker.getAttribute('data-position'))!.split(',').map(Number);
  return computeDistanceM(WALK_START, {lat, lon});
}

async function createWalkOwner() {
  const login = await createLogin();
  await storeOwnerProfile(dependencies, login.userId);
  await storeWalk(dependencies, login.userId, {title: 'Private walk'});
  return login;
}

/** Serves the viewer on `localhost` until `page` closes: an IP address cannot have passkeys. */
async function serveViewerOnLocalhost(page: Page) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const publicBaseUrl = `http://localhost:${(server.address() as AddressInfo).port}`;
  const passkeyRelyingParty = {id: 'localhost', origins: [publicBaseUrl]};
  const viewer = {...dependencies.viewer, authOrigins: [`http://localhost:${AUTH_EMULATOR_PORT}`]};
  server.on('request', createApi({...dependencies, viewer, publicBaseUrl, passkeyRelyingParty}));
  page.on('close', () => server.close().closeAllConnections());
  return publicBaseUrl;
}

/** Creates an account in the app, with Apple's hidden address, and stores a walk in it. */
async function signUpWithApple(page: Page) {
  const oauthEmail = `${randomUUID()}@privaterelay.appleid.com`;
  await openApp(page);
  await page.evaluate(state => window.services.accountOutcomes.setState(state), {oauthEmail});
  await openDrawerItem(page, 'Sign in');
  await getLastButton(page, 'Continue with Apple').click();
  await openDrawerItem(page, 'Account');
  const {uid} = await dependencies.auth.getUserByEmail(oauthEmail);
  await storeWalk(dependencies, uid, {title: 'Private walk'});
  return oauthEmail;
}

test('acceptance 9: a link with hidden ends starts about 400 m from the real start', async ({
  page,
}) => {
  const {url} = await shareWalk(dependencies, {hideEnds: true});

  await page.goto(url);

  await expect(page.getByRole('heading', {name: 'Harbour walk'})).toBeVisible();
  await expect(page.getByText('Start and finish are hidden')).toBeVisible();
  const offsetM = await measureStartOffsetM(page);
  expect(offsetM).toBeGreaterThanOrEqual(399);
  expect(offsetM).toBeLessThan(420);
});

test('a hostile title shows as text, and no request names the token in its referrer', async ({
  page,
}) => {
  const {url, shareToken} = await shareWalk(dependencies, {title: HOSTILE_TITLE});
  const referrers: Promise<string | null>[] = [];
  page.on('request', request => referrers.push(request.headerValue('referer')));

  await page.goto(url);

  await expect(page.getByRole('img', {name: 'Start', exact: true})).toBeVisible();
  await expect(page.getByRole('heading', {name: HOSTILE_TITLE})).toBeVisible();
  await expect(page).toHaveTitle(`${HOSTILE_TITLE} · Wayvolt`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', HOSTILE_TITLE);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
  expect((await Promise.all(referrers)).join()).not.toContain(shareToken);
});

test('a signed-in user sees a private trip whole, until signing out', async ({page}) => {
  const {email, password} = await createWalkOwner();
  await page.goto(`${addresses.apiUrl}/me`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();

  await page.getByRole('button', {name: /^Private walk/}).click();
  await page.reload();

  expect(await measureStartOffsetM(page)).toBeLessThan(1);
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('heading', {name: 'Your trips, on the web'})).toBeVisible();
  await expect(page.getByText('Private walk')).toBeHidden();
});

test('an e-mailed code signs in after a wrong password', async ({page, request}) => {
  const {email} = await createWalkOwner();
  await page.goto(`${addresses.apiUrl}/me`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill('not the password');
  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(page.getByText("That e-mail and password don't match")).toBeVisible();

  await page.getByRole('tab', {name: 'E-mail code'}).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', {name: 'Send a code'}).click();
  await expect(page.getByLabel('Code', {exact: true})).toBeVisible();
  const inbox = await request.get(`${addresses.devServerUrl}/inbox`, {
    headers: {Accept: 'application/json'},
  });
  const {text} = (await inbox.json()).find(message => message.to.includes(email));
  await page.getByLabel('Code', {exact: true}).fill(/\d{6}/.exec(text)![0]);
  await page.getByRole('button', {name: 'Sign in'}).click();

  await expect(page.getByRole('button', {name: /^Private walk/})).toBeVisible();
});

test('an account with a hidden Apple address signs in', async ({page}) => {
  const email = await signUpWithApple(page);
  await page.goto(`${addresses.apiUrl}/me`);

  page.once('dialog', dialog => dialog.accept(email));
  await getLastButton(page, 'Continue with Apple').click();

  await expect(page.getByRole('button', {name: /^Private walk/})).toBeVisible();
});

test('a passkey that was added in the app signs in', async ({page}) => {
  await addVirtualAuthenticator(page);
  await signUpWithApple(page);
  await page.getByRole('button', {name: /^Add a passkey/}).click();
  await expect(page.getByText('Passkey added just now')).toBeVisible();

  await page.goto(`${await serveViewerOnLocalhost(page)}/me`);
  await getLastButton(page, 'Use a passkey').click();

  await expect(page.getByRole('button', {name: /^Private walk/})).toBeVisible();
});
