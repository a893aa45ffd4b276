import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  readNotificationPreferences,
  saveNotificationPreferences,
} from '../database/preferenceRepository';
import { synchronizeNotifications } from './notificationSchedule';

const DENIED_PREFERENCES = {
  dailyEnabled: false,
  skyAlerts: false,
  scheduledIds: [],
  permissionDenied: true,
};

const needsPermission = ({ dailyEnabled, skyAlerts }) => dailyEnabled || skyAlerts;

/**
 * Owns the notification preferences and the pending notifications. `pendingChanges` holds the
 * changes that are still queued, so that a switch moves as soon as it is pressed.
 */
export function createReminderStore({ services: { notifier }, database, clockStore, enqueueTask }) {
  return createStore((set, get) => {
    function savePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      saveNotificationPreferences(database, preferences);
      set({ preferences });
    }

    async function applyChanges(changes) {
      const isPermissionNeeded = needsPermission({ ...get().preferences, ...changes });
      if (!isPermissionNeeded) {
        savePreferences({ ...changes, scheduledIds: [] });
      } else if ((await notifier.requestPermission()) === 'granted') {
        savePreferences({ ...changes, scheduledIds: [], permissionDenied: false });
      } else {
        savePreferences({ ...changes, ...DENIED_PREFERENCES });
      }
    }

    async function applyPermissionStatus() {
      const { preferences } = get();
      const isGranted = (await notifier.getPermissionStatus()) === 'granted';
      if (isGranted && preferences.permissionDenied) {
        savePreferences({ permissionDenied: false });
      } else if (!isGranted && needsPermission(preferences)) {
        savePreferences(DENIED_PREFERENCES);
      }
    }

    /** Queues `updateState`, followed by the scheduling that its result needs. Never rejects. */
    function enqueueUpdate(updateState) {
      return enqueueTask(async () => {
        try {
          await updateState();
          const { preferences } = get();
          const clockState = clockStore.getState();
          const scheduledIds = await synchronizeNotifications({
            notifier,
            preferences,
            clockState,
          });
          if (!shallow(scheduledIds, preferences.scheduledIds)) {
            savePreferences({ scheduledIds });
          }
          set({ hasUpdateFailed: false });
        } catch {
          set({ hasUpdateFailed: true });
        }
      });
    }

    return {
      preferences: readNotificationPreferences(database),
      pendingChanges: {},
      hasUpdateFailed: false,

      reloadState: () =>
        set({ preferences: readNotificationPreferences(database), hasUpdateFailed: false }),

      /** Saves `changes`, asks for permission if it is needed, and rebuilds the schedule. */
      async updatePreferences(changes) {
        const pendingChanges = { ...get().pendingChanges, ...changes };
        set({ pendingChanges });
        await enqueueUpdate(() => applyChanges(changes));
        const isLastChange = get().pendingChanges === pendingChanges;
        if (isLastChange) {
          set({ pendingChanges: {} });
        }
      },

      /** Rechecks the permission without prompting, and extends the sky alerts to 30 days. */
      renewNotifications: () => enqueueUpdate(applyPermissionStatus),
    };
  });
}
