import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { enterCoordinates, pickBirthMoment } from '../support/birthFormActions';
import {
  createDevice,
  failAllWrites,
  launchApp,
  readStoredData,
  renderApp,
} from '../support/renderApp';
import { queryTab } from '../support/screenQueries';
import {
  deleteAllData,
  pressButton,
  reopenFromBackground,
  selectOption,
  selectTab,
  toggleSwitch,
} from '../support/userActions';

const getSwitch = (name) => screen.getByRole('switch', { name });

describe('reminders', () => {
  test('start off, at 08:00', async () => {
    await launchApp({ url: '/settings' });

    expect(getSwitch('Daily reading')).not.toBeChecked();
    expect(getSwitch('Sky alerts')).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Reminder time, 8:00 AM' })).toBeVisible();
  });

  test('Sky alerts schedules the next station at the reminder time', async () => {
    const { notifier } = await launchApp({ url: '/settings' });
    await toggleSwitch('Sky alerts');

    expect(notifier.listPending()[0]).toMatchObject({
      title: 'Mars turns retrograde today',
      triggerUtc: '2027-01-10T13:00:00.000Z',
    });
  });

  test('a denied permission turns the toggle off and links to system settings', async () => {
    const { notifier, systemSettings } = await launchApp({ url: '/settings' });
    notifier.permission = 'denied';
    await toggleSwitch('Daily reading');
    await pressButton('Open system settings');

    expect(getSwitch('Daily reading')).not.toBeChecked();
    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('a permission that is revoked later turns the toggle off and shows the banner', async () => {
    const services = await launchApp({ url: '/settings' });
    await toggleSwitch('Daily reading');
    services.notifier.permission = 'denied';
    await reopenFromBackground(services);

    expect(getSwitch('Daily reading')).not.toBeChecked();
    expect(screen.getByText('Notifications are not allowed')).toBeVisible();
  });

  test('link to the exact alarm screen on a system that has one', async () => {
    const services = await createDevice();
    services.systemSettings.openExactAlarmSettings = jest.fn();
    await renderApp(services, '/settings');
    await toggleSwitch('Daily reading');
    await pressButton(/^Arriving late/);

    expect(services.systemSettings.openExactAlarmSettings).toHaveBeenCalled();
  });

  test('a tap that starts the app opens Today', async () => {
    const services = await createDevice();
    services.notifier.tapNotification();
    await renderApp(services, '/history');

    expect(queryTab('Today')).toBeSelected();
  });
});

describe('the house system', () => {
  test('is Placidus by default', async () => {
    await launchApp({ url: '/settings' });

    expect(screen.getByRole('radio', { name: 'Placidus' })).toBeChecked();
  });

  test('Whole Sign starts house 1 at the sign and leaves the ASC at its own degree', async () => {
    const services = await launchApp({ url: '/settings' });
    await selectOption('Whole Sign');
    await pressButton('Back');
    await selectTab('Chart');

    expect(readStoredData(services).charts[1].cusps[0].longitude).toBe(120);
    expect(screen.getByRole('button', { name: /^Ascendant in Leo, 23°51′/ })).toBeVisible();
  });

  test('cannot be Placidus for a polar birth, and Settings says why', async () => {
    await launchApp({ url: '/settings', birthData: SAMPLE_BIRTHS.polar });

    expect(screen.getByRole('radio', { name: 'Placidus' })).toBeDisabled();
    expect(screen.getByText(/beyond 66.5° of latitude/)).toBeVisible();
  });

  test('stays as it was when the write fails', async () => {
    failAllWrites(await launchApp({ url: '/settings' }));
    await selectOption('Whole Sign');

    expect(screen.getByText(/^Could not change the house system/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Placidus' })).toBeChecked();
  });
});

describe('Delete all data', () => {
  test('deletes nothing when canceled', async () => {
    const services = await launchApp({ url: '/settings' });
    const dataBefore = readStoredData(services);
    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(readStoredData(services)).toEqual(dataBefore);
  });

  test('leaves no screen to go back to', async () => {
    await launchApp();
    for (const tabName of ['Forecast', 'Chart', 'Sky', 'History']) {
      await selectTab(tabName);
    }
    await pressButton('Settings');
    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });

  test('is followed by Today when new birth data is saved', async () => {
    const services = await launchApp({ url: '/settings' });
    await deleteAllData();
    await pressButton('Start');
    await pickBirthMoment(services);
    await enterCoordinates();
    await pressButton('Save');

    expect(queryTab('Today')).toBeSelected();
  });

  test('shows an error when the write fails', async () => {
    failAllWrites(await launchApp({ url: '/settings' }));
    await deleteAllData();

    expect(screen.getByText('Could not delete your data')).toBeVisible();
  });
});

test.each([
  /^Version 1\.2\.3$/,
  /^Your privacy$/,
  /^How readings are made$/,
  /for reflection\./,
  /GeoNames.+Fraunces/,
])('About shows %s', async (expectedText) => {
  await launchApp({ url: '/about' });

  expect(screen.getByText(expectedText)).toBeVisible();
});
