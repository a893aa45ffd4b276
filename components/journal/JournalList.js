import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useJournalStore, useToday } from '../../hooks/useStores';
import { openJournalEntry } from '../shell/navigation';
import { ListContent } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { StateMessage } from '../ui/StateMessage';
import { JournalEntryCard } from './JournalEntryCard';
import { JournalSaveBanner } from './JournalSaveBanner';

const PAGE_SIZE = 30;

const renderEntry = ({ item: { date, mood, note } }) => (
  <JournalEntryCard date={date} mood={mood} note={note} />
);

function EmptyJournal({ isSearching, onClearSearch }) {
  const today = useToday();
  if (isSearching) {
    // The plain view keeps the message under the search field, clear of the keyboard.
    return (
      <View>
        <StateMessage
          title="No entry matches"
          message="Try fewer words, or different ones."
          actionLabel="Show all entries"
          onAction={onClearSearch}
        />
      </View>
    );
  }
  return (
    <StateMessage
      title="Your journal is empty"
      message="Note how a day felt at the end of its reading, and it will be kept here."
      actionLabel="Write about today"
      onAction={() => openJournalEntry(today)}
    />
  );
}

export function JournalList() {
  const queries = useJournalStore((state) => state.queries);
  const [search, setSearch] = useState({ query: '', limit: PAGE_SIZE });
  const appliedSearch = useDeferredValue(search);
  const entries = useMemo(() => queries.searchEntries(appliedSearch), [queries, appliedSearch]);
  const isSearching = appliedSearch.query !== '';
  const setQuery = (query) => setSearch({ query, limit: PAGE_SIZE });

  function loadNextPage() {
    if (entries.length === search.limit) {
      setSearch({ ...search, limit: search.limit + PAGE_SIZE });
    }
  }

  return (
    <ListContent
      data={entries}
      keyExtractor={(entry) => entry.date}
      renderItem={renderEntry}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          <JournalSaveBanner />
          {(isSearching || entries.length > 0) && (
            <SearchField label="Search your notes" value={search.query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyJournal isSearching={isSearching} onClearSearch={() => setQuery('')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
