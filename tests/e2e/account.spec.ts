import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {
  addVirtualAuthenticator,
  getLastButton,
  readInbox,
  requestEmailCode,
  submitCode,
} from '../support/accountPages';
import {expect, openApp, openDrawerItem, openTab, test} from '../support/browser';
import {signIn} from '../support/signIn';

const createEmail = () => `${randomUUID()}@example.com`;

async function signOutAndOpenSignIn(page: Page) {
  await getLastButton(page, 'Sign out').click();
  await page.getByRole('button', {name: /^(Yes, sign out|Sign out anyway)$/}).click();
  await expect(page.getByText("You're browsing as a guest")).toBeVisible();
  await getLastButton(page, 'Sign in').click();
}

test('an e-mailed code signs in, and a passkey added then signs in again', async ({page}) => {
  const email = createEmail();
  await addVirtualAuthenticator(page);
  await openApp(page);
  await openDrawerItem(page, 'Sign in');
  await submitCode(page, await requestEmailCode(page, email));
  await openDrawerItem(page, 'Account');

  await page.getByRole('button', {name: /^Add a passkey/}).click();
  await expect(page.getByText('Passkey added just now')).toBeVisible();
  await signOutAndOpenSignIn(page);
  await getLastButton(page, 'Use a passkey').click();

  await expect(page.getByText(email)).toBeVisible();
});

test('a new account stays signed in, edits its profile, resets its password and is deleted', async ({
  page,
}) => {
  const email = createEmail();
  const handle = `mia_${randomUUID().slice(0, 8)}`;
  await openApp(page);
  await openDrawerItem(page, 'Sign in');
  await getLastButton(page, 'Create account').click();
  await page.getByLabel('Name', {exact: true}).fill('Mia Brunner');
  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill('a long password');
  await getLastButton(page, 'Create account').click();
  await expect(getLastButton(page, 'Open menu')).toBeVisible();

  await page.reload();
  await openDrawerItem(page, 'Account');
  await getLastButton(page, 'Edit profile').click();
  await page.getByLabel('Handle').fill('@Anna');
  await getLastButton(page, 'Save').click();
  await expect(page.getByText('Someone else has this handle')).toBeVisible();
  await page.getByLabel('Handle').fill(handle);
  await getLastButton(page, 'Save').click();
  await expect(page.getByText(`@${handle}`).last()).toBeVisible();

  await signOutAndOpenSignIn(page);
  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await getLastButton(page, 'Forgot password?').click();
  await getLastButton(page, 'Send link').click();
  await getLastButton(page, 'Back to sign in').click();
  const resetLink = (await readInbox(page, email))[0].text;
  await page.request.get(
    resetLink.replace(/&newPassword=.*?(?=&|$)/, '') + '&newPassword=another-one',
  );
  await page.getByLabel('Password', {exact: true}).fill('another-one');
  await getLastButton(page, 'Sign in').click();

  await getLastButton(page, 'Delete account').click();
  await page.getByRole('switch', {name: "I know this can't be undone"}).click();
  await getLastButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

test('Apple and Google sign in, and an unreachable server leaves a guest', async ({page}) => {
  const oauthEmail = createEmail();
  await openApp(page);
  await page.evaluate(state => window.services.accountOutcomes.setState(state), {oauthEmail});
  await openDrawerItem(page, 'Sign in');
  await page.route('**/identitytoolkit.googleapis.com/**', route => route.abort(), {times: 1});
  await getLastButton(page, 'Continue with Apple').click();
  await expect(page.getByText("We can't reach Wayvolt")).toBeVisible();

  await getLastButton(page, 'Continue with Apple').click();
  await openDrawerItem(page, 'Account');
  await expect(page.getByText(oauthEmail)).toBeVisible();
  await signOutAndOpenSignIn(page);
  await getLastButton(page, 'Continue with Google').click();

  await expect(page.getByText(oauthEmail)).toBeVisible();
});

test("a guest's journal moves into the account and opens on a second phone", async ({
  page,
  browser,
}) => {
  await openApp(page, {hasSampleJournal: true});
  const login = await signIn(page);
  await openDrawerItem(page, 'Account');
  await expect(page.getByText('Everything is synced')).toBeVisible({timeout: 90_000});

  const secondPage = await browser.newPage();
  await openApp(secondPage);
  await signIn(secondPage, login);
  await openTab(secondPage, 'Journal');
  await secondPage.getByRole('button', {name: /^Over the Alps to Cortina/}).click();
  await secondPage.getByRole('tab', {name: 'Moments'}).click();

  await expect(secondPage.locator('img[src^="data:image/jpeg"]').last()).toBeAttached();
  await secondPage.close();
});
