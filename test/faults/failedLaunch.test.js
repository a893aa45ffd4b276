import {
  countRows,
  dumpTables,
  failWrites,
  launchPopulatedApp,
  relaunchStores,
  TODAY,
  waitForTasks,
} from '../support/stores';

function throwIoError() {
  throw new Error('disk I/O error');
}

let app;
let initialTables;

beforeEach(async () => {
  app = await launchPopulatedApp();
  initialTables = dumpTables(app);
});

test('a full disk still opens the saved data', async () => {
  failWrites(app);

  const { readingStore } = await relaunchStores(app);

  expect(readingStore.getState().queries.findReading(TODAY)).not.toBeNull();
});

test('a newer schema is reported and left intact', async () => {
  app.services.openDatabase().execSync('PRAGMA user_version = 999');

  const { launchStore } = await relaunchStores(app);

  expect(launchStore.getState()).toMatchObject({ stores: null, failure: 'newerSchema' });
  expect(dumpTables(app)).toEqual(initialTables);
});

describe('a database that fails to open', () => {
  let launchStore;

  beforeEach(async () => {
    app.services.openDatabase.mockImplementationOnce(throwIoError);
    ({ launchStore } = await relaunchStores(app));
    app.services.openDatabase.mockClear();
  });

  test('is reported', () => {
    expect(launchStore.getState()).toMatchObject({ stores: null, failure: 'openFailed' });
  });

  test('opens intact on a retry', () => {
    launchStore.getState().launchApp();

    expect(launchStore.getState().failure).toBeNull();
    expect(dumpTables(app)).toEqual(initialTables);
  });

  test('gets one connection from a double retry', () => {
    launchStore.getState().launchApp();
    launchStore.getState().launchApp();

    expect(app.services.openDatabase).toHaveBeenCalledTimes(1);
  });

  test('leaves no row or notification after a reset', async () => {
    launchStore.getState().resetDatabase();
    await waitForTasks();

    expect(countRows(app)).toBe(0);
    expect(app.services.notifier.listPending()).toEqual([]);
  });

  test('is deleted once by a double reset', () => {
    launchStore.getState().resetDatabase();
    launchStore.getState().resetDatabase();

    expect(app.services.deleteDatabase).toHaveBeenCalledTimes(1);
  });

  test('reports a failed reset', () => {
    app.services.deleteDatabase.mockImplementationOnce(throwIoError);

    launchStore.getState().resetDatabase();

    expect(launchStore.getState().failure).toBe('resetFailed');
  });
});
