import { least, range } from 'd3-array';

import { getLinePoint, getLineThrough, type InfiniteLine } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { getRingItem, resampleRing } from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

import { CHANNEL_COUNT, type Color } from './color';
import { type ColorModel, fitColorModel } from './color-model';
import { type PlaneImage, type SampleLine, sampleLineColors } from './plane-image';
import { containsPoint, createScanlinePolygon } from './scanline-polygon';

/** Colours are sampled on normals this far apart. It divides no common grid pitch. */
const PROBE_SPACING_MM = 3;
const SAMPLES_PER_PROBE = 3;
const BAND_WIDTH_MM = 3.6;

/** A model serves 12 mm of the edge, so it follows the border of a shadow or of the mat. */
const PROBES_PER_MODEL = 4;

/** A model is fitted to 27 mm of the edge, so a notch or a grid line cannot move its medians. */
const WINDOW_RADIUS_PROBES = 4;

/** Below this many levels, both bands lie on the same material. */
const MIN_CONTRAST = 8;

/** The colour bands start at this share of the search range: medians tolerate a few stray samples. */
const MARGIN_PER_RANGE = 0.7;

export interface EdgeSearch {
  spacingMm: number;
  /** The greatest distance between a station and the edge. */
  rangeMm: number;
}

/** A tangent of a clockwise ring, so that a positive signed distance is a depth into the piece. */
export interface Station extends InfiniteLine {
  colors: ColorModel;
}

function getTangents(ring: readonly Point[], spacingMm: number): InfiniteLine[] {
  const points = resampleRing(ring, spacingMm);
  return points.map((origin, index) => ({
    origin,
    direction: getLineThrough(getRingItem(points, index - 1), getRingItem(points, index + 1))
      .direction,
  }));
}

/** Samples a band that starts at `nearDepthMm` and extends away from the edge. */
function sampleBand(
  view: PlaneImage,
  probes: readonly InfiniteLine[],
  nearDepthMm: number,
): Float32Array {
  const samples = new Float32Array(probes.length * SAMPLES_PER_PROBE * CHANNEL_COUNT);
  const farDepthMm = nearDepthMm + Math.sign(nearDepthMm) * BAND_WIDTH_MM;
  probes.forEach((probe, index) => {
    const start = getLinePoint(probe, 0, nearDepthMm);
    const line = { start, end: getLinePoint(probe, 0, farDepthMm), count: SAMPLES_PER_PROBE };
    sampleLineColors(view, line, samples, index * SAMPLES_PER_PROBE);
  });
  return samples;
}

/** Returns the probes whose bands do not cross the opposite side of a dart or a tip. */
function findClearProbes(
  ring: readonly Point[],
  probes: readonly InfiniteLine[],
  marginMm: number,
): number[] {
  const polygon = createScanlinePolygon(ring);
  const depthMm = 1.5 * marginMm + BAND_WIDTH_MM;
  const indices = range(probes.length).filter(
    (index) =>
      containsPoint(polygon, getLinePoint(probes[index], 0, depthMm)) &&
      !containsPoint(polygon, getLinePoint(probes[index], 0, -depthMm)),
  );
  return indices.length > 0 ? indices : range(probes.length);
}

/** Returns models in ring order, each with its position as a fraction of the perimeter. */
function fitColorModels(
  view: PlaneImage,
  ring: readonly Point[],
  marginMm: number,
  lineColor: Color | null,
): { position: number; colors: ColorModel }[] {
  const allProbes = getTangents(ring, PROBE_SPACING_MM);
  const probeIndices = findClearProbes(ring, allProbes, marginMm);
  const probes = probeIndices.map((index) => allProbes[index]);
  const pieceSamples = sampleBand(view, probes, marginMm);
  const backgroundSamples = sampleBand(view, probes, -marginMm);

  const stride = SAMPLES_PER_PROBE * CHANNEL_COUNT;
  const models = range(0, probes.length, PROBES_PER_MODEL).map((index) => {
    const start = Math.max(0, index - WINDOW_RADIUS_PROBES) * stride;
    const end = (index + WINDOW_RADIUS_PROBES + 1) * stride;
    return {
      position: probeIndices[index] / allProbes.length,
      colors: fitColorModel(
        pieceSamples.subarray(start, end),
        backgroundSamples.subarray(start, end),
        lineColor,
      ),
    };
  });
  const usableModels = models.filter(({ colors }) => colors.contrast >= MIN_CONTRAST);
  return usableModels.length > 0 ? usableModels : models;
}

/** Places stations on a clockwise `ring` that is near the edge. */
export function createStations(
  view: PlaneImage,
  ring: readonly Point[],
  { spacingMm, rangeMm }: EdgeSearch,
  lineColor: Color | null,
): Station[] {
  const models = fitColorModels(view, ring, MARGIN_PER_RANGE * rangeMm, lineColor);
  const tangents = getTangents(ring, spacingMm);
  let modelIndex = 0;
  return tangents.map(({ origin, direction }, index) => {
    const position = index / tangents.length;
    while (
      modelIndex + 1 < models.length &&
      models[modelIndex + 1].position - position < position - models[modelIndex].position
    ) {
      modelIndex++;
    }
    return { origin, direction, colors: models[modelIndex].colors };
  });
}

export function findNearestStation(stations: readonly Station[], point: Point): Station {
  return least(stations, ({ origin }) => getDistance(origin, point)) ?? stations[0];
}

/** Returns `2 * radius + 1` positions along the normal, from outside to inside, around `depthMm`. */
export function getProfileLine(
  station: Station,
  depthMm: number,
  stepMm: number,
  radius: number,
): SampleLine {
  const start = getLinePoint(station, 0, depthMm - radius * stepMm);
  return { start, end: getLinePoint(station, 0, depthMm + radius * stepMm), count: 2 * radius + 1 };
}
