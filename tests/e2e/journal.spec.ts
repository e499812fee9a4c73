import type {Page} from '@playwright/test';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {expect, getButton, openApp, openTab, test} from '../support/browser';
import {START_TIME} from '../support/builders';
import {
  addLibraryPhotos,
  dragPanel,
  getMarkerPosition,
  openTrip,
  selectTrips,
} from '../support/journal';
import {buildPhoto} from '../support/photos';
import {seedApp} from '../support/seedApp';
import {ORIGIN, saveStraightTrip} from '../support/straightTrips';

// The phone is far from the trips' own time zone.
test.use({timezoneId: 'Asia/Tokyo'});

async function openJournal(page: Page) {
  await openApp(page, {device: {isOnline: false}});
  await seedApp(page, async container => {
    await saveStraightTrip(container, {title: 'Short ride', distanceM: 3_000});
    await saveStraightTrip(container, {
      title: 'Long ride',
      distanceM: 5_000,
      startAt: START_TIME + 3_600_000,
    });
  });
  await openTab(page, 'Journal');
}

function getStat(page: Page, name: string) {
  return page.getByRole('group', {name: new RegExp(`^${name}`)});
}

test('acceptance 6: a photo without GPS appears at the route point of its capture time', async ({
  page,
}) => {
  await openJournal(page);
  await openTrip(page, 'Short ride');
  await openTab(page, 'Moments');

  await addLibraryPhotos(page, [
    buildPhoto({dateTimeOriginal: '2026:09:12 10:04:00'}),
    Buffer.from('text'),
  ]);

  await expect(page.getByText("Added 1 photo. We couldn't read 1 photo.")).toBeVisible();
  await expect(page.getByText('10:04 · 1.2 km')).toBeVisible();
  const position = await getMarkerPosition(page, 'Photo');
  expect(computeDistanceM(ORIGIN, position)).toBeCloseTo(1_200, 0);
});

test('acceptance 7: trips of 3 km and 5 km combine into a journey of 8 km', async ({page}) => {
  await openJournal(page);
  await selectTrips(page, ['Long ride', 'Short ride']);

  await getButton(page, 'Combine into journey').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Two rides');
  await getButton(page, 'Create journey').click();

  await expect(getStat(page, 'Distance 8.0 km')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Two rides, Journey · 2 trips, 12 Sep, 8.0 km')).toBeVisible();
  await expect(getButton(page, /^Short ride/)).toBeHidden();
});

test('acceptance 11: a deleted trip leaves the journal and the Insights totals', async ({page}) => {
  await openJournal(page);
  await getButton(page, 'Open insights').click();
  await expect(getStat(page, 'Distance 8.0 km')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTrip(page, 'Short ride');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /^Long ride/)).toBeVisible();
  await expect(getButton(page, /^Short ride/)).toBeHidden();
  await getButton(page, 'Open insights').click();
  await expect(getStat(page, 'Distance 5.0 km')).toBeVisible();
});

test('scrubbing a chart moves a marker along the route', async ({page}) => {
  await openJournal(page);
  await openTrip(page, 'Short ride');
  await openTab(page, 'Stats');
  const chart = page.getByRole('img', {name: /^Elevation chart/});
  const marker = page.getByRole('img', {name: 'Position on the chart'});
  await chart.hover();
  await page.mouse.down();
  // The mean of the last five points, which climb from 426 m to 430 m.
  await expect(chart).toHaveAccessibleName('Elevation chart, 428 m at 1.5 km');
  await expect(marker).toBeVisible();

  await page.mouse.move(389, (await chart.boundingBox())!.y + 10);

  await expect(chart).toHaveAccessibleName(/ at 3\.0 km$/);
  const finish = page.locator('[data-position][aria-label=Finish]');
  const getCenterY = async (locator: typeof marker) => {
    const {y, height} = (await locator.boundingBox())!;
    return y + height / 2;
  };
  await expect
    .poll(async () => Math.abs((await getCenterY(marker)) - (await getCenterY(finish))))
    .toBeLessThan(2);
  await page.mouse.up();
  await expect(marker).toBeHidden();
});

test('a named place is added, renamed and deleted', async ({page}) => {
  await openJournal(page);
  await openTrip(page, 'Short ride');
  await openTab(page, 'Moments');
  await getButton(page, 'Add a place').click();
  await getButton(page, 'Name this place').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Bakery');
  await getButton(page, 'Save').click();
  await getButton(page, 'Options for Place: Bakery').click();
  await getButton(page, 'Rename place').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Café <b>Rigi</b>');
  await getButton(page, 'Save').click();

  await getButton(page, 'Options for Place: Café <b>Rigi</b>').click();
  await getButton(page, 'Delete place').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', {name: 'No moments yet'})).toBeVisible();
});

test('dragging the panel up gives its content the rest of the screen', async ({page}) => {
  await openJournal(page);
  await openTrip(page, 'Short ride');

  await dragPanel(page, 0);

  await expect
    .poll(() => page.getByTestId('map-panel').boundingBox())
    .toEqual({x: 0, y: 135, width: 390, height: 709});
});
