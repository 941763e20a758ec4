import type { TouchMotion } from '@/lib/viewport/touch-motion';
import type { Viewport } from '@/lib/viewport/viewport';

/** Something that a canvas gesture moves. The functions are worklets; `viewport` is from touch-down. */
export interface DragTarget {
  /** Returns whether the target takes the gesture. */
  beginDrag: (motion: TouchMotion, viewport: Viewport) => boolean;
  updateDrag: (motion: TouchMotion, viewport: Viewport) => void;
  endDrag: () => void;
  /** Called in place of `endDrag` when another finger or the system interrupts the drag. */
  cancelDrag: () => void;
}
