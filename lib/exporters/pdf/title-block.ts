import { format } from 'date-fns/format';

import { formatCount } from '@/lib/text/format-count';
import type { Point } from '@/types/geometry';

import type { ExportJob } from '../export-job';
import { drawText } from './draw-text';
import type { EmbeddedFont } from './embedded-font';
import { ACCENT_COLOR, MUTED_COLOR } from './page-styles';

export const TITLE_BLOCK_HEIGHT_MM = 26;

/** Draws the project's name, above a line with its piece count, `pageSummary` and the date. */
export function drawTitleBlock(
  font: EmbeddedFont,
  { projectName, scene, createdAt }: ExportJob,
  pageSummary: string,
  { x, y }: Point,
  maxWidthMm: number,
): string {
  const details = [
    formatCount(scene.pieces.length, 'piece'),
    pageSummary,
    format(createdAt, 'd MMMM yyyy'),
  ];
  const lines = [
    { text: 'FULL-SIZE PATTERN', baselineMm: 3, fontSizeMm: 3, color: ACCENT_COLOR },
    { text: projectName, baselineMm: 17, fontSizeMm: 12 },
    {
      text: details.join('  ·  '),
      baselineMm: TITLE_BLOCK_HEIGHT_MM,
      fontSizeMm: 3.6,
      color: MUTED_COLOR,
    },
  ];
  return lines
    .map(({ text, baselineMm, ...style }) =>
      drawText(font, text, { x, y: y + baselineMm }, { ...style, maxWidthMm }),
    )
    .join('');
}
