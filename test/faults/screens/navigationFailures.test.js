import { screen } from '@testing-library/react-native';
import * as chartFormat from '../../../utils/chartFormat';
import { launchApp, throwInjectedError } from '../../support/renderApp';
import { queryTab } from '../../support/screenQueries';
import { pressButton } from '../../support/userActions';

test('a render error reaches the error boundary, and Retry recovers', async () => {
  // React reports the error that the boundary catches.
  console.error.mockImplementation(() => {});
  const spy = jest.spyOn(chartFormat, 'formatTransit').mockImplementation(throwInjectedError);
  await launchApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();

  spy.mockRestore();
  await pressButton('Retry');
  expect(screen.getByRole('img', { name: /^Vibe 4 of 5/ })).toBeVisible();
});

test.each([
  '/no-such-screen',
  '/day/tomorrow',
  '/day/2027-02-30',
  '/day/2020-01-01',
  '/day/9999-12-31',
  '/transits/2027-13-01',
  '/share/%20',
  '/journal/yesterday',
  '/journal/2207-01-09',
  '/point/Vulcan',
])('the link %s gets a way back to Today', async (url) => {
  await launchApp({ url });
  await pressButton('Go back');

  expect(queryTab('Today')).toBeSelected();
});

test('an unknown route on a fresh install gets a way back to Welcome', async () => {
  await launchApp({ birthData: null, url: '/no-such-screen' });
  await pressButton('Go back');

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

test.each(['abc', '-3', '999'])(
  'a link with the rank "%s" opens the whole transit list',
  async (rank) => {
    await launchApp({ url: `/transits/2027-01-09?rank=${rank}` });

    expect(screen.getAllByRole('heading', { name: / your / })).toHaveLength(24);
  },
);
