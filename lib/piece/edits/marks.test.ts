import { UserFacingError } from '@/lib/user-facing-error';
import { getFirstMarkPose } from '@/testing/outlines';
import { createDraftPiece, createMark } from '@/testing/pieces';

import { addMark, setLabelText } from './marks';

const shape = createDraftPiece();
const ORIGIN = { x: 0, y: 0 };

test('a notch snaps to the outline and points inwards', () => {
  expect(getFirstMarkPose(addMark(shape, 'notch', { x: 95, y: 10 }))).toEqual([100, 10, 180]);
});

test('a drill hole stays where it was placed', () => {
  expect(addMark(shape, 'drill', { x: 95, y: 10 }).marks).toMatchObject([
    { kind: 'drill', x: 95, y: 10, text: null },
  ]);
});

test.each(['notch', 'drill', 'label'])('a %s over 20 mm outside the outline is refused', (kind) => {
  expect(() => addMark(shape, kind, { x: 121, y: 0 }, 'Cut 2')).toThrow('within 20 mm');
});

test('a mark needs an outline', () => {
  expect(() => addMark(createDraftPiece({ outline: [] }), 'drill', ORIGIN)).toThrow(
    UserFacingError,
  );
});

test('the text of a label becomes one trimmed line', () => {
  expect(addMark(shape, 'label', ORIGIN, ' Cut 2\n前 ✂️ ').marks[0].text).toBe('Cut 2 前 ✂️');
});

test.each([' ', 'x'.repeat(61)])('the label %j is refused', (text) => {
  expect(() => addMark(shape, 'label', ORIGIN, text)).toThrow(UserFacingError);
});

test('the text of one label is replaced', () => {
  const marks = ['first', 'second'].map((id) => createMark({ id, kind: 'label', text: id }));
  expect(setLabelText({ ...shape, marks }, 'second', 'Fold').marks).toMatchObject([
    { text: 'first' },
    { text: 'Fold' },
  ]);
});
