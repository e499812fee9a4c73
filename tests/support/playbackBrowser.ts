import type {Page} from '@playwright/test';
import type {AppContainer} from '@/shared/container/appContainer';
import {readEntries} from '@/shared/storage/keyValueStorage';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {expect, openApp, openTab} from './browser';
import {createFakePhone} from './fakePhone';

/** Opens the app with the records and files that `prepare` stores on a simulated phone. */
export async function openAppWithData(
  page: Page,
  prepare: (container: AppContainer) => Promise<unknown>,
  options?: PreviewOptions,
) {
  const {container, disk} = await createFakePhone();
  await prepare(container);
  await openApp(page, options);
  await page.evaluate(
    async ({entries, files}) => {
      await window.services.storage.setMany(Object.fromEntries(entries));
      for (const [path, uri] of files) {
        await window.services.files.copy(uri, path);
      }
    },
    {entries: await readEntries(disk.app, ''), files: await readEntries(disk.files, '')},
  );
  await openApp(page, options);
}

export async function openTripAction(page: Page, title: string, action: 'Replay' | 'Make a video') {
  await openTab(page, 'Journal');
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
  await page.getByRole('button', {name: action}).click();
}

export async function seekTo(page: Page, sliderName: string, fraction: number) {
  const slider = page.getByRole('slider', {name: sliderName});
  const {width, height} = (await slider.boundingBox())!;
  await slider.click({position: {x: width * fraction, y: height / 2}});
}

export async function waitUntilVideoIsPrepared(page: Page) {
  await expect(page.getByRole('button', {name: /^Create video/})).toBeEnabled({timeout: 120_000});
}

/** Makes an export finish in seconds: it draws on one pixel and encodes nothing. */
export async function stubVideoExport(page: Page) {
  await page.evaluate(async () => {
    const {videoEncoder, loadGraphics} = window.services;
    const {Surface} = (await loadGraphics()).skia;
    Surface.MakeOffscreen = () => Surface.Make(1, 1);
    videoEncoder.appendFrame = videoEncoder.finish = async () => {};
  });
}

/** Renders the video, saves it to the photo library and returns its data URI. */
export async function createAndSaveVideo(page: Page): Promise<string> {
  await waitUntilVideoIsPrepared(page);
  await page.getByRole('button', {name: /^Create video/}).click();
  await page.getByRole('button', {name: 'Save to photos'}).click({timeout: 900_000});
  await expect(page.getByText('Saved to your photos')).toBeVisible();
  return page.evaluate(() => window.services.videoState.getState().savedVideoUris.at(-1)!);
}
