import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import {
  downloadBackup,
  fillBirthForm,
  fillField,
  openPreview,
  pickBirthTime,
  pickRestoreFile,
  pressButton,
  selectTab,
} from './actions';

const getHistoryRows = (page) => page.getByRole('button', { name: /Focus: / });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a new user gets from Welcome to Today, and a reload finds the same single reading', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Start');
  await fillBirthForm(page, { date: '1958-08-20', time: '06:45', cityName: 'Hallstatt' });
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Focus')).toBeVisible();
  const readAdvice = () => page.getByRole('list').allInnerTexts();
  const adviceBeforeReload = await readAdvice();

  await page.reload();

  await expect.poll(readAdvice).toEqual(adviceBeforeReload);
  await selectTab(page, 'History');
  await expect(getHistoryRows(page)).toHaveCount(1);
});

test('a corrected birth time changes the chart', async ({ page }) => {
  await openPreview(page, { path: '/chart' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Edit birth data/);
  await pickBirthTime(page, '06:10');
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await pressButton(page, 'Back');

  // The Sun is in Aries, and 06:10 is shortly before sunrise.
  await expect(page.getByRole('button', { name: 'Rising, Aries' })).toBeVisible();
});

test('a week of daily visits collects seven readings', async ({ page }) => {
  await openPreview(page, {});
  for (let day = 10; day <= 15; day += 1) {
    await openPreview(page, { scenario: 'keep-data', now: `2027-01-${day}T13:00:00Z` });
  }
  await selectTab(page, 'History');

  await expect(getHistoryRows(page)).toHaveCount(7);
});

test('a backup brings the journal back after Delete all data', async ({ page }) => {
  await openPreview(page, {});
  await pressButton(page, 'Add a note');
  await fillField(page, 'Note', 'Kept through a backup 🌙');
  await pressButton(page, 'Done');
  await pressButton(page, 'Settings');
  const backupPath = await downloadBackup(page);
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');

  await pressButton(page, 'Start');
  await pickRestoreFile(page, backupPath);
  await pressButton(page, 'Restore');
  await pressButton(page, 'OK');

  await expect(page.getByText('Kept through a backup 🌙')).toBeVisible();
});

test('Transit Detail opens at the tapped driver', async ({ page }) => {
  await openPreview(page, {});
  await pressButton(page, /^Jupiter opposite your Mars, Applying/);

  await expect(getHeading(page, 'Jupiter opposite your Mars')).toBeInViewport();
  await expect(getHeading(page, 'Saturn square your Uranus')).not.toBeInViewport();
});

test('a tap on the ASC label of the wheel opens the Ascendant', async ({ page }) => {
  await openPreview(page, { path: '/chart' });
  const wheel = page.getByRole('img', { name: /^Chart wheel/ });
  const { height } = await wheel.boundingBox();

  await wheel.click({ position: { x: 14, y: height / 2 } });

  await expect(getHeading(page, 'Ascendant in Leo')).toBeVisible();
});

test('Share this day produces a 9:16 image', async ({ page }) => {
  await openPreview(page, {});
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share this day');

  const metadata = await sharp(await (await downloadEvent).path()).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: 1080, height: 1920 });
});
