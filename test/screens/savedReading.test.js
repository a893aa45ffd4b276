import { screen } from '@testing-library/react-native';
import { buildReading } from '../../engine/reading/buildReading';
import {
  advanceTime,
  createDevice,
  failAllWrites,
  launchApp,
  listSavedDates,
  readStoredData,
  renderApp,
  throwInjectedError,
} from '../support/renderApp';
import { PROFILE_URLS } from '../support/routes';
import { pickValue, pressButton, reopenFromBackground } from '../support/userActions';

describe('the day changes', () => {
  test('at local midnight while the app is open', async () => {
    const services = await launchApp({ nowUtc: '2027-01-10T04:59:30Z' });
    services.clock.nowUtc = '2027-01-10T05:00:00Z';
    await advanceTime(30_000);

    expect(screen.getByText('Sunday, January 10')).toBeVisible();
    expect(listSavedDates(services)).toEqual(['2027-01-09', '2027-01-10']);
  });

  test('on return to the foreground, leaving missed days empty', async () => {
    const services = await launchApp();
    services.clock.nowUtc = '2027-01-12T15:00:00Z';
    await reopenFromBackground(services);

    expect(screen.getByText('Tuesday, January 12')).toBeVisible();
    expect(listSavedDates(services)).toEqual(['2027-01-09', '2027-01-12']);
  });

  test('after travel to a zone where it is already tomorrow', async () => {
    const services = await launchApp();
    services.clock.zoneName = 'Asia/Tokyo';
    await reopenFromBackground(services);

    expect(screen.getByText('Sunday, January 10')).toBeVisible();
  });
});

describe('after a chart edit', () => {
  async function correctBirthTime() {
    const services = await launchApp({ url: '/edit-birth-data' });
    const { readings } = readStoredData(services);
    await pickValue(services, /^Birth time/, '06:10');
    await pressButton('Save');
    return { services, readingsBeforeEdit: readings };
  }

  test('keeps the saved reading and says where it came from', async () => {
    await correctBirthTime();

    expect(screen.getByText('Today’s reading came from your earlier birth data.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Creativity' })).toBeVisible();
  });

  test('offers an unsaved view of today with the new chart', async () => {
    const { services, readingsBeforeEdit } = await correctBirthTime();
    await pressButton('See today with the new chart');

    expect(screen.queryByRole('heading', { name: 'Creativity' })).toBeNull();
    expect(readStoredData(services).readings).toEqual(readingsBeforeEdit);
  });
});

describe('failures', () => {
  async function launchWithFailingCalculation() {
    const services = await createDevice();
    services.buildReading.mockImplementation(throwInjectedError);
    await renderApp(services);
    return services;
  }

  test('a calculation error is shown and saves nothing', async () => {
    const services = await launchWithFailingCalculation();

    expect(screen.getByText("Could not compute today's sky")).toBeVisible();
    expect(listSavedDates(services)).toEqual([]);
  });

  test('Retry after a calculation error shows and saves the reading', async () => {
    const services = await launchWithFailingCalculation();
    services.buildReading.mockImplementation(buildReading);
    await pressButton('Retry');

    expect(screen.getByRole('img', { name: /^Vibe 4 of 5/ })).toBeVisible();
    expect(listSavedDates(services)).toEqual(['2027-01-09']);
  });

  test('a failed write is shown until Retry saves the reading', async () => {
    const services = await createDevice();
    const endFailure = failAllWrites(services);
    await renderApp(services);
    expect(screen.getByText('Could not save today’s reading')).toBeVisible();

    endFailure();
    await pressButton('Retry');
    expect(listSavedDates(services)).toEqual(['2027-01-09']);
  });
});

test.each(PROFILE_URLS)('%s keeps its content when the day changes', async (url) => {
  const services = await launchApp({ url: `${url}?chart=current` });
  services.clock.nowUtc = '2027-01-10T15:00:00Z';
  await reopenFromBackground(services);

  expect(screen.queryByRole('button', { name: /^(Retry|Go back)$/ })).toBeNull();
});
