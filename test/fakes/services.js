import { buildReading } from '../../engine/reading/buildReading';
import { createFixtureCityIndex } from '../fixtures/cityIndex';
import { createFakeClock } from './clock';
import { createFakeFiles } from './files';
import { createListenerSet } from './listeners';
import { createFakeNotifier } from './notifier';
import { createDatabaseFile } from './sqlJsDatabase';

/**
 * Returns the services of one simulated phone, with an empty database. `databaseFile` gives tests
 * access to that database, and `appState.emit` simulates a change of the app's state.
 */
export async function createFakeServices({ nowUtc, zoneName } = {}) {
  const databaseFile = await createDatabaseFile();
  const backListeners = createListenerSet();
  return {
    databaseFile,
    openDatabase: jest.fn(databaseFile.openDatabase),
    deleteDatabase: jest.fn(databaseFile.deleteDatabase),
    loadCityIndex: jest.fn(createFixtureCityIndex),
    buildReading: jest.fn(buildReading),
    appVersion: '1.2.3',
    clock: createFakeClock({ nowUtc, zoneName }),
    appState: createListenerSet(),
    notifier: createFakeNotifier(),
    files: createFakeFiles(),
    systemSettings: { openAppSettings: jest.fn(), openExactAlarmSettings: null },
    location: { getPosition: jest.fn().mockResolvedValue({ status: 'denied' }) },
    authenticator: {
      isAvailable: jest.fn().mockResolvedValue(true),
      authenticate: jest.fn().mockResolvedValue('success'),
    },
    backButton: {
      intercept: backListeners.subscribe,
      press: backListeners.emit,
      exitApp: jest.fn(),
    },
    screenPrivacy: { setEnabled: jest.fn().mockResolvedValue() },
    haptics: { playLightImpact: jest.fn() },
    splashScreen: { hide: jest.fn() },
  };
}
