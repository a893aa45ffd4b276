import { screen } from '@testing-library/react-native';
import {
  enterCoordinates,
  fillExampleBirth,
  getSaveButton,
  openBirthForm,
  pickBirthMoment,
} from '../support/birthFormActions';
import { failAllWrites, launchApp, readStoredData } from '../support/renderApp';
import { listTexts, queryTab } from '../support/screenQueries';
import { fillField, pickValue, pressButton, toggleSwitch } from '../support/userActions';

const PLACEMENT_CHIP = / (Sun|Moon|rising)$/;

describe('a new profile', () => {
  test('disables Save on the empty form and says what is missing', async () => {
    await openBirthForm();

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText('Choose your birth date to continue.')).toBeVisible();
  });

  test('previews the Sun, Moon and rising signs before saving', async () => {
    await fillExampleBirth();

    expect(listTexts(PLACEMENT_CHIP)).toEqual(['Aries Sun', 'Scorpio Moon', 'Leo rising']);
  });

  test('previews no rising sign when the time is unknown', async () => {
    await fillExampleBirth();
    await toggleSwitch('I don’t know my birth time');

    expect(listTexts(PLACEMENT_CHIP)).toEqual(['Aries Sun', 'Scorpio Moon']);
  });

  test('opens Today with a saved reading after Save', async () => {
    const services = await fillExampleBirth();
    await pressButton('Save');

    expect(queryTab('Today')).toBeSelected();
    expect(readStoredData(services).readings).toMatchObject([{ date: '2027-01-09', vibeScore: 4 }]);
  });

  test.each(['1899-12-31', '2027-01-10'])('refuses the birth date %s', async (date) => {
    const services = await fillExampleBirth();
    await pickValue(services, /^Birth date/, date);

    expect(screen.getByText('Choose a date between 1900 and today.')).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  test.each([
    ['Latitude', ' 33,87° s ', '33.87° S'],
    ['Longitude', '151.21 E', '151.21° E'],
    ['UTC offset', '+05:30', 'UTC+5:30 at your birth'],
  ])('echoes %s "%s" as %s', async (label, text, expectedEcho) => {
    await fillExampleBirth();
    await fillField(label, text);

    expect(screen.getByText(expectedEcho)).toBeVisible();
  });

  test.each([
    ['Longitude', '181', /between −180 and 180/],
    ['UTC offset', '-4', /looks like hours/],
    ['UTC offset', '900', /between −720 and \+840/],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await fillExampleBirth();
    await fillField(label, text);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  test('keeps what was typed and saves nothing when the write fails', async () => {
    const services = await fillExampleBirth();
    failAllWrites(services);
    await pressButton('Save');

    expect(screen.getByText('Could not save your birth data')).toBeVisible();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40.71');
    expect(readStoredData(services)).toMatchObject({ profile: null, charts: [] });
  });
});

describe('a birth in the Arctic', () => {
  async function fillArcticBirth() {
    const services = await openBirthForm();
    await pickBirthMoment(services, '1990-12-21', '11:00');
    await enterCoordinates('69.65', '18.96', '+60');
    return services;
  }

  test('refuses Placidus', async () => {
    await fillArcticBirth();

    expect(screen.getByText('Too near the pole for Placidus')).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  test('saves with Whole Sign after one tap, with the ASC in the east', async () => {
    const services = await fillArcticBirth();
    await pressButton('Use Whole Sign');
    await pressButton('Save');

    expect(readStoredData(services).charts[0].points).toContainEqual(
      expect.objectContaining({ body: 'ASC', longitude: expect.closeTo(48.62, 1) }),
    );
  });
});

describe('editing', () => {
  async function openEditForm() {
    const services = await launchApp({ url: '/settings' });
    await pressButton(/^Edit birth data/);
    return services;
  }

  test('warns that past readings keep their chart version', async () => {
    await openEditForm();

    expect(screen.getByText(/^Past readings keep their old chart version/)).toBeVisible();
  });

  test('returns to Settings, which shows the corrected time', async () => {
    const services = await openEditForm();
    await pickValue(services, /^Birth time/, '06:10');
    await pressButton('Save');

    expect(screen.getByText('Apr 12, 1990 · 6:10 AM · New York City')).toBeVisible();
  });

  test('leaves without a question when nothing changed', async () => {
    await openEditForm();
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('keeps the changes when the user declines to leave', async () => {
    await openEditForm();
    await fillField('Name (optional)', 'Changed');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Changed');
  });

  test('saves nothing when the user discards the changes', async () => {
    await openEditForm();
    await fillField('Name (optional)', 'Changed');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: /^Edit birth data, Sample/ })).toBeVisible();
  });
});
