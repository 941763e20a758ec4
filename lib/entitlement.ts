import { FREE_EXPORT_COUNT } from '@/constants/limits';
import type { Entitlement } from '@/types/entitlement';

/** How long past its expiry a cached entitlement is trusted, in case it was renewed meanwhile. */
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export function isEntitlementValid(entitlement: Entitlement | null, nowMs = Date.now()): boolean {
  if (!entitlement?.isPremium) return false;
  if (entitlement.expiresAt === null) return true;
  return nowMs <= Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}

export function getRemainingExportCount(freeExportsUsed: number): number {
  return Math.max(0, FREE_EXPORT_COUNT - freeExportsUsed);
}
