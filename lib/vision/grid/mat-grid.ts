import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import type { PlaneMapping } from '@/lib/vision/mapping/plane-mapping';
import type { Point, Quadrilateral } from '@/types/geometry';

/** A cutting mat's grid, before its pitch is known. */
export interface MatGrid {
  /** Its plane unit is the mat's smallest square, with a line at every integer. */
  mapping: PlaneMapping;
  /** One uncovered square near the centre of the image, in pixels. */
  square: Quadrilateral;
  /** A sample of the visible crossings inside the mat's border, in pixels. */
  crossings: Point[];
}

/**
 * 1 where the lines are lighter than the mat, and -1 where they are darker. Grey is the mean of red
 * and green throughout, because blue would cancel the contrast of yellow lines on a blue mat.
 */
export type LinePolarity = 1 | -1;

export interface Crossing {
  /** Integer lattice coordinates. */
  site: Point;
  imagePoint: Point;
  /** Of its faintest arm, in grey levels. */
  contrast: number;
  /** The mean width of its lines at half their contrast, in squares. */
  lineWidth: number;
  /** The mean step in brightness across its lines, as a fraction of their contrast. */
  shadeStep: number;
}

/** A grid of lines that is being fitted to an image. It may turn out not to be a mat's. */
export interface Lattice {
  pixels: RgbaImage;
  polarity: LinePolarity;
  mapping: PlaneMapping;
  crossings: Crossing[];
}
