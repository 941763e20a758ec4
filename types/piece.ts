import type { AffineMatrix, PathPoint, Point } from './geometry';

export type LineKind = 'seam' | 'grainline' | 'mark_line';
export type MarkKind = 'notch' | 'drill' | 'label';
export type CaptureMethod = 'manual' | 'auto' | 'photo';
export type ScaleSource = 'ar' | 'mat_grid' | 'reference_rectangle' | 'measured_length';

export interface Line {
  id: string;
  kind: LineKind;
  points: readonly PathPoint[];
  closed: boolean;
}

export interface Mark {
  id: string;
  kind: MarkKind;
  x: number;
  y: number;
  /** Clockwise from +x: the direction into the piece for a notch, the baseline for a label. */
  angleDeg: number;
  text: string | null;
}

export interface PieceImage {
  /** The full-size JPEG, relative to the documents directory. */
  path: string;
  /** A reduced JPEG that covers the same area, for the Workspace. */
  previewPath: string;
  widthPx: number;
  heightPx: number;
  /** Full-size image pixels to piece millimetres. Its scale is the image's millimetres per pixel. */
  imageToPiece: AffineMatrix;
  /**
   * The part of the image that shows the piece, in full-size image pixels. Null until an edit
   * extends the outline beyond it. The image is drawn inside both this polygon and the outline.
   */
  clipPolygon: readonly Point[] | null;
}

/** Everything that is expressed in a piece's local frame, in millimetres. Never mutated. */
export interface PieceShape {
  outline: readonly PathPoint[];
  lines: readonly Line[];
  marks: readonly Mark[];
  image: PieceImage | null;
}

/** Local frame to world: rotate by `rotationDeg` (0 to 359.99), then translate, in millimetres. */
export interface Placement {
  posX: number;
  posY: number;
  rotationDeg: number;
}

/** What a capture produces and Piece Review edits. */
export interface PieceContent extends PieceShape {
  id: string;
  name: string;
  captureMethod: CaptureMethod;
  scaleSource: ScaleSource;
  /** The side of one mat square when `scaleSource` is `mat_grid`, otherwise null. */
  gridPitchMm: number | null;
}

/** A saved piece. Its local origin is the centroid of its outline. */
export interface Piece extends PieceContent, Placement {
  projectId: string;
  /** The index in the project's drawing order; 0 is at the back. */
  zOrder: number;
  showImage: boolean;
  createdAt: string;
}

/** What the drafts from one image have in common. They share its scale, and so its error. */
interface DraftCapture {
  id: string;
  pieceCount: number;
  /** The product of the size corrections that have been applied to this draft. */
  scaleFactor: number;
}

/**
 * An unsaved piece, whose geometry may be invalid. A draft that has the `id` of a saved piece is an
 * edit of that piece, and shares its local frame.
 */
export interface DraftPiece extends PieceContent {
  keepImage: boolean;
  /** Whether the outline is still being traced in Review. */
  isOutlineOpen: boolean;
  /** Null for a manual trace, and for an edit of a saved piece. */
  capture: DraftCapture | null;
}
