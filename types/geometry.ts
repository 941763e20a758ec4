/** In every frame x points right and y down, so a positive angle is clockwise. */
export interface Point {
  x: number;
  y: number;
}

/** A path runs smoothly through a curve point, and turns at any other point. */
export interface PathPoint extends Point {
  isCurve?: boolean;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Four corners in clockwise order. */
export type Quadrilateral = readonly [Point, Point, Point, Point];

/** `[a, b, c, d, e, f]` in SVG order: x' = ax + cy + e, y' = bx + dy + f. */
export type AffineMatrix = readonly [number, number, number, number, number, number];

/** A row-major 3×3 projective transform. */
// prettier-ignore
export type Homography = readonly [
  number, number, number,
  number, number, number,
  number, number, number,
];
