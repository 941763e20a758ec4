import { greatest } from 'd3-array';

import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getLineThrough, getSignedDistance } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import {
  findRingRuns,
  getRingItem,
  replaceRingRuns,
  type RingReplacement,
  type RingRun,
  sliceRing,
} from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

import { createBridge } from './bridge';

// The points of a ring are 1 mm apart here, so a length in millimetres is also an index offset.

const BEND_WINDOW_MM = 3;
const MIN_BEND_TURN_DEG = 14;
const TANGENT_LENGTH_MM = 6;

/** A U notch has four bends. */
const MAX_BEND_COUNT = 5;

/** Chord lengths, which include about 2 mm of plain edge at each end. */
const MAX_NOTCH_CHORD_MM = 17;
const MAX_SPUR_CHORD_MM = 9;

/** A deeper cut is a dart, and a shallower one is the roughness of the edge. */
const MAX_DEPTH_MM = 13;
const MIN_DEPTH_MM = 0.6;

function bridgeExcursion(ring: readonly Point[], run: RingRun): Point[] | null {
  const start = getRingItem(ring, run.startIndex - 1);
  const end = getRingItem(ring, run.endIndex + 1);
  const chordLengthMm = getDistance(start, end);
  if (chordLengthMm > MAX_NOTCH_CHORD_MM) return null;
  const bridge = createBridge(ring, run, TANGENT_LENGTH_MM);
  if (!bridge) return null;

  const chord = getLineThrough(start, end);
  const points = sliceRing(ring, run.startIndex, run.endIndex);
  const tip = greatest(points, (point) => Math.abs(getSignedDistance(chord, point))) ?? start;
  const depthMm = projectOntoPolyline(tip, [start, ...bridge, end], false).distance;
  if (depthMm < MIN_DEPTH_MM || depthMm > MAX_DEPTH_MM) return null;
  const isInward = getSignedDistance(chord, tip) > 0;
  return isInward || chordLengthMm <= MAX_SPUR_CHORD_MM ? bridge : null;
}

/**
 * Restores the uncut edge wherever a clockwise `ring` leaves a smooth curve and soon rejoins it: at
 * notches, loose threads and the stubs of grid lines.
 */
export function removeExcursions(ring: readonly Point[]): Point[] {
  const bends = findRingRuns(
    ring,
    (point, index) => {
      const before = getRingItem(ring, index - BEND_WINDOW_MM);
      const after = getRingItem(ring, index + BEND_WINDOW_MM);
      return Math.abs(getTurnDeg(before, point, after)) >= MIN_BEND_TURN_DEG;
    },
    BEND_WINDOW_MM,
  );

  const replacements: RingReplacement<Point>[] = [];
  for (let first = 0; first < bends.length; first++) {
    for (let last = first; last < first + Math.min(MAX_BEND_COUNT, bends.length); last++) {
      const endIndex = getRingItem(bends, last).endIndex + (last < bends.length ? 0 : ring.length);
      const run = { startIndex: bends[first].startIndex, endIndex };
      const items = bridgeExcursion(ring, run);
      if (!items) continue;
      replacements.push({ ...run, items });
      first = last;
      break;
    }
  }
  return replaceRingRuns(ring, replacements);
}
