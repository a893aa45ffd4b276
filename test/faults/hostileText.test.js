import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { searchCities } from '../../engine/cities/searchCities';
import { createFixtureCityIndex } from '../fixtures/cityIndex';
import {
  exportBackup,
  launchEmptyApp,
  launchSampleApp,
  readStoredData,
  restoreBackup,
  TODAY,
} from '../support/stores';

async function restoreOnNewPhone(app) {
  const newApp = await launchEmptyApp();
  await restoreBackup(newApp, await exportBackup(app));
  return newApp;
}

describe.each([
  ['quotes', `O'Brien "Bo" ‘x’ \`y\``],
  ['SQL', "'); DROP TABLE Profile; --"],
  ['placeholders', '?1 :name $1 %s %_ $&'],
  ['JSON', '"}],"journal":[] \\u0000 \\'],
  ['emoji', '👩🏽‍🚀🌙🇳🇴'],
  ['right-to-left text', '\u202bليلى שרה\u202c'],
  ['line ends', 'one\r\ntwo\n\u2028three'],
  ['a number', '007'],
])('%s', (_, text) => {
  test('in the name and birthplace survives backup and restore', async () => {
    const birthData = { ...SAMPLE_BIRTHS.newYork, label: text, placeName: text };

    const newApp = await restoreOnNewPhone(await launchSampleApp({ birthData }));

    expect(readStoredData(newApp).profile).toMatchObject(birthData);
  });

  test('in a note is found by a search for it after backup and restore', async () => {
    const app = await launchSampleApp({ entryCount: 2 });
    app.journalStore.getState().saveEntry({ date: TODAY, mood: null, note: text });

    const { queries } = (await restoreOnNewPhone(app)).journalStore.getState();

    expect(queries.searchEntries({ query: text, limit: 10 })).toMatchObject([{ note: text }]);
  });

  test('in a place search does not throw', () => {
    expect(() => searchCities(createFixtureCityIndex(), text)).not.toThrow();
  });
});

test.each([
  ['contains NUL', 'before\0after', 'before\ufffdafter'],
  ['exceeds the limit within an emoji', `a${'🌙'.repeat(1000)}`, `a${'🌙'.repeat(999)}\ufffd`],
])('a note that %s keeps its other characters', async (_, note, expectedNote) => {
  const app = await launchSampleApp();
  app.journalStore.getState().saveEntry({ date: TODAY, mood: null, note });

  const newApp = await restoreOnNewPhone(app);

  expect(readStoredData(newApp).journal).toMatchObject([{ note: expectedNote }]);
});
