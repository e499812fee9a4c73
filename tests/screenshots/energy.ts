import type {Page} from '@playwright/test';
import {captureScreen, openApp, openDrawerItem, openTab, test} from '../support/browser';
import {DRIVE_STOP_POSITION, DRIVE_STOP_STATION, saveDrive} from '../support/evFixtures';
import {putStations} from '../support/putStations';
import {seedApp} from '../support/seedApp';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

test('garage, insights, EV tab and compare with the sample journal', async ({page}) => {
  await openApp(page, {hasSampleJournal: true});
  await openDrawerItem(page, 'Garage');
  await pressButton(page, 'Add a vehicle');
  await page
    .getByLabel('Name', {exact: true})
    .fill("Grandmother's little red city car, the one with the roof box");
  await pressButton(page, 'Save vehicle');
  await captureScreen(page, 'garage-form');
  await page.getByLabel('Battery capacity').fill('22,5');
  await pressButton(page, 'Save vehicle');
  await captureScreen(page, 'garage');
  await pressButton(page, 'Back');

  await openDrawerItem(page, 'Insights');
  await captureScreen(page, 'insights');
  await pressButton(page, '2026');
  await captureScreen(page, 'insights-period');
  await page.getByRole('radio', {name: 'All time'}).click();
  await page.getByRole('radio', {name: 'Cycling'}).click();
  await page.getByText('Switzerland', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-all-time');
  await pressButton(page, 'Back');

  await openTab(page, 'Journal');
  await pressButton(page, /^Over the Alps/);
  await openTab(page, 'EV');
  await captureScreen(page, 'energy-journey');
  await page
    .getByRole('button', {name: /^Battery readings/})
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'energy-stretches');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Compare with another trip');
  await captureScreen(page, 'compare-picker');
  await pressButton(page, /^Around the lake/);
  await captureScreen(page, 'compare');
  await page.getByRole('img', {name: 'Elevation of both trips'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-stats');
});

test('empty states, forms and a charge suggestion', async ({page}) => {
  await putStations([DRIVE_STOP_STATION]);
  await openApp(page, {device: {position: {...DRIVE_STOP_POSITION, accuracyM: 5}}});
  for (const name of ['Garage', 'Insights']) {
    await openDrawerItem(page, name);
    await captureScreen(page, `${name.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }

  await seedApp(page, saveDrive);
  await page
    .getByRole('button', {name: /^Forest Hub/})
    .first()
    .waitFor();
  await openTab(page, 'Journal');
  await pressButton(page, /^Drive north/);
  await openTab(page, 'EV');
  await captureScreen(page, 'energy-suggestion');
  await pressButton(page, 'Add battery readings');
  await page.getByLabel('At the start').fill('101');
  await pressButton(page, 'Save readings');
  await captureScreen(page, 'energy-readings-form');
  await page.getByLabel('At the start').fill('80');
  await pressButton(page, 'Save readings');
  await pressButton(page, 'Log it at Forest Hub');
  await page.getByLabel('Energy added').fill('33,6');
  await captureScreen(page, 'energy-charge-form');
  await pressButton(page, 'Save charge');
  await captureScreen(page, 'energy-not-enough-readings');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Compare with another trip');
  await captureScreen(page, 'compare-empty');
});
