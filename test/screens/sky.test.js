import { screen } from '@testing-library/react-native';
import * as skyOverview from '../../engine/sky/skyOverview';
import { createDevice, launchApp, renderApp, throwInjectedError } from '../support/renderApp';
import { getLabel, listTexts } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

// Dates and times are those of fixtures/sky-events.json, in New York.

test('says which house the Moon is in', async () => {
  await launchApp({ url: '/sky' });

  expect(screen.getByRole('button', { name: 'Aquarius · your 6th house' })).toBeVisible();
});

test('names the day after a quarter moon gibbous', async () => {
  await launchApp({ url: '/sky', nowUtc: '2027-01-16T17:00:00Z' });

  expect(screen.getByRole('img', { name: 'The Moon: Waxing Gibbous, 59% lit' })).toBeVisible();
});

test('shows the Moon for seven days', async () => {
  await launchApp({ url: '/sky' });

  const labels = screen.getAllByRole('img', { name: /^\w+day, / }).map(getLabel);

  expect(labels).toHaveLength(7);
  expect(labels[6]).toMatch(/^Friday, First Quarter/);
});

test.each([
  ['Next full moon', ['Jan 22', '7:17 AM · Leo', 'Your 12th house']],
  ['Next new moon', ['Feb 6', '10:56 AM · Aquarius', 'Your 6th house', 'Solar eclipse']],
])('gives the date, time, sign and house under "%s"', async (title, expectedLines) => {
  await launchApp({ url: '/sky' });

  expect(listTexts().join('\n')).toContain([title, ...expectedLines].join('\n'));
});

test('gives both station dates of each retrograde planet', async () => {
  await launchApp({ url: '/sky' });

  expect(listTexts(/^(\w+ in \w+|Since .+|Direct .+)$/)).toEqual([
    'Jupiter in Leo',
    'Since Dec 12',
    'Direct Apr 12',
    'Uranus in Gemini',
    'Since Sep 10',
    'Direct Feb 8',
  ]);
});

test('says which house a retrograde is in', async () => {
  await launchApp({ url: '/sky' });

  expect(listTexts().join('\n')).toContain('Uranus in Gemini\nYour 10th house');
});

test('names the next planet to station', async () => {
  await launchApp({ url: '/sky' });

  expect(screen.getByText('Mars turns retrograde tomorrow')).toBeVisible();
});

test('says so when no planet is retrograde', async () => {
  await launchApp({ url: '/sky', nowUtc: '2026-04-08T16:00:00Z' });

  expect(screen.getByText('No planet is retrograde')).toBeVisible();
});

test('gives the sign of all ten planets', async () => {
  await launchApp({ url: '/sky' });

  const signs = listTexts(/^\d+° \w+$/).map((position) => position.split(' ')[1]);

  expect(signs.join(' ')).toBe(
    'Capricorn Aquarius Capricorn Sagittarius Virgo Leo Aries Gemini Aries Aquarius',
  );
});

test('lists the lunations, eclipses, stations and sign changes of the next 30 days', async () => {
  await launchApp({ url: '/sky' });
  const texts = listTexts();

  const titles = texts
    .slice(texts.indexOf('The next 30 days'))
    .filter((text) => /(moon|eclipse|retrograde|direct|enters \w+)$/.test(text));

  expect(titles).toEqual([
    'Mars turns retrograde',
    'Mercury enters Aquarius',
    'First quarter moon',
    'Sun enters Aquarius',
    'Full moon',
    'Last quarter moon',
    'Mercury enters Pisces',
    'Venus enters Capricorn',
    'New moon',
    'Solar eclipse',
    'Uranus turns direct',
  ]);
});

test('follows the date order and 24-hour clock of the device', async () => {
  const services = await createDevice();
  services.clock.localeSettings = {
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
  };
  await renderApp(services, '/sky');

  expect(listTexts().join('\n')).toContain('22 Jan\n07:17 · Leo');
});

test('recovers from a calculation error with Retry', async () => {
  const spy = jest.spyOn(skyOverview, 'computeSkyOverview').mockImplementation(throwInjectedError);
  await launchApp({ url: '/sky' });
  spy.mockRestore();

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Waxing Crescent' })).toBeVisible();
});
