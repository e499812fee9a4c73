import {createDevice} from '../../dev/fakes/core/deviceState';
import {generateSampleRoute} from '../../dev/routes/sampleRoutes';
import {
  captureScreen,
  clickButton,
  expect,
  openApp,
  openDrawerItem,
  openTab,
  setDevice,
  test,
} from '../support/browser';
import {START_TIME} from '../support/builders';
import {openRecordTab, pickGpxFile, playTrack} from '../support/recordingBrowser';
import {serializeGpx} from '../support/serializeGpx';

const {permissions} = createDevice().getState();

test('record', async ({page}) => {
  const [drive] = generateSampleRoute('Drive to Bern');
  await openApp(page, {
    hasSampleJournal: true,
    device: {permissions: {...permissions, location: 'blocked'}},
  });
  await openRecordTab(page);
  await expect(page.getByText("We can't see your location")).toBeVisible();
  await captureScreen(page, 'record-denied');

  await setDevice(page, {permissions: {...permissions, backgroundLocation: 'requestable'}});
  await page.getByRole('radio', {name: 'Ioniq 5'}).click();
  await expect(page.getByText('GPS good')).toBeVisible();
  await captureScreen(page, 'record-ready');
  await clickButton(page, 'Start');
  await captureScreen(page, 'record-always');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Skip');
  await expect(page.getByRole('button', {name: 'Pause'})).toBeVisible();

  await playTrack(page, [drive.slice(0, 4_200)]);
  await captureScreen(page, 'record-running');
  await clickButton(page, 'Pause');
  await playTrack(page, [drive.slice(4_200, 4_220)]);
  await captureScreen(page, 'record-paused-moving');
  await setDevice(page, {isStorageFull: true});
  await clickButton(page, 'Resume');
  await captureScreen(page, 'record-save-failed');
  await setDevice(page, {isStorageFull: false});
  await clickButton(page, 'Retry');

  await clickButton(page, 'Stop');
  await captureScreen(page, 'record-finish');
  await clickButton(page, 'Keep going');
  await openTab(page, 'Journal');
  await captureScreen(page, 'record-bar');

  await page.reload();
  await expect(page.getByText('Your trip is safe')).toBeVisible();
  await captureScreen(page, 'record-recovery');
});

test('import and trim', async ({page}) => {
  const title = 'From the main station along the Limmat valley to old Baden';
  const track = generateSampleRoute('Ride to Baden', START_TIME);
  await openApp(page);
  await openDrawerItem(page, 'Settings');
  await clickButton(page, /^Import from Apple Health/);
  await expect(page.getByText('2 imported')).toBeVisible();
  await captureScreen(page, 'import-health');
  await clickButton(page, 'Done');

  await pickGpxFile(page, /^Import a GPX file/, '<gpx><trk><trkpt lat="1" lon="1"/></trk></gpx>');
  await captureScreen(page, 'import-gpx-error');
  await pickGpxFile(page, 'Choose another file', serializeGpx({title, activity: 'cycling'}, track));
  await expect(page.getByText(title)).toBeVisible();
  await captureScreen(page, 'import-gpx-review');
  await clickButton(page, 'Add to journal');

  await clickButton(page, 'More actions');
  await clickButton(page, /^Change activity/);
  await captureScreen(page, 'trip-change-activity');
  await clickButton(page, 'Trim');
  await page
    .getByRole('group', {name: 'Start', exact: true})

    .click({position: {x: 60, y: 20}});
  await captureScreen(page, 'trip-trim');

  // A track read that never ends keeps each task at its start.
  await page.evaluate(() => void (window.services.storage.getMany = () => new Promise(() => {})));
  await clickButton(page, 'Save');
  await clickButton(page, 'Trim trip');
  await expect(page.getByRole('progressbar', {name: 'Trimming the trip'})).toBeVisible();
  await captureScreen(page, 'trip-trim-progress');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await clickButton(page, 'More actions');
  await clickButton(page, /^Export GPX/);
  await captureScreen(page, 'trip-export-progress');
});
