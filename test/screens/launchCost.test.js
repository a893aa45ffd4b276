import { launchApp } from '../support/renderApp';
import { openLink } from '../support/userActions';

const mockRecordNatalTextLoad = jest.fn();

jest.mock('../../content/natal/signs.json', () => {
  mockRecordNatalTextLoad();
  return jest.requireActual('../../content/natal/signs.json');
});

test('launching to a saved reading loads no city data', async () => {
  const { loadCityIndex } = await launchApp();

  expect(loadCityIndex).not.toHaveBeenCalled();
});

test('the natal text is loaded only when a point is opened', async () => {
  await launchApp();
  expect(mockRecordNatalTextLoad).not.toHaveBeenCalled();

  await openLink('/point/Sun');
  expect(mockRecordNatalTextLoad).toHaveBeenCalled();
});
