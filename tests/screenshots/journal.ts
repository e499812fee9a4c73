import {generateLandscape} from '../../dev/sample/generateLandscape';
import {captureScreen, expect, getButton, openApp, openTab, test} from '../support/browser';
import {buildTrip} from '../support/builders';
import {addLibraryPhotos, dragPanel, openTrip, selectTrips} from '../support/journal';
import {seedApp} from '../support/seedApp';

test('empty journal, and a trip whose route is not downloaded', async ({page}) => {
  await openApp(page, {device: {isOnline: false}});
  await openTab(page, 'Journal');
  await captureScreen(page, 'journal-empty');

  const trip = buildTrip({
    summary: {chunkCount: 1, bounds: {south: 47.2, west: 8.5, north: 47.4, east: 8.8}},
  });
  await seedApp(page, ({repositories}) => repositories.trips.create(trip));
  await openTab(page, 'Journal');
  await openTrip(page, trip.title);
  await openTab(page, 'Stats');
  await captureScreen(page, 'trip-offline');
});

test('journal, trip detail and moments', async ({page}) => {
  test.slow();
  await openApp(page, {hasSampleJournal: true});
  await openTab(page, 'Journal');

  await test.step('list', async () => {
    await expect(page.getByRole('heading', {name: 'September 2026'})).toBeVisible();
    await expect(page.getByTestId('thumbnail-renderer')).toHaveCount(0, {timeout: 120_000});
    await captureScreen(page, 'journal');
    await getButton(page, 'Search').click();
    await page.getByRole('textbox', {name: 'Search trips'}).fill('sahara');
    await captureScreen(page, 'journal-no-matches');
    await getButton(page, 'Cancel').click();
    await selectTrips(page, ['Rigi ridge at sunrise', 'Around the lake']);
    await captureScreen(page, 'journal-selection');
    await getButton(page, 'Combine into journey').click();
    await captureScreen(page, 'journal-new-journey');
    await getButton(page, 'Close').click();
    await getButton(page, 'Cancel selection').click();
  });

  await test.step('journey', async () => {
    await openTrip(page, 'Over the Alps to Cortina');
    await expect(page.getByRole('heading', {name: 'Along the route'})).toBeAttached();
    await captureScreen(page, 'trip-map');
    await getButton(page, 'Add a trip').click();
    await captureScreen(page, 'trip-add-part');
    await getButton(page, 'Close').click();
    await captureScreen(page, 'trip-parts');
    await openTab(page, 'Stats');
    await captureScreen(page, 'trip-stats');
    await dragPanel(page, 0);
    await captureScreen(page, 'trip-stats-expanded');
    await page.getByRole('heading', {name: 'Stops'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'trip-stats-lists');
    await openTab(page, 'Moments');
    await captureScreen(page, 'trip-moments');
    await getButton(page, /^View Photo: First snow/).click();
    await captureScreen(page, 'trip-photo-viewer');
    await getButton(page, 'Close').click();
    await getButton(page, 'More actions').click();
    await captureScreen(page, 'trip-journey-menu');
    await getButton(page, 'Delete journey').click();
    await captureScreen(page, 'trip-delete-journey');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
  });

  await test.step('trip', async () => {
    await openTrip(page, 'Around the lake');
    await getButton(page, 'More actions').click();
    await captureScreen(page, 'trip-menu');
    await getButton(page, 'Edit title and notes').click();
    await page
      .getByRole('textbox', {name: 'Title'})
      .fill('Around the whole lake by the old coast road and the vineyard');
    await captureScreen(page, 'trip-edit');
    await getButton(page, 'Save').click();
    await openTab(page, 'Moments');
    await captureScreen(page, 'trip-moments-empty');
    await addLibraryPhotos(page, [generateLandscape('morning', 1), Buffer.from('not a photo')]);
    await getButton(page, 'Place on the route').scrollIntoViewIfNeeded();
    await captureScreen(page, 'trip-moments-unplaced');
    await getButton(page, 'Place on the route').click();
    await captureScreen(page, 'trip-place-moment');
  });
});
