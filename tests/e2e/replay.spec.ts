import {expect, test} from '../support/browser';
import {createSolidJpeg} from '../support/createSolidJpeg';
import {openAppWithData, openTripAction, seekTo} from '../support/playbackBrowser';
import {generateWalk, saveTripWithPhotos} from '../support/playbackTrips';

test('a replay plays, follows a drag on the timeline and shows the photo there', async ({page}) => {
  await openAppWithData(page, container =>
    saveTripWithPhotos(container, generateWalk(3000), {title: 'Morning walk'}, [
      {caption: 'The bridge', jpegBase64: createSolidJpeg([90, 140, 200]), timeFraction: 0.74},
    ]),
  );
  await openTripAction(page, 'Morning walk', 'Replay');
  const timeline = page.getByRole('slider', {name: 'Timeline'});
  const marker = page.getByRole('img', {name: 'Replay position'});
  await expect(timeline).not.toHaveAttribute('aria-valuenow', '0');
  await page.getByRole('button', {name: 'Pause'}).click();

  await seekTo(page, 'Timeline', 0.25);
  await expect(timeline).toHaveAttribute('aria-valuetext', '10:11');
  const markerBox = (await marker.boundingBox())!;

  const {x, y, width} = (await timeline.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 0.75 * width, y + 40, {steps: 5});
  await page.mouse.up();

  await expect(timeline).toHaveAttribute('aria-valuenow', '75');
  await expect(page.getByRole('status', {name: 'Photo: The bridge'})).toBeVisible();
  expect((await marker.boundingBox())!.x).toBeGreaterThan(markerBox.x + 100);
});
