import {captureScreen, expect, openApp, setDevice, test} from '../support/browser';
import {createSolidJpeg} from '../support/createSolidJpeg';
import {
  openAppWithData,
  openTripAction,
  seekTo,
  stubVideoExport,
  waitUntilVideoIsPrepared,
} from '../support/playbackBrowser';
import {generateWalk, saveTripWithPhotos} from '../support/playbackTrips';

test.use({reducedMotion: 'reduce'});

test('replay and video maker', async ({page}) => {
  await openApp(page, {hasSampleJournal: true});
  await openTripAction(page, 'Over the Alps to Cortina', 'Replay');
  await seekTo(page, 'Timeline', 0.5);
  await captureScreen(page, 'replay');
  await page.getByRole('button', {name: 'Follow the marker'}).click();
  await captureScreen(page, 'replay-following');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: 'Make a video'}).click();
  await waitUntilVideoIsPrepared(page);
  await captureScreen(page, 'video-opening');
  await seekTo(page, 'Preview position', 0.28);
  await captureScreen(page, 'video-photo');
  await page.getByRole('switch', {name: 'Hide start and finish'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'video-options');
});

test('video maker states', async ({page}) => {
  await openAppWithData(
    page,
    container =>
      saveTripWithPhotos(
        container,
        generateWalk(700),
        {title: 'To the bakery and on to the station with the whole family in tow'},
        [
          {caption: 'Sky', jpegBase64: createSolidJpeg([120, 170, 220]), timeFraction: 0.3},
          {caption: 'Lost', jpegBase64: null, timeFraction: 0.6},
        ],
      ),
    {device: {isOnline: false}},
  );
  await openTripAction(page, 'To the bakery', 'Make a video');
  await expect(page.getByText('No route left to show')).toBeVisible();
  await captureScreen(page, 'video-too-short');
  await page.getByRole('switch', {name: 'Hide start and finish'}).click();
  await waitUntilVideoIsPrepared(page);
  await captureScreen(page, 'video-offline');

  // The screens are the subject here, so the encoder stalls after a few frames.
  await page.evaluate(() => {
    const {videoEncoder, device} = window.services;
    videoEncoder.appendFrame = (_jpeg, timestampUs) =>
      new Promise(resolve =>
        timestampUs < 400_000 ? resolve() : device.subscribe(() => resolve()),
      );
  });
  await page.getByRole('button', {name: /^Create video/}).click();
  await expect(page.getByText('2 %')).toBeVisible();
  await captureScreen(page, 'video-rendering');
  await setDevice(page, {isForeground: false});
  await setDevice(page, {isForeground: true});
  await captureScreen(page, 'video-interrupted');

  await stubVideoExport(page);
  await page.evaluate(() => window.services.videoState.setState({isLibraryAllowed: false}));
  await page.getByRole('button', {name: /^Create video/}).click();
  await expect(page.getByText('Your video is ready')).toBeVisible();
  await captureScreen(page, 'video-finished');
  await page.getByRole('button', {name: 'Save to photos'}).click();
  await captureScreen(page, 'video-library-denied');
  await page.getByRole('button', {name: 'Edit'}).click();
  await expect(page.getByText('Discard this video?')).toBeVisible();
  await captureScreen(page, 'video-discard');
});
