import { screen } from '@testing-library/react-native';
import { launchApp, readStoredData } from './renderApp';
import { pressButton, toggleSwitch } from './userActions';

/** Saves a backup on a phone with 3 readings, 1 journal entry and the reminder on, then quits. */
export async function createBackupFile() {
  const services = await launchApp({ url: '/settings', pastReadingCount: 2, entryCount: 1 });
  await toggleSwitch('Daily reading');
  await pressButton('Save a backup file');
  await pressButton('Choose where');
  screen.unmount();
  return { file: services.files.sharedFiles[0], storedData: readStoredData(services) };
}

export function pickRestoreFile({ files }, text, fileOverrides) {
  files.offerFile(text, fileOverrides);
  return pressButton('Restore from a file');
}
