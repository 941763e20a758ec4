import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { PRINT_FONT_FAMILY } from '@/dev/table/draw-text';
import type { Size } from '@/types/geometry';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf'),
  PRINT_FONT_FAMILY,
);

export function createNodeContext({ width, height }: Size): CanvasRenderingContext2D {
  // The package implements the DOM's canvas API, but declares types of its own for it.
  return createCanvas(width, height).getContext('2d') as unknown as CanvasRenderingContext2D;
}
