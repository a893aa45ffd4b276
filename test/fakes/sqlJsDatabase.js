import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** sql.js reopens its connection on export, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

const WRITE_STATEMENT = /^\s*(BEGIN|COMMIT|CREATE|DELETE|INSERT|REPLACE|PRAGMA user_version =)/;

/** The part of expo-sqlite's synchronous API that the app uses, on a sql.js database. */
function createConnection(sqlite, interceptWrite) {
  function runSync(sql, parameters) {
    if (WRITE_STATEMENT.test(sql)) {
      interceptWrite(sql);
    }
    sqlite.run(sql, parameters);
  }

  function getAllSync(sql, parameters) {
    const [{ columns, values } = { values: [] }] = sqlite.exec(sql, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  function withTransactionSync(task) {
    runSync('BEGIN');
    try {
      task();
      runSync('COMMIT');
    } catch (error) {
      runSync('ROLLBACK');
      throw error;
    }
  }

  return {
    execSync: runSync,
    runSync,
    getAllSync,
    getFirstSync: (sql, parameters) => getAllSync(sql, parameters)[0] ?? null,
    withTransactionSync,
    closeSync() {},
  };
}

/**
 * Returns a real SQLite database file in memory, optionally loaded from `bytes`. Its content
 * outlives each connection. `interceptWrite(sql)` runs before every write, and may throw.
 */
export async function createDatabaseFile(bytes) {
  const { Database } = await initSqlJs();
  let sqlite = new Database(bytes);

  const file = {
    interceptWrite() {},

    openDatabase: () => createConnection(sqlite, (sql) => file.interceptWrite(sql)),

    deleteDatabase() {
      sqlite.close();
      sqlite = new Database();
    },

    exportBytes() {
      const readPragma = (name) =>
        `PRAGMA ${name} = ${sqlite.exec(`PRAGMA ${name}`)[0].values[0][0]}`;
      const pragmaStatements = CONNECTION_PRAGMAS.map(readPragma);
      const exportedBytes = sqlite.export();
      sqlite.run(pragmaStatements.join(';'));
      return exportedBytes;
    },
  };
  return file;
}
