import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../components/shell/AppProviders';
import { readUserData } from '../../database/userDataRepository';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { saveSampleData } from '../../dev/sampleData';
import { createFakeDatePicker } from '../fakes/datePicker';
import { createFakeServices } from '../fakes/services';

/** Longer than a frame, and shorter than the journal's autosave delay. */
const SETTLE_DURATION_MS = 50;

/** Advances the fake timers and runs the promises and renders that follow. */
export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Returns the services of a phone that holds the sample data that `options` describes: by default
 * the New York birth. `birthData: null` is a fresh install.
 */
export async function createDevice({ birthData = SAMPLE_BIRTHS.newYork, ...options } = {}) {
  const services = { ...(await createFakeServices(options)), datePicker: createFakeDatePicker() };
  if (birthData) {
    saveSampleData(services, { birthData, ...options });
  }
  return services;
}

/** Launches the real routes, stores, engine and SQL on `services`. */
export async function renderApp(services, url = '/') {
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter('./app', { initialUrl: url, wrapper });
  await advanceTime();
}

export async function launchApp({ url, ...deviceOptions } = {}) {
  const services = await createDevice(deviceOptions);
  await renderApp(services, url);
  return services;
}

export async function relaunchApp(services, url) {
  screen.unmount();
  await renderApp(services, url);
}

export function readStoredData(services) {
  return readUserData(services.databaseFile.openDatabase());
}

export function listSavedDates(services) {
  return readStoredData(services).readings.map(({ date }) => date);
}

/** Makes every database write throw, and returns a function that ends the failure. */
export function failAllWrites({ databaseFile }) {
  const spy = jest.spyOn(databaseFile, 'interceptWrite').mockImplementation(throwInjectedError);
  return () => spy.mockRestore();
}

export function throwInjectedError() {
  throw new Error('Injected failure');
}
