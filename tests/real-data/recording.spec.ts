import {readFileSync} from 'node:fs';
import {parseGpx} from '@/domain/gpx/gpxParser';
import {clickButton, expect, openApp, test} from '../support/browser';
import {getRealDataPath} from '../support/realData';
import {
  finishRecording,
  openRecordTab,
  playTrack,
  startRecording,
} from '../support/recordingBrowser';

test('the Big Sur ride, replayed through the Record screen, is 123 km in the Journal', async ({
  page,
}) => {
  const {track} = parseGpx(readFileSync(getRealDataPath('tracks/cycle_us_big_sur.gpx')));
  await openApp(page);
  await openRecordTab(page);
  await startRecording(page, 'Cycling');

  await playTrack(page, track, 3_600_000);
  await finishRecording(page);

  await clickButton(page, 'Back');
  await expect(page.getByRole('button', {name: / ride.*123 km/})).toBeVisible();
});
