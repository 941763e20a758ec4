import { type ReactNode, useState } from 'react';

import { CustomPitchSheet, GridPitchChips } from '@/components/scale/grid-pitch-sheet';
import { expandBounds, getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import type { Quadrilateral } from '@/types/geometry';

import { CalibrationLayout, type CalibrationStep } from './calibration-layout';
import { PhotoCanvas } from './photo-canvas';

/** How many squares are shown on each side of the highlighted one. */
const SURROUNDING_SQUARE_COUNT = 6;

export function MatCalibration({
  step,
  square,
}: {
  step: CalibrationStep;
  square: Quadrilateral;
}): ReactNode {
  // No size is preselected: a default that is accepted unread would be a wrong size.
  const [gridPitchMm, setGridPitchMm] = useState(
    step.previousCalibration?.scaleSource === 'mat_grid'
      ? step.previousCalibration.gridPitchMm
      : null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const squareBounds = getBounds(square);
  const initialBounds = expandBounds(
    squareBounds,
    SURROUNDING_SQUARE_COUNT * getBoundsSize(squareBounds).width,
  );

  function choosePitch(pitchMm: number): void {
    setGridPitchMm(pitchMm);
    setIsSheetOpen(false);
  }

  return (
    <CalibrationLayout
      step={step}
      canvas={
        <PhotoCanvas
          uri={step.photoUri}
          sizePx={step.sizePx}
          initialBounds={initialBounds}
          corners={square}
        />
      }
      question="How wide is the highlighted square?"
      calibration={gridPitchMm === null ? null : { scaleSource: 'mat_grid', gridPitchMm }}
      sheet={
        isSheetOpen && (
          <CustomPitchSheet onChange={choosePitch} onClose={() => setIsSheetOpen(false)} />
        )
      }
    >
      <GridPitchChips
        pitchMm={gridPitchMm}
        onChange={choosePitch}
        onChooseOther={() => setIsSheetOpen(true)}
      />
    </CalibrationLayout>
  );
}
