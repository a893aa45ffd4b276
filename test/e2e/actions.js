import { expect } from '@playwright/test';

export function pressButton(page, name) {
  return page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .click();
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

export function toggleSwitch(page, name) {
  return page.getByRole('switch', { name }).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

/** Waits until a screen is shown and no skeleton or progress indicator is left. */
export async function waitForContent(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Opens `path` with the comma-separated `scenario` names, on the fixed clock or at `now`. */
export async function openPreview(page, { scenario = 'sample', path = '/', now }) {
  const parameters = new URLSearchParams({
    scenario: `fixed-clock,${scenario}`,
    ...(now && { now }),
  });
  await page.goto(`${path}?${parameters}`, { waitUntil: 'commit' });
  await waitForContent(page);
}

async function pickBirthDate(page, date) {
  await pressButton(page, /^Birth date/);
  await fillField(page, 'Date', date);
  await pressButton(page, 'Done');
}

export async function pickBirthTime(page, time) {
  await pressButton(page, /^Birth time/);
  await fillField(page, 'Time', time);
  await pressButton(page, 'Done');
}

export function searchCity(page, query) {
  return fillField(page, 'Town or city of birth', query);
}

export async function fillBirthForm(page, { date, time, cityName }) {
  await pickBirthDate(page, date);
  await pickBirthTime(page, time);
  await searchCity(page, cityName);
  await pressButton(page, new RegExp(`^${cityName}`));
}

/** Saves a backup from Settings, and returns the path of the downloaded file. */
export async function downloadBackup(page) {
  await pressButton(page, 'Save a backup file');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Choose where');
  return (await downloadEvent).path();
}

/** Presses "Restore from a file" and picks `file`, a path or `{ name, mimeType, buffer }`. */
export async function pickRestoreFile(page, file) {
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  await (await chooserEvent).setFiles(file);
}

/** Brings the preview into one of the states in `states/`. */
export async function enterState(page, { interact, ...previewOptions }) {
  await openPreview(page, previewOptions);
  await interact?.(page);
  await waitForContent(page);
}
