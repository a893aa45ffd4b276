import { createDatabaseFile } from '../../test/fakes/sqlJsDatabase';
import { BOOLEAN, defineTable, JSON_ARRAY, SCALAR } from '../table';

const table = defineTable('Example', { text: SCALAR, isActive: BOOLEAN, items: JSON_ARRAY });

async function insertAndSelect(records) {
  const database = (await createDatabaseFile()).openDatabase();
  database.execSync('CREATE TABLE Example (text TEXT, isActive INTEGER, items TEXT) STRICT');
  table.insertRecords(database, records);
  return table.selectRecords(database);
}

test.each([0, 1, 100, 101, 12_000])('round-trips %d records', async (length) => {
  const records = Array.from({ length }, (_, index) => ({
    text: `row ${index}`,
    isActive: index % 2 === 0,
    items: [index],
  }));

  expect(await insertAndSelect(records)).toEqual(records);
});

test.each([
  ['replaces NUL', 'a\0b', 'a\ufffdb'],
  ['replaces an unpaired high surrogate', 'a\ud83cb', 'a\ufffdb'],
  ['replaces an unpaired low surrogate', 'a\udf19b', 'a\ufffdb'],
  ['keeps a surrogate pair', 'a🌙b', 'a🌙b'],
])('%s', async (_, text, expectedText) => {
  const [record] = await insertAndSelect([{ text, isActive: true, items: [] }]);

  expect(record.text).toBe(expectedText);
});
