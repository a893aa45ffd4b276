import { downloadBackup, pickRestoreFile, pressButton, toggleSwitch } from '../actions';

const SETTINGS = { path: '/settings' };
const FOREIGN_FILE = {
  name: 'notes.json',
  mimeType: 'application/json',
  buffer: Buffer.from('[]'),
};

async function pickOwnBackup(page) {
  await pickRestoreFile(page, await downloadBackup(page));
}

export const SETTINGS_STATES = {
  settings: { ...SETTINGS, interact: (page) => toggleSwitch(page, 'Daily reading') },
  'settings-time-picker': { ...SETTINGS, interact: (page) => pressButton(page, /^Reminder time/) },
  'settings-permissions-denied': {
    ...SETTINGS,
    scenario: 'sample,denied-permissions',
    async interact(page) {
      await toggleSwitch(page, 'Daily reading');
      await toggleSwitch(page, 'App lock');
    },
  },
  'settings-polar': { ...SETTINGS, scenario: 'polar' },
  'settings-time-unknown': { ...SETTINGS, scenario: 'time-unknown' },
  'settings-long-text': { ...SETTINGS, scenario: 'long-text' },
  'backup-dialog': { ...SETTINGS, interact: (page) => pressButton(page, 'Save a backup file') },
  'restore-dialog': { ...SETTINGS, scenario: 'history', interact: pickOwnBackup },
  'restore-success': {
    ...SETTINGS,
    async interact(page) {
      await pickOwnBackup(page);
      await pressButton(page, 'Replace my data');
    },
  },
  'restore-refusal': { ...SETTINGS, interact: (page) => pickRestoreFile(page, FOREIGN_FILE) },
  'delete-dialog': { ...SETTINGS, interact: (page) => pressButton(page, 'Delete all data') },
  glossary: { path: '/glossary' },
  about: { path: '/about' },
  locked: { scenario: 'locked' },
  'database-failure': { scenario: 'failing-database' },
  'database-newer-schema': { scenario: 'newer-schema' },
  'database-erase-dialog': {
    scenario: 'failing-database',
    interact: (page) => pressButton(page, 'Erase and start over'),
  },
  'unknown-route': { path: '/no-such-screen' },
};
