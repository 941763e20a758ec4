import { createTranslation } from '@/lib/geometry/affine';
import { getBoundsCenter } from '@/lib/geometry/bounds';
import { createLine } from '@/lib/piece/create';
import { addMark } from '@/lib/piece/edits/marks';
import { addInnerSeamLine } from '@/lib/piece/edits/seam-allowance';
import { getOutlineBounds } from '@/lib/piece/measure';
import { transformShape } from '@/lib/piece/transform';
import type { PathPoint } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

const SEAM_ALLOWANCE_MM = 10;

/** Space-separated `x,y` pairs in millimetres. A leading `~` makes a curve point. */
type PointList = string;

interface PatternDefinition {
  name: string;
  /** Clockwise, with the seam allowance included. */
  outline: PointList;
  grainline: PointList;
  notches?: PointList;
  drillHoles?: PointList;
  markLines?: PointList[];
}

export interface PatternPiece extends PieceShape {
  name: string;
}

export function parsePoints(list: PointList = ''): PathPoint[] {
  return [...list.matchAll(/(~?)(-?[\d.]+),(-?[\d.]+)/g)].map(([, curvePrefix, x, y]) => ({
    x: Number(x),
    y: Number(y),
    ...(curvePrefix && { isCurve: true }),
  }));
}

/** Returns the piece with its seam line, and with the centre of its bounds at the origin. */
export function createPatternPiece(definition: PatternDefinition): PatternPiece {
  const { name, outline, grainline, notches, drillHoles, markLines = [] } = definition;
  let piece: PatternPiece = {
    name,
    outline: parsePoints(outline),
    lines: [
      createLine('grainline', parsePoints(grainline), false),
      ...markLines.map((list) => createLine('mark_line', parsePoints(list), false)),
    ],
    marks: [],
    image: null,
  };
  for (const point of parsePoints(notches)) piece = addMark(piece, 'notch', point);
  for (const point of parsePoints(drillHoles)) piece = addMark(piece, 'drill', point);
  piece = addInnerSeamLine(piece, SEAM_ALLOWANCE_MM);

  const center = getBoundsCenter(getOutlineBounds(piece.outline));
  return transformShape(piece, createTranslation(-center.x, -center.y));
}
