import { defineConfig } from '@playwright/test';
import type { Fixtures } from './tests/e2e/harness';
import { browserOptions } from './tests/e2e/support/browser';

export default defineConfig<Pick<Fixtures, 'size'>>({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS) || '50%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: browserOptions(), actionTimeout: 20_000 },
  projects: [
    { name: 'desktop', testDir: 'tests/e2e', use: { size: 'desktop' } },
    { name: 'phone', testDir: 'tests/e2e', use: { size: 'phone' }, grep: /@check-|@phone/ },
    ...(process.env.SAMPLES_DIR ? [{ name: 'samples', testDir: 'tests/samples' }] : []),
  ],
});
