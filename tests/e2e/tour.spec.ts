import {expect, openApp, openDrawerItem, test} from '../support/browser';

test('acceptance 12: a skipped tour stays closed and reopens from Settings', async ({page}) => {
  const firstCard = page.getByRole('heading', {name: 'Find a free charger'});
  await openApp(page, {settings: {tourDone: false}});
  await expect(firstCard).toBeVisible();

  await page.getByRole('button', {name: 'Skip'}).click();
  await expect(page.getByRole('tab', {name: 'Charge'})).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Charge'})).toBeVisible();
  await expect(firstCard).toBeHidden();

  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', {name: 'Show the tour again'}).click();
  await expect(firstCard).toBeVisible();
});

test('a swipe to the left shows the next card', async ({page}) => {
  await openApp(page, {settings: {tourDone: false}});
  await page.getByRole('heading', {name: 'Find a free charger'}).waitFor();

  await page.mouse.move(320, 200);
  await page.mouse.down();
  await page.mouse.move(80, 200, {steps: 10});
  await page.mouse.up();

  await expect(page.getByRole('heading', {name: 'Record the whole way'})).toBeVisible();
});
