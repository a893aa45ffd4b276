import { fillField, pickBirthTime, pressButton, selectOption } from '../actions';

const TODAY = '2027-01-09';

export const TAB_STATES = {
  today: {},
  'today-exact-expanded': { interact: (page) => pressButton(page, /^5:2\d PM/) },
  'today-next-day': { interact: (page) => pressButton(page, 'Next day') },
  'today-score-1': { now: '2027-01-22T17:00:00Z' },
  'today-score-5': { now: '2027-01-05T17:00:00Z' },
  'today-time-unknown': { scenario: 'time-unknown' },
  'today-long-text': { scenario: 'long-text' },
  'today-offer-dismissed': { interact: (page) => pressButton(page, 'No thanks') },
  'today-reminder-set': { interact: (page) => pressButton(page, 'Remind me') },
  'today-calculation-failure': { scenario: 'failing-calculation' },
  'today-save-failure': { scenario: 'sample,failing-write' },
  'today-after-chart-edit': {
    path: '/edit-birth-data',
    async interact(page) {
      await pickBirthTime(page, '06:10');
      await pressButton(page, 'Save');
    },
  },
  'today-glossary-sheet': { interact: (page) => pressButton(page, /^Explain the terms/) },
  transits: { path: `/transits/${TODAY}` },
  'transits-time-unknown': { scenario: 'time-unknown', path: `/transits/${TODAY}` },
  'transits-term-sheet': {
    path: `/transits/${TODAY}`,
    interact: (page) => pressButton(page, /^Orb/),
  },
  share: { path: `/share/${TODAY}` },
  'share-failure': { scenario: 'failing-share', path: `/share/${TODAY}` },
  'share-long-text': { scenario: 'long-text', path: `/share/${TODAY}` },

  'forecast-week': { path: '/forecast' },
  'forecast-week-score-5': { path: '/forecast', now: '2027-01-05T17:00:00Z' },
  'forecast-week-flat': { path: '/forecast', now: '2027-03-10T17:00:00Z' },
  'forecast-month': { path: '/forecast', interact: (page) => selectOption(page, 'Month') },
  'forecast-year': { path: '/forecast', interact: (page) => selectOption(page, 'Year') },
  'forecast-year-time-unknown': {
    scenario: 'time-unknown',
    path: '/forecast',
    interact: (page) => selectOption(page, 'Year'),
  },
  'forecast-calculation-failure': { scenario: 'failing-calculation', path: '/forecast' },
  'day-preview': { path: '/day/2027-01-13' },
  'day-saved': { scenario: 'history', path: '/day/2027-01-08' },
  'day-missing': { path: '/day/2026-01-01' },

  chart: { path: '/chart' },
  'chart-with-transits': {
    path: '/chart',
    interact: (page) => selectOption(page, 'With today’s sky'),
  },
  'chart-time-unknown': { scenario: 'time-unknown', path: '/chart' },
  'chart-polar': { scenario: 'polar', path: '/chart' },
  'chart-cluster': { scenario: 'cluster', path: '/chart' },
  'chart-long-text': { scenario: 'long-text', path: '/chart' },
  point: { path: '/point/Mars' },
  'point-calculation-failure': { scenario: 'failing-calculation', path: '/point/Venus' },
  'point-ascendant': { path: '/point/ASC' },
  'point-time-unknown': { scenario: 'time-unknown', path: '/point/Moon' },

  sky: { path: '/sky' },
  'sky-gibbous-time-unknown': {
    scenario: 'time-unknown',
    path: '/sky',
    now: '2027-01-18T17:00:00Z',
  },
  'sky-no-retrogrades': { path: '/sky', now: '2026-04-08T16:00:00Z' },

  history: { scenario: 'history', path: '/history' },
  'history-first-day': { path: '/history' },
  'history-purge-failure': { scenario: 'history,failing-write', path: '/history' },
  'history-empty': { scenario: 'failing-calculation', path: '/history' },
  journal: { scenario: 'history', path: '/journal' },
  'journal-empty': { path: '/journal' },
  'journal-no-match': {
    scenario: 'history',
    path: '/journal',
    interact: (page) => fillField(page, 'Search your notes', 'mountain'),
  },
  'journal-new-entry': { path: `/journal/${TODAY}` },
  'journal-entry': { scenario: 'history', path: '/journal/2027-01-08' },
  'journal-delete-dialog': {
    scenario: 'history',
    path: '/journal/2027-01-08',
    interact: (page) => pressButton(page, 'Delete entry'),
  },
  'journal-save-failure': {
    scenario: 'sample,failing-write',
    path: `/journal/${TODAY}`,
    async interact(page) {
      await fillField(page, 'Note', 'A note that cannot be written yet.');
      await pressButton(page, 'Done');
    },
  },
};
