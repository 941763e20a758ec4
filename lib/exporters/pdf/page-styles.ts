import type { PageSize } from '@/types/export';

import { TEXT_COLOR, type StrokeStyle } from '../styles';

// Everything that is not the pattern is thinner and paler than a line to be cut.

export const MUTED_COLOR = '#6b6b6b';
export const PALE_COLOR = '#e9e9e9';
export const ACCENT_COLOR = '#8a5a14';
export const MANILA_COLOR = '#f3dfb1';

/** `TEXT_COLOR` at this opacity is about as light as `PALE_COLOR` on white. */
export const WATERMARK_OPACITY = 0.13;

export const FINE_STROKE: StrokeStyle = { color: TEXT_COLOR, widthMm: 0.2 };
export const GUIDE_STROKE: StrokeStyle = { color: '#9a9a9a', widthMm: 0.15 };

/** A projector's pixel covers about a millimetre of the table, so printed widths would fade. */
const PROJECTOR_STROKE_WIDTH_FACTOR = 3;

export function getStrokeWidthFactor(pageSize: PageSize): number {
  return pageSize === 'single_sheet' ? PROJECTOR_STROKE_WIDTH_FACTOR : 1;
}
