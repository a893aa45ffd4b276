import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime } from './renderApp';
import { TAB_ROLE } from './screenQueries';

/** Runs `action`, which simulates a user or the system, and lets the app react to it. */
export async function performAction(action) {
  await act(async () => action());
  await advanceTime();
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const selectTab = (name) => pressControl(TAB_ROLE, name);
export const selectOption = (name) => pressControl('radio', name);
export const toggleSwitch = (name) => pressControl('switch', name);

/** Delivers two presses before the app can render between them. */
export function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the picker behind the button named `buttonName` and confirms `value`. */
export async function pickValue({ datePicker }, buttonName, value) {
  await pressButton(buttonName);
  if (datePicker.presentation === 'dialog') {
    await performAction(() => datePicker.resolveDialog(value));
  } else {
    await fillField('Picker wheels', value);
    await pressButton('Done');
  }
}

export const openLink = (url) => performAction(() => router.navigate(url));

export const setAppState = ({ appState }, state) => performAction(() => appState.emit(state));

export async function reopenFromBackground(services) {
  await setAppState(services, 'background');
  await setAppState(services, 'active');
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}
