import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { ViewportController } from '@/components/canvas/use-viewport';
import { getOutlineData } from '@/components/piece/piece-strokes';
import { useTheme } from '@/context/theme-context';
import { getBoundsCorners } from '@/lib/geometry/bounds';
import { formatPathData } from '@/lib/geometry/path-data';
import { getImageClip } from '@/lib/piece/image-clip';
import type { PathPoint } from '@/types/geometry';
import type { PieceImage } from '@/types/piece';

/** During close work the photo shows outside the outline too, so that the real edge can be seen. */
const CLOSE_WORK_OPACITY = 0.55;

interface PhotoMaskProps {
  controller: ViewportController;
  outline: readonly PathPoint[];
  image: PieceImage;
  isDragging: boolean;
}

/** Covers the photo outside the outline, and with manila where the piece has grown beyond it. */
export function PhotoMask({ controller, outline, image, isDragging }: PhotoMaskProps): ReactNode {
  const { colors } = useTheme();
  const { viewport, visibleBounds, isZoomedIn } = controller;
  const viewData = formatPathData(getBoundsCorners(visibleBounds), true);
  const clip = getImageClip(image);
  const isCloseWork = !clip && (isZoomedIn || isDragging);
  return (
    <>
      {clip && (
        <Path
          d={viewData + getOutlineData(clip, viewport.scale)}
          fillRule="evenodd"
          fill={colors.piece}
        />
      )}
      <Path
        d={viewData + getOutlineData(outline, viewport.scale)}
        fillRule="evenodd"
        fill={colors.canvas}
        fillOpacity={isCloseWork ? CLOSE_WORK_OPACITY : 1}
      />
    </>
  );
}
