import { screen } from '@testing-library/react-native';
import { loadCityIndex } from '../../engine/cities/cityIndex';
import {
  enterCoordinates,
  fillExampleBirth,
  getSaveButton,
  openBirthForm,
  pickBirthMoment,
  searchCity,
  selectCity,
} from '../support/birthFormActions';
import { launchApp, readStoredData, throwInjectedError } from '../support/renderApp';
import { queryTab } from '../support/screenQueries';
import { fillField, pressButton, selectTab, toggleSwitch } from '../support/userActions';

// The device is offline in every test.
beforeAll(() => {
  jest.spyOn(global, 'fetch').mockImplementation(throwInjectedError);
});

test('check 1: a fresh install opens on Welcome with no data', async () => {
  const services = await launchApp({ birthData: null });

  expect(screen.getByText('It all stays on this phone')).toBeVisible();
  expect(readStoredData(services)).toMatchObject({ profile: null, charts: [], readings: [] });
});

test.each(['/', '/forecast', '/chart', '/sky', '/history'])(
  'check 1: the tab at %s is locked until birth data is saved',
  async (url) => {
    await launchApp({ birthData: null, url });

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(queryTab('Today')).toBeNull();
  },
);

test('check 2: the example birth gives a chart with the Sun in Aries, 12 cusps, ASC and MC', async () => {
  await fillExampleBirth();
  await pressButton('Save');
  await selectTab('Chart');

  expect(screen.getByRole('img', { name: /^Chart wheel with 12 houses/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Sun in Aries, 22°/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Ascendant in Leo, 23°51′/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Midheaven in Taurus, 16°39′/ })).toBeVisible();
});

test('check 3: with the time unknown, Chart hides houses, ASC and MC and shows the notice', async () => {
  await fillExampleBirth();
  await toggleSwitch('I don’t know my birth time');
  await pressButton('Save');
  await selectTab('Chart');

  expect(screen.getByText('Birth time unknown')).toBeVisible();
  expect(screen.queryAllByLabelText(/house|Ascendant|Midheaven|Rising/)).toEqual([]);
});

test('check 4: latitude 95 shows an inline error and disables Save', async () => {
  await fillExampleBirth();
  await fillField('Latitude', '95');

  expect(screen.getByText('Latitude must be between −90 and 90.')).toBeVisible();
  expect(getSaveButton()).toBeDisabled();
});

test('check 5: when the place data fails to load, the message appears and coordinates save', async () => {
  const services = await openBirthForm();
  services.loadCityIndex.mockImplementation(throwInjectedError);
  await pickBirthMoment(services);

  await searchCity('New York');
  expect(screen.getByText('No connection — enter coordinates manually')).toBeVisible();

  await enterCoordinates();
  await pressButton('Save');
  expect(readStoredData(services).profile).toMatchObject({ latitude: 40.71, longitude: -74.01 });
});

test('check 5: place search works offline', async () => {
  const services = await openBirthForm();
  services.loadCityIndex.mockImplementation(loadCityIndex);
  await pickBirthMoment(services);
  await selectCity('New York City');
  await pressButton('Save');

  expect(readStoredData(services).profile).toMatchObject({
    placeName: 'New York City, New York, United States',
    zoneName: 'America/New_York',
    birthUtc: '1990-04-12T18:30:00.000Z',
  });
});
