import type { PieceImage, PieceShape } from '@/types/piece';
import type { DetectedPiece } from '@/types/vision';

import { createLine, createMark } from './create';

/** The result is in the plane frame of `detected`, into which `image` must map too. */
export function createShapeFromDetection(
  detected: DetectedPiece,
  image: PieceImage | null,
): PieceShape {
  const { outline, grainline, notches, drillHoles } = detected;
  return {
    outline,
    lines: grainline ? [createLine('grainline', grainline, false)] : [],
    marks: [
      ...notches.map((notch) => createMark('notch', notch, notch.angleDeg)),
      ...drillHoles.map((drillHole) => createMark('drill', drillHole)),
    ],
    image,
  };
}
