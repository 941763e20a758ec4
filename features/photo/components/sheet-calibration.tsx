import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup, type Option } from '@/components/ui/chip-group';
import { Notice } from '@/components/ui/notice';
import { useProject } from '@/context/project-context';
import { createBounds, getBoundsCorners } from '@/lib/geometry/bounds';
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

function getSheetKind(sizeMm: Size): SheetKind {
  if (sizeMm === PAPER_SIZES_MM.a4) return 'a4';
  return sizeMm === PAPER_SIZES_MM.letter ? 'letter' : 'other';
}

/** A rectangle in the middle of the photo, for the user to drag onto an undetected sheet. */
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
  const previous =
    step.previousCalibration?.scaleSource === 'reference_rectangle'
      ? step.previousCalibration
      : null;
  const [defaultCorners] = useState(() => getDefaultCorners(sizePx));
  const [corners, setCorners] = useState<readonly Point[]>(
    previous?.corners ?? detectedCorners ?? defaultCorners,
  );
  const [sizeMm, setSizeMm] = useState(previous?.sizeMm ?? null);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  // A corner that is still at its default position marks nothing.
  const areCornersPlaced = !corners.some((corner) => defaultCorners.includes(corner));
  const orderedCorners = areCornersPlaced ? orderSheetCorners(corners, sizePx) : null;

  function chooseKind(kind: SheetKind): void {
    if (kind === 'other') setIsSizeSheetOpen(true);
    else setSizeMm(PAPER_SIZES_MM[kind]);
  }

  function chooseMeasuredSize(measuredSizeMm: Size): void {
    setSizeMm(measuredSizeMm);
    setIsSizeSheetOpen(false);
  }

  return (
    <CalibrationLayout
      step={step}
      canvas={
        <PhotoCanvas
          uri={step.photoUri}
          sizePx={sizePx}
          initialBounds={createBounds(0, 0, sizePx)}
          corners={corners}
          onChangeCorners={setCorners}
        />
      }
      question="Mark the sheet’s four corners"
      calibration={
        orderedCorners &&
        sizeMm && {
          scaleSource: 'reference_rectangle',
          corners: orderedCorners,
          sizeMm,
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
      {areCornersPlaced && !orderedCorners ? (
        <Notice tone="error" message="These four points don’t make a rectangle" />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {sizeMm && areCornersPlaced
            ? `The sheet is ${formatSize(sizeMm, units)}.`
            : 'Drag a ring onto each, then choose its size.'}
        </AppText>
      )}
      <ChipGroup
        label="Sheet size"
        options={SHEET_OPTIONS}
        value={sizeMm && getSheetKind(sizeMm)}
        onChange={chooseKind}
        hasEqualWidths
      />
    </CalibrationLayout>
  );
}
