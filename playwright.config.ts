import { execSync } from 'node:child_process';

import { defineConfig, type Project } from '@playwright/test';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects: Project[] = SCREEN_SIZES.flatMap((viewport) =>
  ['en', 'pt-BR'].map((locale) => ({
    name: `screens-${viewport.width}-${locale}`,
    testMatch: 'screens/*.screens.ts',
    use: { viewport, locale, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: SCREEN_SIZES[0],
    isMobile: true,
    hasTouch: true,
    locale: 'en',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 1_800_000,
      use: { actionTimeout: 120_000 },
    },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: `npm run build:preview && serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
