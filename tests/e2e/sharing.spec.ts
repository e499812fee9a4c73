import type {Page} from '@playwright/test';
import {decode} from 'jpeg-js';
import {
  addresses,
  expect,
  getButton,
  getDevice,
  openApp,
  openDrawerItem,
  openTab,
  test,
  waitUntilSettled,
} from '../support/browser';
import {signIn} from '../support/signIn';
import {createLogin} from '../support/testUsers';

async function openSharingTab(page: Page, title: string) {
  await openTab(page, 'Journal');
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
  await openTab(page, 'Sharing');
}

test('a copied link opens the trip until it goes private', async ({page, request}) => {
  await openApp(page, {hasSampleJournal: true});
  await signIn(page);
  await openSharingTab(page, 'Around the lake');

  await page.getByRole('radio', {name: 'Public'}).click();
  await expect(page.getByText('Change pending')).toBeHidden();
  await page.getByRole('button', {name: 'Copy link'}).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const {clipboardText: url} = await getDevice(page);
  expect(await (await request.get(url)).text()).toContain('Around the lake');

  await page.getByRole('radio', {name: 'Private'}).click();
  await expect.poll(async () => (await request.get(url)).status()).toBe(404);
});

test('sharing as photos gives a summary card and the chosen photo, without EXIF', async ({
  page,
}) => {
  await openApp(page, {hasSampleJournal: true});
  await openSharingTab(page, 'Evening by the Walensee');

  await page.getByRole('button', {name: /^Share as photos/}).click();
  await page.getByRole('button', {name: 'Share 2 images'}).click();

  await expect.poll(async () => (await getDevice(page)).sharedContents).toHaveLength(1);
  const [content] = (await getDevice(page)).sharedContents;
  const uris = content.kind === 'files' ? content.uris : [];
  const images = uris.map(uri => Buffer.from(uri.split(',')[1], 'base64'));
  expect(decode(images[0])).toMatchObject({width: 1080, height: 1350});
  expect(images.map(image => image.includes('Exif'))).toEqual([false, false]);
});

test('a guest finds a public trip by filter and area, replays it and compares it', async ({
  page,
}) => {
  await openApp(page, {hasSampleJournal: true});
  await openTab(page, 'Explore');

  await page.getByRole('button', {name: 'Activity'}).click();
  await page.getByRole('radio', {name: 'Hiking'}).click();
  await expect(page.getByRole('button', {name: /^Klausen Pass/})).toBeHidden();
  await expect(page.getByRole('button', {name: 'Show Seealpsee and the Ebenalp'})).toBeVisible();
  await waitUntilSettled(page);
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(75, 310, {steps: 5});
  await page.mouse.up();
  await page.getByRole('button', {name: 'Search this area'}).click();
  await page.getByRole('button', {name: /^Seealpsee/}).click();

  await page.getByRole('button', {name: 'Replay'}).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('button', {name: 'More options'}).click();
  await page.getByRole('button', {name: 'Compare with my trip'}).click();
  await page.getByRole('button', {name: /Rigi ridge at sunrise/}).click();
  await expect(page.getByText('Seealpsee and the Ebenalp').last()).toBeVisible();
});

test('a request is sent from a search, and an accepted friend can be removed', async ({
  page,
  request,
}) => {
  const other = await createLogin('Sam Sender');
  const headers = {Authorization: `Bearer ${other.idToken}`};
  await request.get(`${addresses.apiUrl}/friends`, {headers});
  await openApp(page);
  const {userId} = await signIn(page);
  await openDrawerItem(page, 'Friends');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await request.post(`${addresses.apiUrl}/friends/${userId}/actions`, {
    headers,
    data: {action: 'request'},
  });

  await page.getByLabel('Search by name or handle').fill('bianchi');
  await getButton(page, 'Add: Dario Bianchi').click();
  await getButton(page, 'Cancel request: Dario Bianchi').click();
  await expect(getButton(page, 'Add: Dario Bianchi')).toBeVisible();

  await getButton(page, 'Clear search').click();
  await getButton(page, 'Accept: Sam Sender').click();
  await expect(page.getByText('Friends · 1')).toBeVisible();
  await getButton(page, 'More options: Sam Sender').click();
  await getButton(page, 'Remove friend').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No friends yet')).toBeVisible();
});
