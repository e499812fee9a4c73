import {expect, type Page} from '@playwright/test';
import {createLogin, type Login} from './testUsers';

/** Completes the open sign-in screen, and moves any guest data into the account. */
export async function submitSignIn(page: Page, {email, password}: Login) {
  const passwordField = page.getByLabel('Password', {exact: true});
  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');

  const moveButton = page.getByRole('button', {name: 'Add to my account'});
  await expect
    .poll(async () => (await moveButton.isVisible()) || !(await passwordField.isVisible()))
    .toBe(true);
  if (await moveButton.isVisible()) {
    await moveButton.click();
    await expect(moveButton).toBeHidden();
  }
  await expect(passwordField).toBeHidden();
}

/** Signs in from a tab screen, as `login` (one of `TEST_LOGINS`, say) or else as a new user. */
export async function signIn(page: Page, login?: Login & {userId: string}) {
  const user = login ?? (await createLogin());
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByText('Keep your trips safe').locator('..').getByRole('button').click();
  await submitSignIn(page, user);
  return user;
}
