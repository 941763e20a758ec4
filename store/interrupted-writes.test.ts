import { StorageFullError } from '@/services/storage-full-error';
import { createDraftPiece, createRectangle } from '@/testing/pieces';
import {
  createPickedFile,
  dumpStorage,
  loadStorage,
  openNewProject,
  putDraftWithImage,
  savePieceWithImage,
  saveTextExport,
  writeBackupBytes,
} from '@/testing/storage';
import { injectFault } from '@/testing/storage-faults';
import { describeLibrary, listOrphans } from '@/testing/storage-inspection';

import { createStores } from './stores';

const OPERATIONS = {
  'creating a project': ({ library }) => library.createProject({ name: 'Skirt', units: 'in' }),
  'renaming a project': ({ library }) =>
    library.updateProject(projectId, { name: 'Top', units: 'mm' }),
  'duplicating a project': ({ library }) => library.duplicateProject(projectId),
  'deleting a project': ({ library }) => library.deleteProject(projectId),
  'writing a backup': ({ library }) => library.writeBackup(projectId),
  'restoring a backup': ({ library }) => library.restoreBackup(createPickedFile(backupBytes)),
  'starting a draft': ({ getState }) => getState().putDraft(createDraftPiece({ outline: [] })),
  'changing a draft': ({ getState }) => getState().putDraft({ ...getState().drafts[0], marks: [] }),
  'discarding a draft': ({ getState }) => getState().discardDraft(getState().drafts[0].id),
  'saving a new piece': ({ getState }) => getState().saveDraft(getState().drafts[0]),
  'saving an edited piece': ({ getState }) => {
    const outline = createRectangle(200, 300).map(({ x, y }) => ({ x: x + 40, y }));
    getState().saveDraft({ ...getState().pieces[0], outline, keepImage: false });
  },
  'moving a piece': ({ getState }) =>
    getState().placePiece(getState().pieces[0].id, { posX: 5, posY: 6, rotationDeg: 90 }),
  'duplicating a piece': ({ getState }) => getState().duplicatePiece(getState().pieces[0].id),
  'deleting a piece': ({ getState }) => getState().deletePiece(getState().pieces[0].id),
  exporting: ({ getState }) => saveTextExport(getState),
};

const COMPOUND_OPERATIONS = {
  'capturing an image': ({ getState }) => putDraftWithImage(getState, 'Collar', 4),
};

let projectId;
let initialDump;
let initialLibrary;
let backupBytes;

beforeAll(async () => {
  const context = openNewProject();
  await savePieceWithImage(context.getState, 'Front', 1);
  await savePieceWithImage(context.getState, 'Back', 2);
  await putDraftWithImage(context.getState, 'Sleeve', 3);
  await saveTextExport(context.getState);
  await context.stores.closeProject();
  projectId = context.projectId;
  initialDump = await dumpStorage(context.services);
  initialLibrary = await describeLibrary(context.services);
  backupBytes = await writeBackupBytes(context);
});

async function runWithFault(operation, mode, faultIndex) {
  const services = await loadStorage(initialDump);
  const faultyServices = injectFault(services, mode, faultIndex);
  const stores = createStores(faultyServices);
  const { getState } = stores.openProject(projectId);
  let hasFailed = false;
  try {
    await operation({ library: stores.library.getState(), getState });
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    hasFailed = true;
  }
  const dump = await dumpStorage(services);
  const libraryInMemory = await describeLibrary(services, stores);
  await stores.closeProject();
  return { services, hasFailed, dump, libraryInMemory, writeCount: faultyServices.getWriteCount() };
}

/** Runs `operation` and closes the project, once without a fault and once for each write. */
async function runWithEachFault(operation, mode) {
  const { libraryInMemory: finalLibrary, writeCount } = await runWithFault(
    operation,
    mode,
    Infinity,
  );
  const runs = [];
  for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
    runs.push(await runWithFault(operation, mode, faultIndex));
  }
  expect(writeCount).toBeGreaterThan(0);
  return { runs, finalLibrary };
}

describe.each(['kill', 'single failure', 'full disk'])('after a %s at any write', (mode) => {
  const cases = Object.entries({ ...OPERATIONS, ...COMPOUND_OPERATIONS });

  test.each(cases)('%s has happened entirely or not at all', async (_name, operation) => {
    const { runs, finalLibrary } = await runWithEachFault(operation, mode);
    for (const { services, hasFailed, libraryInMemory } of runs) {
      await createStores(services).repairLibrary();
      const expectedLibrary = hasFailed ? initialLibrary : finalLibrary;
      expect(libraryInMemory).toEqual(expectedLibrary);
      // A killed app reports no result, so either outcome is correct.
      const validLibraries = mode === 'kill' ? [expectedLibrary, finalLibrary] : [expectedLibrary];
      expect(validLibraries).toContainEqual(await describeLibrary(services));
    }
  });

  test.each(cases)('%s leaves no orphan past the next launch', async (_name, operation) => {
    const { runs } = await runWithEachFault(operation, mode);
    for (const { services } of runs) {
      await createStores(services).repairLibrary();
      expect(await listOrphans(services)).toEqual([]);
    }
  });

  test('the next launch has the thumbnail of the stored layout', async () => {
    const readThumbnail = async ({ services }) => {
      const stores = createStores(services);
      await stores.repairLibrary();
      return services.documentFiles.readBase64(stores.library.getState().projects[0].thumbnailPath);
    };
    const operation = OPERATIONS['moving a piece'];
    const initialThumbnail = await readThumbnail({ services: await loadStorage(initialDump) });
    const finalThumbnail = await readThumbnail(await runWithFault(operation, mode, Infinity));

    for (const run of (await runWithEachFault(operation, mode)).runs) {
      expect(await readThumbnail(run)).toBe(run.hasFailed ? initialThumbnail : finalThumbnail);
    }
  });

  test('a free export is counted only if its file was kept', async () => {
    const { runs } = await runWithEachFault(OPERATIONS.exporting, mode);
    for (const { services, hasFailed } of runs) {
      const { freeExportsUsed } = createStores(services).settings.getState().settings;
      expect(freeExportsUsed).toBe(hasFailed ? 1 : 2);
    }
  });
});

test.each(Object.entries(OPERATIONS))(
  '%s leaves storage as it was if a write fails',
  async (_name, operation) => {
    const { runs } = await runWithEachFault(operation, 'single failure');
    for (const { dump } of runs.filter(({ hasFailed }) => hasFailed)) {
      expect(dump).toEqual(initialDump);
    }
  },
);
