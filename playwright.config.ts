import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './e2e/support/chromium';
import { type Variant, VARIANTS } from './e2e/support/variants';

function createScreenshotProject(name: string, variant: Variant) {
  return { name, testDir: 'e2e/screenshots', use: { variant } };
}

export default defineConfig<{ variant: Variant }>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Long, because one test can encode and decode video in three pages on two cores.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: createLaunchOptions(),
    screenshot: 'only-on-failure',
    timezoneId: 'America/Toronto',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    createScreenshotProject('screenshots', VARIANTS.light),
    createScreenshotProject('screenshots-dark', VARIANTS.dark),
    createScreenshotProject('screenshots-narrow', VARIANTS.narrow),
  ],
});
