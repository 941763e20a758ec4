import type { LineKind } from '@/types/piece';

export type StrokeKind = LineKind | 'outline' | 'notch' | 'drill';

export interface StrokeStyle {
  /** In the form `#rrggbb`. */
  color: string;
  widthMm: number;
  /** Alternating dash and gap lengths. */
  dashesMm?: readonly number[];
}

const MARK_COLOR = '#b3261e';

export const TEXT_COLOR = '#2b2b2b';

/** Over a black photo, every line keeps a contrast ratio of 3:1, and text more than 4.5:1. */
export const IMAGE_OPACITY = 0.3;

/** Laser software assigns operations by colour. Every colour is dark enough to print in greyscale. */
export const STROKE_STYLES: Record<StrokeKind, StrokeStyle> = {
  outline: { color: '#000000', widthMm: 0.5 },
  seam: { color: '#1f5fa8', widthMm: 0.35, dashesMm: [4, 2] },
  grainline: { color: '#1d6b45', widthMm: 0.4 },
  mark_line: { color: MARK_COLOR, widthMm: 0.35 },
  notch: { color: MARK_COLOR, widthMm: 0.5 },
  drill: { color: MARK_COLOR, widthMm: 0.35 },
};
