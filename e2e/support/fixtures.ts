import {test as baseTest, expect} from '@playwright/test';
import {
  createAccount,
  createPractice,
  NOW,
  setServerClock,
  type Account,
  type Practice,
} from './practice';

// Chromium logs each refused or blocked request, which many tests cause on purpose.
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource|^WebSocket connection/;

interface Fixtures {
  /** Set up, with no clients. */
  practice: Practice;
  /** The seeded practice: Priya is done, Tom is next at 10:00, and Siobhán is a home visit. */
  sampleAccount: Account;
  serverClock: void;
}

export const test = baseTest.extend<Fixtures>({
  serverClock: [
    async ({request}, runTest) => {
      await setServerClock(request, NOW);
      await runTest();
    },
    {auto: true},
  ],
  page: async ({page}, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !EXPECTED_CONSOLE_ERROR.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await page.clock.install({time: NOW});
    await runTest(page);
    expect(errors).toEqual([]);
  },
  practice: async ({request}, runTest) =>
    runTest(await createPractice(request)),
  sampleAccount: async ({request}, runTest) =>
    runTest(await createAccount(request, {withSampleData: true})),
});

export {expect};
