import { expandBounds, getBoundsCorners } from '@/lib/geometry/bounds';
import { flattenPath } from '@/lib/geometry/path';
import { getDirectionDeg, getDistance, interpolatePoints, offsetPoint } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import { flattenOutline, getOutlineBounds } from '@/lib/piece/measure';
import { DRILL_RADIUS_MM, getGrainlineArrowheads, NOTCH_DEPTH_MM } from '@/lib/piece/symbols';
import type { Point } from '@/types/geometry';
import type { Line, Mark } from '@/types/piece';

import {
  addCircle,
  addPolyline,
  fillWithNoise,
  fillWithShadow,
  type NoiseLayer,
  strokePolyline,
} from './canvas';
import { drawText } from './draw-text';
import type { Material, TablePiece } from './table-scene';

interface MaterialStyle {
  color: string;
  inkColor: string;
  /** How far the edge lifts off the table. */
  shadowHeightMm: number;
  notchShape: 'slit' | 'v';
  texture: NoiseLayer[];
}

const MOTTLING: NoiseLayer = { grain: { width: 14, height: 11 }, opacity: 0.03 };
const FIBERS: NoiseLayer = { grain: { width: 1.1, height: 0.7 }, opacity: 0.05 };
const LAID_LINES: NoiseLayer = { grain: { width: 60, height: 0.9 }, opacity: 0.07 };
const CREASES: NoiseLayer = { grain: { width: 7, height: 45 }, opacity: 0.07 };
const WARP_THREADS: NoiseLayer = { grain: { width: 0.5, height: 5 }, opacity: 0.08 };
const WEFT_THREADS: NoiseLayer = { grain: { width: 5, height: 0.5 }, opacity: 0.08 };

const PAPER: MaterialStyle = {
  color: '#f1efe9',
  inkColor: '#39332e',
  shadowHeightMm: 0.6,
  notchShape: 'v',
  texture: [MOTTLING, FIBERS],
};

const MATERIAL_STYLES: Record<Material, MaterialStyle> = {
  white_paper: PAPER,
  manila: { ...PAPER, color: '#e2c08a', notchShape: 'slit' },
  kraft: { ...PAPER, color: '#cb965a', texture: [MOTTLING, FIBERS, LAID_LINES] },
  tissue: {
    ...PAPER,
    color: 'rgba(236, 222, 194, 0.7)',
    shadowHeightMm: 0,
    texture: [MOTTLING, CREASES],
  },
  dark_fabric: {
    ...PAPER,
    color: '#232b42',
    inkColor: '#aab0c0',
    texture: [WARP_THREADS, WEFT_THREADS],
  },
};

const NOTCH_HALF_WIDTHS_MM = { slit: { mouth: 0.8, tip: 0.8 }, v: { mouth: 3, tip: 0 } };
/** The cut starts outside the outline, so that it also opens a concave edge. */
const NOTCH_OVERCUT_MM = 1;
const INK_WIDTH_MM = 0.7;
const SEAM_DASH_MM = [6, 4];

function getNotchPolygon(notch: Mark, shape: MaterialStyle['notchShape']): Point[] {
  const halfWidthsMm = NOTCH_HALF_WIDTHS_MM[shape];
  const mouth = offsetPoint(notch, notch.angleDeg, -NOTCH_OVERCUT_MM);
  const tip = offsetPoint(notch, notch.angleDeg, NOTCH_DEPTH_MM);
  const acrossDeg = notch.angleDeg + 90;
  return [
    offsetPoint(mouth, acrossDeg, halfWidthsMm.mouth),
    offsetPoint(tip, acrossDeg, halfWidthsMm.tip),
    offsetPoint(tip, acrossDeg, -halfWidthsMm.tip),
    offsetPoint(mouth, acrossDeg, -halfWidthsMm.mouth),
  ];
}

function clipCutouts(context: CanvasRenderingContext2D, piece: TablePiece): void {
  const { notchShape } = MATERIAL_STYLES[piece.material];
  const bounds = expandBounds(getOutlineBounds(piece.outline), NOTCH_DEPTH_MM);
  context.beginPath();
  addPolyline(context, getBoundsCorners(bounds), true);
  for (const mark of piece.marks) {
    if (mark.kind === 'notch') addPolyline(context, getNotchPolygon(mark, notchShape), true);
    if (mark.kind === 'drill') addCircle(context, mark, DRILL_RADIUS_MM);
  }
  context.clip('evenodd');
}

function printLine(context: CanvasRenderingContext2D, line: Line, pieceName: string): void {
  context.setLineDash(line.kind === 'seam' ? SEAM_DASH_MM : []);
  strokePolyline(context, flattenPath(line.points, line.closed), line.closed);
  if (line.kind !== 'grainline') return;

  for (const arrowhead of getGrainlineArrowheads(line.points)) strokePolyline(context, arrowhead);
  const [start, end] = line.points;
  const angleDeg = getDirectionDeg(start, end);
  const sizeMm = Math.round(clamp(getDistance(start, end) / 14, 11, 20));
  const center = offsetPoint(interpolatePoints(start, end, 0.5), angleDeg - 90, sizeMm);
  drawText(context, pieceName.toUpperCase(), center, sizeMm, angleDeg);
}

export function drawPiece(
  context: CanvasRenderingContext2D,
  piece: TablePiece,
  noiseTile: HTMLCanvasElement,
): void {
  const style = MATERIAL_STYLES[piece.material];
  context.save();
  clipCutouts(context, piece);

  context.beginPath();
  addPolyline(context, flattenOutline(piece.outline), true);
  context.fillStyle = style.color;
  fillWithShadow(context, style.shadowHeightMm);
  for (const layer of style.texture) fillWithNoise(context, noiseTile, layer);

  context.fillStyle = style.inkColor;
  context.strokeStyle = style.inkColor;
  context.lineWidth = INK_WIDTH_MM;
  for (const line of piece.lines) printLine(context, line, piece.name);
  context.restore();
}
