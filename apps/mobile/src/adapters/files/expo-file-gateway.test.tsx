import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExpoFileGateway } from './expo-file-gateway';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const gateway = createExpoFileGateway();

function createCacheFile(directoryName, content) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'generated');
  file.create();
  file.write(content);
  return file;
}

function selectFile(content) {
  const file = createCacheFile('DocumentPicker', content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => createCacheFile('Print', `PDF ${html}`));
});
afterEach(() => Paths.cache.list().forEach((item) => item.delete()));

it('shares the printed PDF under fileName', async () => {
  await gateway.sharePdf('report.pdf', '<p>Report</p>');
  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('PDF <p>Report</p>');
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
});

it('prints independently of the system font scale', async () => {
  await gateway.sharePdf('report.pdf', '<p>Report</p>');
  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

it('shares the latest JSON when fileName repeats', async () => {
  await gateway.shareJson('diary.json', '["first and longer"]');
  await gateway.shareJson('diary.json', '["č"]');
  expect(await getSharedFile().text()).toBe('["č"]');
});

it('returns the bytes of a file of maxByteCount', async () => {
  selectFile('[1]');
  const { bytes } = await gateway.pickFile(3);
  expect(Buffer.from(bytes).toString()).toBe('[1]');
});

it('rejects a file above maxByteCount', async () => {
  selectFile('[10]');
  expect(await gateway.pickFile(3)).toEqual({ status: 'tooLarge' });
});

it.each(['[1]', '[10]'])('deletes the cached copy of the picked file %s', async (content) => {
  const cachedCopy = selectFile(content);
  await gateway.pickFile(3);
  expect(cachedCopy.exists).toBe(false);
});

it('reports a canceled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await gateway.pickFile(3)).toEqual({ status: 'canceled' });
});

it('deletes exports and the files of interrupted runs, and nothing else', async () => {
  await gateway.shareJson('diary.json', '[]');
  for (const directoryName of ['Print', 'DocumentPicker', 'images'])
    createCacheFile(directoryName, 'x');
  gateway.deleteTemporaryFiles();
  expect(Paths.cache.list().map((item) => item.name)).toEqual(['images']);
});

it('accepts a deletion before any export', () => {
  expect(gateway.deleteTemporaryFiles).not.toThrow();
});
