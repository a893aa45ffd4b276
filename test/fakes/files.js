/** Records what is shared and which temporary files exist. `offerFile` sets what the user picks. */
export function createFakeFiles() {
  let offeredFile = null;

  const files = {
    sharedFiles: [],
    temporaryFileNames: [],

    async shareText(file) {
      files.temporaryFileNames.push(file.fileName);
      files.sharedFiles.push(file);
    },
    async captureImage(viewRef, { width, height }) {
      const fileName = `image-${width}x${height}.png`;
      files.temporaryFileNames.push(fileName);
      return fileName;
    },
    async shareImage(fileName) {
      files.sharedFiles.push({ fileName });
    },
    pickFile: async () => offeredFile,
    async removeTemporaryFiles() {
      files.temporaryFileNames = [];
    },

    offerFile(text, overrides) {
      const sizeBytes = Buffer.byteLength(text);
      offeredFile = { sizeBytes, readText: async () => text, ...overrides };
    },
  };
  return files;
}
