import type {Page} from '@playwright/test';
import {expect} from './browser';

export function getStationRows(page: Page) {
  return page.getByTestId('station-list').getByRole('button');
}

export async function waitForStations(page: Page) {
  await expect(page.getByRole('heading', {name: /^[\d,]+ stations? here$/})).toBeVisible();
}

export async function searchStations(page: Page, query: string) {
  await page.getByRole('textbox', {name: 'Search name or address'}).fill(query);
}

/** Sets "CCS2, 50 kW" in the filter sheet, and leaves the sheet open. */
export async function filterFastCcs2(page: Page) {
  await page.getByRole('button', {name: /^Filters/}).click();
  const sheet = page.getByRole('dialog', {name: 'Filters'});
  await sheet.getByRole('checkbox', {name: 'CCS2'}).click();
  const slider = sheet.getByRole('slider', {name: 'Minimum power'});
  for (const powerText of ['11 kW', '22 kW', '50 kW']) {
    await slider.press('ArrowRight');
    await expect(sheet.getByText(powerText, {exact: true})).toBeVisible();
  }
  return sheet;
}
