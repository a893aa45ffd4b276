import { useScrollToTop } from 'expo-router';
import { useMemo, useRef } from 'react';
import { getWindowStartDate, HISTORY_DAY_COUNT } from '../../engine/reading/limits';
import { getMonthStart } from '../../engine/time/calendar';
import { useJournalStore, useReadingStore, useToday } from '../../hooks/useStores';
import { openToday } from '../shell/navigation';
import { ListContent } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { HistoryHeader } from './HistoryHeader';
import { HistoryRow } from './HistoryRow';

function isSameMonth(summary, neighbor) {
  return neighbor !== undefined && getMonthStart(summary.date) === getMonthStart(neighbor.date);
}

export function HistoryList() {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const readingQueries = useReadingStore((state) => state.queries);
  const journalQueries = useJournalStore((state) => state.queries);
  const today = useToday();
  const startDate = getWindowStartDate(today, HISTORY_DAY_COUNT);
  // After westward travel or a clock correction, a reading can be saved for a date after today.
  const summaries = useMemo(
    () => readingQueries.listSummaries(startDate).filter(({ date }) => date <= today),
    [readingQueries, startDate, today],
  );
  const entryDates = useMemo(
    () => journalQueries.listEntryDates(startDate),
    [journalQueries, startDate],
  );

  const renderRow = ({ item: summary, index }) => (
    <HistoryRow
      summary={summary}
      hasEntry={entryDates.includes(summary.date)}
      isFirstOfMonth={!isSameMonth(summary, summaries[index - 1])}
      isLastOfMonth={!isSameMonth(summary, summaries[index + 1])}
    />
  );

  return (
    <ListContent
      ref={listRef}
      hasTabBar
      data={summaries}
      keyExtractor={(summary) => summary.date}
      renderItem={renderRow}
      ListHeaderComponent={<HistoryHeader summaries={summaries} />}
      ListEmptyComponent={
        <StateMessage
          title="No readings yet"
          message="Your readings will collect here from your first day."
          actionLabel="Open Today"
          onAction={openToday}
        />
      }
    />
  );
}
