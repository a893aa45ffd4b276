import { createDatabaseFile } from '../../test/fakes/sqlJsDatabase';
import backup from '../../test/fixtures/backup-format-1.json';
import { connectToDatabase } from '../connection';
import { replaceUserData } from '../userDataRepository';

let database;

beforeEach(async () => {
  database = connectToDatabase((await createDatabaseFile()).openDatabase);
  replaceUserData(database, backup);
});

test.each([
  ['Profile', "id = 'second'"],
  ['Profile', "birthDate = '1899-12-31'"],
  ['Profile', "birthDate = '1990-02-30'"],
  ['Profile', "birthTime = '2:30 PM'"],
  ['Profile', 'birthTime = NULL'],
  ['Profile', 'timeUnknown = 1'],
  ['Profile', "latitude = 90, houseSystem = 'whole'"],
  ['Profile', "latitude = -66.6, houseSystem = 'placidus'"],
  ['Profile', 'longitude = 180.1'],
  ['Profile', 'utcOffsetMinutes = -721'],
  ['Profile', 'utcOffsetMinutes = 841'],
  ['Profile', "houseSystem = 'koch'"],
  ['NatalPoint', 'longitude = 360'],
  ['NatalPoint', 'degreeInSign = 30'],
  ['NatalPoint', 'house = 13'],
  ['HouseCusp', 'longitude = -1'],
  ['Reading', "date = 'today'"],
  ['Reading', 'vibeScore = 6'],
  ['Reading', `doItems = '["a","b","c","d"]', doHitRanks = '[1,2,3,4]'`],
  ['Reading', `avoidItems = '["a"]', avoidHitRanks = '[]'`],
  ['TransitHit', "aspect = 'quincunx'"],
  ['TransitHit', 'orb = -1'],
  ['JournalEntry', 'mood = 0'],
  ['JournalEntry', "note = printf('%.2001c', 'a')"],
  ['NotificationPref', "dailyTime = '25:00'"],
  ['NotificationPref', "scheduledIds = '{}'"],
  ['NotificationPref', 'id = 2'],
  ['LockPref', 'lockEnabled = 2'],
])('%s rejects %s', (tableName, assignment) => {
  expect(() => database.runSync(`UPDATE ${tableName} SET ${assignment}`)).toThrow('CHECK');
});

test.each([
  ['Reading', "date = '2027-01-09'"],
  ['JournalEntry', "date = '2027-01-09'"],
  ['NatalPoint', "body = 'Sun'"],
  ['HouseCusp', 'house = 1'],
  ['TransitHit', 'rank = 1'],
])('%s rejects a duplicate %s', (tableName, assignment) => {
  expect(() => database.runSync(`UPDATE ${tableName} SET ${assignment}`)).toThrow('UNIQUE');
});

test.each([
  'UPDATE Profile SET chartVersion = 9',
  'UPDATE Reading SET chartVersion = 9',
  'UPDATE NatalPoint SET chartVersion = 9 WHERE id = 1',
  'UPDATE HouseCusp SET chartVersion = 9',
  "UPDATE TransitHit SET readingId = 'missing' WHERE id = 1",
  'DELETE FROM Chart WHERE chartVersion = 1',
])('a foreign key rejects %s', (sql) => {
  expect(() => database.runSync(sql)).toThrow('FOREIGN KEY');
});

test.each(['TransitHit', 'NatalPoint', 'HouseCusp'])('deletion cascades to %s', (tableName) => {
  database.execSync('DELETE FROM Reading; DELETE FROM Profile; DELETE FROM Chart');

  expect(database.getAllSync(`SELECT * FROM ${tableName}`)).toEqual([]);
});
