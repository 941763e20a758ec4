import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '@/lib/create-id';
import { StorageFullError } from '@/services/storage-full-error';

import { createFileStore } from './file-store';

/** The characters that java.net.URI accepts in the path of a file URI. */
const STRICT_FILE_URI = /^file:\/\/(?:[\w!$&'()*+,./:;=@~-]|%[0-9A-F]{2})+$/;

function createStore() {
  return createFileStore(new Directory(Paths.document, createId()));
}

function failNextWrite(message) {
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce({
    writeBytes: () => {
      throw new Error(message);
    },
    close: jest.fn(),
  });
}

afterEach(() => jest.restoreAllMocks());

test('replaces a longer file whole', async () => {
  const store = createStore();

  await store.writeFile('images/project/front.jpg', Uint8Array.of(1, 2, 3, 4));
  await store.writeFile('images/project/front.jpg', Uint8Array.of(5, 6));

  expect([...(await store.readBytes('images/project/front.jpg'))]).toEqual([5, 6]);
});

test('appends text as UTF-8 and bytes as they are', async () => {
  const store = createStore();

  await store.appendFile('exports/layout.svg', 'é');
  await store.appendFile('exports/layout.svg', Uint8Array.of(0xff));

  expect([...(await store.readBytes('exports/layout.svg'))]).toEqual([0xc3, 0xa9, 0xff]);
});

test('reads a file as base64', async () => {
  const store = createStore();

  await store.writeFile('note.txt', 'Oaktag');

  expect(await store.readBase64('note.txt')).toBe('T2FrdGFn');
});

test('copies into a directory that does not exist yet', async () => {
  const store = createStore();
  await store.writeFile('first/image.jpg', Uint8Array.of(1, 2, 3));

  await store.copyFile('first/image.jpg', 'second/image.jpg');

  expect(store.getFileSize('second/image.jpg')).toBe(3);
});

test('ignores the deletion of a missing file', async () => {
  await expect(createStore().deleteFile('image.jpg')).resolves.toBeUndefined();
});

test('deletes a file', async () => {
  const store = createStore();
  await store.writeFile('image.jpg', 'content');
  await store.deleteFile('image.jpg');

  expect(store.getFileSize('image.jpg')).toBeNull();
});

test('deletes the directories that a deletion leaves empty', async () => {
  const store = createStore();
  await store.writeFile('images/first/previews/front.jpg', 'content');
  await store.writeFile('images/second/front.jpg', 'content');

  await store.deleteFile('images/first/previews/front.jpg');

  expect(new Directory(store.getUri('images')).list().map(({ name }) => name)).toEqual(['second']);
});

test.each([
  ['images', ['images/a.jpg', 'images/project/b.jpg']],
  ['', ['images/a.jpg', 'images/project/b.jpg', 'other.txt']],
  ['missing', []],
])('lists the files below "%s" at any depth', async (directory, expected) => {
  const store = createStore();
  for (const path of ['images/a.jpg', 'images/project/b.jpg', 'other.txt']) {
    await store.writeFile(path, 'content');
  }

  expect((await store.listFiles(directory)).sort()).toEqual(expected);
});

describe.each([
  'Summer dress.pdf',
  '100% wool %20.pdf',
  'Size #12?.svg',
  'Block [v2] ^|{}.dxf',
  'Röckchen Выкройка 型紙 👗.pdf',
])('the file name %s', (name) => {
  const path = `exports/${name}`;

  test('survives writing and listing', async () => {
    const store = createStore();

    await store.writeFile(path, 'content');

    expect(await store.listFiles('exports')).toEqual([path]);
  });

  test('reaches native code as a strictly valid URI that decodes to it', () => {
    const { uri } = new File(createStore().getUri(path));

    expect(uri).toMatch(STRICT_FILE_URI);
    expect(decodeURIComponent(uri.split('/').at(-1))).toBe(name);
  });
});

describe('a failed write', () => {
  test("is a StorageFullError if Android's message names ENOSPC", async () => {
    failNextWrite('write failed: ENOSPC (No space left on device)');

    await expect(createStore().writeFile('a.jpg', 'content')).rejects.toThrow(StorageFullError);
  });

  test('is a StorageFullError in any language if little space is free', async () => {
    failNextWrite('Die Datei konnte nicht gesichert werden.');
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

    await expect(createStore().appendFile('a.svg', 'content')).rejects.toThrow(StorageFullError);
  });

  test('keeps any other error', async () => {
    failNextWrite('Permission denied');

    await expect(createStore().writeFile('a.jpg', 'content')).rejects.toThrow('Permission denied');
  });

  test('leaves no partial file', async () => {
    const store = createStore();
    failNextWrite('ENOSPC');

    await store.writeFile('a.jpg', 'content').catch(() => {});

    expect(store.getFileSize('a.jpg')).toBeNull();
  });
});
