import {
  applyAffine,
  createRotation,
  createScaling,
  createTranslation,
} from '@/lib/geometry/affine';
import { getFirstMarkPose, matchPoint, parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { transformShape } from './transform';

test('the outline and lines keep their curve points', () => {
  const points = parsePath('0,0 10,0~ 0,10');
  const expected = parsePath('1,2 11,2~ 1,12');
  const shape = createDraftPiece({ outline: points, lines: [createLine({ points })] });
  expect(transformShape(shape, createTranslation(1, 2))).toMatchObject({
    outline: expected,
    lines: [{ points: expected }],
  });
});

test('a mark turns with the shape', () => {
  const shape = createDraftPiece({ marks: [createMark({ kind: 'notch', x: 100, angleDeg: 180 })] });
  expect(getFirstMarkPose(transformShape(shape, createRotation(90)))).toEqual([0, 100, 270]);
});

test('a mirrored label still reads left to right', () => {
  const shape = createDraftPiece({ marks: [createMark({ kind: 'label', x: 10, angleDeg: 20 })] });
  expect(getFirstMarkPose(transformShape(shape, createScaling(-1, 1)))).toEqual([-10, 0, 340]);
});

test('the image stays registered with the outline', () => {
  const shape = createDraftPiece({ image: { imageToPiece: [0.5, 0, 0, 0.5, -100, -150] } });
  const { image, outline } = transformShape(shape, [0, 1, 1, 0, 7, 9]);
  expect(applyAffine(image.imageToPiece, { x: 400, y: 0 })).toEqual(
    matchPoint(outline[1].x, outline[1].y),
  );
});
