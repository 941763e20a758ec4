import fc from 'fast-check';

import { flattenPath } from '@/lib/geometry/path';
import { getImageClip } from '@/lib/piece/image-clip';
import { getOutlineBounds } from '@/lib/piece/measure';
import { findShapeViolation } from '@/lib/piece/validate';
import {
  createCircle,
  getDistancesToPath,
  getFirstMarkPose,
  getPathDistance,
  HALF_BODICE,
  outlineArbitrary,
  parsePath,
} from '@/testing/outlines';
import { createDraftPiece, createMark, createRectangle } from '@/testing/pieces';

import { addMark } from './marks';
import { addInnerSeamLine, addSeamAllowance, changeSeamAllowance } from './seam-allowance';

const rectangle = createDraftPiece();
const photographed = createDraftPiece({
  image: { imageToPiece: [0.25, 0, 0, 0.25, -125, -175], clipPolygon: null },
});
const darted = createDraftPiece({
  outline: parsePath('0,0 200,0 200,300 110,300 100,150 90,300 0,300'),
});
const getCutLine = (outline, widthMm) =>
  addSeamAllowance(createDraftPiece({ outline }), widthMm).outline;
const getClearance = (path, outline) =>
  Math.min(...getDistancesToPath(flattenPath(path, true), outline));

describe('addSeamAllowance', () => {
  test('a rectangle gets four mitred corners', () => {
    const { outline } = addSeamAllowance(rectangle, 15);
    expect(outline).toHaveLength(4);
    expect(getPathDistance(outline, createRectangle(230, 330))).toBeCloseTo(0, 3);
  });

  test('the traced line becomes a closed seam line', () => {
    expect(addSeamAllowance(rectangle, 15).lines).toMatchObject([
      { kind: 'seam', points: rectangle.outline, closed: true },
    ]);
  });

  test('a circle grows by the width, within 0.1 mm', () => {
    expect(
      getPathDistance(getCutLine(createCircle(100, 36), 15), createCircle(115, 360)),
    ).toBeLessThan(0.1);
  });

  test('the cut line of a bodice has few enough points to edit', () => {
    expect(getCutLine(HALF_BODICE, 15).length).toBeLessThan(3 * HALF_BODICE.length);
  });

  test('a sharp tip is cut off instead of growing a spike', () => {
    expect(getOutlineBounds(getCutLine(parsePath('0,-20 300,0 0,20'), 15)).maxX).toBeCloseTo(
      315,
      1,
    );
  });

  test('a narrow dart closes up', () => {
    const expected = parsePath('-15,-15 215,-15 215,315 -15,315');
    expect(getPathDistance(addSeamAllowance(darted, 15).outline, expected)).toBeLessThan(0.1);
  });

  test('a keyhole whose opening closes up is filled', () => {
    const keyhole = parsePath(
      '0,0 95,0 95,50 50,50 50,150 150,150 150,50 105,50 105,0 200,0 200,200 0,200',
    );
    expect(
      getPathDistance(getCutLine(keyhole, 10), parsePath('-10,-10 210,-10 210,210 -10,210')),
    ).toBeLessThan(0.1);
  });

  test('a notch moves straight out to the cut line', () => {
    const notched = addMark(rectangle, 'notch', { x: 100, y: 148 });
    expect(getFirstMarkPose(addSeamAllowance(notched, 15))).toEqual([115, 148, 180]);
  });

  test('a notch on a corner stays in line with one of its edges', () => {
    const notched = addMark(rectangle, 'notch', { x: 100, y: 150 });
    // prettier-ignore
    const expectedPoses = [[115, 150, 180], [100, 165, 270]];
    expect(expectedPoses).toContainEqual(getFirstMarkPose(addSeamAllowance(notched, 15)));
  });

  test('a notch in a closed dart stays on its seam', () => {
    const notched = addMark(darted, 'notch', { x: 104, y: 200 });
    expect(addSeamAllowance(notched, 15).marks).toEqual(notched.marks);
  });

  test('a drill hole on the traced line does not move', () => {
    const marks = [createMark({ x: 100, y: 0 })];
    expect(addSeamAllowance({ ...rectangle, marks }, 15).marks).toEqual(marks);
  });

  test('the image stays inside the traced line', () => {
    expect(getImageClip(addSeamAllowance(photographed, 15).image)).toEqual(photographed.outline);
  });

  test('any outline gets a valid cut line at the width, within 0.15 mm', () => {
    fc.assert(
      fc.property(outlineArbitrary, fc.integer({ min: 1, max: 50 }), (outline, widthMm) => {
        const shape = addSeamAllowance(createDraftPiece({ outline }), widthMm);
        expect(findShapeViolation(shape)).toBeNull();
        expect(Math.abs(getClearance(shape.outline, outline) - widthMm)).toBeLessThan(0.15);
      }),
      { numRuns: 30 },
    );
  });
});

