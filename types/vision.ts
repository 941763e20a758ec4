import type { AffineMatrix, Homography, PathPoint, Point, Quadrilateral, Size } from './geometry';
import type { ScaleSource } from './piece';

// Pixel (0, 0) is the top-left corner of an image after EXIF orientation. Plane coordinates are
// millimetres on the table, as seen from above.

/** An encoded JPEG or PNG, and its mapping from pixels to the plane as AR reports it. */
export interface PlaneFrame {
  imageBytes: Uint8Array;
  frameToPlane: Homography;
}

export interface Capture {
  frame: PlaneFrame;
  /** A high-resolution JPEG from nearly the same pose, or null if none could be taken. */
  stillBytes: Uint8Array | null;
}

export interface LiveDetection {
  /** Coarse polygons of the whole pieces in view, in AR plane coordinates. */
  outlines: Point[][];
  /** Whether a piece crosses the edge of the view. Such a piece is never returned. */
  hasCutOffPiece: boolean;
}

export interface DetectedNotch extends Point {
  /** The direction into the piece, clockwise from +x. */
  angleDeg: number;
}

export interface DetectedPiece {
  outline: PathPoint[];
  notches: DetectedNotch[];
  drillHoles: Point[];
  grainline: [Point, Point] | null;
}

export interface RectifiedImage {
  jpegBytes: Uint8Array;
  widthPx: number;
  heightPx: number;
  imageToPlane: AffineMatrix;
}

export interface RectifiedPieceImage extends RectifiedImage {
  /** A reduced JPEG that covers the same area. */
  previewJpegBytes: Uint8Array;
}

export type ScanStage = 'decoding' | 'registering' | 'calibrating' | 'segmenting' | 'refining';

export interface ScanOptions {
  /** Aborting it rejects the operation with `CancelledError`. */
  signal?: AbortSignal;
  /** Called as each stage starts, in the order of `ScanStage`. A stage can be skipped. */
  onStage?: (stage: ScanStage) => void;
}

/** A calibrated image and the pieces in it. All of its geometry is in one plane frame. */
export interface Scan {
  pieces: DetectedPiece[];
  hasCutOffPiece: boolean;
  scaleSource: ScaleSource;
  /** Set when `scaleSource` is `mat_grid`. */
  grid: {
    pitchMm: number;
    /** One uncovered square, for the user to check `pitchMm` against. */
    square: Quadrilateral;
    /** Whether the grid and AR disagree too much for `pitchMm` to be used without confirmation. */
    needsConfirmation: boolean;
  } | null;
  /** Returns the whole view from above, at screen resolution. */
  rectifyOverview: (signal?: AbortSignal) => Promise<RectifiedImage>;
  /** Returns the area around `outline` from above, at full resolution. */
  rectifyPiece: (
    outline: readonly PathPoint[],
    signal?: AbortSignal,
  ) => Promise<RectifiedPieceImage>;
  /** Looks for a piece that contains `point` and is missing from `pieces`. */
  detectPieceAt: (point: Point) => Promise<DetectedPiece | null>;
  /** Releases the decoded pixels. No other function may be called afterwards. */
  dispose: () => void;
}

export type PhotoCalibration =
  | { scaleSource: 'mat_grid'; gridPitchMm: number }
  | {
      scaleSource: 'reference_rectangle';
      /** In photo pixels. */
      corners: Quadrilateral;
      /** `width` is the side from the first corner to the second. */
      sizeMm: Size;
    };

/** A decoded photo that has no scale yet. Its geometry is in photo pixels. */
export interface PhotoAnalysis {
  sizePx: Size;
  /** One uncovered square of the cutting mat, or null if there is no mat. */
  gridSquare: Quadrilateral | null;
  /** The corners of the likeliest sheet of paper, a long side first, or null. */
  sheetCorners: Quadrilateral | null;
  /** May be called repeatedly. The returned scan is valid until this analysis is disposed. */
  scanPhoto: (calibration: PhotoCalibration, options?: ScanOptions) => Promise<Scan>;
  dispose: () => void;
}
