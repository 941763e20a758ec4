export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess: () => Promise<PermissionStatus>;
}
