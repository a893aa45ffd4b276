import { File, Paths } from 'expo-file-system';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

const DATABASE_NAME = 'ownsky.db';

/** The subdirectory of the document directory in which expo-sqlite keeps its databases. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

export function openDatabase() {
  return openDatabaseSync(DATABASE_NAME);
}

/** Removes the database file, if there is one. Throws while a connection to it is open. */
export function deleteDatabase() {
  if (new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_NAME).exists) {
    deleteDatabaseSync(DATABASE_NAME);
  }
}
