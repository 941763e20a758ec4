import type { CameraPlacement } from '@/dev/camera/pinhole';
import type { TablePiece } from '@/dev/table/table-scene';
import type { Point } from '@/types/geometry';

import type { PreviewOptions } from './preview-options';

/** What the panel does, for browser tests to call as `window.oaktagDev`. */
export interface DevControls {
  /** The options survive a reload. */
  setOptions: (options: Partial<PreviewOptions>) => void;
  /** Each AR session starts at its scene's own placement, so call this once the camera is shown. */
  moveCamera: (placement: Partial<CameraPlacement>) => void;
  aimAt: (tablePoint: Point) => void;
  /** Returns the true geometry of the scene's pieces, in table millimetres. */
  getScenePieces: () => TablePiece[];
  /** The app shows the projects after a reload. */
  addSampleProjects: (projectCount?: number) => Promise<void>;
  /** Erases the app's data and the subscription. The app is empty after a reload. */
  eraseEverything: () => Promise<void>;
  /** Overwrites the first stored record whose key contains `keyPart`, to simulate damage. */
  overwriteRecord: (keyPart: string, text: string) => Promise<void>;
  waitUntilPersisted: () => Promise<void>;
}

declare global {
  interface Window {
    oaktagDev: DevControls;
  }
}
