import { createStore } from 'zustand/vanilla';
import {
  findEntry,
  listEntryDates,
  saveEntries,
  searchEntries,
} from '../database/journalRepository';
import { MAX_NOTE_LENGTH } from '../engine/journal/entries';

/** The longest time that typed text stays unsaved. */
const AUTOSAVE_DELAY_MS = 800;

function createInitialState(database) {
  const queries = {
    findEntry: (date) => findEntry(database, date),
    listEntryDates: (startDate) => listEntryDates(database, startDate),
    searchEntries: (search) => searchEntries(database, search),
  };
  return { queries, draftsByDate: {}, hasSaveFailed: false };
}

/**
 * Owns the journal. An edit stays in `draftsByDate` until it is written, so a failed write loses
 * no text. Each write replaces `queries`, which invalidates every result that was memoized on it.
 */
export function createJournalStore({ services, database }) {
  let autosaveTimer = null;

  return createStore((set, get) => ({
    ...createInitialState(database),

    reloadState: () => set(createInitialState(database)),

    editEntry({ date, mood, note }) {
      const updatedAt = Date.parse(services.clock.getNowUtc());
      // A longer note would fail every later write of the drafts, or invalidate the backup file.
      const draft = { date, mood, note: note.slice(0, MAX_NOTE_LENGTH), updatedAt };
      set({ draftsByDate: { ...get().draftsByDate, [date]: draft } });
      autosaveTimer ??= setTimeout(get().saveDrafts, AUTOSAVE_DELAY_MS);
    },

    /** Writes all drafts and returns whether they are saved. */
    saveDrafts() {
      clearTimeout(autosaveTimer);
      autosaveTimer = null;
      const drafts = Object.values(get().draftsByDate);
      if (drafts.length === 0) {
        return true;
      }
      try {
        saveEntries(database, drafts);
        get().reloadState();
        return true;
      } catch {
        set({ hasSaveFailed: true });
        return false;
      }
    },

    /** Writes `entry` without the autosave delay and returns whether it is saved. */
    saveEntry(entry) {
      get().editEntry(entry);
      return get().saveDrafts();
    },

    deleteEntry: (date) => get().saveEntry({ date, mood: null, note: '' }),
  }));
}
