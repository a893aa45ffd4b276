import { createDatabaseFile } from '../test/fakes/sqlJsDatabase';
import { saveSampleData } from './sampleData';
import { SCENARIOS } from './scenarios';
import { createPreviewClock } from './standIns/clock';
import { storeDatabaseFile } from './standIns/database';

const SETTINGS_KEY = 'ownsky-preview-settings';

function getScenario(name) {
  if (!(name in SCENARIOS)) {
    throw new Error(`Unknown scenario "${name}". Scenarios: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return SCENARIOS[name];
}

/**
 * Applies the comma-separated names in the `scenario` URL parameter, and the optional ISO instant
 * in `now`. The data persists like the user's own. Faults and the clock last until the tab closes.
 */
export async function installScenarios(searchParams) {
  const settings = Object.assign({}, ...searchParams.get('scenario').split(',').map(getScenario));
  if (searchParams.has('now')) {
    settings.nowUtc = new Date(searchParams.get('now')).toISOString();
  }
  sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));

  if (!settings.keepsData) {
    const file = await createDatabaseFile();
    if (settings.birthData) {
      saveSampleData(
        { openDatabase: file.openDatabase, clock: createPreviewClock(settings) },
        settings,
      );
    }
    if (settings.hasNewerSchema) {
      file.openDatabase().execSync('PRAGMA user_version = 999');
    }
    await storeDatabaseFile(file);
  }
}

export function readScenarioSettings() {
  return JSON.parse(sessionStorage.getItem(SETTINGS_KEY)) ?? {};
}
