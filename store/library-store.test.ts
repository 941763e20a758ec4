import { UserFacingError } from '@/lib/user-facing-error';
import { createDraftPiece } from '@/testing/pieces';
import {
  createPickedFile,
  createStorageServices,
  dumpStorage,
  openNewProject,
  putDraftWithImage,
  savePieceWithImage,
  saveTextExport,
  writeBackupBytes,
} from '@/testing/storage';
import { describeLibrary, describeProject } from '@/testing/storage-inspection';

import { createStores } from './stores';

const getNames = (stores) => stores.library.getState().projects.map(({ name }) => name);

describe('the project list', () => {
  test('a new installation is empty', () => {
    const { library } = createStores(createStorageServices());
    expect(library.getState()).toMatchObject({ projects: [], unreadableProjectCount: 0 });
  });

  test('an edit moves its project to the top, with its piece count', () => {
    const { stores, getState } = openNewProject();
    stores.library.getState().createProject({ name: 'Skirt', units: 'in' });
    getState().saveDraft(createDraftPiece());
    expect(stores.library.getState().projects).toMatchObject([
      { name: 'Bodice', pieceCount: 1 },
      { name: 'Skirt', pieceCount: 0 },
    ]);
  });

  test('a launch reads no geometry', () => {
    const { services, getState } = openNewProject();
    getState().saveDraft(createDraftPiece());
    const getString = jest.spyOn(services.keyValueStorage, 'getString');
    createStores(services);
    expect(getString).not.toHaveBeenCalledWith(expect.stringContaining('/pieces/'));
  });

  test('a name of 61 characters is refused', () => {
    const { createProject } = createStores(createStorageServices()).library.getState();
    expect(() => createProject({ name: 'a'.repeat(61), units: 'cm' })).toThrow(UserFacingError);
  });

  test('a rename reaches the open project', () => {
    const { stores, getState, projectId } = openNewProject();
    stores.library.getState().updateProject(projectId, { name: ' Top ', units: 'in' });
    expect(getState().project).toMatchObject({ name: 'Top', units: 'in' });
  });
});

describe('duplicateProject', () => {
  test('the copy is whole even if the original is deleted at once', async () => {
    const { services, stores, getState, projectId } = openNewProject();
    await savePieceWithImage(getState, 'Front');
    const original = await describeProject(services, getState());

    const { duplicateProject, deleteProject } = stores.library.getState();
    await Promise.all([duplicateProject(projectId), deleteProject(projectId)]);

    const { projects } = await describeLibrary(services);
    expect(projects).toEqual([{ ...original, name: 'Bodice copy' }]);
  });

  test('an image that two pieces share is copied once', async () => {
    const { services, stores, getState, projectId } = openNewProject();
    getState().duplicatePiece((await savePieceWithImage(getState, 'Front')).id);
    const copyFile = jest.spyOn(services.documentFiles, 'copyFile');
    await stores.library.getState().duplicateProject(projectId);
    expect(copyFile).toHaveBeenCalledTimes(2);
  });
});

describe.each(['duplicateProject', 'writeBackup'])('the omissions of %s', (action) => {
  const runAction = ({ stores, projectId }) => stores.library.getState()[action](projectId);

  test('an intact project has none', async () => {
    const context = openNewProject();
    await savePieceWithImage(context.getState, 'Front');
    context.getState().saveDraft(createDraftPiece());
    expect(await runAction(context)).toMatchObject({ omittedPieceCount: 0, omittedImageCount: 0 });
  });

  test('an unreadable piece is counted', async () => {
    const context = openNewProject();
    await savePieceWithImage(context.getState, 'Front');
    const { listKeys, setString } = context.services.keyValueStorage;
    const pieceKey = (await listKeys()).find((key) => key.includes('/pieces/'));
    setString(pieceKey, 'corrupt');
    expect(await runAction(context)).toMatchObject({ omittedPieceCount: 1, omittedImageCount: 0 });
  });

  test('a missing image is counted', async () => {
    const context = openNewProject();
    const { image } = await savePieceWithImage(context.getState, 'Front');
    await context.services.documentFiles.deleteFile(image.path);
    expect(await runAction(context)).toMatchObject({ omittedPieceCount: 0, omittedImageCount: 1 });
  });
});

