import { solve } from 'ml-matrix';

import {
  applyAffine,
  composeAffine,
  createRotation,
  createTranslation,
} from '@/lib/geometry/affine';
import { toDegrees } from '@/lib/geometry/angle';
import { getPointsAtArcLengths } from '@/lib/geometry/arc-length';
import { getDirectionDeg, offsetPoint } from '@/lib/geometry/point';
import { getCentroid, getSignedArea } from '@/lib/geometry/polygon';
import { getPolylineLength, projectOntoPolyline } from '@/lib/geometry/polyline';
import type { AffineMatrix, Point } from '@/types/geometry';

const SAMPLE_COUNT = 128;
const REFINEMENT_ITERATION_COUNT = 5;
const ORIGIN = { x: 0, y: 0 };

/** Returns equally spaced points in clockwise order. */
function samplePolygon(polygon: readonly Point[]): Point[] {
  const spacing = getPolylineLength(polygon, true) / SAMPLE_COUNT;
  const positions = Array.from({ length: SAMPLE_COUNT }, (_, index) => index * spacing);
  const samples = getPointsAtArcLengths(polygon, true, positions);
  return getSignedArea(polygon) > 0 ? samples : samples.reverse();
}

/** Orthogonal Procrustes fit of each source to the target that is `shift` samples further on. */
function fitShiftedSamples(
  sources: Point[],
  targets: Point[],
  shift: number,
): { sourceToTarget: AffineMatrix; correlation: number } {
  const sourceCenter = getCentroid(sources);
  const targetCenter = getCentroid(targets);
  let dotSum = 0;
  let crossSum = 0;
  sources.forEach((source, index) => {
    const target = targets[(index + shift) % SAMPLE_COUNT];
    const [sourceX, sourceY] = [source.x - sourceCenter.x, source.y - sourceCenter.y];
    const [targetX, targetY] = [target.x - targetCenter.x, target.y - targetCenter.y];
    dotSum += sourceX * targetX + sourceY * targetY;
    crossSum += sourceX * targetY - sourceY * targetX;
  });
  return {
    correlation: Math.hypot(dotSum, crossSum),
    sourceToTarget: composeAffine(
      createTranslation(-sourceCenter.x, -sourceCenter.y),
      createRotation(toDegrees(Math.atan2(crossSum, dotSum))),
      createTranslation(targetCenter.x, targetCenter.y),
    ),
  };
}

/** Point-to-line iterative closest point. */
function refineAlignment(
  samples: Point[],
  target: readonly Point[],
  initial: AffineMatrix,
): AffineMatrix {
  let sourceToTarget = initial;
  for (let iteration = 0; iteration < REFINEMENT_ITERATION_COUNT; iteration++) {
    const jacobian: number[][] = [];
    const residuals: number[][] = [];
    for (const sample of samples) {
      const { x, y } = applyAffine(sourceToTarget, sample);
      const { point, segmentIndex } = projectOntoPolyline({ x, y }, target, true);
      const tangentDeg = getDirectionDeg(
        target[segmentIndex],
        target[(segmentIndex + 1) % target.length],
      );
      const normal = offsetPoint(ORIGIN, tangentDeg + 90, 1);
      jacobian.push([normal.x, normal.y, normal.y * x - normal.x * y]);
      residuals.push([normal.x * (point.x - x) + normal.y * (point.y - y)]);
    }
    const [offsetX, offsetY, angleRad] = solve(jacobian, residuals, true).to1DArray();
    sourceToTarget = composeAffine(
      sourceToTarget,
      createRotation(toDegrees(angleRad)),
      createTranslation(offsetX, offsetY),
    );
  }
  return sourceToTarget;
}

/**
 * Returns rotations with translations from the polygon `source` onto `target`: the best one, and the
 * one half a perimeter further on, which can be better for a nearly symmetric outline.
 */
export function findRigidAlignments(
  source: readonly Point[],
  target: readonly Point[],
): AffineMatrix[] {
  const sources = samplePolygon(source);
  const targets = samplePolygon(target);
  const fits = sources.map((_, shift) => fitShiftedSamples(sources, targets, shift));
  const correlations = fits.map(({ correlation }) => correlation);
  const bestShift = correlations.indexOf(Math.max(...correlations));
  return [bestShift, (bestShift + SAMPLE_COUNT / 2) % SAMPLE_COUNT].map((shift) =>
    refineAlignment(sources, target, fits[shift].sourceToTarget),
  );
}
