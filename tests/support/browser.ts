import AxeBuilder from '@axe-core/playwright';
import {expect, test as base, type Page} from '@playwright/test';
import {readDevAddresses} from '../../dev/addresses';
import type {DeviceState} from '../../dev/fakes/core/deviceState';
import type {PreviewOptions} from '../../dev/preview/previewOptions';

export {expect};
export const addresses = readDevAddresses(process.env);

// Chromium logs each refused or offline request, and tests cause those on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

async function expectAccessible(page: Page) {
  // On the web, React Navigation leaves its hidden scenes focusable. A phone has no such state.
  const {violations} = await new AxeBuilder({page})
    .disableRules('aria-hidden-focus')
    .exclude('.maplibregl-map')
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    );
  expect.soft(findings, 'serious accessibility findings').toEqual([]);
}

/** Fails on a console error, and on a serious accessibility finding on the final screen. */
export const test = base.extend({
  page: async ({page}, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors, 'console errors').toEqual([]);
    if (testInfo.status === 'passed' && page.url() !== 'about:blank') {
      await waitUntilSettled(page);
      await expectAccessible(page);
    }
  },
});

/** Opens the app with a phone's safe areas, past the tour unless `options.settings` says otherwise. */
export async function openApp(page: Page, options: PreviewOptions = {}) {
  const session = await page.context().newCDPSession(page);
  const isSmall = page.viewportSize()!.height < 700;
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isSmall ? {top: 24, bottom: 0} : {top: 47, bottom: 24},
  });
  await page.addInitScript(value => void (window.previewOptions = value), {
    ...options,
    settings: {tourDone: true, ...options.settings},
  });
  await page.addInitScript(
    fontSize =>
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = fontSize),
      ),
    `${test.info().project.metadata.textScalePct ?? 100}%`,
  );
  await page.goto(addresses.previewUrl);
  await page.waitForFunction(() => window.services);
}

export async function setDevice(page: Page, changes: Partial<DeviceState>) {
  await page.evaluate(value => window.services.device.setState(value), changes);
}

export function getDevice(page: Page) {
  return page.evaluate(() => window.services.device.getState());
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function clickButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function openDrawerItem(page: Page, name: string) {
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
}

export async function waitUntilSettled(page: Page) {
  // Covers the longest transition of the drawer, a sheet or a camera.
  await page.waitForTimeout(600);
  await expect(page.locator('[data-map-state=loading]:visible')).toHaveCount(0);
}

/** Saves `build/screenshots/<name>.<light|dark|small>.png` and checks the screen's accessibility. */
export async function captureScreen(page: Page, name: string) {
  await waitUntilSettled(page);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({path: `build/screenshots/${name}.${variant}.png`});
  await expectAccessible(page);
}
