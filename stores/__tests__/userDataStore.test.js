import { insertEntries } from '../../database/journalRepository';
import { MAX_BACKUP_BYTES } from '../../engine/backup/backupFile';
import { listDates } from '../../engine/time/calendar';
import backup from '../../test/fixtures/backup-format-1.json';
import {
  dumpTables,
  exportBackup,
  failWrites,
  launchEmptyApp,
  launchPopulatedApp,
  listReadingDates,
  pickBackup,
  readStoredData,
  restoreBackup,
  TODAY,
} from '../../test/support/stores';

const BACKUP_TEXT = JSON.stringify(backup);
const DRAFT = { date: TODAY, mood: null, note: 'Still typing' };

let app;
const getUserDataState = () => app.userDataStore.getState();

beforeEach(async () => {
  app = await launchPopulatedApp();
});

describe('saving a backup', () => {
  test('shares one JSON file named by the local date', async () => {
    await getUserDataState().shareBackup();

    expect(app.services.files.sharedFiles).toMatchObject([
      { fileName: 'ownsky-backup-2027-01-09.json', mimeType: 'application/json' },
    ]);
  });

  test('omits the notification state that belongs to the device', async () => {
    const { preferences } = JSON.parse(await exportBackup(app));

    expect(Object.keys(preferences)).toEqual(Object.keys(backup.preferences));
  });

  test('includes a journal draft', async () => {
    app.journalStore.getState().editEntry(DRAFT);

    expect(await exportBackup(app)).toContain(DRAFT.note);
  });

  test('fails when a journal draft cannot be written', async () => {
    app.journalStore.getState().editEntry(DRAFT);
    failWrites(app);

    await getUserDataState().shareBackup();

    expect(getUserDataState().outcome).toEqual({ code: 'backupFailed' });
  });

  test('refuses to write a file that is too large to restore', async () => {
    // JSON escapes this control character to 6 bytes.
    const note = '\u0001'.repeat(2000);
    const entries = listDates('2020-01-01', 2100).map((date) => ({
      ...DRAFT,
      date,
      note,
      updatedAt: 0,
    }));
    insertEntries(app.services.openDatabase(), entries);

    await getUserDataState().shareBackup();

    expect(getUserDataState().outcome).toEqual({ code: 'backupTooLarge' });
    expect(app.services.files.sharedFiles).toEqual([]);
  });
});

describe('picking a file', () => {
  test('has no outcome when the picker is canceled', async () => {
    await getUserDataState().pickBackup();

    expect(getUserDataState()).toMatchObject({ outcome: null, runningOperation: null });
  });

  test('refuses a file over 25 MB without reading it', async () => {
    const readText = jest.fn();
    app.services.files.offerFile('', { sizeBytes: MAX_BACKUP_BYTES + 1, readText });

    await getUserDataState().pickBackup();

    expect(getUserDataState().outcome).toEqual({ code: 'fileTooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    app.services.files.offerFile('', { readText: () => Promise.reject(new Error('I/O error')) });

    await getUserDataState().pickBackup();

    expect(getUserDataState().outcome).toEqual({ code: 'pickFailed' });
  });

  test('names the cause of an invalid file and changes nothing', async () => {
    const expectedTables = dumpTables(app);

    expect(await restoreBackup(app, BACKUP_TEXT.slice(0, -1))).toEqual({ code: 'truncatedFile' });
    expect(dumpTables(app)).toEqual(expectedTables);
  });

  test('changes nothing when the confirmation is declined', async () => {
    const expectedTables = dumpTables(app);
    await pickBackup(app, BACKUP_TEXT);

    getUserDataState().discardPickedBackup();
    await getUserDataState().restorePickedBackup();

    expect(dumpTables(app)).toEqual(expectedTables);
  });
});

describe('restoring a format version 1 file', () => {
  test('replaces all existing data', async () => {
    const { format, formatVersion, createdUtc, ...expectedData } = backup;

    expect(await restoreBackup(app, BACKUP_TEXT)).toEqual({ code: 'restored' });
    expect(readStoredData(app)).toMatchObject(expectedData);
  });

  test('reloads the stores', async () => {
    await restoreBackup(app, BACKUP_TEXT);

    expect(app.profileStore.getState().profile).toMatchObject(backup.profile);
    expect(app.lockStore.getState().isEnabled).toBe(true);
  });

  test('reschedules the notifications at the restored time', async () => {
    await restoreBackup(app, BACKUP_TEXT);

    const [reminder, firstAlert] = app.services.notifier.listPending();
    expect(reminder.dailyTime).toBe('07:30');
    expect(firstAlert.triggerUtc).toBe('2027-01-10T12:30:00.000Z');
  });

  test('succeeds with the toggles off when permission is denied', async () => {
    app.services.notifier.permission = 'denied';

    expect(await restoreBackup(app, BACKUP_TEXT)).toEqual({ code: 'restored' });
    expect(readStoredData(app).preferences).toMatchObject({
      dailyEnabled: false,
      skyAlerts: false,
    });
  });

  test('adds the current day’s reading on a new phone', async () => {
    const newApp = await launchEmptyApp({ nowUtc: '2027-02-01T17:00:00Z' });

    await restoreBackup(newApp, BACKUP_TEXT);

    expect(listReadingDates(newApp)).toEqual(['2027-01-08', '2027-01-09', '2027-02-01']);
  });
});
