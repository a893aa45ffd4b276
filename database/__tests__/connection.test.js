import { readFileSync } from 'node:fs';
import { createDatabaseFile } from '../../test/fakes/sqlJsDatabase';
import backup from '../../test/fixtures/backup-format-1.json';
import { connectToDatabase, NewerSchemaError } from '../connection';
import { MIGRATIONS } from '../migrations';
import { readUserData } from '../userDataRepository';

const VERSION_1_DUMP = readFileSync(
  require.resolve('../../test/fixtures/database-schema-1.sql'),
  'utf8',
);

async function connectToNewDatabase() {
  const { openDatabase } = await createDatabaseFile();
  return connectToDatabase(openDatabase);
}

async function connectToDump(sql) {
  const { openDatabase } = await createDatabaseFile();
  openDatabase().execSync(sql);
  return connectToDatabase(openDatabase);
}

function readSchema(database) {
  return database
    .getAllSync('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name')
    .map(({ sql }) => sql.replace(/\s+/g, ' '));
}

test.each([
  ['user_version', MIGRATIONS.length],
  ['foreign_keys', 1],
  ['secure_delete', 1],
])('sets %s to %d on a new database', async (pragmaName, expectedValue) => {
  const database = await connectToNewDatabase();

  expect(database.getFirstSync(`PRAGMA ${pragmaName}`)).toEqual({ [pragmaName]: expectedValue });
});

test('throws NewerSchemaError for a later user_version', async () => {
  const connection = connectToDump(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(connection).rejects.toThrow(NewerSchemaError);
});

test('closes the connection when the file is not a database', async () => {
  const file = await createDatabaseFile(Buffer.alloc(4096, 'corrupt'));
  const connection = { ...file.openDatabase(), closeSync: jest.fn() };

  expect(() => connectToDatabase(() => connection)).toThrow('not a database');
  expect(connection.closeSync).toHaveBeenCalledTimes(1);
});

test('reads all the data of a schema version 1 database', async () => {
  const { format, formatVersion, createdUtc, ...expectedData } = backup;

  expect(readUserData(await connectToDump(VERSION_1_DUMP))).toMatchObject(expectedData);
});

test('migrates a schema version 1 database to the schema of a new one', async () => {
  const migratedDatabase = await connectToDump(VERSION_1_DUMP);

  expect(readSchema(migratedDatabase)).toEqual(readSchema(await connectToNewDatabase()));
});
