import fc from 'fast-check';

import { createDraftPiece, createRectangle } from '@/testing/pieces';
import {
  createPickedFile,
  createRectifiedImage,
  createStorageServices,
  openNewProject,
  putDraftWithImage,
  reopenProject,
  savePieceWithImage,
  saveTextExport,
  writeBackupBytes,
} from '@/testing/storage';
import { describeLibrary, listOrphans } from '@/testing/storage-inspection';

import { createStores } from './stores';

const hasImageFile = ({ documentFiles }, image) => documentFiles.getFileSize(image.path) !== null;

describe('openProject', () => {
  test('it returns the same store until the project is closed', async () => {
    const { stores, projectId } = openNewProject();
    const store = stores.openProject(projectId);
    expect(stores.openProject(projectId)).toBe(store);
    await stores.closeProject();
    expect(stores.openProject(projectId)).not.toBe(store);
  });

  test('an unknown project is null', () => {
    expect(createStores(createStorageServices()).openProject('../unknown')).toBeNull();
  });

  test('it notifies no subscriber, so it can run during render', () => {
    const { services, projectId } = openNewProject();
    const stores = createStores(services);
    const listener = jest.fn();
    stores.library.subscribe(listener);
    stores.openProject(projectId);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a closed store cannot overwrite the changes of a newer one', async () => {
    const context = openNewProject();
    await context.stores.closeProject();
    context.stores
      .openProject(context.projectId)
      .getState()
      .saveDraft(createDraftPiece({ name: 'Back' }));
    expect(() => context.getState().saveDraft(createDraftPiece())).toThrow('Another store');
    expect(reopenProject(context).pieces).toMatchObject([{ name: 'Back' }]);
  });
});

describe('closeProject', () => {
  test('the image of a deleted piece is deleted with the undo history', async () => {
    const { services, stores, getState } = openNewProject();
    const piece = await savePieceWithImage(getState, 'Front');
    getState().deletePiece(piece.id);
    await stores.closeProject();
    expect(getState().canUndo).toBe(false);
    expect(hasImageFile(services, piece.image)).toBe(false);
  });

  test('an image stays while a copy of the deleted piece uses it', async () => {
    const { services, stores, getState } = openNewProject();
    const piece = await savePieceWithImage(getState, 'Front');
    const copy = getState().duplicatePiece(piece.id);
    getState().deletePiece(piece.id);
    await stores.closeProject();
    expect(hasImageFile(services, copy.image)).toBe(true);
  });

  test('a redrawn thumbnail does not advance updatedAt', async () => {
    const { stores, getState } = openNewProject();
    getState().saveDraft(createDraftPiece());
    const { updatedAt } = getState().project;
    await stores.closeProject();
    expect(stores.library.getState().projects).toMatchObject([
      { updatedAt, thumbnailPath: expect.any(String) },
    ]);
  });

  test('a changed layout gets a thumbnail with a new name', async () => {
    const { stores, getState, projectId } = openNewProject();
    const getProject = () => stores.library.getState().projects[0];
    getState().saveDraft(createDraftPiece());
    await stores.closeProject();
    stores.openProject(projectId).getState().saveDraft(createDraftPiece());
    const { thumbnailPath } = getProject();

    await stores.closeProject();

    expect(getProject().thumbnailPath).not.toBe(thumbnailPath);
  });

  test('an emptied project has no thumbnail', async () => {
    const { stores, getState, projectId } = openNewProject();
    const { id } = getState().saveDraft(createDraftPiece());
    await stores.closeProject();
    stores.openProject(projectId).getState().deletePiece(id);
    await stores.closeProject();
    expect(stores.library.getState().projects[0].thumbnailPath).toBeNull();
  });
});

