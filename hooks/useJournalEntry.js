import { useMemo } from 'react';
import { useJournalStore } from './useStores';

/** Returns the journal entry of `date`: its unsaved draft, its saved row, or an empty entry. */
export function useJournalEntry(date) {
  const queries = useJournalStore((state) => state.queries);
  const draft = useJournalStore((state) => state.draftsByDate[date]);
  const savedEntry = useMemo(() => queries.findEntry(date), [queries, date]);
  return draft ?? savedEntry ?? { date, mood: null, note: '' };
}
