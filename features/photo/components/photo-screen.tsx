import { type ReactNode, useState } from 'react';

import { ScanProgress, ScanResult, useDisposable } from '@/features/scan';
import { useImageUri } from '@/hooks/use-image-uri';
import { useTask } from '@/hooks/use-task';
import type { PhotoCalibration, Scan, ScanStage } from '@/types/vision';

import type { CalibrationStep } from './calibration-layout';
import { MatCalibration } from './mat-calibration';
import { PhotoSource } from './photo-source';
import { SheetCalibration } from './sheet-calibration';
import { isReferenceSheet } from '../is-reference-sheet';
import type { LoadedPhoto } from '../load-photo';

function LoadedPhotoFlow({
  photo,
  onRetake,
}: {
  photo: LoadedPhoto;
  onRetake: () => void;
}): ReactNode {
  const photoUri = useImageUri(photo.jpegBytes);
  const task = useTask();
  const [stage, setStage] = useState<ScanStage>('segmenting');
  const [prefersSheet, setPrefersSheet] = useState(false);
  const [scan, setScan] = useDisposable<Scan>();
  const [calibration, setCalibration] = useState<PhotoCalibration | null>(null);

  function scanPhoto(confirmedCalibration: PhotoCalibration): void {
    setCalibration(confirmedCalibration);
    task.run(async (signal) => {
      setScan(await photo.scanPhoto(confirmedCalibration, { signal, onStage: setStage }));
    });
  }

  if (scan && calibration) {
    return (
      <ScanResult
        scan={scan}
        captureMethod="photo"
        isPreselected={(piece) => !isReferenceSheet(piece, calibration)}
        onBack={() => setScan(null)}
        onRetake={onRetake}
      />
    );
  }

  const step: CalibrationStep = {
    photoUri,
    sizePx: photo.sizePx,
    previousCalibration: calibration,
    alternative: photo.gridSquare
      ? {
          label: prefersSheet ? 'Use the mat' : 'Use a sheet',
          onPress: () => setPrefersSheet(!prefersSheet),
        }
      : undefined,
    progress: task.isRunning ? <ScanProgress stage={stage} onCancel={task.cancel} /> : null,
    onConfirm: scanPhoto,
    onBack: onRetake,
  };
  if (photo.gridSquare && !prefersSheet) {
    return <MatCalibration step={step} square={photo.gridSquare} />;
  }
  return <SheetCalibration step={step} detectedCorners={photo.sheetCorners} />;
}

/** Capture without AR: choose a photo, give its scale, then accept or trace its pieces. */
export function PhotoScreen(): ReactNode {
  const [photo, setPhoto] = useDisposable<LoadedPhoto>();
  return photo ? (
    <LoadedPhotoFlow photo={photo} onRetake={() => setPhoto(null)} />
  ) : (
    <PhotoSource onLoad={setPhoto} />
  );
}
