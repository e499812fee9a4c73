import type {Page} from '@playwright/test';
import {getButton, waitUntilSettled} from './browser';

export async function openTrip(page: Page, title: string) {
  await getButton(page, new RegExp(`^${title},`)).click();
}

export async function selectTrips(page: Page, titles: string[]) {
  await getButton(page, 'Select trips').click();
  for (const title of titles) {
    await page.getByRole('checkbox', {name: new RegExp(`^${title},`)}).click();
  }
}

/** Chooses `photos` in the library, from the open Moments tab. */
export async function addLibraryPhotos(page: Page, photos: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  const files = photos.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
}

export async function getMarkerPosition(page: Page, label: string) {
  const marker = page.locator(`[data-position][aria-label="${label}"]`);
  const [lat, lon] = (await marker.getAttribute('data-position'))!.split(',').map(Number);
  return {lat, lon};
}

/** Drags the handle of a detail screen's panel to `targetY`. */
export async function dragPanel(page: Page, targetY: number) {
  await waitUntilSettled(page);
  const {x, y, width} = (await page.getByTestId('map-panel').boundingBox())!;
  await page.mouse.move(x + width / 2, y - 12);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, targetY, {steps: 10});
  await page.mouse.up();
}
