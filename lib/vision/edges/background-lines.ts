import { range } from 'd3-array';

import {
  fitLine,
  getLinePoint,
  getLineThrough,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
} from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { getRingItem } from '@/lib/geometry/ring';
import type { Contour } from '@/lib/vision/vectorize/smooth-contour';
import type { Point } from '@/types/geometry';

import { type Color, getMedianColor } from './color';
import { getRingTurnDeg } from './edge-point';
import { type PlaneImage, sampleNearestProfile, samplePointColor } from './plane-image';
import { createTangent, findNearestStation, getProfileLine, type Station } from './stations';

/** Lines are looked for in a band of twice this width outside the edge. */
const BAND_RADIUS_MM = 5;
const STEP_MM = 0.5;

/** A line exceeds the coverage this many steps to either side of it by the minimum height. */
const RIDGE_RADIUS = 3;
const MIN_RIDGE_HEIGHT = 0.2;

/** A chain of ridge points continues past a crossing line, which hides it at one or two stations. */
const MAX_LINK_LENGTH_MM = 10;
const MAX_FIRST_LINK_LENGTH_MM = 5;
const MAX_LINK_OFFSET_MM = 0.45;
const MIN_CHAIN_SIZE = 4;

/** A line is trusted this far from its centre, in multiples of the length that was seen. */
const EXTENT_PER_LENGTH = 3;

/** Half of the width of a mat's boldest lines. */
const LINE_HALF_WIDTH_MM = 0.6;

const MIN_CORNER_TURN_DEG = 20;
const SIDE_LENGTH_MM = 15;
const EXTENSION_POSITIONS_MM = range(4, 60, 2.5);

/** A straight line on the mat that resembles the piece and meets its edge at a shallow angle. */
export interface BackgroundLine extends InfiniteLine {
  extentMm: number;
}

function findRidgePoints(view: PlaneImage, station: Station, edgeDepthMm: number): Point[] {
  const radius = BAND_RADIUS_MM / STEP_MM;
  const centerDepthMm = edgeDepthMm - BAND_RADIUS_MM;
  const profile = sampleNearestProfile(
    view,
    getProfileLine(station, centerDepthMm, STEP_MM, 2 * radius + 1),
    station.colors,
  );
  const points: Point[] = [];
  for (let index = RIDGE_RADIUS; index < profile.length - RIDGE_RADIUS; index++) {
    const level = profile[index];
    if (level < MIN_RIDGE_HEIGHT) continue;
    const rise = level - profile[index - 1];
    const fall = level - profile[index + 1];
    const height = level - Math.max(profile[index - RIDGE_RADIUS], profile[index + RIDGE_RADIUS]);
    if (rise <= 0 || fall < 0 || height < MIN_RIDGE_HEIGHT) continue;
    const peakIndex = index + (rise - fall) / (2 * (rise + fall));
    points.push(getLinePoint(station, 0, centerDepthMm + (peakIndex - radius) * STEP_MM));
  }
  return points;
}

function canExtendChain(chain: readonly Point[], point: Point): boolean {
  const last = chain[chain.length - 1];
  if (chain.length === 1) return getDistance(last, point) <= MAX_FIRST_LINK_LENGTH_MM;
  return (
    getDistance(last, point) <= MAX_LINK_LENGTH_MM &&
    Math.abs(getSignedDistance(getLineThrough(chain[0], last), point)) <= MAX_LINK_OFFSET_MM
  );
}

/**
 * Finds the lines outside the edge that lies at `depthsMm`. Where one runs into the edge, the two
 * merge and the edge seems to follow the line, which only the line's visible part can reveal.
 */
export function findBackgroundLines(
  view: PlaneImage,
  stations: readonly Station[],
  depthsMm: readonly number[],
): BackgroundLine[] {
  const chains: Point[][] = [];
  let openChains: Point[][] = [];
  stations.forEach((station, index) => {
    for (const point of findRidgePoints(view, station, depthsMm[index])) {
      openChains = openChains.filter(
        (open) => getDistance(open[open.length - 1], point) <= 2 * MAX_LINK_LENGTH_MM,
      );
      const chain = openChains.find((open) => canExtendChain(open, point)) ?? [];
      if (chain.push(point) > 1) continue;
      chains.push(chain);
      openChains.push(chain);
    }
  });
  return chains
    .filter((chain) => chain.length >= MIN_CHAIN_SIZE)
    .map((chain) => ({
      ...fitLine(chain),
      extentMm: EXTENT_PER_LENGTH * getDistance(chain[0], chain[chain.length - 1]),
    }));
}

/**
 * Finds the lines that continue the sides of `contour` beyond its convex corners. On a piece that is
 * laid square to the grid, a line can hug a whole side and be visible nowhere else.
 */
export function findLinesBeyondCorners(
  view: PlaneImage,
  stations: readonly Station[],
  { ring, cornerIndices }: Contour,
): BackgroundLine[] {
  return cornerIndices
    .filter((index) => getRingTurnDeg(ring, index, SIDE_LENGTH_MM) >= MIN_CORNER_TURN_DEG)
    .flatMap((index) => {
      const { colors } = findNearestStation(stations, ring[index]);
      return [-SIDE_LENGTH_MM, SIDE_LENGTH_MM].flatMap((offset) => {
        const { direction } = getLineThrough(getRingItem(ring, index + offset), ring[index]);
        const extension = EXTENSION_POSITIONS_MM.map((position) => ({
          ...createTangent(
            view,
            getLinePoint({ origin: ring[index], direction }, position),
            direction,
          ),
          colors,
        }));
        return findBackgroundLines(
          view,
          extension,
          extension.map(() => BAND_RADIUS_MM),
        );
      });
    });
}

/** Tells whether one of `lines` is near enough to `point` to displace an edge that is measured there. */
export function isOnBackgroundLine(
  lines: readonly BackgroundLine[],
  point: Point,
  blurMm: number,
): boolean {
  const maxDistanceMm = LINE_HALF_WIDTH_MM + 2 * blurMm;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const deltaY = point.y - line.origin.y;
    if (deltaY > line.extentMm || deltaY < -line.extentMm) continue;
    if (
      Math.abs(getSignedDistance(line, point)) <= maxDistanceMm &&
      Math.abs(getPositionAlong(line, point)) <= line.extentMm
    ) {
      return true;
    }
  }
  return false;
}

/** Returns the typical colour of `lines`, or null if there are none. */
export function getLineColor(view: PlaneImage, lines: readonly BackgroundLine[]): Color | null {
  if (lines.length === 0) return null;
  const samples = lines.flatMap((line) =>
    [-2, 2].flatMap((position) => samplePointColor(view, getLinePoint(line, position))),
  );
  return getMedianColor(samples);
}
