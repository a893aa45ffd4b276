import { expect, test } from '@playwright/test';
import { enterState } from './actions';
import { SCREEN_STATES } from './states/screenStates';

for (const [name, state] of SCREEN_STATES) {
  test(`${name} logs no error and makes no request beyond its origin`, async ({
    page,
    baseURL,
  }) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') {
        problems.push(`Request to ${origin}`);
      }
    });

    await enterState(page, state);

    expect(problems).toEqual([]);
  });
}
