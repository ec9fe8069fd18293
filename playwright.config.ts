import { execSync } from 'node:child_process';

import { defineConfig, type Project } from '@playwright/test';

import { TOOLBAR_HEIGHT } from './dev/preview/dimensions';

function buildViewport(width: number, height: number): { width: number; height: number } {
  return { width, height: height + TOOLBAR_HEIGHT };
}

const SCREENSHOT_VARIANTS: Record<string, Project['use']> = {
  phone: {},
  'phone-dark': { colorScheme: 'dark' },
  'small-french': { viewport: buildViewport(320, 640), locale: 'fr-FR' },
  'phone-large-text': {},
  tablet: { viewport: buildViewport(1180, 820) },
  'tablet-portrait-dark-french': {
    viewport: buildViewport(820, 1180),
    colorScheme: 'dark',
    locale: 'fr-FR',
  },
};

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: buildViewport(390, 844),
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium || command -v chromium-browser').toString().trim(),
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'bench/preview', timeout: 900_000, expect: { timeout: 600_000 } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
});
