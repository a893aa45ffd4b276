import { test } from '@playwright/test';
import { enterState, openPreview, selectTab } from '../actions';
import { SCREEN_STATES } from '../states/screenStates';

/** Covers the switch and label animations of Paper, and the batches of a long list. */
const SETTLE_DURATION_MS = 400;

const MAX_EXTRA_HEIGHT = 2600;

function saveScreenshot(page, name) {
  const directory = test.info().project.name.replace('screenshots-', 'build/screenshots/');
  return page.screenshot({ path: `${directory}/${name}.png` });
}

/** Scrolls the visible scroll views to the top, and returns how much of the longest is hidden. */
function resetScrollViews() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  scrollViews.forEach((element) => Object.assign(element, { scrollTop: 0 }));
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves the first screenful and, if the screen scrolls, all of it in a taller window. */
async function captureScreen(page, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const hiddenHeight = await page.evaluate(resetScrollViews);
  await saveScreenshot(page, name);
  if (hiddenHeight > 0) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: height + Math.min(hiddenHeight, MAX_EXTRA_HEIGHT),
    });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await saveScreenshot(page, `${name}.full`);
  }
}

/** A skeleton lasts about one frame, so this replaces the page with a copy when it appears. */
function freezePageOnSkeleton() {
  const root = document.getElementById('root');
  const observer = new MutationObserver(() => {
    if (root.querySelector('[role=progressbar]')) {
      observer.disconnect();
      root.replaceWith(root.cloneNode(true));
    }
  });
  observer.observe(root, { childList: true, subtree: true });
}

for (const [name, state] of [
  ...SCREEN_STATES,
  ['render-failure', { scenario: 'failing-render' }],
]) {
  test(name, async ({ page }) => {
    await enterState(page, state);
    await captureScreen(page, name);
  });
}

for (const tabName of ['Forecast', 'Chart', 'Sky']) {
  const name = `${tabName.toLowerCase()}-loading`;
  test(name, async ({ page }) => {
    await openPreview(page, {});
    await page.evaluate(freezePageOnSkeleton);
    await selectTab(page, tabName);
    await saveScreenshot(page, name);
  });
}
