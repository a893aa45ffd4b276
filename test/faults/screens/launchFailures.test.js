import { screen } from '@testing-library/react-native';
import {
  createDevice,
  readStoredData,
  renderApp,
  throwInjectedError,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function launchWithOpenFailure() {
  const services = await createDevice();
  services.openDatabase.mockImplementationOnce(throwInjectedError);
  await renderApp(services);
  return services;
}

async function launchWithNewerSchema() {
  const services = await createDevice();
  services.databaseFile.openDatabase().execSync('PRAGMA user_version = 99');
  await renderApp(services);
  return services;
}

test('a database that cannot be opened replaces the splash screen with an explanation', async () => {
  const { splashScreen } = await launchWithOpenFailure();

  expect(screen.getByText('Could not open your data')).toBeVisible();
  expect(splashScreen.hide).toHaveBeenCalled();
});

test('Retry opens the database with its data', async () => {
  await launchWithOpenFailure();
  await pressButton('Retry');

  expect(screen.getByRole('img', { name: /^Vibe 4 of 5/ })).toBeVisible();
});

test('a newer schema asks for an update, and Retry leaves the data alone', async () => {
  const services = await launchWithNewerSchema();
  await pressButton('Retry');

  expect(screen.getByText('Ownsky needs an update')).toBeVisible();
  expect(readStoredData(services).profile).not.toBeNull();
});

test('the database is not erased without the confirmation', async () => {
  const { deleteDatabase } = await launchWithNewerSchema();
  await pressButton('Erase and start over');
  await pressButton('Cancel');

  expect(deleteDatabase).not.toHaveBeenCalled();
});

test('a confirmed erase leads to Welcome', async () => {
  await launchWithNewerSchema();
  await pressButton('Erase and start over');
  await pressButton('Erase everything');

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});
