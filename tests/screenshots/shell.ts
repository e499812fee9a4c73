import {test as testWithErrors} from '@playwright/test';
import {captureScreen, expect, openApp, openDrawerItem, test} from '../support/browser';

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

test('licences and diagnostics', async ({page}) => {
  await openApp(page);
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', {name: /^Diagnostics/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await page.getByRole('button', {name: /^Diagnostics/}).click();
  await captureScreen(page, 'diagnostics');
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Licences'}).click();
  await captureScreen(page, 'licences');
  await page.getByRole('button', {name: /^@gorhom\/bottom-sheet/}).click();
  await captureScreen(page, 'licence-text');
});

// React logs the error that the boundary catches.
testWithErrors('a render error', async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'Record'}).waitFor();
  await page.evaluate(() => {
    window.services.components.MapView = () => {
      throw new Error('MapView failed to render');
    };
    document.querySelector<HTMLElement>('[role=tab][aria-label=Record]')!.click();
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
