import { test as baseTest, expect } from '@playwright/test';
import { emulatePhone, PHONES } from './browser';

export { expect };

/** Playwright's `test` with a phone-sized page. A test fails if the app logs a warning or an error. */
export const test = baseTest.extend({
  phone: [PHONES.large, { option: true }],

  async page({ page, phone }, runTest) {
    const loggedProblems = [];
    page.on('pageerror', (error) => loggedProblems.push(error.stack));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) loggedProblems.push(message.text());
    });
    // A development server must not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await emulatePhone(page, phone);

    await runTest(page);

    expect(loggedProblems).toEqual([]);
  },
});
