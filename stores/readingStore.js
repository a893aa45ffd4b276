import { createStore } from 'zustand/vanilla';
import { readChart } from '../database/chartRepository';
import {
  deleteReadingsBefore,
  findReading,
  hasReading,
  listReadingSummaries,
  saveReading,
} from '../database/readingRepository';
import { RETENTION_DAY_COUNT } from '../engine/reading/limits';
import { addDaysToDate } from '../engine/time/calendar';

function createQueries(database) {
  return {
    findReading: (date) => findReading(database, date),
    readChart: (chartVersion) => readChart(database, chartVersion),
    listSummaries: (startDate) => listReadingSummaries(database, startDate),
  };
}

/**
 * Owns the saved readings. Each write replaces `queries`, which invalidates every result that
 * was memoized on it.
 */
export function createReadingStore({ services, database, clockStore, profileStore }) {
  return createStore((set) => ({
    queries: createQueries(database),
    hasSaveFailed: false,
    hasPurgeFailed: false,

    reloadState: () =>
      set({ queries: createQueries(database), hasSaveFailed: false, hasPurgeFailed: false }),

    /** Computes and saves today's reading, unless there is no profile or it is already saved. */
    saveTodayReading() {
      const { natalChart } = profileStore.getState();
      const { today, zoneName, nowUtc } = clockStore.getState();
      try {
        if (natalChart && !hasReading(database, today)) {
          saveReading(database, {
            ...services.buildReading({ natalChart, date: today, zoneName }),
            chartVersion: natalChart.chartVersion,
            createdAt: Date.parse(nowUtc),
          });
          set({ queries: createQueries(database) });
        }
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    },

    purgeExpiredReadings() {
      const oldestDate = addDaysToDate(clockStore.getState().today, -RETENTION_DAY_COUNT);
      try {
        deleteReadingsBefore(database, oldestDate);
        set({ queries: createQueries(database), hasPurgeFailed: false });
      } catch {
        set({ hasPurgeFailed: true });
      }
    },
  }));
}
