import type {Page} from '@playwright/test';
import type {AppContainer} from '@/shared/container/appContainer';
import {createFakePhone} from './fakePhone';

/** Runs `prepare` on a simulated phone, copies what it stored into the open app, and restarts it. */
export async function seedApp(page: Page, prepare: (container: AppContainer) => Promise<unknown>) {
  const {container, disk} = await createFakePhone();
  await prepare(container);
  const keys = (await disk.app.getAllKeys()).filter(key => !key.startsWith('device/'));
  const entries = await disk.app.getMany(keys);
  await page.evaluate(values => window.services.storage.setMany(values), entries);
  const fontSize = await page.evaluate(() => getComputedStyle(document.documentElement).fontSize);
  await page.reload();
  // Restores the text scale that `openApp` set.
  await page.addStyleTag({content: `html {font-size: ${fontSize}}`});
}
