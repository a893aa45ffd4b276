import { screen } from '@testing-library/react-native';
import { launchApp, readStoredData } from '../support/renderApp';
import { PROFILE_URLS } from '../support/routes';
import { queryTab } from '../support/screenQueries';

test.each(PROFILE_URLS)('a link to %s shows Welcome until birth data is saved', async (url) => {
  await launchApp({ birthData: null, url });

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('Welcome is not shown again once birth data is saved', async () => {
  await launchApp({ url: '/welcome' });

  expect(queryTab('Today')).toBeSelected();
});

test('the first open of a day saves its reading, whichever screen opens', async () => {
  const services = await launchApp({ url: '/sky' });

  expect(readStoredData(services).readings).toMatchObject([{ date: '2027-01-09' }]);
});

test('the splash screen hides when the data is ready', async () => {
  const { splashScreen } = await launchApp();

  expect(splashScreen.hide).toHaveBeenCalledTimes(1);
});
