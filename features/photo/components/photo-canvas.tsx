import type { ReactNode } from 'react';

import { ViewportLayer } from '@/components/canvas/canvas-layer';
import { CanvasSurface } from '@/components/canvas/canvas-surface';
import { Magnifier } from '@/components/canvas/magnifier';
import { PhotoLayer } from '@/components/canvas/photo-layer';
import { RingMarkers } from '@/components/canvas/point-markers';
import { applyPointDrag, usePointDrag } from '@/components/canvas/use-point-drag';
import { useViewport } from '@/components/canvas/use-viewport';
import { ReferenceOutline } from '@/components/scale/reference-outline';
import { createScaling } from '@/lib/geometry/affine';
import type { Bounds, Point, Size } from '@/types/geometry';

const VIEW_PADDING = { top: 12, bottom: 12, horizontal: 12 };

interface PhotoCanvasProps {
  uri: string | null;
  sizePx: Size;
  initialBounds: Bounds;
  /** The mat square or the sheet, in photo pixels. */
  corners: readonly Point[];
  /** If given, the corners can be dragged. */
  onChangeCorners?: (corners: Point[]) => void;
}

export function PhotoCanvas({
  uri,
  sizePx,
  initialBounds,
  corners,
  onChangeCorners,
}: PhotoCanvasProps): ReactNode {
  const controller = useViewport(initialBounds, VIEW_PADDING);
  const { dragTarget, activeDrag } = usePointDrag(corners, (drag) =>
    onChangeCorners?.(applyPointDrag(corners, drag)),
  );
  const shownCorners = applyPointDrag(corners, activeDrag);
  const { scale } = controller.viewport;
  const photo = {
    uri,
    widthPx: sizePx.width,
    heightPx: sizePx.height,
    imageToContent: createScaling(1),
  };
  return (
    <CanvasSurface label="Photo" controller={controller} dragTarget={onChangeCorners && dragTarget}>
      <PhotoLayer photo={photo} liveViewport={controller.liveViewport} />
      <ViewportLayer controller={controller}>
        <ReferenceOutline corners={shownCorners} scale={scale} />
        {onChangeCorners && <RingMarkers points={shownCorners} scale={scale} />}
      </ViewportLayer>
      {activeDrag && (
        <Magnifier controller={controller} center={activeDrag.position} photo={photo} />
      )}
    </CanvasSurface>
  );
}
