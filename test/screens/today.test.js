import { screen, within } from '@testing-library/react-native';
import { buildReading } from '../../engine/reading/buildReading';
import {
  advanceTime,
  createDevice,
  failAllWrites,
  launchApp,
  readStoredData,
  relaunchApp,
  renderApp,
  throwInjectedError,
} from '../support/renderApp';
import { listButtonLabels, queryTab } from '../support/screenQueries';
import { pickValue, pressButton, reopenFromBackground, selectTab } from '../support/userActions';

const listSavedDates = (services) => readStoredData(services).readings.map(({ date }) => date);

describe('the date stepper', () => {
  test('shows tomorrow in place without saving it', async () => {
    const services = await launchApp();
    await pressButton('Next day');

    expect(screen.getByText('Sunday, January 10')).toBeVisible();
    expect(listSavedDates(services)).toEqual(['2027-01-09']);
  });

  test('does not step before today', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  });

  test('stops six days ahead', async () => {
    await launchApp();
    for (let pressCount = 0; pressCount < 7; pressCount += 1) {
      await pressButton('Next day');
    }

    expect(screen.getByText('Friday, January 15')).toBeVisible();
  });

  test('opens Forecast from its date', async () => {
    await launchApp();
    await pressButton('Saturday, January 9, open Forecast');

    expect(queryTab('Forecast')).toBeSelected();
  });

  test('returns to today when the Today tab is pressed', async () => {
    await launchApp();
    await pressButton('Next day');
    await selectTab('Today');

    expect(screen.getByText('Saturday, January 9')).toBeVisible();
  });

  test('returns to today when the app is reopened', async () => {
    const services = await launchApp();
    await pressButton('Next day');
    await reopenFromBackground(services);

    expect(screen.getByText('Saturday, January 9')).toBeVisible();
  });
});

describe('the reading', () => {
  test('labels the Do items as today, this week and this season', async () => {
    await launchApp();

    const labels = listButtonLabels(/./, within(screen.getByLabelText('Do')));

    expect(labels.map((label) => label.match(/, ([^,]+) · /)[1])).toEqual([
      'Today',
      'This week',
      'This season',
    ]);
  });

  test('links an item to its transit', async () => {
    await launchApp();
    await pressButton(/Today · Moon square your Mercury$/);

    expect(screen.getByRole('heading', { name: 'Moon square your Mercury' })).toBeVisible();
  });

  test('shows the next peak and the end of the Focus transit', async () => {
    await launchApp();

    expect(screen.getByText('Next peak Jan 23')).toBeVisible();
    expect(screen.getByText('Eases Mar 13')).toBeVisible();
  });

  // The first case of fixtures/transit-periods.json is exact at 22:26:37 UTC.
  test('lists an exact transit with its local clock time', async () => {
    await launchApp();

    expect(
      screen.getByRole('button', { name: /^5:27 PM, .+, Moon square your Mercury$/ }),
    ).toBeCollapsed();
  });

  test('expands an exact transit to its context sentence', async () => {
    const services = await launchApp();
    const { hits } = readStoredData(services).readings[0];
    const hit = hits.find(
      ({ transitBody, natalBody }) => transitBody === 'Moon' && natalBody === 'Mercury',
    );

    await pressButton(/^5:27 PM/);

    expect(screen.getByText(hit.contextText)).toBeVisible();
  });
});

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

describe('the reminder offer', () => {
  test('schedules the daily reminder when accepted', async () => {
    const { notifier } = await launchApp();
    await pressButton('Remind me');

    expect(screen.getByText(/^Your reminder is set for 8:00 AM/)).toBeVisible();
    expect(notifier.listPending()).toMatchObject([{ dailyTime: '08:00' }]);
  });

  test('links to system settings when permission is denied', async () => {
    const { notifier } = await launchApp();
    notifier.permission = 'denied';
    await pressButton('Remind me');

    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  });

  test('does not return after it is dismissed', async () => {
    const services = await launchApp();
    await pressButton('No thanks');
    await relaunchApp(services);

    expect(screen.queryByText('Want a daily reminder?')).toBeNull();
  });
});
