import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createFiles } from '../files';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BACKUP = { fileName: 'backup.json', text: '{"note":"é 🌙"}', mimeType: 'application/json' };
const BACKUP_SIZE_BYTES = 18;
const IMAGE_SIZE = { width: 1080, height: 1920 };
const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';
const viewRef = { current: {} };
const files = createFiles();

/** Makes the picker return a document with the backup's text, and returns that document. */
function mockPickedDocument(assetOverrides = {}) {
  const document = new File(Paths.document, 'picked.json');
  document.write(BACKUP.text);
  const asset = { uri: document.uri, name: 'My backup.json', size: document.size };
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...asset, ...assetOverrides }],
  });
  return document;
}

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  captureRef.mockResolvedValue(PNG_SIGNATURE_BASE64);
  copyAsync.mockImplementation(({ from, to }) => new File(from).copy(new File(to)));
  await files.removeTemporaryFiles();
});

describe('shareText', () => {
  test('shares a file with the given name and type', async () => {
    await files.shareText(BACKUP);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
      mimeType: 'application/json',
    });
  });

  test('leaves the text readable after the share sheet closes', async () => {
    await files.shareText(BACKUP);

    expect(await getSharedFile().text()).toBe(BACKUP.text);
  });

  test('replaces an earlier file of the same name', async () => {
    await files.shareText(BACKUP);

    await files.shareText({ ...BACKUP, text: '{}' });

    expect(await getSharedFile().text()).toBe('{}');
  });
});

describe('captureImage', () => {
  test.each([
    ['ios', { width: 360, height: 640 }],
    ['android', { width: 1080, height: 1920 }],
  ])('on %s, requests %j on a screen of 3 pixels per point', async (platform, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await files.captureImage(viewRef, IMAGE_SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(viewRef, expect.objectContaining(expectedSize));
  });

  test('returns the URI of the decoded image', async () => {
    const uri = await files.captureImage(viewRef, IMAGE_SIZE);

    expect(await new File(uri).base64()).toBe(PNG_SIGNATURE_BASE64);
  });

  test('gives a later capture another URI', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(1000);
    const firstUri = await files.captureImage(viewRef, IMAGE_SIZE);
    Date.now.mockReturnValue(2000);

    expect(await files.captureImage(viewRef, IMAGE_SIZE)).not.toBe(firstUri);
  });
});

describe('shareImage', () => {
  test('shares the URI as a PNG', async () => {
    await files.shareImage('file:///image.png');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///image.png', { mimeType: 'image/png' });
  });
});

describe('pickFile', () => {
  test('offers files of every type, without a copy in the library cache', async () => {
    mockPickedDocument();

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('returns null when the picker is canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('returns the size without reading the text', async () => {
    mockPickedDocument({ size: 30_000_000 });
    const readText = jest.spyOn(File.prototype, 'text');

    const pickedFile = await files.pickFile();

    expect(pickedFile).toMatchObject({ sizeBytes: 30_000_000 });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reads the text on request', async () => {
    mockPickedDocument();

    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe(BACKUP.text);
  });

  test('reads the second of two picked documents', async () => {
    mockPickedDocument();
    await files.pickFile();
    mockPickedDocument().write('{}');

    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe('{}');
  });

  test.each([null, undefined, 0])('measures an Android document of size %s', async (size) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockPickedDocument({ size });

    expect((await files.pickFile()).sizeBytes).toBe(BACKUP_SIZE_BYTES);
  });
});

describe('removeTemporaryFiles', () => {
  test('removes the shared, captured and picked files of an earlier launch', async () => {
    mockPickedDocument({ size: null });
    await files.pickFile();
    await files.shareText(BACKUP);
    await files.captureImage(viewRef, IMAGE_SIZE);

    await createFiles().removeTemporaryFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('leaves no inbox copy of a document picked on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const inboxCopy = mockPickedDocument();
    await files.pickFile();

    await files.removeTemporaryFiles();

    expect(inboxCopy.exists).toBe(false);
  });

  test.each([BACKUP_SIZE_BYTES, null])('keeps an Android original of size %s', async (size) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const original = mockPickedDocument({ size });
    await files.pickFile();

    await files.removeTemporaryFiles();

    expect(original.exists).toBe(true);
  });

  test('resolves when there is nothing to remove', async () => {
    await expect(files.removeTemporaryFiles()).resolves.toBeUndefined();
  });
});
