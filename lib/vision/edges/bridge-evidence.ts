import { range } from 'd3-array';

import { getLinePoint, getLineThrough } from '@/lib/geometry/line';
import type { Point } from '@/types/geometry';

import { type ColorTolerance, isBackgroundColor } from './background-color';
import { type Color, getMedianColor, getRgbDistance } from './color';
import type { ColorModel } from './color-model';
import type { EdgeContext } from './locate-edge';
import { createSampleLine, type PlaneImage, sampleLineColors } from './plane-image';
import { findNearestStation } from './stations';

/** Clear of the blur, and of the error of a bridge. */
export const BRIDGE_PROBE_DEPTH_MM = 2.5;
const PROBE_RADIUS_MM = 3;
const PROBE_SAMPLE_COUNT = 7;

/** Fractions of the bridge. */
const PROBE_POSITIONS = range(0.15, 0.9, 0.1);

/** Only half, because a ring weight is open in the middle. */
const MIN_OCCLUDED_SHARE = 0.5;
const MIN_EDGE_SHARE = 0.75;

/** Generous, so that neither a shadow nor a blurred grid in the mouth of a dart passes for an object. */
const COLOR_TOLERANCE: ColorTolerance = { maxPieceShare: 0.3, maxErrorShare: 0.14 };

/** The colours on the two sides of the edge. */
interface SideColors {
  inside: Color;
  outside: Color;
}

/** Samples beside `point`, where the edge runs from `start` to `end`. Probes slant, to cross grid lines. */
function sampleSides(view: PlaneImage, point: Point, start: Point, end: Point): SideColors {
  const tangent = { ...getLineThrough(start, end), origin: point };
  const [inside, outside] = [BRIDGE_PROBE_DEPTH_MM, -BRIDGE_PROBE_DEPTH_MM].map((depthMm) =>
    getMedianColor(
      sampleLineColors(
        view,
        createSampleLine(
          view,
          getLinePoint(tangent, -PROBE_RADIUS_MM, 0.5 * depthMm),
          getLinePoint(tangent, PROBE_RADIUS_MM, 1.5 * depthMm),
          PROBE_SAMPLE_COUNT,
        ),
      ),
    ),
  );
  return { inside, outside };
}

type Surface = 'piece' | 'background' | 'object';

function classifyColor(color: Color, references: readonly ColorModel[]): Surface {
  for (const model of references) {
    if (getRgbDistance(color, model.piece) < COLOR_TOLERANCE.maxErrorShare * model.contrast) {
      return 'piece';
    }
    if (isBackgroundColor(model, color, COLOR_TOLERANCE)) return 'background';
  }
  return 'object';
}

/**
 * Tells what the image shows along `bridge`, by the colours at the plain edge points `before` and
 * `after`: an object that lies over it, the edge of the piece, or neither.
 */
export function inspectBridge(
  { view, stations }: EdgeContext,
  before: Point,
  bridge: readonly Point[],
  after: Point,
): 'object' | 'edge' | null {
  const start = bridge[0];
  const end = bridge[bridge.length - 1];
  const references = [before, after].map((point) => findNearestStation(stations, point).colors);
  const probes = PROBE_POSITIONS.map((position) =>
    sampleSides(view, bridge[Math.floor(position * bridge.length)], start, end),
  );
  const getShare = (expectedInside: Surface, expectedOutside: Surface): number =>
    probes.filter(
      ({ inside, outside }) =>
        classifyColor(inside, references) === expectedInside &&
        classifyColor(outside, references) === expectedOutside,
    ).length / probes.length;
  if (getShare('object', 'object') >= MIN_OCCLUDED_SHARE) return 'object';
  return getShare('piece', 'background') >= MIN_EDGE_SHARE ? 'edge' : null;
}
