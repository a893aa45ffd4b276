import fixture from '../../../test/fixtures/backup-format-1.json';
import { parseBackup, serializeBackup } from '../backupFile';

const TODAY = '2027-01-09';
const TEXT = JSON.stringify(fixture, null, 2);
const { format, formatVersion, ...expectedBackup } = fixture;

/** Parses the fixture with `value` at the dotted `path`. */
function parseEditedBackup(path, value) {
  const content = JSON.parse(TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((node, key) => node[key], content)[lastKey] = value;
  return parseBackup(JSON.stringify(content), TODAY);
}

test.each([
  ['LF line ends', TEXT],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', TEXT.replaceAll('\n', '\r')],
  ['a byte-order mark', `\ufeff${TEXT}`],
])('reads a whole format version 1 file with %s', (_, text) => {
  expect(parseBackup(text, TODAY)).toMatchObject({ backup: expectedBackup });
});

test('reads what serializeBackup writes', () => {
  const { backup } = parseBackup(TEXT, TODAY);
  const { createdUtc, ...userData } = backup;

  expect(parseBackup(serializeBackup({ userData, createdUtc }), TODAY)).toEqual({ backup });
});

test('ignores an unknown field', () => {
  expect(parseEditedBackup('preferences.scheduledIds', ['other'])).toEqual(
    parseBackup(TEXT, TODAY),
  );
});

test.each([
  ['blank text', ' \n', 'emptyFile'],
  ['half a backup', TEXT.slice(0, TEXT.length / 2), 'truncatedFile'],
  ['CSV', 'date,mood\n2027-01-09,4', 'foreignFile'],
  ['other JSON', '{"format":"other"}', 'foreignFile'],
  ['JSON null', 'null', 'foreignFile'],
  ['a later format version', '{"format":"ownsky-backup","formatVersion":99}', 'newerVersion'],
])('refuses %s', (_, text, errorCode) => {
  expect(parseBackup(text, TODAY)).toEqual({ errorCode });
});

test.each([
  ['formatVersion', '1'],
  ['createdUtc', '+275760-09-13T00:00:00.000Z'],
  ['profile', null],
  ['profile.birthDate', '1899-12-31'],
  ['profile.birthDate', '2027-01-10'],
  ['profile.latitude', 90],
  ['profile.utcOffsetMinutes', '-240'],
  ['profile.chartVersion', Number.MAX_SAFE_INTEGER],
  ['charts.0.points.0.longitude', 360],
  ['readings.0.date', '2027-02-30'],
  ['readings.0.date', '9999-12-31'],
  ['readings.0.vibeText', ''],
  ['readings.0.hits.0.orb', 9],
  ['readings.0.hits.0.score', 2],
  ['journal', undefined],
  ['journal.0.date', '0000-01-01'],
  ['journal.0.mood', 6],
  ['preferences.dailyTime', '24:00'],
])('names the field %s when it is %j', (path, value) => {
  expect(parseEditedBackup(path, value)).toEqual({ errorCode: 'invalidField', detail: path });
});

test.each([
  ['charts.0.chartVersion', 2],
  ['charts.0.points', []],
  ['charts.1.cusps', []],
  ['charts.1.points.0.sign', 'Leo'],
  ['charts.1.points.0.house', 1],
  ['profile.chartVersion', 3],
  ['profile.birthTime', null],
  ['profile.birthTime', '15:30'],
  ['profile.latitude', 70],
  ['profile.longitude', 10],
  ['readings.0.date', '2027-01-09'],
  ['readings.0.chartVersion', 3],
  ['readings.0.focusHouse', 1],
  ['readings.1.hits', []],
  ['readings.1.hits.0.rank', 2],
  ['readings.0.hits.0.natalBody', 'ASC'],
  ['journal.0.date', '2027-01-09'],
  ['journal.0.note', ' '],
])('names the inconsistent section when %s is %j', (path, value) => {
  const [section] = path.split('.');

  expect(parseEditedBackup(path, value)).toEqual({
    errorCode: 'inconsistentFile',
    detail: section,
  });
});
