import { useSettings } from '@/context/stores-context';
import { getRemainingExportCount, isEntitlementValid } from '@/lib/entitlement';
import { formatCount } from '@/lib/text/format-count';

export function useIsPremium(): boolean {
  return useSettings((state) => isEntitlementValid(state.entitlement));
}

interface ExportAllowance {
  isPremium: boolean;
  canExport: boolean;
  /** Such as "2 free exports left". */
  summary: string;
}

export function useExportAllowance(): ExportAllowance {
  const isPremium = useIsPremium();
  const remainingCount = useSettings((state) =>
    getRemainingExportCount(state.settings.freeExportsUsed),
  );
  return {
    isPremium,
    canExport: isPremium || remainingCount > 0,
    summary: isPremium ? 'Unlimited exports' : `${formatCount(remainingCount, 'free export')} left`,
  };
}
