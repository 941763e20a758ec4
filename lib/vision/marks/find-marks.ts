import { getDistance } from '@/lib/geometry/point';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { DetectedPiece } from '@/types/vision';

import { findDrillHoles } from './find-drill-holes';
import { findGrainline } from './find-grainline';
import { findNotches } from './find-notches';
import { scanInterior } from './scan-interior';

/** A blurred arrowhead is nearly round. */
const ARROWHEAD_RADIUS_MM = 10;

export function findMarks(edge: TracedEdge): Omit<DetectedPiece, 'outline'> {
  const samples = scanInterior(edge.view, edge.ring);
  const grainline = findGrainline(edge, samples.strokeSamples);
  const drillHoles = findDrillHoles(edge, samples).filter(
    (hole) => !grainline?.some((tip) => getDistance(tip, hole) <= ARROWHEAD_RADIUS_MM),
  );
  return { notches: findNotches(edge), drillHoles, grainline };
}
