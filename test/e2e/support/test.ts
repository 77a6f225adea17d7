import {test as baseTest, expect} from '@playwright/test';

// Chromium logs these itself when a test serves a missing file or a dead link.
const NETWORK_ERROR_PREFIX = 'Failed to load resource';

/** Fails any test during which the app logs an error or throws. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().startsWith(NETWORK_ERROR_PREFIX)
      ) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export {expect};
