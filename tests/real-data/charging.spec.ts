import {expect, openApp, test} from '../support/browser';
import {filterFastCcs2, getStationRows, searchStations} from '../support/charging';

test('a guest loads the Swiss snapshot, filters it and opens a station', async ({page}) => {
  await openApp(page);
  await page.getByRole('button', {name: 'List', exact: true}).click();
  await expect(page.getByRole('heading', {name: '9,399 stations'})).toBeVisible();

  const sheet = await filterFastCcs2(page);
  await sheet.getByRole('button', {name: 'Show 1,306 stations'}).click();
  await searchStations(page, 'eitenberg');
  await getStationRows(page).first().click();

  await expect(page.getByRole('button', {name: /^CCS2 · 300 kW/})).toContainText('CHF 0.75/kWh');
});
