import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/support/findChromium';
import { getVariants, type VariantOptions } from './e2e/harness/variants';

const variants = getVariants(process.env.VARIANTS ?? 'default');

export default defineConfig<VariantOptions>({
  globalSetup: './e2e/harness/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: /\.(spec|test)\.ts$/ },
    ...variants.map(variant => ({
      name: `screens-${variant.name}`,
      testDir: 'e2e/screens',
      testMatch: /\.screens\.ts$/,
      use: { variant },
    })),
  ],
});
