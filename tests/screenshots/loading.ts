import {
  addresses,
  captureScreen,
  getButton,
  openApp,
  openDrawerItem,
  openTab,
  setDevice,
  test,
} from '../support/browser';
import {signIn} from '../support/signIn';

const stallRequest = () => {};

test('stations and shared trips that are loading', async ({page}) => {
  await page.route(`${addresses.apiUrl}/**`, stallRequest);
  await openApp(page);
  await captureScreen(page, 'loading-charging-map');
  await getButton(page, 'List').click();
  await captureScreen(page, 'loading-charging-list');
  await openTab(page, 'Explore');
  await captureScreen(page, 'loading-discover');
  await setDevice(page, {incomingUrl: 'wayvolt://station/unknown'});
  await captureScreen(page, 'loading-station');
  await setDevice(page, {incomingUrl: 'wayvolt://t/unknown'});
  await captureScreen(page, 'loading-shared-trip');
});

test('a feed and friends that are loading', async ({page}) => {
  await openApp(page);
  await page.route(/\/api\/(cards|friends)/, stallRequest);
  await signIn(page);
  await openTab(page, 'Explore');
  await openTab(page, 'Feed');
  await captureScreen(page, 'loading-feed');
  await openDrawerItem(page, 'Friends');
  await captureScreen(page, 'loading-friends');
});
