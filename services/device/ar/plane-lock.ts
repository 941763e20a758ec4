import type { ViroAnchor } from '@reactvision/react-viro';

import { toRadians } from '@/lib/geometry/angle';

import { findSurfaceHit, isWithinBoundary, type Surface, toSurface } from './surface';
import { createPlaneBasis, type PlaneBasis, type WorldPose } from './world-space';

/** Beyond this angle from straight down, the user is looking across the room, not at a piece. */
const MAX_LOCK_TILT_DEG = 60;
/** Two estimates of one surface differ in height by less than this. */
const MAX_MERGE_STEP_M = 0.05;
/** A surface this far above the locked one is furniture, and not a second estimate of it. */
const MIN_FURNITURE_HEIGHT_M = 0.25;

interface Lock {
  anchorId: string;
  basis: PlaneBasis;
  /** The camera at the moment of locking. */
  pose: WorldPose;
}

interface PlaneLock {
  updateAnchor: (anchor: ViroAnchor) => void;
  removeAnchor: (anchorId: string) => void;
  /** Locks the nearest surface that `pose` aims at. Returns true only for the call that locks. */
  tryLock: (pose: WorldPose) => boolean;
  /** Returns null before the lock. Afterwards only the height changes, since anchors slide. */
  getBasis: () => PlaneBasis | null;
}

function findLockedSurface(surfaces: readonly Surface[], lock: Lock): Surface | undefined {
  const { origin } = lock.basis;
  // A floor's boundary extends under a table, and is often detected before the table is.
  const nearest = findSurfaceHit(surfaces, lock.pose)?.surface;
  if (nearest && nearest.heightM - origin[1] > MIN_FURNITURE_HEIGHT_M) return nearest;

  const isSuccessor = (surface: Surface): boolean =>
    Math.abs(surface.heightM - origin[1]) < MAX_MERGE_STEP_M && isWithinBoundary(origin, surface);
  return surfaces.find(({ anchorId }) => anchorId === lock.anchorId) ?? surfaces.find(isSuccessor);
}

export function createPlaneLock(): PlaneLock {
  const surfaces = new Map<string, Surface>();
  let lock: Lock | null = null;

  function followSurface(): void {
    if (!lock) return;
    const surface = findLockedSurface([...surfaces.values()], lock);
    if (!surface) return;
    const [x, , z] = lock.basis.origin;
    lock.anchorId = surface.anchorId;
    lock.basis = { ...lock.basis, origin: [x, surface.heightM, z] };
  }

  return {
    updateAnchor: (anchor) => {
      const surface = toSurface(anchor);
      if (!surface) return;
      surfaces.set(surface.anchorId, surface);
      followSurface();
    },
    removeAnchor: (anchorId) => {
      surfaces.delete(anchorId);
      followSurface();
    },
    tryLock: (pose) => {
      if (lock || -pose.forward[1] < Math.cos(toRadians(MAX_LOCK_TILT_DEG))) return false;
      const hit = findSurfaceHit([...surfaces.values()], pose);
      if (!hit) return false;
      lock = { anchorId: hit.surface.anchorId, basis: createPlaneBasis(hit.point, pose), pose };
      return true;
    },
    getBasis: () => lock?.basis ?? null,
  };
}
