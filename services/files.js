/** Every copy of user data that these functions leave is in one cache directory. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
const PICKED_FILE_NAME = 'picked-file';

function getTemporaryDirectory() {
  return new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
}

/** Creates the temporary directory if needed, and returns a reference to `fileName` in it. */
function prepareTemporaryFile(fileName) {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

/** Leaves the file in place, because the receiving app can read it after the sheet has closed. */
async function shareText({ fileName, text, mimeType }) {
  const file = prepareTemporaryFile(fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Renders the view as a PNG of `width` by `height` pixels and returns its URI. */
async function captureImage(viewRef, { width, height }) {
  // view-shot measures in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  // The 'tmpfile' result would be outside our directory, and on Android possibly on shared storage.
  const base64 = await captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
  // Image caches by URI, so each capture has its own name.
  const file = prepareTemporaryFile(`ownsky-${Date.now()}.png`);
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

async function shareImage(uri) {
  await shareAsync(uri, { mimeType: 'image/png' });
}

/** iOS has already copied the document into the app's inbox, where it would otherwise stay. */
async function importIosDocument({ uri, size }) {
  const file = prepareTemporaryFile(PICKED_FILE_NAME);
  await new File(uri).move(file, { overwrite: true });
  return { file, sizeBytes: size };
}

/** Android returns the user's own document. It is copied only when its provider gives no size. */
async function importAndroidDocument({ uri, size }) {
  if (size > 0) {
    return { file: new File(uri), sizeBytes: size };
  }
  const file = prepareTemporaryFile(PICKED_FILE_NAME);
  // File.copy stops at the source's reported length, which is 0 for a streamed document.
  await copyAsync({ from: uri, to: file.uri });
  return { file, sizeBytes: file.size };
}

/** Returns the picked file without loading its content, or null when the picker is canceled. */
async function pickFile() {
  // Mail and cloud apps label JSON with other types, which a type filter would disable.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (canceled) {
    return null;
  }
  const [asset] = assets;
  const importDocument = Platform.OS === 'ios' ? importIosDocument : importAndroidDocument;
  const { file, sizeBytes } = await importDocument(asset);
  return { sizeBytes, readText: () => file.text() };
}

async function removeTemporaryFiles() {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export function createFiles() {
  return { shareText, captureImage, shareImage, pickFile, removeTemporaryFiles };
}
