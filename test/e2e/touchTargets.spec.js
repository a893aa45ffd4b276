import { expect, test } from '@playwright/test';
import { enterState } from './actions';
import { SCREEN_STATES } from './states/screenStates';

const MIN_TOUCH_TARGET = 44;

/** Together these states show every kind of control. */
const STATE_NAMES = [
  'birth-search',
  'birth-complete',
  'today',
  'transits',
  'forecast-month',
  'chart',
  'history',
  'journal-entry',
  'settings',
];

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, state] of SCREEN_STATES.filter(([name]) => STATE_NAMES.includes(name))) {
  test(`every control in ${name} is at least 44 dp on a small phone`, async ({ page }) => {
    await enterState(page, state);

    const controls = await page
      .locator('[role=button], [role=radio], [role=tab], div[role=switch]')
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements.map((element) => ({
          name: element.ariaLabel,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
      );

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter(({ size }) => size < MIN_TOUCH_TARGET)).toEqual([]);
  });
}
