import { screen } from '@testing-library/react-native';
import * as skyOverview from '../../../engine/sky/skyOverview';
import * as exactTransits from '../../../engine/transits/exactTransits';
import * as transitPeriod from '../../../engine/transits/transitPeriod';
import { createDevice, launchApp, renderApp, throwInjectedError } from '../../support/renderApp';
import { pressButton, selectOption } from '../../support/userActions';

test.each([
  ['findTransitPeriod', transitPeriod, 'Could not compute this transit’s dates.'],
  ['findExactTransitsOnDate', exactTransits, 'Could not compute the exact transits.'],
])(
  'when %s throws, Today says so beside the reading',
  async (functionName, module, expectedMessage) => {
    const spy = jest.spyOn(module, functionName).mockImplementation(throwInjectedError);
    await launchApp();
    spy.mockRestore();

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('img', { name: /^Vibe 4 of 5/ })).toBeVisible();
  },
);

test('when the sky cannot be computed, Chart says so beside the birth chart', async () => {
  await launchApp({ url: '/chart' });
  const spy = jest.spyOn(skyOverview, 'computeSkyOverview').mockImplementation(throwInjectedError);
  await selectOption('With today’s sky');
  spy.mockRestore();

  expect(screen.getByText("Could not compute today's sky")).toBeVisible();
  expect(screen.getByRole('img', { name: /^Chart wheel/ })).toBeVisible();
});

test('when the system picker cannot open, its field says so', async () => {
  const services = await createDevice();
  services.datePicker = { presentation: 'dialog', open: async () => throwInjectedError() };
  await renderApp(services, '/settings');
  await pressButton(/^Reminder time/);

  expect(screen.getByText('The picker could not open. Try again.')).toBeVisible();
});
