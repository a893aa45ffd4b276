import { createListenerSet } from './listeners';

/** A Notifier that records notifications in memory. Set `permission` to simulate a denial. */
export function createFakeNotifier({ permission = 'granted' } = {}) {
  const pendingById = new Map();
  const tapListeners = createListenerSet();
  let hasColdStartTap = false;

  const notifier = {
    permission,

    async schedule(id, date, title, body) {
      pendingById.set(id, { id, triggerUtc: date.toISOString(), title, body });
    },
    async scheduleDailyNotification(id, time, title, body) {
      pendingById.set(id, { id, dailyTime: time, title, body });
    },
    async cancel(id) {
      pendingById.delete(id);
    },
    async cancelAll() {
      pendingById.clear();
    },
    requestPermission: async () => notifier.permission,
    getPermissionStatus: async () => notifier.permission,
    subscribeToTaps(listener) {
      if (hasColdStartTap) {
        hasColdStartTap = false;
        listener();
      }
      return tapListeners.subscribe(listener);
    },

    listPending: () => [...pendingById.values()],

    /** Without a subscriber the app is not running, and the tap is kept for its cold start. */
    tapNotification() {
      hasColdStartTap = tapListeners.isEmpty();
      tapListeners.emit();
    },
  };
  return notifier;
}
