import { screen } from '@testing-library/react-native';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { createBackupFile, pickRestoreFile } from '../support/backupActions';
import { openBirthForm } from '../support/birthFormActions';
import { failAllWrites, launchApp, readStoredData } from '../support/renderApp';
import { queryTab } from '../support/screenQueries';
import { fillField, pressButton } from '../support/userActions';

const launchWithOtherData = () => launchApp({ url: '/settings', birthData: SAMPLE_BIRTHS.cluster });

describe('saving a backup file', () => {
  test('says that the file is unencrypted before anything is shared', async () => {
    const { files } = await launchApp({ url: '/settings' });
    await pressButton('Save a backup file');

    expect(screen.getByText(/unencrypted\. It goes only where you send it/)).toBeVisible();
    expect(files.sharedFiles).toEqual([]);
  });

  test('hands one JSON file to the share sheet', async () => {
    const { file } = await createBackupFile();

    expect(file).toMatchObject({
      fileName: 'ownsky-backup-2027-01-09.json',
      mimeType: 'application/json',
    });
  });
});

describe('restoring', () => {
  test('from the first Birth Data form opens Today with the same data', async () => {
    const { file, storedData } = await createBackupFile();
    const services = await openBirthForm();
    await fillField('Name (optional)', 'Half typed');

    await pickRestoreFile(services, file.text);
    await pressButton('Restore');
    await pressButton('OK');

    expect(queryTab('Today')).toBeSelected();
    expect(readStoredData(services)).toEqual(storedData);
  });

  test('shows what the file holds before replacing anything', async () => {
    const { file } = await createBackupFile();
    const services = await launchWithOtherData();
    await pickRestoreFile(services, file.text);

    expect(screen.getByText('3 readings, 1 journal entry')).toBeVisible();
    expect(readStoredData(services).profile.birthDate).toBe('1994-01-11');
  });

  test('shows the restored profile in Settings', async () => {
    const { file } = await createBackupFile();
    await pickRestoreFile(await launchWithOtherData(), file.text);
    await pressButton('Replace my data');
    await pressButton('OK');

    expect(screen.getByText('Apr 12, 1990 · 2:30 PM · New York City')).toBeVisible();
  });

  test('schedules the reminder that the file has on', async () => {
    const { file } = await createBackupFile();
    const services = await launchWithOtherData();
    await pickRestoreFile(services, file.text);
    await pressButton('Replace my data');

    expect(services.notifier.listPending()).toMatchObject([{ dailyTime: '08:00' }]);
  });

  test.each([
    ['That backup is cut off or damaged', (text) => text.slice(0, 900)],
    ['That is not an Ownsky backup', () => '{"name":"other"}'],
    [
      'That backup is from a newer Ownsky',
      (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
    ],
    ['That backup is damaged', (text) => text.replace('"vibeScore":4', '"vibeScore":9')],
    ['That backup contradicts itself', (text) => text.replace('"14:30"', '"09:00"')],
  ])('says "%s" and changes nothing', async (expectedTitle, corruptText) => {
    const { file } = await createBackupFile();
    const services = await launchWithOtherData();
    const dataBefore = readStoredData(services);

    await pickRestoreFile(services, corruptText(file.text));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
    expect(readStoredData(services)).toEqual(dataBefore);
  });

  test('refuses a file over 25 MB without reading it', async () => {
    const readText = jest.fn();
    await pickRestoreFile(await launchWithOtherData(), '', { sizeBytes: 25_000_001, readText });

    expect(screen.getByRole('heading', { name: 'That file is too large' })).toBeVisible();
    expect(readText).not.toHaveBeenCalled();
  });

  test('shows an error when the write fails', async () => {
    const { file } = await createBackupFile();
    const services = await launchWithOtherData();
    failAllWrites(services);
    await pickRestoreFile(services, file.text);
    await pressButton('Replace my data');

    expect(screen.getByRole('heading', { name: 'Could not restore the backup' })).toBeVisible();
  });
});
