// Subscribes a component to the part of a store that its selector returns.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

function useNamedStore(storeName, selector) {
  return useStore(useContext(StoresContext)[storeName], selector);
}

export const useClockStore = (selector) => useNamedStore('clockStore', selector);
export const useJournalStore = (selector) => useNamedStore('journalStore', selector);
export const useLockStore = (selector) => useNamedStore('lockStore', selector);
export const useProfileStore = (selector) => useNamedStore('profileStore', selector);
export const useReadingStore = (selector) => useNamedStore('readingStore', selector);
export const useReminderStore = (selector) => useNamedStore('reminderStore', selector);
export const useUserDataStore = (selector) => useNamedStore('userDataStore', selector);

export const useToday = () => useClockStore((state) => state.today);
export const useZoneName = () => useClockStore((state) => state.zoneName);
export const useNowUtc = () => useClockStore((state) => state.nowUtc);
export const useProfile = () => useProfileStore((state) => state.profile);
export const useHasProfile = () => useProfileStore((state) => state.profile !== null);
export const useNatalChart = () => useProfileStore((state) => state.natalChart);
