import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import {
  fillExampleBirth,
  openBirthForm,
  searchCity,
  selectCity,
} from '../support/birthFormActions';
import { launchApp } from '../support/renderApp';
import { PROFILE_URLS } from '../support/routes';
import { getLabel } from '../support/screenQueries';
import { pressButton, selectOption } from '../support/userActions';

const CONTROL_ROLE = /^(button|radio|searchbox|switch|tab|textbox)$/;

/** Pressable gives its host view an `onClick` handler. */
function isControl(element) {
  const { type, props } = element;
  const isInteractive =
    type === 'TextInput' || type === 'RCTSwitch' || props.onClick || props.onPress;
  return typeof type === 'string' && Boolean(isInteractive) && !isHiddenFromAccessibility(element);
}

function describeControl(element) {
  const implicitRole = element.type === 'TextInput' ? 'textbox' : undefined;
  const role = element.props.role ?? element.props.accessibilityRole ?? implicitRole;
  return { role, name: getLabel(element) };
}

function expectNamedControls() {
  const controls = screen.UNSAFE_root.findAll(isControl).map(describeControl);
  const namedControl = {
    role: expect.stringMatching(CONTROL_ROLE),
    name: expect.stringMatching(/\w/),
  };

  expect(controls.length).toBeGreaterThan(0);
  expect(controls).toEqual(controls.map(() => namedControl));
}

describe('every control has a role and a name', () => {
  test.each([...PROFILE_URLS, '/no-such-screen'])('at %s', async (url) => {
    await launchApp({ url, pastReadingCount: 1, entryCount: 1 });

    expectNamedControls();
  });

  test.each(['Month', 'Year'])('in the %s forecast', async (range) => {
    await launchApp({ url: '/forecast' });
    await selectOption(range);

    expectNamedControls();
  });

  test.each(['Delete all data', 'Save a backup file', /^Reminder time/, /^Explain the terms/])(
    'in the overlay behind %s',
    async (buttonName) => {
      await launchApp({ url: '/settings' });
      await pressButton(buttonName);

      expectNamedControls();
    },
  );

  test('on Welcome', async () => {
    await launchApp({ birthData: null });

    expectNamedControls();
  });

  test.each([
    ['search results', searchCity],
    ['a selected city', selectCity],
  ])('on Birth Data with %s', async (_, enterCity) => {
    await openBirthForm();
    await enterCity('Tokyo');

    expectNamedControls();
  });

  test('on Birth Data with coordinates', async () => {
    await fillExampleBirth();

    expectNamedControls();
  });
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await launchApp({ url: '/settings' });
  await pressButton('Delete all data');

  expect(screen.queryAllByRole('switch')).toEqual([]);
});
