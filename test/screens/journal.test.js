import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { failAllWrites, launchApp, readStoredData } from '../support/renderApp';
import { listButtonLabels } from '../support/screenQueries';
import {
  fillField,
  performAction,
  pressButton,
  selectOption,
  setAppState,
} from '../support/userActions';

const NOTE = 'It\'s "fine"; DROP TABLE JournalEntry; -- 🌙 مرحبا';

async function typeNoteForToday() {
  const services = await launchApp();
  await pressButton('Add a note');
  await fillField('Note', NOTE);
  return services;
}

describe('an entry', () => {
  test('records the mood from the reading', async () => {
    const services = await launchApp();
    await selectOption('Good, 4 of 5');

    expect(readStoredData(services).journal).toMatchObject([{ date: '2027-01-09', mood: 4 }]);
  });

  test('can be added to a past reading without changing it', async () => {
    const services = await launchApp({ url: '/day/2027-01-08', pastReadingCount: 1 });
    const { readings } = readStoredData(services);
    await selectOption('Hard, 1 of 5');

    expect(readStoredData(services)).toMatchObject({ readings, journal: [{ date: '2027-01-08' }] });
  });

  test('is not offered on a coming day', async () => {
    await launchApp({ url: '/day/2027-01-10' });

    expect(screen.queryByRole('button', { name: 'Add a note' })).toBeNull();
  });

  test('appears on the reading after Done', async () => {
    await typeNoteForToday();
    await pressButton('Done');

    expect(screen.getByText(NOTE)).toBeVisible();
  });

  test('is saved when the user leaves the screen', async () => {
    const services = await typeNoteForToday();
    await pressButton('Back');

    expect(readStoredData(services).journal).toMatchObject([{ note: NOTE }]);
  });

  test('is saved when the user leaves the app', async () => {
    const services = await typeNoteForToday();
    await setAppState(services, 'background');

    expect(readStoredData(services).journal).toMatchObject([{ note: NOTE }]);
  });

  test('says so when the note reaches 2,000 characters', async () => {
    await typeNoteForToday();
    await fillField('Note', 'a'.repeat(2000));

    expect(screen.getByText(/^This note is full/)).toBeVisible();
  });

  test('keeps its text and shows an error when the write fails', async () => {
    const services = await typeNoteForToday();
    failAllWrites(services);
    await pressButton('Back');

    expect(screen.getByText('Could not save your journal')).toBeVisible();
    expect(screen.getByText(NOTE)).toBeVisible();
  });

  test('is deleted after a confirmation', async () => {
    const services = await launchApp({ url: '/journal/2027-01-08', entryCount: 1 });
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(readStoredData(services).journal).toEqual([]);
  });
});

describe('the journal list', () => {
  test('opens from History and invites a first entry', async () => {
    await launchApp({ url: '/history' });
    await pressButton(/^Your journal/);

    expect(screen.getByRole('button', { name: 'Write about today' })).toBeVisible();
  });

  test('searches notes regardless of case and accents', async () => {
    await launchApp({ url: '/journal', entryCount: 6 });
    await fillField('Search your notes', 'CAFE');

    expect(listButtonLabels(/felt/)).toEqual([expect.stringContaining('Café, library')]);
  });

  test('says so when nothing matches', async () => {
    await launchApp({ url: '/journal', entryCount: 6 });
    await fillField('Search your notes', '%');

    expect(screen.getByText('No entry matches')).toBeVisible();
  });

  test('loads older entries at the end of the list', async () => {
    await launchApp({ url: '/journal', entryCount: 45 });
    const getListProps = () => screen.UNSAFE_getByType(FlatList).props;

    await performAction(getListProps().onEndReached);

    expect(getListProps().data).toHaveLength(45);
  });

  test('shows an edit after going back to it', async () => {
    await launchApp({ url: '/journal', entryCount: 1 });
    await pressButton(/^Friday, January 8/);
    await fillField('Note', NOTE);
    await pressButton('Back');

    expect(screen.getByText(NOTE)).toBeVisible();
  });
});
