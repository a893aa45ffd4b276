import { screen } from '@testing-library/react-native';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { launchApp } from '../support/renderApp';
import { PROFILE_URLS } from '../support/routes';
import { listTexts, readScreenText } from '../support/screenQueries';
import { pressButton, selectOption } from '../support/userActions';

const TIME_DEPENDENT_TERMS = /\b(houses?|ASC|MC|Ascendant|Midheaven|rising)\b/i;
const CLOCK_TIME = /\d:\d\d/;

const launchWithoutTime = (url) => launchApp({ url, birthData: SAMPLE_BIRTHS.timeUnknown });

test.each(PROFILE_URLS.filter((url) => !['/chart', '/glossary'].includes(url)))(
  '%s mentions no house, ASC or MC',
  async (url) => {
    await launchWithoutTime(url);

    expect(readScreenText()).not.toMatch(TIME_DEPENDENT_TERMS);
  },
);

test('Year mentions no house, ASC or MC', async () => {
  await launchWithoutTime('/forecast');
  await selectOption('Year');

  expect(readScreenText()).not.toMatch(TIME_DEPENDENT_TERMS);
});

test('Chart gives both signs of a Moon that changed sign that day', async () => {
  await launchWithoutTime('/chart');

  expect(
    screen.getByRole('button', { name: 'Moon in Scorpio or Sagittarius, approximate' }),
  ).toBeVisible();
});

test('transits to the natal Moon show no dates', async () => {
  await launchWithoutTime('/point/Moon');

  expect(listTexts(/so this has no dates/).length).toBeGreaterThan(0);
  expect(listTexts(/^Eases /)).toEqual([]);
});

test('other transits show approximate dates without clock times', async () => {
  await launchWithoutTime('/transits/2027-01-09');

  expect(listTexts(/^Eases about /).length).toBeGreaterThan(0);
  expect(readScreenText()).not.toMatch(CLOCK_TIME);
});

test('"Exact today" shows no clock times', async () => {
  await launchWithoutTime('/');
  await pressButton('No thanks');

  expect(screen.getAllByRole('button', { expanded: false }).length).toBeGreaterThan(0);
  expect(readScreenText()).not.toMatch(CLOCK_TIME);
});
