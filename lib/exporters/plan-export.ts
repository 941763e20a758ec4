import { getBoundsSize } from '@/lib/geometry/bounds';
import { UserFacingError } from '@/lib/user-facing-error';
import type { ExportOptions } from '@/types/export';
import type { Bounds, Size } from '@/types/geometry';

import { planPages, type PagePlan } from './pdf/plan-pages';
import { createScene, type ExportPiece } from './scene';

export interface ExportPlan {
  /** The world bounds of everything that is drawn, marks and text included. */
  bounds: Bounds;
  sizeMm: Size;
  /** Null for SVG and DXF, and when `limitMessage` is set. */
  pdf: PagePlan | null;
  /** The user-facing reason why `writeExport` would refuse this layout, or null. */
  limitMessage: string | null;
}

/** Describes what `writeExport` would draw. `pieces` must not be empty. */
export function planExport(pieces: readonly ExportPiece[], options: ExportOptions): ExportPlan {
  const scene = createScene(pieces);
  const { bounds } = scene;
  const plan = { bounds, sizeMm: getBoundsSize(bounds), pdf: null, limitMessage: null };
  if (options.format !== 'pdf') return plan;
  try {
    return { ...plan, pdf: planPages(scene, options.pageSize) };
  } catch (error) {
    if (error instanceof UserFacingError) return { ...plan, limitMessage: error.message };
    throw error;
  }
}
