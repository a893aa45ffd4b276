import { fireEvent, screen } from '@testing-library/react-native';
import { createBackupFile, pickRestoreFile } from '../../support/backupActions';
import { fillExampleBirth, openBirthForm } from '../../support/birthFormActions';
import { advanceTime, launchApp, readStoredData } from '../../support/renderApp';
import { queryTab } from '../../support/screenQueries';
import { doubleTapButton, pressButton } from '../../support/userActions';

test('a double tap on Save stores one chart version', async () => {
  const services = await fillExampleBirth();
  await doubleTapButton('Save');

  expect(readStoredData(services).charts).toMatchObject([{ chartVersion: 1 }]);
});

test('a double tap on Save closes the edit form and no other screen', async () => {
  await launchApp({ url: '/settings' });
  await pressButton(/^Edit birth data/);
  await doubleTapButton('Save');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a double tap on Delete ends on Welcome without an error', async () => {
  await launchApp({ url: '/settings' });
  await pressButton('Delete all data');
  await doubleTapButton('Delete everything');

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('a double tap on Restore restores the data once', async () => {
  const { file, storedData } = await createBackupFile();
  const services = await openBirthForm();
  await pickRestoreFile(services, file.text);
  await doubleTapButton('Restore');

  expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
  expect(readStoredData(services)).toEqual(storedData);
});

test('a double tap on a link opens its screen once', async () => {
  await launchApp();
  await doubleTapButton('Settings');
  await pressButton('Back');

  expect(queryTab('Today')).toBeVisible();
});

test('a double tap on Back closes one screen', async () => {
  await launchApp({ url: '/settings' });
  await pressButton('About Ownsky');
  await doubleTapButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test.each([
  [4, 0],
  [5, 1],
])('%i quick toggles of the reminder leave %i pending', async (toggleCount, expectedCount) => {
  const { notifier } = await launchApp({ url: '/settings' });
  for (let pressCount = 0; pressCount < toggleCount; pressCount += 1) {
    fireEvent.press(screen.getByRole('switch', { name: 'Daily reading' }));
  }
  await advanceTime();

  expect(notifier.listPending()).toHaveLength(expectedCount);
  expect(screen.queryAllByRole('switch', { checked: true })).toHaveLength(expectedCount);
});
