import type { PathPoint } from '@/types/geometry';
import type { Mark } from '@/types/piece';

export type TraceTool = 'outline' | 'seam' | 'notch' | 'drill' | 'grainline';

export interface TracePath {
  points: readonly PathPoint[];
  closed: boolean;
}

/**
 * A manual trace in plane millimetres. Never mutated: an action that changes nothing returns the
 * same object.
 */
export interface Trace {
  tool: TraceTool;
  outline: TracePath;
  /** The seam line that is being drawn. */
  seam: TracePath;
  grainline: TracePath;
  finishedSeams: readonly TracePath[];
  /** At the positions where they were tapped. */
  marks: readonly Mark[];
  /** While a stroke is held, the index of its first sample in the active path. */
  strokeStartIndex: number | null;
}

/** A point closer than this to the previous one is ignored. */
export const MIN_POINT_SPACING_MM = 2;

/** A point this close to the first closes the path. It is less than a ¼ in edge. */
export const SNAP_RADIUS_MM = 5;

export const EMPTY_PATH: TracePath = { points: [], closed: false };

export const EMPTY_TRACE: Trace = {
  tool: 'outline',
  outline: EMPTY_PATH,
  seam: EMPTY_PATH,
  grainline: EMPTY_PATH,
  finishedSeams: [],
  marks: [],
  strokeStartIndex: null,
};
