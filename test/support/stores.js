// Runs the real stores and SQL on fake services, without rendering.
import { setImmediate } from 'node:timers/promises';
import { readUserData } from '../../database/userDataRepository';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { saveSampleData } from '../../dev/sampleData';
import { createLaunchStore } from '../../stores/launchStore';
import { createFakeServices } from '../fakes/services';

/** The local date on the fake clock, unless a test sets another. */
export const TODAY = '2027-01-09';

const openLaunchStores = [];

afterEach(() => {
  openLaunchStores.splice(0).forEach((launchStore) => launchStore.getState().closeApp());
});

/** Resolves when every task that waits only on the fake services has finished. */
export const waitForTasks = () => setImmediate();

/** Launches on `services` and returns the app: `services`, `launchStore` and every other store. */
export async function launchStores(services) {
  const launchStore = createLaunchStore(services);
  openLaunchStores.push(launchStore);
  launchStore.getState().launchApp();
  await waitForTasks();
  return { services, launchStore, ...launchStore.getState().stores };
}

export async function launchEmptyApp(clockOptions) {
  return launchStores(await createFakeServices(clockOptions));
}

/** Launches with the New York sample birth. `sample` holds options for `saveSampleData`. */
export async function launchSampleApp({ nowUtc, zoneName, ...sample } = {}) {
  const services = await createFakeServices({ nowUtc, zoneName });
  saveSampleData(services, { birthData: SAMPLE_BIRTHS.newYork, ...sample });
  return launchStores(services);
}

/** Launches an app with rows in every table, and both kinds of notification pending. */
export async function launchPopulatedApp(sample) {
  const app = await launchSampleApp({ pastReadingCount: 2, entryCount: 2, ...sample });
  await app.reminderStore.getState().updatePreferences({ dailyEnabled: true, skyAlerts: true });
  return app;
}

/** Closes `app`, applies `clockChanges` (`nowUtc`, `zoneName`) and returns the relaunched app. */
export function relaunchStores(app, clockChanges) {
  app.launchStore.getState().closeApp();
  Object.assign(app.services.clock, clockChanges);
  return launchStores(app.services);
}

/** Sends the app to the background, applies `clockChanges` and returns it to the foreground. */
export function resumeApp({ services }, clockChanges) {
  services.appState.emit('background');
  Object.assign(services.clock, clockChanges);
  services.appState.emit('active');
  return waitForTasks();
}

export function readStoredData({ services }) {
  return readUserData(services.databaseFile.openDatabase());
}

export function listReadingDates(app) {
  return readStoredData(app).readings.map(({ date }) => date);
}

/** Returns the rows of every table, by table name. */
export function dumpTables({ services }) {
  const database = services.databaseFile.openDatabase();
  const tables = database.getAllSync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.getAllSync(`SELECT * FROM ${name}`)]),
  );
}

export function countRows(app) {
  return Object.values(dumpTables(app)).flat().length;
}

/**
 * Fails each write for which `shouldFail(statementIndex)` is true, by default all of them. Returns
 * a function that ends the failures.
 */
export function failWrites({ services: { databaseFile } }, shouldFail = () => true) {
  let statementCount = 0;
  databaseFile.interceptWrite = () => {
    statementCount += 1;
    if (shouldFail(statementCount - 1)) {
      throw new Error('database or disk is full');
    }
  };
  return function allowWrites() {
    databaseFile.interceptWrite = () => {};
  };
}

/** Saves a backup file and returns its text. */
export async function exportBackup({ services, userDataStore }) {
  await userDataStore.getState().shareBackup();
  return services.files.sharedFiles.at(-1).text;
}

export function pickBackup({ services, userDataStore }, text) {
  services.files.offerFile(text);
  return userDataStore.getState().pickBackup();
}

/** Picks a file that holds `text`, confirms the restore if it is offered, and returns the outcome. */
export async function restoreBackup(app, text) {
  await pickBackup(app, text);
  await app.userDataStore.getState().restorePickedBackup();
  return app.userDataStore.getState().outcome;
}
