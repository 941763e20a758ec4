import { Camera } from 'expo-camera';

import type { CameraPermission } from '@/services/camera-permission';

export const cameraPermission: CameraPermission = {
  getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