describe('deleteProject', () => {
  test('every record and file of the project is removed, and no other', async () => {
    const { services, stores, getState: getKeptState } = openNewProject();
    await savePieceWithImage(getKeptState, 'Kept');
    const expectedDump = await dumpStorage(services);
    const { getState, projectId } = openNewProject(services, stores);
    await savePieceWithImage(getState, 'Front');
    await putDraftWithImage(getState, 'Back');
    await saveTextExport(getState, { usesFreeExport: false });

    await stores.library.getState().deleteProject(projectId);

    expect(await dumpStorage(services)).toEqual(expectedDump);
  });

  test('it frees space on a full disk', async () => {
    const { services, stores, getState, projectId } = openNewProject();
    await savePieceWithImage(getState, 'Front');
    Object.values(services).forEach((service) => service.setFull(true));
    await stores.library.getState().deleteProject(projectId);
    expect(await services.documentFiles.listFiles('projects')).toEqual([]);
  });

  test('a late edit does not bring the project back', async () => {
    const { services, stores, getState, projectId } = openNewProject();
    await stores.library.getState().deleteProject(projectId);
    expect(() => getState().saveDraft(createDraftPiece())).toThrow('no longer exists');
    expect(getNames(createStores(services))).toEqual([]);
  });
});

describe('backups', () => {
  test('a backup restores on another device with its geometry, layout and images', async () => {
    const context = openNewProject();
    const { id } = await savePieceWithImage(context.getState, '前身頃 🧵', 1);
    await savePieceWithImage(context.getState, 'Back', 2);
    context.getState().placePiece(id, { posX: 1 / 3, posY: -70, rotationDeg: 33.33 });
    const file = createPickedFile(await writeBackupBytes(context));

    const otherServices = createStorageServices();
    await createStores(otherServices).library.getState().restoreBackup(file);

    expect(await describeLibrary(otherServices)).toEqual(await describeLibrary(context.services));
  });

  test('a restore beside the original adds a new project', async () => {
    const context = openNewProject();
    const file = createPickedFile(await writeBackupBytes(context));
    await context.stores.library.getState().restoreBackup(file);
    expect(getNames(context.stores)).toEqual(['Bodice copy', 'Bodice']);
  });

  test('the file is named after the project', async () => {
    const library = createStores(createStorageServices()).library.getState();
    const { id } = library.createProject({ name: '../Coat 3/4', units: 'cm' });
    const { filePath, fileName } = await library.writeBackup(id);
    expect([fileName, filePath.split('/').at(-1)]).toEqual(['Coat 3-4.oaktag', 'Coat 3-4.oaktag']);
  });

  test('a backup does not count as an export', async () => {
    const context = openNewProject();
    await writeBackupBytes(context);
    expect(context.stores.settings.getState().settings.freeExportsUsed).toBe(0);
  });

  test('a piece whose image file is lost is backed up without it', async () => {
    const context = openNewProject();
    const { image } = await savePieceWithImage(context.getState, 'Front');
    await context.services.documentFiles.deleteFile(image.path);
    const file = createPickedFile(await writeBackupBytes(context));
    const { id } = await context.stores.library.getState().restoreBackup(file);
    expect(context.stores.openProject(id).getState().pieces).toMatchObject([
      { name: 'Front', image: null },
    ]);
  });

  test('an image file that is not a JPEG is counted as omitted', async () => {
    const { services, stores, getState, projectId } = openNewProject();
    const { image } = await savePieceWithImage(getState, 'Front');
    await services.documentFiles.writeFile(image.path, 'corrupt');
    expect((await stores.library.getState().writeBackup(projectId)).omittedImageCount).toBe(1);
  });

  test('a backup with a damaged last image is refused without changing anything', async () => {
    const context = openNewProject();
    await savePieceWithImage(context.getState, 'Front', 1);
    await savePieceWithImage(context.getState, 'Back', 2);
    const bytes = await writeBackupBytes(context);
    bytes[Buffer.from(bytes).lastIndexOf(Buffer.of(0xff, 0xd8, 0xff)) + 4] ^= 1;
    const expectedDump = await dumpStorage(context.services);

    const result = context.stores.library.getState().restoreBackup(createPickedFile(bytes));

    await expect(result).rejects.toThrow(UserFacingError);
    expect(await dumpStorage(context.services)).toEqual(expectedDump);
  });

  test('a backup being shared outlives its project, until the next launch', async () => {
    const { services, stores, projectId } = openNewProject();
    const { filePath } = await stores.library.getState().writeBackup(projectId);
    await stores.library.getState().deleteProject(projectId);
    await stores.repairLibrary();
    expect(services.cacheFiles.getFileSize(filePath)).toBeGreaterThan(0);
    await createStores(services).repairLibrary();
    expect(services.cacheFiles.getFileSize(filePath)).toBeNull();
  });
});
