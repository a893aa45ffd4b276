const { defineConfig } = require('@playwright/test');
const { findChromium, OFFLINE_FLAGS } = require('./dev/scripts/chromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 8173);

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const screenshotProjects = Object.entries(VIEWPORTS).map(([name, viewport]) => ({
  name: `screenshots-${name}`,
  testDir: 'test/e2e/screenshots',
  testMatch: '*.capture.js',
  use: { viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
}));

module.exports = defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: VIEWPORTS.phone,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: [...OFFLINE_FLAGS, '--disable-gpu'] },
  },
  webServer: { command: `node dev/scripts/servePreview.js ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.js' },
    { name: 'bench', testDir: 'bench/screens', testMatch: '*.bench.js', timeout: 1_800_000 },
    ...screenshotProjects,
  ],
});
