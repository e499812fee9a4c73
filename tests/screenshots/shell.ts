import {captureScreen, openApp, test} from '../support/browser';

test('tour, drawer and settings', async ({page}) => {
  await openApp(page, {settings: {tourDone: false}});
  for (const [name, button] of [
    ['charging', 'Next'],
    ['recording', 'Next'],
    ['journal', 'Get started'],
  ]) {
    await captureScreen(page, `tour-${name}`);
    await page.getByRole('button', {name: button}).click();
  }
  await page.getByRole('button', {name: 'Open menu'}).click();
  await captureScreen(page, 'drawer');
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await captureScreen(page, 'settings');
});
