import { screen, within } from '@testing-library/react-native';
import { createDevice, launchApp, relaunchApp, renderApp } from '../support/renderApp';
import { listButtonLabels } from '../support/screenQueries';
import { selectTab } from '../support/userActions';

// The expected scores and drivers are the first case of fixtures/daily-readings.json.
test('check 6: Today shows a Vibe score from 1 to 5', async () => {
  await launchApp();

  expect(screen.getByRole('img', { name: /^Vibe 4 of 5/ })).toBeVisible();
});

test.each(['Do', 'Avoid'])('check 6: Today shows at most 3 %s items', async (listName) => {
  await launchApp();

  const items = within(screen.getByLabelText(listName)).getAllByRole('button');

  expect(items.length).toBeLessThanOrEqual(3);
});

test('check 6: Today shows one Focus', async () => {
  await launchApp();

  expect(screen.getAllByRole('heading', { name: 'Focus' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Creativity' })).toBeVisible();
});

test('check 6: Today shows the top 3 drivers, sorted by score', async () => {
  await launchApp();

  expect(listButtonLabels(/ score \d/)).toEqual([
    'Saturn square your Uranus, Applying · score 0.80',
    'Jupiter meets your Ascendant, Applying · score 0.73',
    'Jupiter opposite your Mars, Applying · score 0.66',
  ]);
});

test('check 7: after reopening the app the same day, History holds one reading', async () => {
  const services = await launchApp();
  services.clock.nowUtc = '2027-01-10T02:00:00Z';

  await relaunchApp(services);
  await selectTab('History');

  expect(listButtonLabels(/Vibe \d of 5/)).toEqual([
    expect.stringMatching(/^Saturday, January 9,/),
  ]);
});

test('check 8: Forecast shows 7 cards, dated today to +6', async () => {
  await launchApp();
  await selectTab('Forecast');

  const cardDates = listButtonLabels(/Vibe \d of 5/).map((label) => label.split(', ')[1]);

  expect(cardDates).toEqual([9, 10, 11, 12, 13, 14, 15].map((day) => `January ${day}`));
});

// Illumination is from fixtures/moon-days.json, and the lunations from fixtures/sky-events.json.
test.each([
  ['2027-01-03T08:10:00Z', 'Waning Crescent', '18% lit'],
  ['2027-01-22T19:34:00Z', 'Full Moon', '100% lit'],
  ['2027-02-07T13:30:00Z', 'Waxing Crescent', '1% lit'],
  ['2027-02-19T06:42:00Z', 'Waxing Gibbous', '96% lit'],
])(
  'check 9: at %s, Sky agrees with the almanac on %s, %s',
  async (nowUtc, phaseName, illumination) => {
    await launchApp({ nowUtc, url: '/sky' });

    expect(screen.getByRole('heading', { name: phaseName })).toBeVisible();
    expect(screen.getByText(illumination)).toBeVisible();
  },
);

test('check 11: 4 readings with the Focus "career" are listed as "career ×4"', async () => {
  const services = await createDevice({ pastReadingCount: 4 });
  services.databaseFile.openDatabase().runSync("UPDATE Reading SET focusArea = 'career'");

  await renderApp(services, '/history');

  expect(screen.getByText('career ×4')).toBeVisible();
});
