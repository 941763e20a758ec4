import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { DetectedPiece } from '@/types/vision';

import { findDrillHoles } from './find-drill-holes';
import { findGrainline } from './find-grainline';
import { findNotches } from './find-notches';
import { scanInterior } from './scan-interior';

export function findMarks(edge: TracedEdge): Omit<DetectedPiece, 'outline'> {
  const { spotSamples, strokeSamples } = scanInterior(edge.view, edge.ring);
  return {
    notches: findNotches(edge),
    drillHoles: findDrillHoles(edge, spotSamples),
    grainline: findGrainline(edge, strokeSamples),
  };
}
