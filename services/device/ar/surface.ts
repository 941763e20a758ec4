import type { ViroAnchor } from '@reactvision/react-viro';

import { addVectors, scaleVector, type Vector3 } from '@/lib/camera/vector3';
import { toRadians } from '@/lib/geometry/angle';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import type { WorldPose } from './world-space';

/** A detected horizontal plane, in world space. */
export interface Surface {
  anchorId: string;
  heightM: number;
  /** A point's y is the world's z. */
  boundary: Point[];
}

interface SurfaceHit {
  surface: Surface;
  point: Vector3;
}

function rotatePair(first: number, second: number, angleDeg: number): [number, number] {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Applies Rz·Ry·Rx. Viro reports a yaw beyond ±90° as half turns about x and z. */
function applyEulerAngles([x, y, z]: Vector3, anglesDeg: Vector3): Vector3 {
  [y, z] = rotatePair(y, z, anglesDeg[0]);
  [z, x] = rotatePair(z, x, anglesDeg[1]);
  [x, y] = rotatePair(x, y, anglesDeg[2]);
  return [x, y, z];
}

/** Returns null unless `anchor` is a horizontal plane. `center` differs by platform and is unused. */
export function toSurface(anchor: ViroAnchor): Surface | null {
  const { anchorId, alignment, position, rotation, vertices = [] } = anchor;
  if (alignment !== 'Horizontal' && alignment !== 'HorizontalUpward') return null;
  const boundary = vertices.map((vertex) => {
    const [x, , z] = addVectors(position, applyEulerAngles(vertex, rotation));
    return { x, y: z };
  });
  return { anchorId, heightM: position[1], boundary };
}

/** Ignores the height of the point. */
export function isWithinBoundary([x, , z]: Vector3, surface: Surface): boolean {
  return isPointInPolygon({ x, y: z }, surface.boundary);
}

/** Returns where the optical axis first meets one of `surfaces` from above. */
export function findSurfaceHit(
  surfaces: readonly Surface[],
  { position, forward }: WorldPose,
): SurfaceHit | null {
  if (forward[1] >= 0) return null;
  const hits = surfaces
    .filter((surface) => surface.heightM < position[1])
    .map((surface) => {
      const distanceM = (surface.heightM - position[1]) / forward[1];
      return { surface, point: addVectors(position, scaleVector(forward, distanceM)) };
    })
    .filter(({ surface, point }) => isWithinBoundary(point, surface))
    .sort((first, second) => second.surface.heightM - first.surface.heightM);
  return hits.at(0) ?? null;
}
