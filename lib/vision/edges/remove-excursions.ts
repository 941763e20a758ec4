import { greatest } from 'd3-array';

import { getLineThrough, getSignedDistance } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import {
  findRingRuns,
  getRingItem,
  type RingReplacement,
  type RingRun,
  sliceRing,
} from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

import { createBridge, MAX_NOTCH_DEPTH_MM } from './bridge';
import { BRIDGE_PROBE_DEPTH_MM, inspectBridge } from './bridge-evidence';
import { type EdgePoint, getRingTurnDeg, replaceEdgeRuns } from './edge-point';
import type { EdgeContext } from './locate-edge';

const BEND_WINDOW_MM = 3;
const MIN_BEND_TURN_DEG = 14;
const MIN_TANGENT_LENGTH_MM = 6;

/** A U notch has four bends, and the detour around a ring weight can have more. */
const MAX_BEND_COUNT = 10;

/** Chord lengths, which include about 2 mm of plain edge at each end. */
const MAX_BUMP_CHORD_MM = 10;
const MAX_NOTCH_CHORD_MM = 18;
const MAX_WEIGHT_CHORD_MM = 110;

/** A deeper cut is a dart, and a shallower one is the roughness of the edge. */
const MAX_DEPTH_PER_CHORD = 1.1;
const MIN_DEPTH_MM = 0.4;

/** A weight is compact, so a long and shallow detour is part of the pattern. */
const MIN_WEIGHT_DEPTH_PER_CHORD = 0.1;

function bridgeExcursion(
  context: EdgeContext,
  ring: readonly EdgePoint[],
  { startIndex, endIndex }: RingRun,
): Point[] | null {
  const start = getRingItem(ring, startIndex - 1);
  const end = getRingItem(ring, endIndex + 1);
  const chordLengthMm = getDistance(start, end);
  if (chordLengthMm > MAX_WEIGHT_CHORD_MM || endIndex - startIndex > ring.length / 2) return null;
  const tangentLengthMm = Math.max(MIN_TANGENT_LENGTH_MM, Math.round(chordLengthMm / 4));
  const before = getRingItem(ring, startIndex - 1 - tangentLengthMm);
  const after = getRingItem(ring, endIndex + 1 + tangentLengthMm);
  const bridge = createBridge(before, start, end, after);
  if (!bridge) return null;

  const chord = getLineThrough(start, end);
  const points = sliceRing(ring, startIndex, endIndex);
  const tip = greatest(points, (point) => Math.abs(getSignedDistance(chord, point))) ?? start;
  const depthMm = projectOntoPolyline(tip, [start, ...bridge, end], false).distance;
  const isMeasured = points.filter((point) => point.isReliable).length > points.length / 2;
  const maxChordMm =
    getSignedDistance(chord, tip) > 0 || !isMeasured ? MAX_NOTCH_CHORD_MM : MAX_BUMP_CHORD_MM;
  if (chordLengthMm <= maxChordMm && depthMm <= MAX_NOTCH_DEPTH_MM) {
    return depthMm >= MIN_DEPTH_MM ? bridge : null;
  }
  if (depthMm < BRIDGE_PROBE_DEPTH_MM || depthMm > MAX_DEPTH_PER_CHORD * chordLengthMm) return null;

  const evidence = inspectBridge(context, before, bridge, after);

  const isWeight = evidence === 'object' && depthMm >= MIN_WEIGHT_DEPTH_PER_CHORD * chordLengthMm;
  return isWeight || (evidence === 'edge' && !isMeasured) ? bridge : null;
}

/**
 * Restores the uncut edge wherever a clockwise `ring` from `resampleEdge` leaves a smooth curve and
 * rejoins it: at notches, stubs of grid lines, weights over the edge, and errors of the coarse outline.
 */
export function removeExcursions(
  context: EdgeContext,
  ring: readonly EdgePoint[],
): readonly EdgePoint[] {
  const bends = findRingRuns(
    ring,
    (_, index) => Math.abs(getRingTurnDeg(ring, index, BEND_WINDOW_MM)) >= MIN_BEND_TURN_DEG,
    BEND_WINDOW_MM,
  );
  const replacements: RingReplacement<EdgePoint>[] = [];
  for (let first = 0; first < bends.length; first++) {
    for (let last = first; last < first + Math.min(MAX_BEND_COUNT, bends.length); last++) {
      const endIndex = getRingItem(bends, last).endIndex + (last < bends.length ? 0 : ring.length);
      const run = { startIndex: bends[first].startIndex, endIndex };
      const items = bridgeExcursion(context, ring, run);
      if (!items) continue;
      replacements.push({ ...run, items });
      first = last;
      break;
    }
  }
  return replaceEdgeRuns(ring, replacements);
}
