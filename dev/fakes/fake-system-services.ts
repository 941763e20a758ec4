import type { CameraPermission, PermissionStatus } from '@/services/camera-permission';
import type { Connectivity } from '@/services/connectivity';
import type { HapticEffect, Haptics } from '@/services/haptics';
import type { Links } from '@/services/links';
import type { WakeLock } from '@/services/wake-lock';

export interface FakeCameraPermission extends CameraPermission {
  setStatus: (status: PermissionStatus) => void;
  /** Sets the answer to the system prompt, which appears only while the status is undetermined. */
  setPromptResult: (status: PermissionStatus) => void;
}

export function createFakeCameraPermission(): FakeCameraPermission {
  let currentStatus: PermissionStatus = 'granted';
  let promptResult: PermissionStatus = 'granted';
  return {
    getStatus: () => Promise.resolve(currentStatus),
    requestAccess: () => {
      if (currentStatus === 'undetermined') currentStatus = promptResult;
      return Promise.resolve(currentStatus);
    },
    setStatus: (status) => {
      currentStatus = status;
    },
    setPromptResult: (status) => {
      promptResult = status;
    },
  };
}

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  let hasConnection = true;
  return {
    isOnline: () => Promise.resolve(hasConnection),
    setOnline: (isOnline) => {
      hasConnection = isOnline;
    },
  };
}

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => playedEffects.push(effect) };
}

export interface FakeLinks extends Links {
  openedUrls: string[];
  systemSettingsOpenCount: number;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    supportUrl: 'https://example.com/support',
    openedUrls: [],
    systemSettingsOpenCount: 0,
    openInAppBrowser: (url) => {
      links.openedUrls.push(url);
      return Promise.resolve();
    },
    openSystemSettings: () => {
      links.systemSettingsOpenCount++;
      return Promise.resolve();
    },
  };
  return links;
}

export interface FakeWakeLock extends WakeLock {
  isHeld: () => boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  let holderCount = 0;
  return {
    isHeld: () => holderCount > 0,
    acquireLock: () => {
      holderCount++;
      return () => {
        holderCount--;
      };
    },
  };
}
