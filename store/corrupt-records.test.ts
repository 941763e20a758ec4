import fc from 'fast-check';

import { createDraftPiece } from '@/testing/pieces';
import {
  createStorageServices,
  dumpStorage,
  loadStorage,
  openNewProject,
  putDraftWithImage,
  reopenProject,
  savePieceWithImage,
} from '@/testing/storage';
import { injectFault } from '@/testing/storage-faults';
import { describeLibrary } from '@/testing/storage-inspection';

import { NewerDataError } from './newer-data-error';
import { createStores } from './stores';

const CORRUPT_TEXT = '{"version":1,"data":{"id":';

let projectId;
let intactDump;
let intactLibrary;

beforeAll(async () => {
  const context = openNewProject();
  await savePieceWithImage(context.getState, 'Front', 1);
  await savePieceWithImage(context.getState, 'Back', 2);
  await putDraftWithImage(context.getState, 'Sleeve', 3);
  context.stores.library.getState().createProject({ name: 'Skirt', units: 'cm' });
  context.stores.settings.getState().updateSettings({ snapDeg: 5 });
  await context.stores.closeProject();
  projectId = context.projectId;
  intactDump = await dumpStorage(context.services);
  intactLibrary = await describeLibrary(context.services);
});

function findKeyByName(name) {
  const { records } = intactDump;
  return Object.keys(records).find((key) => records[key].includes(`"name":"${name}"`));
}

function loadWithRecord(key, text) {
  return loadStorage({ ...intactDump, records: { ...intactDump.records, [key]: text } });
}

async function launchApp(services) {
  const stores = createStores(services);
  await stores.repairLibrary();
  return stores;
}

const getProjectNames = (stores) =>
  stores.library
    .getState()
    .projects.map(({ name }) => name)
    .sort();

describe('a corrupt piece or draft', () => {
  test.each([
    ['truncated', (text) => text.slice(0, -9)],
    ['without a coordinate', (text) => text.replace('"x":100', '"x":null')],
    ['of an unknown version', (text) => text.replace('"version":1', '"version":3')],
  ])('a piece record that is %s is counted and skipped', async (_name, corruptText) => {
    const key = findKeyByName('Front');
    const services = await loadWithRecord(key, corruptText(intactDump.records[key]));
    expect(reopenProject({ services, projectId })).toMatchObject({
      unreadablePieceCount: 1,
      pieces: [{ name: 'Back', zOrder: 0 }],
      drafts: [{ name: 'Sleeve' }],
    });
  });

  test.each([
    ['piece', 'Front'],
    ['draft', 'Sleeve'],
  ])('a %s keeps its record and images through edits and cleanup', async (_kind, name) => {
    const key = findKeyByName(name);
    const { id, image } = JSON.parse(intactDump.records[key]).data;
    const services = await loadWithRecord(key, CORRUPT_TEXT);
    const stores = await launchApp(services);
    const { putDraft, saveDraft } = stores.openProject(projectId).getState();
    putDraft(createDraftPiece({ id }));
    saveDraft(createDraftPiece({ id }));
    await stores.closeProject();

    expect(reopenProject({ services, projectId }).unreadablePieceCount).toBe(1);
    expect(services.keyValueStorage.getString(key)).toBe(CORRUPT_TEXT);
    expect(services.documentFiles.getFileSize(image.path)).toBeGreaterThan(0);
  });
});

describe('a corrupt project record', () => {
  const loadCorruptProject = () => loadWithRecord(findKeyByName('Bodice'), CORRUPT_TEXT);

  test('it is reported, and the other projects are listed', async () => {
    const { library } = createStores(await loadCorruptProject());
    expect(library.getState()).toMatchObject({
      unreadableProjectCount: 1,
      projects: [{ name: 'Skirt' }],
    });
  });

  test('its project cannot be opened', async () => {
    expect(createStores(await loadCorruptProject()).openProject(projectId)).toBeNull();
  });

  test('its intact pieces, drafts and images are copied to a new project', async () => {
    const services = await loadCorruptProject();
    await launchApp(services);
    const { projects } = await describeLibrary(services);
    expect(projects[0]).toEqual({ ...intactLibrary.projects[0], name: 'Recovered pieces' });
  });

  test('it is recovered and reported in one launch only', async () => {
    const services = await loadCorruptProject();
    const launches = [await launchApp(services), await launchApp(services)];
    expect(launches.map(({ library }) => library.getState().unreadableProjectCount)).toEqual([
      1, 0,
    ]);
    expect(getProjectNames(launches[1])).toEqual(['Recovered pieces', 'Skirt']);
  });

  test('a recovery that is killed at any write is finished by the next launch', async () => {
    const countingServices = injectFault(await loadCorruptProject(), 'kill', Infinity);
    await launchApp(countingServices);
    for (let faultIndex = 0; faultIndex < countingServices.getWriteCount(); faultIndex++) {
      const services = await loadCorruptProject();
      await launchApp(injectFault(services, 'kill', faultIndex));
      await launchApp(services);
      const { projects } = await describeLibrary(services);
      expect(projects[0].pieces).toEqual(intactLibrary.projects[0].pieces);
    }
  });
});

describe('the project index', () => {
  test.each([
    ['corrupt', CORRUPT_TEXT],
    ['incomplete', '{"version":1,"data":[]}'],
  ])('an index that is %s is rebuilt from the project records', async (_name, text) => {
    const services = await loadWithRecord('project-index', text);
    await launchApp(services);
    expect(await describeLibrary(services)).toEqual(intactLibrary);
  });

  test('a project created before the rebuild hides no other', async () => {
    const stores = createStores(await loadWithRecord('project-index', CORRUPT_TEXT));
    stores.library.getState().createProject({ name: 'Coat', units: 'cm' });
    await stores.repairLibrary();
    expect(getProjectNames(stores)).toEqual(['Bodice', 'Coat', 'Skirt']);
  });
});

describe('the schema version', () => {
  test('data from a newer version is refused untouched', async () => {
    const services = await loadWithRecord('schema-version', '2');
    const expectedDump = await dumpStorage(services);
    expect(() => createStores(services)).toThrow(NewerDataError);
    expect(await dumpStorage(services)).toEqual(expectedDump);
  });

  test('a corrupt version record is ignored', async () => {
    const services = await loadWithRecord('schema-version', CORRUPT_TEXT);
    await launchApp(services);
    expect(await describeLibrary(services)).toEqual(intactLibrary);
  });

  test('a first launch on a full disk starts', () => {
    const services = createStorageServices();
    services.keyValueStorage.setFull(true);
    expect(getProjectNames(createStores(services))).toEqual([]);
  });
});

test('whichever record is truncated, a launch destroys no text and no file', async () => {
  const keys = fc.constantFrom(...Object.keys(intactDump.records));
  const property = fc.asyncProperty(keys, fc.nat(), async (key, position) => {
    const text = intactDump.records[key];
    const services = await loadWithRecord(key, `${text.slice(0, position % text.length)}\0`);
    const expected = await dumpStorage(services);

    await launchApp(services);

    const { records, documentFiles } = await dumpStorage(services);
    const { 'project-index': _rebuiltIndex, ...expectedRecords } = expected.records;
    expect(records).toMatchObject(expectedRecords);
    expect(documentFiles).toMatchObject(expected.documentFiles);
  });
  await fc.assert(property);
});
