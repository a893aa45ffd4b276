import { failWrites, launchSampleApp, readStoredData, TODAY } from '../../test/support/stores';

const ENTRY = { date: TODAY, mood: 4, note: 'A quiet day' };

let app;
const getJournalState = () => app.journalStore.getState();
const listStoredEntries = () => readStoredData(app).journal;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchSampleApp();
});

test('holds an edit as a draft until the autosave delay has passed', () => {
  getJournalState().editEntry(ENTRY);
  jest.advanceTimersByTime(799);

  expect(getJournalState().draftsByDate[TODAY]).toMatchObject(ENTRY);
  expect(listStoredEntries()).toEqual([]);
});

test('autosaves 800 ms after the first edit, even while typing continues', () => {
  getJournalState().editEntry({ ...ENTRY, note: 'A' });
  jest.advanceTimersByTime(700);
  getJournalState().editEntry(ENTRY);
  jest.advanceTimersByTime(100);

  expect(listStoredEntries()).toMatchObject([ENTRY]);
});

test.each(['inactive', 'background'])('saves a draft when the app state is %s', (appState) => {
  getJournalState().editEntry(ENTRY);

  app.services.appState.emit(appState);

  expect(listStoredEntries()).toMatchObject([ENTRY]);
});

test('saves a draft on a retry after a failed write', () => {
  const allowWrites = failWrites(app);
  getJournalState().saveEntry(ENTRY);
  allowWrites();

  getJournalState().saveDrafts();

  expect(listStoredEntries()).toMatchObject([ENTRY]);
  expect(getJournalState().hasSaveFailed).toBe(false);
});

test('replaces the entry of the same date', () => {
  getJournalState().saveEntry({ ...ENTRY, mood: 1 });
  getJournalState().saveEntry(ENTRY);

  expect(listStoredEntries()).toMatchObject([ENTRY]);
});

test('deletes only the entry of the given date', () => {
  getJournalState().saveEntry(ENTRY);
  getJournalState().saveEntry({ ...ENTRY, date: '2027-01-08' });

  getJournalState().deleteEntry(TODAY);

  expect(getJournalState().queries.listEntryDates('2027-01-01')).toEqual(['2027-01-08']);
});

test('truncates a note to 2,000 characters', () => {
  getJournalState().saveEntry({ ...ENTRY, note: 'a'.repeat(2001) });

  expect(getJournalState().queries.findEntry(TODAY).note).toHaveLength(2000);
});

describe('search', () => {
  const NOTES = ['Café with Zoë', 'It’s 100% done', 'Прогулка, then a cafe'];

  const searchNotes = (query, limit = 10) =>
    getJournalState()
      .queries.searchEntries({ query, limit })
      .map(({ note }) => note);

  beforeEach(() => {
    NOTES.forEach((note, index) =>
      getJournalState().saveEntry({ date: `2027-01-0${index + 1}`, mood: null, note }),
    );
  });

  test.each([
    ['CAFE', [NOTES[2], NOTES[0]]],
    [' zoe  café ', [NOTES[0]]],
    ['прогулка', [NOTES[2]]],
    ["it's", [NOTES[1]]],
    ['%', [NOTES[1]]],
    ['_', []],
  ])('for %j returns the notes with every term', (query, expectedNotes) => {
    expect(searchNotes(query)).toEqual(expectedNotes);
  });

  test('without a term returns the newest entries up to the limit', () => {
    expect(searchNotes('', 2)).toEqual([NOTES[2], NOTES[1]]);
  });
});
