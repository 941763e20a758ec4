import type { PathPoint } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

// The garment pieces that the illustrations show, in millimetres around their centres.

function createCorner(x: number, y: number): PathPoint {
  return { x, y };
}

function createCurve(x: number, y: number): PathPoint {
  return { x, y, isCurve: true };
}

function createShape(outline: PathPoint[], grainline: PathPoint[]): PieceShape {
  const lines = [{ id: 'grainline', kind: 'grainline', points: grainline, closed: false } as const];
  return { outline, lines, marks: [], image: null };
}

export const SHIRT_FRONT = createShape(
  [
    createCorner(-140, -215),
    createCurve(-92, -228),
    createCurve(-62, -262),
    createCorner(-54, -305),
    createCorner(90, -258),
    createCurve(76, -170),
    createCurve(92, -88),
    createCorner(152, -60),
    createCurve(134, 110),
    createCorner(150, 290),
    createCorner(-140, 300),
  ],
  [createCorner(-10, -80), createCorner(-10, 150)],
);

export const DARTED_BODICE = createShape(
  [
    createCorner(-135, -205),
    createCurve(-84, -214),
    createCorner(-50, -248),
    createCorner(84, -200),
    createCurve(72, -110),
    createCurve(90, -42),
    createCorner(142, -18),
    createCorner(120, 222),
    createCorner(14, 236),
    createCorner(-14, 50),
    createCorner(-36, 238),
    createCorner(-135, 238),
  ],
  [createCorner(-40, -140), createCorner(-40, 10)],
);

export const SLEEVE = createShape(
  [
    createCorner(-180, -100),
    createCurve(-122, -130),
    createCurve(-66, -212),
    createCurve(0, -240),
    createCurve(68, -210),
    createCurve(120, -132),
    createCorner(180, -100),
    createCorner(118, 260),
    createCorner(-118, 260),
  ],
  [createCorner(0, -90), createCorner(0, 110)],
);
