import { doBoundsOverlap } from '@/lib/geometry/bounds';
import { getWorldBounds } from '@/lib/piece/placement';
import { parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createRectangle } from '@/testing/pieces';
import { openNewProject, putDraftWithImage, reopenProject } from '@/testing/storage';

const offsetRectangle = createRectangle(200, 300).map(({ x, y }) => ({ x: x + 500, y: y - 70 }));

test('an unfinished draft survives a restart', () => {
  const context = openNewProject();
  const draft = createDraftPiece({ name: '', outline: [], lines: [createLine({ points: [] })] });
  context.getState().putDraft(draft);
  expect(reopenProject(context).drafts).toEqual([draft]);
});

test('a replaced draft keeps its position among the drafts', () => {
  const context = openNewProject();
  const [first, second] = [createDraftPiece(), createDraftPiece()];
  const renamed = { ...first, name: 'Yoke' };
  [first, second, renamed].forEach(context.getState().putDraft);
  expect(reopenProject(context).drafts).toEqual([renamed, second]);
});

test('a discarded draft is not offered again', () => {
  const context = openNewProject();
  const draft = createDraftPiece();
  context.getState().putDraft(draft);
  context.getState().discardDraft(draft.id);
  expect(reopenProject(context).drafts).toEqual([]);
});

test('saving turns the draft into a piece', async () => {
  const context = openNewProject();
  const draft = await putDraftWithImage(context.getState, 'Front');
  context.getState().saveDraft(draft);
  expect(reopenProject(context)).toMatchObject({
    drafts: [],
    pieces: [{ id: draft.id, image: { path: draft.image.path } }],
  });
});

test('a saved piece has its origin at its centroid', () => {
  const { getState } = openNewProject();
  const piece = getState().saveDraft(createDraftPiece({ outline: offsetRectangle }));
  expect(piece.outline).toEqual(createRectangle(200, 300));
});

test('a new piece is placed clear of the others', () => {
  const { getState } = openNewProject();
  const pieces = [createDraftPiece(), createDraftPiece()].map(getState().saveDraft);
  expect(doBoundsOverlap(...pieces.map(getWorldBounds))).toBe(false);
});

test('an edit replaces its piece in the same frame and drawing order', () => {
  const { getState } = openNewProject();
  const [{ id }] = [createDraftPiece(), createDraftPiece()].map(getState().saveDraft);
  getState().placePiece(id, { posX: 10, posY: 20, rotationDeg: 90 });

  getState().saveDraft(createDraftPiece({ id, outline: offsetRectangle }));

  expect(getState().pieces).toMatchObject([
    { id, posX: expect.closeTo(80), posY: expect.closeTo(520), rotationDeg: 90 },
    { zOrder: 1 },
  ]);
});

test.each(['undo', 'redo'])('%s never removes a newly saved piece', (action) => {
  const context = openNewProject();
  const { saveDraft, renamePiece, undo } = context.getState();
  const { id } = saveDraft(createDraftPiece());
  ['Yoke', 'Cuff'].forEach((name) => renamePiece(id, name));
  undo();

  saveDraft(createDraftPiece({ name: 'Back' }));
  context.getState()[action]();

  expect(reopenProject(context).pieces).toMatchObject([{ name: 'Yoke' }, { name: 'Back' }]);
});

test('a saved edit can be undone', () => {
  const { getState } = openNewProject();
  const piece = getState().saveDraft(createDraftPiece());
  getState().saveDraft(createDraftPiece({ id: piece.id, outline: createRectangle(50, 50) }));
  getState().undo();
  expect(getState().pieces).toEqual([piece]);
});

test('the image is dropped when Keep image is off', async () => {
  const { getState } = openNewProject();
  const draft = await putDraftWithImage(getState, 'Front');
  expect(getState().saveDraft({ ...draft, keepImage: false }).image).toBeNull();
});

test('a self-crossing outline is refused and stays a draft', () => {
  const { getState } = openNewProject();
  const draft = createDraftPiece({ outline: parsePath('-100,-150 100,150 100,-150 -100,150') });
  getState().putDraft(draft);
  expect(() => getState().saveDraft(draft)).toThrow('Outline crosses itself');
  expect(getState()).toMatchObject({ drafts: [draft], pieces: [] });
});
