import type { ExportOptions } from './export';
import type { Units } from './project';

/** The rotation step; 0 turns snapping off. */
export type SnapDeg = 0 | 5 | 15;

export interface Settings {
  defaultUnits: Units;
  snapDeg: SnapDeg;
  hapticsOn: boolean;
  /** The options of the latest export, or null before the first. */
  lastExportOptions: ExportOptions | null;
  freeExportsUsed: number;
  hasSeenDepthNotice: boolean;
  hasSeenCaptureGuide: boolean;
}
