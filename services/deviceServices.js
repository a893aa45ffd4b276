import Constants from 'expo-constants';
import { loadCityIndex } from '../engine/cities/cityIndex';
import { buildReading } from '../engine/reading/buildReading';
import { createAppState } from './appState';
import { createAuthenticator } from './authenticator';
import { createBackButton } from './backButton';
import { createClock } from './clock';
import { deleteDatabase, openDatabase } from './database';
import { createDatePicker } from './datePicker';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createLocation } from './location';
import { createNotifier } from './notifier';
import { createScreenPrivacy } from './screenPrivacy';
import { createSplashScreen } from './splashScreen';
import { createSystemSettings } from './systemSettings';

/**
 * Returns the `services` prop of App on a phone. Call it before the first render: from then on the
 * splash screen stays visible until `splashScreen.hide()`.
 */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig.version,
    openDatabase,
    deleteDatabase,
    loadCityIndex,
    buildReading,
    appState: createAppState(),
    authenticator: createAuthenticator(),
    backButton: createBackButton(),
    clock: createClock(),
    datePicker: createDatePicker(),
    files: createFiles(),
    haptics: createHaptics(),
    location: createLocation(),
    notifier: createNotifier(),
    screenPrivacy: createScreenPrivacy(),
    splashScreen: createSplashScreen(),
    systemSettings: createSystemSettings(),
  };
}
