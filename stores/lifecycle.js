import { millisecondsInMinute } from 'date-fns/constants';

/** For device calls that the user cannot act on and that the next launch repeats. */
function ignoreRejection() {}

/** Refreshes the clock at the start of every minute, local midnight included. */
function startClockTimer(clockStore) {
  let timer;
  function scheduleRefresh() {
    const elapsedMs = Date.parse(clockStore.getState().nowUtc) % millisecondsInMinute;
    timer = setTimeout(() => {
      clockStore.getState().refreshClock();
      scheduleRefresh();
    }, millisecondsInMinute - elapsedMs);
  }
  scheduleRefresh();
  return () => clearTimeout(timer);
}

/**
 * Runs the launch tasks, then keeps the stores synchronized with the clock and the app's state.
 * Returns a function that stops it.
 */
export function startLifecycle({ services, stores }) {
  const { clockStore, journalStore, lockStore, profileStore, readingStore, reminderStore } = stores;
  const { purgeExpiredReadings, saveTodayReading } = readingStore.getState();
  let stopClockTimer;

  function applyScreenPrivacy() {
    services.screenPrivacy.setEnabled(lockStore.getState().isEnabled).catch(ignoreRejection);
  }

  function enterForeground() {
    clockStore.getState().refreshClock();
    stopClockTimer = startClockTimer(clockStore);
    lockStore.getState().showPendingPrompt();
    reminderStore.getState().renewNotifications();
  }

  function handleAppStateChange(appState) {
    stopClockTimer();
    journalStore.getState().saveDrafts();
    if (appState === 'active') {
      enterForeground();
    } else if (appState === 'background') {
      lockStore.getState().lockApp();
    }
  }

  const unsubscribeFunctions = [
    clockStore.subscribe(saveTodayReading),
    clockStore.subscribe((state, previousState) => {
      if (state.zoneName !== previousState.zoneName) {
        reminderStore.getState().renewNotifications();
      }
    }),
    profileStore.subscribe(saveTodayReading),
    lockStore.subscribe((state, previousState) => {
      if (state.isEnabled !== previousState.isEnabled) {
        applyScreenPrivacy();
      }
    }),
    services.appState.subscribe(handleAppStateChange),
  ];

  purgeExpiredReadings();
  applyScreenPrivacy();
  services.files.removeTemporaryFiles().catch(ignoreRejection);
  enterForeground();

  return function stopLifecycle() {
    stopClockTimer();
    journalStore.getState().saveDrafts();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
