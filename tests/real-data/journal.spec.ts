import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {extractUsableTrack} from '@/domain/gpx/extractUsableTrack';
import {parseGpx} from '@/domain/gpx/gpxParser';
import type {MomentPlacement} from '@/domain/moments/moment';
import type {Activity} from '@/domain/trips/trip';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import {captureScreen, expect, openApp, openTab, test} from '../support/browser';
import {addLibraryPhotos, openTrip} from '../support/journal';
import {getRealDataPath} from '../support/realData';
import {seedApp} from '../support/seedApp';

const BIG_SUR_POSITION = {lat: 36.35753, lon: -121.90277};
const BIG_SUR_PHOTOS = ['gps_offset', 'derived_no_gps_offset', 'derived_no_gps_no_offset'];

async function openRealTrip(page: Page, name: string, activity: Activity) {
  const track = extractUsableTrack(parseGpx(readFileSync(getRealDataPath(`tracks/${name}.gpx`))));
  await openApp(page, {device: {isOnline: false}});
  await seedApp(page, container =>
    saveTrackAsTrip(container, track, {title: name, activity, source: 'gpx'}),
  );
  await openTab(page, 'Journal');
  await openTrip(page, name);
}

function readPlacements(page: Page): Promise<MomentPlacement[]> {
  return page.evaluate(async () => {
    const {storage} = window.services;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith('guest/moments/'));
    return Object.values(await storage.getMany(keys)).map(
      text => JSON.parse(text!).fields.placement,
    );
  });
}

for (const timezoneId of ['America/Los_Angeles', 'Asia/Kolkata']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('all three Big Sur photos land within 50 m of where they were taken', async ({page}) => {
      await openRealTrip(page, 'cycle_us_big_sur', 'cycling');
      await openTab(page, 'Moments');

      await addLibraryPhotos(
        page,
        BIG_SUR_PHOTOS.map(name => readFileSync(getRealDataPath(`photos/big_sur_${name}.jpg`))),
      );

      await expect(page.getByText('Added 3 photos.', {exact: true})).toBeVisible();
      await expect(page.getByRole('button', {name: '3 photos'})).toBeVisible();
      const positions = await readPlacements(page);
      expect(positions.map(({placedBy}) => placedBy).sort()).toEqual(['gps', 'time', 'time']);
      expect(
        Math.max(...positions.map(position => computeDistanceM(position, BIG_SUR_POSITION))),
      ).toBeLessThan(50);
    });
  });
}

test('the 1,595 km drive opens with its charts', async ({page}) => {
  await openRealTrip(page, 'drive_us_montana_minnesota', 'driving');

  await openTab(page, 'Stats');

  await expect(page.getByRole('group', {name: /^Distance 1,59\d km/})).toBeVisible();
  await expect(page.getByRole('img', {name: /^(Elevation|Speed) chart/})).toHaveCount(2);
  await captureScreen(page, 'trip-stats-long-drive');
});
