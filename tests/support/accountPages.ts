import {expect, type Page} from '@playwright/test';
import {addresses} from './browser';

export function getLastButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last();
}

export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Returns the messages that the dev inbox holds for `address`, newest first. */
export async function readInbox(page: Page, address: string) {
  const response = await page.request.get(`${addresses.devServerUrl}/inbox`, {
    headers: {Accept: 'application/json'},
  });
  const messages: {to: string; subject: string; text: string}[] = await response.json();
  return messages.filter(({to}) => to === address);
}

/** Requests a code on the open sign-in screen, and returns it from the inbox. */
export async function requestEmailCode(page: Page, email: string) {
  await getLastButton(page, 'Get a code by e-mail').click();
  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await getLastButton(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  return /\d{6}/.exec((await readInbox(page, email))[0].text)![0];
}

export async function submitCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('6-digit code').press('Enter');
}
