import { expect, test } from '@playwright/test';
import { openPreview } from './actions';

/** The `history` scenario has today's reading and those of the 30 days before it. */
const READING_COUNT = 31;

test.use({ viewport: { width: 320, height: 568 } });

test('a month of History is rendered ahead of scrolling on a small phone', async ({ page }) => {
  await openPreview(page, { scenario: 'history', path: '/history' });

  await expect(page.getByRole('button', { name: /Focus: / })).toHaveCount(READING_COUNT);
});
