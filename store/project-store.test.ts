import { applyAffine } from '@/lib/geometry/affine';
import { doBoundsOverlap } from '@/lib/geometry/bounds';
import { getPieceToWorld, getWorldBounds } from '@/lib/piece/placement';
import { MAX_PIECE_COUNT } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';
import { createCircle } from '@/testing/outlines';
import { createDraftPiece, createRectangle } from '@/testing/pieces';
import { dumpStorage, openNewProject, reopenProject } from '@/testing/storage';

const PLACEMENT = { posX: 120.5, posY: -40, rotationDeg: 90 };

function openProjectWithPieces(...names) {
  const context = openNewProject();
  const pieces = names.map((name) => context.getState().saveDraft(createDraftPiece({ name })));
  return { ...context, pieces };
}

const getNames = ({ pieces }) => pieces.map(({ name }) => name);

describe('placePiece', () => {
  test('the position and rotation survive a restart', () => {
    const context = openProjectWithPieces('Front');
    context.getState().placePiece(context.pieces[0].id, PLACEMENT);
    expect(reopenProject(context).pieces[0]).toMatchObject(PLACEMENT);
  });

  test('the rotation is stored from 0 to 359.99 degrees', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    getState().placePiece(pieces[0].id, { ...PLACEMENT, rotationDeg: -15 });
    expect(getState().pieces[0].rotationDeg).toBe(345);
  });

  test('the moved geometry and the other pieces keep their identity', () => {
    const { getState, pieces } = openProjectWithPieces('Front', 'Back');
    getState().placePiece(pieces[0].id, PLACEMENT);
    expect(getState().pieces[0].outline).toBe(pieces[0].outline);
    expect(getState().pieces[1]).toBe(pieces[1]);
  });

  test('only the project record is written', () => {
    const { getState, pieces, services, projectId } = openProjectWithPieces('Front', 'Back');
    const setString = jest.spyOn(services.keyValueStorage, 'setString');
    getState().placePiece(pieces[0].id, PLACEMENT);
    expect(setString.mock.calls.map(([key]) => key)).toEqual([`projects/${projectId}/project`]);
  });

  test('a position that is not a number never reaches storage', async () => {
    const { getState, pieces, services } = openProjectWithPieces('Front');
    const expectedDump = await dumpStorage(services);
    expect(() => getState().placePiece(pieces[0].id, { ...PLACEMENT, posX: NaN })).toThrow('posX');
    expect(await dumpStorage(services)).toEqual(expectedDump);
  });
});

describe('piece list actions', () => {
  test('a piece is renamed to the normalized name', () => {
    const context = openProjectWithPieces('Front');
    context.getState().renamePiece(context.pieces[0].id, '  Left\nfront ');
    expect(getNames(reopenProject(context))).toEqual(['Left front']);
  });

  test('an empty name is refused', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    expect(() => getState().renamePiece(pieces[0].id, ' ')).toThrow(UserFacingError);
  });

  test('reordering renumbers the drawing order', () => {
    const { getState, pieces } = openProjectWithPieces('Front', 'Back', 'Sleeve');
    getState().reorderPiece(pieces[2].id, 0);
    expect(getState().pieces).toMatchObject([
      { name: 'Sleeve', zOrder: 0 },
      { name: 'Front', zOrder: 1 },
      { name: 'Back', zOrder: 2 },
    ]);
  });

  test('a hidden image stays hidden after a restart', () => {
    const context = openProjectWithPieces('Front');
    context.getState().setImageVisibility(context.pieces[0].id, false);
    expect(reopenProject(context).pieces[0].showImage).toBe(false);
  });

  test('an unknown piece is refused', () => {
    const { getState } = openProjectWithPieces('Front');
    expect(() => getState().deletePiece('unknown')).toThrow(UserFacingError);
  });
});

describe('duplicatePiece', () => {
  test('the copy has a name of its own', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    getState().duplicatePiece(pieces[0].id);
    expect(getNames(getState())).toEqual(['Front', 'Front copy']);
  });

  test('the copy of a rotated piece lies beside it at the same angle', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    getState().placePiece(pieces[0].id, { ...PLACEMENT, rotationDeg: 45 });
    const copy = getState().duplicatePiece(pieces[0].id);
    expect(copy.rotationDeg).toBe(45);
    expect(doBoundsOverlap(...getState().pieces.map(getWorldBounds))).toBe(false);
  });

  test('a full project refuses another piece', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    while (getState().pieces.length < MAX_PIECE_COUNT) getState().duplicatePiece(pieces[0].id);
    expect(() => getState().duplicatePiece(pieces[0].id)).toThrow('up to 500 pieces');
  });
});

describe('updatePieceShape', () => {
  test('points that the edit does not move keep their world position', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    const getWorldCorner = ([piece]) => applyAffine(getPieceToWorld(piece), piece.outline[0]);
    getState().placePiece(pieces[0].id, PLACEMENT);
    const expected = getWorldCorner(getState().pieces);

    const outline = pieces[0].outline.map(({ x, y }) => ({ x: x > 0 ? x + 80 : x, y }));
    getState().updatePieceShape(pieces[0].id, { ...pieces[0], outline });

    expect(getWorldCorner(getState().pieces)).toEqual({
      x: expect.closeTo(expected.x),
      y: expect.closeTo(expected.y),
    });
  });

  test.each([
    ['too large', createRectangle(300_000, 100)],
    ['too many points', createCircle(500, 50_000)],
  ])('geometry that a backup could not restore is refused as "%s"', (message, outline) => {
    const { getState, pieces } = openProjectWithPieces('Front');
    expect(() => getState().updatePieceShape(pieces[0].id, { ...pieces[0], outline })).toThrow(
      message,
    );
  });
});

describe('undo and redo', () => {
  test('an undone deletion is stored', () => {
    const context = openProjectWithPieces('Front', 'Back');
    context.getState().deletePiece(context.pieces[0].id);
    context.getState().undo();
    expect(getNames(reopenProject(context))).toEqual(['Front', 'Back']);
  });

  test('redo repeats the undone change', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    getState().renamePiece(pieces[0].id, 'Yoke');
    getState().undo();
    getState().redo();
    expect(getState()).toMatchObject({ pieces: [{ name: 'Yoke' }], canUndo: true, canRedo: false });
  });

  test('a new change discards the redo steps', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    getState().renamePiece(pieces[0].id, 'Yoke');
    getState().undo();
    getState().placePiece(pieces[0].id, PLACEMENT);
    expect(getState().canRedo).toBe(false);
  });

  test('an action that changes nothing adds no undo step', () => {
    const context = openProjectWithPieces('Front');
    const [piece] = context.pieces;
    context.getState().placePiece(piece.id, piece);
    context.getState().renamePiece(piece.id, 'Front');
    context.getState().reorderPiece(piece.id, 5);
    expect(context.getState().canUndo).toBe(false);
  });

  test('the last 100 changes can be undone', () => {
    const { getState, pieces } = openProjectWithPieces('Front');
    for (let posX = 1; posX <= 120; posX++) {
      getState().placePiece(pieces[0].id, { ...PLACEMENT, posX });
    }
    while (getState().canUndo) getState().undo();
    expect(getState().pieces[0].posX).toBe(20);
  });

  test('an undo that cannot be stored can be tried again', () => {
    const { getState, pieces, services } = openProjectWithPieces('Front');
    getState().deletePiece(pieces[0].id);
    services.keyValueStorage.setFull(true);
    expect(getState().undo).toThrow('No space');
    services.keyValueStorage.setFull(false);
    getState().undo();
    expect(getState().pieces).toEqual(pieces);
  });
});
