import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { createClock } from '../clock';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const CALENDAR = { timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: Weekday.MONDAY };
const clock = createClock();

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'en-GB' }, { languageTag: 'fr-FR' }]);
  getCalendars.mockReturnValue([CALENDAR]);
});

afterEach(() => jest.useRealTimers());

test('returns the current instant as an ISO UTC string', () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9, 17, 30) });

  expect(clock.getNowUtc()).toBe('2027-01-09T17:30:00.000Z');
});

test('returns the new zone after the device zone changes', () => {
  clock.getZoneName();
  getCalendars.mockReturnValue([{ ...CALENDAR, timeZone: 'Asia/Tokyo' }]);

  expect(clock.getZoneName()).toBe('Asia/Tokyo');
});

test("returns Intl's default zone when Intl does not know the system's name for it", () => {
  getCalendars.mockReturnValue([{ ...CALENDAR, timeZone: 'Atlantic/Unknown' }]);

  expect(clock.getZoneName()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

test('returns the preferred language and the clock format', () => {
  expect(clock.getLocaleSettings()).toMatchObject({ languageTag: 'en-GB', uses24HourClock: true });
});

test.each([
  ['SUNDAY', 0],
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('maps the first weekday %s to index %i', (weekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ ...CALENDAR, firstWeekday: Weekday[weekday] }]);

  expect(clock.getLocaleSettings().firstWeekdayIndex).toBe(expectedIndex);
});
