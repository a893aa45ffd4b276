import { get, set } from 'idb-keyval';
import { createDatabaseFile } from '../../test/fakes/sqlJsDatabase';

const DATABASE_KEY = 'ownsky-preview-database';
const ROW_WRITE_STATEMENT = /^\s*(DELETE|INSERT|REPLACE)/;

export function storeDatabaseFile(file) {
  return set(DATABASE_KEY, file.exportBytes());
}

/** Returns the preview's SQLite file, which is copied to IndexedDB after each batch of writes. */
export async function loadDatabaseFile({ isWriteFailing }) {
  const file = await createDatabaseFile(await get(DATABASE_KEY));
  let storeTimer;

  file.interceptWrite = (sql) => {
    if (isWriteFailing && ROW_WRITE_STATEMENT.test(sql)) {
      throw new Error('database or disk is full');
    }
    clearTimeout(storeTimer);
    storeTimer = setTimeout(() => storeDatabaseFile(file));
  };
  return file;
}
