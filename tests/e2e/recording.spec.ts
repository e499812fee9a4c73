import {generateSampleRoute} from '../../dev/routes/sampleRoutes';
import {
  clickButton,
  expect,
  getDevice,
  openApp,
  openTab,
  setDevice,
  test,
} from '../support/browser';
import {START_TIME} from '../support/builders';
import {
  finishRecording,
  openRecordTab,
  pickGpxFile,
  playTrack,
  startRecording,
} from '../support/recordingBrowser';
import {serializeGpx} from '../support/serializeGpx';

test('acceptance 4: a 1 km walk recorded offline in the background saves with its stop', async ({
  page,
  context,
}) => {
  await openApp(page);
  await openRecordTab(page);
  await expect(page.locator('[data-map-state=loading]:visible')).toHaveCount(0);
  await context.setOffline(true);
  await startRecording(page, 'Walking');

  await setDevice(page, {isForeground: false});
  await playTrack(page, generateSampleRoute('1 km walk with a stop'), 20_000);
  await setDevice(page, {isForeground: true});
  await finishRecording(page);

  await page.getByRole('tab', {name: 'Stats'}).click();
  await expect(page.getByRole('group', {name: 'Distance 1.0 km'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Stops 1', exact: true})).toBeVisible();
});

test('a reload during a recording offers Resume, and keeps the distance', async ({page}) => {
  await openApp(page);
  await openRecordTab(page);
  await startRecording(page, 'Walking');
  await playTrack(page, generateSampleRoute('1 km walk with a stop'));
  await expect(page.getByRole('group', {name: /^Distance 1\.0\d km/})).toBeVisible();

  await page.reload();
  await page.getByLabel('Playback rate').selectOption('0', {force: true});
  await clickButton(page, 'Resume');

  await expect(page.getByText('Recording · Walking')).toBeVisible();
  await expect(page.getByRole('group', {name: /^Distance 1\.0\d km/})).toBeVisible();
});

test('an imported GPX file can be trimmed and exported', async ({page}) => {
  const track = generateSampleRoute('1 km walk with a stop', START_TIME);
  await openApp(page);
  await openTab(page, 'Journal');
  await pickGpxFile(
    page,
    'Import GPX',
    serializeGpx({title: 'Old town', activity: 'walking'}, track),
  );
  await clickButton(page, 'Add to journal');

  await clickButton(page, 'More actions');
  await clickButton(page, 'Trim');
  const endSlider = page.getByRole('group', {name: 'End', exact: true});
  await endSlider.click();
  await expect(page.getByRole('group', {name: /^New distance 0\.[45]\d km/})).toBeVisible();
  await clickButton(page, 'Save');
  await clickButton(page, 'Trim trip');
  await page.getByRole('tab', {name: 'Stats'}).click();
  await expect(page.getByRole('group', {name: /^Distance 0\.[45]\d km/})).toBeVisible();

  await clickButton(page, 'More actions');
  await clickButton(page, /^Export GPX/);
  await expect
    .poll(async () => (await getDevice(page)).sharedContents)
    .toMatchObject([{title: 'Old town', mimeType: 'application/gpx+xml'}]);
});
