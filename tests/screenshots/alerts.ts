import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {putBusyStation} from '../support/alertStations';
import {
  addresses,
  captureScreen,
  clickButton,
  expect,
  getDevice,
  openApp,
  openDrawerItem,
  setDevice,
  test,
} from '../support/browser';
import {waitForStations} from '../support/charging';
import {signIn} from '../support/signIn';
import {createLogin} from '../support/testUsers';
import {createUserApi} from '../support/userApi';

// Away from the default position, so that these stations stay out of other screenshots.
const BERN = {id: 'bern-1', lat: 46.95, lon: 7.44, address: 'Uferstrasse 12, 3011 Bern'};
const IN_BERN = {position: {lat: 46.948, lon: 7.447, accuracyM: 6}};
const LONG_NAME = 'Einkaufszentrum Aarepark, Tiefgarage Süd, Ebene 3 beim Lift';

async function setNotificationPermission(
  page: Page,
  status: 'granted' | 'requestable' | 'blocked',
) {
  const {permissions} = await getDevice(page);
  await setDevice(page, {isForeground: false});
  await setDevice(page, {isForeground: true, permissions: {...permissions, notifications: status}});
}

test('alerts and areas as a guest', async ({page}) => {
  const station = await putBusyStation(BERN);
  await openApp(page, {device: {...IN_BERN, incomingUrl: station.url}});
  await clickButton(page, 'Alert me when free');
  await captureScreen(page, 'alert-sign-in');
  await clickButton(page, 'Not now');
  await clickButton(page, 'Back');
  await openDrawerItem(page, 'Alerts');
  await captureScreen(page, 'alerts-signed-out');
  await clickButton(page, 'Back');
  await openDrawerItem(page, 'Watched areas');
  await captureScreen(page, 'areas-signed-out');
});

test('alerts', async ({page}) => {
  const login = await createLogin();
  const userApi = createUserApi(login);
  const station = await putBusyStation(BERN);
  const otherStation = await putBusyStation({...BERN, id: 'bern-2', lat: 46.93, name: LONG_NAME});
  await openApp(page, {device: IN_BERN});
  await signIn(page, login);
  await waitForStations(page);

  await page.route(`${addresses.apiUrl}/alerts`, route => route.abort());
  await openDrawerItem(page, 'Alerts');
  await expect(page.getByText("We couldn't load your alerts")).toBeVisible();
  await captureScreen(page, 'alerts-error');
  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');

  await setNotificationPermission(page, 'blocked');
  await setDevice(page, {incomingUrl: station.url});
  await clickButton(page, 'Alert me when free');
  await captureScreen(page, 'alert-permission-blocked');
  await setNotificationPermission(page, 'requestable');
  await expect(page.getByText('Allow notifications')).toBeVisible();
  await captureScreen(page, 'alert-permission');
  await clickButton(page, 'Allow');
  await expect(page.getByText('Which connector?')).toBeVisible();
  await captureScreen(page, 'alert-picker');
  await clickButton(page, 'Set alert');
  await page.getByText('Type 2 free nearby').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alert-on-station');

  const request = {stationId: otherStation.stationId, connectorType: 'CCS2'};
  const {data} = await userApi.post('/alerts', request);
  await userApi.post(`/alerts/${data.alert.id}/cancellation`);
  await userApi.post('/alerts', {...request, connectorType: 'Type2'});
  await clickButton(page, 'Back');
  await station.freeConnector();
  await expect(page.getByText('Fired', {exact: true})).toBeVisible();
  await expect(page.getByText('A Type 2 connector is free')).toBeVisible();
  await captureScreen(page, 'alerts-push-banner');
  await clickButton(page, 'Dismiss notification');

  await page.evaluate(() => window.services.pushControls.state.setState({hasDistributor: false}));
  await setDevice(page, {isOnline: false});
  await captureScreen(page, 'alerts-offline-no-distributor');
});

test('watched areas', async ({page}) => {
  const login = await createLogin();
  await putBusyStation(BERN);
  await openApp(page, {device: IN_BERN});
  await signIn(page, login);
  await openDrawerItem(page, 'Watched areas');
  await expect(page.getByText('No watched areas yet')).toBeVisible();
  await captureScreen(page, 'areas-empty');

  await clickButton(page, 'Add an area');
  await clickButton(page, 'Save area');
  await captureScreen(page, 'area-editor-invalid');
  const area = {name: LONG_NAME, centerLat: 46.72, centerLon: 7.7, radiusKm: 18};
  await createUserApi(login).put(`/areas/${randomUUID()}`, area);
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill('Home');
  await clickButton(page, 'Save area');
  await expect(page.getByText('2 of 20')).toBeVisible();
  await putBusyStation({...BERN, id: randomUUID(), name: 'Ladepark Wankdorf'});
  await clickButton(page, 'Dismiss notification');
  await captureScreen(page, 'areas');

  await clickButton(page, /^Edit Home/);
  await captureScreen(page, 'area-editor');
});
