import type { ReactNode } from 'react';

import { ViewportLayer } from '@/components/canvas/canvas-layer';
import { CanvasSurface } from '@/components/canvas/canvas-surface';
import { Magnifier } from '@/components/canvas/magnifier';
import { PhotoLayer } from '@/components/canvas/photo-layer';
import { Stroke } from '@/components/canvas/stroke';
import { useViewport } from '@/components/canvas/use-viewport';
import { getOutlineData } from '@/components/piece/piece-strokes';
import { ReferenceOutline } from '@/components/scale/reference-outline';
import { FIXED_COLORS } from '@/constants/theme';
import { useImageUri } from '@/hooks/use-image-uri';
import { expandBounds, getBounds, mergeBounds } from '@/lib/geometry/bounds';
import { getCentroid } from '@/lib/geometry/polygon';
import { getOutlineBounds } from '@/lib/piece/measure';
import { getImageBounds } from '@/lib/viewport/image-bounds';
import type { Bounds, Point } from '@/types/geometry';
import type { RectifiedImage, Scan } from '@/types/vision';

import type { Candidate } from '../hooks/use-piece-selection';

const VIEW_PADDING = { top: 0, bottom: 36, horizontal: 0 };

/** Enough of the surroundings to show a missed piece beside the found ones. */
const SURROUNDINGS_MM = 60;

const SELECTED_STROKE = { haloColor: FIXED_COLORS.ink, width: 2.5 };
const UNSELECTED_STROKE = { fill: FIXED_COLORS.ink, fillOpacity: 0.55, width: 1.5, isDashed: true };

interface ScanCanvasProps {
  scan: Scan;
  overview: RectifiedImage;
  candidates: readonly Candidate[];
  isSquareMagnified: boolean;
  onTap: (point: Point) => void;
}

function getInitialBounds({ pieces, grid }: Scan, overview: RectifiedImage): Bounds {
  if (pieces.length === 0) return getImageBounds(overview, overview.imageToPlane);
  const pieceBounds = pieces.map(({ outline }) => getOutlineBounds(outline));
  return expandBounds(
    mergeBounds(grid ? [...pieceBounds, getBounds(grid.square)] : pieceBounds),
    SURROUNDINGS_MM,
  );
}

export function ScanCanvas({
  scan,
  overview,
  candidates,
  isSquareMagnified,
  onTap,
}: ScanCanvasProps): ReactNode {
  const uri = useImageUri(overview.jpegBytes);
  const controller = useViewport(getInitialBounds(scan, overview), VIEW_PADDING);
  const { scale } = controller.viewport;
  const photo = { ...overview, uri, imageToContent: overview.imageToPlane };
  const square = scan.grid?.square;

  return (
    <CanvasSurface label="Detected pieces" controller={controller} onTap={onTap}>
      <PhotoLayer photo={photo} liveViewport={controller.liveViewport} />
      <ViewportLayer controller={controller}>
        {candidates.map(({ outline, isSelected }, index) => (
          <Stroke
            key={index}
            pathData={getOutlineData(outline, scale)}
            scale={scale}
            color={FIXED_COLORS.white}
            {...(isSelected ? SELECTED_STROKE : UNSELECTED_STROKE)}
          />
        ))}
        {square && <ReferenceOutline corners={square} scale={scale} />}
      </ViewportLayer>
      {square && isSquareMagnified && (
        <Magnifier
          controller={controller}
          center={getCentroid(square)}
          photo={photo}
          renderContent={(magnifiedScale) => (
            <ReferenceOutline corners={square} scale={magnifiedScale} />
          )}
        />
      )}
    </CanvasSurface>
  );
}
