import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createDevice, launchApp, renderApp } from '../support/renderApp';
import { listButtonLabels, queryTab } from '../support/screenQueries';
import {
  fillField,
  openLink,
  performAction,
  pressButton,
  reopenFromBackground,
  toggleSwitch,
} from '../support/userActions';

const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

/** Launches with the lock on and a user who cancels every prompt. */
async function launchLocked(url) {
  const services = await createDevice({ isLockEnabled: true });
  services.authenticator.authenticate.mockResolvedValue('canceled');
  await renderApp(services, url);
  return services;
}

test('is off by default', async () => {
  await launchApp({ url: '/settings' });

  expect(getLockSwitch()).not.toBeChecked();
});

test('hides content in the app switcher once it is on', async () => {
  const { screenPrivacy } = await launchApp({ url: '/settings' });
  await toggleSwitch('App lock');

  expect(screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
});

test('cannot be turned on without a passcode', async () => {
  const { authenticator } = await launchApp({ url: '/settings' });
  authenticator.isAvailable.mockResolvedValue(false);
  await toggleSwitch('App lock');

  expect(screen.getByText(/^App lock needs a passcode/)).toBeVisible();
  expect(getLockSwitch()).not.toBeChecked();
});

test.each(['/', '/journal', '/day/2027-01-09', '/no-such-screen'])(
  'leaves only Unlock when the app is launched at %s',
  async (url) => {
    await launchLocked(url);

    expect(listButtonLabels(/./)).toEqual(['Unlock']);
  },
);

test('is not bypassed by a link', async () => {
  await launchLocked();
  await openLink('/settings');

  expect(listButtonLabels(/./)).toEqual(['Unlock']);
});

test('is not bypassed by a notification tap', async () => {
  const { notifier } = await launchLocked('/settings');
  await performAction(notifier.tapNotification);

  expect(listButtonLabels(/./)).toEqual(['Unlock']);
});

test('does not let a link open the share sheet', async () => {
  const { files } = await launchLocked('/share/2027-01-09');
  const images = screen.UNSAFE_getAllByType(Image);

  await performAction(() => images.forEach((image) => image.props.onLoadEnd?.()));

  expect(files.sharedFiles).toEqual([]);
});

test('makes Android Back leave the app', async () => {
  const { backButton } = await launchLocked('/settings');
  await performAction(backButton.press);

  expect(backButton.exitApp).toHaveBeenCalledTimes(1);
});

test('opens after a successful authentication', async () => {
  const { authenticator } = await launchLocked();
  authenticator.authenticate.mockResolvedValue('success');
  await pressButton('Unlock');

  expect(queryTab('Today')).toBeVisible();
});

test('covers an open dialog on return from the background', async () => {
  const services = await launchApp({ url: '/settings', isLockEnabled: true });
  await pressButton('Delete all data');
  services.authenticator.authenticate.mockResolvedValue('canceled');
  await reopenFromBackground(services);

  expect(listButtonLabels(/./)).toEqual(['Unlock']);
});

test('keeps typed text while it is locked', async () => {
  const services = await launchApp({ url: '/edit-birth-data', isLockEnabled: true });
  await fillField('Name (optional)', 'Half typed');
  await reopenFromBackground(services);

  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Half typed');
});

test('does not lock out the owner of a phone whose passcode was removed', async () => {
  const services = await createDevice({ isLockEnabled: true });
  services.authenticator.isAvailable.mockResolvedValue(false);
  await renderApp(services);

  expect(queryTab('Today')).toBeVisible();
});
