import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services-context';
import type { PermissionStatus } from '@/services/camera-permission';
import { showError } from '@/utils/toasts';

interface CaptureAccess {
  /** Null until it is known. */
  isArSupported: boolean | null;
  /** Null until it is known. */
  permission: PermissionStatus | null;
  requestPermission: () => Promise<boolean>;
}

/** Checks AR support and the camera permission, and the latter again on return from Settings. */
export function useCaptureAccess(): CaptureAccess {
  const { ar, cameraPermission } = useServices();
  const [isArSupported, setIsArSupported] = useState<boolean | null>(null);
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    ar.isSupported().then(setIsArSupported, showError);
  }, [ar]);

  useEffect(() => {
    function checkPermission(): void {
      cameraPermission.getStatus().then(setPermission, showError);
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  const requestPermission = useCallback(async () => {
    const status = await cameraPermission.requestAccess();
    setPermission(status);
    return status === 'granted';
  }, [cameraPermission]);

  return { isArSupported, permission, requestPermission };
}
