import type {Page} from '@playwright/test';
import type {Track} from '@/domain/track/track';
import {clickButton, expect, openTab} from './browser';

/** Opens the Record tab, with the dev panel's own route playback switched off. */
export async function openRecordTab(page: Page) {
  await page.getByLabel('Playback rate').selectOption('0', {force: true});
  await openTab(page, 'Record');
}

export async function startRecording(page: Page, activityLabel: string) {
  await page.getByRole('radio', {name: activityLabel}).click();
  await clickButton(page, 'Start');
  await expect(page.getByText(`Recording · ${activityLabel}`)).toBeVisible();
}

/** Delivers `track` in batches of `batchMs`, as fast as the app takes them. */
export function playTrack(page: Page, track: Track, batchMs = 600_000) {
  return page.evaluate(
    async ([trackJson, durationMs]) => {
      const {routePlayer} = window.services;
      routePlayer.load(JSON.parse(trackJson));
      let isPlaying = true;
      while (isPlaying) {
        isPlaying = await routePlayer.advance(durationMs);
      }
    },
    [JSON.stringify(track), batchMs] as const,
  );
}

export async function finishRecording(page: Page) {
  await clickButton(page, 'Stop');
  await clickButton(page, 'Finish');
  await expect(page.getByRole('tab', {name: 'Stats'})).toBeVisible();
}

export async function pickGpxFile(page: Page, buttonName: string | RegExp, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const file = {name: 'trip.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text)};
  await (await chooser).setFiles(file);
}
