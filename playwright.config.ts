import {defineConfig} from '@playwright/test';
import which from 'which';
import {readDevAddresses} from './dev/addresses';

const {previewUrl} = readDevAddresses(process.env);
const viteOptions = '--config dev/preview/vite.config.mts --mode development --logLevel error';

function findChromium(): string {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const path = candidates.map(name => name && which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return path;
}

const screenshots = {testDir: 'tests/screenshots', testMatch: '*.ts'};

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  forbidOnly: true,
  timeout: 180_000,
  expect: {timeout: 30_000},
  // Tests share one backend, and some of them change its feeds.
  workers: 1,
  use: {
    baseURL: previewUrl,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--enable-unsafe-swiftshader']},
  },
  projects: [
    {name: 'e2e', testDir: 'tests/e2e'},
    {name: 'real-data', testDir: 'tests/real-data', testMatch: '*.spec.ts'},
    {...screenshots, name: 'screenshots-light', use: {colorScheme: 'light'}},
    {
      ...screenshots,
      name: 'screenshots-dark',
      use: {colorScheme: 'dark', viewport: {width: 430, height: 932}},
    },
    {
      ...screenshots,
      name: 'screenshots-small',
      use: {viewport: {width: 360, height: 640}},
      metadata: {textScalePct: 130},
    },
  ],
  webServer: {
    // A development build keeps React's warnings, and loads faster than unbundled modules.
    command: `vite build ${viteOptions} && vite preview ${viteOptions}`,
    env: {NODE_ENV: 'development'},
    url: previewUrl,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
