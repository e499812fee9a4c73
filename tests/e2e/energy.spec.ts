import type {Page} from '@playwright/test';
import {expect, openApp, openDrawerItem, openTab, test} from '../support/browser';
import {DRIVE_STOP_POSITION, DRIVE_STOP_STATION, saveDrive} from '../support/evFixtures';
import {putStations} from '../support/putStations';
import {seedApp} from '../support/seedApp';

async function openEnergyTab(page: Page) {
  await openTab(page, 'Journal');
  await page.getByRole('button', {name: /^Drive north/}).click();
  await openTab(page, 'EV');
}

test('acceptance 8: 200 km from 80 % to 30 % with a 10 kWh charge shows 20 kWh/100 km', async ({
  page,
}) => {
  await openApp(page);
  await seedApp(page, saveDrive);
  await openDrawerItem(page, 'Garage');
  await page.getByRole('button', {name: 'Add a vehicle'}).click();
  await page.getByLabel('Name', {exact: true}).fill('Ioniq');
  await page.getByLabel('Battery capacity').fill('60');
  await page.getByRole('button', {name: 'Save vehicle'}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await openEnergyTab(page);
  await page.getByRole('button', {name: 'Add battery readings'}).click();
  await page.getByRole('radio', {name: 'Ioniq'}).click();
  await page.getByLabel('At the start').fill('80');
  await page.getByLabel('At the end').fill('30');
  await page.getByRole('button', {name: 'Save readings'}).click();
  await page.getByRole('button', {name: 'Log a charge'}).click();
  await page.getByLabel('Energy added').fill('10');
  await page.getByRole('button', {name: 'Save charge'}).click();

  await expect(
    page.getByRole('group', {name: 'Estimated consumption 20.0 kWh/100 km'}),
  ).toBeVisible();
  await page.reload();
  await openDrawerItem(page, 'Garage');
  await expect(page.getByRole('group', {name: 'Measured range 300 km'})).toBeVisible();
});

test('a long stop at a cached station suggests a charge at its tariff, offline', async ({page}) => {
  await putStations([DRIVE_STOP_STATION]);
  await openApp(page, {device: {position: {...DRIVE_STOP_POSITION, accuracyM: 5}}});
  await seedApp(page, saveDrive);
  await page
    .getByRole('button', {name: /^Forest Hub/})
    .first()
    .waitFor();
  await page.context().setOffline(true);

  await openEnergyTab(page);
  await page.getByRole('button', {name: 'Log it at Forest Hub'}).click();
  await page.getByLabel('Energy added').fill('20,5');
  await page.getByRole('button', {name: 'Save charge'}).click();

  await expect(page.getByRole('button', {name: /^Forest Hub \+20\.5 kWh · €10\.05/})).toBeVisible();
  await expect(page.getByText('Stretch 1 · 120 km')).toBeVisible();
  await expect(page.getByText('Did you charge at Forest Hub?')).toBeHidden();
});
