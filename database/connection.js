import { MIGRATIONS } from './migrations';

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {}

function applyMigrations(database) {
  const { user_version: storedVersion } = database.getFirstSync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    database.withTransactionSync(() => {
      database.execSync(MIGRATIONS[version]);
      database.execSync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

/** Returns a connection from `openDatabase` with the pragmas set and the schema up to date. */
export function connectToDatabase(openDatabase) {
  const database = openDatabase();
  try {
    // Without secure_delete, deleted rows stay readable in the file.
    database.execSync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    applyMigrations(database);
    return database;
  } catch (error) {
    database.closeSync();
    throw error;
  }
}
