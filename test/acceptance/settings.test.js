import { screen } from '@testing-library/react-native';
import { launchApp, readStoredData } from '../support/renderApp';
import { queryTab } from '../support/screenQueries';
import {
  deleteAllData,
  performAction,
  pickValue,
  pressButton,
  selectTab,
  toggleSwitch,
} from '../support/userActions';

test('check 10: a reminder set 1 minute ahead is due in that minute', async () => {
  const services = await launchApp({ url: '/settings' });
  await toggleSwitch('Daily reading');

  await pickValue(services, /^Reminder time/, '12:01');

  expect(services.notifier.listPending()).toEqual([
    expect.objectContaining({ dailyTime: '12:01', title: "Your day's reading is ready" }),
  ]);
});

test('check 10: tapping the notification opens Today', async () => {
  const { notifier } = await launchApp();
  await selectTab('History');
  await pressButton('Settings');

  await performAction(notifier.tapNotification);

  expect(queryTab('Today')).toBeSelected();
  expect(screen.getByRole('heading', { name: 'What drives today' })).toBeVisible();
});

test('check 12: Delete all data leads to Welcome, with no history and no pending notification', async () => {
  const services = await launchApp({ url: '/settings', pastReadingCount: 3 });
  await toggleSwitch('Daily reading');
  await toggleSwitch('Sky alerts');

  await deleteAllData();

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  expect(readStoredData(services)).toMatchObject({ profile: null, readings: [] });
  expect(services.notifier.listPending()).toEqual([]);
});
