import {randomUUID} from 'node:crypto';
import {signIn} from '../support/signIn';
import {
  addVirtualAuthenticator,
  getButton,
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
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'account-sign-in');
  await page.getByLabel('E-mail', {exact: true}).fill('mia@example.com');
  await page.getByLabel('Password', {exact: true}).fill('wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByText(/don't match/)).toBeVisible();
  await captureScreen(page, 'account-sign-in-error');

  await getButton(page, 'Create account').click();
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'account-sign-up');
  await getButton(page, 'Back').click();
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'account-reset');
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'account-reset-sent');
  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Get a code by text').click();
  await setDevice(page, {isOnline: false});
  await captureScreen(page, 'account-phone-offline');
  await setDevice(page, {isOnline: true});
  await getButton(page, 'Back').click();

  const code = await requestEmailCode(page, `mia.${randomUUID().slice(0, 4)}@example.com`);
  await captureScreen(page, 'account-code');
  await submitCode(page, code);
  await expect(getButton(page, 'Add to my account')).toBeVisible();
  await captureScreen(page, 'account-move-guest-data');
  await getButton(page, 'Add to my account').click();

  await openDrawerItem(page, 'Account');
  await page.getByRole('button', {name: /^Add a passkey/}).click();
  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Name', {exact: true}).fill('Mia Brunner');
  await page.getByLabel('Handle').fill('anna');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Someone else has this handle')).toBeVisible();
  await captureScreen(page, 'account-edit-profile');
  await page.getByLabel('Handle').fill(`mia_${randomUUID().slice(0, 4)}`);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await captureScreen(page, 'account-waiting-for-wifi');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await getButton(page, 'Cancel').click();

  await page.evaluate(() => window.services.accountOutcomes.setState({media: 'refusing'}));
  await setDevice(page, {isWifi: true});
  await expect(page.getByText("Sync didn't finish")).toBeVisible();
  await getButton(page, 'Edit profile').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-sync-failed');
  await page.evaluate(() => window.services.accountOutcomes.setState({media: 'available'}));
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'account');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
  await getButton(page, 'Keep my account').click();
  await getButton(page, 'Back').click();
  await page.getByRole('button', {name: 'Open menu'}).click();
  await captureScreen(page, 'account-drawer');
});

test('deleting an Apple account', async ({page}) => {
  const oauthEmail = `${randomUUID().slice(0, 10)}@privaterelay.appleid.com`;
  await openApp(page);
  await page.evaluate(state => window.services.accountOutcomes.setState(state), {oauthEmail});
  await openDrawerItem(page, 'Sign in');
  await getButton(page, 'Continue with Apple').click();
  await openDrawerItem(page, 'Account');
  await getButton(page, 'Delete account').click();
  await page.getByRole('switch', {name: "I know this can't be undone"}).click();
  await captureScreen(page, 'account-delete-apple');
  await page.evaluate(() => window.services.accountOutcomes.setState({oauth: 'cancelled'}));
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Delete anyway')).toBeVisible();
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
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await captureScreen(page, 'account-signed-out');
});
