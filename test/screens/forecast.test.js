import { screen } from '@testing-library/react-native';
import * as vibe from '../../engine/reading/vibe';
import * as yearAhead from '../../engine/transits/yearAhead';
import {
  createDevice,
  launchApp,
  readStoredData,
  renderApp,
  throwInjectedError,
} from '../support/renderApp';
import { listButtonLabels, listTexts } from '../support/screenQueries';
import { pressButton, reopenFromBackground, selectOption } from '../support/userActions';

const CALCULATION_ERROR = "Could not compute today's sky";

async function openForecast(range) {
  const services = await launchApp({ url: '/forecast' });
  await selectOption(range);
  return services;
}

describe('Week', () => {
  test('is the range that Forecast opens on', async () => {
    await launchApp({ url: '/forecast' });

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test('gives the score line a spoken summary', async () => {
    await openForecast('Week');

    expect(
      screen.getByRole('img', { name: /^Vibe scores out of 5: Saturday 4, Sunday 3/ }),
    ).toBeVisible();
  });

  test('names the strongest exact transit beside the top driver', async () => {
    await openForecast('Week');

    expect(listButtonLabels(/^Sunday/)[0]).toMatch(
      /Exact: Mercury meets your Saturn, Top: Saturn square your Uranus$/,
    );
  });

  test.each([
    [/Easiest/, /^Saturday, January 9,/],
    [/Go gently/, /^Thursday, January 14,/],
  ])('marks one day %s', async (mark, expectedDay) => {
    await openForecast('Week');

    expect(listButtonLabels(mark)).toEqual([expect.stringMatching(expectedDay)]);
  });

  test('opens a coming day without saving it', async () => {
    const services = await openForecast('Week');
    await pressButton(/^Monday, January 11/);

    expect(screen.getByRole('heading', { name: 'Monday, January 11' })).toBeVisible();
    expect(readStoredData(services).readings).toHaveLength(1);
  });

  test('previews the reading that is later saved for that day', async () => {
    const services = await launchApp({ url: '/day/2027-01-11' });
    const previewTexts = listTexts();

    services.clock.nowUtc = '2027-01-11T13:00:00Z';
    await reopenFromBackground(services);

    const { doItems, avoidItems, focusText } = readStoredData(services).readings[1];
    expect(previewTexts).toEqual(expect.arrayContaining([...doItems, ...avoidItems, focusText]));
  });

  test('shows a calculation error', async () => {
    const services = await createDevice();
    services.buildReading.mockImplementation(throwInjectedError);
    await renderApp(services, '/forecast');

    expect(screen.getByText(CALCULATION_ERROR)).toBeVisible();
  });
});

describe('Month', () => {
  test('scores today and the remaining days of the month', async () => {
    await openForecast('Month');

    const labels = listButtonLabels(/Vibe \d of 5/);

    expect(labels[0]).toBe('Saturday, January 9, Vibe 4 of 5');
    expect(labels).toHaveLength(23);
  });

  test('names the easiest of the remaining days', async () => {
    await openForecast('Month');

    expect(screen.getByRole('button', { name: 'Easiest day, Saturday, January 9' })).toBeVisible();
  });

  test('ends 12 months from today', async () => {
    await openForecast('Month');
    for (let pressCount = 0; pressCount < 13; pressCount += 1) {
      await pressButton('Next month');
    }

    expect(screen.getByRole('heading', { name: 'January 2028' })).toBeVisible();
    expect(listButtonLabels(/Vibe \d of 5/).at(-1)).toMatch(/^Sunday, January 9,/);
  });

  test('opens a day of a later month without saving it', async () => {
    const services = await openForecast('Month');
    await pressButton('Next month');
    await pressButton(/^Sunday, February 14, Vibe/);

    expect(screen.getByRole('heading', { name: 'Sunday, February 14' })).toBeVisible();
    expect(readStoredData(services).readings).toHaveLength(1);
  });

  test('shows a calculation error', async () => {
    jest.spyOn(vibe, 'computeDayVibe').mockImplementationOnce(throwInjectedError);
    await openForecast('Month');

    expect(screen.getByText(CALCULATION_ERROR)).toBeVisible();
  });
});

describe('Year', () => {
  test('lists transits of Jupiter to Pluto only', async () => {
    await openForecast('Year');

    const planets = listTexts(/ your .+ house$/).map((title) => title.split(' ')[0]);

    expect(planets.length).toBeGreaterThan(0);
    expect(['Jupiter', 'Saturn', 'Uranus', 'Neptune', 'Pluto']).toEqual(
      expect.arrayContaining(planets),
    );
  });

  test('gives a transit its exact date and period', async () => {
    await openForecast('Year');

    expect(screen.getByText('Exact Jan 23, 2027')).toBeVisible();
    expect(screen.getByText('Active Aug 9, 2026 – Mar 13, 2027')).toBeVisible();
  });

  test('says so when no slow transit is exact', async () => {
    jest.spyOn(yearAhead, 'findYearTransits').mockReturnValueOnce([]);
    await openForecast('Year');

    expect(screen.getByText('A year without long transits')).toBeVisible();
  });

  test('recovers from a calculation error with Retry', async () => {
    jest.spyOn(yearAhead, 'findYearTransits').mockImplementationOnce(throwInjectedError);
    await openForecast('Year');
    await pressButton('Retry');

    expect(screen.getByText('What shapes your year')).toBeVisible();
  });
});
