import { toRadians } from '@/lib/geometry/angle';
import type { Point } from '@/types/geometry';

/** The caller of the renderer registers a font under this name. */
export const PRINT_FONT_FAMILY = 'MonaSans_600SemiBold';

/** Draws `text` centred on `center`, in the current fill style. */
export function drawText(
  context: CanvasRenderingContext2D,
  text: string,
  center: Point,
  sizeMm: number,
  angleDeg = 0,
): void {
  context.save();
  context.translate(center.x, center.y);
  context.rotate(toRadians(angleDeg));
  context.font = `${sizeMm}px ${PRINT_FONT_FAMILY}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, 0, 0);
  context.restore();
}
