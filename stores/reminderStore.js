import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  readNotificationPreferences,
  saveNotificationPreferences,
} from '../database/preferenceRepository';
import { canReminderBeOverdue, synchronizeNotifications } from './notificationSchedule';

const DENIED_PREFERENCES = {
  dailyEnabled: false,
  skyAlerts: false,
  scheduledIds: [],
  permissionDenied: true,
};

const needsPermission = ({ dailyEnabled, skyAlerts }) => dailyEnabled || skyAlerts;

/**
 * Android's "Force stop" cancels an app's alarms, so a launch clears `scheduledIds` to rebuild the
 * schedule. It keeps them while the reminder can be overdue, which a rebuild would drop.
 */
function readLaunchPreferences(database, clockState) {
  const preferences = readNotificationPreferences(database);
  const keepsSchedule = canReminderBeOverdue(preferences.dailyTime, clockState);
  return keepsSchedule ? preferences : { ...preferences, scheduledIds: [] };
}

/**
 * Owns the notification preferences and the pending notifications. `pendingChanges` holds the
 * changes that are still queued, so that a switch moves as soon as it is pressed.
 */
export function createReminderStore({ services, database, clockStore, enqueueTask }) {
  const { notifier, systemSettings } = services;
  /** The changes that failed to save, or null. The next update or renewal applies them. */
  let unsavedChanges = null;

  return createStore((set, get) => {
    function savePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      saveNotificationPreferences(database, preferences);
      set({ preferences });
    }

    async function applyChanges(newChanges) {
      const changes = { ...unsavedChanges, ...newChanges };
      unsavedChanges = changes;
      const isPermissionNeeded = needsPermission({ ...get().preferences, ...changes });
      if (!isPermissionNeeded) {
        savePreferences({ ...changes, scheduledIds: [] });
      } else if ((await notifier.requestPermission()) === 'granted') {
        savePreferences({ ...changes, scheduledIds: [], permissionDenied: false });
      } else {
        savePreferences({ ...changes, ...DENIED_PREFERENCES });
      }
      unsavedChanges = null;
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

    async function updateSchedule() {
      const { preferences } = get();
      const clockState = clockStore.getState();
      const scheduledIds = await synchronizeNotifications({ notifier, preferences, clockState });
      const scheduledZoneName = scheduledIds.length > 0 ? clockState.zoneName : null;
      const isUnchanged =
        shallow(scheduledIds, preferences.scheduledIds) &&
        scheduledZoneName === preferences.scheduledZoneName;
      if (!isUnchanged) {
        savePreferences({ scheduledIds, scheduledZoneName });
      }
    }

    /** Queues `updateState`, followed by the scheduling that its result needs. Never rejects. */
    function enqueueUpdate(updateState) {
      return enqueueTask(async () => {
        try {
          await updateState();
          await updateSchedule();
          set({ hasUpdateFailed: false });
        } catch {
          set({ hasUpdateFailed: true });
        }
      });
    }

    return {
      preferences: readLaunchPreferences(database, clockStore.getState()),
      pendingChanges: {},
      hasUpdateFailed: false,

      reloadState() {
        unsavedChanges = null;
        set({ preferences: readNotificationPreferences(database), hasUpdateFailed: false });
      },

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

      /**
       * Retries the changes that failed to save, or else rechecks the permission without prompting.
       * Then extends the sky alerts to 30 days.
       */
      renewNotifications: () =>
        enqueueUpdate(() => (unsavedChanges ? applyChanges({}) : applyPermissionStatus())),

      /**
       * Opens Android's "Alarms & reminders" screen. Existing alarms stay inexact after the user
       * allows exact ones, so `scheduledIds` is cleared to make the next renewal rebuild them.
       */
      openExactAlarmSettings: () =>
        enqueueTask(async () => {
          try {
            savePreferences({ scheduledIds: [] });
            await systemSettings.openExactAlarmSettings();
          } catch {
            set({ hasUpdateFailed: true });
          }
        }),
    };
  });
}
