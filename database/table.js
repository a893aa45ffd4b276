/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 100;

/** Captures a surrogate pair, or else matches NUL or an unpaired surrogate. */
const PAIR_OR_UNSTORABLE_CHARACTER = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const REPLACEMENT_CHARACTER = '\ufffd';

/** expo-sqlite truncates a string at NUL, and UTF-8 cannot encode an unpaired surrogate. */
function encodeScalar(value) {
  return typeof value === 'string'
    ? value.replace(PAIR_OR_UNSTORABLE_CHARACTER, (_, pair) => pair ?? REPLACEMENT_CHARACTER)
    : value;
}

/** Column types: conversions between a record's field and the value that SQLite stores. */
export const SCALAR = { encode: encodeScalar, decode: (value) => value };
export const BOOLEAN = { encode: Number, decode: Boolean };
export const JSON_ARRAY = { encode: JSON.stringify, decode: JSON.parse };

/**
 * Returns the statements that map records to the rows of `tableName`. `columnTypes` holds a column
 * type by column name. Values are always bound as parameters.
 */
export function defineTable(tableName, columnTypes) {
  const columns = Object.keys(columnTypes);
  const columnList = columns.join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;

  const encodeRecord = (record) => columns.map((name) => columnTypes[name].encode(record[name]));
  const decodeRow = (row) =>
    Object.fromEntries(columns.map((name) => [name, columnTypes[name].decode(row[name])]));

  return {
    /** Returns the records that match `clauses`, the SQL that follows the table name. */
    selectRecords(database, clauses = '', parameters = []) {
      const sql = `SELECT ${columnList} FROM ${tableName} ${clauses}`;
      return database.getAllSync(sql, parameters).map(decodeRow);
    },

    insertRecords(database, records) {
      for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_INSERT) {
        const batch = records.slice(startIndex, startIndex + ROWS_PER_INSERT);
        const placeholders = batch.map(() => rowPlaceholders).join(', ');
        const sql = `INSERT INTO ${tableName} (${columnList}) VALUES ${placeholders}`;
        database.runSync(sql, batch.flatMap(encodeRecord));
      }
    },

    /** Inserts `record`, replacing the row that has the same primary key. */
    replaceRecord(database, record) {
      const sql = `REPLACE INTO ${tableName} (${columnList}) VALUES ${rowPlaceholders}`;
      database.runSync(sql, encodeRecord(record));
    },
  };
}
