import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { BillingMode } from '@/dev/FakeBilling';
import type { SceneName } from '@/dev/table/scenes';
import type { TrackingState } from '@/services/ar-session';
import type { PermissionStatus } from '@/services/camera-permission';

export interface PreviewOptions {
  scene: SceneName;
  arMode: 'supported' | 'unsupported' | 'never_starts' | 'no_plane' | 'no_still';
  hasDepthSensor: boolean;
  trackingState: TrackingState;
  /** With 0.01, AR reports every length 1% too long. */
  scaleError: number;
  tremorMm: number;
  permission: PermissionStatus;
  /** In `files_full`, small records still fit. */
  storageMode: 'ok' | 'files_full' | 'full';
  isOnline: boolean;
  hasSupportUrl: boolean;
  billingMode: BillingMode;
  /** The ISO 8601 expiry of the subscription that the fake store knows of. */
  subscriptionExpiresAt: string | null;
  isPanelHidden: boolean;
  /** With null, the phone frame has its own insets, and a phone-sized window the browser's. */
  safeAreaInsets: { top: number; bottom: number } | null;
}

const DEFAULT_OPTIONS: PreviewOptions = {
  scene: 'cm_mat',
  arMode: 'supported',
  hasDepthSensor: true,
  trackingState: 'normal',
  scaleError: 0.005,
  tremorMm: 0.3,
  permission: 'granted',
  storageMode: 'ok',
  isOnline: true,
  hasSupportUrl: false,
  billingMode: 'ok',
  subscriptionExpiresAt: null,
  isPanelHidden: false,
  safeAreaInsets: null,
};

export const usePreviewOptions = create(
  persist(() => DEFAULT_OPTIONS, { name: 'oaktag-preview-options' }),
);
