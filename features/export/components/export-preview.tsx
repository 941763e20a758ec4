import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FittedSvg } from '@/components/canvas/fitted-svg';
import { Stroke } from '@/components/canvas/stroke';
import { PlacedPieceDrawing } from '@/components/piece/piece-drawing';
import { AppText } from '@/components/ui/app-text';
import { RADII } from '@/constants/theme';
import { useProject } from '@/context/project-context';
import { useTheme } from '@/context/theme-context';
import type { Tile } from '@/lib/exporters/pdf/plan-pages';
import type { ExportPlan } from '@/lib/exporters/plan-export';
import { getBoundsCorners, mergeBounds } from '@/lib/geometry/bounds';
import { formatPathData } from '@/lib/geometry/path-data';
import { formatCount } from '@/lib/text/format-count';
import { formatSize } from '@/lib/units/format';
import type { Piece } from '@/types/piece';
import type { Units } from '@/types/project';

/** The preview's share of the window's height. */
const HEIGHT_FRACTION = 0.22;
const PAGE_EDGE_COLOR = '#C7C7CC';

/** Lines and text relative to their size on the Workspace. */
const LINE_WEIGHT = 0.55;

interface ExportPreviewProps {
  pieces: readonly Piece[];
  plan: ExportPlan;
  includeImages: boolean;
}

function describePlan({ pdf, sizeMm }: ExportPlan, units: Units): string {
  if (!pdf) return `${formatSize(sizeMm, units)} · true scale`;
  if (pdf.hasCover) {
    return `${formatCount(pdf.pageCount - 1, 'page')} and a cover · prints at actual size`;
  }
  return `${formatCount(pdf.pageCount, 'sheet')} of ${formatSize(pdf.pageSizeMm, units)} · true scale`;
}

function formatTileData(tiles: readonly Tile[]): string {
  return tiles.map(({ bounds }) => formatPathData(getBoundsCorners(bounds), true)).join('');
}

export const ExportPreview = memo(function ExportPreview({
  pieces,
  plan,
  includeImages,
}: ExportPreviewProps): ReactNode {
  const { colors } = useTheme();
  const units = useProject((state) => state.project.units);
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const pages = plan.pdf?.tiles.filter((tile) => tile.isPrinted) ?? [];
  const bounds = mergeBounds([plan.bounds, ...pages.map((page) => page.bounds)]);
  return (
    <View style={styles.preview}>
      <FittedSvg
        bounds={bounds}
        padding={10}
        style={{ height, borderRadius: RADII.card, backgroundColor: colors.canvas }}
      >
        {(scale) => (
          <>
            <Stroke
              pathData={formatTileData(pages)}
              scale={scale}
              color={PAGE_EDGE_COLOR}
              fill={colors.white}
              width={0.5}
            />
            {pieces.map((piece) => (
              <PlacedPieceDrawing
                key={piece.id}
                shape={piece}
                showImage={includeImages}
                scale={scale / LINE_WEIGHT}
              />
            ))}
          </>
        )}
      </FittedSvg>
      <AppText variant="caption" color="textSecondary" isCentered>
        {describePlan(plan, units)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { gap: 6 },
});
