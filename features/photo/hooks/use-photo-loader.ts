import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { useTask } from '@/hooks/use-task';
import type { PickedPhoto } from '@/services/photo-picker';
import type { ScanStage } from '@/types/vision';

import { type LoadedPhoto, loadPhoto } from '../load-photo';

interface PhotoLoader {
  /** Null unless a photo is being loaded. */
  stage: ScanStage | null;
  isCameraDenied: boolean;
  takePhoto: () => void;
  pickPhoto: () => void;
  cancelLoading: () => void;
  dismissDenial: () => void;
}

export function usePhotoLoader(onLoad: (photo: LoadedPhoto) => void): PhotoLoader {
  const { cameraPermission, contours, photoPicker } = useServices();
  const task = useTask();
  const [stage, setStage] = useState<ScanStage | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function startLoading(getPhoto: () => Promise<PickedPhoto | null>): void {
    setIsCameraDenied(false);
    task.run(async (signal) => {
      const photo = await getPhoto();
      if (!photo) return;
      setStage('decoding');
      try {
        onLoad(await loadPhoto(photo, contours, { signal, onStage: setStage }));
      } finally {
        setStage(null);
      }
    });
  }

  async function getCameraPhoto(): Promise<PickedPhoto | null> {
    if ((await cameraPermission.requestAccess()) === 'granted') return photoPicker.takePhoto();
    setIsCameraDenied(true);
    return null;
  }

  return {
    stage,
    isCameraDenied,
    takePhoto: () => startLoading(getCameraPhoto),
    pickPhoto: () => startLoading(photoPicker.pickPhoto),
    cancelLoading: task.cancel,
    dismissDenial: () => setIsCameraDenied(false),
  };
}
