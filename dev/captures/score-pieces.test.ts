import { SCENES } from '@/dev/table/scenes';
import {
  applyAffine,
  composeAffine,
  createRotation,
  createScaling,
  createTranslation,
} from '@/lib/geometry/affine';

import { scorePieces } from './score-pieces';
import { getExpectedPieces } from './simulate-capture';

const [BODICE] = getExpectedPieces({ scene: SCENES.dark_table, scaleError: 0 });
const [RECTANGLE] = getExpectedPieces({ scene: SCENES.rectangle, scaleError: 0 });

function createDetection(piece, matrix = createScaling(1)) {
  const transformPoints = (points) => points.map((point) => applyAffine(matrix, point));
  return {
    outline: transformPoints(piece.outline),
    notches: transformPoints(piece.notches),
    drillHoles: transformPoints(piece.drillHoles),
    grainline: null,
  };
}

it('ignores rotation and translation', () => {
  const matrix = composeAffine(createRotation(137), createTranslation(400, -90));
  const { pieces } = scorePieces([createDetection(BODICE, matrix)], [BODICE]);
  expect(pieces[0].maxErrorMm).toBeLessThan(0.001);
});

it('ignores the direction and the first point of an outline', () => {
  const detection = createDetection(BODICE);
  const outline = [...detection.outline.slice(31), ...detection.outline.slice(0, 31)].reverse();
  const { pieces } = scorePieces([{ ...detection, outline }], [BODICE]);
  expect(pieces[0].maxErrorMm).toBeLessThan(0.001);
});

it('reports a scale error in full', () => {
  const [score] = scorePieces(
    [createDetection(RECTANGLE, createScaling(1.01))],
    [RECTANGLE],
  ).pieces;
  expect(score.edgeErrorMm).toBeCloseTo(1.5, 1);
  expect(score.lengthErrorMm).toBeCloseTo(Math.hypot(2, 3));
});

it('counts a mirrored piece as missed and false', () => {
  const score = scorePieces([createDetection(BODICE, createScaling(-1, 1))], [BODICE]);
  expect(score).toMatchObject({ foundCount: 0, falseCount: 1 });
});

it('counts a second detection of one piece as false', () => {
  const score = scorePieces([createDetection(BODICE), createDetection(BODICE)], [BODICE]);
  expect(score).toMatchObject({ foundCount: 1, falseCount: 1 });
});

it('counts a notch that is 4 mm off as missed and false', () => {
  const detection = createDetection(BODICE);
  detection.notches[0].y += 4;
  const { pieces } = scorePieces([detection], [BODICE]);
  expect(pieces[0].notches).toEqual({ expectedCount: 5, foundCount: 4, falseCount: 1 });
});
