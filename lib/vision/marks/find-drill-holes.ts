import { groups, least, range } from 'd3-array';

import { scaleVector } from '@/lib/camera/vector3';
import { getDistance } from '@/lib/geometry/point';
import { type ColorTolerance, isBackgroundColor } from '@/lib/vision/edges/background-color';
import { getBrightness, getMedianColor, getRgbDistance } from '@/lib/vision/edges/color';
import type { Station } from '@/lib/vision/edges/stations';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { Point } from '@/types/geometry';

import { getMeanPoint, MAX_HOLE_RADIUS_MM, measureHole } from './measure-hole';
import type { InteriorSamples, SpotSample } from './scan-interior';
import type { SpotColors } from './spot-rays';

const CANDIDATE_CELL_MM = 4;
const MIN_CANDIDATE_AREA_MM2 = 2.2;

/** Bounds the time on a printed fabric, which is spotted all over. */
const MAX_CANDIDATE_COUNT = 60;

/** Loose, because a sample may lie on the rim of a hole or beside a grid line. */
const CANDIDATE_TOLERANCE: ColorTolerance = { maxPieceShare: 0.4, maxErrorShare: 0.15 };

/** The background under a piece is unknown, so a spot is compared with that of several stations. */
const COMPARED_STATION_COUNT = 8;
const MIN_MATCHING_STATION_COUNT = 2;

/** In levels. A fainter hole cannot be told from the mat's crossings as seen through tracing paper. */
const MIN_CONTRAST = 45;

/** A spot nearer to the edge is the end of a notch. */
const MIN_EDGE_DISTANCE_MM = 6;

/** Returns the colours that a hole at `samples` would have, or null if they show no background. */
function matchSpotColors(
  stations: readonly Station[],
  samples: readonly SpotSample[],
): SpotColors | null {
  const piece = getMedianColor(samples.flatMap(({ material }) => material));
  const matches = range(COMPARED_STATION_COUNT).flatMap((index) => {
    const { colors } = stations[Math.floor((index * stations.length) / COMPARED_STATION_COUNT)];
    const gain = getBrightness(piece) / getBrightness(colors.piece);
    const expected = {
      piece,
      background: scaleVector(colors.background, gain),
      contrast: gain * colors.contrast,
    };
    // The opening of a ring weight has the weight around it, not the piece.
    if (getRgbDistance(piece, scaleVector(colors.piece, gain)) > expected.contrast / 2) return [];
    const isMatch = samples.some(({ color }) =>
      isBackgroundColor(expected, color, CANDIDATE_TOLERANCE),
    );
    return isMatch ? [expected.background] : [];
  });
  if (matches.length < MIN_MATCHING_STATION_COUNT) return null;
  const background = getMedianColor(matches.flat());
  const contrast = getRgbDistance(piece, background);
  if (contrast < MIN_CONTRAST) return null;
  const nearest = least(samples, ({ color }) => getRgbDistance(color, background)) ?? samples[0];
  return { piece, background, spot: nearest.color, contrast };
}

/** Finds the punched holes: small discs in which the background shows. */
export function findDrillHoles(
  edge: TracedEdge,
  { spotSamples, stepMm }: InteriorSamples,
): Point[] {
  const minSampleCount = Math.floor(MIN_CANDIDATE_AREA_MM2 / stepMm ** 2);
  const cells = groups(
    spotSamples,
    ({ x, y }) => `${Math.floor(x / CANDIDATE_CELL_MM)},${Math.floor(y / CANDIDATE_CELL_MM)}`,
  )
    .map(([, samples]) => samples)
    .filter((samples) => samples.length >= minSampleCount)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT);

  const holes: Point[] = [];
  const isKnown = (point: Point): boolean =>
    holes.some((hole) => getDistance(hole, point) < MAX_HOLE_RADIUS_MM);
  for (const samples of cells) {
    const seed = getMeanPoint(samples);
    if (isKnown(seed)) continue;
    const colors = matchSpotColors(edge.stations, samples);
    const center = colors && measureHole(edge, colors, seed);
    if (!center || isKnown(center)) continue;
    if (edge.ring.every((point) => getDistance(point, center) >= MIN_EDGE_DISTANCE_MM)) {
      holes.push(center);
    }
  }
  return holes;
}
