import type {Page} from '@playwright/test';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {generateTrack, offsetPosition, type Waypoint} from '../../dev/routes/generateTrack';
import {putBusyStation} from '../support/alertStations';
import {
  clickButton,
  expect,
  getDevice,
  openApp,
  openDrawerItem,
  openTab,
  setDevice,
  test,
} from '../support/browser';
import {searchStations} from '../support/charging';
import {getMarkerPosition, openTrip, selectTrips} from '../support/journal';
import {waitUntilVideoIsPrepared} from '../support/playbackBrowser';
import {openRecordTab, playTrack} from '../support/recordingBrowser';
import {signIn, submitSignIn} from '../support/signIn';
import {createLogin} from '../support/testUsers';

const HOME = {lat: 46.2, lon: 7.3};
const STATION = offsetPosition(HOME, 0, 20_000);
const HOTEL = offsetPosition(HOME, 0, 40_000);
const SUMMIT = {...offsetPosition(HOTEL, 2_000, 0), altM: 720};
const DRIVING_SPEED_MPS = 20;
const HIKING_SPEED_MPS = 1.2;
const HOUR_MS = 3_600_000;

/** Day 5 is yesterday, so that the phone's clock stays behind the server's. */
async function setClock(page: Page, day: number, utcHour: number) {
  const time = new Date().setUTCHours(utcHour, 0, 0, 0) - (6 - day) * 24 * HOUR_MS;
  await setDevice(page, {clockOffsetMs: time - Date.now()});
}

function playRoute(page: Page, speedMps: number, waypoints: Waypoint[]) {
  return playTrack(
    page,
    generateTrack({waypoints, speedMps, startAt: 0, intervalS: 5, curvature: 0}),
  );
}

async function submitBatteryLevel(page: Page, batteryPct: string) {
  await page.getByLabel('Battery level').fill(batteryPct);
  await clickButton(page, 'Continue');
}

async function startDrive(page: Page, batteryPct: string) {
  await openRecordTab(page);
  await page.getByRole('radio', {name: 'Driving'}).click();
  await page.getByRole('radio', {name: 'Ioniq'}).click();
  await clickButton(page, 'Start');
  await submitBatteryLevel(page, batteryPct);
  await expect(page.getByText('Recording · Driving')).toBeVisible();
}

async function finishDrive(page: Page, batteryPct: string) {
  await clickButton(page, 'Stop');
  await clickButton(page, 'Finish');
  await submitBatteryLevel(page, batteryPct);
}

async function takePhoto(page: Page) {
  await clickButton(page, 'Add photo');
  await clickButton(page, 'Take a photo');
  await expect(page.getByText('Added 1 photo.', {exact: true})).toBeVisible();
}

async function expectStat(page: Page, name: string) {
  await expect(page.getByRole('group', {name, exact: true})).toBeVisible();
}

