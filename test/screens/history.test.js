import { screen } from '@testing-library/react-native';
import {
  createDevice,
  failAllWrites,
  launchApp,
  renderApp,
  throwInjectedError,
} from '../support/renderApp';
import { listButtonLabels } from '../support/screenQueries';
import { pressButton, selectTab, toggleSwitch } from '../support/userActions';

const listRowDates = () => listButtonLabels(/Vibe \d of 5/).map((label) => label.split(', ')[1]);

test('lists the saved readings, newest first', async () => {
  await launchApp({ url: '/history', pastReadingCount: 2 });

  expect(listRowDates()).toEqual(['January 9', 'January 8', 'January 7']);
});

test('lists the last 90 days and no earlier one', async () => {
  const services = await createDevice({ pastReadingCount: 2 });
  services.clock.nowUtc = '2027-04-07T16:00:00Z';
  await renderApp(services, '/history');

  expect(listRowDates()).toEqual(['April 7', 'January 8']);
});

test('omits a reading whose date is in the future after the clock is set back', async () => {
  const services = await createDevice({ pastReadingCount: 2 });
  services.clock.nowUtc = '2027-01-07T17:00:00Z';
  await renderApp(services, '/history');

  expect(listRowDates()).toEqual(['January 7']);
});

test('shows an error when old readings cannot be removed', async () => {
  const services = await createDevice({ pastReadingCount: 1 });
  failAllWrites(services);
  await renderApp(services, '/history');

  expect(screen.getByText('Could not remove readings older than a year.')).toBeVisible();
});

test('renders only the first rows of a long history', async () => {
  await launchApp({ url: '/history', pastReadingCount: 60 });

  expect(listRowDates().length).toBeGreaterThan(0);
  expect(listRowDates().length).toBeLessThan(20);
});

test('shows a past reading with the chart version that it was saved with', async () => {
  await launchApp({ url: '/edit-birth-data', pastReadingCount: 1 });
  await toggleSwitch('I don’t know my birth time');
  await pressButton('Save');

  await selectTab('History');
  await pressButton(/^Friday, January 8/);

  expect(screen.getByText('From your earlier birth data')).toBeVisible();
  expect(screen.getByText('5th house')).toBeVisible();
});

test('marks the days that have a journal entry', async () => {
  await launchApp({ url: '/history', pastReadingCount: 2, entryCount: 1 });

  expect(listButtonLabels(/has a journal entry$/)).toEqual([
    expect.stringMatching(/^Friday, January 8,/),
  ]);
});

test('lists a planet that drove three readings as a theme', async () => {
  await launchApp({ url: '/history', pastReadingCount: 2 });

  expect(screen.getByText('Saturn ×3')).toBeVisible();
});

test('explains Themes until something has occurred three times', async () => {
  await launchApp({ url: '/history', pastReadingCount: 1 });

  expect(screen.getByText('Themes are still forming')).toBeVisible();
});

test('shows the empty state when no reading is saved', async () => {
  const services = await createDevice();
  services.buildReading.mockImplementation(throwInjectedError);
  await renderApp(services, '/history');

  expect(screen.getByText('Your readings will collect here from your first day.')).toBeVisible();
});
