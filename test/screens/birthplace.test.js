import { screen } from '@testing-library/react-native';
import {
  enterCoordinates,
  getSaveButton,
  openBirthForm,
  pickBirthMoment,
  searchCity,
  selectCity,
} from '../support/birthFormActions';
import { readStoredData } from '../support/renderApp';
import {
  fillField,
  performAction,
  pickValue,
  pressButton,
  selectOption,
} from '../support/userActions';

async function fillCityBirth({ cityName = 'New York', date, time } = {}) {
  const services = await openBirthForm();
  await pickBirthMoment(services, date, time);
  await selectCity(cityName);
  return services;
}

describe('search', () => {
  test('shows the region and country of a result', async () => {
    await openBirthForm();
    await searchCity('honolulu');

    expect(screen.getByRole('button', { name: 'Honolulu, Hawaii, United States' })).toBeVisible();
  });

  test('suggests a larger town or coordinates when nothing matches', async () => {
    await openBirthForm();
    await searchCity("'; DROP TABLE Profile; -- 🌙 مرحبا");

    expect(screen.getByText('Try the nearest larger town, or enter coordinates.')).toBeVisible();
  });

  test('clears the place name and zone when the coordinates are edited', async () => {
    const services = await fillCityBirth({ cityName: 'Madrid' });
    await enterCoordinates('35.68', '139.69', '+9:00');
    await pressButton('Save');

    expect(readStoredData(services).profile).toMatchObject({ placeName: null, zoneName: null });
  });
});

describe('"I was born near here"', () => {
  const POSITION_NEAR_PARIS = { status: 'found', latitude: 48.7, longitude: 2.6 };

  test('stores the nearest city, not the position of the device', async () => {
    const services = await openBirthForm();
    services.location.getPosition.mockResolvedValue(POSITION_NEAR_PARIS);
    await pickBirthMoment(services);
    await pressButton('I was born near here');
    await pressButton('Save');

    expect(readStoredData(services).profile).toMatchObject({
      zoneName: 'Europe/Paris',
      latitude: expect.closeTo(48.85, 1),
      longitude: expect.closeTo(2.35, 1),
    });
  });

  test.each([
    ['denied', /^Location is not allowed/],
    ['timeout', /^Finding your location took too long/],
  ])('explains the status "%s" and keeps the typed search', async (status, expectedMessage) => {
    const { location } = await openBirthForm();
    location.getPosition.mockResolvedValue({ status });
    await searchCity('Lon');
    await pressButton('I was born near here');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: /^London, England/ })).toBeVisible();
  });

  test('does not replace a city that was selected while it was waiting', async () => {
    const { location } = await openBirthForm();
    let resolvePosition;
    location.getPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await pressButton('I was born near here');
    await selectCity('Tokyo');

    await performAction(() => resolvePosition(POSITION_NEAR_PARIS));

    expect(screen.getByText('Tokyo')).toBeVisible();
  });
});

describe('the UTC offset', () => {
  test('is resolved for the place and the birth date', async () => {
    await fillCityBirth({ cityName: 'Honolulu', date: '1988-06-10', time: '09:00' });

    expect(screen.getByText('UTC−10 at your birth')).toBeVisible();
  });

  test('is recomputed when the date changes', async () => {
    const services = await fillCityBirth();
    await pickValue(services, /^Birth date/, '1990-01-12');

    expect(screen.getByText('UTC−5 at your birth')).toBeVisible();
  });

  test('can be overridden', async () => {
    const services = await fillCityBirth();
    await pressButton('Change UTC offset');
    await fillField('UTC offset', 'UTC-5');
    await pressButton('Save');

    expect(readStoredData(services).profile.birthUtc).toBe('1990-04-12T19:30:00.000Z');
  });

  test('is requested when the zone lookup fails, and the place is kept', async () => {
    const services = await fillCityBirth({ cityName: 'Zoneless' });
    expect(screen.getByText('Time zone not found')).toBeVisible();

    await fillField('UTC offset', '-60');
    await pressButton('Save');
    expect(readStoredData(services).profile).toMatchObject({
      placeName: 'Zoneless, Portugal',
      utcOffsetMinutes: -60,
    });
  });

  test('is not guessed for a repeated clock time', async () => {
    await fillCityBirth({ date: '1995-10-29', time: '01:30' });

    expect(screen.getByText('1:30 AM happened twice that day')).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  test.each([
    ['First (UTC−4)', 144.94],
    ['Second (UTC−5)', 156.74],
  ])('chosen as "%s" for a repeated time gives the ASC %d°', async (option, expectedLongitude) => {
    const services = await fillCityBirth({ date: '1995-10-29', time: '01:30' });
    await selectOption(option);
    await pressButton('Save');

    expect(readStoredData(services).charts[0].points).toContainEqual(
      expect.objectContaining({ body: 'ASC', longitude: expect.closeTo(expectedLongitude, 1) }),
    );
  });

  test('is not guessed for a skipped clock time', async () => {
    await fillCityBirth({ date: '1995-04-02', time: '02:30' });

    expect(screen.getByText(/^The clocks moved forward then/)).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });
});
