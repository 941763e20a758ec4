import { workspaceCanvas } from '@/testing/screens/canvas';
import { closeSheet, enterText, getButton, pressButton } from '@/testing/screens/controls';
import { createProjectFixture, openWorkspace } from '@/testing/screens/project';
import { reopenProject, savePieceWithImage } from '@/testing/storage';

async function openPieceList(
  fixture = createProjectFixture({ name: 'Front' }, { name: 'Sleeve' }),
) {
  await openWorkspace(fixture);
  await pressButton('Pieces');
  return fixture;
}

test('an empty project disables Pieces and Export', async () => {
  await openWorkspace(createProjectFixture());

  expect(getButton('Pieces')).toBeDisabled();
  expect(getButton('Export')).toBeDisabled();
});

test.each([
  ['mm', '60000.0 mm² · 1000.0 mm'],
  ['cm', '600.0 cm² · 100.0 cm'],
  ['in', '93.0 in² · 39.4 in'],
])('a row shows the area and the perimeter in %s', async (units, expected) => {
  const fixture = createProjectFixture({ name: 'Front' });
  fixture.stores.library.getState().updateProject(fixture.projectId, { name: 'Bodice', units });

  await openPieceList(fixture);

  expect(getButton('Front')).toHaveTextContent(expected, { exact: false });
});

test('a row selects its piece on the Workspace', async () => {
  const fixture = await openPieceList();

  await pressButton('Sleeve');
  await pressButton('Rotate 90°');

  expect(reopenProject(fixture).pieces).toMatchObject([{ rotationDeg: 0 }, { rotationDeg: 90 }]);
});

test('Rename returns to the list, which shows the new name', async () => {
  await openPieceList();
  await pressButton('Options for Front');

  await pressButton('Rename');
  await enterText('Piece name', 'Left front');
  await pressButton('Save');

  expect(getButton('Left front')).toBeOnTheScreen();
});

test.each([
  ['Move down', 'Front', ['Sleeve', 'Front']],
  ['Move up', 'Sleeve', ['Sleeve', 'Front']],
  ['Delete', 'Front', ['Sleeve']],
])('%s on %s stores the order %j', async (label, pieceName, expected) => {
  const fixture = await openPieceList();
  await pressButton(`Options for ${pieceName}`);

  await pressButton(label);

  expect(reopenProject(fixture).pieces.map(({ name }) => name)).toEqual(expected);
});

test('the Workspace draws the reduced image until the list hides it', async () => {
  const fixture = createProjectFixture();
  const { image } = await savePieceWithImage(fixture.getState, 'Front');
  await openWorkspace(fixture);
  expect(workspaceCanvas.listImageUris()).toEqual([
    fixture.services.documentFiles.getUri(image.previewPath),
  ]);

  await pressButton('Pieces');
  await pressButton('Hide image of Front');
  await closeSheet();

  expect(workspaceCanvas.listImageUris()).toEqual([]);
});
