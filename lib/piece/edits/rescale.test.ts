import { measureOutline } from '@/lib/piece/measure';
import { UserFacingError } from '@/lib/user-facing-error';
import { createDraftPiece, createMark, createRectangle } from '@/testing/pieces';

import { changeGridPitch, correctSize } from './rescale';

const piece = createDraftPiece({ scaleSource: 'mat_grid', gridPitchMm: 10 });
const [topLeft, topRight] = piece.outline;

describe('correctSize', () => {
  test('both axes are scaled to match the tape measurement', () => {
    expect(measureOutline(correctSize(piece, topLeft, topRight, 202).outline)).toMatchObject({
      widthMm: expect.closeTo(202),
      heightMm: expect.closeTo(303),
    });
  });

  test('the size no longer comes from the mat', () => {
    expect(correctSize(piece, topLeft, topRight, 202)).toMatchObject({
      scaleSource: 'measured_length',
      gridPitchMm: null,
    });
  });

  test('marks and the image are scaled too', () => {
    const content = {
      ...piece,
      marks: [createMark({ x: 10, y: 20 })],
      image: { imageToPiece: [1, 0, 0, 1, -5, -5] },
    };
    expect(correctSize(content, topLeft, topRight, 400)).toMatchObject({
      marks: [{ x: 20, y: 40 }],
      image: { imageToPiece: [2, 0, 0, 2, -10, -10] },
    });
  });

  test.each([0, 39])('points %d mm apart are refused', (x) => {
    expect(() => correctSize(piece, { x: 0, y: 0 }, { x, y: 0 }, 40)).toThrow('too close together');
  });

  test('a small piece can be measured across its width', () => {
    const outline = createRectangle(30, 30);
    expect(correctSize({ ...piece, outline }, outline[0], outline[1], 60).outline).toEqual(
      createRectangle(60, 60),
    );
  });

  test.each([
    [3400, 'over 5 m'],
    [2, 'under 1 cm'],
    [0, 'greater than zero'],
    [NaN, 'greater than zero'],
  ])('a measurement of %d mm is refused', (measuredMm, message) => {
    expect(() => correctSize(piece, topLeft, topRight, measuredMm)).toThrow(message);
  });
});

describe('changeGridPitch', () => {
  test('the piece is scaled by the ratio of the pitches', () => {
    expect(changeGridPitch(piece, 5)).toMatchObject({
      outline: createRectangle(100, 150),
      scaleSource: 'mat_grid',
      gridPitchMm: 5,
    });
  });

  test('a photo that has no outline yet is rescaled', () => {
    const content = { ...piece, outline: [], image: { imageToPiece: [1, 0, 0, 1, 4, 4] } };
    expect(changeGridPitch(content, 5).image.imageToPiece).toEqual([0.5, 0, 0, 0.5, 2, 2]);
  });

  test('a piece that was not measured on a mat is refused', () => {
    expect(() => changeGridPitch(createDraftPiece(), 10)).toThrow(UserFacingError);
  });
});
