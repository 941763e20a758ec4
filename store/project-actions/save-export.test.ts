import { CancelledError } from '@/lib/async';
import { dumpStorage, openNewProject, reopenProject, saveTextExport } from '@/testing/storage';

const REQUEST = { format: 'dxf', includeImages: false, fileName: 'A.dxf', usesFreeExport: true };

const getFreeExportsUsed = (stores) => stores.settings.getState().settings.freeExportsUsed;

test('the file has the requested name and the appended content', async () => {
  const { getState, services } = openNewProject();
  const { filePath } = await saveTextExport(getState, { fileName: 'Robe d’été.svg' });
  expect(filePath.split('/').at(-1)).toBe('Robe d’été.svg');
  expect(atob(await services.cacheFiles.readBase64(filePath))).toBe('<svg></svg>');
});

test('a free export is counted only after its file is whole', async () => {
  const { getState, stores } = openNewProject();
  await getState().saveExport(REQUEST, async (appendOutput) => {
    await appendOutput('EOF');
    expect(getFreeExportsUsed(stores)).toBe(0);
  });
  expect(getFreeExportsUsed(stores)).toBe(1);
});

test('a premium export is not counted', async () => {
  const { getState, stores } = openNewProject();
  await saveTextExport(getState, { usesFreeExport: false });
  expect(getFreeExportsUsed(stores)).toBe(0);
});

test('a cancelled export changes nothing', async () => {
  const { getState, services } = openNewProject();
  const expectedDump = await dumpStorage(services);
  const result = getState().saveExport(REQUEST, async (appendOutput) => {
    await appendOutput('SECTION');
    throw new CancelledError();
  });
  await expect(result).rejects.toThrow(CancelledError);
  expect(await dumpStorage(services)).toEqual(expectedDump);
});

test('only the five newest exports are kept, newest first', async () => {
  const { getState, services } = openNewProject();
  for (const fileName of 'abcdefg') await saveTextExport(getState, { fileName });
  expect(getState().exportRecords.map(({ fileName }) => fileName)).toEqual([...'gfedc']);
  expect(await services.cacheFiles.listFiles('projects')).toHaveLength(5);
});

test('an export that the system removed from the cache is not listed', async () => {
  const context = openNewProject();
  const keptRecord = await saveTextExport(context.getState);
  const removedRecord = await saveTextExport(context.getState);
  await context.services.cacheFiles.deleteFile(removedRecord.filePath);
  expect(reopenProject(context).exportRecords).toEqual([keptRecord]);
});