describe('changeSeamAllowance', () => {
  const changeWidth = (shape, firstMm, secondMm) =>
    changeSeamAllowance(addSeamAllowance(shape, firstMm), secondMm);

  test.each([6, 15, 25])('the cut line is as if %d mm had been added at first', (widthMm) => {
    const { outline } = changeWidth(createDraftPiece({ outline: HALF_BODICE }), 15, widthMm);
    expect(outline).toEqual(getCutLine(HALF_BODICE, widthMm));
  });

  test('no second seam line is added', () => {
    expect(changeWidth(rectangle, 15, 10).lines).toHaveLength(1);
  });

  test.each([6, 25])('a notch moves straight to the cut line at %d mm', (widthMm) => {
    const notched = addMark(rectangle, 'notch', { x: 100, y: 148 });
    expect(getFirstMarkPose(changeWidth(notched, 15, widthMm))).toEqual([100 + widthMm, 148, 180]);
  });

  test('a notch in a dart that closes up returns to its seam', () => {
    const notched = addMark(darted, 'notch', { x: 109, y: 280 });
    expect(getFirstMarkPose(changeWidth(notched, 3, 15))).toEqual(getFirstMarkPose(notched));
  });

  test('the image stays inside the photographed cut line', () => {
    const { image } = changeSeamAllowance(addInnerSeamLine(photographed, 10), 20);
    expect(getImageClip(image)).toEqual(photographed.outline);
  });

  test('a piece without an allowance is refused', () => {
    expect(() => changeSeamAllowance(rectangle, 10)).toThrow('no seam allowance');
  });

  test('a width out of range is refused', () => {
    expect(() => changeWidth(rectangle, 15, 0)).toThrow('from 1 mm to 15 cm');
  });
});

describe('addInnerSeamLine', () => {
  test('the seam line is inside an unchanged outline', () => {
    const { outline, lines } = addInnerSeamLine(rectangle, 15);
    expect(outline).toBe(rectangle.outline);
    expect(getPathDistance(lines[0].points, createRectangle(170, 270))).toBeCloseTo(0, 3);
  });

  test('each side of a narrow neck gets a seam line', () => {
    const outline = parsePath('0,0 150,45 300,0 300,100 150,55 0,100');
    expect(addInnerSeamLine(createDraftPiece({ outline }), 10).lines).toHaveLength(2);
  });

  test('a piece narrower than two allowances is refused', () => {
    expect(() => addInnerSeamLine(rectangle, 100)).toThrow('too narrow');
  });

  test('any outline gets a seam line at the width, within 0.15 mm', () => {
    fc.assert(
      fc.property(outlineArbitrary, fc.integer({ min: 1, max: 25 }), (outline, widthMm) => {
        const [seam] = addInnerSeamLine(createDraftPiece({ outline }), widthMm).lines;
        expect(Math.abs(getClearance(seam.points, outline) - widthMm)).toBeLessThan(0.15);
      }),
      { numRuns: 30 },
    );
  });
});

describe.each([addSeamAllowance, addInnerSeamLine])('%p', (addSeam) => {
  test.each([0, -5, 0.5, 153, NaN])('a width of %d mm is refused', (widthMm) => {
    expect(() => addSeam(rectangle, widthMm)).toThrow('from 1 mm to 15 cm');
  });

  test('an outline that crosses itself is refused', () => {
    const crossed = createDraftPiece({ outline: parsePath('0,0 100,100 100,0 0,100') });
    expect(() => addSeam(crossed, 10)).toThrow('Outline crosses itself');
  });
});
