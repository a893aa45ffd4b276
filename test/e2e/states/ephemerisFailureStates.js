import { expect } from '@playwright/test';
import { pressButton, selectOption, selectTab } from '../actions';

/** Runs in the page. The ephemeris calls `Math.hypot` for every position of a planet. */
function injectEphemerisFailure() {
  Math.hypot = () => {
    throw new Error('Ephemeris failure injected by the test');
  };
}

/** Returns the state that `openContent` reaches from `path` once planet positions throw. */
function defineFailureState(path, openContent) {
  return {
    scenario: 'history',
    path,
    async interact(page) {
      await page.evaluate(injectEphemerisFailure);
      await openContent(page);
      const errorMessages = page.getByText(/^Could not compute/).filter({ visible: true });
      await expect(errorMessages.first()).toBeVisible();
    },
  };
}

const openSavedDay = (page) => pressButton(page, /^Friday, January 8/);

export const EPHEMERIS_FAILURE_STATES = {
  'sky-calculation-failure': defineFailureState('/history', (page) => selectTab(page, 'Sky')),
  'forecast-month-failure': defineFailureState('/forecast', (page) => selectOption(page, 'Month')),
  'forecast-year-failure': defineFailureState('/forecast', (page) => selectOption(page, 'Year')),
  'chart-transits-failure': defineFailureState('/chart', (page) =>
    selectOption(page, 'With today’s sky'),
  ),
  'day-timing-failure': defineFailureState('/history', openSavedDay),
  'transits-period-failure': defineFailureState('/history', async (page) => {
    await openSavedDay(page);
    await pressButton(page, /^All \d+ transits/);
  }),
};
