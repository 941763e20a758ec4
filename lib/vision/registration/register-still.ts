import { deviation, sum } from 'd3-array';

import { yieldToEventLoop } from '@/lib/async';
import { toHomography } from '@/lib/geometry/homography';
import type { SourceImage } from '@/lib/vision/image/source-image';
import { createInitialMapping } from '@/lib/vision/mapping/refine-mapping';
import type { Homography, Point, Size } from '@/types/geometry';

import type { PatchMatch } from './align-patch';
import { extractPatch, type Patch, selectPatchCenters } from './patch';
import { type PyramidLevel, readChannel, selectChannel } from './pyramid-level';
import {
  alignAndFit,
  createUnmatchedRegistration,
  refineRegistration,
  type Registration,
} from './refine-registration';
import { searchSimilarities, THUMBNAIL_SIDE_PX } from './search-similarity';

/**
 * The coarse levels see only the pieces, so a fit that is off by a period of a mat or a cloth
 * fails there. The finer ones see the printing and the grain that tell half turns apart.
 */
const LEVELS = [
  { longSidePx: 56, cellsPerSide: 8, minAgreement: 0.4 },
  { longSidePx: 160, cellsPerSide: 12, minAgreement: 0.6 },
  { longSidePx: 480, cellsPerSide: 18, minAgreement: 0.8 },
];
const PATCH_RADIUS_PX = 4;
const FULL_SIZE_PATCH_RADIUS_PX = 7;

/** A quarter turn whose correlation or agreement is this far below the best one's is dropped. */
const MAX_CORRELATION_DEFICIT = 0.25;
const MAX_AGREEMENT_DEFICIT = 0.25;

/** Unless every other pose differs this much more than the best, the scene is symmetric. */
const MIN_ALTERNATIVE_MISMATCH_RATIO = 1.5;
const MISMATCH_NOISE = 0.005;

/** Half as many again as a homography needs if every patch is an edge. */
const MIN_INLIER_COUNT = 12;

/** Of the frame's sharpness. A still that is softer gives worse outlines than the frame does. */
const MIN_RELATIVE_SHARPNESS = 0.9;

/** Returns the norm of a square patch's gradient over the deviation of its values. */
function getSharpness(values: readonly number[]): number {
  const side = Math.sqrt(values.length);
  let energy = 0;
  for (let index = side; index < values.length; index++) {
    if (index % side === 0) continue;
    energy +=
      (values[index] - values[index - 1]) ** 2 + (values[index] - values[index - side]) ** 2;
  }
  return Math.sqrt(energy) / (deviation(values) ?? 1);
}

/** Compares the strongest edges only, where noise does not pass for detail. */
function getRelativeSharpness(matches: readonly PatchMatch[]): number {
  const strongest = [...matches]
    .sort((first, second) => second.patch.norm - first.patch.norm)
    .slice(0, MIN_INLIER_COUNT);
  return (
    sum(strongest, ({ stillValues }) => getSharpness(stillValues)) /
    sum(strongest, ({ patch }) => getSharpness(patch.values))
  );
}

function extractPatches({ frame }: PyramidLevel, centers: Point[], radiusPx: number): Patch[] {
  return centers.flatMap((center) => extractPatch(frame, center, radiusPx) ?? []);
}

/** Returns the quarter turns of the still that could be the right one, each roughly aligned. */
function findInitialRegistrations(thumbnails: PyramidLevel, frameSize: Size): Registration[] {
  const similarities = searchSimilarities(thumbnails);
  const bestCorrelation = Math.max(...similarities.map(({ correlation }) => correlation));
  return similarities
    .filter(({ correlation }) => correlation >= bestCorrelation - MAX_CORRELATION_DEFICIT)
    .map(({ stillToFrame }) =>
      createUnmatchedRegistration(createInitialMapping(toHomography(stillToFrame), frameSize)),
    );
}

function keepPlausible(registrations: Registration[], minAgreement: number): Registration[] {
  const bestAgreement = Math.max(...registrations.map(({ agreement }) => agreement));
  const threshold = Math.max(minAgreement, bestAgreement - MAX_AGREEMENT_DEFICIT);
  return registrations.filter(({ agreement }) => agreement >= threshold);
}

function selectUnambiguous(registrations: Registration[]): Registration | null {
  const bestMismatch = Math.min(...registrations.map(({ mismatch }) => mismatch));
  const bestRegistrations = registrations.filter(
    ({ mismatch }) => mismatch <= MIN_ALTERNATIVE_MISMATCH_RATIO * bestMismatch + MISMATCH_NOISE,
  );
  return bestRegistrations.length === 1 ? bestRegistrations[0] : null;
}

/**
 * Returns the homography from the still's pixels to the frame's, found from coarse to fine. Returns
 * null unless the still shows the same, unmoved scene in exactly one pose, and about as sharply.
 */
export async function registerStill(
  still: SourceImage,
  frame: SourceImage,
  signal?: AbortSignal,
): Promise<Homography | null> {
  const channel = selectChannel(frame.readScaled(THUMBNAIL_SIDE_PX));
  const readLevel = (longSidePx: number): PyramidLevel => ({
    frame: readChannel(frame, longSidePx, channel),
    still: readChannel(still, longSidePx, channel),
  });
  let registrations = findInitialRegistrations(readLevel(THUMBNAIL_SIDE_PX), frame);
  let centers: Point[] = [];
  for (const { longSidePx, cellsPerSide, minAgreement } of LEVELS) {
    await yieldToEventLoop(signal);
    const level = readLevel(longSidePx);
    centers = selectPatchCenters(level.frame, cellsPerSide, PATCH_RADIUS_PX + 1);
    const patches = extractPatches(level, centers, PATCH_RADIUS_PX);
    const refined = registrations.map(({ mapping }) => refineRegistration(mapping, patches, level));
    registrations = keepPlausible(refined, minAgreement);
  }
  const best = selectUnambiguous(registrations);
  if (!best) return null;

  await yieldToEventLoop(signal);
  const fullSize = readLevel(Math.max(frame.width, frame.height));
  const patches = extractPatches(fullSize, centers, FULL_SIZE_PATCH_RADIUS_PX);
  const { mapping, inliers } = alignAndFit(best.mapping, patches, fullSize);
  const isUsable =
    inliers.length >= MIN_INLIER_COUNT && getRelativeSharpness(inliers) >= MIN_RELATIVE_SHARPNESS;
  return isUsable ? mapping.planeToImage : null;
}
