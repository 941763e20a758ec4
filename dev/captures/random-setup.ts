import { randomLcg } from 'd3-random';

import { PATTERN_PIECES, type PatternName } from '@/dev/patterns/pattern-pieces';
import {
  type Mat,
  type Material,
  placePiece,
  type TablePiece,
  type TableScene,
} from '@/dev/table/table-scene';
import { getBoundsSize, mergeBounds } from '@/lib/geometry/bounds';
import { interpolatePoints } from '@/lib/geometry/point';
import { getOutlineBounds } from '@/lib/piece/measure';
import type { Point } from '@/types/geometry';

import type { CaptureSetup } from './simulate-capture';

const PIECE_GAP_MM = 25;
/** Smaller pieces lie flat without a weight. */
const MIN_WEIGHTED_SIDE_MM = 230;
const MIN_DISTANCE_MM = 420;
// The camera distance, per millimetre from the centre, that keeps a point inside the frame.
const DISTANCE_PER_HALF_WIDTH = 4.1;
const DISTANCE_PER_HALF_HEIGHT = 2.1;

const PIECE_GROUPS: PatternName[][] = [
  ['bodiceFront'],
  ['sleeve', 'cuff'],
  ['skirtPanel'],
  ['collar', 'collarStand', 'yoke'],
  ['bodiceBack', 'pocket'],
  ['trouserLeg'],
  ['rectangle'],
];

function createMat(unit: Mat['unit'], color: string, lineColor: string): Mat {
  const size = unit === 'cm' ? { width: 60, height: 90 } : { width: 24, height: 36 };
  return { unit, size, color, lineColor };
}

const PAPERS: Material[] = ['manila', 'white_paper', 'kraft', 'tissue'];

/** Each surface, with the materials that contrast with it. */
const SURFACES: (Pick<TableScene, 'wood' | 'mat'> & { materials: Material[] })[] = [
  { wood: 'oak', mat: createMat('cm', '#1d5183', '#b9d6e8'), materials: PAPERS },
  { wood: 'walnut', materials: PAPERS },
  { wood: 'walnut', mat: createMat('in', '#1f5c49', '#dfe3a6'), materials: PAPERS },
  { wood: 'oak', materials: ['dark_fabric', 'white_paper'] },
  { wood: 'oak', mat: createMat('cm', '#e9b7c4', '#5d3a48'), materials: ['dark_fabric', 'kraft'] },
  { wood: 'walnut', materials: PAPERS },
  { wood: 'oak', mat: createMat('in', '#2b2c30', '#e2c545'), materials: PAPERS },
  { wood: 'oak', materials: ['dark_fabric', 'white_paper'] },
];

/** Lays the pieces out in a column that is centred on the origin. */
function stackPieces(names: PatternName[], material: Material, rotationDeg: number): TablePiece[] {
  const placeAt = (name: PatternName, y: number): TablePiece =>
    placePiece(PATTERN_PIECES[name], material, { x: 0, y }, rotationDeg);
  const boundsList = names.map((name) => getOutlineBounds(placeAt(name, 0).outline));
  const heightsMm = boundsList.map((bounds) => getBoundsSize(bounds).height + PIECE_GAP_MM);
  let topMm = (PIECE_GAP_MM - heightsMm.reduce((sum, heightMm) => sum + heightMm)) / 2;
  return names.map((name, index) => {
    const piece = placeAt(name, topMm - boundsList[index].minY);
    topMm += heightsMm[index];
    return piece;
  });
}

function placeWeights({ outline, lines }: TablePiece): Point[] {
  const { width, height } = getBoundsSize(getOutlineBounds(outline));
  if (Math.min(width, height) < MIN_WEIGHTED_SIDE_MM) return [];
  return lines
    .filter(({ kind }) => kind === 'grainline')
    .map(({ points }) => interpolatePoints(points[0], points[1], 0.8));
}

function getFramingDistanceMm(pieces: TablePiece[]): number {
  const { minX, minY, maxX, maxY } = mergeBounds(
    pieces.map(({ outline }) => getOutlineBounds(outline)),
  );
  return Math.max(
    MIN_DISTANCE_MM,
    DISTANCE_PER_HALF_WIDTH * Math.max(-minX, maxX),
    DISTANCE_PER_HALF_HEIGHT * Math.max(-minY, maxY),
  );
}

/** Consecutive seeds cycle through the surfaces and the pieces; everything else is random. */
export function createRandomSetup(seed: number): CaptureSetup {
  // The generator's first values are almost equal for small seeds, so the seed is spread first.
  const random = randomLcg((seed * Math.SQRT2) % 1);
  const sampleRange = (min: number, max: number): number => min + (max - min) * random();
  const sampleOptionalPoint = (probability: number): Point | undefined =>
    random() < probability ? { x: sampleRange(-200, 200), y: sampleRange(-250, 250) } : undefined;

  const { materials, ...surface } = SURFACES[seed % SURFACES.length];
  const material = materials[Math.floor(sampleRange(0, materials.length))];
  const pieces = stackPieces(
    PIECE_GROUPS[seed % PIECE_GROUPS.length],
    material,
    sampleRange(-12, 12),
  );
  return {
    scene: {
      ...surface,
      pieces,
      weights: pieces.flatMap(placeWeights),
      shadowCenter: sampleOptionalPoint(0.4),
      glareCenter: sampleOptionalPoint(0.25),
      camera: {
        target: { x: 0, y: 0 },
        distanceMm: getFramingDistanceMm(pieces) * sampleRange(1, 1.15),
        tiltDeg: sampleRange(0, 18),
        rollDeg: sampleRange(-3, 3),
      },
    },
    scaleError: sampleRange(-0.025, 0.025),
    optics: {
      // Only a mat's straight lines can reveal lens distortion.
      distortion: surface.mat ? sampleRange(-0.02, 0.03) : 0,
      blurPx: sampleRange(0.4, 1.2),
      noiseOpacity: sampleRange(0.02, 0.08),
      lightFalloff: sampleRange(0.1, 0.45),
    },
    stillQuarterTurnCount: Math.floor(sampleRange(0, 4)),
  };
}
