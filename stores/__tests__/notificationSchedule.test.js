import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import skyEvents from '../../test/fixtures/sky-events.json';
import { launchPopulatedApp, launchSampleApp, relaunchStores } from '../../test/support/stores';

const ALERT_TYPES = ['newMoon', 'fullMoon', 'stationRetrograde', 'stationDirect'];
const NEW_YORK = 'America/New_York';

/** Returns 'YYYY-MM-DD HH:mm:ss' without the app's own zone conversion. */
const formatLocalTime = (instantUtc, timeZone) =>
  new Date(instantUtc).toLocaleString('sv-SE', { timeZone });

function listExpectedTimes({ zoneName, firstDate, lastDate }) {
  return skyEvents.cases
    .filter(({ type }) => ALERT_TYPES.includes(type))
    .map(({ utc }) => formatLocalTime(utc, zoneName).split(' ')[0])
    .filter((date) => date >= firstDate && date <= lastDate)
    .map((date) => `${date} 07:30:00`);
}

function listAlertTimes({ services: { notifier, clock } }) {
  return notifier
    .listPending()
    .map(({ triggerUtc }) => formatLocalTime(triggerUtc, clock.zoneName))
    .sort();
}

async function launchWithSkyAlerts(clockOptions) {
  const app = await launchSampleApp(clockOptions);
  await app.reminderStore.getState().updatePreferences({ skyAlerts: true, dailyTime: '07:30' });
  return app;
}

describe.each([
  ['in New York', NEW_YORK, '2027-01-10T17:00:00Z', '2027-01-11', '2027-02-09'],
  ['in Auckland', 'Pacific/Auckland', '2027-01-09T23:00:00Z', '2027-01-11', '2027-02-09'],
  ['across a DST change', NEW_YORK, '2027-03-01T17:00:00Z', '2027-03-02', '2027-03-31'],
  ['before 07:30 on a full moon', NEW_YORK, '2027-01-22T12:29:00Z', '2027-01-22', '2027-02-21'],
  ['after 07:30 on a full moon', NEW_YORK, '2027-01-22T12:31:00Z', '2027-01-23', '2027-02-21'],
])('%s', (_, zoneName, nowUtc, firstDate, lastDate) => {
  const expectedTimes = listExpectedTimes({ zoneName, firstDate, lastDate });

  test('schedules 30 days of alerts at the reminder time on each event’s local date', async () => {
    const app = await launchWithSkyAlerts({ nowUtc, zoneName });

    expect(listAlertTimes(app)).toEqual(expectedTimes);
  });

  test('renews an earlier schedule without a duplicate or stale alert', async () => {
    const app = await launchWithSkyAlerts();

    await relaunchStores(app, { nowUtc, zoneName });

    expect(listAlertTimes(app)).toEqual(expectedTimes);
  });
});

test('names the event in the title of each alert', async () => {
  const { services } = await launchWithSkyAlerts({ nowUtc: '2027-01-10T17:00:00Z' });

  expect(services.notifier.listPending().map(({ title }) => title)).toEqual([
    'Full moon today',
    'New moon today',
    'Uranus turns direct today',
    'Mercury turns retrograde today',
  ]);
});

test('schedules identical notifications for different people', async () => {
  const firstApp = await launchPopulatedApp({ birthData: SAMPLE_BIRTHS.newYork });
  const secondApp = await launchPopulatedApp({ birthData: SAMPLE_BIRTHS.longText });

  expect(firstApp.services.notifier.listPending()).toEqual(
    secondApp.services.notifier.listPending(),
  );
});
