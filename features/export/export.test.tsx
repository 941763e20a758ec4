import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib/cjs';

import { MAX_EXPORT_IMAGE_BYTES } from '@/lib/exporters/limits';
import { readDxf } from '@/testing/exports/read-dxf';
import { advanceTime, delayMethod } from '@/testing/screens/clock';
import {
  closeSheet,
  enterText,
  getButton,
  getCheckbox,
  pickOption,
  pressButton,
  selectRadio,
} from '@/testing/screens/controls';
import { createProjectFixture, openWorkspace } from '@/testing/screens/project';
import { savePieceWithImage } from '@/testing/storage';

async function openExportSheet(format, fixture = createProjectFixture({ name: 'Front' })) {
  await openWorkspace(fixture);
  await pressButton('Export');
  await selectRadio(format);
  return fixture.services;
}

async function createFixtureWithImage() {
  const fixture = createProjectFixture();
  await savePieceWithImage(fixture.getState, 'Front');
  return fixture;
}

describe('options', () => {
  test.each([
    ['PDF', ['Page size']],
    ['DXF', ['DXF form']],
    ['SVG', []],
  ])('%s shows the picker rows %j', async (format, expected) => {
    await openExportSheet(format);

    // On Android the picker carries the label, and the row behind it is hidden from screen readers.
    const labels = ['Page size', 'DXF form'].filter((label) =>
      screen.queryByText(label, { includeHiddenElements: true }),
    );
    expect(labels).toEqual(expected);
  });

  test('the sheet opens with the options of the latest export', async () => {
    await openExportSheet('SVG');
    await pressButton('Export');
    await closeSheet();

    await pressButton('Export');

    expect(screen.getByRole('radio', { name: 'SVG' })).toBeChecked();
  });

  test('an image that is hidden on the Workspace is not exported', async () => {
    const fixture = await createFixtureWithImage();
    fixture.getState().setImageVisibility(fixture.getState().pieces[0].id, false);
    const { sharing } = await openExportSheet('SVG', fixture);

    await pressButton('Export');

    expect(new TextDecoder().decode(sharing.sharedFiles[0].bytes)).not.toContain('<image');
  });

  test('Include images is off and disabled for DXF only', async () => {
    await openExportSheet('DXF', await createFixtureWithImage());
    expect(getCheckbox('Include images')).not.toBeChecked();
    expect(getCheckbox('Include images')).toBeDisabled();

    await selectRadio('SVG');

    expect(getCheckbox('Include images')).toBeChecked();
  });

  test('images are included by default', async () => {
    const { sharing } = await openExportSheet('SVG', await createFixtureWithImage());

    await pressButton('Export');

    expect(Buffer.from(sharing.sharedFiles[0].bytes).toString()).toContain('<image');
  });

  test('past the image size limit, the export is offered without images', async () => {
    const fixture = await createFixtureWithImage();
    jest
      .spyOn(fixture.services.documentFiles, 'getFileSize')
      .mockReturnValue(MAX_EXPORT_IMAGE_BYTES + 1);

    await openExportSheet('PDF', fixture);

    expect(getCheckbox('Include images')).toHaveTextContent(/MB limit/);
    expect(getCheckbox('Include images')).not.toBeChecked();
    expect(getButton('Export')).toBeEnabled();
  });

  test('the PDF has the picked page size and the previewed page count', async () => {
    const { sharing } = await openExportSheet('PDF');
    await pickOption('Page size', 'Letter');

    await pressButton('Export');

    const document = await PDFDocument.load(sharing.sharedFiles[0].bytes, { parseSpeed: Infinity });
    const { width, height } = document.getPage(0).getSize();
    expect([width, height].map(Math.round).sort()).toEqual([612, 792]);
    expect(
      screen.getByText(new RegExp(`^${document.getPageCount() - 1} pages? and a cover`)),
    ).toBeOnTheScreen();
  });

  test('the Apparel form of DXF writes a block for each piece', async () => {
    const { sharing } = await openExportSheet('DXF');
    await pickOption('DXF form', 'Apparel (AAMA)');

    await pressButton('Export');

    const { entities } = readDxf(Buffer.from(sharing.sharedFiles[0].bytes));
    expect(entities.filter(({ type }) => type === 'INSERT')).toHaveLength(1);
  });

  test.each([
    ['Front/Back "v2"', 'Front-Back -v2.svg'],
    ['ブラウス 🧵', 'ブラウス 🧵.svg'],
    ['../../coat.svg', 'coat.svg'],
    ['  ', 'Pattern.svg'],
  ])('the file name %j is shared as %j', async (typedName, fileName) => {
    const { sharing } = await openExportSheet('SVG');
    await enterText('File name', typedName);

    await pressButton('Export');

    expect(sharing.sharedFiles).toMatchObject([{ fileName, mimeType: 'image/svg+xml' }]);
  });
});

test.each([
  [150, 1],
  [250, 0],
])('200 mm pieces that are %i mm apart get %i overlap notices', async (posX, expectedCount) => {
  const fixture = createProjectFixture({ name: 'Front' }, { id: 'back', name: 'Back' });
  fixture.getState().placePiece('back', { posX, posY: 20, rotationDeg: 0 });

  await openExportSheet('SVG', fixture);

  expect(screen.queryAllByText(/^2 pieces overlap/)).toHaveLength(expectedCount);
});

describe('the free export count', () => {
  test('a cancelled export leaves no file and does not count', async () => {
    const { cacheFiles, sharing } = await openExportSheet('SVG');
    delayMethod(cacheFiles, 'appendFile', 300);
    await pressButton('Export');
    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();

    await pressButton('Cancel export');
    await advanceTime(2000);

    expect(sharing.sharedFiles).toHaveLength(0);
    expect(await cacheFiles.listFiles('projects')).toEqual([]);
    expect(screen.getByText('3 free exports left')).toBeOnTheScreen();
  });

  test('a failed write is reported and does not count', async () => {
    const { cacheFiles } = await openExportSheet('SVG');
    cacheFiles.setFull(true);

    await pressButton('Export');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByText('3 free exports left')).toBeOnTheScreen();
  });

  test('sharing a recent export again is free', async () => {
    const { sharing } = await openExportSheet('SVG');
    await pressButton('Export');

    await pressButton('Bodice.svg');

    const [firstFile, secondFile] = sharing.sharedFiles;
    expect(secondFile).toEqual(firstFile);
    expect(screen.getByText('2 free exports left')).toBeOnTheScreen();
  });
});
