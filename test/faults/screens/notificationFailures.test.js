import { screen } from '@testing-library/react-native';
import { createDevice, launchApp, renderApp, throwInjectedError } from '../../support/renderApp';
import { pressButton, toggleSwitch } from '../../support/userActions';

test('a failing notification call at launch does not block the reading', async () => {
  const services = await createDevice();
  jest.spyOn(services.notifier, 'getPermissionStatus').mockImplementation(throwInjectedError);
  await renderApp(services);

  expect(screen.getByRole('img', { name: /^Vibe 4 of 5/ })).toBeVisible();
});

test('a reminder that could not be scheduled shows an error, and Retry schedules it', async () => {
  const { notifier } = await launchApp({ url: '/settings' });
  jest.spyOn(notifier, 'scheduleDailyNotification').mockImplementationOnce(throwInjectedError);
  await toggleSwitch('Daily reading');
  expect(screen.getByText('Could not update your reminders.')).toBeVisible();

  await pressButton('Retry');
  expect(notifier.listPending()).toHaveLength(1);
});
