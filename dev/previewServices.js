import { AppState } from 'react-native';
import { loadCityIndex } from '../engine/cities/cityIndex';
import { buildReading } from '../engine/reading/buildReading';
import packageJson from '../package.json';
import { createFakeNotifier } from '../test/fakes/notifier';
import { buildLongestReading } from './longestReading';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { createPreviewClock } from './standIns/clock';
import { loadDatabaseFile } from './standIns/database';
import { browserFiles } from './standIns/files';

const SAMPLE_POSITION = { status: 'found', latitude: 40.714, longitude: -74.006 };

function throwScenarioError() {
  throw new Error('Failure injected by the preview scenario');
}

function getReadingBuilder({ hasLongestText, isCalculationFailing, isRenderFailing }) {
  if (isCalculationFailing) {
    return throwScenarioError;
  }
  if (isRenderFailing) {
    return (request) => ({ ...buildReading(request), hits: null });
  }
  return hasLongestText ? buildLongestReading : buildReading;
}

function getCityIndexLoader({ hasUnknownZones, isDatasetFailing }) {
  if (isDatasetFailing) {
    return throwScenarioError;
  }
  return hasUnknownZones ? () => ({ ...loadCityIndex(), zoneNames: [] }) : loadCityIndex;
}

/** Only a system dialog can fail to open, so the failing picker is of that kind. */
function getDatePicker({ isPickerFailing }) {
  return isPickerFailing
    ? { presentation: 'dialog', open: async () => throwScenarioError() }
    : { presentation: 'inline', Picker: BrowserDatePicker };
}

/** Returns the browser's stand-ins for the device services, with the faults in `settings`. */
export async function createPreviewServices(settings) {
  const { arePermissionsDenied, isDatabaseFailing, isShareFailing, isWriteFailing } = settings;
  const databaseFile = await loadDatabaseFile({ isWriteFailing });

  return {
    openDatabase: isDatabaseFailing ? throwScenarioError : databaseFile.openDatabase,
    deleteDatabase: databaseFile.deleteDatabase,
    loadCityIndex: getCityIndexLoader(settings),
    buildReading: getReadingBuilder(settings),
    appVersion: packageJson.version,
    clock: createPreviewClock(settings),
    appState: { subscribe: (listener) => AppState.addEventListener('change', listener).remove },
    notifier: createFakeNotifier({ permission: arePermissionsDenied ? 'denied' : 'granted' }),
    systemSettings: {
      openAppSettings: () => window.alert('A phone would open its settings for Ownsky.'),
      openExactAlarmSettings: null,
    },
    location: {
      getPosition: async () => (arePermissionsDenied ? { status: 'denied' } : SAMPLE_POSITION),
    },
    datePicker: getDatePicker(settings),
    files: isShareFailing ? { ...browserFiles, captureImage: throwScenarioError } : browserFiles,
    authenticator: {
      isAvailable: async () => !arePermissionsDenied,
      authenticate: async (message) => (window.confirm(`${message}?`) ? 'success' : 'canceled'),
    },
    backButton: { intercept: () => () => {}, exitApp() {} },
    screenPrivacy: { async setEnabled() {} },
    haptics: { playLightImpact() {} },
    splashScreen: { hide() {} },
  };
}
