import { offsetPoint } from '@/lib/geometry/point';
import type { Point, Size } from '@/types/geometry';

import { fillWithShadow, strokePolyline } from './canvas';
import { drawText } from './draw-text';
import { GRID_PITCH_MM, type Mat } from './table-scene';

const BORDER_MM = 20;
const CORNER_RADIUS_MM = 16;
const THICKNESS_MM = 3;
const MINOR_LINE_WIDTH_MM = 0.35;
const MAJOR_LINE_WIDTH_MM = 0.9;
const NUMBER_SIZE_MM = 8;
const DIAGONAL_ANGLES_DEG = [30, 45, 60];

const RULINGS = {
  cm: { squaresPerUnit: 1, squaresPerMajorLine: 5 },
  in: { squaresPerUnit: 2, squaresPerMajorLine: 2 },
};

/** Draws the lines and numbers along one axis. `toPoint` maps (along, across) to mat millimetres. */
function drawRuling(
  context: CanvasRenderingContext2D,
  unit: Mat['unit'],
  { width: alongMm, height: acrossMm }: Size,
  toPoint: (along: number, across: number) => Point,
): void {
  const { squaresPerUnit, squaresPerMajorLine } = RULINGS[unit];
  const squareCount = Math.round(alongMm / GRID_PITCH_MM[unit]);
  for (let index = 0; index <= squareCount; index++) {
    const positionMm = index * GRID_PITCH_MM[unit];
    const isMajor = index % squaresPerMajorLine === 0;
    context.lineWidth = isMajor ? MAJOR_LINE_WIDTH_MM : MINOR_LINE_WIDTH_MM;
    strokePolyline(context, [toPoint(positionMm, 0), toPoint(positionMm, acrossMm)]);
    if (!isMajor) continue;
    for (const across of [-BORDER_MM / 2, acrossMm + BORDER_MM / 2]) {
      drawText(
        context,
        String(index / squaresPerUnit),
        toPoint(positionMm, across),
        NUMBER_SIZE_MM,
      );
    }
  }
}

function drawDiagonals(context: CanvasRenderingContext2D, { width, height }: Size): void {
  context.beginPath();
  context.rect(0, 0, width, height);
  context.clip();
  context.lineWidth = MINOR_LINE_WIDTH_MM;
  const origin = { x: 0, y: height };
  for (const angleDeg of DIAGONAL_ANGLES_DEG) {
    strokePolyline(context, [origin, offsetPoint(origin, -angleDeg, width + height)]);
  }
}

export function drawMat(context: CanvasRenderingContext2D, mat: Mat): void {
  const unitMm = GRID_PITCH_MM[mat.unit] * RULINGS[mat.unit].squaresPerUnit;
  const width = mat.size.width * unitMm;
  const height = mat.size.height * unitMm;
  context.save();
  context.translate(-width / 2, -height / 2);

  context.beginPath();
  context.roundRect(
    -BORDER_MM,
    -BORDER_MM,
    width + 2 * BORDER_MM,
    height + 2 * BORDER_MM,
    CORNER_RADIUS_MM,
  );
  context.fillStyle = mat.color;
  fillWithShadow(context, THICKNESS_MM);

  context.fillStyle = mat.lineColor;
  context.strokeStyle = mat.lineColor;
  drawRuling(context, mat.unit, { width, height }, (x, y) => ({ x, y }));
  drawRuling(context, mat.unit, { width: height, height: width }, (y, x) => ({ x, y }));
  drawDiagonals(context, { width, height });
  context.restore();
}
