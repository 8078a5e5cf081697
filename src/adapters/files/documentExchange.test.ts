import { copyFileSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { createTemporaryDirectory } from '../../../test/support/createTemporaryDirectory';
import { diskNativeFs } from '../../../test/support/diskNativeFs';
import { documentExchange } from './documentExchange';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../test/support/diskNativeFs').diskNativeFs,
);
jest.mock('react-native-zip-archive', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { allFiles: '*/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const BYTES = [0xef, 0xbb, 0xbf, 0x00, 0xfc];
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const DOCUMENT = { fileName: 'My points.gpx', mimeType: 'application/gpx+xml', text: 'Flüelen ⚓' };

const listTemporaryFiles = () => readdirSync(diskNativeFs.CachesDirectoryPath);

function offerDocument(reportedSizeBytes: number | null): void {
  const path = `${diskNativeFs.CachesDirectoryPath}/Törn 1.gpx`;
  writeFileSync(path, Uint8Array.from(BYTES));
  (pick as jest.Mock).mockResolvedValue([
    { uri: pathToFileURL(path).href, size: reportedSizeBytes },
  ]);
  (keepLocalCopy as jest.Mock).mockImplementation(async () => {
    const copyPath = `${mkdtempSync(`${diskNativeFs.CachesDirectoryPath}/copy`)}/import`;
    copyFileSync(path, copyPath);
    return [{ status: 'success', localUri: pathToFileURL(copyPath).href }];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  diskNativeFs.CachesDirectoryPath = createTemporaryDirectory();
});

test('a document at the size limit is read byte for byte', async () => {
  offerDocument(BYTES.length);
  const result = await documentExchange.pickDocument(BYTES.length);
  expect(result.status === 'picked' && [...result.bytes]).toEqual(BYTES);
});

test.each([BYTES.length, null])(
  'a larger document of reported size %s is not read',
  async (size) => {
    offerDocument(size);
    expect(await documentExchange.pickDocument(BYTES.length - 1)).toEqual({ status: 'too_large' });
    expect(diskNativeFs.readFile).not.toHaveBeenCalled();
  },
);

test.each([1, 100])('no copy remains on iOS with maxSizeBytes %i', async (maxSizeBytes) => {
  offerDocument(BYTES.length);
  await documentExchange.pickDocument(maxSizeBytes);
  expect(listTemporaryFiles()).toEqual([]);
});

test('the original remains on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  offerDocument(BYTES.length);
  await documentExchange.pickDocument(100);
  expect(listTemporaryFiles()).toEqual(['Törn 1.gpx']);
});

test('closing the open dialog is a cancellation', async () => {
  (pick as jest.Mock).mockRejectedValue(CANCELLATION);
  expect(await documentExchange.pickDocument(100)).toEqual({ status: 'cancelled' });
});

test('the save dialog receives the text as UTF-8', async () => {
  let savedText;
  (saveDocuments as jest.Mock).mockImplementation(async ({ sourceUris }) => {
    savedText = readFileSync(fileURLToPath(sourceUris[0]), 'utf8');
    return [{ error: null }];
  });
  expect(await documentExchange.saveDocument(DOCUMENT)).toBe('saved');
  expect(savedText).toBe(DOCUMENT.text);
});

test('closing the save dialog leaves no copy', async () => {
  (saveDocuments as jest.Mock).mockRejectedValue(CANCELLATION);
  expect(await documentExchange.saveDocument(DOCUMENT)).toBe('cancelled');
  expect(listTemporaryFiles()).toEqual([]);
});

test('a write error in the result rejects', async () => {
  (saveDocuments as jest.Mock).mockResolvedValue([{ error: 'No space left' }]);
  await expect(documentExchange.saveDocument(DOCUMENT)).rejects.toThrow('No space left');
});