describe('repairLibrary', () => {
  test('it keeps the images of the undo history and of a capture in progress', async () => {
    const { services, stores, getState } = openNewProject();
    const piece = await savePieceWithImage(getState, 'Front');
    getState().deletePiece(piece.id);
    const capturedImage = await getState().writePieceImage(createRectifiedImage());
    await stores.repairLibrary();
    expect(hasImageFile(services, piece.image)).toBe(true);
    expect(hasImageFile(services, capturedImage)).toBe(true);
  });

  function scheduleFileOperations(scheduler, { documentFiles, cacheFiles }) {
    for (const files of [documentFiles, cacheFiles]) {
      for (const method of ['writeFile', 'appendFile', 'copyFile', 'deleteFile', 'listFiles']) {
        files[method] = scheduler.scheduleFunction(files[method]);
      }
    }
  }

  test('it loses nothing, however it interleaves with the user’s work', async () => {
    const property = fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const context = openNewProject();
      const { services, stores, projectId } = context;
      await savePieceWithImage(context.getState, 'Front');
      const backup = createPickedFile(await writeBackupBytes(context));
      scheduleFileOperations(scheduler, services);
      const getState = () => stores.openProject(projectId).getState();
      const tasks = [
        stores.repairLibrary,
        stores.repairLibrary,
        () => stores.library.getState().duplicateProject(projectId),
        () => stores.library.getState().restoreBackup(backup),
        () => savePieceWithImage(getState, 'Back'),
        () => saveTextExport(getState),
      ];

      const closing = stores.closeProject();
      const results = tasks.map((task) => scheduler.schedule(Promise.resolve()).then(task));
      await scheduler.waitFor(Promise.all([closing, ...results]));

      const { projects } = await describeLibrary(services);
      const piece = expect.objectContaining({ image: expect.anything() });
      expect(projects).toMatchObject([
        { pieces: [piece, piece], exportFiles: [btoa('<svg></svg>')] },
        { pieces: expect.arrayContaining([piece]), unreadablePieceCount: 0 },
        { pieces: expect.arrayContaining([piece]), unreadablePieceCount: 0 },
      ]);
    });
    await fc.assert(property);
  });
});

describe('random action sequences', () => {
  const withItem = (field, action) => (context, value) => {
    const items = context.getState()[field];
    return items.length > 0 && action(context.getState(), items[value % items.length], value);
  };
  const withPiece = (action) => withItem('pieces', action);
  const withDraft = (action) => withItem('drafts', action);

  const ACTIONS = {
    capture: ({ getState }, value) => putDraftWithImage(getState, `Draft ${value}`, value),
    captureAndSave: ({ getState }, value) => savePieceWithImage(getState, `Piece ${value}`, value),
    startEdit: withPiece((state, { id, image }) => state.putDraft(createDraftPiece({ id, image }))),
    saveDraft: withDraft((state, draft, value) =>
      state.saveDraft({ ...draft, keepImage: value > 30 }),
    ),
    discardDraft: withDraft((state, { id }) => state.discardDraft(id)),
    place: withPiece((state, { id }, value) =>
      state.placePiece(id, { posX: value / 7, posY: -value, rotationDeg: value * 11 }),
    ),
    rename: withPiece((state, { id }, value) => state.renamePiece(id, `Name ${value}`)),
    reorder: withPiece((state, { id }, value) => state.reorderPiece(id, value % 5)),
    toggleImage: withPiece((state, { id, showImage }) => state.setImageVisibility(id, !showImage)),
    reshape: withPiece((state, piece, value) =>
      state.updatePieceShape(piece.id, { ...piece, outline: createRectangle(50 + value, 90) }),
    ),
    duplicatePiece: withPiece((state, { id }) => state.duplicatePiece(id)),
    deletePiece: withPiece((state, { id }) => state.deletePiece(id)),
    undo: ({ getState }) => getState().undo(),
    redo: ({ getState }) => getState().redo(),
    export: ({ getState }) => saveTextExport(getState),
    duplicateProject: ({ stores, projectId }) =>
      stores.library.getState().duplicateProject(projectId),
    closeProject: ({ stores }) => stores.closeProject(),
    repairLibrary: ({ stores }) => stores.repairLibrary(),
  };

  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(99));
  const sequences = fc.array(step, { maxLength: 40, size: 'max' });

  async function runSequence(steps) {
    const { services, stores, projectId } = openNewProject();
    const getState = () => stores.openProject(projectId).getState();
    for (const [name, value] of steps) await ACTIONS[name]({ stores, projectId, getState }, value);
    return { services, stores };
  }

  test('the state after a restart equals the state before it', async () => {
    const property = fc.asyncProperty(sequences, async (steps) => {
      const { services, stores } = await runSequence(steps);
      const expectedLibrary = await describeLibrary(services, stores);
      await createStores(services).repairLibrary();
      expect(await describeLibrary(services)).toEqual(expectedLibrary);
    });
    await fc.assert(property);
  });

  test('closing the project leaves no orphan', async () => {
    const property = fc.asyncProperty(sequences, async (steps) => {
      const { services, stores } = await runSequence(steps);
      await stores.closeProject();
      expect(await listOrphans(services)).toEqual([]);
    });
    await fc.assert(property);
  });
});
