import { millisecondsInHour } from 'date-fns/constants';
import { findSkyEvents } from '../engine/sky/skyEvents';
import { addDaysToDate } from '../engine/time/calendar';
import { convertLocalToUtc, getDateRangeBounds, getLocalDate } from '../engine/time/zonedTime';
import { formatSkyEventTitle } from '../utils/skyFormat';

const DAILY_REMINDER_ID = 'daily-reading';
const DAILY_REMINDER_TITLE = "Your day's reading is ready";
const NOTIFICATION_BODY = 'Open Ownsky to see what today holds.';

const SKY_ALERT_DAY_COUNT = 30;
const SKY_ALERT_TYPES = ['newMoon', 'fullMoon', 'stationRetrograde', 'stationDirect'];

/** Returns the alerts of the next 30 days. Each fires at `dailyTime` on its event's local date. */
function listSkyAlerts(dailyTime, { nowUtc, today, zoneName }) {
  const lastDate = addDaysToDate(today, SKY_ALERT_DAY_COUNT);
  const bounds = getDateRangeBounds({ firstDate: today, lastDate, zoneName });

  return findSkyEvents({ ...bounds, types: SKY_ALERT_TYPES })
    .map((event) => {
      const date = getLocalDate({ instantUtc: event.instantUtc, zoneName });
      return {
        id: `sky-${event.type}-${event.body}-${date}`,
        triggerUtc: convertLocalToUtc({ date, time: dailyTime, zoneName }),
        title: `${formatSkyEventTitle(event)} today`,
      };
    })
    .filter(({ triggerUtc }) => triggerUtc > nowUtc);
}

/** Without exact alarms, Android can deliver the reminder up to an hour after `dailyTime`. */
export function canReminderBeOverdue(dailyTime, { nowUtc, today, zoneName }) {
  const dueUtc = convertLocalToUtc({ date: today, time: dailyTime, zoneName });
  const elapsedMs = Date.parse(nowUtc) - Date.parse(dueUtc);
  return elapsedMs >= 0 && elapsedMs < millisecondsInHour;
}

/**
 * Makes the pending notifications match `preferences` and returns their ids. An empty
 * `preferences.scheduledIds` or a changed zone rebuilds the schedule. Otherwise only the sky alerts
 * are renewed, because rescheduling an overdue daily reminder would move it to tomorrow.
 */
export async function synchronizeNotifications({ notifier, preferences, clockState }) {
  const { dailyEnabled, dailyTime, skyAlerts, scheduledZoneName } = preferences;
  // Android keeps the daily reminder's next alarm at the instant computed in the previous zone.
  const previousIds = scheduledZoneName === clockState.zoneName ? preferences.scheduledIds : [];
  const alerts = skyAlerts ? listSkyAlerts(dailyTime, clockState) : [];
  const alertIds = alerts.map(({ id }) => id);
  const scheduledIds = dailyEnabled ? [DAILY_REMINDER_ID, ...alertIds] : alertIds;

  if (previousIds.length === 0) {
    await notifier.cancelAll();
  }
  for (const staleId of previousIds.filter((id) => !scheduledIds.includes(id))) {
    await notifier.cancel(staleId);
  }
  if (dailyEnabled && !previousIds.includes(DAILY_REMINDER_ID)) {
    await notifier.scheduleDailyNotification(
      DAILY_REMINDER_ID,
      dailyTime,
      DAILY_REMINDER_TITLE,
      NOTIFICATION_BODY,
    );
  }
  for (const { id, triggerUtc, title } of alerts) {
    await notifier.schedule(id, new Date(triggerUtc), title, NOTIFICATION_BODY);
  }
  return scheduledIds;
}
