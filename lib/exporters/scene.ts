import { MIN_LINE_POINT_COUNT } from '@/constants/limits';
import { applyAffine } from '@/lib/geometry/affine';
import { normalizeDegrees } from '@/lib/geometry/angle';
import { expandBounds, getBounds, getBoundsCorners, mergeBounds } from '@/lib/geometry/bounds';
import { memoizeByIdentity } from '@/lib/memoize';
import { flattenLine } from '@/lib/piece/flatten-line';
import { flattenOutline } from '@/lib/piece/measure';
import { getPieceToWorld, type PlacedShape } from '@/lib/piece/placement';
import { DRILL_RADIUS_MM, getGrainlineArrowheads, getNotchSegment } from '@/lib/piece/symbols';
import { layOutLabel, layOutName, type PieceText } from '@/lib/piece/text-layout';
import { estimateTextWidthEm } from '@/lib/piece/text-metrics';
import { transformPath, transformShape } from '@/lib/piece/transform';
import type { Bounds, PathPoint, Point } from '@/types/geometry';
import type { Line, Mark, PieceImage, Placement } from '@/types/piece';

import { normalizeText } from './normalize-text';
import type { StrokeKind } from './styles';

/** The extent of glyphs above and below the baseline, accents included. */
const ASCENT_EM = 1;
const DESCENT_EM = 0.3;

export type ExportPiece = PlacedShape & { name: string };

export interface Stroke {
  kind: Exclude<StrokeKind, 'drill'>;
  points: readonly PathPoint[];
  closed: boolean;
  /** `points`, flattened. */
  vertices: readonly PathPoint[];
}

/** A piece in world millimetres, y down. */
export interface ScenePiece {
  name: PieceText;
  outline: Stroke;
  lines: Stroke[];
  notches: Mark[];
  drillHoles: Point[];
  labels: PieceText[];
  /** Its `imageToPiece` maps pixels to the world. */
  image: PieceImage | null;
  /** The outline and the lines, followed by the grain arrowheads and the notch symbols. */
  strokes: Stroke[];
  /** Polylines that follow every stroke, and enclose every drill hole and text. */
  footprint: Pick<Stroke, 'vertices' | 'closed'>[];
  bounds: Bounds;
}

/** The one drawing that every format writes. */
export interface Scene {
  pieces: ScenePiece[];
  bounds: Bounds;
}

function createStraightStroke(kind: Stroke['kind'], points: readonly Point[]): Stroke {
  return { kind, points, closed: false, vertices: points };
}

function createSymbolStrokes(lines: readonly Line[], notches: readonly Mark[]): Stroke[] {
  const arrowheads = lines
    .filter(({ kind }) => kind === 'grainline')
    .flatMap(({ points }) => getGrainlineArrowheads(points));
  return [
    ...arrowheads.map((points) => createStraightStroke('grainline', points)),
    ...notches.map((notch) => createStraightStroke('notch', getNotchSegment(notch))),
  ];
}

function placeText(text: PieceText, placement: Placement): PieceText {
  return {
    ...text,
    text: normalizeText(text.text),
    anchor: applyAffine(getPieceToWorld(placement), text.anchor),
    angleDeg: normalizeDegrees(text.angleDeg + placement.rotationDeg),
  };
}

function getTextBox({ text, anchor, angleDeg, fontSizeMm }: PieceText): readonly Point[] {
  const halfWidthMm = (estimateTextWidthEm(text) * fontSizeMm) / 2;
  const corners = getBoundsCorners({
    minX: -halfWidthMm,
    minY: -ASCENT_EM * fontSizeMm,
    maxX: halfWidthMm,
    maxY: DESCENT_EM * fontSizeMm,
  });
  const textToWorld = getPieceToWorld({ posX: anchor.x, posY: anchor.y, rotationDeg: angleDeg });
  return transformPath(corners, textToWorld);
}

function getDrillBox(center: Point): readonly Point[] {
  return getBoundsCorners(expandBounds(getBounds([center]), DRILL_RADIUS_MM));
}

export const createScenePiece = memoizeByIdentity((piece: ExportPiece): ScenePiece => {
  const pieceToWorld = getPieceToWorld(piece);
  const world = transformShape(piece, pieceToWorld);
  const vertices = transformPath(flattenOutline(piece.outline), pieceToWorld);
  const outline: Stroke = { kind: 'outline', points: world.outline, closed: true, vertices };
  const lines = world.lines
    .map((line, index) => ({
      ...line,
      vertices: transformPath(flattenLine(piece.lines[index]), pieceToWorld),
    }))
    .filter(({ points }) => points.length >= MIN_LINE_POINT_COUNT);
  const notches = world.marks.filter(({ kind }) => kind === 'notch');
  const drillHoles = world.marks.filter(({ kind }) => kind === 'drill');
  const name = placeText(layOutName(piece.name, piece, piece.rotationDeg), piece);
  const labels = piece.marks
    .filter(({ kind }) => kind === 'label')
    .map((mark) => placeText(layOutLabel(mark), piece))
    .filter(({ text }) => text !== '');

  const strokes = [outline, ...lines, ...createSymbolStrokes(world.lines, notches)];
  const boxes = [...drillHoles.map(getDrillBox), ...[name, ...labels].map(getTextBox)];
  const footprint = [...strokes, ...boxes.map((box) => ({ vertices: box, closed: true }))];
  const bounds = mergeBounds(footprint.map((polyline) => getBounds(polyline.vertices)));
  const { image } = world;
  return { name, outline, lines, notches, drillHoles, labels, image, strokes, footprint, bounds };
});

/** `pieces` must not be empty. */
export function createScene(pieces: readonly ExportPiece[]): Scene {
  const scenePieces = pieces.map(createScenePiece);
  return { pieces: scenePieces, bounds: mergeBounds(scenePieces.map(({ bounds }) => bounds)) };
}
