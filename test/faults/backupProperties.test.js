import * as fc from 'fast-check';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { parseBackup } from '../../engine/backup/backupFile';
import { createBirthDraft } from '../../engine/birth/birthDraft';
import { validateBirthDraft } from '../../engine/birth/validateBirthDraft';
import { addDaysToDate } from '../../engine/time/calendar';
import { createDateFormat } from '../../utils/dateFormat';
import backup from '../fixtures/backup-format-1.json';
import { birthArbitrary, zoneNameArbitrary } from '../fixtures/birthArbitraries';
import {
  exportBackup,
  launchEmptyApp,
  readStoredData,
  relaunchStores,
  restoreBackup,
  TODAY,
} from '../support/stores';

const BACKUP_TEXT = JSON.stringify(backup);
const ERROR_CODES = [
  'emptyFile',
  'truncatedFile',
  'foreignFile',
  'newerVersion',
  'invalidField',
  'inconsistentFile',
];
const BOUNDARY_VALUES = [
  ...[null, true, false, [], {}, -1, 0, 0.5, 1, 5, 12, 360, 1e300, Number.MAX_SAFE_INTEGER],
  ...['', ' ', '\0', '\ud83c', '🌙'.repeat(500), 'Sun', 'ASC', 'whole', '00:00', '24:00'],
  ...['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '+275760-09-13T00:00:00.000Z'],
];

/** Lists the path of every value in `node`, visiting only the first two items of an array. */
function listPaths(node) {
  if (node === null || typeof node !== 'object') return [];
  const keys = Object.keys(Array.isArray(node) ? node.slice(0, 2) : node);
  return keys.flatMap((key) => [[key], ...listPaths(node[key]).map((path) => [key, ...path])]);
}

function replaceValue([path, value]) {
  const content = JSON.parse(BACKUP_TEXT);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], content);
  parent[path.at(-1)] = value;
  return JSON.stringify(content);
}

const editedFileArbitrary = fc
  .tuple(
    fc.noBias(fc.constantFrom(...listPaths(backup))),
    fc.oneof(fc.constantFrom(undefined, ...BOUNDARY_VALUES), fc.jsonValue({ maxDepth: 1 })),
  )
  .map(replaceValue);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 2100, size: 'max' }),
  fc.string({ unit: fc.constantFrom('a', ' ', '\0', '\ud83c', '\udf19', '"', '\\') }),
);

/** Generates the birth data that the form can submit. */
const birthDataArbitrary = fc
  .tuple(birthArbitrary, textArbitrary, fc.integer({ min: -720 * 60, max: 840 * 60 }))
  .map(([birth, label, offsetSeconds]) => {
    const draft = createBirthDraft({
      ...birth,
      label,
      birthDate: birth.birthUtc.slice(0, 10),
      birthTime: birth.birthUtc.slice(11, 16),
      placeName: null,
      zoneName: null,
      utcOffsetMinutes: offsetSeconds / 60,
    });
    return validateBirthDraft(draft, TODAY).birthData;
  })
  .filter((birthData) => birthData !== null);

const entryArbitrary = fc.record({
  date: fc.integer({ min: -1000, max: 0 }).map((dayCount) => addDaysToDate(TODAY, dayCount)),
  mood: fc.option(fc.integer({ min: 1, max: 5 })),
  note: textArbitrary,
});

test('any text gives a backup or a named error', () => {
  const truncatedFileArbitrary = fc.nat(BACKUP_TEXT.length).map((end) => BACKUP_TEXT.slice(0, end));
  const fileArbitrary = fc.oneof(
    fc.string(),
    fc.json(),
    truncatedFileArbitrary,
    editedFileArbitrary,
  );

  const property = fc.property(fileArbitrary, (text) => {
    const result = parseBackup(text, TODAY);

    expect(['accepted', ...ERROR_CODES]).toContain(result.backup ? 'accepted' : result.errorCode);
  });

  fc.assert(property, { numRuns: 500 });
});

describe('any file that passes validation', () => {
  const validFileArbitrary = editedFileArbitrary.filter(
    (text) => 'backup' in parseBackup(text, TODAY),
  );
  const checkValidFiles = (checkFile) =>
    fc.assert(fc.asyncProperty(validFileArbitrary, checkFile), { numRuns: 25 });

  test('has a creation date that can be shown', () =>
    checkValidFiles(async (text) => {
      const { formatInstantDate } = createDateFormat({
        languageTag: 'en-US',
        zoneName: 'America/New_York',
        today: TODAY,
      });

      expect(() => formatInstantDate(JSON.parse(text).createdUtc)).not.toThrow();
    }));

  test('restores', () =>
    checkValidFiles(async (text) => {
      expect(await restoreBackup(await launchEmptyApp(), text)).toEqual({ code: 'restored' });
    }));

  test('leaves reminders that the next launch can schedule', () =>
    checkValidFiles(async (text) => {
      const emptyApp = await launchEmptyApp();
      await restoreBackup(emptyApp, text);

      const { reminderStore } = await relaunchStores(emptyApp, { nowUtc: '2027-01-10T17:00:00Z' });

      expect(reminderStore.getState().hasUpdateFailed).toBe(false);
    }));

  test('leaves an app whose next reading and chart can be backed up', () =>
    checkValidFiles(async (text) => {
      const emptyApp = await launchEmptyApp();
      await restoreBackup(emptyApp, text);
      const app = await relaunchStores(emptyApp, { nowUtc: '2027-01-10T17:00:00Z' });
      app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.cluster);

      const { backup } = parseBackup(await exportBackup(app), TODAY);

      expect(backup.readings).toContainEqual(expect.objectContaining({ date: '2027-01-10' }));
    }));
});

test('any backup that the app writes is accepted and reproduces the data', async () => {
  const usageArbitrary = fc.record({
    zoneName: zoneNameArbitrary,
    births: fc.array(birthDataArbitrary, { minLength: 1, maxLength: 3 }),
    entries: fc.array(entryArbitrary, { maxLength: 4 }),
    preferences: fc.record({ dailyEnabled: fc.boolean(), skyAlerts: fc.boolean() }),
    isLockEnabled: fc.boolean(),
  });

  const property = fc.asyncProperty(usageArbitrary, async (usage) => {
    const app = await launchEmptyApp({ zoneName: usage.zoneName });
    usage.births.forEach((birthData) => app.profileStore.getState().saveBirthData(birthData));
    usage.entries.forEach((entry) => app.journalStore.getState().editEntry(entry));
    await app.reminderStore.getState().updatePreferences(usage.preferences);
    await app.lockStore.getState().setLockEnabled(usage.isLockEnabled);
    const newApp = await launchEmptyApp({ zoneName: usage.zoneName });

    expect(await restoreBackup(newApp, await exportBackup(app))).toEqual({ code: 'restored' });
    expect(readStoredData(newApp)).toEqual(readStoredData(app));
    expect(readStoredData(newApp).readings).toHaveLength(1);
  });

  await fc.assert(property, { numRuns: 25 });
});
