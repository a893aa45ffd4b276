import { isEmptyEntry, normalizeNoteText, splitSearchTerms } from '../engine/journal/entries';
import { defineTable, SCALAR } from './table';

const entryTable = defineTable('JournalEntry', {
  date: SCALAR,
  mood: SCALAR,
  note: SCALAR,
  searchText: SCALAR,
  updatedAt: SCALAR,
});

// SQLite folds the case of ASCII letters only, so each row also stores its normalized note.
const addSearchText = (entry) => ({ ...entry, searchText: normalizeNoteText(entry.note) });

function selectEntries(database, clauses, parameters) {
  return entryTable
    .selectRecords(database, clauses, parameters)
    .map(({ searchText, ...entry }) => entry);
}

export function findEntry(database, date) {
  return selectEntries(database, 'WHERE date = ?', [date])[0] ?? null;
}

export function listEntries(database) {
  return selectEntries(database, 'ORDER BY date');
}

export function listEntryDates(database, startDate) {
  return database
    .getAllSync('SELECT date FROM JournalEntry WHERE date >= ?', [startDate])
    .map((row) => row.date);
}

/** Returns up to `limit` entries whose note contains every term of `query`, newest first. */
export function searchEntries(database, { query, limit }) {
  return selectEntries(
    database,
    `WHERE NOT EXISTS (SELECT 1 FROM json_each(?) AS term WHERE instr(searchText, term.value) = 0)
     ORDER BY date DESC LIMIT ?`,
    [JSON.stringify(splitSearchTerms(query)), limit],
  );
}

/** Must run inside a transaction. */
export function insertEntries(database, entries) {
  entryTable.insertRecords(database, entries.map(addSearchText));
}

/** Saves `entries` by date. An entry with no mood and a blank note deletes that date's row. */
export function saveEntries(database, entries) {
  database.withTransactionSync(() => {
    for (const entry of entries) {
      if (isEmptyEntry(entry)) {
        database.runSync('DELETE FROM JournalEntry WHERE date = ?', [entry.date]);
      } else {
        entryTable.replaceRecord(database, addSearchText(entry));
      }
    }
  });
}
