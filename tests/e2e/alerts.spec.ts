import type {Page} from '@playwright/test';
import {putBusyStation} from '../support/alertStations';
import {expect, openApp, openDrawerItem, setDevice, test} from '../support/browser';
import {signIn, submitSignIn} from '../support/signIn';
import {createLogin} from '../support/testUsers';
import {createUserApi} from '../support/userApi';

function listSentPushes(page: Page) {
  return page.evaluate(() => window.services.pushControls.listSentPushes());
}

test('acceptance 3: a guest is asked to sign in, and no alert is created', async ({page}) => {
  const [station, login] = await Promise.all([putBusyStation(), createLogin()]);
  await openApp(page, {device: {incomingUrl: station.url}});

  await page.getByRole('button', {name: 'Alert me when free'}).click();
  const prompt = page.getByRole('dialog', {name: 'Sign in to get alerts'});
  await prompt.getByRole('button', {name: 'Sign in'}).click();
  await submitSignIn(page, login);

  await expect(page.getByRole('dialog', {name: 'Which connector?'})).toBeVisible();
  expect((await createUserApi(login).get('/alerts')).data).toEqual([]);
});

test('acceptance 5: a freed connector sends one push and fires the alert', async ({page}) => {
  const station = await putBusyStation();
  await openApp(page);
  await signIn(page);
  await setDevice(page, {incomingUrl: station.url});
  await page.getByRole('button', {name: 'Alert me when free'}).click();
  await page.getByRole('radio', {name: /Type 2/}).click();
  await page.getByRole('button', {name: 'Set alert'}).click();
  await expect(page.getByText('Waiting for Type 2')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await openDrawerItem(page, 'Alerts');
  await expect(page.getByText('1 of 20')).toBeVisible();

  await station.freeConnector();

  await expect(page.getByText('A Type 2 connector is free')).toBeVisible();
  await expect(page.getByText('Fired', {exact: true})).toBeVisible();
  await station.occupyConnector();
  await station.freeConnector();
  expect(await listSentPushes(page)).toMatchObject([{body: 'Old Mill Garage', url: station.url}]);
});

test('a new station in a drawn area sends a push that opens it', async ({page}) => {
  await putBusyStation();
  await openApp(page, {device: {position: {lat: 46.5, lon: 9.84, accuracyM: 6}}});
  await signIn(page);
  await openDrawerItem(page, 'Watched areas');
  await page.getByRole('button', {name: 'Add an area'}).click();
  await page.getByRole('button', {name: 'Centre on my location'}).click();
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill('Engadin');
  await page.getByRole('slider', {name: 'Radius'}).press('ArrowRight');
  await page.getByRole('button', {name: 'Save area'}).click();
  await expect(page.getByText('11 km radius')).toBeVisible();

  await putBusyStation({name: 'Pass Road Hub', lat: 46.52, lon: 9.85});
  await page.getByRole('button', {name: /1 new station in Engadin/}).click();

  await expect(page.getByRole('heading', {name: 'Pass Road Hub'})).toBeVisible();
});
