const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./tools/browser.cjs');

const PORT = Number(process.env.PORT ?? 4719);
const PORTS = { build: PORT, development: PORT + 1 };
const servedOn = (port) => ({ baseURL: `http://localhost:${port}` });

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30000,
  },
  projects: [
    { name: 'build', use: servedOn(PORTS.build) },
    // What `npm run web` serves, which also reports React's development warnings.
    { name: 'development', use: servedOn(PORTS.development), grep: /@development/ },
  ],
  webServer: [
    {
      command: `npm run build:web && npm run preview -- --port ${PORTS.build} --strictPort`,
      port: PORTS.build,
      timeout: 180000,
    },
    { command: `npm run web -- --port ${PORTS.development} --strictPort`, port: PORTS.development },
  ],
});
