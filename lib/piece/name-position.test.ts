import fc from 'fast-check';

import { offsetPoint } from '@/lib/geometry/point';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import { matchPoint, outlineArbitrary, parsePath } from '@/testing/outlines';
import { createLine, createMark, createPiece, createRectangle } from '@/testing/pieces';

import { flattenOutline } from './measure';
import { getNamePosition } from './name-position';

/** Checks the corners of the free box, less the tolerance of the simplified outline. */
function expectBoxInside(outline, direction = 'horizontal') {
  const position = getNamePosition(createPiece({ outline }));
  const { radiusMm } = position;
  const { angleDeg, widthMm } = position[direction];
  const corners = [-0.45, 0.45].flatMap((along) =>
    [-0.4, 0.4].map((across) =>
      offsetPoint(
        offsetPoint(position, angleDeg, along * widthMm),
        angleDeg + 90,
        across * radiusMm,
      ),
    ),
  );
  expect(widthMm).toBeGreaterThan(radiusMm);
  expect(corners.filter((corner) => !isPointInPolygon(corner, flattenOutline(outline)))).toEqual(
    [],
  );
}

test('is the centre of a plain rectangle', () => {
  const position = getNamePosition(createPiece());
  expect(position).toEqual(matchPoint(0, 0));
  expect(position).toMatchObject({ radiusMm: 100, horizontal: { widthMm: 200, angleDeg: 0 } });
});

test('lies inside a crescent, whose centroid is outside it', () => {
  expectBoxInside(
    parsePath('0,0 50,0 80,75~ 150,105~ 220,75~ 250,0 300,0 256,110~ 150,155~ 44,110~'),
  );
});

test.each(['horizontal', 'lengthwise'])('its %s box lies inside any outline', (direction) => {
  fc.assert(fc.property(outlineArbitrary, (outline) => expectBoxInside(outline, direction)));
});

test('is halfway between a central grainline and the edge', () => {
  const lines = [createLine({ kind: 'grainline', points: parsePath('0,-140 0,140') })];
  const { x, y } = getNamePosition(createPiece({ lines }));
  expect({ x: Math.abs(x), y }).toEqual(matchPoint(50, 0, -1));
});

test('keeps clear of a label', () => {
  const marks = [createMark({ kind: 'label', text: 'Cut 2 in fabric and 1 in interfacing' })];
  expect(Math.abs(getNamePosition(createPiece({ marks })).y)).toBeGreaterThan(50);
});

test.each([
  ['without', []],
  ['with', [createLine({ kind: 'grainline' })]],
])('reads up a narrow strip %s a grainline', (_title, lines) => {
  const position = getNamePosition(createPiece({ outline: createRectangle(39, 411), lines }));
  expect(position.lengthwise.angleDeg).toBe(270);
  expect(position.lengthwise.widthMm).toBeGreaterThan(150);
});

test('is finite for an outline without area', () => {
  const { horizontal, lengthwise, ...center } = getNamePosition(
    createPiece({ outline: parsePath('0,0 50,0 100,0') }),
  );
  expect([center, horizontal, lengthwise].flatMap(Object.values).every(Number.isFinite)).toBe(true);
});

test('is not recomputed when a piece is moved or renamed', () => {
  const piece = createPiece();
  expect(getNamePosition({ ...piece, posX: 40, name: 'Back' })).toBe(getNamePosition(piece));
});
