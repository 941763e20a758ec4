import type { Units } from './project';

/** The rotation step; 0 turns snapping off. */
export type SnapDeg = 0 | 5 | 15;

export interface Settings {
  defaultUnits: Units;
  snapDeg: SnapDeg;
  hapticsOn: boolean;
  freeExportsUsed: number;
  hasSeenDepthNotice: boolean;
  hasSeenCaptureGuide: boolean;
}
