import { screen, within } from '@testing-library/react-native';
import { launchApp, listSavedDates, readStoredData, relaunchApp } from '../support/renderApp';
import { listButtonLabels, queryTab } from '../support/screenQueries';
import {
  performAction,
  pressButton,
  reopenFromBackground,
  selectTab,
} from '../support/userActions';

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

  test('returns to today when a notification is tapped in the foreground', async () => {
    const { notifier } = await launchApp();
    await pressButton('Next day');
    await performAction(notifier.tapNotification);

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

  test('marks the easiest day of the week', async () => {
    await launchApp();

    expect(screen.getByText('Easiest day this week')).toBeVisible();
  });

  test('gives the exact time of a slow transit as approximate', async () => {
    await launchApp({ nowUtc: '2027-01-23T17:00:00Z' });

    expect(
      screen.getByRole('button', { name: /^around .+ Saturn square your Uranus$/ }),
    ).toBeVisible();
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
