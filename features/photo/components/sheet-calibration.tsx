import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup, type Option } from '@/components/ui/chip-group';
import { Notice } from '@/components/ui/notice';
import { useProject } from '@/context/project-context';
import { getBoundsCorners } from '@/lib/geometry/bounds';
import { formatSize } from '@/lib/units/format';
import { orderSheetCorners } from '@/lib/vision/sheet/order-sheet-corners';
import type { Point, Quadrilateral, Size } from '@/types/geometry';

import { CalibrationLayout, type CalibrationStep } from './calibration-layout';
import { PhotoCanvas } from './photo-canvas';
import { RectangleSizeSheet } from './rectangle-size-sheet';

type SheetKind = 'a4' | 'letter' | 'other';

const SHEET_OPTIONS: readonly Option<SheetKind>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
  { value: 'other', label: 'Other' },
];

/** Long side first, which is how the corners are ordered. */
const PAPER_SIZES_MM = { a4: { width: 297, height: 210 }, letter: { width: 279.4, height: 215.9 } };

function getDefaultCorners({ width, height }: Size): Quadrilateral {
  return getBoundsCorners({
    minX: 0.3 * width,
    minY: 0.3 * height,
    maxX: 0.7 * width,
    maxY: 0.7 * height,
  });
}

export function SheetCalibration({
  step,
  detectedCorners,
}: {
  step: CalibrationStep;
  detectedCorners: Quadrilateral | null;
}): ReactNode {
  const { sizePx } = step;
  const units = useProject((state) => state.project.units);
  // Null until the sheet is detected or a corner is dragged: the default corners mark nothing.
  const [corners, setCorners] = useState<readonly Point[] | null>(detectedCorners);
  const [reference, setReference] = useState<{ kind: SheetKind; sizeMm: Size } | null>(null);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const orderedCorners = corners && orderSheetCorners(corners, sizePx);

  function chooseKind(kind: SheetKind): void {
    if (kind === 'other') setIsSizeSheetOpen(true);
    else setReference({ kind, sizeMm: PAPER_SIZES_MM[kind] });
  }

  function chooseMeasuredSize(sizeMm: Size): void {
    setReference({ kind: 'other', sizeMm });
    setIsSizeSheetOpen(false);
  }

  return (
    <CalibrationLayout
      step={step}
      canvas={
        <PhotoCanvas
          uri={step.photoUri}
          sizePx={sizePx}
          initialBounds={{ minX: 0, minY: 0, maxX: sizePx.width, maxY: sizePx.height }}
          corners={corners ?? getDefaultCorners(sizePx)}
          onChangeCorners={setCorners}
        />
      }
      question="Drag the rings onto the sheet’s corners"
      calibration={
        orderedCorners &&
        reference && {
          scaleSource: 'reference_rectangle',
          corners: orderedCorners,
          sizeMm: reference.sizeMm,
        }
      }
      sheet={
        isSizeSheetOpen && (
          <RectangleSizeSheet
            onSubmit={chooseMeasuredSize}
            onClose={() => setIsSizeSheetOpen(false)}
          />
        )
      }
    >
      {corners && !orderedCorners ? (
        <Notice tone="error" message="These four points don’t make a rectangle" />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {reference
            ? `The sheet is ${formatSize(reference.sizeMm, units)}.`
            : 'Then choose its size.'}
        </AppText>
      )}
      <ChipGroup
        label="Sheet size"
        options={SHEET_OPTIONS}
        value={reference?.kind ?? null}
        onChange={chooseKind}
        hasEqualWidths
      />
    </CalibrationLayout>
  );
}
