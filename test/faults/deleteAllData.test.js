import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import {
  countRows,
  exportBackup,
  launchPopulatedApp,
  relaunchStores,
  TODAY,
} from '../support/stores';

/** The note is also stored in upper case, for search. */
const NOTE_TEXTS = ['confidential', 'CONFIDENTIAL'];
const PRIVATE_TEXTS = ['Wilhelmina', 'Tromsø', 'Europe/Oslo', '1990-12-21', ...NOTE_TEXTS];

let app;

beforeEach(async () => {
  app = await launchPopulatedApp({ birthData: { ...SAMPLE_BIRTHS.polar, label: 'Wilhelmina' } });
  // This note is long enough to need an overflow page.
  const note = 'confidential 日記日記日記 '.repeat(100);
  app.journalStore.getState().saveEntry({ date: TODAY, mood: 2, note });
});

function findTextsInDatabaseBytes(texts) {
  const bytes = Buffer.from(app.services.databaseFile.exportBytes());
  return texts.filter((text) => bytes.includes(text));
}

test('leaves no name, birthplace or note in the database bytes', async () => {
  expect(findTextsInDatabaseBytes(PRIVATE_TEXTS)).toEqual(PRIVATE_TEXTS);

  await app.userDataStore.getState().deleteAllData();

  expect(findTextsInDatabaseBytes(PRIVATE_TEXTS)).toEqual([]);
});

test('leaves none of them when VACUUM fails', async () => {
  const connection = app.services.openDatabase();
  app.services.openDatabase.mockReturnValue(connection);
  const { userDataStore } = await relaunchStores(app);
  connection.execSync = jest.fn(() => {
    throw new Error('database or disk is full');
  });

  await userDataStore.getState().deleteAllData();

  expect(connection.execSync).toHaveBeenCalledWith('VACUUM');
  expect(findTextsInDatabaseBytes(PRIVATE_TEXTS)).toEqual([]);
});

test('leaves no notification or temporary file', async () => {
  await exportBackup(app);

  await app.userDataStore.getState().deleteAllData();

  expect(app.services.notifier.listPending()).toEqual([]);
  expect(app.services.files.temporaryFileNames).toEqual([]);
});

test('does not write a journal draft afterwards', async () => {
  app.journalStore.getState().editEntry({ date: TODAY, mood: 1, note: 'Unsaved' });

  await app.userDataStore.getState().deleteAllData();
  await relaunchStores(app);

  expect(countRows(app)).toBe(0);
});

test('deleting one journal entry also removes its note from the database bytes', () => {
  app.journalStore.getState().deleteEntry(TODAY);

  expect(findTextsInDatabaseBytes(NOTE_TEXTS)).toEqual([]);
});