test('a five-day EV holiday is recorded, combined, shared and synced', async ({page, browser}) => {
  test.setTimeout(400_000);
  const station = await putBusyStation({...STATION, name: 'Vineyard Garage'});
  const login = await createLogin();
  await openApp(page, {device: {position: {...HOME, accuracyM: 6}}});

  await test.step('day 1: add a vehicle and a favorite station as a guest', async () => {
    await setClock(page, 1, 17);
    await openDrawerItem(page, 'Garage');
    await clickButton(page, 'Add a vehicle');
    await page.getByLabel('Name', {exact: true}).fill('Ioniq');
    await page.getByLabel('Battery capacity').fill('60');
    await clickButton(page, 'Save vehicle');
    await clickButton(page, 'Back');

    await searchStations(page, 'vineyard garage');
    await page.getByTestId('station-list').getByText('Vineyard Garage').first().click();
    await clickButton(page, 'Add to favorites');
    await expect(page.getByRole('button', {name: 'Remove from favorites'})).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('day 1: drive, sign in for an alert on the way, and log the charge', async () => {
    await startDrive(page, '80');
    await playRoute(page, DRIVING_SPEED_MPS, [HOME, STATION]);
    await takePhoto(page);

    await setDevice(page, {incomingUrl: station.url});
    await clickButton(page, 'Alert me when free');
    await clickButton(page, 'Sign in');
    await submitSignIn(page, login);
    await page.getByRole('radio', {name: /Type 2/}).click();
    await clickButton(page, 'Set alert');
    await expect(page.getByText('Waiting for Type 2')).toBeVisible();
    await clickButton(page, 'Back');
    await station.freeConnector();
    await expect(page.getByText('A Type 2 connector is free')).toBeVisible();

    await clickButton(page, 'Dismiss notification');
    await clickButton(page, 'Log charge');
    await page.getByLabel('Energy added').fill('12');
    await clickButton(page, 'Save charge');
    await playRoute(page, DRIVING_SPEED_MPS, [STATION, HOTEL]);
    await finishDrive(page, '88');

    await openTab(page, 'EV');
    await expectStat(page, 'Estimated consumption 18.0 kWh/100 km');
    await clickButton(page, 'Back');
  });

  await test.step('day 3: hike, and take a photo after pausing at the summit', async () => {
    await setClock(page, 3, 7);
    await openRecordTab(page);
    await page.getByRole('radio', {name: 'Hiking'}).click();
    await clickButton(page, 'Start');
    await expect(page.getByText('Recording · Hiking')).toBeVisible();
    await playRoute(page, HIKING_SPEED_MPS, [HOTEL, SUMMIT]);
    await clickButton(page, 'Pause');
    await takePhoto(page);
    await clickButton(page, 'Stop');
    await clickButton(page, 'Finish');

    expect(computeDistanceM(SUMMIT, await getMarkerPosition(page, 'Photo'))).toBeLessThan(20);
    await clickButton(page, 'Back');
  });

  await test.step('day 5: drive home, and accept the suggested charge', async () => {
    await setClock(page, 5, 12);
    await startDrive(page, '70');
    await playRoute(page, DRIVING_SPEED_MPS, [HOTEL, {...STATION, stopS: 900}, HOME]);
    await finishDrive(page, '66');

    await openTab(page, 'EV');
    await clickButton(page, 'Log it at Vineyard Garage');
    await page.getByLabel('Energy added').fill('6,4');
    await clickButton(page, 'Save charge');
    await expectStat(page, 'Estimated consumption 22.0 kWh/100 km');
    await clickButton(page, 'Back');
  });

  await test.step('combine the trips into a journey', async () => {
    await selectTrips(page, ['Evening drive', 'Morning hike', 'Afternoon drive']);
    await clickButton(page, 'Combine into journey');
    await page.getByRole('textbox', {name: 'Title'}).fill('Valais holiday');
    await clickButton(page, 'Create journey');

    await expectStat(page, 'Distance 82.0 km');
    await openTab(page, 'EV');
    await expectStat(page, 'Estimated consumption 20.0 kWh/100 km');
  });

  await test.step('preview its video', async () => {
    await clickButton(page, 'Make a video');
    await waitUntilVideoIsPrepared(page);
    await expect(page.getByRole('checkbox', {name: /^Photo/})).toHaveCount(2);
    await clickButton(page, 'Close');
  });

  await test.step('share it, and open the link in a signed-out browser', async () => {
    await openTab(page, 'Sharing');
    await page.getByRole('radio', {name: 'Public'}).click();
    await expect(page.getByText('Change pending')).toBeHidden();
    await clickButton(page, 'Copy link');
    await expect(page.getByText('Link copied')).toBeVisible();
    await openTab(page, 'Map');
    await expect(page.getByText('Synced', {exact: true})).toBeVisible();

    const viewerPage = await browser.newPage();
    await viewerPage.goto((await getDevice(page)).clipboardText);

    await expect(viewerPage.getByRole('heading', {name: 'Valais holiday'})).toBeVisible();
    const visibleStart = await getMarkerPosition(viewerPage, 'Start');
    expect(computeDistanceM(HOME, visibleStart)).toBeGreaterThan(399);
    await viewerPage.close();
  });

  await test.step('find everything on a second phone, in miles', async () => {
    const secondPage = await browser.newPage();
    await openApp(secondPage, {settings: {units: 'imperial'}});
    await signIn(secondPage, login);
    await secondPage.getByText('Favorites', {exact: true}).click();
    await expect(secondPage.getByRole('button', {name: /^Vineyard Garage/}).first()).toBeVisible();

    await openTab(secondPage, 'Journal');
    await openTrip(secondPage, 'Valais holiday');
    await openTab(secondPage, 'EV');
    await expectStat(secondPage, 'Estimated consumption 32.2 kWh/100 mi');
    await openTab(secondPage, 'Moments');
    await expect(secondPage.getByRole('button', {name: 'View Photo'})).toHaveCount(2);
    await secondPage.close();
  });
});
