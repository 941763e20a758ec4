import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from './file-picker';

jest.mock('expo-document-picker');

let deleteFile;

beforeEach(() => {
  const source = new File(Paths.document, 'backup.zip');
  source.write(Uint8Array.of(0, 1, 2, 3, 4, 5));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: source.uri, size: 6 }] });
  // Unlike a real file system, Expo's mock cannot read from the handle of an unlinked file.
  deleteFile = jest.spyOn(File.prototype, 'delete').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('resolves to null if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('reports the size without copying the file', async () => {
  const copyFile = jest.spyOn(File.prototype, 'copy');

  expect((await filePicker.pickFile()).sizeBytes).toBe(6);
  expect(copyFile).not.toHaveBeenCalled();
});

test('reads ranges in any order, up to the end of the file', async () => {
  const file = await filePicker.pickFile();

  expect([...(await file.readRange(4, 10))]).toEqual([4, 5]);
  expect([...(await file.readRange(1, 2))]).toEqual([1, 2]);
});

test('reads from a provider whose stream copies as an empty file', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => target.create());

  const file = await filePicker.pickFile();

  expect([...(await file.readRange(1, 2))]).toEqual([1, 2]);
});

test("unlinks its own copy and never the user's file", async () => {
  await (await filePicker.pickFile()).readRange(0, 1);

  expect(deleteFile.mock.contexts.map(({ uri }) => uri)).toEqual([
    expect.stringContaining(Paths.cache.uri),
  ]);
});
