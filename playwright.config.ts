import {defineConfig} from '@playwright/test';
import {
  PREPARE_DATABASE_COMMAND,
  SERVER_COMMAND,
  WORKER_COMMAND,
} from './dev/commands';
import {
  findChromium,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  SERVER_URL,
} from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
const gracefulShutdown = {signal: 'SIGTERM', timeout: 5000} as const;

export default defineConfig({
  testDir: 'e2e',
  // Screenshots and benchmarks move the server's clock. The tests do not, and run on two workers.
  workers: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.screens.ts', timeout: 300_000},
    {name: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 900_000},
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--lang=en-GB', '--disable-gpu'],
    },
  },
  webServer: [
    {
      command: `${PREPARE_DATABASE_COMMAND} --reset --no-seed && ${SERVER_COMMAND} --log-level warning`,
      url: `${SERVER_URL}/static/page.css`,
      reuseExistingServer: !process.env.CI,
      env: SERVER_ENVIRONMENT,
      timeout: 120_000,
      gracefulShutdown,
    },
    {command: WORKER_COMMAND, env: SERVER_ENVIRONMENT, gracefulShutdown},
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
      url: PREVIEW_URL,
      env: SERVER_ENVIRONMENT,
      timeout: 120_000,
    },
  ],
});
