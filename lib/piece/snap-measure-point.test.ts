import { matchPoint } from '@/testing/outlines';
import { createDraftPiece, createMark } from '@/testing/pieces';

import { snapMeasurePoint } from './snap-measure-point';

const shape = createDraftPiece({
  marks: [createMark({ kind: 'notch', x: 100 }), createMark({ kind: 'label' })],
});

test.each([
  ['snaps to a corner rather than its edge', { x: 100, y: 145 }, 100, 150],
  ['snaps to a notch', { x: 98, y: 4 }, 100, 0],
  ['snaps to an edge', { x: 97, y: 60 }, 100, 60],
  ['does not snap to a label', { x: 2, y: 2 }, 2, 2],
])('a point %s', (_name, point, x, y) => {
  expect(snapMeasurePoint(shape, point, 10)).toEqual(matchPoint(x, y));
});
