import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { CancelledError } from '@/lib/async';
import { UserFacingError } from '@/lib/user-facing-error';
import { StorageFullError } from '@/services/storage-full-error';

export type ToastType = 'success' | 'info' | 'error';

const DURATIONS_MS: Record<ToastType, number> = { success: 2500, info: 5000, error: 5000 };

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof StorageFullError) return 'Not enough storage';
  return 'That didn’t work. Please try again.';
}

export function showError(error: unknown): void {
  if (!(error instanceof CancelledError)) showToast('error', getErrorMessage(error));
}

/** Runs `action`, shows its error if it throws, and returns whether it succeeded. */
export function tryAction(action: () => unknown): boolean {
  try {
    action();
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
