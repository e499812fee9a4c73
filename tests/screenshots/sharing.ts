import {TEST_LOGINS} from '../../dev/seed/testLogins';
import {
  addresses,
  captureScreen,
  expect,
  getButton,
  openApp,
  openTab,
  setDevice,
  test,
} from '../support/browser';
import {signIn, submitSignIn} from '../support/signIn';
import {createLogin} from '../support/testUsers';

test('Explore as a guest', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Explore');
  await getButton(page, /^Klausen Pass/).waitFor();
  await captureScreen(page, 'discover-map');
  await getButton(page, 'Show Through the Lavaux vineyards').click();
  await captureScreen(page, 'discover-selected');
  await getButton(page, 'Country').click();
  await captureScreen(page, 'discover-country');
  await page.getByLabel('Search countries').fill('nor');
  await page.getByRole('radio', {name: 'Norway'}).click();
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'discover-no-match');
  await getButton(page, 'Clear filters').click();
  await getButton(page, 'Show trips as a list').click();
  await getButton(page, /^Save to favorites: Klausen/).waitFor();
  await captureScreen(page, 'discover-list');

  await openTab(page, 'Feed');
  await captureScreen(page, 'feed-signed-out');
  await openTab(page, 'Saved');
  await captureScreen(page, 'saved-empty');
  await openTab(page, 'Discover');
  await getButton(page, /^Save to favorites: Klausen/).click();
  await getButton(page, /^Remove from saved: Klausen/).waitFor();
  await openTab(page, 'Saved');
  await getButton(page, /^Klausen Pass/).waitFor();
  await captureScreen(page, 'saved');
  await page.route('**/cards/discover', route => route.abort());
  await openTab(page, 'Discover');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'discover-error');
  await setDevice(page, {isOnline: false});
  await captureScreen(page, 'discover-offline');
  await setDevice(page, {isOnline: true, incomingUrl: `${addresses.apiUrl}/t/unknown`});
  await page.getByText("This trip isn't available").waitFor();
  await captureScreen(page, 'shared-trip-unavailable');
});

test('feed, a shared trip and friends', async ({page}) => {
  await openApp(page);
  await signIn(page, TEST_LOGINS[0]);
  await openTab(page, 'Explore');
  await getButton(page, /^Klausen Pass/).waitFor();
  await captureScreen(page, 'feed');

  await getButton(page, /^Klausen Pass/).click();
  await getButton(page, 'Replay').waitFor();
  await captureScreen(page, 'shared-trip');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'shared-trip-menu');
  await getButton(page, 'Report this trip').click();
  await captureScreen(page, 'shared-trip-report');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Back').click();

  await getButton(page, /^To the bakery/).click();
  await page.getByText('The route is hidden').waitFor();
  await captureScreen(page, 'shared-trip-no-route');
  await getButton(page, 'Back').click();

  await getButton(page, 'Open friends').click();
  await getButton(page, 'Accept: Clara Niemi').waitFor();
  await captureScreen(page, 'friends');
  await page.getByLabel('Search by name or handle').fill('mull');
  await expect(getButton(page, 'Accept: Clara Niemi')).toBeHidden();
  await captureScreen(page, 'friends-search');
});

test('the Sharing tab', async ({page}) => {
  await openApp(page, {hasSampleJournal: true});
  await openTab(page, 'Journal');
  await getButton(page, /^Over the Alps/).click();
  await openTab(page, 'Sharing');
  await page.getByText('exactly as they are shown').waitFor();
  await captureScreen(page, 'sharing-guest');

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, await createLogin());
  await expect(page.getByRole('radio', {name: 'Private'})).toBeChecked();
  await expect(page.getByText('Change pending')).toBeHidden();
  await setDevice(page, {isOnline: false});
  await page.getByRole('radio', {name: 'Public'}).click();
  await page.getByText('Change pending').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sharing-pending');
  await setDevice(page, {isOnline: true});
  await getButton(page, 'Share link').click();
  await getButton(page, 'Revoke link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sharing-link');

  await getButton(page, /^See what others see/).click();
  await captureScreen(page, 'sharing-preview');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', {name: 'Private'}).click();
  await getButton(page, /^Share as photos/).click();
  await expect(getButton(page, 'Share 2 images')).toBeEnabled();
  await captureScreen(page, 'share-photos');
  await page.getByRole('checkbox', {checked: true}).click();
  await expect(getButton(page, 'Share 1 image')).toBeEnabled();
  await page.getByRole('img', {name: /^Summary card/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-photos-card');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Explore');
  await getButton(page, 'Find friends').waitFor();
  await captureScreen(page, 'feed-empty');
  await getButton(page, 'Find friends').click();
  await getButton(page, 'Send my handle').waitFor();
  await captureScreen(page, 'friends-empty');
});
