import { createMemoryFileStore } from '@/dev/storage/memory-file-store';
import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';
import { createStores } from '@/store/stores';

import { createDraftPiece, createLine, createMark } from './pieces';

export function createStorageServices() {
  return {
    keyValueStorage: createMemoryKeyValueStorage(),
    documentFiles: createMemoryFileStore(),
    cacheFiles: createMemoryFileStore(),
  };
}

/** Returns bytes with a JPEG signature that differ for each `marker`. */
export function createJpegBytes(marker) {
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, marker, 0xff, 0xd9);
}

export function createRectifiedImage(marker = 1) {
  return {
    jpegBytes: createJpegBytes(marker),
    previewJpegBytes: createJpegBytes(marker + 100),
    widthPx: 800,
    heightPx: 1200,
    imageToPlane: [0.25, 0, 0, 0.25, -100, -150],
  };
}

export function createPickedFile(bytes) {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Creates and opens a project. `getState` returns the state of its store. */
export function openNewProject(
  services = createStorageServices(),
  stores = createStores(services),
) {
  const { id } = stores.library.getState().createProject({ name: 'Bodice', units: 'cm' });
  return { services, stores, projectId: id, getState: stores.openProject(id).getState };
}

/** Returns the project's state as the next launch would read it. */
export function reopenProject({ services, projectId }) {
  return createStores(services).openProject(projectId).getState();
}

export async function putDraftWithImage(getState, name, marker = 1) {
  const image = await getState().writePieceImage(createRectifiedImage(marker));
  const lines = [createLine({ id: `${name} seam` })];
  const marks = [createMark({ id: `${name} drill hole` })];
  const draft = createDraftPiece({ name, image, lines, marks });
  getState().putDraft(draft);
  return draft;
}

export async function savePieceWithImage(getState, name, marker = 1) {
  return getState().saveDraft(await putDraftWithImage(getState, name, marker));
}

export function saveTextExport(getState, overrides = {}) {
  const request = { format: 'svg', includeImages: false, fileName: 'Bodice.svg' };
  return getState().saveExport(
    { ...request, usesFreeExport: true, ...overrides },
    async (appendOutput) => {
      await appendOutput('<svg>');
      await appendOutput('</svg>');
    },
  );
}

export async function writeBackupBytes({ services, stores, projectId }) {
  const { filePath } = await stores.library.getState().writeBackup(projectId);
  return services.cacheFiles.readBytes(filePath);
}

async function dumpFiles(files) {
  const paths = [...(await files.listFiles('projects')), ...(await files.listFiles('backups'))];
  const entries = paths.map(async (path) => [path, await files.readBase64(path)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns every key with its text, and every file with its base64 content. */
export async function dumpStorage({ keyValueStorage, documentFiles, cacheFiles }) {
  const keys = await keyValueStorage.listKeys();
  return {
    records: Object.fromEntries(keys.map((key) => [key, keyValueStorage.getString(key)])),
    documentFiles: await dumpFiles(documentFiles),
    cacheFiles: await dumpFiles(cacheFiles),
  };
}

/** Returns new services that hold the result of `dumpStorage`. */
export async function loadStorage(dump) {
  const services = createStorageServices();
  for (const [key, text] of Object.entries(dump.records)) {
    services.keyValueStorage.setString(key, text);
  }
  for (const storeName of ['documentFiles', 'cacheFiles']) {
    for (const [path, base64] of Object.entries(dump[storeName])) {
      await services[storeName].writeFile(path, Buffer.from(base64, 'base64'));
    }
  }
  return services;
}
