import { fireEvent, screen } from '@testing-library/react-native';
import { NATAL_BODIES, SIGNS } from '../../engine/zodiac';
import { launchApp, readStoredData, relaunchApp, throwInjectedError } from '../support/renderApp';
import { listTexts, readScreenText } from '../support/screenQueries';
import { deleteAllData, openLink, performAction, pressButton } from '../support/userActions';

async function shareToday() {
  await pressButton('Share this day');
  await performAction(() => fireEvent(screen.getByTestId('share-card-emblem'), 'loadEnd'));
}

test('one button hands a 9:16 image to the share sheet', async () => {
  const { files } = await launchApp();
  await shareToday();

  expect(files.sharedFiles).toEqual([{ fileName: 'image-1080x1920.png' }]);
});

test('the image shows the reading', async () => {
  const services = await launchApp();
  await shareToday();

  const { toneWord, doItems, avoidItems } = readStoredData(services).readings[0];
  expect(listTexts()).toEqual(expect.arrayContaining([toneWord, ...doItems, ...avoidItems]));
});

test('the image shows no name, birth data or natal placement', async () => {
  const privateWords = [
    'Sample',
    '1990',
    'New York',
    'house',
    'Ascendant',
    ...NATAL_BODIES,
    ...SIGNS,
  ];
  await launchApp();
  await shareToday();

  expect(readScreenText()).not.toMatch(new RegExp(`\\b(${privateWords.join('|')})\\b`));
});

test('a failed capture shows an error, and the button tries again', async () => {
  const { files } = await launchApp();
  jest.spyOn(files, 'captureImage').mockImplementationOnce(throwInjectedError);
  await shareToday();
  expect(screen.getByText('Could not share the image. Try again.')).toBeVisible();

  await pressButton('Share image');
  expect(files.sharedFiles).toHaveLength(1);
});

test('the temporary file stays until the next launch', async () => {
  const services = await launchApp();
  await shareToday();
  await pressButton('Back');
  expect(services.files.temporaryFileNames).toHaveLength(1);

  await relaunchApp(services);
  expect(services.files.temporaryFileNames).toEqual([]);
});

test('Delete all data removes the temporary file', async () => {
  const { files } = await launchApp();
  await shareToday();
  await openLink('/settings');
  await deleteAllData();

  expect(files.temporaryFileNames).toEqual([]);
});
