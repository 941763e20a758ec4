import { range } from 'd3-array';

import { offsetPoint } from '@/lib/geometry/point';
import { type Color, getRgbDistance } from '@/lib/vision/edges/color';
import {
  createSampleLine,
  type PlaneImage,
  sampleLineColors,
} from '@/lib/vision/edges/plane-image';
import type { Point } from '@/types/geometry';

const RAY_STEP_MM = 0.35;

/** A sample is not material if its fill is at least this. */
export const MIN_FILL = 0.45;

/** Material within this distance of the centre counts less, because it may be a grid line. */
const CORE_RADIUS_MM = 2.5;

/** Small print blurs into a mixture of ink and material that is paler than this. */
const MIN_SOLID_FILL = 0.68;

/** The distances from a mixture to its two colours sum to less than this, over the one between them. */
const MAX_MIXTURE_DISTANCE_RATIO = 1.2;

/** The colours at a candidate for a hole. */
export interface SpotColors {
  piece: Color;
  /** What a hole there would show. */
  background: Color;
  /** What it does show. */
  spot: Color;
  /** The distance from `piece` to `background`, in levels. */
  contrast: number;
}

/** The samples along a radius of a spot, from its centre outwards. */
export interface Ray {
  angleDeg: number;
  /** Interleaved colours. */
  samples: Float32Array;
  /** The difference from the material, as a share of the background's. */
  fills: number[];
  /** Where the material starts, which ink beside the spot moves outwards. Null if it does not. */
  materialEdgeMm: number | null;
  /** Where the spot's own colour ends, which a grid line in it moves inwards. Null if it does not. */
  colorEdgeMm: number | null;
}

/** The change point of a cumulative sum, which a thin line inside or outside does not move. */
function findMaterialEdge(fills: readonly number[]): number | null {
  let index = 0;
  let total = 0;
  let maxTotal = -Infinity;
  for (let step = 0; step < fills.length; step++) {
    total += fills[step] >= MIN_FILL ? 1 : -Math.min(1, (step * RAY_STEP_MM) / CORE_RADIUS_MM);
    if (total <= maxTotal) continue;
    maxTotal = total;
    index = step;
  }
  if (fills[index] < MIN_FILL || index === fills.length - 1) return null;
  return RAY_STEP_MM * (index + (fills[index] - MIN_FILL) / (fills[index] - fills[index + 1]));
}

function getSampleDistance(samples: Float32Array, index: number, color: Color): number {
  const red = samples[3 * index] - color[0];
  const green = samples[3 * index + 1] - color[1];
  const blue = samples[3 * index + 2] - color[2];
  return Math.sqrt(red * red + green * green + blue * blue);
}

function findColorEdge(samples: Float32Array, { piece, spot }: SpotColors): number | null {
  const threshold = MIN_FILL * getRgbDistance(piece, spot);
  let previous = getSampleDistance(samples, 0, spot);
  for (let index = 1; previous < threshold && 3 * index < samples.length; index++) {
    const distance = getSampleDistance(samples, index, spot);
    if (distance >= threshold) {
      return RAY_STEP_MM * (index - (distance - threshold) / (distance - previous));
    }
    previous = distance;
  }
  return null;
}

export function sampleRays(
  view: PlaneImage,
  colors: SpotColors,
  center: Point,
  lengthMm: number,
  rayCount: number,
): Ray[] {
  const stepCount = Math.ceil(lengthMm / RAY_STEP_MM);
  const indices = range(stepCount + 1);
  return range(0, 360, 360 / rayCount).map((angleDeg) => {
    const end = offsetPoint(center, angleDeg, stepCount * RAY_STEP_MM);
    const samples = sampleLineColors(view, createSampleLine(view, center, end, stepCount + 1));
    const fills = indices.map(
      (index) => getSampleDistance(samples, index, colors.piece) / colors.contrast,
    );
    return {
      angleDeg,
      samples,
      fills,
      materialEdgeMm: findMaterialEdge(fills),
      colorEdgeMm: findColorEdge(samples, colors),
    };
  });
}

export function getRimPoints(
  center: Point,
  rays: readonly Ray[],
  edge: 'materialEdgeMm' | 'colorEdgeMm',
): Point[] {
  return rays.flatMap((ray) =>
    ray[edge] === null ? [] : offsetPoint(center, ray.angleDeg, ray[edge]),
  );
}

/** Returns the share of the samples within `radiusMm` that show no material: background or a grid line. */
export function getSolidShare(
  rays: readonly Ray[],
  { piece, spot, contrast }: SpotColors,
  radiusMm: number,
): number {
  const maxMixtureDistance = MAX_MIXTURE_DISTANCE_RATIO * getRgbDistance(piece, spot);
  const areSolid = rays.flatMap(({ samples, fills }) =>
    fills
      .slice(0, radiusMm / RAY_STEP_MM)
      .map(
        (fill, index) =>
          fill >= MIN_SOLID_FILL ||
          fill * contrast + getSampleDistance(samples, index, spot) > maxMixtureDistance,
      ),
  );
  return areSolid.filter(Boolean).length / areSolid.length;
}
