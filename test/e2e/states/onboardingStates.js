import {
  fillBirthForm,
  fillField,
  pressButton,
  searchCity,
  selectOption,
  toggleSwitch,
} from '../actions';

const FORM = { scenario: 'fresh', path: '/birth-data' };
const EXAMPLE = { date: '1990-04-12', time: '14:30', cityName: 'New York' };

async function fillExample(page) {
  await fillField(page, 'Name (optional)', 'Sample');
  await fillBirthForm(page, EXAMPLE);
}

export const ONBOARDING_STATES = {
  welcome: { scenario: 'fresh' },
  'birth-empty': FORM,
  'birth-date-picker': { ...FORM, interact: (page) => pressButton(page, /^Birth date/) },
  'birth-picker-failure': {
    ...FORM,
    scenario: 'failing-picker',
    interact: (page) => pressButton(page, /^Birth date/),
  },
  'birth-search': { ...FORM, interact: (page) => searchCity(page, 'portland') },
  'birth-search-no-result': { ...FORM, interact: (page) => searchCity(page, 'qqqq') },
  'birth-dataset-failure': {
    ...FORM,
    scenario: 'failing-dataset',
    interact: (page) => searchCity(page, 'paris'),
  },
  'birth-location-denied': {
    ...FORM,
    scenario: 'denied-permissions',
    interact: (page) => pressButton(page, 'I was born near here'),
  },
  'birth-complete': { ...FORM, interact: fillExample },
  'birth-zone-not-found': { ...FORM, scenario: 'unknown-zones', interact: fillExample },
  'birth-time-unknown': {
    ...FORM,
    async interact(page) {
      await fillBirthForm(page, { ...EXAMPLE, date: '1990-04-13' });
      await toggleSwitch(page, 'I don’t know my birth time');
    },
  },
  'birth-invalid-numbers': {
    ...FORM,
    async interact(page) {
      await selectOption(page, 'Enter coordinates');
      await fillField(page, 'Latitude', '95');
      await fillField(page, 'Longitude', '74,01 W');
      await fillField(page, 'UTC offset', '-4');
    },
  },
  'birth-ambiguous-offset': {
    ...FORM,
    async interact(page) {
      await selectOption(page, 'Enter coordinates');
      await fillField(page, 'UTC offset', '+530');
    },
  },
  'birth-repeated-time': {
    ...FORM,
    interact: (page) => fillBirthForm(page, { ...EXAMPLE, date: '1995-10-29', time: '01:30' }),
  },
  'birth-skipped-time': {
    ...FORM,
    interact: (page) => fillBirthForm(page, { ...EXAMPLE, date: '1995-04-02', time: '02:30' }),
  },
  'birth-polar': {
    ...FORM,
    interact: (page) => fillBirthForm(page, { ...EXAMPLE, cityName: 'Tromsø' }),
  },
  'birth-save-failure': {
    ...FORM,
    scenario: 'failing-write',
    async interact(page) {
      await fillExample(page);
      await pressButton(page, 'Save');
    },
  },
  'birth-edit': { path: '/edit-birth-data' },
  'birth-edit-long-text': { scenario: 'long-text', path: '/edit-birth-data' },
  'birth-discard-dialog': {
    path: '/edit-birth-data',
    async interact(page) {
      await fillField(page, 'Name (optional)', 'Changed');
      await pressButton(page, 'Back');
    },
  },
};
