import {randomUUID} from 'node:crypto';
import {signIn} from '../support/signIn';
import {
  addVirtualAuthenticator,
  getLastButton,
  requestEmailCode,
  submitCode,
} from '../support/accountPages';
import {captureScreen, expect, openApp, openDrawerItem, setDevice, test} from '../support/browser';

test('sign-in steps and the account', async ({page}) => {
  await addVirtualAuthenticator(page);
  await openApp(page, {hasSampleJournal: true, settings: {uploadsPhotosOnWifiOnly: true}});
  await setDevice(page, {isWifi: false});
  await page.getByRole('button', {name: 'Open menu'}).click();
  await captureScreen(page, 'account-drawer-guest');
  await getLastButton(page, 'Sign in').click();
  await captureScreen(page, 'account-sign-in');
  await page.getByLabel('E-mail', {exact: true}).fill('mia@example.com');
  await page.getByLabel('Password', {exact: true}).fill('wrong password');
  await getLastButton(page, 'Sign in').click();
  await expect(page.getByText(/don't match/)).toBeVisible();
  await captureScreen(page, 'account-sign-in-error');

  await getLastButton(page, 'Create account').click();
  await getLastButton(page, 'Create account').click();
  await captureScreen(page, 'account-sign-up');
  await getLastButton(page, 'Back').click();
  await getLastButton(page, 'Forgot password?').click();
  await captureScreen(page, 'account-reset');
  await getLastButton(page, 'Send link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'account-reset-sent');
  await getLastButton(page, 'Back to sign in').click();
  await getLastButton(page, 'Get a code by text').click();
  await setDevice(page, {isOnline: false});
  await captureScreen(page, 'account-phone-offline');
  await setDevice(page, {isOnline: true});
  await getLastButton(page, 'Back').click();

  const code = await requestEmailCode(page, `mia.${randomUUID().slice(0, 4)}@example.com`);
  await captureScreen(page, 'account-code');
  await submitCode(page, code);
  await expect(getLastButton(page, 'Add to my account')).toBeVisible();
  await captureScreen(page, 'account-move-guest-data');
  await getLastButton(page, 'Add to my account').click();

  await openDrawerItem(page, 'Account');
  await page.getByRole('button', {name: /^Add a passkey/}).click();
  await getLastButton(page, 'Edit profile').click();
  await page.getByLabel('Name', {exact: true}).fill('Mia Brunner');
  await page.getByLabel('Handle').fill('anna');
  await getLastButton(page, 'Save').click();
  await expect(page.getByText('Someone else has this handle')).toBeVisible();
  await captureScreen(page, 'account-edit-profile');
  await page.getByLabel('Handle').fill(`mia_${randomUUID().slice(0, 4)}`);
  await getLastButton(page, 'Save').click();
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await captureScreen(page, 'account-waiting-for-wifi');
  await getLastButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await getLastButton(page, 'Cancel').click();

  await page.evaluate(() => window.services.accountOutcomes.setState({media: 'refusing'}));
  await setDevice(page, {isWifi: true});
  await expect(page.getByText("Sync didn't finish")).toBeVisible();
  await getLastButton(page, 'Edit profile').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-sync-failed');
  await page.evaluate(() => window.services.accountOutcomes.setState({media: 'available'}));
  await getLastButton(page, 'Sync now').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'account');
  await getLastButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
  await getLastButton(page, 'Keep my account').click();
  await getLastButton(page, 'Back').click();
  await page.getByRole('button', {name: 'Open menu'}).click();
  await captureScreen(page, 'account-drawer');
});

test('deleting an Apple account', async ({page}) => {
  const oauthEmail = `${randomUUID().slice(0, 10)}@privaterelay.appleid.com`;
  await openApp(page);
  await page.evaluate(state => window.services.accountOutcomes.setState(state), {oauthEmail});
  await openDrawerItem(page, 'Sign in');
  await getLastButton(page, 'Continue with Apple').click();
  await openDrawerItem(page, 'Account');
  await getLastButton(page, 'Delete account').click();
  await page.getByRole('switch', {name: "I know this can't be undone"}).click();
  await captureScreen(page, 'account-delete-apple');
  await page.evaluate(() => window.services.accountOutcomes.setState({oauth: 'cancelled'}));
  await getLastButton(page, 'Delete for good').click();
  await expect(getLastButton(page, 'Delete anyway')).toBeVisible();
  await captureScreen(page, 'account-delete-apple-unconfirmed');
});

test('an unverified, offline and expired account', async ({page}) => {
  await openApp(page);
  await signIn(page);
  await openDrawerItem(page, 'Account');
  await expect(page.getByText('Confirm your e-mail')).toBeVisible();
  await setDevice(page, {isOnline: false});
  await captureScreen(page, 'account-unverified-offline');
  await page.evaluate(() => window.services.auth.signOut());
  await captureScreen(page, 'account-session-expired');
  await getLastButton(page, 'Sign out').click();
  await getLastButton(page, 'Yes, sign out').click();
  await captureScreen(page, 'account-signed-out');
});
