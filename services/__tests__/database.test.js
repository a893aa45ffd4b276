import { File, Paths } from 'expo-file-system';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';
import { deleteDatabase, openDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseSync: jest.fn() }));

function getDatabaseFile(databaseName) {
  return new File(Paths.document, 'SQLite', databaseName);
}

beforeEach(() => {
  openDatabaseSync.mockImplementation((databaseName) => {
    getDatabaseFile(databaseName).create({ intermediates: true, overwrite: true });
    return { databaseName };
  });
  // Like the native function, this throws when the file does not exist.
  deleteDatabaseSync.mockImplementation((databaseName) => getDatabaseFile(databaseName).delete());
});

test('returns the connection to ownsky.db', () => {
  expect(openDatabase()).toEqual({ databaseName: 'ownsky.db' });
});

test('deletes the file that it opened', () => {
  const { databaseName } = openDatabase();

  deleteDatabase();

  expect(getDatabaseFile(databaseName).exists).toBe(false);
});

test('does not throw when there is no file to delete', () => {
  deleteDatabase();

  expect(deleteDatabase).not.toThrow();
});
