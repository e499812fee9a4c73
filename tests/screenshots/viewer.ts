import type {Page} from '@playwright/test';
import {createDevDependencies} from '../../dev/functions/createDevDependencies';
import {generateTrack} from '../../dev/routes/generateTrack';
import {generateLandscape} from '../../dev/sample/generateLandscape';
import {SAMPLE_OUTINGS} from '../../dev/sample/sampleOutings';
import {SAMPLE_JOURNEY_PARTS} from '../../dev/sample/sampleTrips';
import {storePhoto, storeRecord, storeTrip} from '../../dev/seed/storeTrip';
import {createShareLink} from '../../functions/sharing/shareLinks';
import {addresses, captureScreen, expect, test} from '../support/browser';
import {buildChargeStop} from '../support/builders';
import {createLogin} from '../support/testUsers';
import {shareWalk, storeOwnerProfile} from '../support/viewerFixtures';

const DESKTOP_SIZE = {width: 1280, height: 800};
const dependencies = createDevDependencies(addresses);

async function openPage(page: Page, url: string) {
  await page.goto(url);
  await page.addStyleTag({
    content: `html {font-size: ${test.info().project.metadata.textScalePct ?? 100}%}`,
  });
  await expect(page.getByRole('banner')).toBeVisible();
}

async function shareDrive(ownerId: string) {
  const [{track, fields}] = SAMPLE_JOURNEY_PARTS;
  const {id: tripId, summary} = await storeTrip(dependencies, ownerId, generateTrack(track), {
    ...fields,
    title: 'From Zürich over the Julier Pass to the lakes of St. Moritz',
    notes: 'Snow on the verges in September, and the road almost to ourselves.',
    visibility: 'public',
  });
  const getTime = (fraction: number) =>
    Math.round(summary.startAt + fraction * (summary.endAt - summary.startAt));
  await storePhoto(dependencies, ownerId, generateLandscape('glacier', 1), {
    id: 'photo-1',
    tripId,
    caption: 'Top of the pass',
    takenAt: getTime(0.85),
  });
  const charge = buildChargeStop({tripId, stationName: 'Riverside Hub', at: getTime(0.4)});
  await storeRecord(dependencies, ownerId, 'chargeStops', charge);
  return createShareLink(dependencies, {ownerId, tripId});
}

test('share links', async ({page}) => {
  const {userId} = await createLogin();
  await storeOwnerProfile(dependencies, userId);
  await openPage(page, `${addresses.apiUrl}/t/${'0'.repeat(32)}`);
  await captureScreen(page, 'viewer-not-found');
  await openPage(page, (await shareWalk(dependencies, {}, 700)).url);
  await captureScreen(page, 'viewer-hidden-route');

  await openPage(page, `${addresses.apiUrl}/t/${await shareDrive(userId)}`);
  await expect(page.getByRole('img', {name: 'Start', exact: true})).toBeVisible();
  await captureScreen(page, 'viewer-link');
  const photo = page.getByRole('button', {name: 'View Photo: Top of the pass'});
  await photo.scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-link-moments');
  await photo.click();
  await captureScreen(page, 'viewer-photo');
  await page.keyboard.press('Escape');
  await page.setViewportSize(DESKTOP_SIZE);
  await page.evaluate(() => window.scrollTo(0, 0));
  await captureScreen(page, 'viewer-link-desktop');
});

test('own trips', async ({page}) => {
  const {userId, email, password} = await createLogin();
  await storeOwnerProfile(dependencies, userId);
  await openPage(page, `${addresses.apiUrl}/me`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await captureScreen(page, 'viewer-sign-in');
  await page.getByRole('button', {name: 'Use a passkey'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-sign-in-methods');
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(page.getByRole('heading', {name: 'No synced trips yet'})).toBeVisible();
  await captureScreen(page, 'viewer-no-trips');

  for (const {track, fields} of SAMPLE_OUTINGS) {
    await storeTrip(dependencies, userId, generateTrack(track), fields);
  }
  await page.getByRole('button', {name: 'Check again'}).click();
  await expect(page.getByRole('heading', {name: 'Your trips', exact: true})).toBeVisible();
  await captureScreen(page, 'viewer-trips');
  await page.setViewportSize(DESKTOP_SIZE);
  await captureScreen(page, 'viewer-trips-desktop');
  await page.getByRole('button', {name: /^Around the lake/}).click();
  await expect(page.getByRole('img', {name: 'Start', exact: true})).toBeVisible();
  await captureScreen(page, 'viewer-own-trip-desktop');
});
