import {readdirSync, readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {extractUsableTrack} from '@/domain/gpx/extractUsableTrack';
import {parseGpx} from '@/domain/gpx/gpxParser';
import {expect, test} from '../support/browser';
import {
  openAppWithData,
  openTripAction,
  seekTo,
  waitUntilVideoIsPrepared,
} from '../support/playbackBrowser';
import {saveTripWithPhotos} from '../support/playbackTrips';
import {getRealDataPath} from '../support/realData';

test.use({reducedMotion: 'reduce', deviceScaleFactor: 2});

const WALK = {
  fileName: 'walk_si_cerknica_segments',
  title: 'Around Lake Cerknica',
  activity: 'walking',
  durationS: 22,
} as const;
const RIDE = {
  fileName: 'cycle_us_big_sur',
  title: 'Big Sur',
  activity: 'cycling',
  durationS: 24,
} as const;
const DRIVE = {
  fileName: 'drive_us_montana_minnesota',
  title: 'Montana to Minnesota in two long days',
  activity: 'driving',
  durationS: 26,
} as const;

const FRAME_FRACTIONS = [0.01, 0.35, 0.52, 0.99];

async function openRealTrip(
  page: Page,
  {fileName, title, activity}: typeof WALK | typeof RIDE | typeof DRIVE,
) {
  const track = extractUsableTrack(
    parseGpx(readFileSync(getRealDataPath(`tracks/${fileName}.gpx`))),
  );
  const photos = readdirSync(getRealDataPath('photos'))
    .filter(name => !/^(big_sur|rome)/.test(name))
    .slice(0, 2)
    .map((name, index) => ({
      caption: index === 0 ? 'Worth every minute' : '',
      jpegBase64: readFileSync(getRealDataPath(`photos/${name}`), 'base64'),
      timeFraction: 0.3 + 0.55 * index,
    }));
  await openAppWithData(page, container =>
    saveTripWithPhotos(container, track, {title, activity}, photos),
  );
}

for (const trip of [WALK, RIDE, DRIVE]) {
  test(`${trip.fileName} makes a video of ${trip.durationS} s in every map style`, async ({
    page,
  }) => {
    test.setTimeout(600_000);
    await openRealTrip(page, trip);
    await openTripAction(page, trip.title, 'Make a video');
    for (const mapStyle of ['Standard', 'Satellite', 'Dark']) {
      await page.getByRole('radio', {name: mapStyle}).click();
      await waitUntilVideoIsPrepared(page);
      await expect(page.getByText("The map didn't load")).toBeHidden();
      for (const [index, fraction] of FRAME_FRACTIONS.entries()) {
        await seekTo(page, 'Preview position', fraction);
        const path = `build/video-frames/${trip.fileName}.${mapStyle}.${index}.png`;
        await page.getByRole('img', {name: 'Video preview'}).screenshot({path});
      }
    }
    await expect(
      page.getByRole('button', {name: `Create video · ${trip.durationS} s`}),
    ).toBeVisible();
  });
}

test('the 1,595 km drive replays to its end', async ({page}) => {
  await openRealTrip(page, DRIVE);
  await openTripAction(page, DRIVE.title, 'Replay');
  await seekTo(page, 'Timeline', 0.9);
  await page.screenshot({path: 'build/video-frames/replay.png'});
  await page.getByRole('button', {name: 'Play', exact: true}).click();

  await expect(page.getByRole('slider', {name: 'Timeline'})).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await expect(page.getByRole('group', {name: /^Distance 1,59\d km/})).toBeVisible();
});
