import type { PlaneMapping } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import type { SourceImage } from './source-image';

/** An image of the plane, whose `mapping` is in millimetres. */
export interface PlaneView {
  image: SourceImage;
  mapping: PlaneMapping;
  /** The crossings of the mat's grid in image pixels, if one was fitted. */
  crossings?: readonly Point[];
}
