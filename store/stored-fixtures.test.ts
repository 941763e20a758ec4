import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { measureOutline } from '@/lib/piece/measure';
import { parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';
import { createPickedFile, createStorageServices, loadStorage } from '@/testing/storage';
import { describeLibrary } from '@/testing/storage-inspection';

import { createStores } from './stores';

// Users have data in these formats. Never regenerate a fixture: add one for each new version.

const readFixture = (path) => readFileSync(join(__dirname, '../testing/fixtures', path));

describe('version 1', () => {
  const jpegBase64 = expect.stringMatching(/^\/9j\//);
  const expectedImage = {
    widthPx: 20,
    heightPx: 30,
    imageToPiece: [10, 0, 0, 10, -100, -150],
    files: [jpegBase64, jpegBase64],
  };
  const expectedProject = {
    name: 'Robe d’été',
    units: 'in',
    unreadablePieceCount: 0,
    pieces: [
      {
        name: 'Pocket',
        captureMethod: 'auto',
        scaleSource: 'mat_grid',
        gridPitchMm: 25.4,
        posX: -320.5,
        posY: 40,
        rotationDeg: 90,
        outline: createRectangle(200, 300),
        lines: [{ kind: 'seam' }, { kind: 'grainline' }, { kind: 'mark_line' }],
        marks: [
          { kind: 'notch', x: 100, y: 20, angleDeg: 180 },
          { kind: 'drill', x: -30, y: 40 },
          { kind: 'label', text: 'Cut 2 ✂️' },
        ],
        image: { ...expectedImage, clipPolygon: parsePath('0,0 10,0 10,30 0,30') },
      },
      { name: '前身頃', rotationDeg: 345, showImage: false, image: null },
    ],
  };

  async function launchWithFixture() {
    const services = await loadStorage(JSON.parse(readFixture('storage-version-1/storage.json')));
    const stores = createStores(services);
    await stores.repairLibrary();
    return { stores, library: await describeLibrary(services) };
  }

  test('the project opens with its pieces, draft and export', async () => {
    const { library } = await launchWithFixture();
    expect(library.projects).toMatchObject([
      {
        ...expectedProject,
        drafts: [
          {
            name: 'Sleeve',
            image: { ...expectedImage, clipPolygon: null },
            isOutlineOpen: true,
            capture: { pieceCount: 3, scaleFactor: 1.02 },
          },
        ],
        exportFiles: [btoa('<svg></svg>')],
      },
    ]);
  });

  test('a curved piece still has the size that it was saved with', async () => {
    const { library } = await launchWithFixture();
    expect(measureOutline(library.projects[0].pieces[1].outline)).toMatchObject({
      widthMm: expect.closeTo(240, 1),
      heightMm: expect.closeTo(440.14, 1),
      perimeterMm: expect.closeTo(1249.04, 1),
    });
  });

  test('the settings and the entitlement are read', async () => {
    const { stores } = await launchWithFixture();
    expect(stores.settings.getState()).toMatchObject({
      settings: {
        defaultUnits: 'in',
        snapDeg: 5,
        hapticsOn: false,
        freeExportsUsed: 1,
        lastExportOptions: {
          format: 'dxf',
          includeImages: false,
          pageSize: 'letter',
          dxfVariant: 'aama',
        },
      },
      entitlement: { isPremium: true, expiresAt: '2027-02-08T00:00:00.000Z' },
    });
  });

  test('the backup file restores', async () => {
    const services = createStorageServices();
    const file = createPickedFile(readFixture('storage-version-1/backup.oaktag'));
    await createStores(services).library.getState().restoreBackup(file);
    expect((await describeLibrary(services)).projects).toMatchObject([expectedProject]);
  });
});
