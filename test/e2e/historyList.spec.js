import { expect, test } from '@playwright/test';
import { openPreview } from './actions';

/** Covers the batches that follow the list's initial rows. */
const SETTLE_DURATION_MS = 1500;

/** Runs in the page, and records the number of rows after each change of the document. */
function recordRowCounts() {
  window.rowCounts = [];
  const observer = new MutationObserver(() => {
    window.rowCounts.push(document.querySelectorAll('[aria-label*="Focus: "]').length);
  });
  observer.observe(document, { childList: true, subtree: true });
}

test.use({ viewport: { width: 320, height: 568 } });

test('History discards no row while it opens', async ({ page }) => {
  await page.addInitScript(recordRowCounts);

  await openPreview(page, { scenario: 'history', path: '/history' });
  await page.waitForTimeout(SETTLE_DURATION_MS);

  const rowCounts = await page.evaluate(() => window.rowCounts);
  expect(rowCounts.at(-1)).toBeGreaterThan(0);
  expect(rowCounts.at(-1)).toBe(Math.max(...rowCounts));
});
