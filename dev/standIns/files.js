import { getDocumentAsync } from 'expo-document-picker';
import { toPng } from 'html-to-image';

function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Stands in for the share sheet with a download, and for the document picker with a file input. */
export const browserFiles = {
  async shareText({ fileName, text, mimeType }) {
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
  },

  captureImage: (viewRef, { width, height }) =>
    toPng(viewRef.current, { canvasWidth: width, canvasHeight: height, pixelRatio: 1 }),

  async shareImage(uri) {
    downloadFile(uri, 'ownsky.png');
  },

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) {
      return null;
    }
    const [{ file }] = assets;
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async removeTemporaryFiles() {},
};
