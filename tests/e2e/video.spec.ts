import {writeFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {BufferSource, Input, MP4} from 'mediabunny';
import {expect, getDevice, test} from '../support/browser';
import {createSolidJpeg} from '../support/createSolidJpeg';
import {
  createAndSaveVideo,
  openAppWithData,
  openTripAction,
  stubVideoExport,
  waitUntilVideoIsPrepared,
} from '../support/playbackBrowser';
import {generateWalk, saveTripWithPhotos} from '../support/playbackTrips';

test.use({reducedMotion: 'reduce'});

const MAGENTA = [255, 0, 255];
const BLUE = [0, 0, 255];
const ROUTE_COLOR = [0xe8, 0x49, 0x1d];

/** Decodes the frame at each of `timesS`, and counts its pixels that have about `color`. */
function countPixels(
  page: Page,
  uri: string,
  timesS: number[],
  color: number[],
): Promise<number[]> {
  return page.evaluate(
    async input => {
      const video = document.createElement('video');
      video.src = URL.createObjectURL(await (await fetch(input.uri)).blob());
      await new Promise(resolve => (video.onloadeddata = resolve));
      const context = new OffscreenCanvas(1080, 1920).getContext('2d', {willReadFrequently: true})!;
      const counts = [];
      for (const timeS of input.timesS) {
        video.currentTime = timeS;
        await new Promise(resolve => (video.onseeked = resolve));
        context.drawImage(video, 0, 0);
        const {data} = context.getImageData(0, 0, 1080, 1920);
        let count = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          count += Number(
            input.color.every((value, index) => Math.abs(data[offset + index] - value) < 48),
          );
        }
        counts.push(count);
      }
      return counts;
    },
    {uri, timesS, color},
  );
}

test('acceptance 10: a trip with photos becomes a 1080×1920 MP4 in the photo library', async ({
  page,
}, testInfo) => {
  test.setTimeout(1_000_000);
  await openAppWithData(page, container =>
    saveTripWithPhotos(container, generateWalk(1500), {title: 'Morning walk'}, [
      {caption: 'Chosen', jpegBase64: createSolidJpeg(MAGENTA), timeFraction: 0.5},
      {caption: 'Left out', jpegBase64: createSolidJpeg(BLUE), timeFraction: 0.6},
    ]),
  );
  await openTripAction(page, 'Morning walk', 'Make a video');
  await page.getByRole('checkbox', {name: 'Photo: Left out'}).click();
  await expect(page.getByRole('button', {name: 'Create video · 18 s'})).toBeVisible();

  const uri = await createAndSaveVideo(page);

  const bytes = Buffer.from(uri.split(',')[1], 'base64');
  writeFileSync(testInfo.outputPath('video.mp4'), bytes);
  const input = new Input({source: new BufferSource(bytes), formats: [MP4]});
  const track = (await input.getPrimaryVideoTrack())!;
  expect([track.codec, track.displayWidth, track.displayHeight]).toEqual(['avc', 1080, 1920]);
  expect((await track.computePacketStats()).packetCount).toBe(540);
  expect(await input.computeDuration()).toBeCloseTo(18, 1);

  const [atStart, early, later] = await countPixels(page, uri, [3.1, 4.5, 5.5], ROUTE_COLOR);
  expect(early).toBeGreaterThan(atStart + 1000);
  expect(later).toBeGreaterThan(early + 1000);

  const [beforePhoto, duringPhoto] = await countPixels(page, uri, [4.5, 8.5], MAGENTA);
  expect(beforePhoto).toBe(0);
  expect(duringPhoto).toBeGreaterThan(400_000);
  expect(await countPixels(page, uri, [10.5, 12, 17.5], BLUE)).toEqual([0, 0, 0]);

  await page.getByRole('button', {name: 'Share', exact: true}).click();
  await expect
    .poll(async () => (await getDevice(page)).sharedContents.map(({title}) => title))
    .toEqual(['Morning walk']);
});

test('Edit asks before it discards a video whose share sheet was dismissed', async ({page}) => {
  await openAppWithData(
    page,
    container => saveTripWithPhotos(container, generateWalk(1500), {title: 'Morning walk'}, []),
    {device: {isOnline: false}},
  );
  await openTripAction(page, 'Morning walk', 'Make a video');
  await waitUntilVideoIsPrepared(page);
  await stubVideoExport(page);
  await page.evaluate(() => void (window.services.share.open = async () => 'dismissed'));
  await page.getByRole('button', {name: /^Create video/}).click();

  await page.getByRole('button', {name: 'Share', exact: true}).click();
  await page.getByRole('button', {name: 'Edit'}).click();

  await expect(page.getByText('Discard this video?')).toBeVisible();
});
