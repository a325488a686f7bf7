export function createFakeFileGateway() {
  let selectedBytes;
  return {
    sharePdf: jest.fn(async () => undefined),
    shareJson: jest.fn(async () => undefined),
    deleteTemporaryFiles: jest.fn(),
    async pickFile(maxByteCount) {
      if (!selectedBytes) return { status: 'canceled' };
      if (selectedBytes.length > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', bytes: selectedBytes };
    },
    /** Sets the content of the file that the user picks. */
    selectFile(content) {
      selectedBytes = Buffer.from(content);
    },
  };
}
