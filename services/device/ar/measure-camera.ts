import { solve } from 'ml-matrix';

import type { PinholeIntrinsics } from '@/lib/camera/pinhole';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/lib/camera/vector3';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

import { isPlaceholderPose, type WorldPose } from './world-space';

/** The probe points are the corners of a cube this far in front of the camera. */
const PROBE_DISTANCE_M = 1;
const PROBE_COORDINATES_M = [-0.2, 0.2];
const PROBE_OFFSETS = PROBE_COORDINATES_M.flatMap((x) =>
  PROBE_COORDINATES_M.flatMap((y) => PROBE_COORDINATES_M.map((z): Vector3 => [x, y, z])),
);

/** A batch rarely spans two rendered frames, so repeated failures mean that tracking is lost. */
const MAX_BATCH_COUNT = 4;

/** The renderer's camera for one frame. The intrinsics are in the renderer's pixels. */
export interface MeasuredCamera {
  pose: WorldPose;
  intrinsics: PinholeIntrinsics;
}

/** The 3×4 matrix [M | p], as the rows of M and the column p. */
interface CameraMatrix {
  rows: [Vector3, Vector3, Vector3];
  lastColumn: Vector3;
}

/** Direct linear transform. The last entry is the depth of the origin, and is fixed at 1. */
function fitCameraMatrix(points: readonly Vector3[], pixels: readonly Point[]): CameraMatrix {
  const coefficients = points.flatMap((point, index) => [
    [...point, 1, 0, 0, 0, 0, ...scaleVector(point, -pixels[index].x)],
    [0, 0, 0, 0, ...point, 1, ...scaleVector(point, -pixels[index].y)],
  ]);
  const constants = pixels.flatMap(({ x, y }) => [[x], [y]]);
  const entries = solve(coefficients, constants).to1DArray();
  const getRow = (start: number): Vector3 => [
    entries[start],
    entries[start + 1],
    entries[start + 2],
  ];
  return { rows: [getRow(0), getRow(4), getRow(8)], lastColumn: [entries[3], entries[7], 1] };
}

/** RQ decomposition for a camera without skew. The matrix takes offsets from `origin`. */
function decomposeCameraMatrix(
  { rows, lastColumn }: CameraMatrix,
  origin: Vector3,
): MeasuredCamera {
  const scale = 1 / Math.hypot(...rows[2]);
  const [rowX, rowY, forward] = rows.map((row) => scaleVector(row, scale));
  const principalPoint = { x: getDotProduct(rowX, forward), y: getDotProduct(rowY, forward) };
  const [x, y, z] = solve(
    rows.map((row) => [...row]),
    lastColumn.map((entry) => [-entry]),
  ).to1DArray();
  return {
    pose: {
      position: addVectors(origin, [x, y, z]),
      forward,
      up: normalizeVector(subtractVectors(scaleVector(forward, principalPoint.y), rowY)),
    },
    intrinsics: {
      focalLengthX: Math.hypot(...getCrossProduct(rowX, forward)),
      focalLengthY: Math.hypot(...getCrossProduct(rowY, forward)),
      principalPoint,
    },
  };
}

/**
 * Recovers the camera from the pixels of known world points, because Viro passes no intrinsics to
 * JavaScript. `recentPose` only places those points, so it can be out of date.
 */
export async function measureCamera(
  projectPoint: (point: Vector3) => Promise<Point>,
  recentPose: WorldPose,
): Promise<MeasuredCamera> {
  const center = addVectors(recentPose.position, scaleVector(recentPose.forward, PROBE_DISTANCE_M));
  const points = PROBE_OFFSETS.map((offset) => addVectors(center, offset));
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    // The first point is repeated last: equal pixels mean that one frame served the whole batch.
    const pixels = await Promise.all([...points, points[0]].map(projectPoint));
    if (getDistance(pixels[0], pixels[points.length]) !== 0) continue;
    const camera = decomposeCameraMatrix(
      fitCameraMatrix(PROBE_OFFSETS, pixels.slice(0, -1)),
      center,
    );
    if (!isPlaceholderPose(camera.pose)) return camera;
  }
  throw new Error(`None of ${MAX_BATCH_COUNT} projection batches came from one tracked frame`);
}
