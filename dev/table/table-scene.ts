import type { CameraPlacement } from '@/dev/camera/pinhole';
import type { PatternPiece } from '@/dev/patterns/create-pattern-piece';
import { composeAffine, createRotation, createTranslation } from '@/lib/geometry/affine';
import { transformShape } from '@/lib/piece/transform';
import type { Point, Size } from '@/types/geometry';

export type Material = 'manila' | 'white_paper' | 'kraft' | 'tissue' | 'dark_fabric';
export type Wood = 'oak' | 'walnut';

/** A cutting mat, centred on the table's origin. */
export interface Mat {
  unit: 'cm' | 'in';
  /** The ruled area, in `unit`. */
  size: Size;
  color: string;
  lineColor: string;
}

/** The side of a mat's smallest square. */
export const GRID_PITCH_MM = { cm: 10, in: 12.7 };

export interface TablePiece extends PatternPiece {
  material: Material;
}

/** All geometry is in table millimetres. */
export interface TableScene {
  wood: Wood;
  mat?: Mat;
  pieces: TablePiece[];
  weights?: Point[];
  /** The centre of the soft shadow that the phone casts. */
  shadowCenter?: Point;
  glareCenter?: Point;
  camera: CameraPlacement;
}

export function placePiece(
  piece: PatternPiece,
  material: Material,
  center: Point,
  rotationDeg = 0,
): TablePiece {
  const pieceToTable = composeAffine(
    createRotation(rotationDeg),
    createTranslation(center.x, center.y),
  );
  return { ...transformShape(piece, pieceToTable), material };
}
